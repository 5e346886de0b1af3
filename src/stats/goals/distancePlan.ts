import type {CountedRun} from '../../models/history';
import type {DistanceGoal} from '../../models/stored';
import type {DayRange, Moment} from '../../models/time';
import {DAY_MS, dayOfIso, daysIn} from '../calendar';
import {millimetres} from '../pace';
import {totalsIn} from '../totals';
import {shareOf} from './progress';

export type PlanStatus =
  'upcoming' | 'ahead' | 'behind' | 'achieved' | 'missed';

export interface DistancePlan {
  status: PlanStatus;
  doneM: number;
  /** What is still missing; after the end, how far short. */
  leftM: number;
  expectedM: number;
  /** Done less expected: negative when behind. */
  differenceM: number;
  /** Null once the goal is achieved or missed. */
  neededPerWeekM: number | null;
  /** 0 from the first day on. */
  daysUntilStart: number;
  /** From 0 to 1. */
  progress: number;
}

export const goalRange = (goal: DistanceGoal): DayRange => ({
  first: dayOfIso(goal.startDate),
  last: dayOfIso(goal.endDate),
});

/** Takes runs in the order of `History.runs`. */
export function distancePlan(
  goal: DistanceGoal,
  runs: readonly CountedRun[],
  now: Moment,
): DistancePlan {
  const range = goalRange(goal);
  const totalDays = daysIn(range);
  const targetM = goal.targetKm * 1000;
  const doneM = totalsIn(runs, range).distanceM;
  const elapsedDays = Math.min(
    totalDays,
    Math.max(0, (now.wall - range.first * DAY_MS) / DAY_MS),
  );
  const expectedM = (targetM * elapsedDays) / totalDays;
  const differenceM = (millimetres(doneM) - millimetres(expectedM)) / 1000;
  const leftM = Math.max(0, millimetres(targetM) - millimetres(doneM)) / 1000;

  function statusNow(): PlanStatus {
    if (leftM === 0) {
      return 'achieved';
    }
    if (now.today < range.first) {
      return 'upcoming';
    }
    if (now.today > range.last) {
      return 'missed';
    }
    return differenceM >= 0 ? 'ahead' : 'behind';
  }

  const status = statusNow();
  const isOver = status === 'achieved' || status === 'missed';
  return {
    status,
    doneM,
    leftM,
    expectedM,
    differenceM,
    neededPerWeekM: isOver
      ? null
      : (leftM * 7) / Math.max(totalDays - elapsedDays, 1),
    daysUntilStart: Math.max(0, range.first - now.today),
    progress: status === 'achieved' ? 1 : shareOf(doneM, targetM),
  };
}
