import type {CountedRun, Metric, Totals} from '../models/history';
import type {CalendarUnit, Day, DayRange} from '../models/time';
import {periodOf} from './calendar';
import {paceOf} from './pace';
import {firstIndexWhere} from './search';

// Every function here takes runs in the order of `History.runs`.

export function totalsOf(runs: readonly CountedRun[]): Totals {
  let distanceM = 0;
  let pacedM = 0;
  let pacedSec = 0;
  let energyKcal = 0;
  let runsWithEnergy = 0;
  for (let i = 0, count = runs.length; i < count; i++) {
    const {
      distanceM: metres,
      durationSec,
      paceSecPerKm,
      energyKcal: kcal,
    } = runs[i]!;
    distanceM += metres;
    if (paceSecPerKm !== null) {
      pacedM += metres;
      pacedSec += durationSec;
    }
    if (kcal !== null) {
      energyKcal += kcal;
      runsWithEnergy++;
    }
  }
  return {
    distanceM,
    runs: runs.length,
    paceSecPerKm: pacedM > 0 ? paceOf(pacedSec, pacedM) : null,
    energyKcal: runs.length > 0 && runsWithEnergy === 0 ? null : energyKcal,
    runsWithEnergy,
  };
}

function firstIndexFrom(runs: readonly CountedRun[], day: Day): number {
  // Most ranges reach past one end of the history, which needs no search.
  if (runs.length === 0 || day <= runs[0]!.day) {
    return 0;
  }
  return day > runs[runs.length - 1]!.day
    ? runs.length
    : firstIndexWhere(runs, run => run.day >= day);
}

export const runsIn = (runs: readonly CountedRun[], range: DayRange) =>
  runs.slice(
    firstIndexFrom(runs, range.first),
    firstIndexFrom(runs, range.last + 1),
  );

export const totalsIn = (runs: readonly CountedRun[], range: DayRange) =>
  totalsOf(runsIn(runs, range));

export interface PeriodRuns {
  range: DayRange;
  runs: CountedRun[];
}

/** The periods that have a run, oldest first. */
export function groupByPeriod(
  runs: readonly CountedRun[],
  unit: CalendarUnit,
): PeriodRuns[] {
  const groups: PeriodRuns[] = [];
  for (let from = 0, to = 0; from < runs.length; from = to) {
    const range = periodOf(unit, runs[from]!.day);
    to = Math.max(from + 1, firstIndexFrom(runs, range.last + 1));
    groups.push({range, runs: runs.slice(from, to)});
  }
  return groups;
}

export const METRICS = ['distance', 'runs', 'pace', 'energy'] as const;

const METRIC_FIELDS = {
  distance: 'distanceM',
  runs: 'runs',
  pace: 'paceSecPerKm',
  energy: 'energyKcal',
} as const;

export const metricOf = (totals: Totals, metric: Metric) =>
  totals[METRIC_FIELDS[metric]];
