import type {RoutePoint} from '../../src/models/health';
import type {ExportFiles} from './exportFiles';
import {orWarn, type Warn} from './problems';
import {instantIn, numberOf, type Attributes} from './values';
import {readXml, XmlError} from './xml';

type Point = Omit<RoutePoint, 'runId'>;

/** Where a run's points are: in the main XML, in GPX files, or both. */
export interface RouteSource {
  inline: Float64Array;
  references: string[];
}

const FIELDS = 5;

function pointOf(
  time?: string,
  lat?: string,
  lon?: string,
  alt?: string,
  speed?: string,
): Point {
  const place = {lat: numberOf(lat), lon: numberOf(lon)};
  if (place.lat === null || place.lon === null) {
    throw new Error('it has no latitude or longitude');
  }
  // Core Location writes a negative speed for "unknown".
  const speedMps = numberOf(speed) ?? -1;
  return {
    t: instantIn(time),
    lat: place.lat,
    lon: place.lon,
    altM: numberOf(alt),
    speedMps: speedMps < 0 ? null : speedMps,
  };
}

/** Packs `Location` elements tightly, as an old export holds millions of them. */
export function packLocations(
  locations: readonly Attributes[],
  warn: Warn,
): Float64Array {
  const values = new Float64Array(locations.length * FIELDS);
  let used = 0;
  for (const {date, latitude, longitude, altitude, speed} of locations) {
    const point = orWarn(
      () => pointOf(date, latitude, longitude, altitude, speed),
      'a route point',
      warn,
    );
    if (point) {
      values.set(
        [
          point.t,
          point.lat,
          point.lon,
          point.altM ?? NaN,
          point.speedMps ?? NaN,
        ],
        used,
      );
      used += FIELDS;
    }
  }
  return values.subarray(0, used);
}

function unpackLocations(values: Float64Array): Point[] {
  const optional = (at: number) =>
    Number.isNaN(values[at]) ? null : values[at]!;
  return Array.from({length: values.length / FIELDS}, (_, index) => {
    const at = index * FIELDS;
    return {
      t: values[at]!,
      lat: values[at + 1]!,
      lon: values[at + 2]!,
      altM: optional(at + 3),
      speedMps: optional(at + 4),
    };
  });
}

/** Reads until it has `enough` points. A damaged file gives those before the damage. */
async function readGpx(
  files: ExportFiles,
  reference: string,
  warn: Warn,
  enough = Infinity,
): Promise<Point[]> {
  const warnOfFile: Warn = message => warn(`${reference}: ${message}`);
  const file = await files.route(reference);
  if (!file?.bytes) {
    warnOfFile(`the route file is ${file ? 'empty' : 'missing'}`);
    return [];
  }
  const points: Point[] = [];
  let fields: Attributes | null = null;
  let content = '';
  try {
    await readXml(file.read(), {
      open(name, attributes) {
        fields = name === 'trkpt' ? attributes : fields;
        content = '';
      },
      text: text => (content += text),
      close(name) {
        if (name === 'trkpt' && fields) {
          const {time, lat, lon, ele, speed} = fields;
          const point = orWarn(
            () => pointOf(time, lat, lon, ele, speed),
            'a route point',
            warnOfFile,
          );
          if (point) {
            points.push(point);
          }
          fields = null;
        } else if (fields) {
          fields[name] = content;
        }
      },
      isDone: () => points.length >= enough,
    });
  } catch (error) {
    if (!(error instanceof XmlError)) {
      throw error;
    }
    warnOfFile(`the rest of the route is left out: ${error.message}`);
  }
  return points;
}

export async function hasPoints(
  source: RouteSource,
  files: ExportFiles,
  warn: Warn,
): Promise<boolean> {
  let found = source.inline.length > 0;
  for (const reference of source.references) {
    if (found) {
      // Only looked up, so that a forbidden file is refused now and not on first view.
      await files.route(reference);
    } else {
      found = (await readGpx(files, reference, warn, 1)).length > 0;
    }
  }
  return found;
}

export async function loadRoute(
  runId: string,
  source: RouteSource,
  files: ExportFiles,
  warn: Warn,
): Promise<RoutePoint[]> {
  const parts = [unpackLocations(source.inline)];
  for (const reference of source.references) {
    parts.push(await readGpx(files, reference, warn));
  }
  return parts.flat().map(point => ({runId, ...point}));
}
