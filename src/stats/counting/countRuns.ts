import type {Instant, Run} from '../../models/health';
import type {CountedRun, History, LeftOutChoice} from '../../models/history';
import type {Zone} from '../../models/time';
import {cleanWorkout} from './cleanWorkout';
import {mergeCopies} from './copies';
import {takeLeftOut} from './leftOut';
import {resolveNested} from './nested';
import {overlappingIndexes, sortByStart} from './windows';

// A start before 1900 is damage, and has no place on the calendar.
const EARLIEST_START = Date.UTC(1900, 0, 1);

/** From the store's workouts to the runs that every figure is built on. */
export function countRuns(
  workouts: readonly Run[],
  now: Instant,
  zone: Zone,
  choices: readonly LeftOutChoice[] = [],
): History {
  const started: CountedRun[] = [];
  for (let i = 0; i < workouts.length; i++) {
    const workout = workouts[i]!;
    if (workout.start <= now && workout.start >= EARLIEST_START) {
      started.push(cleanWorkout(workout, zone));
    }
  }
  const merged = mergeCopies(sortByStart(started));
  const {remaining, leftOut} = takeLeftOut(merged, choices);
  const runs = resolveNested(remaining);
  for (const index of overlappingIndexes(runs)) {
    runs[index]!.overlaps = true;
  }
  return {workoutCount: started.length, runs, leftOut};
}

/** The run that an id opens: its own, or the one its workout was dropped for. */
export function findRun(history: History, id: string): CountedRun | undefined {
  const runs = [...history.runs, ...history.leftOut];
  return (
    runs.find(run => run.id === id) ??
    runs.find(run => run.dropped.some(({workout}) => workout.id === id))
  );
}
