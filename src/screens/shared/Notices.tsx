import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Note} from '../../components/Notice';
import {useStack} from '../../hooks/navigation';
import {useFigures, useReadStatus, useRefresh} from '../../hooks/reading';
import {useStorageState} from '../../hooks/saved';
import {useTexts} from '../../i18n/texts';

export function RetryButton() {
  const {t} = useTexts();
  const {refresh, busy} = useRefresh();
  return (
    <Button
      kind="plain"
      label={t('common.tryAgain')}
      onPress={refresh}
      busy={busy}
    />
  );
}

export function StorageNotices() {
  const {t} = useTexts();
  const {status, damaged, acknowledgeDamage} = useStorageState();
  return (
    <>
      {status === 'loadFailed' || status === 'writeFailed' ? (
        <Card>
          <Note warning text={t(`health.storage.${status}`)} />
          <RetryButton />
        </Card>
      ) : null}
      {damaged ? (
        <Card>
          <Note warning text={t('health.storage.damaged')} />
          <Button
            kind="plain"
            label={t('common.ok')}
            onPress={acknowledgeDamage}
          />
        </Card>
      ) : null}
    </>
  );
}

/** Says when the figures on a screen are old, or cover less than all runs. */
export function HealthNotices() {
  const {t, format} = useTexts();
  const stack = useStack();
  const {readAt, failed, isSlow} = useReadStatus();
  const sharedSince = useFigures()?.sharedSince ?? null;
  return (
    <>
      {readAt && (failed || isSlow) ? (
        <Card>
          <Note
            warning
            text={t(`health.stale.${failed ? 'failed' : 'slow'}`, {
              time: format.dateTime(readAt.wall, 'dayMonth'),
            })}
          />
          {failed ? <RetryButton /> : null}
        </Card>
      ) : null}
      {sharedSince === null ? null : (
        <Card>
          <Note
            text={t('health.limited.text', {date: format.date(sharedSince)})}
          />
          <Button
            kind="plain"
            label={t('health.limited.action')}
            onPress={() => stack.navigate('AccessHelp')}
          />
        </Card>
      )}
    </>
  );
}
