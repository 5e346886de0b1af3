import {aRun, counted, momentOf} from '../../testing/builders';
import {changeOf} from './comparison';
import {comparedPeriod, periodFigures} from './periods';
import {totalsOf} from './totals';

const figuresAt = (now, workouts) =>
  periodFigures(counted(workouts), momentOf(now));
const onDays = (...runs) =>
  counted(
    runs.map(([km, minutes, rest], day) =>
      aRun(`2026-06-1${day}T07:00`, km, minutes, rest),
    ),
  );

describe('totals', () => {
  test('pace is total time over total distance, of the runs that have one', () => {
    expect(totalsOf(onDays([10, 50], [5, 30], [0, 30]))).toMatchObject({
      runs: 3,
      distanceM: 15_000,
      paceSecPerKm: 320,
    });
    expect(totalsOf(onDays([5, 3]))).toMatchObject({
      distanceM: 5000,
      paceSecPerKm: null,
    });
  });

  test.each([
    [0.2, 1, 300],
    [0.199, 1, null],
    [0.3, 0.99, null],
    [2, 5, 150],
    [2.001, 5, null],
    [1, 20, 1200],
    [0.999, 20, null],
  ])('%d km in %d minutes has the pace %p', (km, minutes, pace) => {
    expect(onDays([km, minutes])[0].paceSecPerKm).toBe(pace);
  });

  test('calories are never estimated', () => {
    expect(
      totalsOf(
        onDays([5, 30, {energyKcal: 700}], [5, 30], [5, 30, {energyKcal: 350}]),
      ),
    ).toMatchObject({energyKcal: 1050, runsWithEnergy: 2});
    expect(totalsOf(onDays([5, 30])).energyKcal).toBeNull();
    expect(totalsOf([]).energyKcal).toBe(0);
  });
});

test('a week can hold more than its year', () => {
  const {week, year} = figuresAt('2027-01-03T12:00', [
    aRun('2026-12-31T23:40', 10),
    aRun('2027-01-02T09:00', 5),
  ]);
  expect([week.totals.distanceM, year.totals.distanceM]).toEqual([
    15_000, 5000,
  ]);
});

test('a week with a clock change runs from midnight to midnight', () => {
  const workouts = [
    aRun('2026-10-18T23:58', 0.25),
    aRun('2026-10-19T00:00', 2),
    aRun('2026-10-25T23:30', 4),
    aRun('2026-10-26T00:00', 8),
  ];
  expect(figuresAt('2026-10-25T23:59', workouts).week.totals.distanceM).toBe(
    6000,
  );
});

test('the last 7 days are today and the six before', () => {
  const {rolling} = figuresAt('2027-01-10T08:00', [
    aRun('2027-01-03T23:00', 1),
    aRun('2027-01-04T00:10', 2),
  ]);
  expect(rolling.map(({totals}) => totals.distanceM)).toEqual([
    2000, 3000, 3000,
  ]);
});

describe('comparison', () => {
  const workouts = [
    aRun('2027-01-05T07:00', 10),
    aRun('2027-01-06T18:00', 8),
    aRun('2027-01-06T21:00', 4),
    aRun('2027-01-09T09:00', 20),
    aRun('2027-01-12T07:00', 20, 96),
  ];

  test('is with the same point of the week before', () => {
    const {totals, previous} = figuresAt('2027-01-13T20:00', workouts).week;
    expect(
      ['distance', 'runs', 'pace', 'energy'].map(metric =>
        changeOf(metric, totals, previous),
      ),
    ).toEqual([2000, -1, -12, null]);
  });

  test('of a past week is with the whole week before', () => {
    expect(
      comparedPeriod(
        counted(workouts),
        'week',
        momentOf('2027-01-18T06:00'),
        -1,
      ).previous.distanceM,
    ).toBe(42_000);
  });

  test('runs to the end of a month that has no such day', () => {
    const runs = [aRun('2027-02-28T23:00', 5), aRun('2027-03-01T06:00', 7)];
    expect(figuresAt('2027-03-30T06:00', runs).month.previous.distanceM).toBe(
      5000,
    );
    expect(figuresAt('2027-03-28T06:00', runs).month.previous.distanceM).toBe(
      0,
    );
    expect(figuresAt('2028-02-29T08:00', runs).year.previous.distanceM).toBe(
      5000,
    );
    expect(figuresAt('2028-03-01T08:00', runs).year.previous.distanceM).toBe(
      12_000,
    );
  });
});

describe('on course for', () => {
  test('is hidden while the history is under 28 days', () => {
    const workouts = [aRun('2027-03-01T07:00', 28)];
    expect(
      figuresAt('2027-03-27T12:00', workouts).month.onCourseForM,
    ).toBeNull();
    expect(figuresAt('2027-03-28T12:00', workouts).month.onCourseForM).toBe(
      28_000 + 3 * 1000,
    );
  });

  test('follows the last 90 days only', () => {
    const {week, month, year} = figuresAt('2027-06-20T12:00', [
      aRun('2027-03-22T07:00', 40),
      aRun('2027-03-23T07:00', 36),
      aRun('2027-06-02T07:00', 9),
    ]);
    expect([week.onCourseForM, month.onCourseForM, year.onCourseForM]).toEqual([
      null,
      9000 + 10 * 500,
      85_000 + 194 * 500,
    ]);
  });
});
