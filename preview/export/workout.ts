import {
  humidityPercent,
  pausesFromEvents,
} from '../../src/lib/health/workoutFields';
import type {Run} from '../../src/models/health';
import {orWarn, type Warn} from './problems';
import {packLocations, type RouteSource} from './routes';
import {
  detached,
  instantIn,
  quantityIn,
  quantityOf,
  type Attributes,
  type Measure,
} from './values';

export interface ExportedWorkout {
  run: Omit<Run, 'id' | 'hasRoute'>;
  route: RouteSource;
}

export interface WorkoutElement {
  /** Takes the elements inside the workout in order; its children have depth 1. */
  add(name: string, attributes: Attributes, depth: number): void;
  finish(): ExportedWorkout;
}

const EVENT_KINDS = new Map<string | undefined, 'pause' | 'resume'>([
  ['HKWorkoutEventTypePause', 'pause'],
  ['HKWorkoutEventTypeResume', 'resume'],
]);

/** Throws on a value that a total depends on, and warns of any other. */
export function workoutElement(own: Attributes, warn: Warn): WorkoutElement {
  const statistics = new Map<string | undefined, Attributes>();
  const metadata = new Map<string | undefined, string | undefined>();
  const events: {kind: 'pause' | 'resume'; date?: string}[] = [];
  const locations: Attributes[] = [];
  const references = new Set<string>();
  let child = '';

  function statistic(type: string, measure: Measure, field: string) {
    const found = statistics.get(`HKQuantityTypeIdentifier${type}`);
    return quantityOf(measure, found?.[field], found?.unit);
  }
  const detail = (key: string, measure: Measure) =>
    orWarn(() => quantityIn(measure, metadata.get(key)), key, warn);

  return {
    add(name, attributes, depth) {
      // A `WorkoutActivity` repeats the statistics and events for its own stretch.
      if (depth === 1) {
        child = name;
        const kind = EVENT_KINDS.get(attributes.type);
        if (name === 'WorkoutStatistics') {
          statistics.set(attributes.type, attributes);
        } else if (name === 'MetadataEntry') {
          metadata.set(attributes.key, attributes.value);
        } else if (name === 'WorkoutEvent' && kind) {
          events.push({kind, date: attributes.date});
        }
      } else if (child === 'WorkoutRoute' && name === 'Location') {
        locations.push(attributes);
      } else if (
        child === 'WorkoutRoute' &&
        name === 'FileReference' &&
        attributes.path
      ) {
        references.add(detached(attributes.path.trim()));
      }
    },
    finish() {
      const start = instantIn(own.startDate);
      const end = instantIn(own.endDate);
      const humidity = detail('HKWeatherHumidity', 'percentage');
      return {
        run: {
          start,
          end,
          durationSec:
            quantityOf('duration', own.duration, own.durationUnit) ??
            (end - start) / 1000,
          distanceM:
            statistic('DistanceWalkingRunning', 'length', 'sum') ??
            quantityOf('length', own.totalDistance, own.totalDistanceUnit) ??
            0,
          energyKcal:
            statistic('ActiveEnergyBurned', 'energy', 'sum') ??
            quantityOf(
              'energy',
              own.totalEnergyBurned,
              own.totalEnergyBurnedUnit,
            ),
          sourceName: detached(own.sourceName?.trim() ?? ''),
          // An export names no bundle.
          sourceBundle: '',
          tempC: detail('HKWeatherTemperature', 'temperature'),
          humidityPct: humidity === null ? null : humidityPercent(humidity),
          elevGainM: detail('HKElevationAscended', 'length'),
          avgHr: orWarn(
            () => statistic('HeartRate', 'heart rate', 'average'),
            'the average heart rate',
            warn,
          ),
          indoor: metadata.get('HKIndoorWorkout')?.trim() === '1',
          pauses: pausesFromEvents(
            events.map(({kind, date}) => ({kind, t: instantIn(date)})),
            end,
          ),
        },
        route: {
          inline: packLocations(locations, warn),
          references: [...references],
        },
      };
    },
  };
}
