import type {BodyKind, BodySample} from '../models/health';
import type {Day, DayRange, Moment, Zone} from '../models/time';
import {lastDays, localDayOf} from './calendar';
import {firstHighest, firstLowest, thousandths} from './extremes';
import {firstIndexWhere} from './search';

const WINDOW_DAYS = 7;
/** Grams, or thousandths of a percentage point. */
const STABLE_WITHIN = 300;
const PLAUSIBLE: Record<BodyKind, {lowest: number; highest: number}> = {
  weight: {lowest: 20, highest: 400},
  bodyFat: {lowest: 2, highest: 75},
};

interface DailyMean {
  day: Day;
  mean: number;
}

export interface BodyDay extends DailyMean {
  /** The mean of the daily means of this day and the six before. */
  movingAverage: number;
}

export type BodyTrend =
  /** `change` is in kg or percentage points. */
  | {direction: 'rising' | 'falling' | 'stable'; change: number}
  /** The last 7 days, or else the 7 before them, have no sample. */
  | {direction: null; missing: 'lastWeek' | 'weekBefore'};

export interface BodyFigures {
  /** The latest sample. */
  current: BodySample;
  /** The days that have a sample, oldest first. */
  days: BodyDay[];
  trend: BodyTrend;
  lowest: BodySample;
  highest: BodySample;
}

function dailyMeans(samples: BodySample[], zone: Zone): DailyMean[] {
  const sums = new Map<Day, {sum: number; count: number}>();
  for (let i = 0; i < samples.length; i++) {
    const {t, value} = samples[i]!;
    const day = localDayOf(t, zone);
    const before = sums.get(day);
    sums.set(day, {
      sum: (before?.sum ?? 0) + value,
      count: (before?.count ?? 0) + 1,
    });
  }
  return Array.from(sums, ([day, {sum, count}]) => ({
    day,
    mean: sum / count,
  })).sort((a, b) => a.day - b.day);
}

function meanIn(days: DailyMean[], range: DayRange): number | null {
  const from = firstIndexWhere(days, ({day}) => day >= range.first);
  let to = from;
  let sum = 0;
  for (; to < days.length && days[to]!.day <= range.last; to++) {
    sum += days[to]!.mean;
  }
  return to > from ? sum / (to - from) : null;
}

function trendOf(days: DailyMean[], today: Day): BodyTrend {
  const recent = meanIn(days, lastDays(WINDOW_DAYS, today));
  const before = meanIn(days, lastDays(WINDOW_DAYS, today - WINDOW_DAYS));
  if (recent === null || before === null) {
    return {
      direction: null,
      missing: recent === null ? 'lastWeek' : 'weekBefore',
    };
  }
  const change = thousandths(recent) - thousandths(before);
  const moving = change > 0 ? 'rising' : 'falling';
  return {
    direction: Math.abs(change) <= STABLE_WITHIN ? 'stable' : moving,
    change: change / 1000,
  };
}

/** Takes samples in any order. Null when none of that kind is plausible and in the past. */
export function bodyFigures(
  samples: readonly BodySample[],
  kind: BodyKind,
  now: Moment,
): BodyFigures | null {
  const {lowest, highest} = PLAUSIBLE[kind];
  const usable = samples
    .filter(sample => sample.kind === kind)
    .filter(({value}) => value >= lowest && value <= highest)
    .filter(({t}) => t > 0 && t <= now.instant)
    .sort((a, b) => a.t - b.t || (a.id < b.id ? -1 : 1));
  const current = usable[usable.length - 1];
  if (!current) {
    return null;
  }
  const days = dailyMeans(usable, now.zone);
  return {
    current,
    days: days.map(({day, mean}) => ({
      day,
      mean,
      movingAverage: meanIn(days, lastDays(WINDOW_DAYS, day))!,
    })),
    trend: trendOf(days, now.today),
    lowest: firstLowest(usable, sample => sample.value)!,
    highest: firstHighest(usable, sample => sample.value)!,
  };
}
