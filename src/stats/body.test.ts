import fc from 'fast-check';
import {at, momentOf} from '../../testing/builders';
import {bodyFigures} from './body';
import {isoOfDay} from './calendar';

const now = momentOf('2027-01-14T20:00');
const weighed = (date, value, time = '07:00', kind = 'weight') => ({
  id: `${date} ${time} ${value}`,
  kind,
  t: at(`2027-01-${String(date).padStart(2, '0')}T${time}`),
  value,
});
const figuresOf = samples => bodyFigures(samples, 'weight', now);

test.each([
  [70.4, 'stable', 0.3],
  [70.5, 'rising', 0.4],
  [69.8, 'stable', -0.3],
  [69.799, 'falling', -0.301],
])('%p kg against 70.1 is %s', (kg, direction, change) => {
  expect(figuresOf([weighed(7, 70.1), weighed(8, kg)]).trend).toEqual({
    direction,
    change,
  });
});

test('says which week is missing', () => {
  expect(figuresOf([weighed(7, 70)]).trend).toEqual({
    direction: null,
    missing: 'lastWeek',
  });
  expect(figuresOf([weighed(8, 70)]).trend).toEqual({
    direction: null,
    missing: 'weekBefore',
  });
});

test('averages each local day first, then seven calendar days', () => {
  const {days, trend} = figuresOf([
    weighed(1, 74),
    weighed(7, 72),
    weighed(8, 69, '00:10'),
    weighed(8, 70),
    weighed(8, 71, '23:50'),
    weighed(14, 72),
  ]);
  expect(days.map(d => [isoOfDay(d.day), d.mean, d.movingAverage])).toEqual([
    ['2027-01-01', 74, 74],
    ['2027-01-07', 72, 73],
    ['2027-01-08', 70, 71],
    ['2027-01-14', 72, 71],
  ]);
  expect(trend).toEqual({direction: 'falling', change: -2});
});

test('the latest sample is current, and a tied extreme goes to the earlier', () => {
  const samples = [71, 69, 71, 69, 70].map((kg, i) => weighed(i + 1, kg));
  expect(figuresOf(samples)).toMatchObject({
    current: samples[4],
    highest: samples[0],
    lowest: samples[1],
  });
});

test('ignores absurd and future samples, and the other kind', () => {
  const fat = weighed(3, 22, '07:00', 'bodyFat');
  const samples = [
    ...[NaN, 0, -70, 7000, Infinity, null].map(kg => weighed(2, kg)),
    {...weighed(2, 70), t: NaN},
    weighed(14, 70, '20:01'),
    weighed(4, 100, '07:00', 'bodyFat'),
    fat,
  ];
  expect(figuresOf(samples)).toBeNull();
  expect(bodyFigures(samples, 'bodyFat', now).current).toBe(fat);
});

test('order does not matter, and averages lie between the extremes', () => {
  const sample = fc
    .tuple(fc.integer({min: 1, max: 14}), fc.integer({min: 50, max: 99}))
    .map(([date, kg]) => weighed(date, kg));
  fc.assert(
    fc.property(fc.array(sample, {minLength: 1}), samples => {
      const figures = figuresOf(samples);
      expect(figuresOf([...samples].reverse())).toEqual(figures);
      for (const {movingAverage} of figures.days) {
        expect(movingAverage).toBeGreaterThanOrEqual(figures.lowest.value);
        expect(movingAverage).toBeLessThanOrEqual(figures.highest.value);
      }
    }),
    {seed: 10},
  );
});
