import type {Texts} from '../../i18n/texts';
import type {DayRange} from '../../models/time';
import {daysIn, periodsIn} from '../../stats/calendar';
import type {Axis} from './axes';

/** A day is one unit wide, so this is where a range of days is drawn. */
export const middleOf = (range: DayRange) => (range.first + range.last + 1) / 2;

const SCALES = [
  {upToDays: 7, unit: 'day', style: 'weekday'},
  {upToDays: 31, unit: 'day', style: 'dayOnly'},
  {upToDays: 100, unit: 'week', style: 'dayMonth'},
  {upToDays: 400, unit: 'month', style: 'month'},
  {upToDays: 800, unit: 'month', style: 'shortMonthYear'},
  {upToDays: Infinity, unit: 'year', style: 'year'},
] as const;

export function dayAxis(range: DayRange, {format}: Texts): Axis {
  const {unit, style} = SCALES.find(scale => daysIn(range) <= scale.upToDays)!;
  const from = range.first;
  const to = range.last + 1;
  const ticks = periodsIn(unit, range)
    .map(period => ({
      at: middleOf(period),
      label: format.date(period.first, style),
    }))
    .filter(({at}) => at >= from && at <= to);
  return {from, to, ticks};
}
