import {dayOfIso, isoOfDay} from '../calendar';

/** Whether the text is a day that exists, written YYYY-MM-DD. */
export function isIsoDate(text: string): boolean {
  const day = dayOfIso(text);
  return Number.isInteger(day) && isoOfDay(day) === text;
}
