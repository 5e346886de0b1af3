import RunBridge from '../../native/NativeRunBridge';
import type {SnapshotSink} from './SnapshotSink';

export const deviceSnapshots: SnapshotSink = {
  publish: snapshot => RunBridge.publishSnapshot(JSON.stringify(snapshot)),
};
