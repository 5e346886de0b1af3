import type {CountedRun} from '../../models/history';

export const windowMs = (run: CountedRun) => run.windowEnd - run.start;

/** Whether more than 80% of `run`'s window lies inside `other`'s. */
export function liesMostlyIn(run: CountedRun, other: CountedRun): boolean {
  const from = run.start > other.start ? run.start : other.start;
  const to = run.windowEnd < other.windowEnd ? run.windowEnd : other.windowEnd;
  return (to - from) * 5 > (run.windowEnd - run.start) * 4;
}

/** How far apart two starts can be while one of the runs lies mostly in the other. */
export const startSlackMs = (run: CountedRun) => windowMs(run) / 5;

/** The positions, in runs sorted by start, of those that share time with another. */
export function overlappingIndexes(runs: readonly CountedRun[]): number[] {
  const indexes: number[] = [];
  let latestEnd = -Infinity;
  for (let i = 0; i < runs.length; i++) {
    const {start, windowEnd} = runs[i]!;
    const nextStart = i + 1 < runs.length ? runs[i + 1]!.start : Infinity;
    if (start < latestEnd || nextStart < windowEnd) {
      indexes.push(i);
    }
    if (windowEnd > latestEnd) {
      latestEnd = windowEnd;
    }
  }
  return indexes;
}

/** Sorts in place; ties go to the lower id, so the input's order never matters. */
export function sortByStart(runs: CountedRun[]): CountedRun[] {
  for (let i = 1; i < runs.length; i++) {
    if (runs[i - 1]!.start >= runs[i]!.start) {
      return runs.sort((a, b) => a.start - b.start || (a.id < b.id ? -1 : 1));
    }
  }
  return runs;
}
