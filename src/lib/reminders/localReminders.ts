import type {Instant} from '../../models/health';
import type {Reminder, Reminders} from './Reminders';
import {upcoming} from './upcoming';

export interface LocalReminders extends Reminders {
  /** The user's answer to the prompt. Starts as true. */
  permitted: boolean;
  /** Soonest first. */
  pending(): Reminder[];
  /** Those whose time came while they were scheduled and permitted. */
  delivered(): Reminder[];
}

export function createLocalReminders(now: () => Instant): LocalReminders {
  const delivered: Reminder[] = [];
  let scheduled: Reminder[] = [];
  let permitted = true;

  function deliverDue() {
    const time = now();
    if (permitted) {
      delivered.push(...scheduled.filter(reminder => reminder.at <= time));
    }
    scheduled = upcoming(scheduled, time);
  }

  return {
    get permitted() {
      return permitted;
    },
    set permitted(value) {
      deliverDue();
      permitted = value;
    },
    requestPermission: async () => permitted,
    isPermitted: async () => permitted,
    async replacePending(reminders) {
      deliverDue();
      scheduled = upcoming(reminders, now());
    },
    pending() {
      deliverDue();
      return [...scheduled];
    },
    delivered() {
      deliverDue();
      return [...delivered];
    },
  };
}
