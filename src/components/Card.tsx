import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Heading} from './Text';

export const CARD = 'gap-3 rounded-card bg-card p-4';

export function Card({title, children}: PropsWithChildren<{title?: string}>) {
  return (
    <View className={CARD}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </View>
  );
}
