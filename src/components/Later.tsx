import {useDeferredValue, type ReactNode} from 'react';

/** For what starts below the fold: it first renders after the first paint, and never holds that up. */
export function Later({children}: {children: ReactNode}) {
  return useDeferredValue(true, false) ? children : null;
}
