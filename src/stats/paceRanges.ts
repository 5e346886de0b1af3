import type {CountedRun} from '../models/history';
import type {PaceFilter} from '../models/navigation';
import type {Day} from '../models/time';
import {lastDays, periodOf} from './calendar';
import {changeOf} from './comparison';
import {paceByDistance, type DistanceBand} from './paceBands';
import {runsIn, totalsOf} from './totals';

export interface FilteredBand extends DistanceBand {
  /** Seconds per km against the 365 days before; only for the last 365 days. */
  change: number | null;
}

export const hasIndoorAndOutdoor = (runs: readonly CountedRun[]) =>
  runs.some(run => run.indoor) && runs.some(run => !run.indoor);

export function filteredBands(
  allRuns: readonly CountedRun[],
  {range, place}: PaceFilter,
  today: Day,
): FilteredBand[] {
  const runs =
    place === 'any'
      ? allRuns
      : allRuns.filter(run => run.indoor === (place === 'indoor'));
  const days =
    range === 'year' ? periodOf('year', today) : lastDays(365, today);
  const before =
    range === 'last365'
      ? paceByDistance(runsIn(runs, lastDays(365, days.first - 1)))
      : null;

  return paceByDistance(range === 'all' ? runs : runsIn(runs, days)).map(
    (band, index) => ({
      ...band,
      change:
        before &&
        changeOf('pace', totalsOf(band.runs), totalsOf(before[index]!.runs)),
    }),
  );
}
