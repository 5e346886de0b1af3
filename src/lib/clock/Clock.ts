import type {Moment, Zone} from '../../models/time';
import {momentAt} from '../../stats/calendar';
import {deviceZoneName, zoneNamed} from './zone';

export interface Clock {
  /** The present, in the zone that the device is in at this call. */
  now(): Moment;
}

export function createClock(zoneName = deviceZoneName): Clock {
  let zone: Zone | undefined;
  return {
    now() {
      const name = zoneName();
      if (zone?.name !== name) {
        zone = zoneNamed(name);
      }
      return momentAt(Date.now(), zone);
    },
  };
}
