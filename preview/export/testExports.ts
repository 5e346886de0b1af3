import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {crc32, deflateRawSync} from 'node:zlib';

// Builders of small exports, for tests.

type Files = Record<string, string | Buffer>;

export function element(
  name: string,
  attributes: Record<string, string | number | undefined> = {},
  inner = '',
) {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${pairs.join('')}>${inner}</${name}>`;
}

export const healthXml = (...lines: string[]) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<HealthData>',
    ...lines,
    '</HealthData>',
  ].join('\n');

/** 10 km in 50 minutes, from 06:00 UTC on 5 January 2027. */
export const workout = (attributes = {}, ...children: string[]) =>
  element(
    'Workout',
    {
      workoutActivityType: 'HKWorkoutActivityTypeRunning',
      startDate: '2027-01-05 07:00:00 +0100',
      endDate: '2027-01-05 07:50:00 +0100',
      totalDistance: 10,
      totalDistanceUnit: 'km',
      ...attributes,
    },
    children.join(''),
  );

export const routeIn = (...files: string[]) =>
  element(
    'WorkoutRoute',
    {},
    files.map(file => element('FileReference', {path: file})).join(''),
  );

/** A point for each of the given minutes after 06:00 UTC. */
export const gpx = (...minutes: number[]) =>
  `<gpx><metadata><time>2030-01-01T00:00:00Z</time></metadata><trk><trkseg>${minutes
    .map(minute => {
      const time = new Date(Date.UTC(2027, 0, 5, 6, minute)).toISOString();
      return `<trkpt lon="13" lat="${52 + minute / 500}"><ele>40</ele><time>${time}</time><extensions><speed>3.5</speed></extensions></trkpt>`;
    })
    .join('\n')}</trkseg></trk></gpx>`;

/** A little-endian number of `bytes` bytes. */
function field(bytes: number, value = 0) {
  const buffer = Buffer.alloc(Math.max(bytes, 4));
  buffer.writeUInt32LE(value);
  return buffer.subarray(0, bytes);
}

export function zipOf(
  files: Files,
  checksumOf: (data: Buffer) => number = crc32,
): Buffer {
  let body = Buffer.alloc(0);
  let contents = Buffer.alloc(0);
  for (const [file, content] of Object.entries(files)) {
    const name = Buffer.from(file);
    const data = Buffer.from(content);
    const packed = deflateRawSync(data);
    const header = [
      field(2, 20),
      field(2),
      field(2, 8),
      field(4),
      field(4, checksumOf(data)),
      field(4, packed.length),
      field(4, data.length),
      field(2, name.length),
      field(2),
    ];
    contents = Buffer.concat([
      contents,
      field(4, 0x02014b50),
      field(2, 20),
      ...header,
      field(10),
      field(4, body.length),
      name,
    ]);
    body = Buffer.concat([body, field(4, 0x04034b50), ...header, name, packed]);
  }
  const count = field(2, Object.keys(files).length);
  return Buffer.concat([
    body,
    contents,
    field(4, 0x06054b50),
    field(4),
    count,
    count,
    field(4, contents.length),
    field(4, body.length),
    field(2),
  ]);
}

const folders: string[] = [];

/** Writes the files into a new temporary folder. */
export function folderWith(files: Files): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'health-export-'));
  folders.push(folder);
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), {recursive: true});
    writeFileSync(path.join(folder, name), content);
  }
  return folder;
}

export const fileWith = (name: string, content: string | Buffer) =>
  path.join(folderWith({[name]: content}), name);

export const removeFolders = () =>
  folders.splice(0).forEach(folder => rmSync(folder, {recursive: true}));
