import type {LocalHealthData} from '../../src/lib/health/localHealth';
import type {Totals} from '../../src/models/history';
import type {Moment} from '../../src/models/time';
import {
  effortsOf,
  fastestEfforts,
  scanOrder,
  type Effort,
} from '../../src/stats/bests';
import {daysIn, isoOfDay} from '../../src/stats/calendar';
import {countRuns} from '../../src/stats/counting/countRuns';
import {milestonesOf} from '../../src/stats/milestones';
import {paceByDistance} from '../../src/stats/paceBands';
import {PERIOD_UNITS, periodFigures} from '../../src/stats/periods';

const rounded = (value: number | null, decimals: number) =>
  value === null ? null : Number(value.toFixed(decimals));

const printedTotals = (totals: Totals) => ({
  distanceM: rounded(totals.distanceM, 1),
  runs: totals.runs,
  paceSecPerKm: rounded(totals.paceSecPerKm, 2),
  energyKcal: rounded(totals.energyKcal, 1),
});

/** The figures of the screens, from the same functions, as plain JSON. */
export async function reportOf(data: LocalHealthData, now: Moment) {
  const {runs, workoutCount} = countRuns(data.runs, now.instant, now.zone);
  const periods = periodFigures(runs, now);
  const perUnit = (field: 'totals' | 'previous') =>
    Object.fromEntries(
      PERIOD_UNITS.map(unit => [unit, printedTotals(periods[unit][field])]),
    );

  const efforts: Effort[] = [];
  for (const run of scanOrder(runs)) {
    efforts.push(...effortsOf(run, await data.routeOf(run.id)));
  }

  return {
    workouts: workoutCount,
    totals: {
      ...perUnit('totals'),
      ...Object.fromEntries(
        periods.rolling.map(({range, totals}) => [
          `last${daysIn(range)}`,
          printedTotals(totals),
        ]),
      ),
      all: printedTotals(periods.lifetime),
    },
    previous: perUnit('previous'),
    paceByDistance: paceByDistance(runs).map(band => ({
      fromM: band.fromM,
      runs: band.runs.length,
      paceSecPerKm: rounded(band.paceSecPerKm, 2),
    })),
    milestones: milestonesOf(runs, now.today).reached.map(
      ({kind, value, run}) => ({kind, value, date: isoOfDay(run.day)}),
    ),
    bests: fastestEfforts(efforts).map(({distanceM, best}) => ({
      distanceM,
      timeSec: rounded(best?.timeSec ?? null, 1),
    })),
  };
}
