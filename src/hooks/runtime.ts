import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Cell} from '../sync/cell';
import type {Runtime} from '../sync/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = () => useContext(RuntimeContext)!;

export const useCell = <T>(cell: Cell<T>) =>
  useSyncExternalStore(cell.subscribe, cell.get);

/** The day and zone in force; its time of day is not kept current. */
export const useCalendar = () => useCell(useRuntime().calendar);
