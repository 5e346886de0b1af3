/** Milliseconds since 1970 UTC. */
export type Instant = number;

export interface Pause {
  start: Instant;
  end: Instant;
}

/** A running workout as the store holds it: its numbers may be missing or absurd. */
export interface Run {
  id: string;
  start: Instant;
  end: Instant;
  /** Active time, without pauses. */
  durationSec: number;
  distanceM: number;
  energyKcal: number | null;
  sourceName: string;
  sourceBundle: string;
  hasRoute: boolean;
  tempC: number | null;
  humidityPct: number | null;
  elevGainM: number | null;
  avgHr: number | null;
  indoor: boolean;
  /** In order, and not overlapping. */
  pauses: readonly Pause[];
}

export interface RoutePoint {
  runId: string;
  t: Instant;
  lat: number;
  lon: number;
  altM: number | null;
  speedMps: number | null;
}

export interface Split {
  runId: string;
  /** Counts from 1. */
  index: number;
  distanceM: number;
  durationSec: number;
  paceSecPerKm: number;
  avgHr: number | null;
}

export interface HrSample {
  runId: string;
  t: Instant;
  end: Instant;
  bpm: number;
}

export type BodyKind = 'weight' | 'bodyFat';

export interface BodySample {
  id: string;
  kind: BodyKind;
  t: Instant;
  /** Kilograms, or percent from 0 to 100. */
  value: number;
}

export const HEALTH_TYPES = [
  'workouts',
  'routes',
  'distance',
  'heartRate',
  'energy',
  'bodyMass',
  'bodyFat',
  'birthDate',
] as const;

export type HealthType = (typeof HEALTH_TYPES)[number];

/** HealthKit hides a refusal, so `denied` only means that nothing is readable. */
export type Access = Record<HealthType, 'granted' | 'denied'>;
