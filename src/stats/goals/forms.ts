import * as v from 'valibot';
import type {DistanceGoal, Language, RaceGoal} from '../../models/stored';
import type {Day} from '../../models/time';
import {dayOfIso} from '../calendar';
import {isMaxHrAllowed} from '../heartRate';
import {millimetres} from '../pace';
import {isIsoDate} from './isoDate';
import {numberAsTyped, parseNumber} from './typedNumber';

export const GOAL_LIMITS = {
  longestKm: 1000,
  nameLength: 60,
  shortestSec: 60,
  longestSec: 72 * 3600,
} as const;

/** The message of every issue that these forms raise. */
export type FormError =
  | 'required'
  | 'notANumber'
  | 'notAWholeNumber'
  | 'notADate'
  | 'distanceTooShort'
  | 'distanceTooLong'
  | 'endNotAfterStart'
  | 'dateInPast'
  | 'nameTooLong'
  | 'over59'
  | 'timeTooShort'
  | 'timeTooLong'
  | 'maxHrOutOfRange';

export type DistanceGoalValues = Omit<DistanceGoal, 'id' | 'createdAt'>;
export type RaceGoalValues = Omit<RaceGoal, 'id' | 'createdAt'>;

const DISTANCE_FIELDS = ['targetKm', 'startDate', 'endDate'] as const;
export const TIME_FIELDS = ['hours', 'minutes', 'seconds'] as const;
const RACE_FIELDS = ['name', 'date', 'distanceKm', ...TIME_FIELDS] as const;

export type DistanceGoalFields = Record<
  (typeof DISTANCE_FIELDS)[number],
  string
>;
export type RaceGoalFields = Record<(typeof RACE_FIELDS)[number], string>;

interface Field {
  /** Trimmed. */
  text: string;
  /** Gives NaN, which no later comparison can fault again. */
  refuse(error: FormError): number;
}

/**
 * All of a form's rules run in one step. The resolver ends a pipe at its first
 * issue, so a check across fields would otherwise wait until all else is right.
 */
function formOf<Name extends string, Values>(
  names: readonly Name[],
  read: (field: (name: Name) => Field) => Values,
) {
  const required: FormError = 'required';
  const texts = v.object(
    v.entriesFromList(names, v.string(required)),
    required,
  ) as v.GenericSchema<Record<Name, string>>;
  return v.pipe(
    texts,
    v.rawTransform(({dataset: {value: input}, addIssue}) =>
      read(key => ({
        text: input[key].trim(),
        refuse(message) {
          const value = input[key];
          addIssue({
            message,
            path: [{type: 'object', origin: 'value', input, key, value}],
          });
          return NaN;
        },
      })),
    ),
  );
}

function readKm({text, refuse}: Field, language: Language): number {
  const typed = parseNumber(text, language);
  if (typed === null) {
    return refuse(text ? 'notANumber' : 'required');
  }
  if (typed > GOAL_LIMITS.longestKm) {
    return refuse('distanceTooLong');
  }
  const km = millimetres(typed * 1000) / 1e6;
  return km > 0 ? km : refuse('distanceTooShort');
}

const readDay = ({text, refuse}: Field): Day =>
  isIsoDate(text) ? dayOfIso(text) : refuse(text ? 'notADate' : 'required');

/** Blank is 0. */
const readWhole = ({text, refuse}: Field) =>
  /^\d*$/.test(text) ? Number(text) : refuse('notAWholeNumber');

function readName({text, refuse}: Field): string {
  if (!text) {
    refuse('required');
  } else if (Array.from(text).length > GOAL_LIMITS.nameLength) {
    refuse('nameTooLong');
  }
  return text;
}

function readTime(
  field: (name: (typeof TIME_FIELDS)[number]) => Field,
): number {
  let total = 0;
  let hasLargerPart = false;
  for (const part of TIME_FIELDS.map(field)) {
    const value = readWhole(part);
    // 90 minutes is a time; 1 hour 90 minutes is a slip.
    total =
      hasLargerPart && value > 59 ? part.refuse('over59') : total * 60 + value;
    hasLargerPart ||= value > 0;
  }
  if (total < GOAL_LIMITS.shortestSec) {
    field('minutes').refuse('timeTooShort');
  } else if (total > GOAL_LIMITS.longestSec) {
    field('hours').refuse('timeTooLong');
  }
  return total;
}

export const distanceGoalForm = (language: Language) =>
  formOf(DISTANCE_FIELDS, (field): DistanceGoalValues => {
    const [start, end] = [field('startDate'), field('endDate')];
    const targetKm = readKm(field('targetKm'), language);
    if (readDay(start) >= readDay(end)) {
      end.refuse('endNotAfterStart');
    }
    return {targetKm, startDate: start.text, endDate: end.text};
  });

/** A race that is being edited may keep a date that has passed. */
export const raceGoalForm = (
  language: Language,
  today: Day,
  editedGoal?: RaceGoalValues,
) =>
  formOf(RACE_FIELDS, (field): RaceGoalValues => {
    const name = readName(field('name'));
    const date = field('date');
    if (readDay(date) < today && date.text !== editedGoal?.date) {
      date.refuse('dateInPast');
    }
    return {
      name,
      date: date.text,
      distanceKm: readKm(field('distanceKm'), language),
      targetTimeSec: readTime(field),
    };
  });

/** Blank means automatic. */
export const maxHeartRateForm = formOf(['maxHr'], field => {
  const maxHr = field('maxHr');
  const bpm = maxHr.text ? readWhole(maxHr) : null;
  if (bpm !== null && !Number.isNaN(bpm) && !isMaxHrAllowed(bpm)) {
    maxHr.refuse('maxHrOutOfRange');
  }
  return {maxHrOverride: bpm};
});

/** What the form shows when a goal is edited. */
export const distanceGoalFields = (
  {targetKm, startDate, endDate}: DistanceGoalValues,
  language: Language,
): DistanceGoalFields => ({
  targetKm: numberAsTyped(targetKm, language),
  startDate,
  endDate,
});

export const raceGoalFields = (
  {name, date, distanceKm, targetTimeSec}: RaceGoalValues,
  language: Language,
): RaceGoalFields => ({
  name,
  date,
  distanceKm: numberAsTyped(distanceKm, language),
  hours: String(Math.floor(targetTimeSec / 3600)),
  minutes: String(Math.floor(targetTimeSec / 60) % 60),
  seconds: String(targetTimeSec % 60),
});
