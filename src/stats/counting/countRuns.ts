import type {Instant, Run} from '../../models/health';
import type {CountedRun, History} from '../../models/history';
import type {Zone} from '../../models/time';
import {mergeCopies} from './copies';
import {findLeftOut} from './leftOut';
import {resolveNested} from './nested';
import {sortByStart} from './windows';

// A start before 1900 is damage, and has no place on the calendar.
const EARLIEST_START = Date.UTC(1900, 0, 1);

/** From the store's workouts to the runs that every figure is built on. */
export function countRuns(
  workouts: readonly Run[],
  now: Instant,
  zone: Zone,
  leftOutIds: readonly string[] = [],
): History {
  const started: Run[] = [];
  let inOrder = true;
  for (
    let i = 0, count = workouts.length, latest = EARLIEST_START;
    i < count;
    i++
  ) {
    const workout = workouts[i]!;
    const {start} = workout;
    if (start <= now && start >= EARLIEST_START) {
      started.push(workout);
      inOrder &&= start >= latest;
      latest = start;
    }
  }
  const merged = mergeCopies(inOrder ? started : sortByStart(started), zone);
  const leftOut = findLeftOut(merged, leftOutIds);
  return {
    workoutCount: started.length,
    runs: resolveNested(merged, leftOut),
    leftOut,
  };
}

/** The run that an id opens: its own, or the one its workout was dropped for. */
export function findRun(history: History, id: string): CountedRun | undefined {
  const runs = [...history.runs, ...history.leftOut];
  return (
    runs.find(run => run.id === id) ??
    runs.find(run => run.dropped.some(({workout}) => workout.id === id))
  );
}
