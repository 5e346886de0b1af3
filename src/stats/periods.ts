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

export interface ComparedPeriod extends RangeTotals {
  unit: PeriodUnit;
  /** The period before, up to the same wall-clock moment. */
  previous: Totals;
  /** Null for a week, and while the history is too short to tell. */
  onCourseForM: number | null;
}

export interface PeriodFigures extends Record<PeriodUnit, ComparedPeriod> {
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

/** The present period, or the one `shift` periods from it, which is compared whole. */
export function comparedPeriod(
  runs: readonly CountedRun[],
  unit: PeriodUnit,
  now: Moment,
  shift = 0,
): ComparedPeriod {
  const range = periodOf(unit, now.today, shift);
  const cutoff = shift === 0 ? sameMomentBefore(unit, now) : Infinity;
  const before = runsIn(runs, periodOf(unit, range.first, -1));
  return {
    unit,
    range,
    totals: totalsIn(runs, range),
    previous: totalsOf(before.filter(run => run.wallStart <= cutoff)),
    onCourseForM: null,
  };
}

export function periodFigures(
  runs: readonly CountedRun[],
  now: Moment,
): PeriodFigures {
  const meanM = dailyMeanM(runs, now);

  function projected(unit: PeriodUnit): ComparedPeriod {
    const period = comparedPeriod(runs, unit, now);
    const daysLeft = period.range.last - now.today;
    period.onCourseForM =
      meanM === null ? null : period.totals.distanceM + daysLeft * meanM;
    return period;
  }

  return {
    week: comparedPeriod(runs, 'week', now),
    month: projected('month'),
    year: projected('year'),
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
