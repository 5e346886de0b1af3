import {aRun, at} from '../../../testing/builders';
import {
  BEATS,
  BODY,
  healthKitStore,
  LATEST,
  localStore,
  OLD,
  ROUTES,
  RUNS,
  TREADMILL,
} from '../../../testing/healthKit/contractStores';
import {phone} from '../../../testing/healthKit/phone';
import {uuidOf} from '../../../testing/healthKit/storedWorkout';
import {HEALTH_TYPES} from '../../models/health';

jest.mock('@kingstinct/react-native-healthkit', () =>
  require('../../../testing/healthKit/library'),
);
jest.mock('../../native/NativeRunBridge', () =>
  require('../../../testing/healthKit/runBridge'),
);

const READS = [
  ['getSharedSince'],
  ['getRuns'],
  ['getRoute', LATEST.id],
  ['getHeartRate', LATEST.id],
  ['getBodySamples', 'weight'],
  ['getBirthDate'],
].map(([name, argument]) => ({name, read: source => source[name](argument)}));

const accessWithout = denied =>
  Object.fromEntries(
    HEALTH_TYPES.map(type => [
      type,
      denied.includes(type) ? 'denied' : 'granted',
    ]),
  );
const byStart = runs => [...runs].sort((a, b) => a.start - b.start);

describe.each([
  ['the local store', localStore],
  ['HealthKit with totals', () => healthKitStore('totals')],
  ['HealthKit with statistics', () => healthKitStore('statistics')],
])('%s', (_, createStore) => {
  let store;
  let source;

  beforeEach(() => {
    jest.useFakeTimers({now: at('2027-01-06T20:00')});
    store = createStore();
    source = store.source;
  });
  afterEach(() => {
    jest.useRealTimers();
    expect(phone.crashes).toEqual([]);
    expect(phone.undisposedWorkouts).toBe(0);
  });

  describe('before access was asked', () => {
    test.each(READS)('$name rejects', async ({read}) => {
      await expect(read(source)).rejects.toThrow('not been asked');
      expect(await source.wasAsked()).toBe(false);
    });

    test('a listener is kept, and hears of runs once access is asked', async () => {
      const listener = jest.fn();
      source.onNewWorkout(listener);
      await jest.runAllTimersAsync();
      store.saveRun(aRun('2027-01-06T07:00', 5));
      expect(listener).not.toHaveBeenCalled();

      await source.requestAccess();
      store.saveRun(aRun('2027-01-06T18:00', 5));
      expect(listener).toHaveBeenCalledTimes(1);
    });

    test('refusing everything denies every type, and granting later is noticed', async () => {
      store.refuse(HEALTH_TYPES);
      expect(await source.requestAccess()).toEqual(accessWithout(HEALTH_TYPES));
      expect(await source.wasAsked()).toBe(true);
      expect(await Promise.all(READS.map(({read}) => read(source)))).toEqual([
        null,
        [],
        [],
        [],
        [],
        null,
      ]);

      store.refuse([]);
      expect(await source.requestAccess()).toEqual(accessWithout([]));
      expect(byStart(await source.getRuns())).toEqual(byStart(RUNS));
    });
  });

  describe('once access was asked', () => {
    beforeEach(() => source.requestAccess());

    test('gives every run with all of its fields', async () => {
      expect(byStart(await source.getRuns())).toEqual(byStart(RUNS));
    });

    test('`since` goes by the start, and includes it', async () => {
      expect(await source.getRuns(LATEST.start)).toEqual([LATEST]);
      expect(await source.getRuns(LATEST.start + 1)).toEqual([]);
    });

    test('gives a whole route, without the runs having been read', async () => {
      expect(await source.getRoute(LATEST.id)).toEqual(ROUTES[LATEST.id]);
      expect(await source.getRoute(OLD.id)).toEqual(ROUTES[OLD.id]);
      expect(await source.getRoute(TREADMILL.id)).toEqual([]);
    });

    test("gives a run's own heart rate, oldest first", async () => {
      expect(await source.getHeartRate(LATEST.id)).toEqual([
        BEATS[1],
        BEATS[0],
        BEATS[2],
      ]);
      expect(await source.getHeartRate(TREADMILL.id)).toEqual([]);
    });

    test.each([uuidOf(999), 'run-1', ''])(
      'has nothing for id "%s"',
      async id => {
        expect(await source.getRoute(id)).toEqual([]);
        expect(await source.getHeartRate(id)).toEqual([]);
      },
    );

    test('gives kilograms and percent oldest first, and the birth date', async () => {
      expect(await source.getBodySamples('weight')).toEqual([BODY[1], BODY[0]]);
      expect(await source.getBodySamples('bodyFat')).toEqual([BODY[2]]);
      expect(await source.getBirthDate()).toBe('1988-03-01');
    });

    test.each([
      ['routes', () => source.getRoute(LATEST.id), []],
      ['heartRate', () => source.getHeartRate(LATEST.id), []],
      ['bodyMass', () => source.getBodySamples('weight'), []],
      ['bodyFat', () => source.getBodySamples('bodyFat'), []],
      ['birthDate', () => source.getBirthDate(), null],
    ])('refusing %s hides only that', async (type, read, nothing) => {
      store.refuse([type]);
      expect(await source.requestAccess()).toEqual(accessWithout([type]));
      expect(await read()).toEqual(nothing);
      const runs = await source.getRuns();
      expect(runs).toHaveLength(3);
      expect(runs.some(run => run.hasRoute)).toBe(type !== 'routes');
    });

    test('refusing workouts hides their routes and heart rate too', async () => {
      store.refuse(['workouts']);
      expect(await source.getRuns()).toEqual([]);
      expect(await source.getRoute(LATEST.id)).toEqual([]);
      expect(await source.getHeartRate(LATEST.id)).toEqual([]);
    });

    test('sharing 30 days says so, and hides all that is older', async () => {
      expect(await source.getSharedSince()).toBeNull();
      store.shareSince(at('2026-12-07T00:00'));
      expect(await source.getSharedSince()).toBe(at('2026-12-07T00:00'));
      expect(byStart(await source.getRuns())).toEqual([TREADMILL, LATEST]);
      expect(await source.getBodySamples('weight')).toEqual([BODY[0]]);
      expect(await source.getRoute(OLD.id)).toEqual([]);
      expect(await source.getHeartRate(OLD.id)).toEqual([]);
      expect(await source.getRoute(LATEST.id)).toEqual(ROUTES[LATEST.id]);
    });

    test.each([
      ...READS,
      {name: 'requestAccess', read: s => s.requestAccess()},
    ])('$name rejects while the store fails, and recovers', async ({read}) => {
      const before = await read(source);
      store.setFailing(true);
      await expect(read(source)).rejects.toThrow();
      store.setFailing(false);
      expect(await read(source)).toEqual(before);
    });

    test('tells its listeners of a back-dated run, until they leave', async () => {
      const [staying, leaving] = [jest.fn(), jest.fn()];
      source.onNewWorkout(staying);
      source.onNewWorkout(leaving)();
      const imported = aRun('2015-06-01T08:00', 8, 44, {id: uuidOf(9)});
      store.saveRun(imported);
      expect(staying.mock.calls).toEqual([[]]);
      expect(leaving).not.toHaveBeenCalled();
      expect(await source.getRuns()).toContainEqual(imported);
    });
  });
});
