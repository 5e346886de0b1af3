import type {CountedRun, DroppedWorkout} from '../../models/history';
import {isTooSlow, millimetres, runPace} from '../pace';
import {liesMostlyIn, sortByStart, startSlackMs} from './windows';

/** Whether `metres` is at least 90% of `wholeM`. */
export const holdsMostOf = (metres: number, wholeM: number) =>
  millimetres(metres) * 10 >= millimetres(wholeM) * 9;

/** Positive when `b` is the better copy. `+flag` makes a boolean comparable. */
const compareCopies = (a: CountedRun, b: CountedRun, longestM: number) =>
  +b.hasRoute - +a.hasRoute ||
  +holdsMostOf(b.distanceM, longestM) - +holdsMostOf(a.distanceM, longestM) ||
  +(b.energyKcal !== null) - +(a.energyKcal !== null) ||
  +(b.tempC !== null) - +(a.tempC !== null) ||
  a.start - b.start ||
  millimetres(a.distanceM) - millimetres(b.distanceM) ||
  (a.energyKcal ?? 0) - (b.energyKcal ?? 0) ||
  (a.id < b.id ? -1 : 1);

function keepBestCopy(group: CountedRun[]): CountedRun {
  let longestM = 0;
  for (let i = 0; i < group.length; i++) {
    longestM = Math.max(longestM, group[i]!.distanceM);
  }
  group.sort((a, b) => compareCopies(a, b, longestM));

  const kept = group[0]!;
  const dropped: DroppedWorkout[] = [];
  let needsDistance = isTooSlow(kept);
  for (let i = 1; i < group.length; i++) {
    const copy = group[i]!;
    if (needsDistance && !isTooSlow(copy)) {
      kept.distanceM = copy.distanceM;
      kept.paceSecPerKm = runPace(kept.durationSec, kept.distanceM);
      needsDistance = false;
    }
    kept.energyKcal ??= copy.energyKcal;
    kept.avgHr ??= copy.avgHr;
    kept.tempC ??= copy.tempC;
    kept.humidityPct ??= copy.humidityPct;
    dropped.push({workout: copy, reason: 'copy'});
  }
  kept.dropped = dropped;
  return kept;
}

/** Keeps one run of each chain of copies. Takes and gives runs sorted by start. */
export function mergeCopies(workouts: readonly CountedRun[]): CountedRun[] {
  const groupAt = new Array<CountedRun[] | null>(workouts.length).fill(null);
  const leaderAt = new Int32Array(workouts.length).fill(-1);
  const leaderOf = (index: number) => {
    while (leaderAt[index]! >= 0) {
      index = leaderAt[index]!;
    }
    return index;
  };

  for (let i = 0; i < workouts.length; i++) {
    const run = workouts[i]!;
    const latestStart = run.start + startSlackMs(run);
    for (let j = i + 1; j < workouts.length; j++) {
      const other = workouts[j]!;
      if (other.start > latestStart) {
        break;
      }
      if (liesMostlyIn(run, other) && liesMostlyIn(other, run)) {
        const leader = leaderOf(i);
        const joining = leaderOf(j);
        if (leader !== joining) {
          leaderAt[joining] = leader;
        }
      }
    }
  }

  for (let i = 0; i < workouts.length; i++) {
    if (leaderAt[i]! >= 0) {
      const leader = leaderOf(i);
      (groupAt[leader] ??= [workouts[leader]!]).push(workouts[i]!);
    }
  }

  const runs: CountedRun[] = [];
  for (let i = 0; i < workouts.length; i++) {
    if (leaderAt[i]! < 0) {
      const group = groupAt[i];
      runs.push(group ? keepBestCopy(group) : workouts[i]!);
    }
  }
  return sortByStart(runs);
}
