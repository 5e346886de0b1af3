import type {Texts} from '../../i18n/texts';
import type {CountedRun, Metric} from '../../models/history';
import type {CalendarUnit, DayRange} from '../../models/time';
import {daysIn} from '../../stats/calendar';
import {totalsPerStep} from '../../stats/timeView';
import {metricOf} from '../../stats/totals';
import type {Palette} from '../../themes/palette';
import {extent, numberAxis, paceAxis, type Axis} from './axes';
import type {ChartModel} from './Chart';
import {dayAxis, middleOf} from './dayAxis';
import type {Series} from './series';

interface Options {
  runs: readonly CountedRun[];
  range: DayRange;
  unit: CalendarUnit;
  metric: Metric;
  /** A line instead of bars. The last step, which is not over, is a dot beside it. */
  asLine?: boolean;
  onOpen?: (range: DayRange) => void;
}

const USUAL_PACE_SEC = 360;

function metricAxis(metric: Metric, values: number[], {format}: Texts): Axis {
  if (metric === 'pace') {
    return paceAxis(...extent(values.length > 0 ? values : [USUAL_PACE_SEC]));
  }
  const unit = metric === 'distance' ? 1000 : 1;
  return numberAxis(
    0,
    extent([0, ...values])[1],
    value => format.number(value / unit),
    unit,
  );
}

/** One metric per day, week, month or year. */
export function periodChart(
  options: Options,
  texts: Texts,
  {roles}: Palette,
): ChartModel {
  const {runs, range, unit, metric, asLine, onOpen} = options;
  const {t, format, spoken} = texts;
  const steps = totalsPerStep(runs, range, unit);
  const valueAt = (index: number) => metricOf(steps[index]!.totals, metric);
  const stops = steps.map((step, index) => ({
    x: middleOf(step.range),
    y: valueAt(index) ?? NaN,
    width: daysIn(step.range),
  }));
  const points = stops.filter(({y}) => !isNaN(y));
  const values = points.map(({y}) => y);
  const peak = extent(values)[metric === 'pace' ? 0 : 1];
  const peakStep = steps[stops.findIndex(({y}) => y === peak && y > 0)];

  const color = roles.mark;
  const finished = points.slice(0, -1);
  const line: Series = {shape: 'line', points, color};
  return {
    label: t(`charts.per.${unit}`, {metric: t(`common.metrics.${metric}`)}),
    summary: peakStep
      ? t(metric === 'pace' ? 'charts.summaryPace' : 'charts.summary', {
          period: format.period(range),
          value: spoken.metric(metric, peak),
          when: format.period(peakStep.range),
        })
      : t('charts.nothing'),
    hint: peakStep ? undefined : t('charts.nothing'),
    x: dayAxis(range, texts),
    y: metricAxis(metric, values, texts),
    series:
      metric === 'pace'
        ? [line, {shape: 'dots', points, color, width: 8}]
        : asLine
          ? [
              {shape: 'area', points: finished, color, opacity: 0.15},
              {...line, points: finished},
              {shape: 'dots', points: points.slice(-1), color},
            ]
          : [{shape: 'bars', points, color}],
    stops,
    readingAt: index => ({
      title: format.period(steps[index]!.range),
      value: format.metric(metric, valueAt(index)),
      spoken: spoken.metric(metric, valueAt(index)),
      onOpen: onOpen && (() => onOpen(steps[index]!.range)),
    }),
  };
}
