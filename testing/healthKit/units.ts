import type {
  Quantity,
  QuantityTypeIdentifier,
} from '@kingstinct/react-native-healthkit';

/** How many stored units each unit holds. The first is the one the user prefers. */
const SIZES: Partial<Record<QuantityTypeIdentifier, Record<string, number>>> = {
  HKQuantityTypeIdentifierDistanceWalkingRunning: {mi: 1609.344, m: 1},
  HKQuantityTypeIdentifierActiveEnergyBurned: {kJ: 1 / 4.184, kcal: 1},
  HKQuantityTypeIdentifierHeartRate: {'count/s': 60, 'count/min': 1},
  HKQuantityTypeIdentifierBodyMass: {lb: 0.45359237, kg: 1},
  HKQuantityTypeIdentifierBodyFatPercentage: {'%': 1},
};

export function inUnit(
  type: QuantityTypeIdentifier,
  value: number,
  unit = Object.keys(SIZES[type] ?? {})[0] ?? '',
): Quantity {
  const size = SIZES[type]?.[unit];
  if (size === undefined) {
    throw new Error(`Unit ${unit} is incompatible with ${type}`);
  }
  return {quantity: value / size, unit};
}
