import {MINUTE, aRun, at} from '../../testing/builders';
import {aDevice, memoryStorage, wait} from '../../testing/device';
import {HEALTH_TYPES} from '../models/health';
import {changes} from '../store/savedSlice';

const MONDAY_RUN = aRun('2027-01-04T07:00', 10);
const YEAR_GOAL = {
  id: 'goal',
  targetKm: 100,
  startDate: '2027-01-01',
  endDate: '2027-12-31',
  createdAt: 0,
};
const weekKm = device => device.published().entries[0].weekKm;

async function launched(options = {}) {
  const device = aDevice({runs: [MONDAY_RUN], ...options});
  const runtime = device.launch();
  await wait();
  return {device, runtime, dispatch: runtime.store.dispatch};
}

test('acceptance 10 (on stand-ins): a new run reaches the snapshot within a minute, and its copy changes nothing', async () => {
  const {device} = await launched();
  const getRoute = jest.spyOn(device.health, 'getRoute');
  expect(weekKm(device)).toBe(10);

  device.health.saveRun(aRun('2027-01-06T18:00', 7.5, 40, {hasRoute: true}));
  await wait(5000);
  const {entries} = device.published();
  expect(entries[0]).toMatchObject({weekKm: 17.5, weekText: '17.50'});

  device.health.saveRun(
    aRun('2027-01-06T18:01', 7.6, 40, {sourceName: 'Second app'}),
  );
  await wait(MINUTE);
  expect(device.snapshots.pushed).toHaveLength(3);
  expect(device.published().entries).toEqual(entries);
  expect(getRoute).not.toHaveBeenCalled();
});

test('the snapshot rolls over without the app', async () => {
  const {device} = await launched({
    now: '2027-01-10T18:00',
    runs: [aRun('2027-01-02T09:00', 18), aRun('2027-01-09T09:00', 42)],
  });
  expect(
    device
      .published()
      .entries.map(entry => [
        entry.validFrom,
        entry.weekKm,
        entry.monthKm,
        entry.yearKm,
      ]),
  ).toEqual([
    [at('2027-01-10T00:00'), 42, 60, 60],
    [at('2027-01-11T00:00'), 0, 60, 60],
    [at('2027-02-01T00:00'), 0, 0, 60],
    [at('2028-01-01T00:00'), 0, 0, 0],
  ]);
});

test('a change of goals, language or left-out runs publishes', async () => {
  const {device, dispatch} = await launched();
  dispatch(changes.distanceGoalSaved(YEAR_GOAL));
  await wait();
  expect(device.published().entries[0].goalSummaries).toEqual([
    {
      title: '100\u00a0km in 2027',
      progress: 0.1,
      progressText: '10.00 of 100\u00a0km',
    },
  ]);
  expect(device.published().entries.at(-1).goalSummaries).toEqual([]);
  dispatch(changes.settingsChanged({language: 'de'}));
  await wait();
  expect(device.published()).toMatchObject({
    language: 'de',
    entries: {0: {weekText: '10,00'}},
  });
  dispatch(changes.runLeftOut([MONDAY_RUN.id]));
  await wait();
  expect(weekKm(device)).toBe(0);
});

test('a burst of workouts is one refresh', async () => {
  const {device} = await launched();
  const getRuns = jest.spyOn(device.health, 'getRuns');
  ['05T07', '05T12', '06T07'].forEach(time =>
    device.health.saveRun(aRun(`2027-01-${time}:00`, 5)),
  );
  await wait(5000);
  expect(getRuns).toHaveBeenCalledTimes(1);
  expect(weekKm(device)).toBe(25);
});

test('a long import does not keep every read from ending', async () => {
  const {device} = await launched();
  device.health.conditions.delayMs = 1200;
  for (let hour = 10; hour < 20; hour++) {
    device.health.saveRun(aRun(`2027-01-05T${hour}:00`, 5));
    await wait(600);
  }
  expect(weekKm(device)).toBeGreaterThan(10);
  await wait(5000);
  expect(weekKm(device)).toBe(60);
});

test('a refresh that is taken over ends with the one that took over', async () => {
  const {device, runtime} = await launched();
  device.health.conditions.delayMs = 300;
  const ended = jest.fn();
  runtime.refresh().then(ended);
  await wait(20);
  device.foreground();
  await wait(200);
  expect(ended).not.toHaveBeenCalled();
  await wait(200);
  expect(ended).toHaveBeenCalled();
});

test('a total of which Health shares only a part is published as a lower bound', async () => {
  const {device, dispatch} = await launched({
    conditions: {sharedSince: at('2027-01-03T12:00')},
  });
  dispatch(changes.distanceGoalSaved(YEAR_GOAL));
  await wait();
  expect(device.published().entries[0]).toMatchObject({
    weekText: '10.00',
    yearText: '≥10.00',
    goalSummaries: [{progressText: '≥10.00 of 100\u00a0km'}],
  });
});

test('an older result never replaces a newer one', async () => {
  const {device} = await launched();
  device.health.conditions.delayMs = 10_000;
  device.foreground();
  await wait();
  device.health.conditions.delayMs = 0;
  device.health.saveRun(aRun('2027-01-06T07:00', 5));
  await wait(MINUTE);
  expect(
    device.snapshots.pushed.map(snapshot => snapshot.entries[0].weekKm),
  ).toEqual([10, 15]);
});

test('a locked store publishes nothing, and the next refresh makes up for it', async () => {
  const {device} = await launched();
  device.health.conditions.failing = true;
  device.health.saveRun(aRun('2027-01-06T07:00', 5));
  await wait(5000);
  expect(device.snapshots.pushed).toHaveLength(1);
  device.health.conditions.failing = false;
  device.foreground();
  await wait();
  expect(weekKm(device)).toBe(15);
});

test.each([
  ['unasked', {asked: false}],
  ['refused', {refused: HEALTH_TYPES}],
  ['hiding its workouts', {refused: ['workouts']}],
])(
  'a store that is %s is never published as zero',
  async (_name, conditions) => {
    const {device, dispatch} = await launched({conditions});
    dispatch(changes.distanceGoalSaved(YEAR_GOAL));
    await wait();
    expect(device.snapshots.pushed.flatMap(({entries}) => entries)).toEqual([]);
  },
);

test.each([
  ['all access', HEALTH_TYPES],
  ['access to workouts', ['workouts']],
])(
  'withdrawing %s takes figures and goals off the widgets until it is back',
  async (_name, refused) => {
    const {device, dispatch} = await launched();
    dispatch(changes.distanceGoalSaved(YEAR_GOAL));
    await wait();
    const {entries} = device.published();

    device.health.conditions.refused = refused;
    device.foreground();
    await wait();
    expect(device.published().entries).toEqual([]);

    device.health.conditions.refused = [];
    device.foreground();
    await wait();
    expect(device.published().entries).toEqual(entries);
  },
);

test('a read that fails at launch leaves the widgets as they are', async () => {
  const {device, dispatch} = await launched({conditions: {failing: true}});
  dispatch(changes.distanceGoalSaved(YEAR_GOAL));
  await wait();
  expect(device.snapshots.pushed).toEqual([]);
});

test('nothing is published until storage has loaded, as it may hold left-out runs', async () => {
  const storage = memoryStorage();
  storage.getItem.mockRejectedValueOnce(new Error('Locked'));
  const {device} = await launched({storage});
  expect(device.snapshots.pushed).toEqual([]);
  device.foreground();
  await wait();
  expect(weekKm(device)).toBe(10);
});

test('a publication that fails does not stop the next', async () => {
  const {device} = await launched();
  jest
    .spyOn(device.snapshots, 'publish')
    .mockRejectedValueOnce(new Error('No app group'));
  device.health.saveRun(aRun('2027-01-06T07:00', 5));
  await wait();
  device.foreground();
  await wait();
  expect(weekKm(device)).toBe(15);
});
