import type {Day, DayRange} from '../models/time';

/** Where Health shares only recent runs, a total over an earlier range is too low. */
export const isFullyShared = (range: DayRange, sharedSince: Day | null) =>
  sharedSince === null || sharedSince <= range.first;
