import {
  WorkoutEventType,
  type Quantity,
  type WorkoutProxyTyped,
  type WorkoutSampleTyped,
} from '@kingstinct/react-native-healthkit';
import type {Run} from '../../../models/health';
import {humidityPercent, pausesFromEvents} from '../workoutFields';
import {IDENTIFIERS, UNITS, type QuantityType} from './identifiers';

/** The library converts metadata to one unit per dimension, but apps can store anything. */
const amountIn = (unit: string, value: Quantity | undefined) =>
  value?.unit === unit ? value.quantity : null;

function pausesOf({events = [], endDate}: WorkoutSampleTyped) {
  const {pause, resume} = WorkoutEventType;
  return pausesFromEvents(
    events
      .filter(({type}) => type === pause || type === resume)
      .map(({type, startDate}) => ({
        kind: type === pause ? 'pause' : 'resume',
        t: startDate.getTime(),
      })),
    endDate.getTime(),
  );
}

/** What the workout tells at once: all but its statistics and its route. */
export function summaryOf(workout: WorkoutProxyTyped): Run {
  // One conversion, where each property of the native object would cost one.
  const sample = workout.toJSON();
  const {metadata} = sample;
  const {source} = sample.sourceRevision;
  return {
    id: sample.uuid,
    start: sample.startDate.getTime(),
    end: sample.endDate.getTime(),
    durationSec: sample.duration.quantity,
    distanceM: sample.totalDistance?.quantity ?? 0,
    energyKcal: sample.totalEnergyBurned?.quantity || null,
    sourceName: source.name,
    sourceBundle: source.bundleIdentifier,
    hasRoute: false,
    tempC: amountIn('degC', metadata.HKWeatherTemperature),
    humidityPct: humidityPercent(
      amountIn('%', metadata.HKWeatherHumidity) ?? NaN,
    ),
    elevGainM: amountIn('m', metadata.HKElevationAscended),
    avgHr: null,
    indoor: metadata.HKIndoorWorkout === true,
    pauses: pausesOf(sample),
  };
}

/** Adds the mean heart rate, and the figures that newer workouts have no total for. */
export async function addStatistics(run: Run, workout: WorkoutProxyTyped) {
  // Not `getAllStatistics`, which takes no units and touches unrequested types.
  const statistic = (type: QuantityType) =>
    workout.getStatistic(IDENTIFIERS[type], UNITS[type]);
  const [heartRate, distance, energy] = await Promise.all([
    statistic('heartRate'),
    run.distanceM ? undefined : statistic('distance'),
    run.energyKcal ? undefined : statistic('energy'),
  ]);
  run.avgHr = heartRate?.averageQuantity?.quantity ?? null;
  run.distanceM ||= distance?.sumQuantity?.quantity ?? 0;
  run.energyKcal ??= energy?.sumQuantity?.quantity || null;
}
