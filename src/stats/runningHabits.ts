import type {CountedRun} from '../models/history';
import type {Day} from '../models/time';
import {
  DAY_MS,
  HOUR_MS,
  daysIn,
  lastDays,
  periodOf,
  weekdayOf,
} from './calendar';
import {groupByPeriod, runsIn, totalsIn} from './totals';

// Every function here takes at least one run, in the order of `History.runs`.

const HABIT_DAYS = 8 * 7;

/** The most frequent start hour; a tie goes to the one used last. */
export function usualHour(runs: readonly CountedRun[]): number {
  const starts = new Int32Array(24);
  let usual = 0;
  for (let i = 0; i < runs.length; i++) {
    const {wallStart, day} = runs[i]!;
    const hour = Math.floor((wallStart - day * DAY_MS) / HOUR_MS);
    if (++starts[hour]! >= starts[usual]!) {
      usual = hour;
    }
  }
  return usual;
}

/**
 * The weekdays run at least half as often as the favourite one, Monday first.
 * It looks back from the last run, so that a break does not erase the habit.
 */
export function usualWeekdays(runs: readonly CountedRun[]): number[] {
  const recent = runsIn(runs, lastDays(HABIT_DAYS, runs[runs.length - 1]!.day));
  const counts = new Array<number>(7).fill(0);
  for (const {range} of groupByPeriod(recent, 'day')) {
    counts[weekdayOf(range.first)]!++;
  }
  const most = Math.max(...counts);
  return counts.flatMap((count, weekday) =>
    count * 2 >= most ? [weekday] : [],
  );
}

/** The mean of the last eight finished weeks, or of those since the first run; 0 with none. */
export function usualWeekM(runs: readonly CountedRun[], today: Day): number {
  const {first, last} = lastDays(HABIT_DAYS, periodOf('week', today, -1).last);
  const weeks = {
    first: Math.max(first, periodOf('week', runs[0]!.day).first),
    last,
  };
  return weeks.first > last
    ? 0
    : (totalsIn(runs, weeks).distanceM * 7) / daysIn(weeks);
}
