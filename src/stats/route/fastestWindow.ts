import {millimetres} from '../pace';
import {firstIndexWhere} from '../search';
import type {Track} from './track';

// Keeps float noise from pushing a window's end past a stop, or off the track.
const SLACK_M = 1e-6;

/** The least elapsed seconds in which the track covers the distance; null if it is too short. */
export function fastestWindowSec(
  track: Track,
  distanceM: number,
): number | null {
  const {times, metres, lengthM} = track;
  if (millimetres(lengthM) < millimetres(distanceM)) {
    return null;
  }
  const windowM = Math.min(distanceM, lengthM) - SLACK_M;
  const count = metres.length;
  let bestMs = Infinity;

  // The window slides along. Between two points its time changes evenly, so
  // only the places where one of its ends meets a point can be the fastest.
  let tail = 0;
  let tailM = 0;
  let tailAt = times[0]!;
  let head = firstIndexWhere(metres, m => m >= windowM);
  let beforeAt = times[head - 1]!;
  for (; head < count; head++) {
    const headAt = times[head]!;
    const startM = metres[head]! - windowM;
    // Only a window that starts after this can be faster; the others need no interpolating.
    const contenderAt = beforeAt - bestMs;
    while (tailM <= startM) {
      if (tailAt > contenderAt) {
        const share = (startM - tailM) / (metres[head]! - metres[head - 1]!);
        const ms = headAt - (headAt - beforeAt) * share - tailAt;
        bestMs = ms < bestMs ? ms : bestMs;
      }
      tailM = metres[++tail]!;
      tailAt = times[tail]!;
    }
    if (tailAt > contenderAt) {
      const share = (tailM - startM) / (tailM - metres[tail - 1]!);
      const ms = headAt - tailAt + (tailAt - times[tail - 1]!) * share;
      bestMs = ms < bestMs ? ms : bestMs;
    }
    beforeAt = headAt;
  }
  return bestMs / 1000;
}
