import {applyLanguage, currentTexts} from '../i18n/texts';
import {createQueryClient} from '../lib/query/createQueryClient';
import type {Services} from '../lib/Services';
import {createStore} from '../store/createStore';
import {isLoaded} from '../store/statusSlice';
import {createCell} from './cell';
import {createFigureSource, isSameDayAndZone, type Figures} from './figures';
import {oneAtATime} from './oneAtATime';
import {queryKeys} from './queryKeys';
import {patiently, readingQuery} from './reading';
import {replanReminders} from './replanReminders';
import {createRouteScan} from './routeScan';
import {snapshotOf} from './snapshotOf';
import {watchForChanges} from './triggers';

/** Starts all that runs with or without a screen. */
export function startRuntime(services: Services) {
  const savedData = createStore(services.storage);
  const {store} = savedData;
  const queryClient = createQueryClient();
  const query = readingQuery(services);
  const calendar = createCell(services.clock.now());
  const figuresOf = createFigureSource();
  const isStorageLoaded = () => isLoaded(store.getState().status.storage);

  /** Null while a zero could be a read that did not work. */
  function knownFigures(): Figures | null {
    const reading = queryClient.getQueryData(query.queryKey);
    return reading?.access === 'readable'
      ? figuresOf(reading, calendar.get(), store.getState().saved.leftOut)
      : null;
  }

  const publish = oneAtATime(async () => {
    const reading = queryClient.getQueryData(query.queryKey);
    if (reading && isStorageLoaded()) {
      const {goals} = store.getState().saved;
      const snapshot = snapshotOf(
        knownFigures(),
        goals,
        reading.readAt.instant,
        currentTexts(),
      );
      await patiently(services.snapshots.publish(snapshot));
    }
  });
  const replan = oneAtATime(async () => {
    if (isStorageLoaded()) {
      const hasRead = queryClient.getQueryData(query.queryKey) !== undefined;
      await patiently(
        replanReminders(
          services,
          savedData,
          hasRead ? knownFigures() : undefined,
        ),
      );
    }
  });

  const hasCalendarMoved = () =>
    !isSameDayAndZone(calendar.get(), services.clock.now());
  function followCalendar() {
    if (hasCalendarMoved()) {
      calendar.set(services.clock.now());
    }
  }

  async function readAndPublish(isNewest: () => boolean) {
    followCalendar();
    applyLanguage(store.getState().saved.settings.language);
    const opening = savedData.open();
    await queryClient.cancelQueries(query);
    if (isNewest()) {
      await Promise.all([
        opening,
        queryClient.prefetchQuery({...query, staleTime: 0}),
      ]);
    }
    if (!isNewest()) {
      return newest;
    }
    followCalendar();
    if (queryClient.getQueryState(query.queryKey)?.status === 'success') {
      void queryClient.invalidateQueries({queryKey: queryKeys.details});
      await publish();
    }
    await replan();
  }

  let newest: Promise<void>;
  /** Never rejects. A newer refresh takes over from an older one, which then waits for it. */
  function refresh(): Promise<void> {
    const mine: Promise<void> = readAndPublish(() => newest === mine);
    newest = mine;
    return mine;
  }

  let before = store.getState().saved;
  let afterPaint: ReturnType<typeof setTimeout> | undefined;
  const stopFollowingChanges = store.subscribe(() => {
    const {goals, settings, leftOut} = store.getState().saved;
    const changed =
      goals !== before.goals ||
      settings !== before.settings ||
      leftOut !== before.leftOut;
    before = store.getState().saved;
    if (changed) {
      applyLanguage(settings.language);
    }
    // What loading changes is published by the refresh that loaded it.
    if (changed && isStorageLoaded()) {
      clearTimeout(afterPaint);
      afterPaint = setTimeout(() => void publish().then(replan), 0);
    }
  });

  const routeScan = createRouteScan(services.health);
  const stopWatching = watchForChanges(services, refresh, hasCalendarMoved);
  void refresh();

  return {
    services,
    store,
    queryClient,
    calendar,
    figuresOf,
    routeScan,
    refresh,
    stop() {
      stopWatching();
      stopFollowingChanges();
      clearTimeout(afterPaint);
      routeScan.stop();
      queryClient.clear();
    },
  };
}

export type Runtime = ReturnType<typeof startRuntime>;
