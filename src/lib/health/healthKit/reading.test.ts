import {
  WorkoutActivityType,
  WorkoutEventType,
} from '@kingstinct/react-native-healthkit';
import {aRun, at, MINUTE, straightRoute} from '../../../../testing/builders';
import {
  callsOf,
  openHealthKit,
} from '../../../../testing/healthKit/openHealthKit';
import {phone} from '../../../../testing/healthKit/phone';
import {
  eventAt,
  storedWorkout,
  uuidOf,
} from '../../../../testing/healthKit/storedWorkout';
import {DAY_MS} from '../../../stats/calendar';
import * as zones from '../../clock/zone';
import {IDENTIFIERS} from './identifiers';

jest.mock('@kingstinct/react-native-healthkit', () =>
  require('../../../../testing/healthKit/library'),
);
jest.mock('../../../native/NativeRunBridge', () =>
  require('../../../../testing/healthKit/runBridge'),
);

const RUN = aRun('2027-01-05T07:00', 10, 50, {id: uuidOf(1), energyKcal: 700});
const minute = count => RUN.start + count * MINUTE;

async function readBack(recording) {
  const workouts = [storedWorkout(RUN, recording)];
  return (await openHealthKit({workouts}).getRuns())[0];
}

beforeEach(() => jest.useFakeTimers({now: at('2027-01-06T20:00')}));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  expect(phone.crashes).toEqual([]);
  expect(phone.undisposedWorkouts).toBe(0);
});

describe('a workout', () => {
  test.each(['walking', 'swimBikeRun'])('of type %s is no run', async type => {
    const sample = {workoutActivityType: WorkoutActivityType[type]};
    const source = openHealthKit({workouts: [storedWorkout(RUN, {sample})]});
    expect(await source.getRuns()).toEqual([]);
    expect((await source.requestAccess()).workouts).toBe('granted');
  });

  test('with totals of zero takes its statistics', async () => {
    const sample = {
      totalDistance: {quantity: 0, unit: 'meters'},
      totalEnergyBurned: {quantity: 0, unit: 'kcal'},
    };
    expect(await readBack({figuresIn: 'statistics', sample})).toEqual(RUN);
  });

  test('pauses only on pause and resume events', async () => {
    const events = [
      ['motionPaused', 1],
      ['motionResumed', 2],
      ['pause', 10],
      ['pauseOrResumeRequest', 11],
      ['lap', 11],
      ['resume', 12],
      ['pause', 45],
    ].map(([type, count]) => eventAt(WorkoutEventType[type], minute(count)));
    expect((await readBack({sample: {events}})).pauses).toEqual([
      {start: minute(10), end: minute(12)},
      {start: minute(45), end: RUN.end},
    ]);
    expect((await readBack({sample: {events: undefined}})).pauses).toEqual([]);
  });

  test.each([0.64, 64])('with a humidity of %d has 64%%', async quantity => {
    const metadata = {HKWeatherHumidity: {quantity, unit: '%'}};
    expect((await readBack({sample: {metadata}})).humidityPct).toBe(64);
  });

  test('has no figure for metadata of the wrong kind', async () => {
    const metadata = {
      HKWeatherTemperature: 68,
      HKWeatherHumidity: 'damp',
      HKElevationAscended: {quantity: 3, unit: 's'},
      HKIndoorWorkout: 'no',
    };
    expect(await readBack({sample: {metadata}})).toEqual(RUN);
  });

  test('that was deleted is gone at the next read', async () => {
    const source = openHealthKit({workouts: [storedWorkout(RUN)]});
    await source.getRuns();
    phone.workouts = [];
    expect(await source.getRuns()).toEqual([]);
  });

  test('whose statistics fail fails the read, and is not 0 km', async () => {
    const source = openHealthKit({
      workouts: [storedWorkout(RUN, {figuresIn: 'statistics'})],
      broken: ['getStatistic'],
    });
    await expect(source.getRuns()).rejects.toThrow('getStatistic');
  });
});

test('ten years take one query, one route check, and one conversion and statistic a run', async () => {
  const runs = Array.from({length: 3650}, (_, i) =>
    aRun(RUN.start - i * DAY_MS, 8, 40, {id: uuidOf(i), energyKcal: 500}),
  );
  const source = openHealthKit({workouts: runs.map(run => storedWorkout(run))});
  expect(await source.getRuns()).toHaveLength(3650);
  expect(callsOf('queryWorkoutSamples')).toBe(1);
  expect(callsOf('findWorkoutsWithRoute')).toBe(1);
  expect(callsOf('toJSON')).toBe(3650);
  expect(callsOf('getStatistic')).toBe(3650);
  expect(callsOf('readProperty')).toBe(0);
  expect(callsOf('getWorkoutRoutes')).toBe(0);
});

describe('a route', () => {
  const points = straightRoute(RUN, 10_000, 1000);

  test('leaves out locations without a fix', async () => {
    const workout = storedWorkout(RUN, {routes: [points]});
    workout.routes[0].locations[0].horizontalAccuracy = -1;
    const source = openHealthKit({workouts: [workout]});
    expect(await source.getRoute(RUN.id)).toEqual(points.slice(1));
  });

  test('that fails to load is not "no route"', async () => {
    const source = openHealthKit({
      workouts: [storedWorkout(RUN, {routes: [points]})],
      broken: ['getWorkoutRoutes'],
    });
    await expect(source.getRoute(RUN.id)).rejects.toThrow('getWorkoutRoutes');
  });
});

describe('heart rate', () => {
  const series = (...minutes) =>
    minutes.map(count => ({
      start: minute(count),
      end: minute(count),
      bpm: 100 + count,
    }));
  const bpmOf = async (run, heartRate) => {
    const source = openHealthKit({workouts: [storedWorkout(run)], heartRate});
    return (await source.getHeartRate(run.id)).map(sample => sample.bpm);
  };

  test('from two sources is one series, cut to the run', async () => {
    expect(await bpmOf(RUN, [series(-5, 1, 3, 55), series(2, 4)])).toEqual([
      101, 102, 103, 104,
    ]);
  });

  test('covers the duration of a workout saved without an end', async () => {
    const run = {...RUN, end: RUN.start};
    expect(await bpmOf(run, [series(49, 51)])).toEqual([149]);
  });
});

test.each([0.185, 18.5])('body fat saved as %d is 18.5%%', async value => {
  const source = openHealthKit({
    quantities: [{uuid: uuidOf(2), type: IDENTIFIERS.bodyFat, t: 0, value}],
  });
  expect(await source.getBodySamples('bodyFat')).toMatchObject([{value: 18.5}]);
});

describe('the birth date', () => {
  test.each([
    ['Europe/Berlin', 'Europe/Berlin'],
    ['Pacific/Auckland', 'Pacific/Auckland'],
    ['Pacific/Pago_Pago', 'Pacific/Pago_Pago'],
    ['Europe/Berlin', 'America/Los_Angeles'],
    ['America/Los_Angeles', 'Europe/Berlin'],
  ])('entered in %s is the same day in %s', async (entered, here) => {
    jest.spyOn(zones, 'deviceZoneName').mockReturnValue(here);
    for (const date of ['1961-06-01', '1990-01-01']) {
      const midnight = at(`${date}T00:00`, zones.zoneNamed(entered));
      const source = openHealthKit({birthMidnight: new Date(midnight)});
      expect(await source.getBirthDate()).toBe(date);
    }
  });

  test('is null when none was entered', async () => {
    expect(await openHealthKit().getBirthDate()).toBeNull();
  });

  test('is not lost to one failed read', async () => {
    const library = require('@kingstinct/react-native-healthkit');
    jest
      .spyOn(library, 'getDateOfBirthAsync')
      .mockRejectedValueOnce(new Error());
    const source = openHealthKit({birthMidnight: new Date(1990, 0, 1)});
    expect(await source.getBirthDate()).toBe('1990-01-01');
  });
});
