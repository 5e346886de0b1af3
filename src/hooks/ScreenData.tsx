import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, type PropsWithChildren} from 'react';
import {TextsContext, useLatestTexts, useTexts} from '../i18n/texts';
import {FiguresContext, useFigures, useLatestFigures} from './reading';

/** Gives all below it the latest texts and figures. */
export function LatestData({children}: PropsWithChildren) {
  return (
    <TextsContext value={useLatestTexts()}>
      <FiguresContext value={useLatestFigures()}>{children}</FiguresContext>
    </TextsContext>
  );
}

function useWhenDue<T>(value: T, isInFront: boolean, first?: T): T {
  const later = useDeferredValue(value, first);
  return isInFront ? value : later;
}

/** The screen in front follows a change at once; those behind it mount and catch up between frames. */
export function ScreenData({children}: PropsWithChildren) {
  const isInFront = useIsFocused();
  const isMounted = useWhenDue(true, isInFront, isInFront);
  return (
    <TextsContext value={useWhenDue(useTexts(), isInFront)}>
      <FiguresContext value={useWhenDue(useFigures(), isInFront)}>
        {isMounted ? children : null}
      </FiguresContext>
    </TextsContext>
  );
}
