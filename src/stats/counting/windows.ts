import type {CountedRun} from '../../models/history';

/** The share of a window that an overlap must exceed. */
export const MOST_OF = 0.8;

export const windowMs = (run: CountedRun) => run.windowEnd - run.start;

/** Whether more than 80% of `run`'s window lies inside `other`'s. */
export function liesMostlyIn(run: CountedRun, other: CountedRun): boolean {
  const from = run.start > other.start ? run.start : other.start;
  const to = run.windowEnd < other.windowEnd ? run.windowEnd : other.windowEnd;
  return to - from > windowMs(run) * MOST_OF;
}

/** The positions, in runs sorted by start, of those that share time with another. */
export function overlappingIndexes(runs: readonly CountedRun[]): number[] {
  const indexes: number[] = [];
  let latestEnd = -Infinity;
  for (let i = 0, count = runs.length; i < count; i++) {
    const {start, windowEnd} = runs[i]!;
    if (start < latestEnd) {
      // Unless listed already, the run before is the one that is still going.
      if (indexes[indexes.length - 1] !== i - 1) {
        indexes.push(i - 1);
      }
      indexes.push(i);
    }
    if (windowEnd > latestEnd) {
      latestEnd = windowEnd;
    }
  }
  return indexes;
}

export const sortByStart = <T extends {start: number}>(items: T[]) =>
  items.sort((a, b) => a.start - b.start);
