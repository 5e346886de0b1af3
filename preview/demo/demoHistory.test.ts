import fc from 'fast-check';
import {getDistance, getPathLength} from 'geolib';
import {zoneNamed} from '../../src/lib/clock/zone';
import {DAY_MS, localDayOf} from '../../src/stats/calendar';
import {countRuns} from '../../src/stats/counting/countRuns';
import {at, BERLIN} from '../../testing/builders';
import {demoHistory, demoRoute} from './demoHistory';

const NOW = at('2027-01-06T20:00');
const options = {seed: 1, now: NOW, zone: BERLIN};
const lengthOf = route =>
  getPathLength(route, (from, to) => getDistance(from, to, 0.001));

test('the same seed gives the same history, and another seed another', () => {
  const {runs} = demoHistory(options);
  expect(demoHistory(options).runs).toEqual(runs);
  expect(demoHistory({...options, seed: 2}).runs).not.toEqual(runs);
});

test('any seed, moment and zone give five years with each oddity, up to today', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({min: NOW, max: NOW + 400 * DAY_MS}),
      fc.constantFrom(
        BERLIN,
        zoneNamed('Pacific/Auckland'),
        zoneNamed('America/Denver'),
      ),
      (seed, now, zone) => {
        const demo = demoHistory({seed, now, zone});
        const {runs} = countRuns(demo.runs, now, zone);
        const today = localDayOf(now, zone);
        const reasons = runs.flatMap(run =>
          run.dropped.map(each => each.reason),
        );
        expect(Math.max(...demo.runs.map(run => run.end))).toBeLessThanOrEqual(
          now,
        );
        expect(today - runs.at(-1).day).toBeLessThanOrEqual(1);
        expect(Math.round((today - runs[0].day) / 365)).toBe(5);
        expect(runs.filter(run => run.overlaps)).toHaveLength(2);
        expect(runs.filter(run => run.paceSecPerKm === null)).toHaveLength(1);
        expect(runs.filter(run => run.distanceM > 42_195)).toHaveLength(1);
        expect(reasons).toEqual(
          expect.arrayContaining(['copy', 'leftRunning']),
        );
        expect(runs.some(run => run.indoor && !run.hasRoute)).toBe(true);
        expect(runs.some(run => run.energyKcal === null)).toBe(true);
        expect(localDayOf(demo.bodySamples.at(-1).t, zone)).toBe(today);
      },
    ),
    {seed: 1, numRuns: 30},
  );
});

test('routes are loops of the distance, and heart rate has the stated mean', () => {
  const demo = demoHistory(options);
  for (const run of demo.runs.slice(-40)) {
    const route = demo.routeOf(run.id);
    const beats = demo.heartRateOf(run.id);
    expect(route.length > 0).toBe(run.hasRoute);
    expect(beats.length > 0).toBe(run.avgHr !== null);
    if (run.hasRoute) {
      expect(lengthOf(route) / run.distanceM).toBeCloseTo(1, 2);
      expect(lengthOf([route[0], route.at(-1)])).toBeLessThan(1);
    }
    if (run.avgHr !== null) {
      const sum = beats.reduce((total, beat) => total + beat.bpm, 0);
      expect(sum / beats.length).toBeCloseTo(run.avgHr, 0);
    }
  }
});

test.each([30, 3000, 30_000])('a benchmark history counts %i runs', count => {
  const demo = demoHistory({...options, runs: count});
  const {runs, workoutCount} = countRuns(demo.runs, NOW, BERLIN);
  expect([runs.length, workoutCount]).toEqual([count, 2 * count]);
  expect(runs.some(run => run.overlaps)).toBe(false);
  expect(runs.at(-1).day).toBe(localDayOf(NOW, BERLIN));
  expect(runs.at(-1).day - runs[0].day).toBeLessThanOrEqual(3653);
});

test.each([10_000, 100_000])('a benchmark route has %i points', points => {
  const {run, route} = demoRoute(points);
  expect(route).toHaveLength(points);
  expect(lengthOf(route) / run.distanceM).toBeCloseTo(1, 2);
});
