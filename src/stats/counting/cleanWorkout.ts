import type {Run} from '../../models/health';
import type {CountedRun} from '../../models/history';
import type {Zone} from '../../models/time';
import {dayOfWall, wallTimeOf} from '../calendar';
import {runPace} from '../pace';

// Beyond this a value is damage, and sums of such values would reach infinity.
const LARGEST_VALUE = 1e12;
const NOTHING_DROPPED = Object.freeze([]);

const positive = (value: number | null) =>
  value !== null && value > 0 && value < LARGEST_VALUE ? value : null;

/** A copy of the workout with usable numbers, its window and its local day. */
export function cleanWorkout(workout: Run, zone: Zone): CountedRun {
  const {start, tempC} = workout;
  const elapsedMs = positive(workout.end - start) ?? 0;
  const durationSec = positive(workout.durationSec) ?? elapsedMs / 1000;
  const activeMs = durationSec * 1000;
  const distanceM = positive(workout.distanceM) ?? 0;
  const wallStart = wallTimeOf(start, zone);
  const endIsCredible = elapsedMs >= activeMs && elapsedMs <= 2 * activeMs;
  // Field by field: a spread costs several times as much without a JIT.
  return {
    id: workout.id,
    start,
    end: start + (elapsedMs || activeMs),
    durationSec,
    distanceM,
    energyKcal: positive(workout.energyKcal),
    sourceName: workout.sourceName,
    sourceBundle: workout.sourceBundle,
    hasRoute: workout.hasRoute,
    tempC: Number.isFinite(tempC) ? tempC : null,
    humidityPct: positive(workout.humidityPct),
    elevGainM: positive(workout.elevGainM),
    avgHr: positive(workout.avgHr),
    indoor: workout.indoor,
    pauses: workout.pauses,
    // Never empty, so that a workout of no length still overlaps its copy.
    windowEnd: start + ((endIsCredible ? elapsedMs : activeMs) || 1),
    wallStart,
    day: dayOfWall(wallStart),
    paceSecPerKm: runPace(durationSec, distanceM),
    overlaps: false,
    dropped: NOTHING_DROPPED,
  };
}
