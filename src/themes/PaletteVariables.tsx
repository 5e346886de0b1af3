import {vars} from 'nativewind';
import {useMemo, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {usePalette} from './palette';

/** Gives the colour classes below it (`bg-card`, `text-muted`) their values. */
export function PaletteVariables({children}: PropsWithChildren) {
  const {roles} = usePalette();
  const variables = useMemo(() => vars(roles), [roles]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
