import type {RoutePoint} from '../../models/health';
import type {CountedRun} from '../../models/history';
import {pausesOf} from '../activeTime';
import {millimetres} from '../pace';
import {metresBetween} from './geo';

const FASTEST_M_PER_MS = 8 / 1000;
export const MOST_SKIPPED_POINTS = 5;

/** A cleaned route. The three lists are of one length. */
export interface Track {
  run: CountedRun;
  points: RoutePoint[];
  /** Each point's instant; always rising. */
  times: Float64Array;
  /** The distance covered up to each point; never falling. */
  metres: Float64Array;
  lengthM: number;
  /** Whether it agrees with the run's distance well enough for splits and bests. */
  trusted: boolean;
}

/** The valid points within the run, by time; of those at one instant, the first. */
function usablePoints(
  run: CountedRun,
  points: readonly RoutePoint[],
): RoutePoint[] {
  const {start, end} = run;
  const usable: RoutePoint[] = [];
  let count = 0;
  let latest = -Infinity;
  let inOrder = true;
  for (let i = 0, total = points.length; i < total; i++) {
    const point = points[i]!;
    const {t, lat, lon} = point;
    // A comparison refuses NaN, but takes null for 0.
    const isValid =
      lat >= -90 &&
      lat <= 90 &&
      lon >= -180 &&
      lon <= 180 &&
      lat !== null &&
      lon !== null;
    if (isValid && t >= start && t <= end && t !== latest) {
      inOrder &&= t > latest;
      latest = t;
      usable[count++] = point;
    }
  }
  return inOrder
    ? usable
    : usablePoints(
        run,
        usable.sort((a, b) => a.t - b.t),
      );
}

/** The first point after a jump that a runner could have reached from `from`, or -1. */
function indexPastJump(points: RoutePoint[], from: RoutePoint, jump: number) {
  const last = Math.min(jump + MOST_SKIPPED_POINTS, points.length - 1);
  for (let i = jump + 1; i <= last; i++) {
    const to = points[i]!;
    if (metresBetween(from, to) <= (to.t - from.t) * FASTEST_M_PER_MS) {
      return i;
    }
  }
  return -1;
}

/** Walks the points, taking the skipped ones out of the list. */
function measure(run: CountedRun, points: RoutePoint[]) {
  const total = points.length;
  const times = new Float64Array(total);
  const metres = new Float64Array(total);
  const pauses = [...pausesOf(run), {start: Infinity, end: Infinity}];
  let pause = pauses[0]!;
  let pauseIndex = 0;
  let lengthM = 0;
  let count = 0;

  for (let i = 0, from = points[0]!; i < total; i++) {
    let to = points[i]!;
    let stepM = metresBetween(from, to);
    if (stepM > (to.t - from.t) * FASTEST_M_PER_MS) {
      const landing = indexPastJump(points, from, i);
      stepM = 0;
      if (landing >= 0) {
        i = landing;
        to = points[i]!;
        stepM = metresBetween(from, to);
      }
    }
    const middle = (from.t + to.t) / 2;
    while (middle >= pause.end) {
      pause = pauses[++pauseIndex]!;
    }
    if (middle < pause.start) {
      lengthM += stepM;
    }
    times[count] = to.t;
    metres[count] = lengthM;
    points[count++] = from = to;
  }
  points.length = count;
  return {
    times: times.subarray(0, count),
    metres: metres.subarray(0, count),
    lengthM,
  };
}

/** From the points of all of a run's routes, in any order, to one measured track. */
export function cleanRoute(
  run: CountedRun,
  routePoints: readonly RoutePoint[],
): Track {
  const points = usablePoints(run, routePoints);
  const {times, metres, lengthM} = measure(run, points);
  const routeMm = millimetres(lengthM);
  const runMm = millimetres(run.distanceM);
  const trusted =
    routeMm > 0 && routeMm * 2 >= runMm && routeMm * 10 <= runMm * 11;
  // A route that is far shorter has a part missing; stretching it would invent speed.
  if (!trusted || routeMm * 50 < runMm * 49) {
    return {run, points, times, metres, lengthM, trusted};
  }
  const scale = run.distanceM / lengthM;
  for (let i = 0, count = metres.length; i < count; i++) {
    metres[i]! *= scale;
  }
  return {run, points, times, metres, lengthM: run.distanceM, trusted};
}
