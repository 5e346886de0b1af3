import fc from 'fast-check';
import {humidityPercent, pausesFromEvents} from './workoutFields';

const END = 100;
/** "p10 r20" is a pause at 10 and a resume at 20. */
const pausesOf = text =>
  pausesFromEvents(
    text.split(' ').map(word => ({
      kind: word[0] === 'p' ? 'pause' : 'resume',
      t: Number(word.slice(1)),
    })),
    END,
  )
    .map(({start, end}) => `${start}-${end}`)
    .join(' ');

describe('pauses', () => {
  test.each([
    ['balanced events', 'p10 r20 p50 r55', '10-20 50-55'],
    ['unordered events', 'r55 p10 p50 r20', '10-20 50-55'],
    ['a pause without a resume', 'p10 r20 p90', '10-20 90-100'],
    ['a resume without a pause', 'r5 p10 r20 r30', '10-20'],
    ['a repeated pause', 'p10 p15 r20', '10-20'],
    ['the pause that ends a workout', 'p100', ''],
    ['a resume after the end', 'p90 r120', '90-100'],
    ['a pause resumed in the same second', 'r10 p10', ''],
    ['a resume paused in the same second', 'p10 p20 r20 r30', '10-30'],
    ['an unreadable time', 'pX p10 r20', '10-20'],
  ])('%s', (_, events, expected) => {
    expect(pausesOf(events)).toBe(expected);
  });

  test('are in order, apart and inside the run, whatever the order of events', () => {
    const event = fc.record({
      kind: fc.constantFrom('pause', 'resume'),
      t: fc.integer({min: 0, max: END + 10}),
    });
    fc.assert(
      fc.property(fc.array(event, {size: 'medium'}), events => {
        const pauses = pausesFromEvents(events, END);
        const edges = pauses.flatMap(({start, end}) => [start, end]);
        expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
        expect(Math.max(...edges)).toBeLessThanOrEqual(END);
        expect(pausesFromEvents([...events].reverse(), END)).toEqual(pauses);
      }),
    );
  });
});

describe('humidity', () => {
  test('reads every whole percent alike in all three scales', () => {
    for (let percent = 2; percent <= 100; percent++) {
      expect(
        [percent / 100, percent, percent * 100].map(humidityPercent),
      ).toEqual([percent, percent, percent]);
    }
  });

  test.each([0, -5, 10_001, NaN, Infinity])('%d is no humidity', raw => {
    expect(humidityPercent(raw)).toBeNull();
  });
});
