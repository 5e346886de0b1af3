import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {openApp, settle, show, spokenValue, tap} from '../../../testing/app';
import {aRun, at} from '../../../testing/builders';
import {aDevice, memoryStorage} from '../../../testing/device';
import version1 from '../../store/fixtures/version1.json';

const runs = [
  aRun('2026-12-01T07:00', 12, 66),
  aRun('2026-12-29T07:00', 8, 44, {energyKcal: 500}),
  aRun('2027-01-04T07:00', 10, 50, {energyKcal: 700, hasRoute: true}),
  aRun('2027-01-06T07:00', 5, 30),
];

test('a tile is called by its title and says one sentence, with pace in words', async () => {
  await openApp({runs});
  expect(spokenValue('This week')).toBe(
    '4 – 10 Jan 2027, 15.00 kilometres, 2 runs, 5 minutes 20 seconds per kilometre, 700 kilocalories, Calories from 1 of 2 runs, ' +
      'compared with this time last week, Distance 7.00 kilometres more, Runs 1 more, Pace 10 seconds faster, Calories 200 more',
  );
  expect(spokenValue('This month')).toMatch(/On course for 38 kilometres$/);
  expect(spokenValue('Mon')).toBe('Monday, 4 January 2027, 10.00 kilometres');
});

test('showing it reads no route and no heart rate', async () => {
  const device = aDevice({runs});
  const reads = [
    jest.spyOn(device.health, 'getRoute'),
    jest.spyOn(device.health, 'getHeartRate'),
  ];
  await show(device);
  await settle(10_000);
  expect(screen.getByText('How your runs are counted')).toBeTruthy();
  expect(reads.map(read => read.mock.calls.length)).toEqual([0, 0]);
});

test('the week card steps back, and then compares whole weeks', async () => {
  await openApp({runs});
  await tap('Previous week');
  expect(spokenValue('Last week')).toMatch(
    /^28 Dec 2026 – 3 Jan 2027, 8.00 kilometres.*compared with the week before/,
  );
});

test('figures roll over at midnight, even when Health cannot be read then', async () => {
  const {device} = await openApp({runs, now: '2027-01-10T23:59:50'});
  device.health.conditions.failing = true;
  await settle(9000);
  expect(spokenValue('This week')).toMatch(/^4 – 10 Jan 2027, 15.00/);
  await settle(1500);
  expect(spokenValue('This week')).toMatch(/^11 – 17 Jan 2027, 0.00/);
});

test('figures follow a change of zone while Date stays on the old one', async () => {
  const {device} = await openApp({
    runs: [aRun('2027-01-04T00:30', 10), aRun('2027-01-06T07:00', 5)],
  });
  const offsetBefore = new Date().getTimezoneOffset();
  device.zoneName = 'America/Los_Angeles';
  await settle(16_000);
  expect(new Date().getTimezoneOffset()).toBe(offsetBefore);
  expect(spokenValue('This week')).toMatch(/2027, 5.00 kilometres/);
  expect(spokenValue('Last run')).toMatch(/^Tue, 5 Jan, 22:00/);
});

test('a pull reads again', async () => {
  const {device} = await openApp({runs});
  jest.spyOn(device.health, 'getRuns').mockResolvedValue(runs.slice(0, 3));
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await settle();
  expect(spokenValue('This week')).toMatch(/10.00 kilometres, 1 run/);
});

test('a slow read, and then a failed one, keeps the last result with its time', async () => {
  const {device} = await openApp({runs});
  jest
    .spyOn(device.health, 'getRuns')
    .mockReturnValueOnce(new Promise(() => {}));
  jest.setSystemTime(at('2027-01-06T21:30'));
  device.foreground();
  await settle();
  await settle(4000);
  expect(
    screen.getByText(
      'Health is slow to answer. These figures are from 6 Jan, 20:00.',
    ),
  ).toBeTruthy();
  await settle(30_000);
  expect(
    screen.getByText(
      'Health could not be read. These figures are from 6 Jan, 20:00.',
    ),
  ).toBeTruthy();
  expect(spokenValue('This week')).toMatch(/15.00 kilometres/);
  await tap('Try again');
  expect(screen.queryByText(/These figures are from/)).toBeNull();
});

test('a failure with nothing to show is its own state, never "no runs"', async () => {
  const {device} = await openApp({runs, conditions: {failing: true}});
  expect(screen.getByText('Health could not be read')).toBeTruthy();
  expect(screen.queryByText(/No runs|0\.00/)).toBeNull();
  device.health.conditions.failing = false;
  await tap('Try again');
  expect(spokenValue('This week')).toMatch(/15.00 kilometres/);
});

test('where Health shares only recent runs, figures say from when they count', async () => {
  await openApp({runs, conditions: {sharedSince: at('2026-12-07T20:00')}});
  expect(
    screen.getByText(/Health shares only your runs since 7 Dec 2026/),
  ).toBeTruthy();
  expect(screen.queryByText('All time')).toBeNull();
  expect(spokenValue('Since 7 Dec 2026')).toMatch(/^23.00 kilometres/);
  expect(spokenValue('This month')).toMatch(/No comparison/);
  expect(spokenValue('This week')).toMatch(/7.00 kilometres more/);
  await tap('Records');
  expect(
    screen.getByText('Since 7 Dec 2026, as far back as Health shares'),
  ).toBeTruthy();
});

test('a goal of which Health shares only a part is neither ahead nor behind', async () => {
  const storage = memoryStorage({
    saved: JSON.stringify({
      ...version1,
      settings: {...version1.settings, language: 'en'},
    }),
  });
  await openApp({
    runs,
    storage,
    conditions: {sharedSince: at('2027-01-05T12:00')},
  });
  expect(spokenValue(/^1,000.km in 2027/)).toMatch(
    /^Health shares only a part of this time, ≥5.00 of 1,000 kilometres/,
  );
});

test('nothing is read before access has been asked', async () => {
  const device = aDevice({runs, conditions: {asked: false}});
  const reads = [
    'getRuns',
    'getBodySamples',
    'getSharedSince',
    'requestAccess',
  ].map(name => jest.spyOn(device.health, name));
  await show(device);
  expect(reads.flatMap(read => read.mock.calls)).toEqual([]);
  await tap('Continue');
  expect(spokenValue('This week')).toMatch(/15.00 kilometres/);
});
