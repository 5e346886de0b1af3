import type {Instant} from './health';

/** A wall-clock reading, as the milliseconds it would be in UTC. Every day has 24 hours. */
export type WallTime = number;

/** A calendar day, counted from 1 January 1970. */
export type Day = number;

/** A calendar day as YYYY-MM-DD. */
export type IsoDate = string;

export interface Zone {
  name: string;
  /** Milliseconds ahead of UTC at that instant. */
  offsetAt(instant: Instant): number;
}

/** "Now", as every rule receives it. */
export interface Moment {
  instant: Instant;
  wall: WallTime;
  today: Day;
  zone: Zone;
}

/** Both ends are included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export type PeriodUnit = 'week' | 'month' | 'year';
export type CalendarUnit = 'day' | PeriodUnit;
