import type {LocalHealthData} from '../../src/lib/health/localHealth';
import type {Moment} from '../../src/models/time';
import {demoHistory} from '../demo/demoHistory';

async function ask<T>(path: string): Promise<T> {
  const response = await fetch(`/export/${path}`);
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.json();
}

/** The export that the preview was started with, or else the demo history. */
export async function healthContents(
  options: URLSearchParams,
  now: Moment,
): Promise<LocalHealthData> {
  const exported = await ask<Omit<
    LocalHealthData,
    'routeOf' | 'heartRateOf'
  > | null>('contents');
  return exported
    ? {
        ...exported,
        routeOf: id => ask(`route?run=${encodeURIComponent(id)}`),
        heartRateOf: id => ask(`heartRate?run=${encodeURIComponent(id)}`),
      }
    : demoHistory({
        seed: Number(options.get('seed') ?? 1),
        now: now.instant,
        zone: now.zone,
        runs: Number(options.get('runs')) || undefined,
      });
}
