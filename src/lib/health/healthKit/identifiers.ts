import type {ObjectTypeIdentifier} from '@kingstinct/react-native-healthkit';
import type {HealthType} from '../../../models/health';

/** Everything the app reads. Reading a type that was never requested crashes. */
export const IDENTIFIERS = {
  workouts: 'HKWorkoutTypeIdentifier',
  routes: 'HKWorkoutRouteTypeIdentifier',
  distance: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
  energy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  bodyMass: 'HKQuantityTypeIdentifierBodyMass',
  bodyFat: 'HKQuantityTypeIdentifierBodyFatPercentage',
  birthDate: 'HKCharacteristicTypeIdentifierDateOfBirth',
} as const satisfies Record<HealthType, ObjectTypeIdentifier>;

/** Without a unit the library answers in the one the user prefers. */
export const UNITS = {
  distance: 'm',
  heartRate: 'count/min',
  energy: 'kcal',
  bodyMass: 'kg',
  bodyFat: '%',
} as const;

export type QuantityType = keyof typeof UNITS;

export const NO_LIMIT = 0;
