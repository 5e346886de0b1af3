import {memo} from 'react';
import Svg, {G, Path, Text as SvgText} from 'react-native-svg';
import type {Palette} from '../../themes/palette';
import typography from '../../themes/typography.json';
import {Later} from '../Later';
import type {Axis} from './axes';
import {labelWidth, ticksThatFit, type Frame} from './geometry';
import {paintOf, pathOf, type Series} from './series';

export interface Drawing {
  x: Axis;
  y: Axis;
  series: Series[];
}

interface Props {
  drawing: Drawing;
  frame: Frame;
  palette: Palette;
}

/** Styled as groups and keyed by place, so that each label is cheap to draw and to change. */
function Labels({drawing: {x, y}, frame, palette}: Props) {
  const {left, width, height, fontSize, toX, toY} = frame;
  const style = {
    fill: palette.roles.muted,
    fontSize,
    fontFamily: typography.fonts.regular,
  };
  return (
    <>
      <G {...style} textAnchor="end">
        {y.ticks.map(({at, label}, index) => (
          <SvgText key={index} x={left - 6} y={toY(at) + fontSize / 3}>
            {label}
          </SvgText>
        ))}
      </G>
      <G {...style} textAnchor="middle">
        {ticksThatFit(x, frame).map(({at, label}, index) => {
          const half = labelWidth(label, fontSize) / 2;
          const centre = Math.max(half, Math.min(toX(at), width - half));
          return (
            <SvgText key={index} x={centre} y={height - 4}>
              {label}
            </SvgText>
          );
        })}
      </G>
    </>
  );
}

function Shapes({drawing: {y, series}, frame, palette}: Props) {
  const {left, right, toY} = frame;
  return (
    <>
      <Path
        d={y.ticks.map(({at}) => `M${left} ${toY(at)}H${right}`).join('')}
        stroke={palette.roles.line}
      />
      {series.map((one, index) =>
        one.points.length > 0 ? (
          <Path key={index} d={pathOf(one, frame)} {...paintOf(one)} />
        ) : null,
      )}
    </>
  );
}

/** Grid, series and labels, to be placed in any SVG. */
export const PlotShapes = (props: Props) => (
  <G>
    <Shapes {...props} />
    <Labels {...props} />
  </G>
);

/** Its own layer, so that moving the marker does not redraw it. */
export const Plot = memo(function PlotLayer(props: Props) {
  return (
    <Svg width={props.frame.width} height={props.frame.height}>
      <Shapes {...props} />
      <Later>
        <Labels {...props} />
      </Later>
    </Svg>
  );
});
