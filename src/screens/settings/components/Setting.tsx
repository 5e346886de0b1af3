import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {IconBadge, type Glyph} from '../../../components/Icon';
import {useStacked} from '../../../themes/layout';

export function Setting({
  glyph,
  divided = false,
  children,
}: PropsWithChildren<{glyph: Glyph; divided?: boolean}>) {
  return (
    <View
      className={`flex-row gap-3 ${divided ? 'border-t border-page pt-3' : ''}`}>
      {useStacked() ? null : <IconBadge glyph={glyph} />}
      <View className="flex-1 gap-1">{children}</View>
    </View>
  );
}
