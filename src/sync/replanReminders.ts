import {v4 as uuid} from 'uuid';
import {currentTexts} from '../i18n/texts';
import type {Services} from '../lib/Services';
import {DAY_MS} from '../stats/calendar';
import {planReminders} from '../stats/reminders';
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
  figures: Figures | null,
) {
  const isOn = () => store.getState().saved.settings.remindersOn;
  if (isOn() && !(await reminders.isPermitted())) {
    store.dispatch(changes.settingsChanged({remindersOn: false}));
    store.dispatch(statusChanged({remindersDenied: true}));
  }
  // Without a good read, the last plan is the best there is.
  if (isOn() && !figures) {
    return;
  }

  // Cancelled before the log forgets them, so that none can fire unlogged.
  await reminders.replacePending([]);
  const now = clock.now();
  const {goals, reminderLog} = store.getState().saved;
  const sent = reminderLog.filter(
    ({sentAt}) => sentAt <= now.instant && sentAt > now.instant - LOG_KEPT_MS,
  );
  const plan =
    isOn() && figures
      ? planReminders({runs: figures.history.runs, goals, log: sent, now})
      : [];
  const planned = plan.map(({at, reason}) => ({
    id: uuid(),
    sentAt: at,
    reason,
  }));
  if (planned.length > 0 || sent.length < reminderLog.length) {
    store.dispatch(changes.remindersLogged([...sent, ...planned]));
  }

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
