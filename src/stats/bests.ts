import type {RoutePoint} from '../models/health';
import type {CountedRun} from '../models/history';
import {firstLowest, thousandths} from './extremes';
import {
  HALF_MARATHON_M,
  MARATHON_M,
  isRunningPace,
  millimetres,
  paceOf,
} from './pace';
import {fastestWindowSec} from './route/fastestWindow';
import {cleanRoute, type Track} from './route/track';

export const BEST_DISTANCES_M = [
  5000,
  10_000,
  HALF_MARATHON_M,
  MARATHON_M,
] as const;

export interface Effort {
  /** One of BEST_DISTANCES_M. */
  distanceM: number;
  timeSec: number;
  run: CountedRun;
  /** Worked out from the whole run's time, not measured along its route. */
  scaled: boolean;
}

export interface DistanceBest {
  distanceM: number;
  best: Effort | null;
}

const reaches = (run: CountedRun, targetM: number) =>
  millimetres(run.distanceM) >= millimetres(targetM);

const isWithinTwoPercent = (run: CountedRun, targetM: number) =>
  Math.abs(millimetres(run.distanceM) - millimetres(targetM)) * 50 <=
  millimetres(targetM);

const byStart = (a: CountedRun, b: CountedRun) =>
  a.start - b.start || (a.id < b.id ? -1 : 1);

function wholeRunSec({run, trusted}: Track, targetM: number): number | null {
  // A trusted route shows that a run just short of the target never covered it.
  return isWithinTwoPercent(run, targetM) && (!trusted || reaches(run, targetM))
    ? (run.durationSec * targetM) / run.distanceM
    : null;
}

/** The run's fastest time over each distance that it covers. No points means no route. */
export function effortsOf(
  run: CountedRun,
  points: readonly RoutePoint[],
): Effort[] {
  const track = cleanRoute(run, points);
  return BEST_DISTANCES_M.flatMap(distanceM => {
    const measured = track.trusted ? fastestWindowSec(track, distanceM) : null;
    const seconds = measured ?? wholeRunSec(track, distanceM);
    if (seconds === null) {
      return [];
    }
    const timeSec = thousandths(seconds) / 1000;
    return isRunningPace(paceOf(timeSec, distanceM))
      ? [{distanceM, timeSec, run, scaled: measured === null}]
      : [];
  });
}

/** The best of each distance, shortest distance first. A tie goes to the earlier run. */
export const fastestEfforts = (efforts: readonly Effort[]): DistanceBest[] =>
  BEST_DISTANCES_M.map(distanceM => {
    const rivals = efforts.filter(effort => effort.distanceM === distanceM);
    const fastest = firstLowest(rivals, effort => effort.timeSec);
    const [best = null] = rivals
      .filter(effort => effort.timeSec === fastest?.timeSec)
      .sort((a, b) => byStart(a.run, b.run));
    return {distanceM, best};
  });

/**
 * The runs that could hold a best, likeliest first: the fastest run that is long
 * enough for each distance, then the second fastest for each, and so on.
 */
export function scanOrder(runs: readonly CountedRun[]): CountedRun[] {
  const longEnough = (among: readonly CountedRun[], targetM: number) =>
    among.filter(
      run => run.distanceM >= targetM || isWithinTwoPercent(run, targetM),
    );
  // A run without a pace comes last: a part of it can still be a best.
  const byPace = longEnough(runs, BEST_DISTANCES_M[0]).sort(
    (a, b) =>
      (a.paceSecPerKm ?? Infinity) - (b.paceSecPerKm ?? Infinity) ||
      byStart(a, b),
  );
  const rankings = BEST_DISTANCES_M.map(targetM => longEnough(byPace, targetM));
  const order = new Set<CountedRun>();
  for (let rank = 0; rank < byPace.length; rank++) {
    for (let i = 0; i < rankings.length; i++) {
      const run = rankings[i]![rank];
      if (run) {
        order.add(run);
      }
    }
  }
  return [...order];
}
