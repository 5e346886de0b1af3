import {AppState} from 'react-native';
import type {Services} from '../lib/Services';
import {DAY_MS, instantOf} from '../stats/calendar';
import {oneAtATime} from './oneAtATime';

// Several apps often save the same run within moments.
const BURST_MS = 500;
// iOS tells JavaScript nothing when the zone changes, so the clock is looked at.
const CLOCK_CHECK_MS = 15_000;

/** Refreshes on a new workout, on foreground, and when the day or the zone changes. */
export function watchForChanges(
  {health, clock}: Services,
  refresh: () => Promise<void>,
  hasCalendarMoved: () => boolean,
): () => void {
  let burst: ReturnType<typeof setTimeout> | undefined;
  let clockCheck: ReturnType<typeof setTimeout>;

  function checkClock() {
    if (hasCalendarMoved()) {
      refresh();
    }
    const {today, zone, instant} = clock.now();
    const untilMidnight = instantOf((today + 1) * DAY_MS, zone) - instant;
    clockCheck = setTimeout(
      checkClock,
      Math.max(1, Math.min(untilMidnight, CLOCK_CHECK_MS)),
    );
  }
  checkClock();

  // In turn, or a long import would cancel each read with the next.
  const refreshInTurn = oneAtATime(refresh);
  const stopObserving = health.onNewWorkout(() => {
    burst ??= setTimeout(() => {
      burst = undefined;
      refreshInTurn();
    }, BURST_MS);
  });
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      refresh();
    }
  });

  return () => {
    clearTimeout(burst);
    clearTimeout(clockCheck);
    stopObserving();
    foreground.remove();
  };
}
