import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {Highlight} from '../../../components/Highlight';
import {Note} from '../../../components/Notice';
import {Bar} from '../../../components/Progress';
import {Caption} from '../../../components/Text';
import {useBests} from '../../../hooks/bests';
import {useOpen} from '../../../hooks/navigation';
import {raceDistanceName} from '../../../i18n/goalPhrases';
import {NO_VALUE} from '../../../i18n/quantities';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import {RetryButton} from '../../shared/Notices';

export function BestsCard({runs}: {runs: readonly CountedRun[]}) {
  const texts = useTexts();
  const {t, format, spoken} = texts;
  const open = useOpen();
  const {bests, status, done, total} = useBests(runs);
  const none = t(
    status === 'complete' ? 'records.noBest' : 'records.provisional',
  );
  return (
    <Card title={t('records.bests')}>
      <Columns perRow={2}>
        {bests.map(({distanceM, best}) => (
          <Highlight
            key={distanceM}
            title={raceDistanceName(texts, distanceM)}
            value={best ? format.duration(best.timeSec) : NO_VALUE}
            spoken={best ? spoken.duration(best.timeSec) : ''}
            captions={
              best
                ? [
                    format.date(best.run.day),
                    best.scaled && t('records.scaled'),
                  ]
                : [none]
            }
            onPress={best ? () => open.run(best.run) : undefined}
          />
        ))}
      </Columns>
      {status === 'scanning' ? (
        <View className="gap-1">
          <Bar progress={done / total} />
          <Caption>
            {total === 0
              ? t('records.scanStarting')
              : t('records.scanning', {
                  done: format.number(done),
                  total: format.number(total),
                })}
          </Caption>
        </View>
      ) : null}
      {status === 'incomplete' ? (
        <>
          <Note warning text={t('records.incomplete')} />
          <RetryButton />
        </>
      ) : null}
    </Card>
  );
}
