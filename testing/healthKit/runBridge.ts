/** Stands in for src/native/NativeRunBridge. */
import type {Spec} from '../../src/native/NativeRunBridge';
import {
  HEART_RATE,
  isShared,
  openStore,
  phone,
  recordCall,
  ROUTES,
  sharedWorkouts,
} from './phone';

const runBridge: Spec = {
  async findWorkoutsWithRoute(ids) {
    phone.routeChecks.push(ids);
    const asked = new Set(
      openStore('findWorkoutsWithRoute', ROUTES) ? ids : [],
    );
    const found = sharedWorkouts()
      .filter(({sample, routes}) => asked.has(sample.uuid) && routes.length > 0)
      .map(({sample}) => sample.uuid);
    if (phone.routeCheckMs > 0) {
      await new Promise<void>(done => setTimeout(done, phone.routeCheckMs));
    }
    return found;
  },
  /** Whole samples, one after another, in the order they were saved. */
  async readHeartRateSeries(from, to) {
    const samples = openStore('readHeartRateSeries', HEART_RATE)
      ? phone.heartRate
      : [];
    return samples
      .filter(series =>
        series.some(({start, end}) => end >= from && start <= to),
      )
      .flat()
      .filter(({start}) => isShared(start));
  },
  async waitUntilUnlocked() {
    recordCall('waitUntilUnlocked');
    if (phone.locked) {
      await new Promise<void>(resolve => phone.onUnlock.push(resolve));
    }
  },
  async publishSnapshot() {
    recordCall('publishSnapshot');
  },
};

export default runBridge;
