import * as v from 'valibot';
import {LANGUAGE_CHOICES, REMINDER_REASONS} from '../models/stored';
import {isIsoDate} from '../stats/goals/isoDate';
import {NOTHING_SAVED, type Saved} from './savedSlice';

export const FORMAT_VERSION = 1;

const id = v.string();
const instant = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(Date.UTC(9999, 0)),
);
const amount = v.pipe(v.number(), v.minValue(1e-6), v.maxValue(1e6));
const date = v.pipe(v.string(), v.check(isIsoDate));

const distanceGoal = v.pipe(
  v.object({
    id,
    targetKm: amount,
    startDate: date,
    endDate: date,
    createdAt: instant,
  }),
  v.check(goal => goal.startDate < goal.endDate),
);
const raceGoal = v.object({
  id,
  name: v.string(),
  date,
  distanceKm: amount,
  targetTimeSec: amount,
  createdAt: instant,
});
const logEntry = v.object({
  id,
  sentAt: instant,
  reason: v.picklist(REMINDER_REASONS),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Takes every readable item, so that one damaged goal does not cost the others. */
export function decodeStored(text: string): {saved: Saved; damaged: boolean} {
  let damaged = false;

  function read<T>(
    schema: v.GenericSchema<unknown, T>,
    value: unknown,
    otherwise: T,
  ): T {
    const result = v.safeParse(schema, value);
    damaged ||= !result.success;
    return result.success ? result.output : otherwise;
  }
  const fields = (value: unknown) =>
    read(v.record(v.string(), v.unknown()), value, {});
  const list = <T>(schema: v.GenericSchema<unknown, T>, value: unknown) =>
    read(v.array(v.unknown()), value, []).flatMap(item =>
      read(v.array(schema), [item], []),
    );

  const stored = fields(parseJson(text));
  const goals = fields(stored.goals);
  const settings = fields(stored.settings);
  const defaults = NOTHING_SAVED.settings;
  // A later version may hold fields that this one would drop.
  read(
    v.literal(FORMAT_VERSION),
    fields(stored._persist).version,
    FORMAT_VERSION,
  );

  const saved: Saved = {
    leftOut: list(id, stored.leftOut),
    goals: {
      distance: list(distanceGoal, goals.distance),
      races: list(raceGoal, goals.races),
      dismissed: list(v.string(), goals.dismissed),
    },
    settings: {
      maxHrOverride: read(
        v.nullable(amount),
        settings.maxHrOverride,
        defaults.maxHrOverride,
      ),
      remindersOn: read(
        v.boolean(),
        settings.remindersOn,
        defaults.remindersOn,
      ),
      language: read(
        v.picklist(LANGUAGE_CHOICES),
        settings.language,
        defaults.language,
      ),
    },
    reminderLog: list(logEntry, stored.reminderLog),
    damageToReport: read(v.boolean(), stored.damageToReport, true) || damaged,
  };
  return {saved, damaged};
}
