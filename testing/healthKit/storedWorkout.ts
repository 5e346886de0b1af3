import {
  WorkoutActivityType,
  WorkoutEventType,
  type BaseSample,
  type QuantityTypeIdentifier,
  type WorkoutRoute,
  type WorkoutSampleTyped,
} from '@kingstinct/react-native-healthkit/types';
import type {Instant, RoutePoint, Run} from '../../src/models/health';

export interface StoredWorkout {
  sample: WorkoutSampleTyped;
  /** Sums, or the mean for heart rate, in the units of `phone.quantities`. */
  statistics: Partial<Record<QuantityTypeIdentifier, number | null>>;
  routes: WorkoutRoute[];
}

/** An id as HealthKit writes them. */
export const uuidOf = (serial: number) =>
  `ABCDEF00-0000-4000-8000-${String(serial).padStart(12, '0')}`;

export const baseSample = (
  identifier: string,
  uuid: string,
  start: Instant,
  end: Instant,
  source = {name: 'Scale', bundleIdentifier: 'example.scale'},
): Omit<BaseSample, 'metadata'> => ({
  uuid,
  startDate: new Date(start),
  endDate: new Date(end),
  hasUndeterminedDuration: false,
  sourceRevision: {source, operatingSystemVersion: '27.0.0'},
  sampleType: {
    identifier,
    allowsRecalibrationForEstimates: false,
    isMinimumDurationRestricted: false,
    isMaximumDurationRestricted: false,
  },
});

export const eventAt = (type: WorkoutEventType, t: Instant) => ({
  type,
  startDate: new Date(t),
  endDate: new Date(t),
});

const quantityOf = (quantity: number | null, unit: string) =>
  quantity === null ? undefined : {quantity, unit};

function metadataOf(run: Run): WorkoutSampleTyped['metadata'] {
  const {tempC, humidityPct, elevGainM} = run;
  return {
    ...(run.indoor && {HKIndoorWorkout: true}),
    ...(tempC !== null && {
      HKWeatherTemperature: {quantity: tempC, unit: 'degC'},
    }),
    ...(humidityPct !== null && {
      HKWeatherHumidity: {quantity: humidityPct / 100, unit: '%'},
    }),
    ...(elevGainM !== null && {
      HKElevationAscended: {quantity: elevGainM, unit: 'm'},
    }),
  };
}

export const storedRoute = (points: readonly RoutePoint[]): WorkoutRoute => ({
  locations: points.map(point => ({
    date: new Date(point.t),
    latitude: point.lat,
    longitude: point.lon,
    horizontalAccuracy: 5,
    altitude: point.altM ?? 0,
    verticalAccuracy: point.altM === null ? -1 : 3,
    speed: point.speedMps ?? -1,
    speedAccuracy: -1,
    course: -1,
  })),
});

interface Recording {
  /** Older workouts have only totals, and newer ones can have only statistics. */
  figuresIn?: 'totals' | 'statistics';
  routes?: readonly (readonly RoutePoint[])[];
  /** Replaces what the run would give. */
  sample?: Partial<WorkoutSampleTyped>;
}

/** The run as a recording app would have saved it. */
export function storedWorkout(
  run: Run,
  {figuresIn = 'totals', routes = [], sample}: Recording = {},
): StoredWorkout {
  const hasTotals = figuresIn === 'totals';
  return {
    sample: {
      ...baseSample('HKWorkoutTypeIdentifier', run.id, run.start, run.end, {
        name: run.sourceName,
        bundleIdentifier: run.sourceBundle,
      }),
      workoutActivityType: WorkoutActivityType.running,
      duration: {quantity: run.durationSec, unit: 's'},
      ...(hasTotals && {
        totalDistance: quantityOf(run.distanceM || null, 'meters'),
        totalEnergyBurned: quantityOf(run.energyKcal, 'kcal'),
      }),
      events: run.pauses.flatMap(({start, end}) => [
        eventAt(WorkoutEventType.pause, start),
        eventAt(WorkoutEventType.resume, end),
      ]),
      metadata: metadataOf(run),
      ...sample,
    },
    statistics: {
      HKQuantityTypeIdentifierHeartRate: run.avgHr,
      ...(!hasTotals && {
        HKQuantityTypeIdentifierDistanceWalkingRunning: run.distanceM || null,
        HKQuantityTypeIdentifierActiveEnergyBurned: run.energyKcal,
      }),
    },
    routes: routes.map(storedRoute),
  };
}
