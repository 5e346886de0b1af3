import type {BodySample} from '../../src/models/health';
import type {IsoDate} from '../../src/models/time';
import {createHeartRateLog, type HeartRateLog} from './heartRateLog';
import {messageOf, orWarn, type Warn} from './problems';
import {instantIn, quantityOf, type Attributes, type Measure} from './values';
import {
  workoutElement,
  type ExportedWorkout,
  type WorkoutElement,
} from './workout';
import {readXml, XmlError} from './xml';

interface HealthXml {
  workouts: ExportedWorkout[];
  heartRate: HeartRateLog;
  bodySamples: Omit<BodySample, 'id'>[];
  birthDate: IsoDate | null;
}

const RUNNING = 'HKWorkoutActivityTypeRunning';
const TOP_LEVEL = 2;

function sampleValue(measure: Measure, {value, unit}: Attributes): number {
  const quantity = quantityOf(measure, value, unit);
  if (quantity === null || quantity <= 0) {
    throw new Error(`"${value ?? ''}" is no ${measure}`);
  }
  return quantity;
}

function addRecord(found: HealthXml, record: Attributes) {
  switch (record.type?.trim()) {
    case 'HKQuantityTypeIdentifierHeartRate': {
      const {startDate, endDate = startDate} = record;
      const t = instantIn(startDate);
      const end = endDate === startDate ? t : Math.max(t, instantIn(endDate));
      found.heartRate.add(t, end, sampleValue('heart rate', record));
      break;
    }
    case 'HKQuantityTypeIdentifierBodyMass':
      found.bodySamples.push({
        kind: 'weight',
        t: instantIn(record.startDate),
        value: sampleValue('weight', record),
      });
      break;
    case 'HKQuantityTypeIdentifierBodyFatPercentage': {
      // A fraction, despite its unit. Above 1 it can only be a percentage already.
      const share = sampleValue('percentage', record);
      found.bodySamples.push({
        kind: 'bodyFat',
        t: instantIn(record.startDate),
        value: share > 1 ? share : share * 100,
      });
    }
  }
}

function birthDateOf(me: Attributes): IsoDate | null {
  const date = me.HKCharacteristicTypeIdentifierDateOfBirth?.trim();
  if (date && new Date(date).toJSON()?.slice(0, 10) !== date) {
    throw new Error(`"${date}" is not a date like 1985-03-10`);
  }
  return date || null;
}

/** Picks the runs, heart rate, body samples and birth date out of the main XML. */
export async function readHealthXml(
  chunks: AsyncIterable<Buffer>,
  warn: Warn,
): Promise<HealthXml> {
  const found: HealthXml = {
    workouts: [],
    heartRate: createHeartRateLog(),
    bodySamples: [],
    birthDate: null,
  };
  let hasRoot = false;
  let workout: WorkoutElement | null = null;
  let topLevelLine = 0;
  const warnOfLine: Warn = message => warn(`line ${topLevelLine}: ${message}`);

  function open(
    name: string,
    attributes: Attributes,
    depth: number,
    line: number,
  ) {
    if (depth === TOP_LEVEL) {
      topLevelLine = line;
      if (name === 'Record') {
        orWarn(() => addRecord(found, attributes), 'a record', warnOfLine);
      } else if (
        name === 'Workout' &&
        attributes.workoutActivityType?.trim() === RUNNING
      ) {
        workout = workoutElement(attributes, warnOfLine);
      } else if (name === 'Me') {
        found.birthDate = orWarn(
          () => birthDateOf(attributes),
          'the birth date',
          warnOfLine,
        );
      }
    } else if (depth > TOP_LEVEL) {
      workout?.add(name, attributes, depth - TOP_LEVEL);
    } else if (name === 'HealthData') {
      hasRoot = true;
    } else {
      throw new Error(
        `not an Apple Health export: its root is ${name}, not HealthData`,
      );
    }
  }

  function close(_: string, depth: number) {
    if (workout && depth === TOP_LEVEL) {
      try {
        found.workouts.push(workout.finish());
      } catch (error) {
        throw new Error(
          `the run at line ${topLevelLine} cannot be read: ${messageOf(error)}`,
        );
      }
      workout = null;
    }
  }

  await readXml(chunks, {open, close}).catch(error => {
    throw error instanceof XmlError && !hasRoot
      ? new Error(`not an Apple Health export: ${error.message}`)
      : error;
  });
  return found;
}
