import type {Run} from '../../models/health';
import type {CountedRun, DroppedWorkout} from '../../models/history';
import type {Zone} from '../../models/time';
import {isTooSlow, millimetres, runPace} from '../pace';
import {cleanWorkout, finite, positive} from './cleanWorkout';

/** Whether `metres` is at least 90% of `wholeM`. */
export const holdsMostOf = (metres: number, wholeM: number) =>
  millimetres(metres) * 10 >= millimetres(wholeM) * 9;

const metresOf = (copy: Run) => positive(copy.distanceM) ?? 0;

/** Positive when `b` is the better copy. `+flag` makes a boolean comparable. */
const compareCopies = (a: Run, b: Run, longestM: number) =>
  +b.hasRoute - +a.hasRoute ||
  +holdsMostOf(metresOf(b), longestM) - +holdsMostOf(metresOf(a), longestM) ||
  +(positive(b.energyKcal) !== null) - +(positive(a.energyKcal) !== null) ||
  +(finite(b.tempC) !== null) - +(finite(a.tempC) !== null) ||
  a.start - b.start ||
  millimetres(metresOf(a)) - millimetres(metresOf(b)) ||
  (positive(a.energyKcal) ?? 0) - (positive(b.energyKcal) ?? 0) ||
  (a.id < b.id ? -1 : 1);

function bestFirst(copies: Run[]): Run[] {
  const a = copies[0]!;
  const b = copies[1]!;
  // The usual group, a watch's run and one copy, is not worth a sort.
  if (copies.length === 2 && a.hasRoute !== b.hasRoute) {
    return a.hasRoute ? copies : copies.reverse();
  }
  const longestM = copies.reduce(
    (most, copy) => Math.max(most, metresOf(copy)),
    0,
  );
  return copies.sort((one, other) => compareCopies(one, other, longestM));
}

/** The run that a workout and its copies count as. */
export function keepBestCopy(group: Run[], zone: Zone): CountedRun {
  if (group.length === 1) {
    return cleanWorkout(group[0]!, zone);
  }
  const copies = bestFirst(group);
  const kept = cleanWorkout(copies[0]!, zone);
  const dropped = new Array<DroppedWorkout>(copies.length - 1);
  let needsDistance = kept.paceSecPerKm === null && isTooSlow(kept);
  for (let i = 1; i < copies.length; i++) {
    const workout = copies[i]!;
    if (needsDistance && !isTooSlow(cleanWorkout(workout, zone))) {
      kept.distanceM = workout.distanceM;
      kept.paceSecPerKm = runPace(kept.durationSec, kept.distanceM);
      needsDistance = false;
    }
    kept.energyKcal ??= positive(workout.energyKcal);
    kept.avgHr ??= positive(workout.avgHr);
    kept.tempC ??= finite(workout.tempC);
    kept.humidityPct ??= positive(workout.humidityPct);
    dropped[i - 1] = {workout, reason: 'copy'};
  }
  kept.dropped = dropped;
  return kept;
}
