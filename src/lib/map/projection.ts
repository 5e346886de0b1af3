import type {Coordinate, MapRegion} from '../../models/route';
import {degreesEast} from '../../stats/route/geo';
import type {MapFrame} from './RouteMap';

/** The frame's region widened to the frame's own shape, which is what a map would show. */
export function fittedRegion({region, width, height}: MapFrame): MapRegion {
  const shrink = Math.max(0.01, Math.cos((region.latitude * Math.PI) / 180));
  const perPoint = Math.max(
    region.latitudeDelta / height,
    (region.longitudeDelta * shrink) / width,
  );
  return {
    ...region,
    latitudeDelta: Math.min(170, perPoint * height),
    longitudeDelta: Math.min(360, (perPoint * width) / shrink),
  };
}

/** From coordinates to an SVG path within the frame. Flat, which over a run's few km is as good as Mercator. */
export function pathMaker(frame: MapFrame) {
  const {latitude, longitude, latitudeDelta, longitudeDelta} =
    fittedRegion(frame);
  const place = (point: Coordinate) => {
    const x =
      (0.5 + degreesEast(longitude, point.longitude) / longitudeDelta) *
      frame.width;
    const y =
      (0.5 - (point.latitude - latitude) / latitudeDelta) * frame.height;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return (coordinates: readonly Coordinate[]) =>
    `M${coordinates.map(place).join('L')}`;
}
