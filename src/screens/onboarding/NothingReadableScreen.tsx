import HeartOff from 'lucide-react-native/icons/heart-off';
import {Backdrop} from '../../components/Backdrop';
import {Button} from '../../components/Button';
import {Message} from '../../components/Notice';
import {useTexts} from '../../i18n/texts';
import {Cards} from '../shared/Cards';
import {AccessSteps} from './components/AccessSteps';

export function NothingReadableScreen({onContinue}: {onContinue: () => void}) {
  const {t} = useTexts();
  return (
    <Backdrop title={t('health.help.title')}>
      <Cards noFigures>
        <Message
          glyph={HeartOff}
          title={t('health.help.heading')}
          text={t('health.help.lead')}
        />
        <AccessSteps>
          <Button
            kind="plain"
            label={t('health.help.continue')}
            onPress={onContinue}
          />
        </AccessSteps>
      </Cards>
    </Backdrop>
  );
}
