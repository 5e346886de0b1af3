import fc from 'fast-check';
import {BERLIN, aRun, at, counted, momentOf} from '../../../testing/builders';
import {zoneNamed} from '../../lib/clock/zone';
import {HOUR_MS, momentAt} from '../calendar';
import {distancePlan} from './distancePlan';

const YEAR = {
  id: 'a',
  targetKm: 1000,
  startDate: '2027-01-01',
  endDate: '2027-12-31',
  createdAt: 0,
};
const TEN_DAYS = {
  ...YEAR,
  targetKm: 100,
  startDate: '2027-03-21',
  endDate: '2027-03-30',
};
const planAt = (local, km, goal = TEN_DAYS) =>
  distancePlan(
    goal,
    counted([aRun('2027-03-21T00:00', km, 60)]),
    momentOf(local),
  );

test.each([BERLIN, zoneNamed('UTC')])(
  '300 of 1,000 km at the halfway point, in $name',
  zone => {
    const runs = counted([aRun('2027-03-01T07:00', 300)], zone);
    const plan = distancePlan(YEAR, runs, momentOf('2027-07-02T12:00', zone));
    expect(plan).toMatchObject({
      status: 'behind',
      expectedM: 500_000,
      differenceM: -200_000,
      progress: 0.3,
    });
    expect(plan.neededPerWeekM / 1000).toBeCloseTo(26.85, 2);
  },
);

test.each([
  [
    '2027-03-18T23:00',
    0,
    {
      status: 'upcoming',
      daysUntilStart: 3,
      expectedM: 0,
      neededPerWeekM: 70_000,
    },
  ],
  ['2027-03-21T00:00', 0, {status: 'ahead', daysUntilStart: 0}],
  ['2027-03-29T00:00', 80, {status: 'ahead', differenceM: 0}],
  ['2027-03-29T00:00', 79.999, {status: 'behind', differenceM: -1}],
  ['2027-03-30T23:59', 90, {status: 'behind', neededPerWeekM: 70_000}],
  [
    '2027-03-31T00:00',
    90,
    {status: 'missed', leftM: 10_000, neededPerWeekM: null},
  ],
  [
    '2027-03-22T00:00',
    100,
    {status: 'achieved', leftM: 0, neededPerWeekM: null},
  ],
  ['2028-01-01T00:00', 120, {status: 'achieved', progress: 1}],
])('on %s with %p of 100 km', (local, km, expected) => {
  expect(planAt(local, km)).toMatchObject(expected);
});

test('counts the runs that start on its days, the last one included', () => {
  const starts = ['03-20T23:50', '03-21T09:00', '03-30T23:50', '03-31T09:00'];
  const runs = counted(starts.map((start, i) => aRun(`2027-${start}`, 5 + i)));
  expect(distancePlan(TEN_DAYS, runs, momentOf('2027-04-01T00:00')).doneM).toBe(
    13_000,
  );
});

test.each([NaN, -5, Infinity, undefined])('a run of %p km adds nothing', km => {
  expect(planAt('2027-03-22T00:00', km)).toMatchObject({
    doneM: 0,
    differenceM: -10_000,
    progress: 0,
  });
});

test('the weekly need, kept up over the days left, reaches the target', () => {
  fc.assert(
    fc.property(fc.nat(99), fc.nat(8 * 24), (km, hours) => {
      const now = momentAt(at('2027-03-21T00:00') + hours * HOUR_MS, BERLIN);
      const plan = distancePlan(
        TEN_DAYS,
        counted([aRun('2027-03-21T00:00', km, 60)]),
        now,
      );
      const weeksLeft = (10 * (1 - plan.expectedM / 100_000)) / 7;
      expect(plan.doneM + plan.neededPerWeekM * weeksLeft).toBeCloseTo(100_000);
      expect(plan.status).toBe(plan.differenceM < 0 ? 'behind' : 'ahead');
    }),
    {seed: 11},
  );
});
