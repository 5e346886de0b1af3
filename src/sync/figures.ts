import {lruMemoize} from '@reduxjs/toolkit';
import type {Day, Moment} from '../models/time';
import {localDayOf} from '../stats/calendar';
import {coreFigures, type CoreFigures} from '../stats/coreFigures';
import {mergeWorkouts} from '../stats/counting/countRuns';
import type {Reading} from './reading';

export interface Figures extends CoreFigures {
  /** Where Health shares only recent data, the first day that it shares. */
  sharedSince: Day | null;
}

/**
 * Remembers its last result, so that the screens and the snapshot share one count.
 * `calendar` is the last change of day or zone, which counts even if no read has
 * succeeded since.
 */
export function createFigureSource() {
  const merge = lruMemoize(mergeWorkouts);
  return lruMemoize(
    (
      reading: Reading,
      calendar: Moment,
      leftOut: readonly string[],
    ): Figures => {
      const {readAt, sharedSince, workouts} = reading;
      const now = isSameDayAndZone(readAt, calendar) ? readAt : calendar;
      return {
        ...coreFigures(workouts, now, leftOut, merge),
        sharedSince:
          sharedSince === null ? null : localDayOf(sharedSince, now.zone),
      };
    },
  );
}

export const isSameDayAndZone = (a: Moment, b: Moment) =>
  a.today === b.today && a.zone.name === b.zone.name;
