import type {Split} from '../../models/health';
import {stopwatchOf} from '../activeTime';
import {firstLowest} from '../extremes';
import {averageHeartRate, type HeartSpan} from '../heartRate';
import {millimetres, paceOf} from '../pace';
import {firstIndexWhere} from '../search';
import type {Track} from './track';

const SPLIT_M = 1000;
// A shorter remainder would read 0.00 km, at a pace that is all GPS noise.
const SHORTEST_SPLIT_MM = 10_000;

export interface RunSplits {
  /** Empty when the track is not trusted. */
  splits: Split[];
  /** One of `splits`; never the partial one. */
  fastest: Split | null;
}

/** The kilometres of a track, in active time. */
export function splitsOf(track: Track, heart: readonly HeartSpan[]): RunSplits {
  const {run, times, metres, lengthM, trusted} = track;
  if (!trusted) {
    return {splits: [], fastest: null};
  }
  const stopwatch = stopwatchOf(run);

  function passing(markM: number) {
    const markMm = millimetres(markM);
    const after = Math.min(
      firstIndexWhere(metres, m => millimetres(m) >= markMm),
      metres.length - 1,
    );
    const [from, to] = [times[after - 1]!, times[after]!];
    const beforeM = metres[after - 1]!;
    const share = Math.min(1, (markM - beforeM) / (metres[after]! - beforeM));
    return {
      markM,
      instant: from + (to - from) * share,
      activeSec: stopwatch(from) + (stopwatch(to) - stopwatch(from)) * share,
    };
  }

  const splits: Split[] = [];
  let start = {markM: 0, instant: times[0]!, activeSec: stopwatch(times[0]!)};
  while (millimetres(lengthM - start.markM) >= SHORTEST_SPLIT_MM) {
    const end = passing(Math.min(start.markM + SPLIT_M, lengthM));
    const distanceM = millimetres(end.markM - start.markM) / 1000;
    const durationSec = end.activeSec - start.activeSec;
    splits.push({
      runId: run.id,
      index: splits.length + 1,
      distanceM,
      durationSec,
      paceSecPerKm: paceOf(durationSec, distanceM),
      avgHr: averageHeartRate(heart, start.instant, end.instant),
    });
    start = end;
  }
  const fastest = firstLowest(splits, split =>
    split.distanceM === SPLIT_M ? split.durationSec : null,
  );
  return {splits, fastest};
}
