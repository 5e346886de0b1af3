import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {
  folderWith,
  healthXml,
  removeFolders,
  routeIn,
  workout,
  zipOf,
} from '../export/testExports';
import {differences} from './differences';

afterEach(removeFolders);

const NOW = '2027-01-06T20:00:00';
const ZIP = zipOf({
  'export.xml': healthXml(
    workout({totalEnergyBurned: 700, totalEnergyBurnedUnit: 'kcal'}),
    workout({sourceName: 'A copy'}),
    // Sunday in UTC, Monday in Berlin.
    workout({
      startDate: '2027-01-03 23:15:00 +0000',
      endDate: '2027-01-03 23:45:00 +0000',
      totalDistance: 5,
    }),
  ),
});

function run(script, folder, args, TZ = 'Europe/Berlin') {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, script), ...args],
    {encoding: 'utf8', env: {...process.env, TZ, INIT_CWD: folder}},
  );
  return {status, stdout, stderr};
}
const reportIn = zone =>
  JSON.parse(
    run('cli.ts', folderWith({'e.zip': ZIP}), ['e.zip', '--now', NOW], zone)
      .stdout,
  );

describe('the report command', () => {
  test('prints the figures in the zone of TZ', () => {
    const report = reportIn('Europe/Berlin');
    expect(report).toMatchObject({
      workouts: 3,
      totals: {
        week: {distanceM: 15_000, runs: 2, paceSecPerKm: 320, energyKcal: 700},
        last365: {runs: 2},
      },
      previous: {
        week: {distanceM: 0, runs: 0, paceSecPerKm: null, energyKcal: 0},
      },
      bests: [1800, 3000, null, null].map(timeSec => ({timeSec})),
    });
    expect(report.paceByDistance[1]).toEqual({
      fromM: 5000,
      runs: 1,
      paceSecPerKm: 360,
    });
    expect(report.milestones).toEqual([
      {kind: 'runCount', value: 1, date: '2027-01-04'},
      {kind: 'runOverKm', value: 5, date: '2027-01-05'},
    ]);
    expect(reportIn('UTC').totals.week.runs).toBe(1);
  });

  test('keeps warnings off stdout, and few', () => {
    const runs = Array.from({length: 15}, (_, i) =>
      workout({}, routeIn(`${i}.gpx`)),
    );
    const {status, stdout, stderr} = run(
      'cli.ts',
      folderWith({'e.xml': healthXml(...runs)}),
      ['e.xml', '--now', NOW],
    );
    expect([status, JSON.parse(stdout).workouts]).toEqual([0, 15]);
    expect(stderr).toMatch(
      /^(Warning: .*missing\n){10}Further warnings are not shown.\n$/,
    );
  });

  test.each([
    [[], 'UTC', 'Usage:'],
    [['lost.zip'], 'UTC', 'lost.zip: no such file or folder'],
    [['odd.xml'], 'UTC', '"1 2" is not a number'],
    [['e.zip', '--now', '2027-02-30T10:00'], 'UTC', 'is not a local time'],
    [['e.zip'], 'Europe/Berlim', 'is not a time zone'],
  ])('fails in one line for %j in %s', (args, zone, cause) => {
    const folder = folderWith({
      'e.zip': ZIP,
      'odd.xml': healthXml(workout({totalDistance: '1&#10;2'})),
    });
    const {status, stdout, stderr} = run('cli.ts', folder, args, zone);
    expect([status, stdout]).toEqual([1, '']);
    expect(stderr.split('\n')).toEqual([expect.stringContaining(cause), '']);
  });
});

describe('the comparison', () => {
  const expectation = report =>
    JSON.stringify({now: NOW, timeZone: 'Europe/Berlin', report});

  test('passes equal reports, and fails a difference or a lost half', () => {
    const report = reportIn('Europe/Berlin');
    const good = {'a.zip': ZIP, 'a.expected.json': expectation(report)};
    expect(run('compare.ts', folderWith(good), ['.'], 'UTC')).toMatchObject({
      status: 0,
      stdout: 'ok   a\n1 passed, 0 failed\n',
    });
    const mixed = {
      ...good,
      'b.zip': ZIP,
      'b.expected.json': expectation({...report, workouts: 4}),
      'c.zip': ZIP,
    };
    expect(run('compare.ts', folderWith(mixed), ['.'])).toMatchObject({
      status: 1,
      stdout: expect.stringMatching(
        /workouts: expected 4, got 3\n.*1 passed, 2 failed\n$/s,
      ),
    });
  });

  test('fails on a folder without exports', () => {
    expect(run('compare.ts', folderWith({}), ['.'])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('holds no NAME.zip'),
    });
  });

  test.each([
    ['distanceM', 1000, 1001, 1001.1],
    ['energyKcal', 0, 1, null],
    ['paceSecPerKm', 300, 299.9, 299.89],
    ['timeSec', 1000, 1003, 1003.1],
    ['runs', 2, 2, 3],
    ['runs', 0, 0, undefined],
  ])('holds %s to its tolerance', (field, expected, near, far) => {
    expect(differences({[field]: expected}, {[field]: near})).toEqual([]);
    expect(differences({[field]: expected}, {[field]: far})).toHaveLength(1);
  });

  test('takes milestones in any order, but each once and on its date', () => {
    const [a, b] = [1, 10].map(value => ({
      kind: 'runCount',
      value,
      date: '2027-01-04',
    }));
    const against = (...milestones) =>
      differences({milestones: [a, b]}, {milestones});
    expect(against(b, a)).toEqual([]);
    expect(against(a, b, b)).toHaveLength(1);
    expect(against(a, {...b, date: '2027-01-05'})).toHaveLength(1);
    expect(against(a)).toEqual([
      'milestones.runCount 10: expected "2027-01-04", got nothing',
    ]);
  });
});
