import {
  HEALTH_TYPES,
  type Access,
  type BodySample,
  type HealthType,
  type HrSample,
  type Instant,
  type RoutePoint,
  type Run,
} from '../../models/health';
import type {IsoDate} from '../../models/time';
import type {HealthSource} from './HealthSource';

/** Routes and heart rate are looked up per run, as years of them fill no array. */
export interface LocalHealthData {
  runs: readonly Run[];
  bodySamples: readonly BodySample[];
  birthDate: IsoDate | null;
  routeOf(runId: string): RoutePoint[] | Promise<RoutePoint[]>;
  heartRateOf(runId: string): HrSample[] | Promise<HrSample[]>;
}

/** How the store behaves. Any field can be changed while the app runs. */
export interface LocalHealthConditions {
  asked: boolean;
  refused: readonly HealthType[];
  failing: boolean;
  delayMs: number;
  sharedSince: Instant | null;
}

export interface LocalHealth extends HealthSource {
  conditions: LocalHealthConditions;
  /** Adds a workout as another app would, and tells the observers. */
  saveRun(run: Run): void;
}

const NO_DATA: LocalHealthData = {
  runs: [],
  bodySamples: [],
  birthDate: null,
  routeOf: () => [],
  heartRateOf: () => [],
};

export function createLocalHealth(
  contents: Partial<LocalHealthData> = {},
  initial: Partial<LocalHealthConditions> = {},
): LocalHealth {
  const data = {...NO_DATA, ...contents};
  const listeners = new Set<() => void>();
  const conditions: LocalHealthConditions = {
    asked: true,
    refused: [],
    failing: false,
    delayMs: 0,
    sharedSince: null,
    ...initial,
  };
  const allows = (type: HealthType) => !conditions.refused.includes(type);
  const isShared = (t: Instant) => t >= (conditions.sharedSince ?? -Infinity);
  const showsRun = (runId: string) =>
    allows('workouts') &&
    (conditions.sharedSince === null ||
      data.runs.some(run => run.id === runId && isShared(run.start)));

  async function read<T>(answer: () => T | Promise<T>): Promise<T> {
    if (!conditions.asked) {
      throw new Error('Health access has not been asked yet');
    }
    const {failing, delayMs} = conditions;
    const result = await answer();
    if (delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    if (failing) {
      throw new Error('The health store cannot be read');
    }
    return result;
  }

  return {
    conditions,
    saveRun(run) {
      data.runs = [...data.runs, run];
      if (conditions.asked) {
        listeners.forEach(listener => listener());
      }
    },
    wasAsked: async () => conditions.asked,
    requestAccess() {
      conditions.asked = true;
      return read(
        () =>
          Object.fromEntries(
            HEALTH_TYPES.map(type => [
              type,
              allows(type) ? 'granted' : 'denied',
            ]),
          ) as Access,
      );
    },
    getSharedSince: () => read(() => conditions.sharedSince),
    getRuns: (since = -Infinity) =>
      read(() =>
        (allows('workouts') ? data.runs : [])
          .filter(run => run.start >= since && isShared(run.start))
          .map(run => (allows('routes') ? run : {...run, hasRoute: false})),
      ),
    getRoute: runId =>
      read(() =>
        allows('routes') && showsRun(runId) ? data.routeOf(runId) : [],
      ),
    getHeartRate: runId =>
      read(async () =>
        allows('heartRate') && showsRun(runId)
          ? [...(await data.heartRateOf(runId))].sort((a, b) => a.t - b.t)
          : [],
      ),
    getBodySamples: kind =>
      read(() =>
        (allows(kind === 'weight' ? 'bodyMass' : kind) ? data.bodySamples : [])
          .filter(sample => sample.kind === kind && isShared(sample.t))
          .sort((a, b) => a.t - b.t),
      ),
    getBirthDate: () =>
      read(() => (allows('birthDate') ? data.birthDate : null)),
    onNewWorkout(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
