import {clockText} from '../../i18n/quantities';

export interface Tick {
  at: number;
  label: string;
}

/** `from` is drawn at the left or the bottom, and may be the larger value. */
export interface Axis {
  from: number;
  to: number;
  ticks: Tick[];
}

const MOST_STEPS = 5;
const PACE_STEPS_SEC = [5, 10, 15, 30, 60, 120, 300];

function steppedAxis(
  low: number,
  high: number,
  step: number,
  label: (value: number) => string,
): Axis {
  const first = Math.floor(low / step);
  const last = Math.max(Math.ceil(high / step), first + 1);
  const ticks = Array.from(
    {length: last - first + 1},
    (_, i) => (first + i) * step,
  );
  return {
    from: first * step,
    to: last * step,
    ticks: ticks.map(at => ({at, label: label(at)})),
  };
}

/** Covers `low` to `high` in steps of 1, 2 or 5 times a power of ten. */
export function numberAxis(
  low: number,
  high: number,
  label: (value: number) => string,
  leastStep = 1,
): Axis {
  const rough = Math.max((high - low) / MOST_STEPS, leastStep);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step =
    [1, 2, 5].map(factor => factor * power).find(size => size >= rough) ??
    10 * power;
  return steppedAxis(low, high, step, label);
}

/** Faster is higher. */
export function paceAxis(fastest: number, slowest: number): Axis {
  const [low, high] = [fastest - 5, slowest + 5];
  const step =
    PACE_STEPS_SEC.find(size => (high - low) / size <= MOST_STEPS) ?? 600;
  const {from, to, ticks} = steppedAxis(low, high, step, clockText);
  return {from: to, to: from, ticks};
}

/** The least and greatest value. A spread would overflow the stack on long histories. */
export const extent = (values: readonly number[]): [number, number] => [
  values.reduce((least, value) => Math.min(least, value), Infinity),
  values.reduce((most, value) => Math.max(most, value), -Infinity),
];

/** As `extent`, but without the few values that would squeeze all others into a corner. */
export function extentWithoutOutliers(
  values: readonly number[],
  leastMargin: number,
): [number, number] {
  const sorted = Float64Array.from(values).sort();
  const share = (part: number) =>
    sorted[Math.round((sorted.length - 1) * part)]!;
  const [low, high] = [share(0.1), share(0.9)];
  const margin = Math.max(leastMargin, high - low);
  return extent(
    values.filter(value => value >= low - margin && value <= high + margin),
  );
}
