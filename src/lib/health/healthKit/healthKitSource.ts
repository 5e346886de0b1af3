import {getEarliestAuthorizedSampleDates} from '@kingstinct/react-native-healthkit';
import type {Instant, Run} from '../../../models/health';
import type {HealthSource} from '../HealthSource';
import {readBirthDate, readBodySamples} from './body';
import {IDENTIFIERS} from './identifiers';
import {observeWorkouts} from './observer';
import {createPermissionSheet, probeAccess} from './permission';
import {createRetry} from './retry';
import {createRouteFlags} from './routeFlags';
import {readHeartRate, readRoute} from './runSeries';
import {addStatistics, summaryOf} from './runSummary';
import {withRunningWorkouts} from './workouts';

async function readSharedSince(): Promise<Instant | null> {
  const dates = await getEarliestAuthorizedSampleDates([IDENTIFIERS.workouts]);
  return dates[IDENTIFIERS.workouts]?.getTime() ?? null;
}

/** Make only one: the library keeps one observer per type for the whole app. */
export function createHealthKitSource(): HealthSource {
  const listeners = new Set<() => void>();
  const notify = () => listeners.forEach(listener => listener());
  const retryLater = createRetry(notify);
  const sheet = createPermissionSheet();
  const routeFlags = createRouteFlags({
    onLateRoute: notify,
    onLateFailure: retryLater,
  });
  let observing: Promise<void> | null = null;

  function failAndRetry(error: unknown): never {
    retryLater();
    throw error;
  }

  /** Observing starts with the first yes; if that fails, with the next one. */
  async function wasAsked(): Promise<boolean> {
    const asked = await sheet.wasShown().catch(failAndRetry);
    if (asked) {
      observing ??= observeWorkouts(notify).catch(() => {
        observing = null;
        retryLater();
      });
    }
    return asked;
  }

  async function read<T>(answer: () => Promise<T>): Promise<T> {
    if (!(await wasAsked())) {
      throw new Error('Health access has not been asked yet');
    }
    return answer().catch(failAndRetry);
  }

  const readRuns = (since: Instant): Promise<Run[]> =>
    withRunningWorkouts(since, async workouts => {
      const runs = workouts.map(summaryOf);
      await Promise.all([
        routeFlags.lookUp(runs),
        ...runs.map((run, index) => addStatistics(run, workouts[index]!)),
      ]);
      routeFlags.mark(runs);
      return runs;
    });

  return {
    wasAsked,
    async requestAccess() {
      if (!(await wasAsked())) {
        await sheet.show();
      }
      return read(probeAccess);
    },
    getSharedSince: () => read(readSharedSince),
    getRuns: (since = -Infinity) => read(() => readRuns(since)),
    getRoute: runId => read(() => readRoute(runId)),
    getHeartRate: runId => read(() => readHeartRate(runId)),
    getBodySamples: kind => read(() => readBodySamples(kind)),
    getBirthDate: () => read(readBirthDate),
    onNewWorkout(listener) {
      listeners.add(listener);
      // Only to start observing. A failure has already scheduled its retry.
      void Promise.allSettled([wasAsked()]);
      return () => listeners.delete(listener);
    },
  };
}
