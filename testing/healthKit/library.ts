/** Stands in for @kingstinct/react-native-healthkit. It has no way to write. */
import type * as Library from '@kingstinct/react-native-healthkit';
import {AuthorizationRequestStatus} from '@kingstinct/react-native-healthkit/types';
import {
  crashUnlessRequested,
  HEART_RATE,
  isShared,
  openStore,
  phone,
  recordCall,
  sharedWorkouts,
  WORKOUTS,
} from './phone';
import {baseSample, uuidOf} from './storedWorkout';
import {inUnit} from './units';
import {workoutProxy} from './workoutProxy';

export * from '@kingstinct/react-native-healthkit/types';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

function page<T>(
  items: T[],
  startOf: (item: T) => number,
  {limit, ascending}: {limit: number; ascending?: boolean},
) {
  items.sort((a, b) => (startOf(a) - startOf(b)) * (ascending ? 1 : -1));
  return limit > 0 ? items.slice(0, limit) : items;
}

function matches(
  sample: Library.WorkoutSampleTyped,
  {uuid = '', workoutActivityType, date}: Library.FilterForWorkouts = {},
) {
  const edge = date?.strictStartDate ? sample.startDate : sample.endDate;
  return (
    (!UUID.test(uuid) || uuid.toUpperCase() === sample.uuid) &&
    (workoutActivityType ?? sample.workoutActivityType) ===
      sample.workoutActivityType &&
    edge >= (date?.startDate ?? edge)
  );
}

export const getRequestStatusForAuthorization: typeof Library.getRequestStatusForAuthorization =
  async ({toRead = []}) => {
    recordCall('getRequestStatusForAuthorization');
    return toRead.every(type => phone.requested.has(type))
      ? AuthorizationRequestStatus.unnecessary
      : AuthorizationRequestStatus.shouldRequest;
  };

export const requestAuthorization: typeof Library.requestAuthorization =
  async ({toRead = [], toShare = []}) => {
    recordCall('requestAuthorization');
    phone.crashes.push(...toShare);
    await Promise.resolve();
    if (!phone.sheetTimesOut) {
      toRead.forEach(type => phone.requested.add(type));
    }
    return !phone.sheetTimesOut;
  };

export const getEarliestAuthorizedSampleDates: typeof Library.getEarliestAuthorizedSampleDates =
  async types => {
    const {sharedSince} = phone;
    const allowed = types.filter(type =>
      openStore('getEarliestAuthorizedSampleDates', type),
    );
    return sharedSince === null
      ? {}
      : Object.fromEntries(allowed.map(type => [type, new Date(sharedSince)]));
  };

export const queryWorkoutSamples: typeof Library.queryWorkoutSamples =
  async options => {
    openStore('queryWorkoutSamples', WORKOUTS);
    return page(
      sharedWorkouts().filter(({sample}) => matches(sample, options.filter)),
      ({sample}) => +sample.startDate,
      options,
    ).map(workoutProxy);
  };

/** The library sees a condensed series as one long sample. */
const condensedHeartRate = () =>
  phone.heartRate.map((series, index) => ({
    uuid: uuidOf(index),
    t: Math.min(...series.map(({start}) => start)),
    end: Math.max(...series.map(({end}) => end)),
    value: series.reduce((sum, {bpm}) => sum + bpm, 0) / series.length,
  }));

export const queryQuantitySamples: typeof Library.queryQuantitySamples = async (
  type,
  options,
) => {
  if (!openStore('queryQuantitySamples', type)) {
    return [];
  }
  const stored =
    type === HEART_RATE
      ? condensedHeartRate()
      : phone.quantities
          .filter(quantity => quantity.type === type)
          .map(quantity => ({...quantity, end: quantity.t}));
  return page(
    stored.filter(({t}) => isShared(t)),
    ({t}) => t,
    options,
  ).map(
    ({uuid, t, end, value}) =>
      ({
        ...baseSample(type, uuid, t, end),
        ...inUnit(type, value, options.unit),
        quantityType: type,
        metadata: {},
      }) as Library.QuantitySampleTyped<typeof type>,
  );
};

export const getDateOfBirthAsync: typeof Library.getDateOfBirthAsync =
  async () => {
    const type = 'HKCharacteristicTypeIdentifierDateOfBirth';
    if (!openStore('getDateOfBirthAsync', type)) {
      throw new Error('Failed to get date of birth: Nicht autorisiert');
    }
    return phone.birthMidnight;
  };

export const configureBackgroundTypes: typeof Library.configureBackgroundTypes =
  async types => {
    recordCall('configureBackgroundTypes');
    types.forEach(crashUnlessRequested);
    phone.observers = phone.observers.filter(({from}) => from > -Infinity);
    phone.backgroundTypes = types;
    return true;
  };

export const subscribeToChanges: typeof Library.subscribeToChanges = (
  type,
  callback,
) => {
  recordCall('subscribeToChanges');
  crashUnlessRequested(type);
  const observer = {
    type,
    from: phone.backgroundTypes.includes(type) ? -Infinity : Date.now(),
    call: () => callback({typeIdentifier: type}),
  };
  phone.observers.push(observer);
  return {
    remove() {
      phone.observers = phone.observers.filter(other => other !== observer);
      return true;
    },
  };
};
