import type {Instant, Pause} from '../models/health';
import type {CountedRun} from '../models/history';
import {firstIndexWhere} from './search';

/** The run's pauses: in order, apart and within the run. One without an end lasts to the run's. */
export function pausesOf(run: CountedRun): Pause[] {
  const clipped = run.pauses
    .map(({start, end}) => ({
      start: Math.max(start, run.start),
      end: Number.isFinite(end) ? Math.min(end, run.end) : run.end,
    }))
    .filter(({start, end}) => end > start)
    .sort((a, b) => a.start - b.start);
  const pauses: Pause[] = [];
  for (const pause of clipped) {
    const before = pauses[pauses.length - 1];
    if (before && pause.start <= before.end) {
      before.end = Math.max(before.end, pause.end);
    } else {
      pauses.push(pause);
    }
  }
  return pauses;
}

/** Reads the run's stopwatch: the seconds since its start, without pauses. */
export function stopwatchOf(run: CountedRun): (instant: Instant) => number {
  const pauses = pausesOf(run);
  const pausedMsBefore = [0];
  pauses.forEach(({start, end}, i) =>
    pausedMsBefore.push(pausedMsBefore[i]! + end - start),
  );
  return instant => {
    const next = firstIndexWhere(pauses, pause => pause.end > instant);
    const shown = Math.min(instant, pauses[next]?.start ?? instant);
    return (shown - run.start - pausedMsBefore[next]!) / 1000;
  };
}
