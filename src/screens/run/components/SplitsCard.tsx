import Zap from 'lucide-react-native/icons/zap';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {Caption, Text} from '../../../components/Text';
import {Tile} from '../../../components/Tile';
import {useHeartSpans} from '../../../hooks/details';
import {aloud, inline, sentence} from '../../../i18n/phrases';
import {NO_VALUE} from '../../../i18n/quantities';
import {useTexts, type Texts} from '../../../i18n/texts';
import type {Split} from '../../../models/health';
import {splitsOf} from '../../../stats/route/splits';
import type {Track} from '../../../stats/route/track';
import {useStacked} from '../../../themes/layout';

const SHOWN_AT_FIRST = 25;
const CELL = 'flex-1 text-right';

function SplitRow({split, isFastest}: {split: Split; isFastest: boolean}) {
  const texts = useTexts();
  const {t, format} = texts;
  const {index, distanceM, durationSec, paceSecPerKm, avgHr} = split;
  const mark =
    distanceM < 1000
      ? format.kmNumber((index - 1) * 1000 + distanceM)
      : format.number(index);
  const title = t('run.kilometre', {value: mark});
  const facts = ({format: {duration, pace, measure}}: Texts) => [
    duration(durationSec),
    pace(paceSecPerKm),
    avgHr !== null && measure('bpm', avgHr),
    isFastest && t('run.fastestSplit'),
  ];
  const spoken = sentence(...facts(aloud(texts)));
  if (useStacked()) {
    return (
      <Row title={title} caption={inline(...facts(texts))} spoken={spoken} />
    );
  }
  return (
    <Tile
      label={title}
      value={spoken}
      className={`flex-row items-center rounded-lg px-2 py-1.5 ${isFastest ? 'bg-tint' : ''}`}>
      <View className="flex-1 flex-row items-center gap-1">
        <Text strong>{mark}</Text>
        {isFastest ? <Icon glyph={Zap} size={14} /> : null}
      </View>
      <Text className={CELL}>{format.duration(durationSec)}</Text>
      <Text className={CELL}>{format.duration(paceSecPerKm)}</Text>
      <Text className={CELL}>
        {avgHr === null ? NO_VALUE : format.number(avgHr)}
      </Text>
    </Tile>
  );
}

export function SplitsCard({track}: {track: Track}) {
  const {t} = useTexts();
  const heart = useHeartSpans(track.run).value;
  const {splits, fastest} = useMemo(
    () => splitsOf(track, heart ?? []),
    [track, heart],
  );
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Card title={t('run.splits')}>
      <View>
        {useStacked() ? null : (
          <View aria-hidden className="flex-row px-2 pb-1">
            <Caption className="flex-1">{t('run.splitColumns.km')}</Caption>
            <Caption className={CELL}>{t('run.duration')}</Caption>
            <Caption className={CELL}>{t('common.metrics.pace')}</Caption>
            <Caption className={CELL}>
              {t('run.splitColumns.heartRate')}
            </Caption>
          </View>
        )}
        {splits.slice(0, shown).map(split => (
          <SplitRow
            key={split.index}
            split={split}
            isFastest={split === fastest && splits.length > 1}
          />
        ))}
      </View>
      {shown < splits.length ? (
        <Button
          kind="plain"
          label={t('run.moreSplits')}
          onPress={() => setShown(shown + SHOWN_AT_FIRST)}
        />
      ) : null}
    </Card>
  );
}
