import {
  queryWorkoutSamples,
  WorkoutActivityType,
  type WorkoutProxyTyped,
  type WorkoutQueryOptions,
} from '@kingstinct/react-native-healthkit';
import type {Instant} from '../../../models/health';
import {NO_LIMIT} from './identifiers';

type Reader<Workouts, T> = (workouts: Workouts) => T | Promise<T>;

const RUNNING = {workoutActivityType: WorkoutActivityType.running};

/** Each workout is a native object, which is freed once `read` is done. */
async function withWorkouts<T>(
  query: WorkoutQueryOptions,
  read: Reader<readonly WorkoutProxyTyped[], T>,
): Promise<T> {
  const workouts = await queryWorkoutSamples(query);
  try {
    return await read(workouts);
  } finally {
    workouts.forEach(workout => workout.dispose());
  }
}

export const hasAnyWorkout = () =>
  withWorkouts({limit: 1}, workouts => workouts.length > 0);

export const latestRunIds = (limit: number) =>
  withWorkouts({filter: RUNNING, limit, ascending: false}, workouts =>
    workouts.map(workout => workout.uuid),
  );

/** Oldest first. */
export function withRunningWorkouts<T>(
  since: Instant,
  read: Reader<readonly WorkoutProxyTyped[], T>,
): Promise<T> {
  const date =
    since === -Infinity
      ? undefined
      : {startDate: new Date(since), strictStartDate: true};
  const filter = {...RUNNING, date};
  return withWorkouts({filter, limit: NO_LIMIT, ascending: true}, read);
}

/** What `read` finds for one workout; nothing if the store has no such id. */
export const readFromWorkout = <T>(
  uuid: string,
  read: Reader<WorkoutProxyTyped, T[]>,
) =>
  // The library drops a malformed id from the filter and returns any workout.
  withWorkouts({filter: {uuid}, limit: 1}, ([workout]) =>
    workout?.uuid === uuid ? read(workout) : [],
  );
