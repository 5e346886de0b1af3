import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';

const APART_MS = 400;

/** Mounts the other tabs one by one once the first is up, so that a tap finds its tab ready. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']) {
  useEffect(() => {
    const timers = navigation
      .getState()
      .routeNames.slice(1)
      .map((name, index) =>
        setTimeout(() => navigation.preload(name), (index + 2) * APART_MS),
      );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}
