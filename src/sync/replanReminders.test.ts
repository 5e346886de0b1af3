import {MINUTE, aRun, at} from '../../testing/builders';
import {aDevice, wait} from '../../testing/device';
import {changes} from '../store/savedSlice';

const DAY = 24 * 60 * MINUTE;
// Every day at seven, until Sunday 3 January.
const runs = Array.from({length: 56}, (_, i) =>
  aRun(at('2027-01-03T07:00') - i * DAY, 5),
);

async function withRemindersOn(now = '2027-01-04T05:00', log = []) {
  const device = aDevice({now, runs});
  const {store} = device.launch();
  await wait();
  store.dispatch(changes.remindersLogged(log));
  store.dispatch(changes.settingsChanged({remindersOn: true}));
  await wait();
  return {device, store};
}

test('acceptance 9: with three sent this week, the next usual time brings no reminder', async () => {
  const sent = ['04', '05', '06'].map(day => ({
    id: day,
    sentAt: at(`2027-01-${day}T07:00`),
    reason: 'usualTime',
  }));
  const {device} = await withRemindersOn('2027-01-06T20:00', sent);
  jest.setSystemTime(at('2027-01-10T23:00'));
  expect(device.reminders.delivered()).toEqual([]);
  jest.setSystemTime(at('2027-01-17T23:00'));
  expect(device.reminders.delivered()).toHaveLength(3);
});

test('each reminder is in the stored log, and switching off removes only future ones', async () => {
  const {device, store} = await withRemindersOn();
  const pending = device.reminders.pending();
  expect(pending.length).toBeGreaterThan(3);
  expect(device.stored().reminderLog.map(entry => entry.id)).toEqual(
    pending.map(reminder => reminder.id),
  );

  jest.setSystemTime(pending[0].at + MINUTE);
  store.dispatch(changes.settingsChanged({remindersOn: false}));
  await wait();
  expect(device.reminders.pending()).toEqual([]);
  expect(device.stored().reminderLog).toMatchObject([{id: pending[0].id}]);
});

test('nothing is scheduled that could not be logged', async () => {
  const {device} = await withRemindersOn();
  device.storage.setItem.mockRejectedValue(new Error('Disk full'));
  const pending = device.reminders.pending();
  device.foreground();
  await wait();
  expect(device.reminders.pending()).toEqual(pending);

  device.health.saveRun(aRun('2027-01-04T04:00', 5));
  await wait();
  expect(device.reminders.pending()).toEqual([]);
});

test('with no run readable there are no reminders', async () => {
  const {device} = await withRemindersOn();
  device.health.conditions.refused = ['workouts'];
  device.foreground();
  await wait();
  expect(device.reminders.pending()).toEqual([]);
});

test('a launch that cannot read Health keeps the last plan', async () => {
  const {device} = await withRemindersOn();
  const pending = device.reminders.pending();
  device.health.conditions.failing = true;
  device.launch();
  await wait();
  expect(device.reminders.pending()).toEqual(pending);
});

test('a permission withdrawn later turns reminders off', async () => {
  const {device, store} = await withRemindersOn();
  device.reminders.permitted = false;
  device.foreground();
  await wait();
  expect(device.stored().settings.remindersOn).toBe(false);
  expect(store.getState().status.remindersDenied).toBe(true);
});
