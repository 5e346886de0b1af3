import {useFocusEffect} from '@react-navigation/native';
import {startTransition, useCallback, useEffect, useState} from 'react';
import type {CountedRun} from '../models/history';
import {useRuntime} from './runtime';

/** The scan starts when a screen that shows its results comes to the front; Overview shows none. */
export function useBests(runs: readonly CountedRun[]) {
  const {routeScan} = useRuntime();
  const [scan, setScan] = useState(routeScan.state.get);

  useEffect(() => {
    // As a transition, so that progress never interrupts other rendering.
    const show = () => startTransition(() => setScan(routeScan.state.get()));
    show();
    return routeScan.state.subscribe(show);
  }, [routeScan]);

  useFocusEffect(useCallback(() => routeScan.follow(runs), [routeScan, runs]));
  useEffect(() => {
    // A screen behind keeps a scan that has begun up to date, but begins none.
    if (routeScan.hasBegun()) {
      routeScan.follow(runs);
    }
  }, [routeScan, runs]);

  return scan;
}
