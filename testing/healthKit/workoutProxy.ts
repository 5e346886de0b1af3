import type {WorkoutProxyTyped} from '@kingstinct/react-native-healthkit';
import {HEART_RATE, openStore, phone, recordCall, ROUTES} from './phone';
import type {StoredWorkout} from './storedWorkout';
import {inUnit} from './units';

const notForThisApp = () => Promise.reject(new Error('Not for this app'));

/** The library's native workout object, which throws once it is disposed. */
export function workoutProxy(workout: StoredWorkout): WorkoutProxyTyped {
  const {proxy, revoke} = Proxy.revocable<WorkoutProxyTyped>(
    {
      ...workout.sample,
      name: 'WorkoutProxy',
      equals: (other): boolean => other === proxy,
      dispose() {
        phone.undisposedWorkouts--;
        revoke();
      },
      toJSON() {
        recordCall('toJSON');
        return workout.sample;
      },
      async getStatistic(type, unit) {
        recordCall('getStatistic');
        const value = workout.statistics[type] ?? null;
        if (value === null || phone.refused.includes(type)) {
          return undefined;
        }
        const field = type === HEART_RATE ? 'averageQuantity' : 'sumQuantity';
        return {[field]: inUnit(type, value, unit), sources: []};
      },
      getWorkoutRoutes: async () =>
        openStore('getWorkoutRoutes', ROUTES) ? workout.routes : [],
      getAllStatistics: notForThisApp,
      getWorkoutPlan: notForThisApp,
      saveWorkoutRoute: notForThisApp,
    },
    {
      get(target, key) {
        if (key in workout.sample) {
          recordCall('readProperty');
        }
        return Reflect.get(target, key);
      },
    },
  );
  phone.undisposedWorkouts++;
  return proxy;
}
