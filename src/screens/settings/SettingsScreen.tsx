import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Languages from 'lucide-react-native/icons/languages';
import {Backdrop} from '../../components/Backdrop';
import {Card} from '../../components/Card';
import {Chips} from '../../components/Chips';
import {IconBadge} from '../../components/Icon';
import {Note} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Caption, Text} from '../../components/Text';
import {useStack} from '../../hooks/navigation';
import {useStorageState} from '../../hooks/saved';
import {useSettings} from '../../hooks/settings';
import {useTexts} from '../../i18n/texts';
import {LANGUAGE_CHOICES} from '../../models/stored';
import {Cards} from '../shared/Cards';
import {MaxHeartRateField} from './components/MaxHeartRateField';
import {Setting} from './components/Setting';
import {SwitchRow} from './components/SwitchRow';

export function SettingsScreen() {
  const {t} = useTexts();
  const stack = useStack();
  const {loaded} = useStorageState();
  const {settings, remindersDenied, update, switchReminders} = useSettings();
  return (
    <Backdrop title={t('common.tabs.Settings')}>
      <Cards noFigures>
        {loaded ? (
          <Card>
            <Setting glyph={HeartPulse}>
              <MaxHeartRateField
                saved={settings.maxHrOverride}
                onSave={update}
              />
              <Caption>{t('settings.maxHrAbout')}</Caption>
            </Setting>
            <Setting glyph={Bell} divided>
              <SwitchRow
                title={t('settings.reminders')}
                caption={t('settings.remindersAbout')}
                isOn={settings.remindersOn}
                onSwitch={switchReminders}
              />
              {remindersDenied ? (
                <Note warning text={t('settings.remindersDenied')} />
              ) : null}
            </Setting>
            <Setting glyph={Languages} divided>
              <Text strong>{t('settings.language')}</Text>
              <Chips
                label={t('settings.language')}
                options={LANGUAGE_CHOICES}
                chosen={settings.language}
                nameOf={choice => t(`settings.languages.${choice}`)}
                onChoose={language => update({language})}
              />
            </Setting>
          </Card>
        ) : null}
        <Card>
          <Row
            leading={<IconBadge glyph={Heart} />}
            title={t('health.help.title')}
            onPress={() => stack.navigate('AccessHelp')}
          />
        </Card>
        <Card title={t('settings.about')}>
          <Text>{t('health.disclaimer')}</Text>
          <Caption>{t('settings.privacy')}</Caption>
        </Card>
      </Cards>
    </Backdrop>
  );
}
