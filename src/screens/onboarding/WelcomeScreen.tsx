import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {View} from 'react-native';
import {Backdrop} from '../../components/Backdrop';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/Icon';
import {Note} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Caption, Text} from '../../components/Text';
import {useAccessRequest} from '../../hooks/reading';
import {useTexts} from '../../i18n/texts';
import {Cards} from '../shared/Cards';
import {WelcomePicture} from './components/WelcomePicture';

const PROMISES = [
  {key: 'count', glyph: Footprints},
  {key: 'readOnly', glyph: Eye},
  {key: 'private', glyph: ShieldCheck},
] as const;

export function WelcomeScreen() {
  const {t} = useTexts();
  const {ask, busy, failed} = useAccessRequest();
  return (
    <Backdrop title={t('health.welcome.title')}>
      <Cards noFigures>
        <Card>
          <View className="items-center gap-3">
            <WelcomePicture />
            <Text size="figure" className="text-center">
              {t('health.welcome.lead')}
            </Text>
          </View>
        </Card>
        <Card>
          {PROMISES.map(({key, glyph}) => (
            <Row
              key={key}
              leading={<IconBadge glyph={glyph} />}
              title={t(`health.welcome.${key}.title`)}
              caption={t(`health.welcome.${key}.text`)}
            />
          ))}
        </Card>
        <Card>
          {failed ? <Note warning text={t('health.failed.title')} /> : null}
          <Button label={t('health.welcome.start')} onPress={ask} busy={busy} />
          <Caption className="text-center">{t('health.disclaimer')}</Caption>
        </Card>
      </Cards>
    </Backdrop>
  );
}
