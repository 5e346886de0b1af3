import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {Highlight} from '../../../components/Highlight';
import {Note} from '../../../components/Notice';
import {Bar} from '../../../components/Progress';
import {Caption, Heading} from '../../../components/Text';
import {useBests} from '../../../hooks/bests';
import {useOpen} from '../../../hooks/navigation';
import {raceDistanceName} from '../../../i18n/goalPhrases';
import {NO_VALUE} from '../../../i18n/quantities';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import {shareOf} from '../../../stats/goals/progress';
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
    <Card>
      {/* The progress takes no room of its own, so that nothing moves when it ends. */}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>{t('records.bests')}</Heading>
        {status === 'scanning' ? (
          <>
            <Caption>
              {t('records.scanning', {
                percent: format.measure(
                  'percent',
                  Math.floor(100 * shareOf(done, total)),
                ),
              })}
            </Caption>
            <View className="absolute -bottom-2 left-0 right-0">
              <Bar progress={shareOf(done, total)} />
            </View>
          </>
        ) : null}
      </View>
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
      {status === 'incomplete' ? (
        <>
          <Note warning text={t('records.incomplete')} />
          <RetryButton />
        </>
      ) : null}
    </Card>
  );
}
