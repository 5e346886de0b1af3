import type {CountedRun} from '../models/history';
import type {CalendarUnit, PeriodUnit} from '../models/time';
import {firstHighest, firstLowest} from './extremes';
import {totalsByPeriod, type RangeTotals} from './periods';

/** A record is null until a run qualifies for it. A tie goes to the earlier one. */
export interface Records {
  longest: CountedRun | null;
  fastest: CountedRun | null;
  slowest: CountedRun | null;
  mostDistance: Record<CalendarUnit, RangeTotals | null>;
  mostRuns: Record<PeriodUnit, RangeTotals | null>;
}

const farthest = (periods: RangeTotals[]) =>
  firstHighest(periods, ({totals}) => totals.distanceM || null);

const busiest = (periods: RangeTotals[]) =>
  firstHighest(periods, ({totals}) => totals.runs);

/** Takes runs in the order of `History.runs`. */
export function recordsOf(runs: readonly CountedRun[]): Records {
  const weeks = totalsByPeriod(runs, 'week');
  const months = totalsByPeriod(runs, 'month');
  const years = totalsByPeriod(runs, 'year');
  return {
    longest: firstHighest(runs, run => run.distanceM || null),
    fastest: firstLowest(runs, run => run.paceSecPerKm),
    slowest: firstHighest(runs, run => run.paceSecPerKm),
    mostDistance: {
      day: farthest(totalsByPeriod(runs, 'day')),
      week: farthest(weeks),
      month: farthest(months),
      year: farthest(years),
    },
    mostRuns: {
      week: busiest(weeks),
      month: busiest(months),
      year: busiest(years),
    },
  };
}
