import {createHealthKitSource} from '../../src/lib/health/healthKit/healthKitSource';
import {IDENTIFIERS} from '../../src/lib/health/healthKit/identifiers';
import {phone, resetPhone} from './phone';

/**
 * The source at a launch after access was asked. The test must have put
 * `library` and `runBridge` in place of the real modules.
 */
export function openHealthKit(state: Partial<typeof phone> = {}) {
  resetPhone({requested: new Set(Object.values(IDENTIFIERS)), ...state});
  return createHealthKitSource();
}

export const callsOf = (name: string) =>
  phone.calls.filter(call => call === name).length;
