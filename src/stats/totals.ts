import type {CountedRun, Metric, Totals} from '../models/history';
import type {CalendarUnit, DayRange} from '../models/time';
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
  for (let i = 0; i < runs.length; i++) {
    const run = runs[i]!;
    distanceM += run.distanceM;
    if (run.paceSecPerKm !== null) {
      pacedM += run.distanceM;
      pacedSec += run.durationSec;
    }
    if (run.energyKcal !== null) {
      energyKcal += run.energyKcal;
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

export const runsIn = (runs: readonly CountedRun[], range: DayRange) =>
  runs.slice(
    firstIndexWhere(runs, run => run.day >= range.first),
    firstIndexWhere(runs, run => run.day > range.last),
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
    do {
      to++;
    } while (to < runs.length && runs[to]!.day <= range.last);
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
