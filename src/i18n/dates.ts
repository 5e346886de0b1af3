import dayjs from 'dayjs';
import 'dayjs/locale/de';
import utc from 'dayjs/plugin/utc';
import type {TFunction} from 'i18next';
import {uses24HourClock} from 'react-native-localize';
import type {Language} from '../models/stored';
import type {Day, DayRange, WallTime} from '../models/time';
import {DAY_MS, periodOf, yearOf} from '../stats/calendar';
import {unitOfRange} from '../stats/timeView';
import type {en} from './en';

dayjs.extend(utc);

export type DateStyle = keyof typeof en.units.dates;

export function dateFormats(language: Language, t: TFunction) {
  const patternOf = (style: DateStyle) => t(`units.dates.${style}`);
  const clock = language === 'de' || uses24HourClock() ? 'HH:mm' : 'h:mm A';
  // Wall times are written as UTC, which no engine's idea of the zone can shift.
  const write = (wall: WallTime, pattern: string) =>
    dayjs.utc(wall).locale(language).format(pattern);
  const date = (day: Day, style: DateStyle = 'date') =>
    write(day * DAY_MS, patternOf(style));

  /** "4 – 10 Jan 2027": what both ends share is said once. */
  function range({first, last}: DayRange): string {
    if (first === last) {
      return date(first, 'weekdayDate');
    }
    const opening =
      last <= periodOf('month', first).last
        ? 'dayOnly'
        : yearOf(first) === yearOf(last)
          ? 'dayMonth'
          : 'date';
    return `${date(first, opening)} – ${date(last)}`;
  }

  return {
    date,
    range,
    time: (wall: WallTime) => write(wall, clock),
    dateTime: (wall: WallTime, style: DateStyle = 'weekdayDate') =>
      write(wall, `${patternOf(style)}, ${clock}`),
    /** A month or a year by its name, and any other range by its dates. */
    period(days: DayRange): string {
      const unit = unitOfRange(days);
      return unit === 'month' || unit === 'year'
        ? date(days.first, unit === 'month' ? 'monthYear' : 'year')
        : range(days);
    },
  };
}

export type DateFormats = ReturnType<typeof dateFormats>;
