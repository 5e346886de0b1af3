import type {Instant, Run} from '../../models/health';
import type {CountedRun, History} from '../../models/history';
import type {Zone} from '../../models/time';
import {mergeCopies} from './copies';
import {findLeftOut} from './leftOut';
import {resolveNested} from './nested';
import {overlappingIndexes, sortByStart} from './windows';

// A start before 1900 is damage, and has no place on the calendar.
const EARLIEST_START = Date.UTC(1900, 0, 1);

function startedInOrder(
  workouts: readonly Run[],
  now: Instant,
): readonly Run[] {
  let latest = EARLIEST_START;
  // The store's own list is usually right as it is.
  const isInOrder = workouts.every(({start}) => latest <= (latest = start));
  return isInOrder && latest <= now
    ? workouts
    : sortByStart(
        workouts.filter(({start}) => start >= EARLIEST_START && start <= now),
      );
}

/** The larger part of counting, which does not depend on what is left out. */
export function mergeWorkouts(
  workouts: readonly Run[],
  now: Instant,
  zone: Zone,
) {
  const started = startedInOrder(workouts, now);
  const runs = mergeCopies(started, zone);
  return {
    workoutCount: started.length,
    runs,
    contested: overlappingIndexes(runs),
  };
}

/** From the store's workouts to the runs that every figure is built on. `merge` may remember its result. */
export function countRuns(
  workouts: readonly Run[],
  now: Instant,
  zone: Zone,
  leftOutIds: readonly string[] = [],
  merge = mergeWorkouts,
): History {
  const {workoutCount, runs: merged, contested} = merge(workouts, now, zone);
  // Settling them writes to the contested runs.
  const runs = merged.slice();
  contested.forEach(index => (runs[index] = {...merged[index]!}));
  const leftOut = findLeftOut(runs, leftOutIds);
  return {workoutCount, runs: resolveNested(runs, contested, leftOut), leftOut};
}

/** The run that an id opens: its own, or the one its workout was dropped for. */
export function findRun(history: History, id: string): CountedRun | undefined {
  const runs = [...history.runs, ...history.leftOut];
  return (
    runs.find(run => run.id === id) ??
    runs.find(run => run.dropped.some(({workout}) => workout.id === id))
  );
}
