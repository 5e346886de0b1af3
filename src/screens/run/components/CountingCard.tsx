import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Note} from '../../../components/Notice';
import {Caption} from '../../../components/Text';
import {useLeavingOut} from '../../../hooks/saved';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import {DroppedRow} from '../../shared/DroppedRow';

export function CountingCard({
  run,
  isLeftOut,
}: {
  run: CountedRun;
  isLeftOut: boolean;
}) {
  const {t} = useTexts();
  const {leaveOut, takeBack} = useLeavingOut();
  return (
    <>
      {run.dropped.length > 0 ? (
        <Card title={t('count.alsoRecorded')}>
          {run.dropped.map(({workout, reason}) => (
            <DroppedRow
              key={workout.id}
              workout={workout}
              reason={reason}
              kept={run}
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
        {isLeftOut ? (
          <Note warning text={t('count.isLeftOut')} />
        ) : (
          <Caption>{t('count.leaveOutAbout')}</Caption>
        )}
      </Card>
    </>
  );
}
