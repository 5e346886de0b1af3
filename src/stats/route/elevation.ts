import type {Track} from './track';

const LOWEST_M = -500;
const HIGHEST_M = 9000;
/** Heights are averaged over this long before and after each point. */
const SMOOTHING_MS = 5000;
/** A rise or fall counts once it is this large. */
const THRESHOLD_M = 2;

export interface Elevation {
  gainM: number;
  lossM: number;
}

/** The median of each height and its close neighbours, which removes single spikes. */
function withoutSpikes(heights: number[], times: number[]): number[] {
  const result = heights.slice();
  for (let i = 1; i < heights.length - 1; i++) {
    if (times[i + 1]! - times[i - 1]! <= 2 * SMOOTHING_MS) {
      const before = heights[i - 1]!;
      const after = heights[i + 1]!;
      const low = before < after ? before : after;
      const high = before < after ? after : before;
      const height = heights[i]!;
      result[i] = height < low ? low : height > high ? high : height;
    }
  }
  return result;
}

function smoothed(heights: number[], times: number[]): Float64Array {
  const count = heights.length;
  const means = new Float64Array(count);
  for (let i = 0, from = 0, to = 0, sum = 0; i < count; i++) {
    while (to < count && times[to]! <= times[i]! + SMOOTHING_MS) {
      sum += heights[to++]!;
    }
    while (times[from]! < times[i]! - SMOOTHING_MS) {
      sum -= heights[from++]!;
    }
    means[i] = sum / (to - from);
  }
  return means;
}

/** Adds up each climb from its foot to its top, and each descent likewise. */
function climbsOf(heights: Float64Array, metres: number[]): Elevation {
  let gainM = 0;
  let lossM = 0;
  let direction = 0;
  // The height above the last level that was counted.
  let pendingM = 0;
  for (let i = 1; i < heights.length; i++) {
    // A step without distance is a pause or a ride, whose height was not run.
    if (metres[i]! > metres[i - 1]!) {
      pendingM += heights[i]! - heights[i - 1]!;
    }
    if (pendingM >= (direction > 0 ? 0 : THRESHOLD_M)) {
      gainM += pendingM;
      direction = 1;
      pendingM = 0;
    } else if (-pendingM >= (direction < 0 ? 0 : THRESHOLD_M)) {
      lossM -= pendingM;
      direction = -1;
      pendingM = 0;
    }
  }
  return {gainM, lossM};
}

/** Null unless the track is trusted and has altitudes at two different places. */
export function elevationOf(track: Track): Elevation | null {
  const heights: number[] = [];
  const times: number[] = [];
  const metres: number[] = [];
  for (let i = 0; i < track.points.length; i++) {
    const {altM, t} = track.points[i]!;
    if (altM !== null && altM >= LOWEST_M && altM <= HIGHEST_M) {
      heights.push(altM);
      times.push(t);
      metres.push(track.metres[i]!);
    }
  }
  return !track.trusted || metres[0] === metres[metres.length - 1]
    ? null
    : climbsOf(smoothed(withoutSpikes(heights, times), times), metres);
}
