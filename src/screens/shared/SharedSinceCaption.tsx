import {Caption} from '../../components/Text';
import {useFigures} from '../../hooks/reading';
import {useTexts} from '../../i18n/texts';

/** Beside a "first": where Health shares only recent runs, it may not be the first ever. */
export function SharedSinceCaption() {
  const {t, format} = useTexts();
  const since = useFigures()?.sharedSince ?? null;
  return since === null ? null : (
    <Caption>{t('milestones.sharedSince', {date: format.date(since)})}</Caption>
  );
}
