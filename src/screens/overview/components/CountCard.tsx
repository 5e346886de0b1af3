import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {useStack} from '../../../hooks/navigation';
import {useReadStatus, useRefresh, type Figures} from '../../../hooks/reading';
import {countSentence} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';

export function CountCard({figures}: {figures: Figures}) {
  const texts = useTexts();
  const {t, format} = texts;
  const stack = useStack();
  const {readAt} = useReadStatus();
  const {refresh} = useRefresh();
  return (
    <Card>
      <Row
        leading={<IconBadge glyph={ListChecks} />}
        title={t('overview.countLink')}
        caption={countSentence(texts, figures.history)}
        onPress={() => stack.navigate('Count')}
      />
      <Row
        leading={<IconBadge glyph={RefreshCw} />}
        title={t('overview.refresh')}
        caption={
          readAt &&
          t('health.updated', {time: format.dateTime(readAt.wall, 'dayMonth')})
        }
        onPress={refresh}
      />
    </Card>
  );
}
