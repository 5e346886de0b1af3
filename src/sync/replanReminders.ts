import {v4 as uuid} from 'uuid';
import {currentTexts} from '../i18n/texts';
import type {Services} from '../lib/Services';
import type {ReminderLogEntry} from '../models/stored';
import {DAY_MS} from '../stats/calendar';
import {goalRange} from '../stats/goals/distancePlan';
import {planReminders} from '../stats/reminders';
import {isFullyShared} from '../stats/sharedDays';
import type {SavedData} from '../store/createStore';
import {changes} from '../store/savedSlice';
import {statusChanged} from '../store/statusSlice';
import type {Figures} from './figures';

// The limits look back seven days; the rest is room for a change of zone.
const LOG_KEPT_MS = 14 * DAY_MS;

/** iOS fires reminders without the app, so each is in the stored log before it is scheduled. */
export async function replanReminders(
  {reminders, clock}: Services,
  {store, flush}: SavedData,
  /** Null where no workout is readable, and undefined before the first good read. */
  figures: Figures | null | undefined,
) {
  const isOn = () => store.getState().saved.settings.remindersOn;
  if (isOn() && !(await reminders.isPermitted())) {
    store.dispatch(changes.settingsChanged({remindersOn: false}));
    store.dispatch(statusChanged({remindersDenied: true}));
  }
  // Without a good read, the last plan is the best there is.
  if (isOn() && figures === undefined) {
    return;
  }

  const {goals, reminderLog} = store.getState().saved;
  const plan =
    isOn() && figures
      ? planReminders({
          runs: figures.history.runs,
          // A goal that Health shares only a part of may not be behind at all.
          goals: {
            ...goals,
            distance: goals.distance.filter(goal =>
              isFullyShared(goalRange(goal), figures.sharedSince),
            ),
          },
          log: reminderLog,
          now: clock.now(),
        })
      : [];
  const isSent = ({sentAt}: ReminderLogEntry) => sentAt <= clock.now().instant;
  const isExpired = ({sentAt}: ReminderLogEntry) =>
    sentAt < clock.now().instant - LOG_KEPT_MS;
  let planned = reminderLog.filter(entry => !isSent(entry));
  const isUnchanged =
    plan.length === planned.length &&
    plan.every(
      ({at, reason}, i) =>
        at === planned[i]!.sentAt && reason === planned[i]!.reason,
    );

  if (!isUnchanged || plan.length === 0) {
    // Cancelled before the log forgets them, so that none can fire unlogged.
    await reminders.replacePending([]);
    planned = plan.map(({at, reason}) => ({id: uuid(), sentAt: at, reason}));
    const log = [
      ...reminderLog.filter(entry => isSent(entry) && !isExpired(entry)),
      ...planned,
    ];
    if (!isUnchanged || log.length < reminderLog.length) {
      store.dispatch(changes.remindersLogged(log));
    }
  }

  // Also when unchanged: the language may be another, or the last try may have failed.
  if (planned.length > 0 && (await flush())) {
    const {t} = currentTexts();
    await reminders.replacePending(
      planned.map(({id, sentAt, reason}) => ({
        id,
        at: sentAt,
        title: t(`reminders.${reason}.title`),
        body: t(`reminders.${reason}.body`),
      })),
    );
  }
}
