import type {CountedRun} from '../../models/history';
import type {DistanceBest, Effort} from '../bests';
import {firstHighest, thousandths} from '../extremes';
import {millimetres} from '../pace';
import {totalsOf} from '../totals';
import {shareOf} from './progress';

const STEP_KM = {totalKm: 500, longestRun: 5} as const;
type DistanceKind = keyof typeof STEP_KM;

interface Target {
  /** Holds the target, so that dismissing it hides this step only. */
  key: string;
  /** Metres, or seconds for a fastest time; `current` likewise. */
  target: number;
  current: number;
  /** From 0 to 1. */
  progress: number;
}

export type AutoGoal = Target &
  ({kind: DistanceKind} | {kind: 'fastestTime'; distanceM: number});

function nextDistance(kind: DistanceKind, current: number): AutoGoal {
  const stepsDone = Math.floor(
    millimetres(current) / millimetres(STEP_KM[kind] * 1000),
  );
  const km = (stepsDone + 1) * STEP_KM[kind];
  const target = km * 1000;
  return {
    key: `${kind}:${km}`,
    kind,
    target,
    current,
    progress: shareOf(current, target),
  };
}

function nextTime({distanceM, timeSec}: Effort): AutoGoal {
  const target = Math.floor((thousandths(timeSec) * 99) / 100_000);
  return {
    key: `fastestTime:${distanceM}:${target}`,
    kind: 'fastestTime',
    distanceM,
    target,
    current: timeSec,
    progress: shareOf(target, timeSec),
  };
}

/** The next step for the total, the longest run and each best; none before the first run. */
export function autoGoalsOf(
  runs: readonly CountedRun[],
  bests: readonly DistanceBest[],
  dismissed: readonly string[],
): AutoGoal[] {
  const longest = firstHighest(runs, run => run.distanceM);
  if (!longest) {
    return [];
  }
  return [
    nextDistance('totalKm', totalsOf(runs).distanceM),
    nextDistance('longestRun', longest.distanceM),
    ...bests.flatMap(({best}) => (best ? [nextTime(best)] : [])),
  ].filter(goal => !dismissed.includes(goal.key));
}
