import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Clock} from './clock/Clock';
import type {HealthSource} from './health/HealthSource';
import type {RouteMap} from './map/RouteMap';
import type {Reminders} from './reminders/Reminders';
import type {ImageSharing} from './sharing/ImageSharing';
import type {SnapshotSink} from './snapshot/SnapshotSink';

export type KeyValueStorage = Pick<AsyncStorage, 'getItem' | 'setItem'>;

/** Everything outside the app. The phone, the preview and the tests each bring their own. */
export interface Services {
  clock: Clock;
  health: HealthSource;
  RouteMap: RouteMap;
  reminders: Reminders;
  sharing: ImageSharing;
  snapshots: SnapshotSink;
  storage: KeyValueStorage;
}
