import {useNavigation, type RouteProp} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import type {CountedRun} from '../models/history';
import type {StackParams} from '../models/navigation';
import type {DayRange} from '../models/time';

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<StackParams>>();

/** Where a figure leads: to its run, or to the runs of its days. */
export function useOpen() {
  const stack = useStack();
  return useMemo(
    () => ({
      run: (run: CountedRun) => stack.navigate('Run', {runId: run.id}),
      range: (range: DayRange) => stack.navigate('Charts', {range}),
    }),
    [stack],
  );
}
