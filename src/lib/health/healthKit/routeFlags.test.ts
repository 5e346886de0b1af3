import fc from 'fast-check';
import {
  aRun,
  at,
  counted,
  MINUTE,
  straightRoute,
} from '../../../../testing/builders';
import {openHealthKit} from '../../../../testing/healthKit/openHealthKit';
import {phone, saveRoute} from '../../../../testing/healthKit/phone';
import {
  storedRoute,
  storedWorkout,
  uuidOf,
} from '../../../../testing/healthKit/storedWorkout';

jest.mock('@kingstinct/react-native-healthkit', () =>
  require('../../../../testing/healthKit/library'),
);
jest.mock('../../../native/NativeRunBridge', () =>
  require('../../../../testing/healthKit/runBridge'),
);

const ALONE = aRun('2027-01-03T07:00', 5, 25, {id: uuidOf(1), hasRoute: true});
const WATCH = aRun('2027-01-05T07:01', 10, 50, {id: uuidOf(2), hasRoute: true});
const COPY = aRun('2027-01-05T07:00', 10.1, 50, {id: uuidOf(3)});
const BARE = aRun('2027-01-06T07:00', 5, 25, {id: uuidOf(4)});

const routeOf = run => straightRoute(run, run.distanceM, 600);
const stored = run =>
  storedWorkout(run, {routes: run.hasRoute ? [routeOf(run)] : []});
const idsWithRoute = runs =>
  runs.filter(run => run.hasRoute).map(run => run.id);

/** Reads at once, and again whenever the source calls back, as the app does. */
function follow(runs, state) {
  const source = openHealthKit({workouts: runs.map(stored), ...state});
  const results = [];
  const refresh = () =>
    source.getRuns().then(
      result => results.push(result),
      error => results.push(error),
    );
  source.onNewWorkout(refresh);
  refresh();
  return {results, refresh};
}

beforeEach(() => jest.useFakeTimers({now: at('2027-01-06T20:00')}));
afterEach(() => jest.useRealTimers());

test('a quick answer comes with the first read, and calls nobody', async () => {
  const {results} = follow([ALONE, BARE], {routeCheckMs: 30});
  await jest.runAllTimersAsync();
  expect(results.map(idsWithRoute)).toEqual([[ALONE.id]]);
});

test('a slow answer does not hold the runs back, and calls back once', async () => {
  const {results} = follow([ALONE, BARE], {routeCheckMs: 5000});
  await jest.advanceTimersByTimeAsync(100);
  expect(results.map(idsWithRoute)).toEqual([[]]);
  await jest.runAllTimersAsync();
  expect(results.map(idsWithRoute)).toEqual([[], [ALONE.id]]);
  expect(phone.routeChecks).toEqual([[ALONE.id, BARE.id], [BARE.id]]);
});

test('overlapping runs are asked first, and awaited however long it takes', async () => {
  const {results} = follow([ALONE, WATCH, COPY], {routeCheckMs: 5000});
  await jest.advanceTimersByTimeAsync(4999);
  expect(results).toEqual([]);
  await jest.advanceTimersByTimeAsync(101);
  expect(results.map(idsWithRoute)).toEqual([[WATCH.id]]);
  expect(phone.routeChecks).toEqual([[COPY.id, WATCH.id], [ALONE.id]]);
});

test('the first read counts the same runs as one that knows every route', async () => {
  const workout = fc.record({
    start: fc.integer({min: 0, max: 400}),
    elapsed: fc.integer({min: 0, max: 90}),
    active: fc.integer({min: 0, max: 60}),
    km: fc.integer({min: 0, max: 12}),
    hasRoute: fc.boolean(),
  });
  const figures = runs => counted(runs).map(run => [run.id, run.distanceM]);
  await fc.assert(
    fc.asyncProperty(fc.array(workout, {minLength: 4}), async workouts => {
      const runs = workouts.map(({start, elapsed, active, km, hasRoute}, i) =>
        aRun(ALONE.start + start * MINUTE, km, elapsed, {
          id: uuidOf(i),
          durationSec: active * 60,
          hasRoute,
        }),
      );
      const {results} = follow(runs, {routeCheckMs: 5000});
      await jest.runAllTimersAsync();
      expect(figures(results[0])).toEqual(figures(runs));
      expect(results.length).toBeLessThanOrEqual(2);
      expect(new Set(idsWithRoute(results.at(-1)))).toEqual(
        new Set(idsWithRoute(runs)),
      );
    }),
  );
});

test('a route saved after its workout is noticed, in one more read', async () => {
  const {results} = follow([BARE]);
  await jest.runAllTimersAsync();
  saveRoute(phone.workouts[0], storedRoute(routeOf(BARE)));
  await jest.runAllTimersAsync();
  expect(results.map(idsWithRoute)).toEqual([[], [BARE.id]]);
});

test('a route saved during a slow check is not missed', async () => {
  const {results} = follow([BARE], {routeCheckMs: 5000});
  await jest.advanceTimersByTimeAsync(1000);
  saveRoute(phone.workouts[0], storedRoute(routeOf(BARE)));
  await jest.runAllTimersAsync();
  expect(idsWithRoute(results.at(-1))).toEqual([BARE.id]);
});

test('reads during a slow check share the next one', async () => {
  const {refresh} = follow([BARE], {routeCheckMs: 5000});
  for (let i = 0; i < 5; i++) {
    await jest.advanceTimersByTimeAsync(200);
    refresh();
  }
  await jest.runAllTimersAsync();
  expect(phone.routeChecks).toHaveLength(2);
});

describe('a failed route check', () => {
  const broken = ['findWorkoutsWithRoute'];

  test('fails the read when runs overlap', async () => {
    const source = openHealthKit({workouts: [WATCH, COPY].map(stored), broken});
    await expect(source.getRuns()).rejects.toThrow('findWorkoutsWithRoute');
    expect(phone.undisposedWorkouts).toBe(0);
  });

  test('otherwise gives the runs, and is tried again', async () => {
    const {results} = follow([ALONE], {broken});
    await jest.advanceTimersByTimeAsync(0);
    phone.broken = [];
    await jest.runAllTimersAsync();
    expect(results).toEqual([[{...ALONE, hasRoute: false}], [ALONE]]);
  });

  test('is given up if it keeps failing', async () => {
    const {results} = follow([ALONE], {broken});
    await jest.runAllTimersAsync();
    expect(results).toHaveLength(5);
  });
});
