import {useMemo, useState} from 'react';
import {BodySummary} from '../../../components/BodySummary';
import {Card} from '../../../components/Card';
import {extent, numberAxis} from '../../../components/charts/axes';
import {Chart, type ChartModel} from '../../../components/charts/Chart';
import {dayAxis} from '../../../components/charts/dayAxis';
import type {LegendEntry} from '../../../components/charts/Legend';
import {Chips} from '../../../components/Chips';
import {Later} from '../../../components/Later';
import {Caption} from '../../../components/Text';
import {aloud, inline} from '../../../i18n/phrases';
import {useTexts, type Texts} from '../../../i18n/texts';
import type {BodyKind} from '../../../models/health';
import type {BodyFigures} from '../../../stats/body';
import {usePalette, type Palette} from '../../../themes/palette';

const RANGE_DAYS = {quarter: 90, year: 365, all: Infinity};
const RANGES = ['quarter', 'year', 'all'] as const;

/** The days up to the latest sample, so that an old history still draws. */
function bodyChart(
  {days: allDays, current: {kind}}: BodyFigures,
  dayCount: number,
  texts: Texts,
  {roles}: Palette,
): ChartModel {
  const {t, format, spoken} = texts;
  const last = allDays[allDays.length - 1]!;
  const days = allDays.filter(({day}) => day > last.day - dayCount);
  const means = days.map(({day, mean}) => ({x: day + 0.5, y: mean}));
  const averages = days.map(({day, movingAverage}) => ({
    x: day + 0.5,
    y: movingAverage,
  }));
  const legend: LegendEntry[] = [
    {
      label: t('body.daily'),
      series: {
        shape: 'dots',
        points: means,
        color: roles.muted,
        opacity: 0.5,
        width: days.length > 100 ? 3 : 5,
      },
    },
    {
      label: t('body.average'),
      series: {shape: 'line', points: averages, color: roles.mark},
    },
  ];
  const valuesAt = (index: number, {format: {body}}: Texts) =>
    inline(
      body(kind, means[index]!.y),
      `${t('body.average')} ${body(kind, averages[index]!.y)}`,
    );
  return {
    legend,
    label: t(`body.kinds.${kind}`),
    summary: t('body.summary', {
      first: spoken.body(kind, days[0]!.mean),
      last: spoken.body(kind, last.mean),
    }),
    x: dayAxis(
      {first: Math.min(days[0]!.day, last.day - 6), last: last.day},
      texts,
    ),
    y: numberAxis(...extent([...means, ...averages].map(({y}) => y)), value =>
      format.number(value),
    ),
    series: legend.map(({series}) => series),
    stops: means,
    readingAt: index => ({
      title: format.date(days[index]!.day, 'weekdayDate'),
      value: valuesAt(index, texts),
      spoken: valuesAt(index, aloud(texts)),
    }),
  };
}

export function BodyCard({
  kind,
  figures,
}: {
  kind: BodyKind;
  figures: BodyFigures | null | undefined;
}) {
  const texts = useTexts();
  const {t} = texts;
  const palette = usePalette();
  const [range, setRange] = useState<(typeof RANGES)[number]>('quarter');
  const chart = useMemo(
    () => figures && bodyChart(figures, RANGE_DAYS[range], texts, palette),
    [figures, range, texts, palette],
  );
  if (!figures || !chart) {
    return figures === null ? (
      <Card title={t(`body.kinds.${kind}`)}>
        <Caption>{t('body.none')}</Caption>
      </Card>
    ) : null;
  }
  return (
    <Card>
      <BodySummary figures={figures} />
      <Chips
        label={t('body.range')}
        options={RANGES}
        chosen={range}
        nameOf={option => t(`body.ranges.${option}`)}
        onChoose={setRange}
      />

      <Later>
        <Chart model={chart} />
      </Later>
    </Card>
  );
}
