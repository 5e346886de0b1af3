/** One history, held by each version of the health source. */
import {createHealthKitSource} from '../../src/lib/health/healthKit/healthKitSource';
import {IDENTIFIERS} from '../../src/lib/health/healthKit/identifiers';
import type {HealthSource} from '../../src/lib/health/HealthSource';
import {createLocalHealth} from '../../src/lib/health/localHealth';
import type {
  BodySample,
  HealthType,
  Instant,
  RoutePoint,
  Run,
} from '../../src/models/health';
import {aRun, at, MINUTE, straightRoute} from '../builders';
import {phone, resetPhone, saveWorkout} from './phone';
import {storedWorkout, uuidOf} from './storedWorkout';

export const OLD = aRun('2019-05-04T09:00', 5, 30, {
  id: uuidOf(1),
  energyKcal: 350,
  hasRoute: true,
});
export const TREADMILL = aRun('2026-12-30T18:00', 0, 20, {
  id: uuidOf(2),
  indoor: true,
});
export const LATEST = aRun('2027-01-05T07:00', 10.2, 53, {
  id: uuidOf(3),
  durationSec: 51 * 60,
  pauses: [{start: at('2027-01-05T07:10'), end: at('2027-01-05T07:12')}],
  energyKcal: 712.5,
  hasRoute: true,
  tempC: 0,
  humidityPct: 64,
  elevGainM: 85,
  avgHr: 151,
});
export const RUNS = [LATEST, OLD, TREADMILL];
export const ROUTES: Record<string, RoutePoint[]> = {
  [OLD.id]: straightRoute(OLD).map(point => ({...point, altM: null})),
  [LATEST.id]: straightRoute(LATEST).map(point => ({...point, speedMps: 3.3})),
};
const beat = (run: Run, minute: number, bpm: number) => {
  const t = run.start + minute * MINUTE;
  return {runId: run.id, t, end: t + 5000, bpm};
};
export const BEATS = [
  beat(LATEST, 2, 150),
  beat(LATEST, 1, 140),
  beat(LATEST, 3, 160),
  beat(OLD, 1, 130),
];
export const BODY: BodySample[] = [
  {id: uuidOf(4), kind: 'weight', t: at('2027-01-02T07:00'), value: 70.4},
  {id: uuidOf(5), kind: 'weight', t: at('2020-01-01T07:00'), value: 74},
  {id: uuidOf(6), kind: 'bodyFat', t: at('2027-01-02T07:00'), value: 14},
];

/** A source that was not asked for access yet, and what the user can do to its store. */
interface Store {
  source: HealthSource;
  refuse(types: readonly HealthType[]): void;
  setFailing(failing: boolean): void;
  shareSince(instant: Instant): void;
  saveRun(run: Run): void;
}

export function localStore(): Store {
  const source = createLocalHealth(
    {
      runs: RUNS,
      bodySamples: BODY,
      birthDate: '1988-03-01',
      routeOf: id => ROUTES[id] ?? [],
      heartRateOf: id => BEATS.filter(sample => sample.runId === id),
    },
    {asked: false},
  );
  return {
    source,
    refuse: types => (source.conditions.refused = types),
    setFailing: failing => (source.conditions.failing = failing),
    shareSince: instant => (source.conditions.sharedSince = instant),
    saveRun: source.saveRun,
  };
}

export function healthKitStore(figuresIn: 'totals' | 'statistics'): Store {
  const inTwoParts = (points: RoutePoint[] = []) => [
    points.slice(0, 9),
    points.slice(9),
  ];
  const stored = (run: Run) =>
    storedWorkout(run, {
      figuresIn,
      routes: run.hasRoute ? inTwoParts(ROUTES[run.id]) : [],
    });
  resetPhone({
    workouts: RUNS.map(stored),
    quantities: [
      {uuid: uuidOf(7), type: IDENTIFIERS.distance, t: LATEST.start, value: 9},
      {uuid: uuidOf(8), type: IDENTIFIERS.energy, t: LATEST.start, value: 1},
      ...BODY.map(({id, kind, t, value}) =>
        kind === 'weight'
          ? {uuid: id, type: IDENTIFIERS.bodyMass, t, value}
          : {uuid: id, type: IDENTIFIERS.bodyFat, t, value: value / 100},
      ),
    ],
    heartRate: [BEATS.map(({t, end, bpm}) => ({start: t, end, bpm}))],
    birthMidnight: new Date(1988, 2, 1),
  });
  return {
    source: createHealthKitSource(),
    refuse: types => (phone.refused = types.map(type => IDENTIFIERS[type])),
    setFailing: failing => (phone.locked = failing),
    shareSince: instant => (phone.sharedSince = instant),
    saveRun: run => saveWorkout(stored(run)),
  };
}
