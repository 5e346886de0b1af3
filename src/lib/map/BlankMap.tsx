import Svg, {G, Path, Rect} from 'react-native-svg';
import type {PaceBand} from '../../models/route';
import {usePalette} from '../../themes/palette';
import {pathMaker} from './projection';
import {lineWidthOf, type RouteMapProps} from './RouteMap';

/** The route alone, one path to each pace band, to be placed in any SVG. */
export function RouteLines({
  stretches,
  colors,
  ...frame
}: RouteMapProps & {colors: readonly string[]}) {
  const pathOf = pathMaker(frame);
  const paths = new Map<PaceBand, string>();
  for (const {band, coordinates} of stretches) {
    paths.set(band, (paths.get(band) ?? '') + pathOf(coordinates));
  }
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {[...paths].map(([band, path]) => (
        <Path
          key={band}
          d={path}
          stroke={colors[band]}
          strokeWidth={lineWidthOf(band)}
        />
      ))}
    </G>
  );
}

/** The route on a blank ground. It loads no tiles and makes no picture. */
export function BlankMap(props: RouteMapProps) {
  const {roles, paceBands} = usePalette();
  const size = {width: props.width, height: props.height};
  return (
    <Svg {...size}>
      <Rect {...size} fill={roles.page} />
      <RouteLines {...props} colors={paceBands} />
    </Svg>
  );
}
