import type {CountedRun} from '../models/history';
import type {CalendarUnit, Day, DayRange, PeriodUnit} from '../models/time';
import {
  dayOfDate,
  daysIn,
  overlapOf,
  periodOf,
  periodsIn,
  yearOf,
} from './calendar';
import {PERIOD_UNITS, type RangeTotals} from './periods';
import {groupByPeriod, totalsIn} from './totals';

const FEWEST_DAYS = 7;

/** The calendar period that a range is exactly, if any. */
export const unitOfRange = (range: DayRange): PeriodUnit | undefined =>
  PERIOD_UNITS.find(unit => {
    const period = periodOf(unit, range.first);
    return period.first === range.first && period.last === range.last;
  });

export function stepRange(range: DayRange, steps: number): DayRange {
  const unit = unitOfRange(range);
  const days = daysIn(range) * steps;
  return unit
    ? periodOf(unit, range.first, steps)
    : {first: range.first + days, last: range.last + days};
}

/** Zooms in by `factor`, keeping `focus` in its place and the range within `limits`. */
export function zoomRange(
  range: DayRange,
  factor: number,
  focus: Day,
  limits: DayRange,
): DayRange {
  const days = Math.min(
    daysIn(limits),
    Math.max(FEWEST_DAYS, Math.round(daysIn(range) / factor)),
  );
  const wanted = Math.round(
    focus + 0.5 - ((focus + 0.5 - range.first) * days) / daysIn(range),
  );
  const first = Math.max(
    limits.first,
    Math.min(wanted, limits.last - days + 1),
  );
  return {first, last: first + days - 1};
}

/** How far zooming out from `shown` can go: back to the first run's year, and no further ahead than this week. */
export const zoomLimits = (
  runs: readonly CountedRun[],
  today: Day,
  shown: DayRange,
): DayRange => ({
  first: Math.min(shown.first, periodOf('year', runs[0]?.day ?? today).first),
  last: Math.max(shown.last, periodOf('week', today).last),
});

/** The step that cuts a range into few enough bars to read. */
export function barUnitOf(range: DayRange): CalendarUnit {
  const days = daysIn(range);
  return days <= 62
    ? 'day'
    : days <= 200
      ? 'week'
      : days <= 1500
        ? 'month'
        : 'year';
}

/** Totals per step, empty ones too. The outer steps are cut to the range, so they add up to it. */
export const totalsPerStep = (
  runs: readonly CountedRun[],
  range: DayRange,
  unit: CalendarUnit,
): RangeTotals[] =>
  periodsIn(unit, range).map(period => {
    const part = overlapOf(period, range);
    return {range: part, totals: totalsIn(runs, part)};
  });

/** A leap year, in which every date of every year has a place. */
export const COMMON_YEAR = periodOf('year', dayOfDate(2000, 0, 1));
const LEAP_DAY = 59;

/** For each year with a run, the distance by the end of each date of `COMMON_YEAR`, until today. */
export function cumulativeByYear(runs: readonly CountedRun[], today: Day) {
  return groupByPeriod(runs, 'year').map(({range, runs: runsOfYear}) => {
    const metres: number[] = [];
    let sum = 0;
    let next = 0;
    for (let day = range.first; day <= Math.min(range.last, today); day++) {
      if (metres.length === LEAP_DAY && daysIn(range) < daysIn(COMMON_YEAR)) {
        metres.push(sum);
      }
      while (runsOfYear[next]?.day === day) {
        sum += runsOfYear[next++]!.distanceM;
      }
      metres.push(sum);
    }
    return {year: yearOf(range.first), metres};
  });
}
