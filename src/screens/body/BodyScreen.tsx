import Scale from 'lucide-react-native/icons/scale';
import {Card} from '../../components/Card';
import {Later} from '../../components/Later';
import {Message, Note} from '../../components/Notice';
import {useBody} from '../../hooks/details';
import {useTexts} from '../../i18n/texts';
import {Cards} from '../shared/Cards';
import {RetryButton} from '../shared/Notices';
import {Page} from '../shared/Page';
import {AccessHelpButton, Unread} from '../shared/ReadStates';
import {BodyCard} from './components/BodyCard';

export function BodyScreen() {
  const {t} = useTexts();
  const weight = useBody('weight');
  const bodyFat = useBody('bodyFat');
  const failed = weight.failed || bodyFat.failed;
  return (
    <Page title={t('body.title')}>
      <Cards>
        {weight.value === undefined && bodyFat.value === undefined ? (
          <Unread failed={failed} />
        ) : failed ? (
          <Card>
            <Note warning text={t('body.failed')} />
            <RetryButton />
          </Card>
        ) : null}
        {weight.value === null && bodyFat.value === null ? (
          <Message
            glyph={Scale}
            title={t('body.empty.title')}
            text={t('body.empty.text')}>
            <AccessHelpButton />
          </Message>
        ) : (
          <>
            <BodyCard kind="weight" figures={weight.value} />
            <Later>
              <BodyCard kind="bodyFat" figures={bodyFat.value} />
            </Later>
          </>
        )}
      </Cards>
    </Page>
  );
}
