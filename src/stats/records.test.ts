import fc from 'fast-check';
import {aRun, at, counted} from '../../testing/builders';
import {DAY_MS, isoOfDay} from './calendar';
import {recordsOf} from './records';
import {totalsIn} from './totals';

const summary = ({range, totals}) => [
  isoOfDay(range.first),
  totals.distanceM,
  totals.runs,
];

test('only runs with a pace are fastest or slowest, and ties go to the earlier', () => {
  const runs = counted([
    aRun('2026-01-01T07:00', 0.199, 0.6),
    aRun('2026-01-02T07:00', 5, 3),
    aRun('2026-01-03T07:00', 1, 21),
    aRun('2026-01-04T07:00', 8.04),
    aRun('2026-01-05T07:00', 12, 72),
    aRun('2026-01-06T07:00', 4.02),
    aRun('2026-01-07T07:00', 12, 72),
  ]);
  expect(recordsOf(runs)).toMatchObject({
    longest: runs[4],
    fastest: runs[3],
    slowest: runs[4],
  });
});

test('periods follow the calendar', () => {
  const {mostDistance, mostRuns} = recordsOf(
    counted([
      aRun('2026-12-31T07:00', 10),
      aRun('2027-01-02T07:00', 5),
      aRun('2027-01-04T07:00', 6),
      aRun('2027-01-04T23:50', 6),
    ]),
  );
  expect(Object.values(mostDistance).map(summary)).toEqual([
    ['2027-01-04', 12_000, 2],
    ['2026-12-28', 15_000, 2],
    ['2027-01-01', 17_000, 3],
    ['2027-01-01', 17_000, 3],
  ]);
  expect(Object.values(mostRuns).map(summary)).toEqual([
    ['2026-12-28', 15_000, 2],
    ['2027-01-01', 17_000, 3],
    ['2027-01-01', 17_000, 3],
  ]);
});

test.each([0, NaN, -5, Infinity])(
  'a run of %p km sets no distance record',
  km => {
    const records = recordsOf(counted([aRun('2026-01-01T07:00', km, 30)]));
    expect(records).toMatchObject({
      longest: null,
      fastest: null,
      mostDistance: {day: null},
    });
    expect(records.mostRuns.week.totals.runs).toBe(1);
  },
);

test('no runs, no records', () => {
  expect(recordsOf([])).toMatchObject({slowest: null, mostRuns: {year: null}});
});

test('a longer period never holds less, and agrees with the totals', () => {
  const run = fc
    .tuple(fc.nat(800), fc.integer({min: 1, max: 40}))
    .map(([day, km]) => aRun(at('2025-01-01T07:00') + day * DAY_MS, km));
  fc.assert(
    fc.property(fc.array(run, {minLength: 1, maxLength: 60}), workouts => {
      const runs = counted(workouts);
      const {longest, mostDistance} = recordsOf(runs);
      const {day, week, month, year} = mostDistance;
      expect(longest.distanceM).toBe(Math.max(...runs.map(r => r.distanceM)));
      expect(day.totals.distanceM).toBeLessThanOrEqual(week.totals.distanceM);
      expect(month.totals.distanceM).toBeLessThanOrEqual(year.totals.distanceM);
      expect(week.totals).toEqual(totalsIn(runs, week.range));
    }),
    {seed: 9},
  );
});
