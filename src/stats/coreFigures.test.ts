import fc from 'fast-check';
import {aRun, momentOf} from '../../testing/builders';
import {
  AFTER_HISTORY,
  ZONES,
  damagedWorkouts,
  messyWorkouts,
} from '../../testing/histories';
import {isoOfDay, momentAt} from './calendar';
import {coreFigures} from './coreFigures';
import {totalsByPeriod} from './periods';

/** The figures without the ids of the workouts behind them. */
const outline = ({periods, bands, milestones}) => ({
  periods,
  bands: bands.map(band => [band.runs.length, band.paceSecPerKm]),
  milestones: milestones.reached.map(({kind, value, run}) => [
    kind,
    value,
    run.day,
  ]),
  next: milestones.next,
});

describe.each(ZONES)('in $name', zone => {
  const now = momentAt(AFTER_HISTORY, zone);

  test('the order of the workouts changes nothing', () => {
    const shuffled = messyWorkouts.chain(all =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray(all, {minLength: all.length}),
      ),
    );
    fc.assert(
      fc.property(shuffled, ([workouts, others]) => {
        expect(coreFigures(others, now)).toEqual(coreFigures(workouts, now));
      }),
      {numRuns: 25},
    );
  });

  test('an exact copy changes nothing', () => {
    fc.assert(
      fc.property(messyWorkouts, fc.nat(), (workouts, pick) => {
        fc.pre(workouts.length > 0);
        const copy = {...workouts[pick % workouts.length], id: 'the copy'};
        expect(outline(coreFigures([...workouts, copy], now))).toEqual(
          outline(coreFigures(workouts, now)),
        );
      }),
    );
  });

  test('days add up to weeks, months, years and the lifetime total', () => {
    const calendar = new Intl.DateTimeFormat('sv', {timeZone: zone.name});
    fc.assert(
      fc.property(messyWorkouts, workouts => {
        const {history, periods} = coreFigures(workouts, now);
        expect(history.runs.map(run => isoOfDay(run.day))).toEqual(
          history.runs.map(run => calendar.format(run.start)),
        );
        const days = totalsByPeriod(history.runs, 'day');
        const whole = {
          range: {first: -Infinity, last: Infinity},
          totals: periods.lifetime,
        };
        for (const {range, totals} of [
          ...totalsByPeriod(history.runs, 'week'),
          ...totalsByPeriod(history.runs, 'month'),
          ...periods.years,
          whole,
        ]) {
          const within = days.filter(
            day =>
              day.range.first >= range.first && day.range.first <= range.last,
          );
          const sum = field =>
            within.reduce((total, day) => total + day.totals[field], 0);
          expect(sum('distanceM')).toBeCloseTo(totals.distanceM, 3);
          expect(sum('runs')).toBe(totals.runs);
          expect(sum('energyKcal')).toBe(totals.energyKcal ?? 0);
        }
      }),
    );
  });
});

test('damaged workouts give finite figures that are not negative', () => {
  const numbersIn = value =>
    typeof value === 'number'
      ? [value]
      : Object.values(value && typeof value === 'object' ? value : {}).flatMap(
          numbersIn,
        );
  fc.assert(
    fc.property(damagedWorkouts, workouts => {
      const figures = outline(
        coreFigures(workouts, momentAt(AFTER_HISTORY, ZONES[0])),
      );
      expect(
        numbersIn(figures).filter(value => !(value >= 0 && value < Infinity)),
      ).toEqual([]);
    }),
    {numRuns: 200},
  );
});

test('the workouts that were read are left as they are', () => {
  const workouts = [
    aRun('2027-01-05T07:00', 0.1, 50, {hasRoute: true}),
    aRun('2027-01-05T07:00', 10, 50, {energyKcal: 600}),
  ];
  const before = JSON.stringify(workouts);
  expect(
    coreFigures(workouts, momentOf('2027-01-06T20:00')).periods.week.totals
      .distanceM,
  ).toBe(10_000);
  expect(JSON.stringify(workouts)).toBe(before);
});
