import {zoneNamed} from '../src/lib/clock/zone';
import type {RoutePoint, Run} from '../src/models/health';
import {instantOf, momentAt} from '../src/stats/calendar';
import {countRuns} from '../src/stats/counting/countRuns';

export const BERLIN = zoneNamed('Europe/Berlin');
export const MINUTE = 60_000;

/** The instant of a wall-clock time such as 2027-01-06T20:00. */
export const at = (local: string, zone = BERLIN) =>
  instantOf(Date.parse(`${local}Z`), zone);

export const momentOf = (local: string, zone = BERLIN) =>
  momentAt(at(local, zone), zone);

let serial = 0;

/** A run of `km` in `minutes` (5:00 /km unless given), from a Berlin time or an instant. */
export function aRun(
  when: string | number,
  km: number,
  minutes = km * 5,
  rest: Partial<Run> = {},
): Run {
  const start = typeof when === 'string' ? at(when) : when;
  return {
    id: `run-${String(++serial).padStart(6, '0')}`,
    start,
    end: start + minutes * MINUTE,
    durationSec: minutes * 60,
    distanceM: km * 1000,
    energyKcal: null,
    sourceName: 'Watch',
    sourceBundle: 'example.watch',
    hasRoute: false,
    tempC: null,
    humidityPct: null,
    elevGainM: null,
    avgHr: null,
    indoor: false,
    pauses: [],
    ...rest,
  };
}

/** The counted runs, long after the last one. */
export const counted = (workouts: Run[], zone = BERLIN) =>
  countRuns(workouts, Date.UTC(2100, 0, 1), zone).runs;

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

/** A route due north at an even pace, with a point about every `stepSec`. */
export function straightRoute(
  run: Run,
  lengthM = run.distanceM,
  stepSec = 5,
): RoutePoint[] {
  const steps = Math.ceil((run.end - run.start) / 1000 / stepSec);
  return Array.from({length: steps + 1}, (_, i) => ({
    runId: run.id,
    t: run.start + ((run.end - run.start) * i) / steps,
    lat: 52 + (lengthM * i) / steps / METRES_PER_DEGREE,
    lon: 13,
    altM: 40,
    speedMps: null,
  }));
}
