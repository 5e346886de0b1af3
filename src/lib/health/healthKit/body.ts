import {
  getDateOfBirthAsync,
  queryQuantitySamples,
} from '@kingstinct/react-native-healthkit';
import type {BodyKind, BodySample} from '../../../models/health';
import type {IsoDate} from '../../../models/time';
import {DAY_MS, isoOfDay, localDayOf} from '../../../stats/calendar';
import {deviceZoneName, zoneNamed} from '../../clock/zone';
import {IDENTIFIERS, NO_LIMIT, UNITS, type QuantityType} from './identifiers';
import {hasAnyWorkout} from './workouts';

/** Oldest first. */
export const readQuantities = (type: QuantityType, limit: number) =>
  queryQuantitySamples(IDENTIFIERS[type], {
    limit,
    unit: UNITS[type],
    ascending: true,
  });

/** Body fat is a fraction, so more than 1 was saved as a percentage by mistake. */
const fatPercent = (quantity: number) =>
  quantity > 1 ? quantity : Math.round(quantity * 1e6) / 1e4;

export async function readBodySamples(kind: BodyKind): Promise<BodySample[]> {
  const isWeight = kind === 'weight';
  const samples = await readQuantities(isWeight ? 'bodyMass' : kind, NO_LIMIT);
  return samples.map(({uuid, startDate, quantity}) => ({
    id: uuid,
    kind,
    t: startDate.getTime(),
    value: isWeight ? quantity : fatPercent(quantity),
  }));
}

async function readBirthMidnight(): Promise<Date | undefined> {
  try {
    return await getDateOfBirthAsync();
  } catch {
    // A refusal can throw too, with only translated text to tell it from a failure.
    // So it counts as one if the store answers another query and still throws here.
    await hasAnyWorkout();
    return getDateOfBirthAsync().catch(() => undefined);
  }
}

export async function readBirthDate(): Promise<IsoDate | null> {
  const midnight = await readBirthMidnight();
  if (!midnight) {
    return null;
  }
  // It is midnight where the date was entered, which need not be here.
  const noon = midnight.getTime() + DAY_MS / 2;
  return isoOfDay(localDayOf(noon, zoneNamed(deviceZoneName())));
}
