import type {CountedRun} from '../../models/history';

/** The ids by which a run is left out and taken back: its own and its copies'. */
export const idsOf = (run: CountedRun): string[] => [
  run.id,
  ...run.dropped
    .filter(({reason}) => reason === 'copy')
    .map(({workout}) => workout.id),
];

/** Any copy's id is enough, so the choice holds whichever copy is kept. */
export function findLeftOut(
  runs: readonly CountedRun[],
  leftOutIds: readonly string[],
): CountedRun[] {
  const ids = new Set(leftOutIds);
  return ids.size === 0
    ? []
    : runs.filter(
        run =>
          ids.has(run.id) ||
          run.dropped.some(({workout}) => ids.has(workout.id)),
      );
}
