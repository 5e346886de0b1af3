import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RoundButton} from '../../components/Button';
import {Text} from '../../components/Text';
import {useStack} from '../../hooks/navigation';
import {useTexts} from '../../i18n/texts';
import {GUTTER} from '../../themes/layout';

/** The frame of a pushed screen. */
export function Page({
  title,
  action,
  children,
}: PropsWithChildren<{title: string; action?: ReactNode}>) {
  const {t} = useTexts();
  const stack = useStack();
  const paddingTop = Math.max(useSafeAreaInsets().top, GUTTER);
  return (
    <View role="main" className="flex-1 bg-page" style={{paddingTop}}>
      <View className="mx-3 mb-3 flex-row items-center gap-3 rounded-card bg-card p-2">
        <RoundButton
          label={t('common.back')}
          glyph={ArrowLeft}
          onPress={stack.goBack}
        />
        <Text size="header" role="heading" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
