import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Footprints from 'lucide-react-native/icons/footprints';
import {ActivityIndicator, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Message} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useStack} from '../../hooks/navigation';
import {useTexts} from '../../i18n/texts';
import {usePalette} from '../../themes/palette';
import {RetryButton} from './Notices';

/** Stands where a read's result will be: still waiting, or failed with a retry. */
export function Unread({failed}: {failed: boolean}) {
  const {t} = useTexts();
  const {roles} = usePalette();
  return failed ? (
    <Message
      glyph={CircleAlert}
      title={t('health.failed.title')}
      text={t('health.failed.text')}>
      <RetryButton />
    </Message>
  ) : (
    <Card>
      <View className="items-center gap-3 py-6">
        <ActivityIndicator aria-hidden color={roles.mark} />
        <Text tone="muted">{t('health.loading')}</Text>
      </View>
    </Card>
  );
}

export function AccessHelpButton() {
  const {t} = useTexts();
  const stack = useStack();
  return (
    <Button
      kind="plain"
      label={t('health.help.open')}
      onPress={() => stack.navigate('AccessHelp')}
    />
  );
}

export function NoRuns({allLeftOut}: {allLeftOut: boolean}) {
  const {t} = useTexts();
  const stack = useStack();
  return allLeftOut ? (
    <Message glyph={Footprints} title={t('overview.allLeftOut')}>
      <Button
        kind="plain"
        label={t('overview.countLink')}
        onPress={() => stack.navigate('Count')}
      />
    </Message>
  ) : (
    <Message
      glyph={Footprints}
      title={t('health.empty.title')}
      text={t('health.empty.advice')}>
      <AccessHelpButton />
    </Message>
  );
}
