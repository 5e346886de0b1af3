import type {Frame, Point} from './geometry';

/** Each series is one SVG path, however many points it has. */
export type Series = {color: string; opacity?: number} & (
  | {shape: 'bars'; points: readonly (Point & {width: number})[]}
  | {shape: 'line'; points: readonly Point[]; width?: number; dash?: string}
  | {shape: 'area' | 'triangles'; points: readonly Point[]}
  | {shape: 'dots'; points: readonly Point[]; width?: number}
  /** Level strokes, each centred on its point. */
  | {shape: 'levels'; points: readonly (Point & {width: number})[]}
);

const WIDEST_BAR = 28;
const round = (value: number) => Math.round(value * 10) / 10;

function bar(x: number, top: number, bottom: number, slot: number): string {
  const width = Math.min(WIDEST_BAR, Math.max(1, slot * 0.7));
  const height = Math.max(2, bottom - top);
  const r = round(Math.min(5, width / 2, height));
  const side = round(height - r);
  return `M${round(x - width / 2)} ${bottom}v${-side}q0 ${-r} ${r} ${-r}h${round(width - 2 * r)}q${r} 0 ${r} ${r}v${side}z`;
}

export function pathOf(series: Series, {toX, toY, bottom}: Frame): string {
  const at = ({x, y}: Point) => `${round(toX(x))} ${round(toY(y))}`;
  const span = ({x, width}: Point & {width: number}) =>
    [toX(x - width / 2), toX(x + width / 2)] as const;
  const through = () => `M${series.points.map(at).join('L')}`;

  switch (series.shape) {
    case 'bars':
      return series.points
        .filter(({y}) => y > 0)
        .map(point =>
          bar(
            toX(point.x),
            toY(point.y),
            bottom,
            span(point)[1] - span(point)[0],
          ),
        )
        .join('');
    case 'levels':
      return series.points
        .map(
          point =>
            `M${round(span(point)[0])} ${round(toY(point.y))}H${round(span(point)[1])}`,
        )
        .join('');
    case 'line':
      // The closing step makes a single point visible.
      return `${through()}h0.01`;
    case 'area':
      return `${through()}V${bottom}H${toX(series.points[0]!.x)}z`;
    case 'triangles':
      return series.points.map(point => `M${at(point)}m0 -5l5 9h-10z`).join('');
    case 'dots': {
      // Dots on the same pixel are drawn once.
      const cells = new Set<number>();
      series.points.forEach(({x, y}) =>
        cells.add(Math.round(toX(x)) * 1000 + Math.round(toY(y))),
      );
      return [...cells]
        .map(cell => `M${Math.floor(cell / 1000)} ${cell % 1000}h0.01`)
        .join('');
    }
  }
}

export function paintOf(series: Series) {
  const {shape, color, opacity} = series;
  if (shape === 'bars' || shape === 'area' || shape === 'triangles') {
    return {fill: color, opacity};
  }
  return {
    fill: 'none',
    opacity,
    stroke: color,
    strokeWidth:
      ('width' in series && series.width) || (shape === 'dots' ? 7 : 2.5),
    strokeDasharray: 'dash' in series ? series.dash : undefined,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
}
