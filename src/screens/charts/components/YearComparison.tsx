import {useMemo} from 'react';
import {View} from 'react-native';
import {extent, numberAxis} from '../../../components/charts/axes';
import {Chart, type ChartModel} from '../../../components/charts/Chart';
import {dayAxis} from '../../../components/charts/dayAxis';
import type {Series} from '../../../components/charts/series';
import {Caption, Heading} from '../../../components/Text';
import type {Figures} from '../../../hooks/reading';
import {useTexts, type Texts} from '../../../i18n/texts';
import {daysIn} from '../../../stats/calendar';
import {COMMON_YEAR, cumulativeByYear} from '../../../stats/timeView';
import {usePalette, type Palette} from '../../../themes/palette';

// With five colours, each of twenty years has a look of its own.
const DASHES = [undefined, '7 5', '0.1 5', '9 5 0.1 5'];
// In days: a few pixels, and it lands on a year's last day. The readout is exact for every day.
const EARLIER_YEARS_STEP = 5;

function comparisonOf(
  {history, now}: Figures,
  texts: Texts,
  palette: Palette,
): ChartModel {
  const {t, format, spoken} = texts;
  const years = cumulativeByYear(history.runs, now.today).reverse();
  const xOf = (date: number) => COMMON_YEAR.first + date + 1;
  const pointsOf = (metres: number[], step: number) =>
    Array.from({length: Math.ceil(metres.length / step)}, (_, index) => ({
      x: xOf(index * step),
      y: metres[index * step]!,
    }));
  const legend = years.map(({year, metres}, age) => ({
    label: String(year),
    series: {
      shape: 'line',
      points: pointsOf(metres, age === 0 ? 1 : EARLIER_YEARS_STEP),
      color: palette.series[age % palette.series.length]!,
      dash: DASHES[age % DASHES.length],
      width: age === 0 ? 3.5 : 2,
    } satisfies Series,
  }));
  const byDate = (
    date: number,
    km: (metres: number) => string,
    separator: string,
  ) =>
    years
      .filter(({metres}) => date < metres.length)
      .map(({year, metres}) => `${year}:\u00a0${km(metres[date]!)}`)
      .join(separator);
  const newest = years[0]!.metres;
  const [, mostM] = extent(years.map(({metres}) => metres[metres.length - 1]!));
  const titleOf = (date: number) =>
    t('charts.byDate', {
      date: format.date(COMMON_YEAR.first + date, 'dayMonth'),
    });

  return {
    legend,
    label: t('charts.compareTitle'),
    summary: `${titleOf(newest.length - 1)}: ${byDate(newest.length - 1, spoken.km, ', ')}`,
    x: dayAxis(COMMON_YEAR, texts),
    y: numberAxis(0, mostM, metres => format.number(metres / 1000), 1000),
    series: legend.map(({series}) => series).reverse(),
    stops: Array.from(
      {length: years.length > 1 ? daysIn(COMMON_YEAR) : newest.length},
      (_, date) => ({
        x: xOf(date),
        y: newest[date] ?? NaN,
      }),
    ),
    firstStop: newest.length - 1,
    readingAt: date => ({
      title: titleOf(date),
      value: byDate(date, format.km, '\n'),
      spoken: byDate(date, spoken.km, ', '),
    }),
  };
}

export function YearComparison({figures}: {figures: Figures}) {
  const texts = useTexts();
  const palette = usePalette();
  const model = useMemo(
    () => comparisonOf(figures, texts, palette),
    [figures, texts, palette],
  );
  return (
    <>
      <View>
        <Heading>{model.label}</Heading>
        <Caption>{texts.t('charts.compareCaption')}</Caption>
      </View>

      <Chart model={model} height={240} />
    </>
  );
}
