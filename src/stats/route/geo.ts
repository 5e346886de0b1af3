const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = 6_371_008.8 * RADIANS_PER_DEGREE;
const {cos, sqrt} = Math;

interface Position {
  lat: number;
  lon: number;
}

/** How far east one longitude lies of another, the short way round: from -180 to 180. */
export function degreesEast(from: number, to: number): number {
  const east = to - from;
  return east > 180 ? east - 360 : east < -180 ? east + 360 : east;
}

/** Takes the ground between two points as flat, which is exact enough for a runner's steps. */
export function metresBetween(a: Position, b: Position): number {
  const north = b.lat - a.lat;
  const east =
    degreesEast(a.lon, b.lon) * cos((a.lat + north / 2) * RADIANS_PER_DEGREE);
  return sqrt(north * north + east * east) * METRES_PER_DEGREE;
}
