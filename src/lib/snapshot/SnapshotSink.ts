import type {Snapshot} from '../../models/snapshot';

/** The way out to the watch, the widgets and Siri. */
export interface SnapshotSink {
  publish(snapshot: Snapshot): Promise<void>;
}
