import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import {View} from 'react-native';
import {changeText} from '../i18n/phrases';
import {useTexts} from '../i18n/texts';
import type {Metric} from '../models/history';
import {Icon} from './Icon';
import {Text} from './Text';

/** Arrow and words. Up is more or faster; less is muted, as an easy week is no failure. */
export function ChangeLabel({
  metric,
  change,
}: {
  metric: Metric;
  change: number;
}) {
  const gain = metric === 'pace' ? -change : change;
  const tone = gain > 0 ? 'good' : 'muted';
  return (
    <View className="max-w-full flex-row items-center gap-0.5">
      <Icon
        glyph={gain === 0 ? Equal : gain > 0 ? ArrowUp : ArrowDown}
        tone={tone}
        size={12}
      />
      <Text size="small" tone={tone}>
        {changeText(useTexts(), metric, change)}
      </Text>
    </View>
  );
}
