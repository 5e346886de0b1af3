import {aRun, at, MINUTE} from '../../../../testing/builders';
import {
  callsOf,
  openHealthKit,
} from '../../../../testing/healthKit/openHealthKit';
import {phone, saveWorkout, unlock} from '../../../../testing/healthKit/phone';
import {
  storedWorkout,
  uuidOf,
} from '../../../../testing/healthKit/storedWorkout';
import {HOUR_MS} from '../../../stats/calendar';

jest.mock('@kingstinct/react-native-healthkit', () =>
  require('../../../../testing/healthKit/library'),
);
jest.mock('../../../native/NativeRunBridge', () =>
  require('../../../../testing/healthKit/runBridge'),
);

const RUN = aRun('2027-01-06T19:00', 10, 50, {id: uuidOf(1)});
const firstLaunch = state => openHealthKit({requested: new Set(), ...state});

/** Reads whenever the source calls back, and notes how each read ended. */
function listenTo(source) {
  const outcomes = [];
  const refresh = () =>
    source.getRuns().then(
      runs => outcomes.push(runs.length),
      () => outcomes.push('failed'),
    );
  source.onNewWorkout(refresh);
  return {outcomes, refresh};
}

beforeEach(() => jest.useFakeTimers({now: at('2027-01-06T20:00')}));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  expect(phone.crashes).toEqual([]);
});

describe('asking', () => {
  test('before it, only the status is looked at', async () => {
    const {outcomes, refresh} = listenTo(firstLaunch());
    refresh();
    await jest.runAllTimersAsync();
    expect(outcomes).toEqual(['failed']);
    expect([...new Set(phone.calls)]).toEqual([
      'getRequestStatusForAuthorization',
    ]);
  });

  test('shows one sheet, however often it is called', async () => {
    const source = firstLaunch();
    await Promise.all([source.requestAccess(), source.requestAccess()]);
    await source.requestAccess();
    expect(callsOf('requestAuthorization')).toBe(1);
    expect(callsOf('configureBackgroundTypes')).toBe(1);
    expect(phone.requested.size).toBe(8);
  });

  test('never prompts at a later launch', async () => {
    await openHealthKit().requestAccess();
    expect(callsOf('requestAuthorization')).toBe(0);
  });

  test('reads nothing after an unanswered sheet, and shows it again', async () => {
    const source = firstLaunch({sheetTimesOut: true});
    await expect(source.requestAccess()).rejects.toThrow('not been asked');
    phone.sheetTimesOut = false;
    await source.requestAccess();
    expect(await source.wasAsked()).toBe(true);
  });

  test('an unknown status is a failure, not a first launch', async () => {
    const library = require('@kingstinct/react-native-healthkit');
    jest
      .spyOn(library, 'getRequestStatusForAuthorization')
      .mockResolvedValue(library.AuthorizationRequestStatus.unknown);
    await expect(openHealthKit().requestAccess()).rejects.toThrow(
      'cannot tell',
    );
    expect(callsOf('requestAuthorization')).toBe(0);
  });

  test.each([
    'queryWorkoutSamples',
    'queryQuantitySamples',
    'findWorkoutsWithRoute',
  ])('rejects when %s fails', async call => {
    const source = openHealthKit({
      workouts: [storedWorkout(RUN)],
      broken: [call],
    });
    await expect(source.requestAccess()).rejects.toThrow(call);
  });
});

describe('observing', () => {
  test('starts with the listener at a later launch', async () => {
    const {outcomes} = listenTo(openHealthKit());
    await jest.runAllTimersAsync();
    saveWorkout(storedWorkout(RUN));
    await jest.runAllTimersAsync();
    expect(outcomes).toEqual([1]);
  });

  test.each([
    'getRequestStatusForAuthorization',
    'configureBackgroundTypes',
    'subscribeToChanges',
  ])('starts after all when %s failed at launch', async call => {
    const {outcomes} = listenTo(openHealthKit({broken: [call]}));
    await jest.advanceTimersByTimeAsync(0);
    phone.broken = [];
    await jest.runAllTimersAsync();
    saveWorkout(storedWorkout(RUN));
    await jest.runAllTimersAsync();
    expect(outcomes).toEqual([0, 1]);
  });
});

describe('after a failed read', () => {
  async function readWhileLocked() {
    const workouts = [storedWorkout(RUN)];
    const app = listenTo(openHealthKit({workouts, locked: true}));
    await Promise.all([app.refresh(), app.refresh()]);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(app.outcomes.splice(0)).toEqual(['failed', 'failed']);
    return app.outcomes;
  }

  test('a locked phone calls back once, when it is unlocked', async () => {
    const outcomes = await readWhileLocked();
    unlock();
    await jest.runAllTimersAsync();
    expect(outcomes).toEqual([1]);
  });

  test('a store that opens late is tried until it does', async () => {
    const outcomes = await readWhileLocked();
    unlock(2000);
    await jest.runAllTimersAsync();
    expect(outcomes).toEqual(['failed', 'failed', 1]);
  });

  test('a store that stays shut gets four tries, and four more later', async () => {
    const {outcomes, refresh} = listenTo(openHealthKit({shutUntil: Infinity}));
    refresh();
    await jest.advanceTimersByTimeAsync(10 * MINUTE);
    expect(outcomes).toHaveLength(5);
    refresh();
    await jest.runAllTimersAsync();
    expect(outcomes).toHaveLength(10);
  });

  test('an unlock calls back even when the tries are used up', async () => {
    const {outcomes, refresh} = listenTo(openHealthKit({shutUntil: Infinity}));
    refresh();
    await jest.runAllTimersAsync();
    phone.locked = true;
    refresh();
    await jest.advanceTimersByTimeAsync(5000);
    unlock();
    await jest.runAllTimersAsync();
    expect(outcomes.at(-1)).toBe(0);
  });

  test('one broken read among good ones is not retried for ever', async () => {
    const source = openHealthKit({broken: ['queryQuantitySamples']});
    const refresh = jest.fn(() =>
      Promise.allSettled([source.getRuns(), source.getBodySamples('weight')]),
    );
    source.onNewWorkout(refresh);
    refresh();
    await jest.runAllTimersAsync();
    expect(refresh).toHaveBeenCalledTimes(5);
  });
});
