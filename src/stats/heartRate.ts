import type {HrSample, Instant} from '../models/health';
import type {CountedRun} from '../models/history';
import type {Day, IsoDate} from '../models/time';
import {pausesOf} from './activeTime';
import {dayOfIso, isoOfDay, yearOf} from './calendar';
import {firstIndexWhere} from './search';

export const MAX_HR_LIMITS = {lowest: 120, highest: 230} as const;
const DEFAULT_MAX_BPM = 190;
const OLDEST_AGE = 120;
const ZONE_PERCENTS = [50, 60, 70, 80, 90];
const LOWEST_BPM = 25;
const HIGHEST_BPM = 250;
const HOLD_MS = 60_000;
const MOST_LINE_POINTS = 200;
const SHORTEST_LINE_STEP_MS = 5000;

export interface MaxHeartRate {
  bpm: number;
  source: 'override' | 'age' | 'default';
}

export interface HeartZone {
  /** From 1 to 5. */
  zone: number;
  /** Included. */
  fromBpm: number;
  /** Belongs to the next zone. Zone 5 also takes everything above its own. */
  toBpm: number;
}

export interface ZoneTimes {
  /** `share` is of `totalSec`, from 0 to 1. */
  zones: (HeartZone & {seconds: number; share: number})[];
  /** Under zone 1. */
  belowSec: number;
  /** All active time with a known heart rate. */
  totalSec: number;
}

/** Active time during which one heart rate holds. */
export interface HeartSpan {
  from: Instant;
  to: Instant;
  bpm: number;
}

export interface HeartPoint {
  /** Since the run's start, pauses included. */
  elapsedSec: number;
  bpm: number;
}

export const isMaxHrAllowed = (bpm: number) =>
  Number.isInteger(bpm) &&
  bpm >= MAX_HR_LIMITS.lowest &&
  bpm <= MAX_HR_LIMITS.highest;

function ageOn(day: Day, birthDate: IsoDate): number {
  const hadBirthday = isoOfDay(day).slice(5) >= birthDate.slice(5);
  return yearOf(day) - yearOf(dayOfIso(birthDate)) - (hadBirthday ? 0 : 1);
}

export function maxHeartRate(
  override: number | null,
  birthDate: IsoDate | null,
  day: Day,
): MaxHeartRate {
  if (override !== null && isMaxHrAllowed(override)) {
    return {bpm: override, source: 'override'};
  }
  const age = birthDate ? ageOn(day, birthDate) : NaN;
  return age >= 0 && age <= OLDEST_AGE
    ? {bpm: 220 - age, source: 'age'}
    : {bpm: DEFAULT_MAX_BPM, source: 'default'};
}

function zonesOf(maxBpm: number): HeartZone[] {
  // Rounded up: the first whole beat that is inside the zone.
  const edge = (percent: number) => Math.ceil((maxBpm * percent) / 100);
  return ZONE_PERCENTS.map((percent, i) => ({
    zone: i + 1,
    fromBpm: edge(percent),
    toBpm: edge(percent + 10),
  }));
}

/** How long each sample holds, by start. These can still overlap. */
function holdsOf(samples: readonly HrSample[]): HeartSpan[] {
  const holds = samples
    .filter(
      ({t, bpm}) =>
        Number.isFinite(t) && bpm >= LOWEST_BPM && bpm <= HIGHEST_BPM,
    )
    .map(({t, end, bpm}) => ({
      from: t,
      to: end > t && end < Infinity ? end : t,
      bpm,
    }))
    .sort((a, b) => a.from - b.from || b.to - a.to || a.bpm - b.bpm);
  for (let i = 0; i < holds.length; i++) {
    const hold = holds[i]!;
    const nextFrom = holds[i + 1]?.from ?? Infinity;
    hold.to = Math.max(hold.to, Math.min(nextFrom, hold.to + HOLD_MS));
  }
  return holds;
}

/**
 * The heart rate over the run's active time, in order and without overlap.
 * Where samples overlap, the one that began last counts.
 */
export function heartSpansOf(
  run: CountedRun,
  samples: readonly HrSample[],
): HeartSpan[] {
  const holds = holdsOf(samples);
  const pauses = pausesOf(run);
  const spans: HeartSpan[] = [];
  const begun: HeartSpan[] = [];
  let nextHold = 0;
  let nextPause = 0;
  for (let from = run.start, to = from; from < run.end; from = to) {
    const pause = pauses[nextPause];
    if (pause && pause.start <= from) {
      to = pause.end;
      nextPause++;
      continue;
    }
    while (nextHold < holds.length && holds[nextHold]!.from <= from) {
      begun.push(holds[nextHold++]!);
    }
    while (begun.length > 0 && begun[begun.length - 1]!.to <= from) {
      begun.pop();
    }
    const current = begun[begun.length - 1];
    to = Math.min(
      pause?.start ?? run.end,
      holds[nextHold]?.from ?? Infinity,
      current?.to ?? Infinity,
    );
    if (current) {
      spans.push({from, to, bpm: current.bpm});
    }
  }
  return spans;
}

export function timeInZones(
  spans: readonly HeartSpan[],
  maxBpm: number,
): ZoneTimes {
  const zones = zonesOf(maxBpm);
  // The first place is for the time under zone 1.
  const msIn = new Float64Array(zones.length + 1);
  let totalMs = 0;
  for (let i = 0; i < spans.length; i++) {
    const {from, to, bpm} = spans[i]!;
    let zone = 0;
    while (zone < zones.length && bpm >= zones[zone]!.fromBpm) {
      zone++;
    }
    msIn[zone]! += to - from;
    totalMs += to - from;
  }
  return {
    zones: zones.map(zone => ({
      ...zone,
      seconds: msIn[zone.zone]! / 1000,
      share: totalMs > 0 ? msIn[zone.zone]! / totalMs : 0,
    })),
    belowSec: msIn[0]! / 1000,
    totalSec: totalMs / 1000,
  };
}

/** Weighted by time; over the whole run unless told. Null where no heart rate is known. */
export function averageHeartRate(
  spans: readonly HeartSpan[],
  from: Instant = -Infinity,
  to: Instant = Infinity,
): number | null {
  let totalMs = 0;
  let weighted = 0;
  let i = firstIndexWhere(spans, span => span.to > from);
  for (; i < spans.length && spans[i]!.from < to; i++) {
    const span = spans[i]!;
    const ms = Math.min(span.to, to) - Math.max(span.from, from);
    totalMs += ms;
    weighted += ms * span.bpm;
  }
  return totalMs > 0 ? weighted / totalMs : null;
}

/** Averages over even steps of time. A step with no heart rate has no point. */
export function heartRateLine(
  run: CountedRun,
  spans: readonly HeartSpan[],
): HeartPoint[] {
  const start = spans[0]?.from ?? 0;
  const lengthMs = (spans[spans.length - 1]?.to ?? 0) - start;
  const steps = Math.min(
    MOST_LINE_POINTS,
    Math.ceil(lengthMs / SHORTEST_LINE_STEP_MS),
  );
  const stepMs = lengthMs / steps;
  return Array.from({length: steps}, (_, i) => start + i * stepMs).flatMap(
    from => {
      const bpm = averageHeartRate(spans, from, from + stepMs);
      const elapsedSec = (from + stepMs / 2 - run.start) / 1000;
      return bpm === null ? [] : [{elapsedSec, bpm}];
    },
  );
}
