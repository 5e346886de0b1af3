import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useScrollToTop} from '@react-navigation/native';
import {useContext, useRef} from 'react';
import {RefreshControl, type FlatList, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRefresh} from '../../hooks/reading';
import {GUTTER, TAB_BAR} from '../../themes/layout';

/** What every scrolling screen shares: room for the bars, pull to refresh, and a tap on its tab for the top. */
export function useScrolling<Scroller extends ScrollView | FlatList>() {
  const ref = useRef<Scroller>(null);
  useScrollToTop(ref);
  const {refresh, busy} = useRefresh();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bars =
    useSafeAreaInsets().bottom +
    (isInTab ? TAB_BAR.height + TAB_BAR.margin : 0);
  return {
    ref,
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingBottom: bars + GUTTER,
    },
    refreshControl: <RefreshControl refreshing={busy} onRefresh={refresh} />,
  };
}
