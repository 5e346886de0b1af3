import fc from 'fast-check';
import {MINUTE, aRun, at, counted, momentOf} from '../../testing/builders';
import {isoOfDay, periodOf} from './calendar';
import {milestonesOf} from './milestones';
import {stepAt} from './milestoneSteps';
import {totalsIn, totalsOf} from './totals';

const DAY = 24 * 60 * MINUTE;
const milestonesAt = (now, workouts) =>
  milestonesOf(counted(workouts), momentOf(now).today);
const steps = (workouts, kind) =>
  milestonesAt('2035-01-01T12:00', workouts).reached.filter(
    step => step.kind === kind,
  );
const values = (workouts, kind) =>
  steps(workouts, kind).map(step => step.value);
const every = (days, count, km) =>
  Array.from({length: count}, (_, i) =>
    aRun(at('2027-01-04T12:00') + i * days * DAY, km),
  );
const one = km => [aRun('2027-01-04T07:00', km)];

test('"over" is strictly more', () => {
  expect(values(one(10), 'runOverKm')).toEqual([5]);
  expect(values(one(10.001), 'runOverKm')).toEqual([5, 10]);
});

test('26.2 miles is a marathon, and 42.1 km is not', () => {
  expect(values(one(26.2 * 1.609344), 'raceDistanceKm')).toEqual([
    21.0975, 42.195,
  ]);
  expect(values(one(42.1), 'raceDistanceKm')).toEqual([21.0975]);
});

test('the steps go on after the listed ones', () => {
  const daily = every(1, 320, 5);
  expect(values(daily, 'runCount')).toEqual([1, 10, 25, 50, 100, 200, 300]);
  expect(values(daily, 'totalKm')).toEqual([100, 250, 500, 1000, 1500]);
  expect(values(daily, 'weekKm')).toEqual([25]);
  expect(values(daily, 'monthKm')).toEqual([100]);
  expect(values(daily, 'yearKm')).toEqual([500, 1000, 1500]);
  expect(values(every(7, 160, 5), 'weekStreak')).toEqual([
    4, 8, 12, 26, 52, 104, 156,
  ]);
});

test('a sum that float noise leaves a hair short still reaches its step', () => {
  expect(values(every(0.01, 250, 0.1), 'weekKm')).toEqual([25]);
});

test('a period step needs one calendar period', () => {
  expect(
    values(
      [aRun('2027-01-10T07:00', 15), aRun('2027-01-11T07:00', 15)],
      'weekKm',
    ),
  ).toEqual([]);
});

test('a streak is dated by the first run of its last week', () => {
  const [streak] = steps(
    [...every(7, 4, 5), aRun('2027-01-27T07:00', 5)],
    'weekStreak',
  );
  expect(isoOfDay(streak.run.day)).toBe('2027-01-25');
});

test('a streak stays alive until a whole week has passed without a run', () => {
  const weeks = every(7, 3, 5);
  expect(milestonesAt('2027-01-31T23:59', weeks).streakWeeks).toBe(3);
  expect(milestonesAt('2027-02-01T00:00', weeks).streakWeeks).toBe(0);
});

test('next up gives each kind what is left, the nearest first', () => {
  const {next} = milestonesAt('2027-01-12T20:00', [
    aRun('2027-01-05T07:00', 12),
    aRun('2027-01-11T07:00', 11),
    aRun('2027-01-12T07:00', 11),
  ]);
  expect(next.map(({kind, value, left}) => [kind, value, left])).toEqual([
    ['weekKm', 25, 3000],
    ['runOverKm', 15, 3000],
    ['raceDistanceKm', 21.0975, 9097.5],
    ['weekStreak', 4, 2],
    ['totalKm', 100, 66_000],
    ['monthKm', 100, 66_000],
    ['runCount', 10, 7],
    ['yearKm', 500, 466_000],
  ]);
});

test('a kind whose steps are all reached has no next one', () => {
  const kinds = milestonesAt('2027-02-01T12:00', one(101)).next.map(
    step => step.kind,
  );
  expect(kinds).toHaveLength(6);
  expect(kinds).not.toContain('runOverKm');
});

test('each step is reached by the first run after which the plain figure has got there', () => {
  const inPeriod = unit => runs =>
    totalsIn(runs, periodOf(unit, runs.at(-1).day)).distanceM;
  const longest = runs => Math.max(...runs.map(run => run.distanceM));
  const amounts = {
    runCount: runs => runs.length,
    runOverKm: longest,
    raceDistanceKm: longest,
    totalKm: runs => totalsOf(runs).distanceM,
    weekKm: inPeriod('week'),
    monthKm: inPeriod('month'),
    yearKm: inPeriod('year'),
    weekStreak: runs => {
      let weeks = 0;
      while (
        totalsIn(runs, periodOf('week', runs.at(-1).day, -weeks)).runs > 0
      ) {
        weeks++;
      }
      return weeks;
    },
  };
  const gapsAndKm = fc.array(
    fc.tuple(
      fc.constantFrom(1, 1, 2, 3, 6, 9),
      fc.constantFrom(0, 3, 5, 10, 12.5, 25, 43),
    ),
    {maxLength: 120, size: 'max'},
  );
  fc.assert(
    fc.property(gapsAndKm, plan => {
      let start = at('2026-10-01T12:00');
      const workouts = plan.map(([days, km]) =>
        aRun((start += days * DAY), km, 200),
      );
      const runs = counted(workouts);
      for (const [kind, amountOf] of Object.entries(amounts)) {
        const expected = [];
        runs.forEach((run, index) => {
          while (
            amountOf(runs.slice(0, index + 1)) >=
            stepAt(kind, expected.length).needs
          ) {
            expected.push(run.id);
          }
        });
        expect(steps(workouts, kind).map(step => step.run.id)).toEqual(
          expected,
        );
      }
    }),
  );
});
