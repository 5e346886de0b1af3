import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Runtime} from '../sync/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = () => useContext(RuntimeContext)!;

/** The day and zone in force; its time of day is not kept current. */
export function useCalendar() {
  const {calendar} = useRuntime();
  return useSyncExternalStore(calendar.subscribe, calendar.get);
}
