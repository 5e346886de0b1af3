import type {Snapshot} from '../../models/snapshot';
import type {SnapshotSink} from './SnapshotSink';

/** Records what was pushed. */
export function createLocalSnapshots(): SnapshotSink & {pushed: Snapshot[]} {
  const pushed: Snapshot[] = [];
  return {
    pushed,
    async publish(snapshot) {
      pushed.push(snapshot);
    },
  };
}
