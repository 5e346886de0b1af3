import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {shareOf} from '../stats/goals/progress';
import {usePalette} from '../themes/palette';

interface Props {
  /** From 0 to 1. The text beside it gives the figure. */
  progress: number;
}

export function Ring({progress, children}: PropsWithChildren<Props>) {
  const {roles} = usePalette();
  return (
    <View aria-hidden>
      <CircularProgress
        size={46}
        width={4}
        rotation={0}
        lineCap="round"
        fill={progress * 100}
        tintColor={roles.mark}
        backgroundColor={roles.line}>
        {() => <>{children}</>}
      </CircularProgress>
    </View>
  );
}

export function Bar({progress, color}: Props & {color?: string}) {
  const {roles} = usePalette();
  const percent = shareOf(progress, 1) * 100;
  return (
    <View className="h-1 rounded-full bg-page">
      <View
        className="h-1 rounded-full"
        style={{width: `${percent}%`, backgroundColor: color ?? roles.mark}}
      />
    </View>
  );
}
