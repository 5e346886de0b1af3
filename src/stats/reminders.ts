import type {Instant} from '../models/health';
import type {CountedRun} from '../models/history';
import {
  REMINDER_REASONS,
  type Goals,
  type ReminderLogEntry,
  type ReminderReason,
} from '../models/stored';
import type {Day, Moment} from '../models/time';
import {
  DAY_MS,
  HOUR_MS,
  instantOf,
  momentAt,
  periodOf,
  weekdayOf,
} from './calendar';
import {distancePlan} from './goals/distancePlan';
import {raceStatus} from './goals/raceStatus';
import {usualHour, usualWeekM, usualWeekdays} from './runningHabits';
import {totalsIn} from './totals';

const DAYS_AHEAD = 14;
const LIMITS = [
  {most: 1, days: 1},
  {most: 3, days: 7},
];
const DAYS_BEFORE_RACE = [7, 2];
/** A week under this share of the usual distance is worth a reminder. */
const LOW_WEEK = 0.8;
const THURSDAY = 3;
const SATURDAY = 5;

export interface PlannedReminder {
  at: Instant;
  reason: ReminderReason;
}

interface Situation {
  /** In the order of `History.runs`. */
  runs: readonly CountedRun[];
  goals: Pick<Goals, 'distance' | 'races'>;
  log: readonly ReminderLogEntry[];
  now: Moment;
}

/**
 * For each reason, whether it will hold at a later moment. That assumes no
 * further run, which is safe: a new run brings a new plan.
 */
function reasonsFor({
  runs,
  goals,
  now,
}: Situation): Record<ReminderReason, (then: Moment) => boolean> {
  const weekdays = usualWeekdays(runs);
  const isUsual = (day: Day) => weekdays.includes(weekdayOf(day));
  const lastUsual = Math.max(...weekdays);
  // Early in the week, every week is still short.
  const weekCheck = lastUsual >= THURSDAY ? lastUsual : SATURDAY;
  const lowWeekM = usualWeekM(runs, now.today) * LOW_WEEK;
  return {
    race: then =>
      goals.races.some(race =>
        DAYS_BEFORE_RACE.includes(raceStatus(race, then).daysLeft),
      ),
    goal: then =>
      isUsual(then.today) &&
      goals.distance.some(
        goal => distancePlan(goal, runs, then).status === 'behind',
      ),
    weeklyDistance: ({today}) =>
      weekdayOf(today) === weekCheck &&
      totalsIn(runs, periodOf('week', today)).distanceM < lowWeekM,
    usualTime: ({today}) => isUsual(today),
  };
}

/**
 * By the calendar and by elapsed time, which differ after a change of zone or of
 * the usual hour. The spare hour is the one that a clock change takes.
 */
const areApart = (earlier: Moment, later: Moment, days: number) =>
  later.today - earlier.today >= days &&
  later.instant - earlier.instant >= days * DAY_MS - HOUR_MS;

function keepsLimits(slot: Moment, taken: readonly Moment[]): boolean {
  const all = [...taken, slot].sort((a, b) => a.instant - b.instant);
  const position = all.indexOf(slot);
  // Only the groups that hold the slot: what was sent before cannot be mended.
  return LIMITS.every(({most, days}) =>
    all.every((first, i) => {
      const last = all[i + most];
      const holdsSlot = i <= position && position <= i + most;
      return !last || !holdsSlot || areApart(first, last, days);
    }),
  );
}

/** The reminders of the next 14 days, soonest first. They replace the log's future entries. */
export function planReminders(situation: Situation): PlannedReminder[] {
  const {runs, log, now} = situation;
  const lastRun = runs[runs.length - 1];
  if (!lastRun) {
    return [];
  }
  const timeOfDay = usualHour(runs) * HOUR_MS;
  const slots = Array.from({length: DAYS_AHEAD}, (_, ahead) =>
    momentAt(
      instantOf((now.today + ahead) * DAY_MS + timeOfDay, now.zone),
      now.zone,
    ),
  ).filter(slot => slot.instant > now.instant && slot.today > lastRun.day);
  const taken = log
    .filter(
      ({sentAt}) =>
        sentAt <= now.instant && sentAt > now.instant - DAYS_AHEAD * DAY_MS,
    )
    .map(({sentAt}) => momentAt(sentAt, now.zone));

  const holds = reasonsFor(situation);
  const planned: PlannedReminder[] = [];
  for (const reason of REMINDER_REASONS) {
    for (const slot of slots) {
      if (holds[reason](slot) && keepsLimits(slot, taken)) {
        taken.push(slot);
        planned.push({at: slot.instant, reason});
      }
    }
  }
  return planned.sort((a, b) => a.at - b.at);
}
