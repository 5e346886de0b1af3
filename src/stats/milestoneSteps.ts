import {HALF_MARATHON_M, MARATHON_M, leastReaching} from './pace';

export type MilestoneKind =
  | 'runCount'
  | 'runOverKm'
  | 'raceDistanceKm'
  | 'totalKm'
  | 'weekKm'
  | 'monthKm'
  | 'yearKm'
  | 'weekStreak';

interface Ladder {
  first: readonly number[];
  /** After those, each multiple of this. */
  thenEach?: number;
  /** The least amount that reaches a step: metres for a distance, else a count. */
  needs(step: number): number;
}

const count = (step: number) => step;
const kilometres = (step: number) => leastReaching(step * 1000);

const LADDERS: Record<MilestoneKind, Ladder> = {
  runCount: {first: [1, 10, 25, 50, 100], thenEach: 100, needs: count},
  runOverKm: {
    first: [5, 10, 15, 20, 25, 30, 50, 100],
    needs: step => leastReaching(step * 1000 + 0.001),
  },
  raceDistanceKm: {
    first: [HALF_MARATHON_M / 1000, MARATHON_M / 1000],
    needs: step => kilometres(step * 0.999),
  },
  totalKm: {first: [100, 250, 500], thenEach: 500, needs: kilometres},
  weekKm: {first: [25], thenEach: 25, needs: kilometres},
  monthKm: {first: [100], thenEach: 100, needs: kilometres},
  yearKm: {first: [500], thenEach: 500, needs: kilometres},
  weekStreak: {first: [4, 8, 12, 26, 52], thenEach: 52, needs: count},
};

// Far above any runner; it keeps one absurd distance from making millions of steps.
const MOST_STEPS = 1000;

export interface Step {
  kind: MilestoneKind;
  index: number;
  value: number;
  /** Infinite once the kind has no further step. */
  needs: number;
}

export function stepAt(kind: MilestoneKind, index: number): Step {
  const {first, thenEach = Infinity, needs} = LADDERS[kind];
  const beyond = index < MOST_STEPS ? index - first.length + 1 : Infinity;
  const value = first[index] ?? first[first.length - 1]! + beyond * thenEach;
  return {kind, index, value, needs: needs(value)};
}

export const isDistanceKind = (kind: MilestoneKind) => kind.endsWith('Km');
