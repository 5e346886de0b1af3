import fc from 'fast-check';
import {BERLIN, aRun, at, counted, momentOf} from '../../testing/builders';
import {zoneNamed} from '../lib/clock/zone';
import {
  DAY_MS,
  HOUR_MS,
  dayOfIso,
  isoOfDay,
  localDayOf,
  momentAt,
  wallTimeOf,
} from './calendar';
import {countRuns} from './counting/countRuns';
import {planReminders} from './reminders';

const NO_GOALS = {distance: [], races: []};
const YEAR = {
  id: 'a',
  targetKm: 1000,
  startDate: '2027-01-01',
  endDate: '2027-12-31',
  createdAt: 0,
};
const raceOn = date => ({
  id: date,
  name: 'Race',
  date,
  distanceKm: 10,
  targetTimeSec: 3000,
  createdAt: 0,
});
const sent = (...times) =>
  times.map(time => ({id: time, sentAt: at(time), reason: 'usualTime'}));

/** 8 km at 18:20 on the given weekdays, in the eight weeks before a Monday. */
const habit = (weekdays, monday = '2027-01-04') =>
  Array.from({length: 56}, (_, i) => i)
    .filter(i => weekdays.includes(i % 7))
    .map(i => aRun(`${isoOfDay(dayOfIso(monday) - 56 + i)}T18:20`, 8));
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function plan(local, workouts, {goals = {}, log = []} = {}) {
  const situation = {
    runs: counted(workouts),
    goals: {...NO_GOALS, ...goals},
    log,
    now: momentOf(local),
  };
  return planReminders(situation).map(reminder => {
    const wall = new Date(wallTimeOf(reminder.at, BERLIN)).toISOString();
    return `${wall.slice(5, 16)} ${reminder.reason}`;
  });
}

test('no runs, no reminders', () => {
  expect(
    plan('2027-01-04T08:00', [], {goals: {races: [raceOn('2027-01-12')]}}),
  ).toEqual([]);
});

test('reminds at the usual hour of the usual days, and late in a week that is short', () => {
  expect(plan('2027-01-04T08:00', habit([1, 3]))).toEqual([
    '01-05T18:00 usualTime',
    '01-07T18:00 weeklyDistance',
    '01-12T18:00 usualTime',
    '01-14T18:00 weeklyDistance',
  ]);
  expect(plan('2027-01-05T08:00', habit([0]))[0]).toBe(
    '01-09T18:00 weeklyDistance',
  );
});

test('a week that has its distance is not called short', () => {
  const workouts = [...habit([1, 3]), aRun('2027-01-05T18:00', 13)];
  expect(plan('2027-01-06T08:00', workouts)[0]).toBe('01-07T18:00 usualTime');
});

test('none on a day that has a run, or at an hour that has passed', () => {
  const workouts = habit([1, 3]);
  expect(
    plan('2027-01-05T08:00', [...workouts, aRun('2027-01-05T06:00', 5)])[0],
  ).toMatch('01-07');
  expect(plan('2027-01-05T18:00', workouts)[0]).toMatch('01-07');
});

test('a tie for the usual hour goes to the one used last', () => {
  const starts = ['01T07:00', '02T18:00', '03T18:59', '04T07:30', '05T12:00'];
  const workouts = starts.map(start => aRun(`2027-01-${start}`, 5));
  expect(plan('2027-01-06T00:00', workouts)[0]).toMatch('T07:00');
});

test.each([
  ['2027-01-04', ['2027-01-01', '2027-01-02', '2027-01-03'], '01-08T18:00'],
  ['2027-03-29', ['2027-03-26', '2027-03-27', '2027-03-28'], '04-02T18:00'],
])(
  'sent on Friday, Saturday and Sunday before %s, the next is on Friday',
  (monday, days, next) => {
    const log = sent(...days.map(day => `${day}T18:00`));
    expect(plan(`${monday}T08:00`, habit(EVERY_DAY, monday), {log})[0]).toMatch(
      next,
    );
  },
);

test('with three sent this week, the next usual time passes in silence', () => {
  const log = sent('2027-01-04T18:00', '2027-01-05T18:00', '2027-01-06T18:00');
  expect(plan('2027-01-07T17:59', habit(EVERY_DAY), {log})[0]).toMatch('01-11');
});

test('future and damaged log entries do not count', () => {
  const log = [
    ...sent('2027-01-04T18:00', '2027-01-05T18:00', '2027-01-06T18:00'),
    ...[NaN, -1e20, 1e20, undefined].map(sentAt => ({
      id: 'x',
      sentAt,
      reason: 'goal',
    })),
  ];
  const workouts = habit([1, 3]);
  expect(plan('2027-01-04T08:00', workouts, {log})).toEqual(
    plan('2027-01-04T08:00', workouts),
  );
});

test('a race gets its slot before a goal, and a goal before the rest', () => {
  const goals = {distance: [YEAR], races: [raceOn('2027-01-12')]};
  expect(
    plan('2027-01-04T08:00', habit([0, 2, 4], '2026-12-28'), {goals}).slice(
      0,
      4,
    ),
  ).toEqual([
    '01-04T18:00 goal',
    '01-05T18:00 race',
    '01-10T18:00 race',
    '01-11T18:00 goal',
  ]);
});

test('a goal that is achieved or yet to start, and a past race, are no reason', () => {
  const goals = {
    distance: [
      {...YEAR, startDate: '2026-12-01', targetKm: 10},
      {...YEAR, startDate: '2027-06-01'},
    ],
    races: [raceOn('2027-01-02')],
  };
  const workouts = habit([1, 3]);
  expect(plan('2027-01-04T08:00', workouts, {goals})).toEqual(
    plan('2027-01-04T08:00', workouts),
  );
});

test('the limits hold through replanning, new runs, clock changes and travel', () => {
  const zones = [
    BERLIN,
    ...[
      'America/Los_Angeles',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
      'Australia/Lord_Howe',
    ].map(zoneNamed),
  ];
  const event = fc.record({
    // Negative: the phone's clock is set back.
    hours: fc.integer({min: -12, max: 90}),
    zone: fc.oneof(
      {weight: 4, arbitrary: fc.constant(null)},
      {weight: 1, arbitrary: fc.nat(zones.length - 1)},
    ),
    hasRun: fc.boolean(),
  });
  const goals = {
    distance: [YEAR],
    races: ['2027-03-28', '2027-03-29', '2027-04-20'].map(raceOn),
  };
  let checked = 0;
  fc.assert(
    fc.property(fc.array(event, {minLength: 20, maxLength: 40}), events => {
      const workouts = [1, 2, 3, 4, 5].map(date =>
        aRun(`2027-03-0${date}T02:30`, 5),
      );
      let [instant, zone, log] = [at('2027-03-08T12:10'), BERLIN, []];
      for (const next of events) {
        instant += next.hours * HOUR_MS;
        zone = zones[next.zone] ?? zone;
        if (next.hasRun) {
          workouts.push(aRun(instant - HOUR_MS, 5));
        }
        const {runs} = countRuns(workouts, instant, zone);
        const situation = {runs, goals, log, now: momentAt(instant, zone)};
        const planned = planReminders(situation);
        log = [
          ...log.filter(entry => entry.sentAt <= instant),
          ...planned.map(({at: sentAt, reason}) => ({id: '', sentAt, reason})),
        ];
        expect(planReminders({...situation, log})).toEqual(planned);

        const dayOf = i =>
          i < 0 ? -Infinity : localDayOf(log[i].sentAt, zone);
        const msSince = (i, back) =>
          log[i].sentAt - (log[i - back]?.sentAt ?? 0);
        for (
          let i = log.length - planned.length;
          i < log.length;
          i++, checked++
        ) {
          expect({
            ahead:
              log[i].sentAt > instant && dayOf(i) < situation.now.today + 14,
            free: runs.every(run => run.day !== dayOf(i)),
            daily: dayOf(i) > dayOf(i - 1) && msSince(i, 1) >= 23 * HOUR_MS,
            weekly:
              dayOf(i) - dayOf(i - 3) >= 7 &&
              msSince(i, 3) >= 7 * DAY_MS - HOUR_MS,
          }).toEqual({ahead: true, free: true, daily: true, weekly: true});
        }
      }
    }),
    {seed: 14, numRuns: 50},
  );
  expect(checked).toBeGreaterThan(3000);
});
