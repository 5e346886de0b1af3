import {useMutation, useQuery} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useState} from 'react';
import type {Figures} from '../sync/figures';
import {readingQuery} from '../sync/reading';
import {useCalendar, useRuntime} from './runtime';
import {useAppState} from './saved';

export type {Figures};

const SLOW_AFTER_MS = 3000;

// The refresh does the reading, so these only watch.
const useReadingQuery = () =>
  useQuery({...readingQuery(useRuntime().services), enabled: false});

export const FiguresContext = createContext<Figures | undefined>(undefined);

/** The last good result. Undefined until there is one. */
export const useFigures = () => useContext(FiguresContext);

export function useLatestFigures(): Figures | undefined {
  const {figuresOf} = useRuntime();
  const reading = useReadingQuery().data;
  const calendar = useCalendar();
  const leftOut = useAppState(state => state.saved.leftOut);
  const isLoading = useAppState(state => state.status.storage === 'loading');
  return reading && !isLoading
    ? figuresOf(reading, calendar, leftOut)
    : undefined;
}

export const useAccess = () => useReadingQuery().data?.access;

export function useReadStatus() {
  const {data, isError, isFetching} = useReadingQuery();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = isFetching
      ? setTimeout(setSlow, SLOW_AFTER_MS, true)
      : undefined;
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isFetching]);
  return {readAt: data?.readAt, failed: isError, isSlow};
}

/** A refresh that the user asked for, and whether it is still under way. */
export function useRefresh() {
  const runtime = useRuntime();
  const [busy, setBusy] = useState(false);
  async function refresh() {
    setBusy(true);
    await runtime.refresh();
    setBusy(false);
  }
  return {refresh, busy};
}

/** Asks for access, which shows the sheet the first time only, and reads again. */
export function useAccessRequest() {
  const {services, refresh} = useRuntime();
  const {failed} = useReadStatus();
  const request = useMutation({
    mutationFn: () => services.health.requestAccess().finally(refresh),
    networkMode: 'always',
    gcTime: 0,
  });
  return {
    ask: () => request.mutate(),
    busy: request.isPending,
    answered: request.isSuccess,
    failed: failed || request.isError,
  };
}
