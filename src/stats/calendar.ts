import type {Instant} from '../models/health';
import type {
  CalendarUnit,
  Day,
  DayRange,
  IsoDate,
  Moment,
  WallTime,
  Zone,
} from '../models/time';

// Days are integers and all date maths is in UTC: Hermes has no JIT, and its
// `Date` keeps the old zone after the device's has changed.

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const wallTimeOf = (instant: Instant, zone: Zone): WallTime =>
  instant + zone.offsetAt(instant);

export const dayOfWall = (wall: WallTime): Day => Math.floor(wall / DAY_MS);

export const localDayOf = (instant: Instant, zone: Zone): Day =>
  dayOfWall(wallTimeOf(instant, zone));

/** A repeated time gives its first occurrence; a skipped one moves on by the gap. */
export function instantOf(wall: WallTime, zone: Zone): Instant {
  const byEarlierOffset = wall - zone.offsetAt(wall - DAY_MS);
  const byLaterOffset = wall - zone.offsetAt(wall + DAY_MS);
  return wallTimeOf(byEarlierOffset, zone) !== wall &&
    wallTimeOf(byLaterOffset, zone) === wall
    ? byLaterOffset
    : byEarlierOffset;
}

export function momentAt(instant: Instant, zone: Zone): Moment {
  const wall = wallTimeOf(instant, zone);
  return {instant, wall, today: dayOfWall(wall), zone};
}

/** `month` counts from 0, and may run over into other years. */
export const dayOfDate = (year: number, month: number, date: number): Day =>
  Date.UTC(year, month, date) / DAY_MS;

export const yearOf = (day: Day) => new Date(day * DAY_MS).getUTCFullYear();

export const dayOfIso = (date: IsoDate): Day => Date.parse(date) / DAY_MS;

export const isoOfDay = (day: Day): IsoDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

/** Monday is 0. */
export const weekdayOf = (day: Day) => (((day + 3) % 7) + 7) % 7;

/** The period that holds `day`, or the one `shift` periods later. */
export function periodOf(unit: CalendarUnit, day: Day, shift = 0): DayRange {
  if (unit === 'day') {
    return {first: day + shift, last: day + shift};
  }
  if (unit === 'week') {
    const first = day - weekdayOf(day) + 7 * shift;
    return {first, last: first + 6};
  }
  const date = new Date(day * DAY_MS);
  const year = date.getUTCFullYear();
  const months = unit === 'month' ? 1 : 12;
  const month = (unit === 'month' ? date.getUTCMonth() : 0) + shift * months;
  return {
    first: dayOfDate(year, month, 1),
    last: dayOfDate(year, month + months, 0),
  };
}

/** Every period that touches the range, oldest first. */
export function periodsIn(unit: CalendarUnit, range: DayRange): DayRange[] {
  const periods: DayRange[] = [];
  for (let day = range.first; day <= range.last;) {
    const period = periodOf(unit, day);
    periods.push(period);
    day = period.last + 1;
  }
  return periods;
}

/** `today` and the days before it, `count` in all. */
export const lastDays = (count: number, today: Day): DayRange => ({
  first: today - count + 1,
  last: today,
});

export const daysIn = (range: DayRange) => range.last - range.first + 1;

export const includesDay = (range: DayRange, day: Day) =>
  day >= range.first && day <= range.last;

export const overlapOf = (a: DayRange, b: DayRange): DayRange => ({
  first: Math.max(a.first, b.first),
  last: Math.min(a.last, b.last),
});
