import type {RoutePoint, Run} from '../src/models/health';
import {aRun, at, counted} from './builders';

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;
export const START = at('2026-06-01T07:00');

/** Metres covered, seconds taken and metres climbed, all evenly. */
export type Leg = [metres: number, seconds: number, climbM?: number];

/** A counted run from START, and its route east along the equator. */
export function runAlong(
  legs: Leg[],
  {
    stepSec = 5,
    fromLon = 0,
    ...rest
  }: Partial<Run> & {stepSec?: number; fromLon?: number} = {},
) {
  const points: RoutePoint[] = [];
  let [metres, seconds, height] = [0, 0, 100];
  const mark = (atM: number, atSec: number, altM: number) => {
    const lon = fromLon + atM / METRES_PER_DEGREE;
    points.push({
      runId: 'run',
      t: START + atSec * 1000,
      lat: 0,
      lon: lon > 180 ? lon - 360 : lon,
      altM,
      speedMps: null,
    });
  };
  mark(metres, seconds, height);
  for (const [legM, legSec, climbM = 0] of legs) {
    const steps = Math.ceil(legSec / stepSec);
    for (let i = 1; i <= steps; i++) {
      mark(
        metres + (legM * i) / steps,
        seconds + (legSec * i) / steps,
        height + (climbM * i) / steps,
      );
    }
    metres += legM;
    seconds += legSec;
    height += climbM;
  }
  const workout = aRun(START, metres / 1000, seconds / 60, {
    end: START + seconds * 1000,
    hasRoute: true,
    ...rest,
  });
  return {run: counted([workout])[0]!, points};
}

/** A pause, in seconds from START. */
export const pauseAt = (fromSec: number, toSec: number) => ({
  start: START + fromSec * 1000,
  end: START + toSec * 1000,
});

export const movedNorth = (point: RoutePoint, metres: number) => ({
  ...point,
  lat: point.lat + metres / METRES_PER_DEGREE,
});
