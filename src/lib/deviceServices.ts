import AsyncStorage from '@react-native-async-storage/async-storage';
import {createClock} from './clock/Clock';
import {createHealthKitSource} from './health/healthKit/healthKitSource';
import {AppleMap} from './map/AppleMap';
import {notifeeReminders} from './reminders/notifeeReminders';
import type {Services} from './Services';
import {shareSheet} from './sharing/shareSheet';
import {deviceSnapshots} from './snapshot/deviceSnapshots';

export const createDeviceServices = (): Services => ({
  clock: createClock(),
  health: createHealthKitSource(),
  RouteMap: AppleMap,
  reminders: notifeeReminders,
  sharing: shareSheet,
  snapshots: deviceSnapshots,
  storage: AsyncStorage,
});
