import {Card} from '../../../components/Card';
import {Bar} from '../../../components/Progress';
import {Row} from '../../../components/Row';
import {Caption} from '../../../components/Text';
import {useMaxHeartRate} from '../../../hooks/details';
import {sentence} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import {timeInZones, type HeartSpan} from '../../../stats/heartRate';
import {usePalette} from '../../../themes/palette';
import {Unread} from '../../shared/ReadStates';

export function ZonesCard({
  run,
  spans,
}: {
  run: CountedRun;
  spans: readonly HeartSpan[];
}) {
  const {t, format, spoken} = useTexts();
  const {paceBands} = usePalette();
  const {value: max, failed} = useMaxHeartRate(run);
  if (!max) {
    return failed ? <Unread failed /> : null;
  }
  const {zones, belowSec} = timeInZones(spans, max.bpm);
  return (
    <Card title={t('run.zones')}>
      {zones.map(({zone, fromBpm, toBpm, seconds, share}) => (
        <Row
          key={zone}
          title={t('run.zone', {zone})}
          caption={format.withUnit('bpm', `${fromBpm}–${toBpm}`)}
          value={format.duration(seconds)}
          valueCaption={format.measure('percent', share * 100)}
          spoken={sentence(
            spoken.withUnit('bpm', `${fromBpm}–${toBpm}`),
            spoken.duration(seconds),
          )}>
          <Bar progress={share} color={paceBands[zones.length - zone]} />
        </Row>
      ))}
      {belowSec >= 1 ? (
        <Row
          title={t('run.belowZones')}
          value={format.duration(belowSec)}
          spoken={spoken.duration(belowSec)}
        />
      ) : null}
      <Caption>
        {t(`run.maxFrom.${max.source}`, {
          value: format.measure('bpm', max.bpm),
        })}
      </Caption>
    </Card>
  );
}
