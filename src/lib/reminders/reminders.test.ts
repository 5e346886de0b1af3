import notifee, {AuthorizationStatus} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {HOUR_MS} from '../../stats/calendar';
import {createLocalReminders} from './localReminders';
import {notifeeReminders} from './notifeeReminders';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW = Date.UTC(2027, 0, 6, 12);
const inHours = hours => ({
  id: `in-${hours}`,
  at: NOW + hours * HOUR_MS,
  title: 'Time for a run',
  body: 'This is your usual hour.',
});
const passHours = hours => jest.setSystemTime(Date.now() + hours * HOUR_MS);

let triggers;

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  jest.clearAllMocks();
  triggers = [];
  // The mock accepts anything, so notifee's real validators are put in front.
  notifee.createTriggerNotification.mockImplementation((content, trigger) => {
    const {id, title, body} = validateNotification(content);
    triggers.push({id, title, body, at: validateTrigger(trigger).timestamp});
    return Promise.resolve(id);
  });
  notifee.cancelTriggerNotifications.mockImplementation(async () => {
    triggers = [];
  });
});
afterEach(() => jest.useRealTimers());

describe.each([
  ['local', () => createLocalReminders(Date.now)],
  ['notifee', () => ({...notifeeReminders, pending: () => triggers})],
])('%s reminders', (_, create) => {
  test('replace what was pending', async () => {
    const reminders = create();
    await reminders.replacePending([inHours(1), inHours(2)]);
    await reminders.replacePending([inHours(3), inHours(2)]);
    expect(reminders.pending()).toEqual([inHours(2), inHours(3)]);
    await reminders.replacePending([]);
    expect(reminders.pending()).toEqual([]);
  });

  test('skip those already due', async () => {
    const reminders = create();
    await reminders.replacePending([inHours(-1), inHours(0), inHours(1)]);
    expect(reminders.pending()).toEqual([inHours(1)]);
  });

  test('keep the soonest 64', async () => {
    const reminders = create();
    const plan = Array.from({length: 70}, (__, i) => inHours(i + 1));
    await reminders.replacePending([...plan].reverse());
    expect(reminders.pending()).toEqual(plan.slice(0, 64));
  });

  test('end with the later of two simultaneous plans', async () => {
    const reminders = create();
    await Promise.all([
      reminders.replacePending([inHours(1), inHours(2), inHours(3)]),
      reminders.replacePending([inHours(4)]),
    ]);
    expect(reminders.pending()).toEqual([inHours(4)]);
  });
});

describe('local delivery', () => {
  test('outlasts a new plan, and leaves out what was withdrawn in time', async () => {
    const reminders = createLocalReminders(Date.now);
    await reminders.replacePending([inHours(1), inHours(2)]);
    passHours(1);
    await reminders.replacePending([]);
    passHours(5);
    expect(reminders.delivered()).toEqual([inHours(1)]);
  });

  test('stops when the permission is taken away', async () => {
    const reminders = createLocalReminders(Date.now);
    await reminders.replacePending([inHours(1), inHours(2)]);
    passHours(1);
    reminders.permitted = false;
    passHours(1);
    expect(reminders.delivered()).toEqual([inHours(1)]);
    expect(await reminders.requestPermission()).toBe(false);
    expect(await reminders.isPermitted()).toBe(false);
  });
});

describe('notifee', () => {
  test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('status %s permits: %s', async (status, expected) => {
    const settings = {authorizationStatus: AuthorizationStatus[status]};
    notifee.getNotificationSettings.mockResolvedValueOnce(settings);
    notifee.requestPermission.mockResolvedValueOnce(settings);
    expect(await notifeeReminders.isPermitted()).toBe(expected);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
    expect(await notifeeReminders.requestPermission()).toBe(expected);
  });

  test('a reminder has a sound, and a banner in the foreground', async () => {
    await notifeeReminders.replacePending([inHours(1)]);
    const [content] = notifee.createTriggerNotification.mock.calls[0];
    expect(validateNotification(content).ios).toMatchObject({
      sound: 'default',
      foregroundPresentationOptions: {banner: true},
    });
  });

  test('a reminder that falls due while scheduling costs no other', async () => {
    notifee.createTriggerNotification.mockImplementationOnce(async () =>
      passHours(2),
    );
    await notifeeReminders.replacePending([1, 2, 3].map(inHours));
    expect(triggers).toEqual([inHours(3)]);
  });

  test('a failure rejects, and the next plan is still set', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('no'));
    await expect(notifeeReminders.replacePending([inHours(1)])).rejects.toThrow(
      'no',
    );
    await notifeeReminders.replacePending([inHours(2)]);
    expect(triggers).toEqual([inHours(2)]);
  });
});
