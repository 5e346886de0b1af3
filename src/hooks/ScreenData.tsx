import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useDeferredValue,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {TextsContext, useLatestTexts} from '../i18n/texts';
import {GoalsContext} from './goals';
import {FiguresContext, useLatestFigures} from './reading';
import {useAppState} from './saved';

function useLatest() {
  const texts = useLatestTexts();
  const figures = useLatestFigures();
  const goals = useAppState(state => state.saved.goals);
  return useMemo(() => ({texts, figures, goals}), [texts, figures, goals]);
}

// Not one of the screens' own contexts: React runs every reader below a provider that changes, even past an inner one.
const LatestContext = createContext<ReturnType<typeof useLatest> | null>(null);

export function LatestData({children}: PropsWithChildren) {
  return <LatestContext value={useLatest()}>{children}</LatestContext>;
}

/** The screen in front follows a change at once; those behind it mount and catch up between frames. Never nest it. */
export function ScreenData({children}: PropsWithChildren) {
  const isInFront = useIsFocused();
  const latest = useContext(LatestContext);
  const later = useDeferredValue(latest, isInFront ? undefined : null);
  const data = isInFront ? latest : later;
  return (
    data && (
      <TextsContext value={data.texts}>
        <FiguresContext value={data.figures}>
          <GoalsContext value={data.goals}>{children}</GoalsContext>
        </FiguresContext>
      </TextsContext>
    )
  );
}
