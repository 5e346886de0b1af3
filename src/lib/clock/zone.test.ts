import fc from 'fast-check';
import {BERLIN} from '../../../testing/builders';
import {ZONES} from '../../../testing/histories';
import {instantOf, wallTimeOf} from '../../stats/calendar';

const wall = text => Date.parse(`${text}Z`);

test.each(ZONES)('$name agrees with Intl at any instant', zone => {
  const formatter = new Intl.DateTimeFormat('sv', {
    timeZone: zone.name,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  fc.assert(
    fc.property(
      fc.integer({
        min: Date.UTC(2005, 0) / 1000,
        max: Date.UTC(2035, 0) / 1000,
      }),
      seconds => {
        expect(wallTimeOf(seconds * 1000, zone)).toBe(
          wall(formatter.format(seconds * 1000).replace(' ', 'T')),
        );
      },
    ),
    {numRuns: 300},
  );
});

test('a clock change takes effect to the millisecond', () => {
  const change = Date.UTC(2027, 2, 28, 1);
  expect([BERLIN.offsetAt(change - 1), BERLIN.offsetAt(change)]).toEqual([
    3_600_000, 7_200_000,
  ]);
});

test('a skipped time moves on, and a repeated one is its first occurrence', () => {
  expect(instantOf(wall('2027-03-28T02:30'), BERLIN)).toBe(
    Date.UTC(2027, 2, 28, 1, 30),
  );
  expect(instantOf(wall('2027-10-31T02:30'), BERLIN)).toBe(
    Date.UTC(2027, 9, 31, 0, 30),
  );
  expect(instantOf(wall('2018-11-04T00:00'), ZONES[2])).toBe(
    Date.UTC(2018, 10, 4, 3),
  );
});
