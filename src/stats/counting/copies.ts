import type {Run} from '../../models/health';
import type {CountedRun} from '../../models/history';
import type {Zone} from '../../models/time';
import {keepBestCopy} from './bestCopy';
import {windowMsOf} from './cleanWorkout';
import {MOST_OF, sortByStart} from './windows';

/** Whether two windows, the second starting `afterMs` later, overlap by more than 80% of both. */
function areCopies(
  firstMs: number,
  secondMs: number,
  afterMs: number,
): boolean {
  const sharedMs = firstMs - afterMs < secondMs ? firstMs - afterMs : secondMs;
  return sharedMs > (firstMs > secondMs ? firstMs : secondMs) * MOST_OF;
}

/** Splits workouts, sorted by start, into the chains of copies among them. */
function chainsIn(workouts: readonly Run[]): Run[][] {
  const chainOf = new Map(workouts.map(workout => [workout, [workout]]));
  workouts.forEach((workout, index) => {
    const windowMs = windowMsOf(workout);
    for (let next = index + 1; next < workouts.length; next++) {
      const later = workouts[next]!;
      const afterMs = later.start - workout.start;
      if (windowMs - afterMs <= windowMs * MOST_OF) {
        break;
      }
      const [chain, other] = [chainOf.get(workout)!, chainOf.get(later)!];
      if (chain !== other && areCopies(windowMs, windowMsOf(later), afterMs)) {
        for (const joining of other) {
          chain.push(joining);
          chainOf.set(joining, chain);
        }
      }
    }
  });
  return [...new Set(chainOf.values())];
}

/**
 * Keeps one run of each chain of copies. Both lists are sorted by start.
 * It goes batch by batch: a batch ends where no later workout can be a copy of one in it.
 */
export function mergeCopies(
  workouts: readonly Run[],
  zone: Zone,
): CountedRun[] {
  const runs: CountedRun[] = [];
  let from = 0;
  let batchEnd = -Infinity;
  // Nearly always each workout of a batch is a copy of the one before, and no search is needed.
  let isOneChain = true;
  let startBefore = 0;
  let windowBeforeMs = 0;
  for (let i = 0, count = workouts.length; i <= count; i++) {
    // One turn past the end, to close the last batch.
    const start = i < count ? workouts[i]!.start : Infinity;
    const windowMs = i < count ? windowMsOf(workouts[i]!) : 0;
    if (start <= batchEnd) {
      isOneChain &&= areCopies(windowBeforeMs, windowMs, start - startBefore);
    } else if (i > 0) {
      const batch = workouts.slice(from, i);
      if (isOneChain) {
        runs.push(keepBestCopy(batch, zone));
      } else {
        sortByStart(
          chainsIn(batch).map(chain => keepBestCopy(chain, zone)),
        ).forEach(run => runs.push(run));
      }
      from = i;
      isOneChain = true;
    }
    const lastCopyStart = start + windowMs - windowMs * MOST_OF;
    batchEnd = lastCopyStart > batchEnd ? lastCopyStart : batchEnd;
    startBefore = start;
    windowBeforeMs = windowMs;
  }
  return runs;
}
