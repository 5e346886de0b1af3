import type {Instant} from './health';
import type {IsoDate} from './time';

export interface DistanceGoal {
  id: string;
  targetKm: number;
  startDate: IsoDate;
  endDate: IsoDate;
  createdAt: Instant;
}

export interface RaceGoal {
  id: string;
  name: string;
  date: IsoDate;
  distanceKm: number;
  targetTimeSec: number;
  createdAt: Instant;
}

export interface Goals {
  distance: DistanceGoal[];
  races: RaceGoal[];
  /** Keys of dismissed auto-goals. */
  dismissed: string[];
}

export const LANGUAGE_CHOICES = ['system', 'en', 'de'] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];
export type Language = Exclude<LanguageChoice, 'system'>;

export interface Settings {
  maxHrOverride: number | null;
  remindersOn: boolean;
  language: LanguageChoice;
}

/** Most important first. */
export const REMINDER_REASONS = [
  'race',
  'goal',
  'weeklyDistance',
  'usualTime',
] as const;
export type ReminderReason = (typeof REMINDER_REASONS)[number];

export interface ReminderLogEntry {
  id: string;
  /** In the future while the reminder is only planned. */
  sentAt: Instant;
  reason: ReminderReason;
}
