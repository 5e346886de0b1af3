import Droplets from 'lucide-react-native/icons/droplets';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MoveDownRight from 'lucide-react-native/icons/move-down-right';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Watch from 'lucide-react-native/icons/watch';
import {useMemo} from 'react';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {useHeartSpans, useTrack} from '../../../hooks/details';
import {sourceName} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import {averageHeartRate} from '../../../stats/heartRate';
import {elevationOf} from '../../../stats/route/elevation';

export function DetailsCard({run}: {run: CountedRun}) {
  const texts = useTexts();
  const {t, format, spoken} = texts;
  const track = useTrack(run).value;
  const spans = useHeartSpans(run).value;
  const elevation = useMemo(() => track && elevationOf(track), [track]);
  const details = [
    {
      name: 'averageHeartRate',
      glyph: HeartPulse,
      unit: 'bpm',
      value: run.avgHr ?? averageHeartRate(spans ?? []),
    },
    // The recording app's own gain comes from a barometer, where there is one.
    {
      name: 'gain',
      glyph: MoveUpRight,
      unit: 'metres',
      value: run.elevGainM ?? elevation?.gainM,
    },
    {
      name: 'loss',
      glyph: MoveDownRight,
      unit: 'metres',
      value: elevation?.lossM,
    },
    {
      name: 'temperature',
      glyph: Thermometer,
      unit: 'celsius',
      value: run.tempC,
    },
    {
      name: 'humidity',
      glyph: Droplets,
      unit: 'percent',
      value: run.humidityPct,
    },
  ] as const;
  return (
    <Card title={t('run.details')}>
      {details.map(({name, glyph, unit, value}) =>
        typeof value === 'number' ? (
          <Row
            key={name}
            leading={<Icon glyph={glyph} />}
            title={t(`run.${name}`)}
            value={format.measure(unit, value)}
            spoken={spoken.measure(unit, value)}
          />
        ) : null,
      )}
      <Row
        leading={<Icon glyph={Watch} />}
        title={t('run.source')}
        value={sourceName(texts, run)}
      />
    </Card>
  );
}
