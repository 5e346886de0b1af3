import {createClock} from './clock/Clock';
import type {LocalHealth} from './health/localHealth';
import {BlankMap} from './map/BlankMap';
import {createLocalReminders} from './reminders/localReminders';
import type {Services} from './Services';
import {createLocalSnapshots} from './snapshot/localSnapshots';

/** The services of the preview and the tests, which need no iPhone. */
export const createLocalServices = (
  health: LocalHealth,
  {storage, sharing}: Pick<Services, 'storage' | 'sharing'>,
) =>
  ({
    clock: createClock(),
    health,
    reminders: createLocalReminders(() => Date.now()),
    snapshots: createLocalSnapshots(),
    storage,
    sharing,
    RouteMap: BlankMap,
  }) satisfies Services;
