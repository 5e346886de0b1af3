import {startTransition, useEffect, useState, type ReactNode} from 'react';

/** False until the first paint is on its way. As a transition, it goes before the screens behind. */
export function useIsLater(): boolean {
  const [isLater, setLater] = useState(false);
  useEffect(() => startTransition(() => setLater(true)), []);
  return isLater;
}

/** For all but the top of a screen: it first renders after the first paint, and never holds that up. */
export function Later({
  children,
  meanwhile,
}: {
  children: ReactNode;
  meanwhile?: ReactNode;
}) {
  return useIsLater() ? children : meanwhile;
}
