import {queryOptions} from '@tanstack/react-query';
import type {Services} from '../lib/Services';
import {withTimeout} from '../lib/withTimeout';
import type {Instant, Run} from '../models/health';
import type {Moment} from '../models/time';
import {queryKeys} from './queryKeys';

const PATIENCE_MS = 30_000;

/** A health read that fails, rather than hangs, when the store gives no answer. */
export const patiently = <T>(answer: Promise<T>) =>
  withTimeout(answer, PATIENCE_MS);

export interface Reading {
  /** `workoutsHidden`: something is readable, but no workout of any kind. */
  access: 'unasked' | 'nothingReadable' | 'workoutsHidden' | 'readable';
  workouts: readonly Run[];
  sharedSince: Instant | null;
  readAt: Moment;
}

async function read({health, clock}: Services): Promise<Reading> {
  if (!(await health.wasAsked())) {
    return {
      access: 'unasked',
      workouts: [],
      sharedSince: null,
      readAt: clock.now(),
    };
  }
  const [workouts, sharedSince] = await Promise.all([
    health.getRuns(),
    health.getSharedSince(),
  ]);
  let access: Reading['access'] = 'readable';
  if (workouts.length === 0) {
    const types = await health.requestAccess();
    if (types.workouts === 'denied') {
      access = Object.values(types).includes('granted')
        ? 'workoutsHidden'
        : 'nothingReadable';
    }
  }
  return {access, workouts, sharedSince, readAt: clock.now()};
}

export const readingQuery = (services: Services) =>
  queryOptions({
    queryKey: queryKeys.reading,
    queryFn: () => patiently(read(services)),
    gcTime: Infinity,
  });
