import {memo} from 'react';
import Svg, {G, Path, Text as SvgText} from 'react-native-svg';
import type {Palette} from '../../themes/palette';
import typography from '../../themes/typography.json';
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

/** Grid, labels and series, to be placed in any SVG. */
export function PlotShapes({drawing: {x, y, series}, frame, palette}: Props) {
  const {left, right, width, height, fontSize, toX, toY} = frame;
  const {line, muted} = palette.roles;
  const label = {fill: muted, fontSize, fontFamily: typography.fonts.regular};
  return (
    <G>
      <Path
        d={y.ticks.map(({at}) => `M${left} ${toY(at)}H${right}`).join('')}
        stroke={line}
      />
      {y.ticks.map(tick => (
        <SvgText
          key={tick.at}
          {...label}
          x={left - 6}
          y={toY(tick.at) + fontSize / 3}
          textAnchor="end">
          {tick.label}
        </SvgText>
      ))}
      {ticksThatFit(x, frame).map(tick => {
        const half = labelWidth(tick.label, fontSize) / 2;
        const centre = Math.max(half, Math.min(toX(tick.at), width - half));
        return (
          <SvgText
            key={tick.at}
            {...label}
            x={centre}
            y={height - 4}
            textAnchor="middle">
            {tick.label}
          </SvgText>
        );
      })}
      {series.map((one, index) =>
        one.points.length > 0 ? (
          <Path key={index} d={pathOf(one, frame)} {...paintOf(one)} />
        ) : null,
      )}
    </G>
  );
}

/** Its own layer, so that moving the marker does not redraw it. */
export const Plot = memo(function PlotLayer(props: Props) {
  return (
    <Svg width={props.frame.width} height={props.frame.height}>
      <PlotShapes {...props} />
    </Svg>
  );
});
