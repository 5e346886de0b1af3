import type {Run} from '../../models/health';
import type {
  CountedRun,
  DropReason,
  DroppedWorkout,
} from '../../models/history';
import {isTooSlow} from '../pace';
import {totalsOf} from '../totals';
import {holdsMostOf} from './bestCopy';
import {liesMostlyIn, MOST_OF, overlappingIndexes, windowMs} from './windows';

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

const shorterFirst = (a: CountedRun, b: CountedRun) =>
  windowMs(a) - windowMs(b) || a.start - b.start;

/** The shorter runs that lie mostly within the one at `index`. */
function runsWithin(runs: readonly CountedRun[], index: number): CountedRun[] {
  const run = runs[index]!;
  // They are no longer than the run, so they cannot start much before it.
  const earliestStart = run.start - windowMs(run) * (1 - MOST_OF);
  let at = index;
  while (at > 0 && runs[at - 1]!.start >= earliestStart) {
    at--;
  }
  const within: CountedRun[] = [];
  for (; at < runs.length && runs[at]!.start < run.windowEnd; at++) {
    if (
      at !== index &&
      liesMostlyIn(runs[at]!, run) &&
      shorterFirst(runs[at]!, run) < 0
    ) {
      within.push(runs[at]!);
    }
  }
  return within;
}

/** Settles runs that lie inside one another, and marks those that still overlap. The runs given back are sorted by start, and none is left out. */
export function resolveNested(
  runs: CountedRun[],
  contested: readonly number[],
  leftOut: readonly CountedRun[],
): CountedRun[] {
  if (contested.length === 0 && leftOut.length === 0) {
    return runs;
  }
  const isLeftOut = new Set(leftOut);
  const gone = new Set<CountedRun>();
  const hosts: {run: CountedRun; within: CountedRun[]}[] = [];
  for (const index of contested) {
    const within = runsWithin(runs, index);
    // A left-out run has no parts, but is still one: its distance must not return in a longer recording.
    if (within.length > 0 && !isLeftOut.has(runs[index]!)) {
      hosts.push({run: runs[index]!, within});
    }
  }

  for (const {run, within} of hosts.sort((a, b) =>
    shorterFirst(a.run, b.run),
  )) {
    const parts = within.filter(part => !gone.has(part));
    const reason = parts.length > 0 ? reasonToDrop(run, parts) : null;
    if (reason) {
      gone.add(run);
      const dropped = droppedFor([run], reason);
      for (const part of parts) {
        part.dropped = part.dropped.concat(dropped);
      }
    } else {
      const losers = parts.filter(part => !isLeftOut.has(part));
      losers.forEach(part => gone.add(part));
      run.dropped = run.dropped.concat(droppedFor(losers, 'part'));
    }
  }

  const counted = runs.filter(run => !gone.has(run) && !isLeftOut.has(run));
  for (const index of overlappingIndexes(counted)) {
    counted[index]!.overlaps = true;
  }
  return counted;
}
