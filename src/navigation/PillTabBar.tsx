import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import {memo} from 'react';
import {Platform, Pressable, View, type ViewProps} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {Icon, type Glyph} from '../components/Icon';
import {Text} from '../components/Text';
import {useLatestTexts} from '../i18n/texts';
import type {TabName} from '../models/navigation';
import {TAB_BAR} from '../themes/layout';
import {usePreloadedTabs} from './usePreloadedTabs';

const GLYPHS: Record<TabName, Glyph> = {
  Overview: House,
  Runs: Footprints,
  Records: Trophy,
  Goals: Target,
  Settings,
};
// iOS has no trait for a tab: there it is a button in a tab bar.
const ROLES: Record<
  'tab' | 'bar',
  Pick<ViewProps, 'role' | 'accessibilityRole'>
> = Platform.OS === 'ios'
  ? {tab: {role: 'button'}, bar: {accessibilityRole: 'tabbar'}}
  : {tab: {role: 'tab'}, bar: {role: 'tablist'}};
const ACTIVE_SCALE = 1.08;

interface TabProps {
  name: TabName;
  label: string;
  routeKey: string;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(function TabView({
  name,
  label,
  routeKey,
  isActive,
  navigation,
}: TabProps) {
  function onPress() {
    // The event lets the active tab scroll to its top.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }
  const tone = isActive ? 'accent' : 'muted';
  // Reanimated skips the spring by itself when the system asks for reduced motion.
  const grown = useAnimatedStyle(
    () => ({transform: [{scale: withSpring(isActive ? ACTIVE_SCALE : 1)}]}),
    [isActive],
  );
  return (
    <Pressable
      {...ROLES.tab}
      aria-label={label}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-w-11 grow items-center justify-center active:opacity-60">
      <Animated.View style={grown}>
        <View className="items-center gap-0.5">
          <Icon glyph={GLYPHS[name]} tone={tone} size={22} />
          <Text size="tab" tone={tone} strong={isActive}>
            {label}
          </Text>
        </View>
      </Animated.View>
    </Pressable>
  );
});

export function PillTabBar({state, navigation, insets}: BottomTabBarProps) {
  const {height, margin} = TAB_BAR;
  const {t} = useLatestTexts();
  usePreloadedTabs(navigation);
  return (
    <View
      role="navigation"
      className="absolute"
      style={{
        height,
        left: margin,
        right: margin,
        bottom: insets.bottom + margin,
      }}>
      <View className="absolute inset-0 rounded-[40px] border border-line bg-card opacity-95" />
      <View {...ROLES.bar} className="flex-1 flex-row px-2">
        {state.routes.map(({key, name}, index) => (
          <Tab
            key={key}
            name={name as TabName}
            label={t(`common.tabs.${name as TabName}`)}
            isActive={index === state.index}
            routeKey={key}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
