import type {LocalHealthConditions} from '../src/lib/health/localHealth';
import {HEALTH_TYPES} from '../src/models/health';
import {DAY_MS} from '../src/stats/calendar';

/** How the preview's health store can behave, by the name that chooses it. */
export const STORES = {
  full: {},
  empty: {},
  unasked: {asked: false},
  refused: {asked: false, refused: HEALTH_TYPES},
  failing: {failing: true},
  slow: {delayMs: 5000},
  limited: {sharedSince: Date.now() - 30 * DAY_MS},
} satisfies Record<string, Partial<LocalHealthConditions>>;

export type StoreName = keyof typeof STORES;

export const isStoreName = (name: string): name is StoreName =>
  Object.hasOwn(STORES, name);
