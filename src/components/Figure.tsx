import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Caption, Text} from './Text';

interface Props {
  /** A formatted figure; what follows its no-break space is the unit. */
  children: string;
  size?: 'hero' | 'figure' | 'heading';
}

/** A large number with its unit small and muted. */
export function Figure({children, size = 'figure'}: Props) {
  const [number, unit] = children.split('\u00a0');
  return (
    <Text size={size}>
      {number}
      {unit ? (
        <Text size={size === 'hero' ? 'body' : 'caption'} tone="muted">
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

/** A labelled figure on an inset. */
export function Stat({
  label,
  value,
  children,
}: PropsWithChildren<{label: string; value: string}>) {
  return (
    <View className="grow rounded-xl bg-page px-2.5 py-2">
      <Caption>{label}</Caption>
      <Figure size="heading">{value}</Figure>
      {children}
    </View>
  );
}
