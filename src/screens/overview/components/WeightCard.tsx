import {BodySummary} from '../../../components/BodySummary';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useBody} from '../../../hooks/details';
import {useStack} from '../../../hooks/navigation';
import {useTexts} from '../../../i18n/texts';

export function WeightCard() {
  const {t} = useTexts();
  const stack = useStack();
  const {value, failed} = useBody('weight');
  const open = () => stack.navigate('Body');
  if (value) {
    return <BodySummary figures={value} onPress={open} />;
  }
  return value === null || failed ? (
    <Card>
      <Row
        title={t('body.kinds.weight')}
        caption={t(failed ? 'body.failed' : 'body.none')}
        onPress={open}
      />
    </Card>
  ) : null;
}
