import HeartOff from 'lucide-react-native/icons/heart-off';
import {useMemo} from 'react';
import {Card} from '../../../components/Card';
import {extent, numberAxis} from '../../../components/charts/axes';
import {Chart, type ChartModel} from '../../../components/charts/Chart';
import {IconBadge} from '../../../components/Icon';
import {Later} from '../../../components/Later';
import {Note} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {useHeartSpans} from '../../../hooks/details';
import {useTexts, type Texts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import {heartRateLine, type HeartPoint} from '../../../stats/heartRate';
import {usePalette, type Palette} from '../../../themes/palette';
import {RetryButton} from '../../shared/Notices';
import {ZonesCard} from './ZonesCard';

function heartChart(
  line: HeartPoint[],
  {t, format, spoken}: Texts,
  {roles}: Palette,
): ChartModel {
  const points = line.map(({elapsedSec, bpm}) => ({
    x: elapsedSec / 60,
    y: bpm,
  }));
  const [lowest, highest] = extent(line.map(({bpm}) => bpm));
  const minutes = points[points.length - 1]!.x;
  const {ticks} = numberAxis(0, minutes, value => format.duration(value * 60));
  return {
    label: t('run.heartRate'),
    summary: t('run.heartSummary', {
      lowest: format.number(lowest),
      highest: spoken.measure('bpm', highest),
    }),
    x: {from: 0, to: minutes, ticks: ticks.filter(({at}) => at <= minutes)},
    y: numberAxis(lowest, highest, bpm => format.number(bpm), 10),
    series: [{shape: 'line', points, color: roles.bad, width: 2}],
    stops: points,
    readingAt: index => ({
      title: format.duration(line[index]!.elapsedSec),
      value: format.measure('bpm', line[index]!.bpm),
      spoken: spoken.measure('bpm', line[index]!.bpm),
    }),
  };
}

export function HeartCards({run}: {run: CountedRun}) {
  const texts = useTexts();
  const {t} = texts;
  const palette = usePalette();
  const {value: spans, failed} = useHeartSpans(run);
  const model = useMemo(
    () =>
      spans?.length
        ? heartChart(heartRateLine(run, spans), texts, palette)
        : null,
    [run, spans, texts, palette],
  );
  if (!spans) {
    return failed ? (
      <Card title={t('run.heartRate')}>
        <Note warning text={t('health.failed.title')} />
        <RetryButton />
      </Card>
    ) : null;
  }
  return model ? (
    <Later>
      <Card title={t('run.heartRate')}>
        <Chart model={model} height={150} />
      </Card>
      <ZonesCard run={run} spans={spans} />
    </Later>
  ) : (
    <Card>
      <Row
        leading={<IconBadge glyph={HeartOff} />}
        title={t('run.noHeartRate')}
      />
    </Card>
  );
}
