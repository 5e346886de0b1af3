import type {Run} from '../../models/health';
import type {
  CountedRun,
  DropReason,
  DroppedWorkout,
} from '../../models/history';
import {isTooSlow} from '../pace';
import {totalsOf} from '../totals';
import {holdsMostOf} from './bestCopy';
import {
  liesMostlyIn,
  MOST_OF,
  overlappingIndexes,
  sortByStart,
  windowMs,
} from './windows';

/** The losers, and whatever was dropped for them, each once. */
function droppedFor(
  losers: readonly CountedRun[],
  reason: DropReason,
): DroppedWorkout[] {
  const workouts = losers.flatMap((loser): Run[] => [
    loser,
    ...loser.dropped.map(({workout}) => workout),
  ]);
  return [...new Set(workouts)].map(workout => ({workout, reason}));
}

function reasonToDrop(run: CountedRun, parts: CountedRun[]): DropReason | null {
  if (isTooSlow(run)) {
    return 'leftRunning';
  }
  const hasTheOnlyRoute = run.hasRoute && !parts.some(part => part.hasRoute);
  return holdsMostOf(totalsOf(parts).distanceM, run.distanceM) &&
    !hasTheOnlyRoute
    ? 'covered'
    : null;
}

/** Settles runs that lie inside one another, and marks those that still overlap. The runs given back are sorted by start, and none is left out. */
export function resolveNested(
  runs: CountedRun[],
  leftOut: readonly CountedRun[],
): CountedRun[] {
  const contested = overlappingIndexes(runs).sort(
    (a, b) => windowMs(runs[a]!) - windowMs(runs[b]!) || a - b,
  );
  if (contested.length === 0 && leftOut.length === 0) {
    return runs;
  }
  const kept = new Set<CountedRun>();
  const gone = new Set(leftOut);

  for (const index of contested) {
    const run = runs[index]!;
    // A left-out run has no parts, but is still one: its distance must not return in a longer recording.
    if (gone.has(run)) {
      kept.add(run);
      continue;
    }
    // A part is no longer than the run, so it cannot start much before it.
    const earliestStart = run.start - windowMs(run) * (1 - MOST_OF);
    let at = index;
    while (at > 0 && runs[at - 1]!.start >= earliestStart) {
      at--;
    }
    const parts: CountedRun[] = [];
    for (; at < runs.length && runs[at]!.start < run.windowEnd; at++) {
      if (kept.has(runs[at]!) && liesMostlyIn(runs[at]!, run)) {
        parts.push(runs[at]!);
      }
    }

    const reason = parts.length > 0 ? reasonToDrop(run, parts) : null;
    if (reason) {
      gone.add(run);
      const dropped = droppedFor([run], reason);
      for (const part of parts) {
        part.dropped = part.dropped.concat(dropped);
      }
    } else {
      kept.add(run);
      const losers = parts.filter(part => !gone.has(part));
      for (const part of losers) {
        kept.delete(part);
        gone.add(part);
      }
      if (losers.length > 0) {
        run.dropped = run.dropped.concat(droppedFor(losers, 'part'));
      }
    }
  }
  const survivors = sortByStart([...kept].filter(run => !gone.has(run)));
  for (const index of overlappingIndexes(survivors)) {
    survivors[index]!.overlaps = true;
  }
  return runs.filter(run => !gone.has(run));
}
