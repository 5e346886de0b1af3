import {useDeferredValue, type ReactNode} from 'react';

/** For what starts below the fold: it renders after the first paint, and never holds one up. */
export function Later({children}: {children: ReactNode}) {
  return useDeferredValue(children, null);
}
