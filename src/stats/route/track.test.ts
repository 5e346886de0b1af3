import fc from 'fast-check';
import {getPathLength, getDistance} from 'geolib';
import {START, movedNorth, pauseAt, runAlong} from '../../../testing/routes';
import {effortsOf} from '../bests';
import {drawingOf} from './drawing';
import {elevationOf} from './elevation';
import {regionOf} from './region';
import {splitsOf} from './splits';
import {cleanRoute} from './track';

// The run's own distance is far off, so that the route is never scaled.
const UNSCALED = {distanceM: 1e6};

test('drops points outside the run, invalid points and repeated timestamps', () => {
  const {run, points} = runAlong([[1000, 300]]);
  const damage = [
    {t: START - 1000},
    {t: run.end + 1000},
    {t: NaN},
    {t: points[9].t, lat: 0.0001},
    ...[NaN, 91, -Infinity, null, undefined].map((lat, i) => ({
      t: START + i + 1,
      lat,
    })),
    {t: START + 9, lon: 181},
  ].map(change => ({...points[0], ...change}));
  const shuffled = [...points.slice(30), ...points.slice(0, 30), ...damage];
  expect(cleanRoute(run, Object.freeze(shuffled)).points).toEqual(points);
});

test('skips up to five stray points', () => {
  const {run, points} = runAlong([[3000, 900]], UNSCALED);
  const astray = count =>
    cleanRoute(
      run,
      points.map((p, i) =>
        i >= 50 && i < 50 + count ? movedNorth(p, 900) : p,
      ),
    );
  expect(astray(5).points).toHaveLength(points.length - 5);
  expect(astray(5).lengthM).toBeCloseTo(3000);
  expect(astray(6).lengthM).toBeCloseTo(3000 - 2 * (50 / 3));
});

test('a drive adds time and no distance', () => {
  const {run, points} = runAlong(
    [
      [1000, 300],
      [12_000, 300],
      [1000, 300],
    ],
    UNSCALED,
  );
  const track = cleanRoute(run, points);
  expect(track.lengthM).toBeCloseTo(2000);
  expect(track.times.at(-1)).toBe(run.end);
});

test.each([
  ['a pause', [pauseAt(300, 600)], 2000],
  ['a pause without a resume', [pauseAt(300, NaN)], 1000],
  [
    'overlapping pauses out of order',
    [pauseAt(450, 600), pauseAt(300, 510)],
    2000,
  ],
  ['damaged pauses', [pauseAt(NaN, 600), pauseAt(600, 300)], 3000],
])('steps during %s add no distance', (_, pauses, lengthM) => {
  const {run, points} = runAlong([[3000, 900]], {...UNSCALED, pauses});
  expect(cleanRoute(run, points).lengthM).toBeCloseTo(lengthM);
});

test.each([
  [4999, false, 4999],
  [5000, true, 5000],
  [9799, true, 9799],
  [9800, true, 10_000],
  [11_000, true, 10_000],
  [11_001, false, 11_001],
])(
  'a route of %i m for a 10 km run: trusted %p, %i m',
  (routeM, trusted, lengthM) => {
    const {run, points} = runAlong([[routeM, 3000]], {distanceM: 10_000});
    const track = cleanRoute(run, points);
    expect(track.trusted).toBe(trusted);
    expect(track.lengthM).toBeCloseTo(lengthM);
    expect(track.metres.at(-1)).toBeCloseTo(lengthM);
  },
);

test.each([0, 1])('%i points are not trusted', count => {
  const {run, points} = runAlong([[0, 60]]);
  expect(cleanRoute(run, points.slice(0, count)).trusted).toBe(false);
});

test('measures as geolib does, anywhere that people run', () => {
  const {run, points} = runAlong([[0, 3000]], {...UNSCALED, stepSec: 100});
  fc.assert(
    fc.property(
      fc.integer({min: -80, max: 80}),
      fc.integer({min: -180, max: 179}),
      (lat, lon) => {
        const route = points.map((p, i) => ({
          ...p,
          lat: lat + Math.sin(i) / 500,
          lon: lon + i / 500,
        }));
        const expected = getPathLength(route, (a, b) =>
          getDistance(a, b, 0.001),
        );
        // geolib takes the radius at the equator, which is 0.1% above the mean.
        const ratio = cleanRoute(run, route).lengthM / expected;
        expect(ratio).toBeCloseTo(6_371_008.8 / 6_378_137, 5);
      },
    ),
    {seed: 3},
  );
});

test('no damage to a route makes a figure that is not finite', () => {
  const damage = fc.tuple(
    fc.nat(120),
    fc.constantFrom('t', 'lat', 'lon', 'altM'),
    fc.oneof(
      fc.double(),
      fc.integer({min: -90, max: 90}),
      fc.constantFrom(NaN, null, undefined),
    ),
  );
  fc.assert(
    fc.property(fc.array(damage, {maxLength: 200, size: 'max'}), changes => {
      const {run, points} = runAlong([[6000, 1800, 50]], {
        stepSec: 15,
        pauses: [pauseAt(100, 160)],
      });
      changes.forEach(
        ([index, field, value]) => (points[index][field] = value),
      );
      const track = cleanRoute(run, points);
      const drawing = drawingOf(track);
      const figures = [
        effortsOf(run, points),
        splitsOf(track, []),
        elevationOf(track),
        drawing,
        regionOf(drawing.stretches),
      ];
      const broken = [];
      JSON.stringify(figures, (key, value) => {
        if (typeof value === 'number' && !Number.isFinite(value)) {
          broken.push(key);
        }
        return value;
      });
      expect(broken).toEqual([]);
    }),
    {seed: 4},
  );
});
