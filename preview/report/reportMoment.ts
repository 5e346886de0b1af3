import {zoneNamed} from '../../src/lib/clock/zone';
import type {Moment, Zone} from '../../src/models/time';
import {instantOf, momentAt} from '../../src/stats/calendar';

const LOCAL_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d)?$/;

function zoneOf(name: string): Zone {
  try {
    return zoneNamed(name);
  } catch {
    throw new Error(`"${name}" is not a time zone like Europe/Berlin`);
  }
}

/** The moment at which clocks in that zone show `local`; without it, the present. */
export function reportMoment(
  local: string | undefined,
  zoneName: string,
): Moment {
  const zone = zoneOf(zoneName);
  if (local === undefined) {
    return momentAt(Date.now(), zone);
  }
  const wall = new Date(`${local}Z`);
  // `Date` reads 30 February as a day in March.
  if (
    !LOCAL_TIME.test(local) ||
    !wall.toJSON()?.startsWith(local.slice(0, 10))
  ) {
    throw new Error(`"${local}" is not a local time like 2027-01-06T20:00:00`);
  }
  return momentAt(instantOf(wall.getTime(), zone), zone);
}
