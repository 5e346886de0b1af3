import type {Texts} from '../../../i18n/texts';
import type {Day, DayRange} from '../../../models/time';

export const isFullyShared = (range: DayRange, sharedSince: Day | null) =>
  sharedSince === null || sharedSince <= range.first;

/** The day from which a range counts, where Health shares only a part of it. */
export const countsSince = (
  {t, format}: Texts,
  range: DayRange,
  sharedSince: Day | null,
) =>
  isFullyShared(range, sharedSince)
    ? undefined
    : t('common.since', {date: format.date(sharedSince!)});
