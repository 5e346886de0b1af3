import {useEffect} from 'react';
import type {CountedRun} from '../models/history';
import {useCell, useRuntime} from './runtime';

/** The scan starts with the first screen that shows its results; Overview shows none. */
export function useBests(runs: readonly CountedRun[]) {
  const {routeScan} = useRuntime();
  useEffect(() => {
    // After the screen has been painted.
    const start = setTimeout(routeScan.follow, 0, runs);
    return () => clearTimeout(start);
  }, [routeScan, runs]);
  return useCell(routeScan.state);
}
