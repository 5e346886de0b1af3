const FASTEST_SEC_PER_KM = 150;
const SLOWEST_SEC_PER_KM = 1200;
const SHORTEST_SEC = 60;

export const HALF_MARATHON_M = 21_097.5;
export const MARATHON_M = 42_195;

/** Distances are compared at whole millimetres, which hides float noise from unit conversion. */
export const millimetres = (metres: number) => Math.round(metres * 1000);

/** The least distance that is `metres` at whole millimetres, for comparing without rounding. */
export const leastReaching = (metres: number) =>
  (millimetres(metres) - 0.5) / 1000;

const SHORTEST_M = leastReaching(200);

/** Multiplies first, so that round inputs give an exact pace. */
export const paceOf = (durationSec: number, distanceM: number) =>
  (durationSec * 1000) / distanceM;

export const isRunningPace = (secPerKm: number) =>
  secPerKm >= FASTEST_SEC_PER_KM && secPerKm <= SLOWEST_SEC_PER_KM;

export const isTooSlow = (run: {durationSec: number; distanceM: number}) =>
  !(paceOf(run.durationSec, run.distanceM) <= SLOWEST_SEC_PER_KM);

/** The pace of a run that has one; null for any other. */
export function runPace(durationSec: number, distanceM: number): number | null {
  const pace = paceOf(durationSec, distanceM);
  return durationSec >= SHORTEST_SEC &&
    distanceM >= SHORTEST_M &&
    isRunningPace(pace)
    ? pace
    : null;
}
