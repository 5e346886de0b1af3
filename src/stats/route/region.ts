import type {MapRegion, Stretch} from '../../models/route';
import {degreesEast} from './geo';

const WITH_MARGIN = 1.2;
const SMALLEST_SPAN_DEGREES = 0.002;

const spanOf = (low: number, high: number, most: number) =>
  Math.min(most, Math.max(SMALLEST_SPAN_DEGREES, (high - low) * WITH_MARGIN));

/** The region that shows every stretch, with a margin; null when there is none. */
export function regionOf(stretches: readonly Stretch[]): MapRegion | null {
  const coordinates = stretches.flatMap(stretch => stretch.coordinates);
  const origin = coordinates[0];
  if (!origin) {
    return null;
  }
  let [south, north] = [origin.latitude, origin.latitude];
  // Counted from the first point, so that the date line is no edge.
  let [west, east] = [0, 0];
  for (const {latitude, longitude} of coordinates) {
    const offset = degreesEast(origin.longitude, longitude);
    south = Math.min(south, latitude);
    north = Math.max(north, latitude);
    west = Math.min(west, offset);
    east = Math.max(east, offset);
  }
  return {
    latitude: (south + north) / 2,
    longitude: degreesEast(0, origin.longitude + (west + east) / 2),
    latitudeDelta: spanOf(south, north, 180),
    longitudeDelta: spanOf(west, east, 360),
  };
}
