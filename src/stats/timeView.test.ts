import fc from 'fast-check';
import {aRun, counted} from '../../testing/builders';
import {dayOfIso, daysIn} from './calendar';
import {
  barUnitOf,
  cumulativeByYear,
  stepRange,
  totalsPerStep,
  unitOfRange,
  zoomRange,
} from './timeView';

const days = (first, last) => ({first: dayOfIso(first), last: dayOfIso(last)});

test('a calendar period steps by periods, any other range by its length', () => {
  expect(stepRange(days('2027-03-01', '2027-03-31'), -1)).toEqual(
    days('2027-02-01', '2027-02-28'),
  );
  expect(stepRange(days('2027-03-02', '2027-03-31'), -1)).toEqual(
    days('2027-01-31', '2027-03-01'),
  );
  expect(unitOfRange(days('2027-01-05', '2027-01-11'))).toBeUndefined();
});

test('the bars of a rolling range hold nothing from outside it', () => {
  const runs = counted([
    aRun('2026-01-06T07:00', 9),
    aRun('2026-01-07T07:00', 5),
  ]);
  const range = days('2026-01-07', '2027-01-06');
  const bars = totalsPerStep(runs, range, barUnitOf(range));
  expect(bars).toHaveLength(13);
  expect(bars[0].totals.distanceM).toBe(5000);
});

test('zooming stays within the limits, at a week or more, around its focus', () => {
  const limits = {first: 0, last: 2000};
  fc.assert(
    fc.property(
      fc.nat(1000),
      fc.integer({min: 7, max: 900}),
      fc.nat(),
      fc.double({min: 0.01, max: 50, noNaN: true}),
      (first, length, pick, factor) => {
        const focus = first + (pick % length);
        const zoomed = zoomRange(
          {first, last: first + length - 1},
          factor,
          focus,
          limits,
        );
        expect(daysIn(zoomed)).toBeGreaterThanOrEqual(7);
        expect(
          [limits.first, zoomed.first, focus, zoomed.last, limits.last].sort(
            (a, b) => a - b,
          ),
        ).toEqual([
          limits.first,
          zoomed.first,
          focus,
          zoomed.last,
          limits.last,
        ]);
      },
    ),
  );
});

test('years are compared by date, in a leap year too, and end today', () => {
  const [common, leap] = cumulativeByYear(
    counted([
      aRun('2027-03-01T07:00', 5),
      aRun('2028-02-29T07:00', 2),
      aRun('2028-03-01T07:00', 7),
    ]),
    dayOfIso('2028-03-02'),
  );
  expect(common.metres.slice(58, 61)).toEqual([0, 0, 5000]);
  expect(common.metres).toHaveLength(366);
  expect(leap.metres.slice(58)).toEqual([0, 2000, 9000, 9000]);
});
