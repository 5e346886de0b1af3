import type {PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';

interface Props {
  /** The visible title, so that Voice Control can call it. */
  label: string;
  /** All else that the tile shows, as one spoken sentence. */
  value?: string;
  onPress?: () => void;
  className?: string;
}

/** A group of figures that is one stop for a screen reader, and one target where it leads on. */
export function Tile({
  label,
  value,
  onPress,
  className = '',
  children,
}: PropsWithChildren<Props>) {
  const access = {
    accessible: true,
    accessibilityLabel: label,
    accessibilityValue: {text: value},
  };
  return onPress ? (
    <Pressable
      {...access}
      role="button"
      onPress={onPress}
      className={`min-h-11 active:opacity-60 ${className}`}>
      {children}
    </Pressable>
  ) : (
    <View {...access} role="group" className={className}>
      {children}
    </View>
  );
}
