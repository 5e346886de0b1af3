import {Text} from 'react-native-svg';
import {frameOf} from '../../../components/charts/geometry';
import {periodChart} from '../../../components/charts/periodChart';
import {PlotShapes} from '../../../components/charts/Plot';
import {countsSince, energyNote, inline} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import type {Day, DayRange} from '../../../models/time';
import {isoOfDay} from '../../../stats/calendar';
import {totalsIn} from '../../../stats/totals';
import {usePalette} from '../../../themes/palette';
import {MEDIUM, PICTURE, Poster} from './Poster';

const HEADROOM = 1.12;

export function PeriodPoster({
  runs,
  range,
  sharedSince,
}: {
  runs: readonly CountedRun[];
  range: DayRange;
  sharedSince: Day | null;
}) {
  const texts = useTexts();
  const {t, format} = texts;
  const palette = usePalette();
  const totals = totalsIn(runs, range);
  const chart = periodChart(
    {runs, range, unit: 'day', metric: 'distance'},
    texts,
    palette,
  );
  const frame = frameOf(
    chart.x,
    {...chart.y, to: chart.y.to * HEADROOM},
    PICTURE.width,
    PICTURE.height,
    10,
  );
  const isWeek = chart.stops.length <= 7;
  return (
    <Poster
      fileName={`runs-${isoOfDay(range.first)}.png`}
      title={inline(
        format.period(range),
        countsSince(texts, range, sharedSince),
      )}
      of={totals}
      footnote={energyNote(texts, totals)}
      lead={{
        label: t('common.metrics.runs'),
        value: format.number(totals.runs),
      }}>
      <PlotShapes drawing={chart} frame={frame} palette={palette} />
      {chart.stops
        .filter(({y}) => y > 0)
        .map(({x, y}) => (
          // A month's bars are too narrow for level figures, so theirs stand upright.
          <Text
            key={x}
            transform={`translate(${frame.toX(x)} ${frame.toY(y) - 4})${isWeek ? '' : ' rotate(-90) translate(0 3)'}`}
            textAnchor={isWeek ? 'middle' : 'start'}
            {...MEDIUM}
            fontSize={isWeek ? 12 : 8.5}
            fill={palette.roles.text}>
            {format.kmNumber(y, 1)}
          </Text>
        ))}
    </Poster>
  );
}
