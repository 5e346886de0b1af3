import type {Axis, Tick} from './axes';

export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  fontSize: number;
  /** From the axes' units to points, held within the plot. */
  toX(value: number): number;
  toY(value: number): number;
}

// Rubik's digits are about this wide, in ems.
const CHARACTER_EM = 0.62;
const EDGE = 8;

export const labelWidth = (label: string, fontSize: number) =>
  label.length * fontSize * CHARACTER_EM;

const widestOf = (ticks: Tick[], fontSize: number) =>
  Math.max(0, ...ticks.map(({label}) => labelWidth(label, fontSize)));

const scale =
  ({from, to}: Axis, start: number, end: number) =>
  (value: number) =>
    start +
    Math.min(1, Math.max(0, (value - from) / (to - from || 1))) * (end - start);

export function frameOf(
  x: Axis,
  y: Axis,
  width: number,
  height: number,
  fontSize: number,
): Frame {
  const left = widestOf(y.ticks, fontSize) + EDGE;
  const right = width - EDGE;
  const top = Math.max(EDGE, fontSize / 1.5);
  const bottom = height - fontSize - EDGE - 4;
  return {
    width,
    height,
    left,
    right,
    top,
    bottom,
    fontSize,
    toX: scale(x, left, right),
    toY: scale(y, bottom, top),
  };
}

/** Every nth tick, so that no two labels touch. */
export function ticksThatFit({ticks}: Axis, frame: Frame): Tick[] {
  const [first, second] = ticks;
  if (!first || !second) {
    return ticks;
  }
  const apart = frame.toX(second.at) - frame.toX(first.at);
  const every = Math.ceil(
    (widestOf(ticks, frame.fontSize) + EDGE) / Math.max(apart, 1),
  );
  return ticks.filter((_, index) => index % every === 0);
}

/** The point nearest to a touch. Without `y`, nearest from left to right. */
export function nearestIndex(
  points: readonly Point[],
  frame: Frame,
  x: number,
  y?: number,
): number {
  let nearest = 0;
  let least = Infinity;
  points.forEach((point, index) => {
    const down = y === undefined ? 0 : frame.toY(point.y) - y;
    const away = (frame.toX(point.x) - x) ** 2 + down ** 2;
    if (away < least) {
      least = away;
      nearest = index;
    }
  });
  return nearest;
}
