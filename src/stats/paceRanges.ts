import type {CountedRun} from '../models/history';
import type {PaceFilter} from '../models/navigation';
import {lastDays, periodOf} from './calendar';
import {changeOf} from './comparison';
import type {CoreFigures} from './coreFigures';
import {firstLowest} from './extremes';
import {paceByDistance, type DistanceBand} from './paceBands';
import {runsIn, totalsOf} from './totals';

export interface FilteredBand extends DistanceBand {
  /** Seconds per km against the 365 days before; only for the last 365 days. */
  change: number | null;
  fastest: CountedRun | null;
}

export const hasIndoorAndOutdoor = (runs: readonly CountedRun[]) =>
  runs.some(run => run.indoor) && runs.some(run => !run.indoor);

export function filteredBands(
  {history: {runs: allRuns}, bands: allBands, now: {today}}: CoreFigures,
  {range, place}: PaceFilter,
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

  const chosen = range === 'all' ? runs : runsIn(runs, days);
  return (chosen === allRuns ? allBands : paceByDistance(chosen)).map(
    (band, index) => ({
      ...band,
      fastest: firstLowest(band.runs, run => run.paceSecPerKm),
      change:
        before &&
        changeOf('pace', totalsOf(band.runs), totalsOf(before[index]!.runs)),
    }),
  );
}
