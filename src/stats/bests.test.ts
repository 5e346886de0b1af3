import fc from 'fast-check';
import {aRun, counted, straightRoute} from '../../testing/builders';
import {movedNorth, pauseAt, runAlong} from '../../testing/routes';
import {BEST_DISTANCES_M, effortsOf, fastestEfforts, scanOrder} from './bests';

const timesOf = ({run, points}) =>
  fastestEfforts(effortsOf(run, points)).map(({best}) => best?.timeSec ?? null);

function routed(km, minutes, routeM = km * 1000) {
  const [run] = counted([
    aRun('2026-06-01T07:00', km, minutes, {hasRoute: true}),
  ]);
  return {run, points: straightRoute(run, routeM)};
}
const unrouted = (km, minutes = km * 5) => ({
  ...routed(km, minutes),
  points: [],
});
const withPoints = ({run, points}, change) => ({run, points: change(points)});
const startsLate = withPoints(routed(10.05, 50.25), points => points.slice(24));

describe('the bests of one run', () => {
  test.each([
    ['10.2 km with a route', routed(10.2, 51), 1500, 3000],
    [
      'a route that measures a little short',
      routed(10.02, 50.1, 9970),
      1500,
      3000,
    ],
    [
      'one point 500 m aside',
      withPoints(routed(6, 30), points =>
        points.map((p, i) => (i === 100 ? {...p, lon: p.lon + 0.0073} : p)),
      ),
      1500,
      null,
    ],
    [
      'a 2-minute stop',
      runAlong([
        [2500, 750],
        [0, 120],
        [2500, 750],
      ]),
      1620,
      null,
    ],
    [
      'a 2-minute pause',
      runAlong(
        [
          [2500, 750],
          [0, 120],
          [2500, 750],
        ],
        {durationSec: 1500, pauses: [pauseAt(750, 870)]},
      ),
      1620,
      null,
    ],
    [
      'stops before and after',
      runAlong([
        [0, 60],
        [5000, 1500],
        [0, 60],
        [100, 90],
      ]),
      1500,
      null,
    ],
    ['a route 8% too long', routed(10.05, 50.25, 10_854), 1500, 3000],
    ['a route that starts 2 minutes late', startsLate, 1500, 3000],
    ['4 km whose route measures 5.2 km', routed(4, 20, 5200), null, null],
    ['9,900 m with a route', routed(9.9, 49.5), 1500, null],
    ['9,900 m with an untrusted route', routed(9.9, 49.5, 3000), null, 3000],
    ['9,800 m without a route', unrouted(9.8), null, 3000],
    ['10,200 m without a route', unrouted(10.2), null, 3000],
    ['10,201 m without a route', unrouted(10.201), null, null],
    ['9,799 m without a route', unrouted(9.799), null, null],
    ['2:30 /km', routed(5, 12.5), 750, null],
    ['faster than 2:30 /km', routed(5, 12), null, null],
    ['20:00 /km', unrouted(5, 100), 6000, null],
    ['slower than 20:00 /km', unrouted(5, 101), null, null],
    [
      'across the date line',
      runAlong([[10_000, 3000]], {fromLon: 179.97}),
      1500,
      3000,
    ],
    [
      'a fast middle',
      runAlong(
        [
          [2000, 720],
          [5000, 1200],
          [3000, 1080],
        ],
        {stepSec: 9999},
      ),
      1200,
      3000,
    ],
  ])('%s', (_, recording, fiveKm, tenKm) => {
    expect(timesOf(recording)).toEqual([fiveKm, tenKm, null, null]);
  });

  test('a time from the whole run is labelled as scaled', () => {
    const efforts = effortsOf(startsLate.run, startsLate.points);
    expect(efforts.map(effort => effort.scaled)).toEqual([false, true]);
  });

  test('a marathon of 100,000 points gives all four', () => {
    const recording = runAlong([[50_000, 15_000]], {stepSec: 0.15});
    expect(timesOf(recording)).toEqual([1500, 3000, 6329.25, 12_658.5]);
  });

  test.each([NaN, -5000, Infinity, 1e11, undefined])(
    'a distance of %p gives none',
    distanceM => {
      expect(timesOf(runAlong([[5000, 1500]], {distanceM}))).toEqual([
        null,
        null,
        null,
        null,
      ]);
    },
  );

  test('a run that ends before it starts is measured over its duration', () => {
    expect(timesOf(runAlong([[6000, 1800]], {end: 0}))[0]).toBe(1500);
  });

  test('equals the fastest of all windows, whatever the order of points or a stray one', () => {
    const leg = fc.tuple(
      fc.integer({min: 1, max: 40}),
      fc.integer({min: 4, max: 14}),
    );
    fc.assert(
      fc.property(
        fc.array(leg, {minLength: 30, maxLength: 60, size: 'max'}),
        steps => {
          // Every leg is a whole number of 25 m steps, so trying each start is exact.
          const paces = [[200, 15], ...steps].flatMap(([count, sec]) =>
            Array(count).fill(sec),
          );
          const sums = paces
            .slice(199)
            .map((_, i) => paces.slice(i, i + 200).reduce((a, b) => a + b));
          const legs = [[200, 15], ...steps].map(([count, sec]) => [
            count * 25,
            count * sec,
          ]);
          const {run, points} = runAlong(legs, {stepSec: 9999});
          const stray = {...movedNorth(points[3], 9000), t: points[3].t + 1};
          const [fiveKm] = timesOf({run, points: [stray, ...points].reverse()});
          expect(fiveKm).toBeCloseTo(Math.min(...sums), 2);
        },
      ),
      {seed: 1, numRuns: 60},
    );
  });
});

describe('across runs', () => {
  test('a tie goes to the earlier run, in any order', () => {
    const runs = counted([
      aRun('2026-01-01T07:00', 5, 26),
      aRun('2026-01-02T07:00', 5.03),
      aRun('2026-01-03T07:00', 5),
      aRun('2026-01-04T07:00', 4.93),
    ]);
    const efforts = runs.flatMap(run => effortsOf(run, []));
    fc.assert(
      fc.property(fc.shuffledSubarray(efforts, {minLength: 4}), shuffled => {
        const bests = fastestEfforts(shuffled);
        expect(bests.map(({distanceM}) => distanceM)).toEqual(BEST_DISTANCES_M);
        expect(bests[0].best.run).toBe(runs[1]);
      }),
      {seed: 2},
    );
  });

  test('the scan takes the fastest for each distance first, and no short run', () => {
    const runs = counted([
      aRun('2026-01-01T07:00', 8, 400),
      aRun('2026-01-02T07:00', 4.899, 15),
      aRun('2026-01-03T07:00', 4.9, 22),
      aRun('2026-01-04T07:00', 42.2, 260),
      aRun('2026-01-05T07:00', 6, 24),
      aRun('2026-01-06T07:00', 12, 60),
    ]);
    expect(scanOrder(runs).map(run => run.distanceM)).toEqual([
      6000, 12_000, 42_200, 4900, 8000,
    ]);
  });
});
