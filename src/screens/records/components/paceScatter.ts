import {
  extent,
  extentWithoutOutliers,
  numberAxis,
  paceAxis,
} from '../../../components/charts/axes';
import type {ChartModel} from '../../../components/charts/Chart';
import type {LegendEntry} from '../../../components/charts/Legend';
import {inline, spokenRun} from '../../../i18n/phrases';
import type {Texts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import {MARATHON_M} from '../../../stats/pace';
import type {DistanceBand} from '../../../stats/paceBands';
import type {Palette} from '../../../themes/palette';

const PACE_MARGIN_SEC = 60;
const LEAST_DISTANCE_STEP_M = 1000;

/** Every run of the bands, distance against pace. Null when there is none. */
export function paceScatter(
  bands: readonly DistanceBand[],
  onOpen: (run: CountedRun) => void,
  texts: Texts,
  {roles}: Palette,
): ChartModel | null {
  const {t, format, spoken} = texts;
  const stops = bands
    .flatMap(band => band.runs)
    .map(run => ({x: run.distanceM, y: run.paceSecPerKm!, run}));
  if (stops.length === 0) {
    return null;
  }
  const distances = stops.map(stop => stop.x);
  const [shortestM, longestM] = extent(distances);
  // The margin keeps every race up to the marathon on the axis, however rare.
  const [, axisEndM] =
    longestM > MARATHON_M * 1.05
      ? extentWithoutOutliers(distances, MARATHON_M)
      : [0, longestM];
  const x = numberAxis(
    0,
    axisEndM * 1.02,
    metres => format.exactKm(metres / 1000),
    LEAST_DISTANCE_STEP_M,
  );
  const y = paceAxis(
    ...extentWithoutOutliers(
      stops.map(stop => stop.y),
      PACE_MARGIN_SEC,
    ),
  );
  const isBeyond = (stop: {x: number; y: number}) =>
    stop.x > x.to || stop.y > y.from || stop.y < y.to;

  const levels = bands
    .filter(
      band =>
        band.paceSecPerKm !== null &&
        !isBeyond({x: band.fromM, y: band.paceSecPerKm}),
    )
    .map(({fromM, toM, paceSecPerKm}) => {
      const width = Math.min(toM ?? Infinity, x.to) - fromM;
      return {x: fromM + width / 2, y: paceSecPerKm!, width};
    });
  const [opacity, width] =
    stops.length > 1000 ? [0.7, 3] : stops.length > 100 ? [0.8, 4] : [1, 9];
  const entries: LegendEntry[] = [
    {
      label: t('pace.legend.run'),
      series: {
        shape: 'dots',
        points: stops.filter(stop => !isBeyond(stop)),
        color: roles.mark,
        opacity,
        width,
      },
    },
    {
      label: t('pace.legend.band'),
      series: {shape: 'levels', points: levels, color: roles.text},
    },
    {
      label: t('pace.legend.beyond'),
      series: {
        shape: 'triangles',
        points: stops.filter(isBeyond),
        color: roles.warning,
      },
    },
  ];
  const legend = entries.filter(({series}) => series.points.length > 0);

  return {
    legend,
    label: t('pace.plot'),
    summary: t('pace.plotSummary', {
      runs: format.runs(stops.length),
      shortest: spoken.km(shortestM),
      longest: spoken.km(longestM),
    }),
    hint: t('pace.plotHint'),
    x,
    y,
    series: legend.map(({series}) => series),
    stops,
    scattered: true,
    readingAt(index) {
      const {run} = stops[index]!;
      return {
        title: format.date(run.day, 'weekdayDate'),
        value: inline(format.km(run.distanceM), format.pace(run.paceSecPerKm)),
        spoken: spokenRun(texts, run),
        onOpen: () => onOpen(run),
      };
    },
  };
}
