import {
  configureBackgroundTypes,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import {IDENTIFIERS} from './identifiers';

// A route is saved after its workout, and can change which copy is counted.
const OBSERVED = [IDENTIFIERS.workouts, IDENTIFIERS.routes];

/**
 * Observes for the rest of the app's life. Call it once: configuring again
 * drops the callbacks.
 */
export async function observeWorkouts(onChange: () => void) {
  // Unconfigured, a subscription misses every workout that began before it.
  await configureBackgroundTypes(OBSERVED, UpdateFrequency.immediate);
  OBSERVED.forEach(type => subscribeToChanges(type, () => onChange()));
}
