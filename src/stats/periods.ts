import type {CountedRun, Totals} from '../models/history';
import type {
  CalendarUnit,
  DayRange,
  Moment,
  PeriodUnit,
  WallTime,
} from '../models/time';
import {DAY_MS, daysIn, lastDays, periodOf} from './calendar';
import {groupByPeriod, runsIn, totalsIn, totalsOf} from './totals';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
const ROLLING_DAYS = [7, 30, 365] as const;
const TREND_DAYS = 90;
const DAYS_BEFORE_PROJECTING = 28;

export interface RangeTotals {
  range: DayRange;
  totals: Totals;
}

export interface CurrentPeriod extends RangeTotals {
  unit: PeriodUnit;
  /** The period before, up to the same wall-clock moment. */
  previous: Totals;
  /** Null for a week, and while the history is too short to tell. */
  onCourseForM: number | null;
}

export interface PeriodFigures extends Record<PeriodUnit, CurrentPeriod> {
  /** The last 7, 30 and 365 days. */
  rolling: RangeTotals[];
  /** The years that have a run, oldest first. */
  years: RangeTotals[];
  lifetime: Totals;
}

function sameMomentBefore(unit: PeriodUnit, now: Moment): WallTime {
  if (unit === 'week') {
    return now.wall - 7 * DAY_MS;
  }
  const intoMonth = now.wall - periodOf('month', now.today).first * DAY_MS;
  const month = periodOf('month', now.today, unit === 'month' ? -1 : -12);
  return Math.min(
    month.first * DAY_MS + intoMonth,
    (month.last + 1) * DAY_MS - 1,
  );
}

function dailyMeanM(runs: readonly CountedRun[], now: Moment): number | null {
  const days = daysIn({first: runs[0]?.day ?? now.today, last: now.today});
  if (days < DAYS_BEFORE_PROJECTING) {
    return null;
  }
  const trend = lastDays(Math.min(days, TREND_DAYS), now.today);
  return totalsIn(runs, trend).distanceM / daysIn(trend);
}

export function periodFigures(
  runs: readonly CountedRun[],
  now: Moment,
): PeriodFigures {
  const meanM = dailyMeanM(runs, now);

  function current(unit: PeriodUnit): CurrentPeriod {
    const range = periodOf(unit, now.today);
    const totals = totalsIn(runs, range);
    const cutoff = sameMomentBefore(unit, now);
    const before = runsIn(runs, periodOf(unit, now.today, -1));
    return {
      unit,
      range,
      totals,
      previous: totalsOf(before.filter(run => run.wallStart <= cutoff)),
      onCourseForM:
        unit === 'week' || meanM === null
          ? null
          : totals.distanceM + (range.last - now.today) * meanM,
    };
  }

  return {
    week: current('week'),
    month: current('month'),
    year: current('year'),
    rolling: ROLLING_DAYS.map(days => {
      const range = lastDays(days, now.today);
      return {range, totals: totalsIn(runs, range)};
    }),
    years: totalsByPeriod(runs, 'year'),
    lifetime: totalsOf(runs),
  };
}

/** The totals of each period that has a run, oldest first. */
export const totalsByPeriod = (
  runs: readonly CountedRun[],
  unit: CalendarUnit,
): RangeTotals[] =>
  groupByPeriod(runs, unit).map(group => ({
    range: group.range,
    totals: totalsOf(group.runs),
  }));
