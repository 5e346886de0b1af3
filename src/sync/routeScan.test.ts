import {MINUTE, aRun, at, counted, straightRoute} from '../../testing/builders';
import {aDevice, wait} from '../../testing/device';
import {createRouteScan} from './routeScan';

const DAY = 24 * 60 * MINUTE;
const history = count =>
  Array.from({length: count}, (_, i) =>
    aRun(at('2026-12-01T07:00') - i * DAY, 6, 30 + (i % 7), {hasRoute: true}),
  );

function scanOf(workouts) {
  const {health} = aDevice({
    runs: workouts,
    routeOf: id =>
      straightRoute(
        workouts.find(run => run.id === id),
        undefined,
        60,
      ),
  });
  const scan = createRouteScan(health);
  const fiveKm = () => scan.state.get().bests[0].best?.timeSec;
  return {
    scan,
    health,
    fiveKm,
    status: () => scan.state.get().status,
    getRoute: jest.spyOn(health, 'getRoute'),
  };
}

test('holds a few routes at a time, skips short runs, and is provisional until it ends', async () => {
  const workouts = [
    ...history(60),
    aRun('2026-12-02T07:00', 3, 12, {hasRoute: true}),
  ];
  const {scan, health, getRoute, status, fiveKm} = scanOf(workouts);
  health.conditions.delayMs = 100;
  scan.follow(counted(workouts));
  await wait(50);
  expect(getRoute).toHaveBeenCalledTimes(3);
  await wait(600);
  expect([status(), fiveKm()]).toEqual(['scanning', 1500]);
  await wait(5000);
  expect(scan.state.get()).toMatchObject({
    status: 'complete',
    done: 60,
    total: 60,
  });
});

test('a refresh reads again only the routes of the last two days, and a left-out run loses its record', async () => {
  const workouts = [
    aRun('2026-12-05T07:00', 6, 24, {hasRoute: true}),
    aRun('2027-01-06T07:00', 6, 36, {hasRoute: true}),
    ...history(5),
  ];
  const {scan, getRoute, fiveKm} = scanOf(workouts);
  scan.follow(counted(workouts));
  await wait();
  expect(fiveKm()).toBe(1200);
  getRoute.mockClear();
  scan.follow(counted(workouts.slice(1)));
  await wait();
  expect(fiveKm()).toBe(1500);
  expect(getRoute.mock.calls).toEqual([[workouts[1].id]]);
});

test('a route that fails is retried, and never read as no route', async () => {
  const workouts = [aRun('2026-12-05T07:00', 5, 25, {hasRoute: true})];
  const {scan, health, getRoute, status, fiveKm} = scanOf(workouts);
  health.conditions.failing = true;
  scan.follow(counted(workouts));
  await wait(5000);
  expect([status(), fiveKm()]).toEqual(['incomplete', undefined]);

  health.conditions.failing = false;
  getRoute.mockRejectedValueOnce(new Error('Busy'));
  scan.follow(counted(workouts));
  await wait(5000);
  expect([status(), fiveKm()]).toEqual(['complete', 1500]);
});

test('a best stays while its route cannot be read again', async () => {
  const workouts = [
    aRun('2027-01-05T07:00', 6, 24, {hasRoute: true}),
    ...history(2),
  ];
  const {scan, health, status, fiveKm} = scanOf(workouts);
  scan.follow(counted(workouts));
  await wait();
  const seen = new Set();
  scan.state.subscribe(() => seen.add(`${status()} ${fiveKm()}`));
  health.conditions.failing = true;
  scan.follow(counted(workouts));
  await wait(5000);
  expect([...seen]).toEqual(['complete 1200']);
});

test('a locked store ends the scan early', async () => {
  const workouts = history(200);
  const {scan, health, getRoute, status} = scanOf(workouts);
  health.conditions.failing = true;
  scan.follow(counted(workouts));
  await wait(10_000);
  expect(status()).toBe('incomplete');
  expect(getRoute.mock.calls.length).toBeLessThan(30);
});

test('a late answer to an earlier scan does not undo what the present one found', async () => {
  const [workout, ...others] = history(4);
  const {scan, getRoute, status, fiveKm} = scanOf([workout, ...others]);
  const answerAfter = ms => async id => {
    await new Promise(resolve => setTimeout(resolve, ms));
    return straightRoute(
      [workout, ...others].find(run => run.id === id),
      undefined,
      60,
    );
  };
  getRoute.mockImplementationOnce(answerAfter(500));
  scan.follow(counted([{...workout, hasRoute: false}]));
  await wait(100);
  getRoute.mockImplementation(id =>
    answerAfter(id === workout.id ? 0 : 1000)(id),
  );
  scan.follow(counted([workout, ...others]));
  await wait(5000);
  expect([status(), fiveKm()]).toEqual(['complete', 1500]);
});
