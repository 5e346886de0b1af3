import fc from 'fast-check';
import {aRun, at, counted} from '../../../testing/builders';
import {effortsOf, fastestEfforts} from '../bests';
import {DAY_MS} from '../calendar';
import {autoGoalsOf} from './autoGoals';

function goalsAfter(distancesKm, dismissed = []) {
  const runs = counted(
    distancesKm.map((km, i) => aRun(at('2026-01-01T07:00') + i * DAY_MS, km)),
  );
  return autoGoalsOf(
    runs,
    fastestEfforts(runs.flatMap(run => effortsOf(run, []))),
    dismissed,
  );
}
const keysAfter = (...input) => goalsAfter(...input).map(goal => goal.key);

test('1,000 km gives 1,500, a longest run of 20 km gives 25, and 25:00 gives 24:45', () => {
  expect(goalsAfter([...Array(49).fill(20), 15, 5])).toEqual([
    {
      key: 'totalKm:1500',
      kind: 'totalKm',
      target: 1_500_000,
      current: 1_000_000,
      progress: 2 / 3,
    },
    {
      key: 'longestRun:25',
      kind: 'longestRun',
      target: 25_000,
      current: 20_000,
      progress: 0.8,
    },
    {
      key: 'fastestTime:5000:1485',
      kind: 'fastestTime',
      distanceM: 5000,
      target: 1485,
      current: 1500,
      progress: 0.99,
    },
  ]);
});

test('a time is rounded down', () => {
  expect(keysAfter([21.0975])).toContain('fastestTime:21097.5:6265');
});

test('dismissing hides that step only', () => {
  expect(keysAfter([12], ['longestRun:15'])).toEqual(['totalKm:500']);
  expect(keysAfter([12, 15], ['longestRun:15'])).toContain('longestRun:20');
});

test('there are none without a run, and a damaged run counts as 0 km', () => {
  expect(keysAfter([])).toEqual([]);
  expect(keysAfter([NaN, -1])).toEqual(['totalKm:500', 'longestRun:5']);
});

test('every target is strictly better than the present value', () => {
  const km = fc.integer({min: 0, max: 500}).map(tenths => tenths / 10);
  fc.assert(
    fc.property(
      fc.array(km, {minLength: 1, maxLength: 60, size: 'max'}),
      distances => {
        for (const {kind, target, current, progress} of goalsAfter(distances)) {
          expect(Math.sign(target - current)).toBe(
            kind === 'fastestTime' ? -1 : 1,
          );
          expect(progress).toBeLessThan(1);
        }
      },
    ),
    {seed: 12},
  );
});
