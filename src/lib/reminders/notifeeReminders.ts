import notifee, {
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import type {Reminder, Reminders} from './Reminders';
import {upcoming} from './upcoming';

// Provisional notifications arrive too, only quietly.
const isAllowed = ({authorizationStatus}: NotificationSettings) =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED ||
  authorizationStatus === AuthorizationStatus.PROVISIONAL;

async function schedule({id, at, title, body}: Reminder) {
  // Notifee throws on a time that has passed, if only since the last reminder was set.
  if (at > Date.now()) {
    await notifee.createTriggerNotification(
      // Without a sound it is silent. It shows in the foreground by default.
      {id, title, body, ios: {sound: 'default'}},
      {type: TriggerType.TIMESTAMP, timestamp: at},
    );
  }
}

async function replace(reminders: readonly Reminder[]) {
  await notifee.cancelTriggerNotifications();
  for (const reminder of upcoming(reminders, Date.now())) {
    await schedule(reminder);
  }
}

let lastReplacement: Promise<unknown> = Promise.resolve();

export const notifeeReminders: Reminders = {
  requestPermission: async () =>
    isAllowed(await notifee.requestPermission({badge: false, carPlay: false})),
  isPermitted: async () => isAllowed(await notifee.getNotificationSettings()),
  replacePending(reminders) {
    // One at a time, or two plans would mix and exceed the limits.
    const replacement = lastReplacement.then(() => replace(reminders));
    lastReplacement = Promise.allSettled([replacement]);
    return replacement;
  },
};
