import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {HealthNotices, StorageNotices} from './Notices';
import {useScrolling} from './useScrolling';

/** A scrolling column of cards. `noFigures` is for screens that show nothing from Health. */
export function Cards({
  children,
  noFigures = false,
}: PropsWithChildren<{noFigures?: boolean}>) {
  const {refreshControl, ...scrolling} = useScrolling<ScrollView>();
  return (
    <ScrollView
      {...scrolling}
      refreshControl={noFigures ? undefined : refreshControl}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled">
      <View className="gap-3">
        <StorageNotices />
        {noFigures ? null : <HealthNotices />}
        {children}
      </View>
    </ScrollView>
  );
}
