import {symlinkSync, truncateSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {readExport} from './readExport';
import {
  element,
  fileWith,
  folderWith,
  gpx,
  healthXml,
  removeFolders,
  routeIn,
  workout,
  zipOf,
} from './testExports';

afterEach(removeFolders);

const XML = healthXml(
  workout(
    {},
    routeIn('/routes/a.gpx', '/routes/a.gpx'),
    routeIn('routes/ü.gpx'),
  ),
);
const FILES = {
  '__MACOSX/health/._导出.xml': XML,
  'health/export_cda.xml': '<ClinicalDocument/><component/>',
  'health/导出.xml': XML,
  'health/routes/a.gpx': gpx(0, 1),
  'health/routes/ü.gpx': gpx(2),
};

describe.each([
  ['a zip', () => fileWith('renamed', zipOf(FILES))],
  ['the unpacked folder', () => folderWith(FILES)],
  ["the export's own folder", () => path.join(folderWith(FILES), 'health')],
  ['the XML', () => path.join(folderWith(FILES), 'health/导出.xml')],
])('%s', (_, location) => {
  test('gives the run, each route file once, and progress to the end', async () => {
    const onProgress = jest.fn();
    const {runs, routeOf} = await readExport(location(), onProgress);
    expect(runs).toMatchObject([{distanceM: 10_000, hasRoute: true}]);
    expect(await routeOf(runs[0].id)).toEqual(
      [0, 1, 2].map(minute => ({
        runId: runs[0].id,
        t: Date.UTC(2027, 0, 5, 6, minute),
        lat: 52 + minute / 500,
        lon: 13,
        altM: 40,
        speedMps: 3.5,
      })),
    );
    const bytes = Buffer.byteLength(XML);
    expect(onProgress).toHaveBeenLastCalledWith(bytes, bytes);
  });
});

test('a run has a route only with a point, and damage is told', async () => {
  const warn = jest.fn();
  const routes = {
    'none.gpx': gpx(),
    'empty.gpx': '',
    'cut.gpx': gpx(0, 1, 2).slice(0, -60),
  };
  const xml = healthXml(
    ...['lost.gpx', ...Object.keys(routes)].map(name =>
      workout({}, routeIn(name)),
    ),
  );
  const {runs, routeOf} = await readExport(
    fileWith('e.zip', zipOf({'e.xml': xml, ...routes})),
    undefined,
    warn,
  );
  expect(runs.map(run => run.hasRoute)).toEqual([false, false, false, true]);
  expect(await routeOf(runs[3].id)).toHaveLength(2);
  expect(warn.mock.calls.flat()).toEqual([
    'lost.gpx: the route file is missing',
    'empty.gpx: the route file is empty',
    expect.stringMatching(
      /^cut.gpx: the rest of the route is left out: cut off/,
    ),
  ]);
});

test('a long route in a zip can be read again and again', async () => {
  const long = gpx(...Array.from({length: 5000}, (_, i) => i));
  const zip = zipOf({
    'e.xml': healthXml(workout({}, routeIn('r.gpx'))),
    'r.gpx': long,
  });
  const {runs, routeOf} = await readExport(fileWith('e.zip', zip));
  const routes = await Promise.all([1, 2, 3].map(() => routeOf(runs[0].id)));
  expect(routes.map(route => route.length)).toEqual([5000, 5000, 5000]);
});

test('reads a route of Location elements', async () => {
  const location = element('Location', {
    date: '2027-01-05 07:00:00 +0100',
    latitude: 0,
    longitude: -1.5,
    speed: -1,
  });
  const {runs, routeOf} = await readExport(
    fileWith(
      'e.xml',
      healthXml(workout({}, element('WorkoutRoute', {}, location))),
    ),
  );
  expect(await routeOf(runs[0].id)).toEqual([
    {
      runId: runs[0].id,
      t: runs[0].start,
      lat: 0,
      lon: -1.5,
      altM: null,
      speedMps: null,
    },
  ]);
});

test.each(['../other.gpx', '/../other.gpx', '..\\other.gpx', 'link.gpx'])(
  'refuses the route %s, outside the export',
  async reference => {
    const top = folderWith({
      'other.gpx': gpx(0),
      'health/own.gpx': gpx(1),
      'health/export.xml': healthXml(
        workout({}, routeIn('own.gpx', reference)),
      ),
    });
    symlinkSync(path.join(top, 'other.gpx'), path.join(top, 'health/link.gpx'));
    await expect(readExport(top)).rejects.toThrow('leads outside the export');
  },
);

test.each([
  ['the file is empty', ''],
  [
    'not an Apple Health export: not valid UTF-8 XML at line',
    'date,km\n2027-01-05,10\n',
  ],
  ['not an Apple Health export: its root is gpx', gpx(0)],
  [
    'not an Apple Health export: it holds no XML file',
    zipOf({'a.xml': '<a/>', 'b.txt': XML}),
  ],
  [
    'holds several exports (a/e.xml, b/e.xml)',
    zipOf({'a/e.xml': XML, 'b/e.xml': XML}),
  ],
  ['cut off at line 3', XML.slice(0, 120)],
  ['cut off at line 3', zipOf({'e.xml': XML.slice(0, 120)})],
  ['not valid UTF-8 XML at line 3', XML.replace('</Workout>', '</Other>')],
  ['the zip is cut off or damaged', zipOf(FILES).subarray(0, 300)],
  [
    'the zip is cut off or damaged; copy or export it again (wrong checksum)',
    zipOf(FILES, () => 1),
  ],
])('says "%s"', async (cause, content) => {
  const file = fileWith('export', content);
  await expect(readExport(file)).rejects.toThrow(`${file}: ${cause}`);
});

test('no cut-off export reads as a shorter one', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(Buffer.from(XML), zipOf(FILES)),
      fc.nat(),
      (whole, cut) =>
        expect(
          readExport(fileWith('export', whole.subarray(0, cut % whole.length))),
        ).rejects.toThrow(/cut off|empty|not an Apple Health export/),
    ),
    {seed: 1, numRuns: 60},
  ));

test('refuses an XML file over the limit before reading it', async () => {
  const file = fileWith('export.xml', XML);
  truncateSync(file, 20e9 + 1);
  const onProgress = jest.fn();
  await expect(readExport(file, onProgress)).rejects.toThrow(
    'export.xml holds 20.1 GB, over the limit of 20 GB',
  );
  expect(onProgress).not.toHaveBeenCalled();
});
