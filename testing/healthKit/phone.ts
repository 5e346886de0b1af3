import type {
  ObjectTypeIdentifier,
  QuantityTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import type {Instant} from '../../src/models/health';
import type {HeartRateReading} from '../../src/native/NativeRunBridge';
import type {StoredWorkout} from './storedWorkout';

export const WORKOUTS = 'HKWorkoutTypeIdentifier';
export const ROUTES = 'HKWorkoutRouteTypeIdentifier';
export const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';

/** In metres, kilocalories, kilograms, beats a minute, or as a fraction. */
interface StoredQuantity {
  uuid: string;
  type: QuantityTypeIdentifier;
  t: Instant;
  value: number;
}

interface Observer {
  type: string;
  /** Workouts that began earlier are missed. */
  from: Instant;
  call(): void;
}

const newPhone = () => ({
  workouts: [] as StoredWorkout[],
  quantities: [] as StoredQuantity[],
  /** Each inner list is one sample; a long list is a condensed one. */
  heartRate: [] as HeartRateReading[][],
  birthMidnight: undefined as Date | undefined,

  requested: new Set<ObjectTypeIdentifier>(),
  refused: [] as ObjectTypeIdentifier[],
  sharedSince: null as Instant | null,
  /** Whether the permission sheet goes away unanswered. */
  sheetTimesOut: false,
  locked: false,
  /** The store stays shut until then, although the phone is unlocked. */
  shutUntil: -Infinity,
  /** The names of the calls that fail. */
  broken: [] as string[],
  routeCheckMs: 0,

  backgroundTypes: [] as string[],
  observers: [] as Observer[],
  onUnlock: [] as (() => void)[],

  /** The name of every native call so far. */
  calls: [] as string[],
  /** The ids of each route check so far. */
  routeChecks: [] as string[][],
  /** What would have ended the app on a device. */
  crashes: [] as string[],
  undisposedWorkouts: 0,
});

/** The state behind the fake library and the fake bridge. Tests change it freely. */
export const phone = newPhone();

export function resetPhone(state: Partial<typeof phone> = {}) {
  Object.assign(phone, newPhone(), state);
}

export function recordCall(name: string) {
  phone.calls.push(name);
  if (phone.broken.includes(name)) {
    throw new Error(`${name} failed`);
  }
}

export function crashUnlessRequested(type: string) {
  if (![...phone.requested].some(requested => requested === type)) {
    phone.crashes.push(type);
    throw new Error(`${type} was never requested`);
  }
}

/** Begins a query, and tells whether the user lets it see anything. */
export function openStore(call: string, type: ObjectTypeIdentifier): boolean {
  recordCall(call);
  crashUnlessRequested(type);
  if (phone.locked || Date.now() < phone.shutUntil) {
    throw new Error('Protected health data is inaccessible');
  }
  return !phone.refused.includes(type);
}

export const isShared = (t: Instant) => t >= (phone.sharedSince ?? -Infinity);

export const sharedWorkouts = () =>
  phone.refused.includes(WORKOUTS)
    ? []
    : phone.workouts.filter(({sample}) => isShared(+sample.startDate));

function tellObservers(type: string, {sample}: StoredWorkout) {
  phone.observers
    .filter(({from}) => +sample.startDate >= from)
    .filter(observer => observer.type === type)
    .forEach(observer => observer.call());
}

export function saveWorkout(workout: StoredWorkout) {
  phone.workouts.push(workout);
  tellObservers(WORKOUTS, workout);
}

export function saveRoute(
  workout: StoredWorkout,
  route: StoredWorkout['routes'][number],
) {
  workout.routes.push(route);
  tellObservers(ROUTES, workout);
}

export function unlock(storeOpensAfterMs = 0) {
  phone.locked = false;
  phone.shutUntil = Date.now() + storeOpensAfterMs;
  phone.onUnlock.splice(0).forEach(resolve => resolve());
}
