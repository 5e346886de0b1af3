import type {
  CountedRun,
  DroppedWorkout,
  LeftOutChoice,
} from '../../models/history';
import {dropInFavourOf} from './nested';
import {sortByStart} from './windows';

/**
 * What to store when a run is left out. It holds every workout dropped for the
 * run, as one of those would otherwise take its place.
 */
export const idsOf = (run: CountedRun): string[] => [
  run.id,
  ...run.dropped.map(({workout}) => workout.id),
];

/** The ids by which a left-out run is taken back: its own and its copies'. */
export const copyIdsOf = (run: CountedRun): string[] =>
  idsOf({...run, dropped: run.dropped.filter(({reason}) => reason === 'copy')});

/** Splits off the runs that the user left out, as one run per choice. */
export function takeLeftOut(
  runs: CountedRun[],
  choices: readonly LeftOutChoice[],
): {remaining: CountedRun[]; leftOut: CountedRun[]} {
  if (choices.length === 0) {
    return {remaining: runs, leftOut: []};
  }
  const chosenIds = new Set(choices.flat());
  const isChosen = ({workout}: DroppedWorkout) => chosenIds.has(workout.id);
  const runById = new Map<string, CountedRun>();
  const remaining = runs.filter(run => {
    const chosen = chosenIds.has(run.id) || run.dropped.some(isChosen);
    if (chosen) {
      idsOf(run).forEach(id => runById.set(id, run));
    }
    return !chosen;
  });

  const claimed = new Set<CountedRun>();
  const leftOut: CountedRun[] = [];
  for (const ids of choices) {
    const [run, ...others] = [
      ...new Set(ids.map(id => runById.get(id))),
    ].filter((found): found is CountedRun => !!found && !claimed.has(found));
    if (run) {
      [run, ...others].forEach(found => claimed.add(found));
      dropInFavourOf(run, others, 'leftOutWith');
      leftOut.push(run);
    }
  }
  return {remaining, leftOut: sortByStart(leftOut)};
}
