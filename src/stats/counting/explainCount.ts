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
  const copies = new Map<Run, Copy>();
  for (const kept of [...runs, ...leftOut]) {
    for (const {workout, reason} of kept.dropped) {
      if (!copies.has(workout)) {
        copies.set(workout, {workout, reason, kept});
      }
    }
  }
  return {
    copies: [...copies.values()].sort(
      (a, b) => a.workout.start - b.workout.start,
    ),
    overlapping: runs.filter(run => run.overlaps),
    withoutPace: runs.filter(run => run.paceSecPerKm === null),
  };
}
