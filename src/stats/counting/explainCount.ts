import type {Run} from '../../models/health';
import type {CountedRun, DroppedWorkout, History} from '../../models/history';

export interface Copy extends DroppedWorkout {
  /** The run that it was dropped for; the first, where there are several. */
  kept: CountedRun;
}

export interface CountExplanation {
  copies: Copy[];
  overlapping: CountedRun[];
  withoutPace: CountedRun[];
}

/** Every workout is a counted run, a left-out run or one of these copies. Oldest first. */
export function explainCount({runs, leftOut}: History): CountExplanation {
  const copies: Copy[] = [];
  // A plain copy has one run; any other workout can be dropped for several.
  const listed = new Set<Run>();
  runs.concat(leftOut).forEach(kept =>
    kept.dropped.forEach(({workout, reason}) => {
      if (reason === 'copy' || (!listed.has(workout) && listed.add(workout))) {
        copies.push({workout, reason, kept});
      }
    }),
  );
  return {
    copies: copies.sort((a, b) => a.workout.start - b.workout.start),
    overlapping: runs.filter(run => run.overlaps),
    withoutPace: runs.filter(run => run.paceSecPerKm === null),
  };
}
