import {weakMapMemoize} from '@reduxjs/toolkit';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {BodyKind} from '../models/health';
import type {CountedRun} from '../models/history';
import {bodyFigures} from '../stats/body';
import {heartSpansOf, maxHeartRate} from '../stats/heartRate';
import {drawingOf} from '../stats/route/drawing';
import {cleanRoute} from '../stats/route/track';
import {queryKeys} from '../sync/queryKeys';
import {patiently} from '../sync/reading';
import {useAccess} from './reading';
import {useRuntime} from './runtime';
import {useAppState} from './saved';

// Each hook's `value` is the last good result, and undefined until there is one.

// Routes are large, so they are dropped soon after their screen closes.
const KEPT_MS = 10_000;

// Several cards ask for the same run. Weakly held, so the results go with their query.
const trackOf = weakMapMemoize(cleanRoute);
const drawn = weakMapMemoize(drawingOf);
const spansOf = weakMapMemoize(heartSpansOf);

function useHealthQuery<T>(
  queryKey: readonly string[],
  read: () => Promise<T>,
): UseQueryResult<T> {
  const access = useAccess();
  return useQuery({
    queryKey,
    queryFn: () => patiently(read()),
    enabled: access !== undefined && access !== 'unasked',
    gcTime: KEPT_MS,
  });
}

export function useTrack(run: CountedRun) {
  const {health} = useRuntime().services;
  const {data, isError} = useHealthQuery(queryKeys.route(run.id), () =>
    health.getRoute(run.id),
  );
  const value = data && trackOf(run, data);
  return {value, failed: isError};
}

export function useRouteDrawing(run: CountedRun) {
  const {value: track, failed} = useTrack(run);
  return {value: track && drawn(track), failed};
}

export function useHeartSpans(run: CountedRun) {
  const {health} = useRuntime().services;
  const {data, isError} = useHealthQuery(queryKeys.heartRate(run.id), () =>
    health.getHeartRate(run.id),
  );
  const value = data && spansOf(run, data);
  return {value, failed: isError};
}

export function useMaxHeartRate(run: CountedRun) {
  const {health} = useRuntime().services;
  const override = useAppState(state => state.saved.settings.maxHrOverride);
  const {data, isError} = useHealthQuery(queryKeys.birthDate, () =>
    health.getBirthDate(),
  );
  const isKnown = override !== null || data !== undefined;
  return {
    value: isKnown ? maxHeartRate(override, data ?? null, run.day) : undefined,
    failed: isError,
  };
}

/** The value is null where Health holds no such sample. */
export function useBody(kind: BodyKind) {
  const {health, clock} = useRuntime().services;
  const {data, isError} = useHealthQuery(queryKeys.body(kind), async () =>
    bodyFigures(await health.getBodySamples(kind), kind, clock.now()),
  );
  return {value: data, failed: isError};
}
