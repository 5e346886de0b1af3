import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RunRow} from '../../../components/RunRow';
import {Caption} from '../../../components/Text';
import {useLeavingOut} from '../../../hooks/saved';
import {whyDropped} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';

export function CountingCard({
  run,
  isLeftOut,
}: {
  run: CountedRun;
  isLeftOut: boolean;
}) {
  const texts = useTexts();
  const {t} = texts;
  const {leaveOut, takeBack} = useLeavingOut();
  return (
    <>
      {run.dropped.length > 0 ? (
        <Card title={t('count.alsoRecorded')}>
          {run.dropped.map(({workout, reason}) => (
            <RunRow
              key={workout.id}
              run={workout}
              note={whyDropped(texts, reason, run)}
            />
          ))}
        </Card>
      ) : null}
      <Card>
        <Button
          kind={isLeftOut ? 'primary' : 'destructive'}
          label={t(isLeftOut ? 'count.takeBack' : 'count.leaveOut')}
          onPress={() => (isLeftOut ? takeBack(run) : leaveOut(run))}
        />
        <Caption>
          {t(isLeftOut ? 'count.isLeftOut' : 'count.leaveOutAbout')}
        </Caption>
      </Card>
    </>
  );
}
