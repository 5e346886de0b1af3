import type {CountedRun} from '../models/history';
import {HALF_MARATHON_M, MARATHON_M, leastReaching} from './pace';
import {totalsOf} from './totals';

const LOWER_EDGES_M = [
  0,
  5000,
  7500,
  10_000,
  15_000,
  HALF_MARATHON_M,
  30_000,
  MARATHON_M,
];
const UPPER_EDGES_M = [...LOWER_EDGES_M.slice(1).map(leastReaching), Infinity];

export interface DistanceBand {
  fromM: number;
  /** Not included; null for the last band. */
  toM: number | null;
  runs: CountedRun[];
  paceSecPerKm: number | null;
}

/** Sorts the runs that have a pace into bands of distance. */
export function paceByDistance(runs: readonly CountedRun[]): DistanceBand[] {
  const bands = LOWER_EDGES_M.map((fromM, index): DistanceBand => ({
    fromM,
    toM: LOWER_EDGES_M[index + 1] ?? null,
    runs: [],
    paceSecPerKm: null,
  }));
  for (let i = 0, count = runs.length; i < count; i++) {
    const run = runs[i]!;
    const {distanceM, paceSecPerKm} = run;
    if (paceSecPerKm !== null) {
      let index = 0;
      while (distanceM >= UPPER_EDGES_M[index]!) {
        index++;
      }
      bands[index]!.runs.push(run);
    }
  }
  bands.forEach(band => {
    band.paceSecPerKm = totalsOf(band.runs).paceSecPerKm;
  });
  return bands;
}
