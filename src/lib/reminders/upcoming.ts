import type {Instant} from '../../models/health';
import type {Reminder} from './Reminders';

const MOST_PENDING_ON_IOS = 64;

/** The reminders that can be pending at `now`, soonest first. */
export const upcoming = (reminders: readonly Reminder[], now: Instant) =>
  reminders
    .filter(reminder => reminder.at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING_ON_IOS);
