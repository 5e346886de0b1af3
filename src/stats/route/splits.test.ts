import fc from 'fast-check';
import {START, pauseAt, runAlong} from '../../../testing/routes';
import {splitsOf} from './splits';
import {cleanRoute} from './track';

const splitsFor = ({run, points}, heart = []) =>
  splitsOf(cleanRoute(run, points), heart);
const rows = ({splits}) =>
  splits.map(s => [
    s.index,
    s.distanceM,
    Math.round(s.durationSec),
    Math.round(s.paceSecPerKm),
  ]);

test('a last partial split is never the fastest, and a tie goes to the earlier', () => {
  const result = splitsFor(
    runAlong([
      [1000, 330],
      [2000, 600],
      [500, 100],
    ]),
  );
  expect(rows(result)).toEqual([
    [1, 1000, 330, 330],
    [2, 1000, 300, 300],
    [3, 1000, 300, 300],
    [4, 500, 100, 200],
  ]);
  expect(result.fastest.index).toBe(2);
  expect(splitsFor(runAlong([[800, 240]])).fastest).toBeNull();
});

test('a pause is left out, and a stop without one is not', () => {
  const legs = [
    [500, 150],
    [0, 120],
    [1000, 300],
    [0, 60],
    [500, 150],
  ];
  const result = splitsFor(runAlong(legs, {pauses: [pauseAt(150, 270)]}));
  expect(rows(result).map(row => row[2])).toEqual([300, 360]);
});

test('a remainder under 10 m is no split', () => {
  expect(splitsFor(runAlong([[2009, 600]])).splits).toHaveLength(2);
  expect(splitsFor(runAlong([[2010, 600]])).splits).toHaveLength(3);
});

test('each split has its own heart rate, where one is known', () => {
  const heart = [
    {from: START, to: START + 100_000, bpm: 120},
    {from: START + 100_000, to: START + 400_000, bpm: 150},
  ];
  const {splits} = splitsFor(runAlong([[3000, 900]]), heart);
  expect(splits.map(s => s.avgHr && Math.round(s.avgHr))).toEqual([
    140,
    150,
    null,
  ]);
});

test('an untrusted route gives none', () => {
  const recording = runAlong([[5200, 1200]], {distanceM: 4000});
  expect(splitsFor(recording)).toEqual({splits: [], fastest: null});
});

test('splits add up to the run', () => {
  const leg = fc
    .tuple(fc.integer({min: 1, max: 150}), fc.integer({min: 2, max: 6}))
    .map(([tens, sec]) => [tens * 10, tens * sec]);
  fc.assert(
    fc.property(
      fc.array(leg, {minLength: 1}),
      fc.integer({min: 1, max: 900}),
      (legs, stepSec) => {
        const recording = runAlong(legs, {stepSec, fromLon: 179.99});
        const {splits} = splitsFor(recording);
        const sum = field => splits.reduce((total, s) => total + s[field], 0);
        expect(sum('distanceM')).toBeCloseTo(recording.run.distanceM);
        expect(sum('durationSec')).toBeCloseTo(recording.run.durationSec);
      },
    ),
    {seed: 5},
  );
});
