import type {Run} from '../models/health';
import type {History} from '../models/history';
import type {Moment} from '../models/time';
import {countRuns, mergeWorkouts} from './counting/countRuns';
import {milestonesOf, type MilestoneFigures} from './milestones';
import {paceByDistance, type DistanceBand} from './paceBands';
import {periodFigures, type PeriodFigures} from './periods';

export interface CoreFigures {
  now: Moment;
  history: History;
  periods: PeriodFigures;
  bands: DistanceBand[];
  milestones: MilestoneFigures;
}

/** Counts once, so that no two figures can disagree. */
export function coreFigures(
  workouts: readonly Run[],
  now: Moment,
  leftOut: readonly string[] = [],
  merge = mergeWorkouts,
): CoreFigures {
  const history = countRuns(workouts, now.instant, now.zone, leftOut, merge);
  return {
    now,
    history,
    periods: periodFigures(history.runs, now),
    bands: paceByDistance(history.runs),
    milestones: milestonesOf(history.runs, now.today),
  };
}
