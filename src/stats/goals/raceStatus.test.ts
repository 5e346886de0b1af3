import {at, momentOf} from '../../../testing/builders';
import {raceStatus} from './raceStatus';

const RACE = {
  id: 'a',
  name: 'Spring 10k',
  date: '2027-04-04',
  distanceKm: 10,
  targetTimeSec: 3000,
  createdAt: at('2027-03-25T00:00'),
};

test.each([
  ['2027-03-20T12:00', 'upcoming', 15, 0],
  ['2027-03-25T00:00', 'upcoming', 10, 0],
  ['2027-03-30T00:00', 'upcoming', 5, 0.5],
  ['2027-04-03T12:00', 'upcoming', 1, 0.95],
  ['2027-04-04T23:59', 'today', 0, 1],
  ['2027-04-05T00:00', 'past', 0, 1],
])('10 km in 50:00, seen on %s', (local, status, daysLeft, progress) => {
  expect(raceStatus(RACE, momentOf(local))).toEqual({
    status,
    daysLeft,
    progress,
    targetPaceSecPerKm: 300,
  });
});

test('a goal created under a clock set beyond the race has not begun its countdown', () => {
  const race = {...RACE, createdAt: at('2030-01-01T00:00')};
  expect(raceStatus(race, momentOf('2027-04-01T00:00')).progress).toBe(0);
});
