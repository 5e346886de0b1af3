import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../themes/palette';
import {Text} from './Text';

export const GRADIENT_STOPS = [0.15, 0.25, 0.6, 1];
const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

/** The gradient, with the title as the only text on it. */
export function Backdrop({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <View
      role="main"
      className="flex-1"
      style={{paddingTop: useSafeAreaInsets().top}}>
      <LinearGradient
        colors={usePalette().gradient}
        locations={GRADIENT_STOPS}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      <Text
        size="title"
        tone="onGradient"
        role="heading"
        className="shrink-0 px-7 py-2.5">
        {title}
      </Text>
      {children}
    </View>
  );
}
