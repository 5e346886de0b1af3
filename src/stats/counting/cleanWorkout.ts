import type {Run} from '../../models/health';
import type {CountedRun} from '../../models/history';
import type {Zone} from '../../models/time';
import {dayOfWall, wallTimeOf} from '../calendar';
import {runPace} from '../pace';

// Beyond this a value is damage, and sums of such values would reach infinity.
const LARGEST_VALUE = 1e12;
const NOTHING_DROPPED = Object.freeze([]);

export const positive = (value: number | null) =>
  value !== null && value > 0 && value < LARGEST_VALUE ? value : null;

export const finite = (value: number | null) =>
  Number.isFinite(value) ? value : null;

/** The length of the time that a workout is taken to occupy, from its start. */
export function windowMsOf({start, end, durationSec}: Run): number {
  const elapsedMs = end - start;
  if (durationSec > 0 && durationSec < LARGEST_VALUE) {
    const activeMs = durationSec * 1000;
    return elapsedMs >= activeMs && elapsedMs <= 2 * activeMs
      ? elapsedMs
      : activeMs;
  }
  // Never empty, so that a workout of no length still overlaps its copy.
  return positive(elapsedMs) ?? 1;
}

/** A workout with usable numbers and its local day, as it would count by itself. */
export function cleanWorkout(workout: Run, zone: Zone): CountedRun {
  const {start} = workout;
  const elapsedMs = positive(workout.end - start);
  const durationSec = positive(workout.durationSec) ?? (elapsedMs ?? 0) / 1000;
  const distanceM = positive(workout.distanceM) ?? 0;
  const wallStart = wallTimeOf(start, zone);
  // Field by field: a spread that adds fields costs several times as much without a JIT.
  return {
    id: workout.id,
    start,
    end: start + (elapsedMs ?? durationSec * 1000),
    durationSec,
    distanceM,
    energyKcal: positive(workout.energyKcal),
    sourceName: workout.sourceName,
    sourceBundle: workout.sourceBundle,
    hasRoute: workout.hasRoute,
    tempC: finite(workout.tempC),
    humidityPct: positive(workout.humidityPct),
    elevGainM: positive(workout.elevGainM),
    avgHr: positive(workout.avgHr),
    indoor: workout.indoor,
    pauses: workout.pauses,
    windowEnd: start + windowMsOf(workout),
    wallStart,
    day: dayOfWall(wallStart),
    paceSecPerKm: runPace(durationSec, distanceM),
    overlaps: false,
    dropped: NOTHING_DROPPED,
  };
}
