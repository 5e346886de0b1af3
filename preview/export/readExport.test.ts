import fc from 'fast-check';
import {readExport} from './readExport';
import {
  element,
  fileWith,
  healthXml,
  removeFolders,
  workout,
} from './testExports';

afterEach(removeFolders);

const START = Date.UTC(2027, 0, 5, 6);
const MINUTE = 60_000;
const dateAt = minute =>
  `${new Date(START + minute * MINUTE).toISOString().slice(0, 19).replace('T', ' ')} +0000`;
const statistic = (type, rest) =>
  element('WorkoutStatistics', {
    type: `HKQuantityTypeIdentifier${type}`,
    ...rest,
  });
const metadata = (key, value) => element('MetadataEntry', {key, value});
const event = (type, minute) =>
  element('WorkoutEvent', {
    type: `HKWorkoutEventType${type}`,
    date: dateAt(minute),
  });
const record = (type, value, unit, from = 0, to = from) =>
  element('Record', {
    type: `HKQuantityTypeIdentifier${type}`,
    value,
    unit,
    startDate: dateAt(from),
    endDate: dateAt(to),
  });

async function readText(xml) {
  const warnings = [];
  const data = await readExport(
    fileWith('export.xml', xml),
    undefined,
    message => warnings.push(message),
  );
  return {...data, run: data.runs[0], warnings};
}
const read = (...lines) => readText(healthXml(...lines));

test('reads every field of a run, from its own children only', async () => {
  const {runs, warnings} = await read(
    workout({workoutActivityType: 'HKWorkoutActivityTypeWalking'}),
    workout(
      {duration: 45, durationUnit: 'min', sourceName: ' Läufer &amp; Co '},
      metadata('HKIndoorWorkout', 1),
      metadata('HKWeatherTemperature', '50 degF'),
      metadata('HKWeatherHumidity', '6400 %'),
      metadata('HKElevationAscended', '6500 cm'),
      event('Pause', 10),
      event('Resume', 13),
      event('MotionPaused', 20),
      event('Pause', 48),
      statistic('DistanceWalkingRunning', {sum: 5, unit: 'mi'}),
      statistic('ActiveEnergyBurned', {sum: 2092, unit: 'kJ'}),
      statistic('BasalEnergyBurned', {sum: 80, unit: 'kcal'}),
      statistic('HeartRate', {average: 151.5, unit: 'count/min'}),
      element(
        'WorkoutActivity',
        {},
        statistic('DistanceWalkingRunning', {sum: 1, unit: 'km'}) +
          event('Pause', 30),
      ),
    ),
  );
  expect(warnings).toEqual([]);
  expect(runs).toEqual([
    {
      id: expect.any(String),
      start: START,
      end: START + 50 * MINUTE,
      durationSec: 2700,
      distanceM: expect.closeTo(8046.72),
      energyKcal: expect.closeTo(500),
      sourceName: 'Läufer & Co',
      sourceBundle: '',
      hasRoute: false,
      tempC: 10,
      humidityPct: 64,
      elevGainM: 65,
      avgHr: 151.5,
      indoor: true,
      pauses: [
        {start: START + 10 * MINUTE, end: START + 13 * MINUTE},
        {start: START + 48 * MINUTE, end: START + 50 * MINUTE},
      ],
    },
  ]);
});

test('reads totals from attributes, and leaves what is not stated missing', async () => {
  const {runs} = await read(
    workout({
      totalDistance: ' 1.2e1 ',
      totalEnergyBurned: 700,
      totalEnergyBurnedUnit: 'Cal',
    }),
    workout({totalDistance: undefined}),
  );
  expect(runs).toMatchObject([
    {distanceM: 12_000, energyKcal: 700, durationSec: 3000},
    {distanceM: 0, energyKcal: null, tempC: null, avgHr: null, indoor: false},
  ]);
});

test.each([
  '2027-01-05T06:00:00Z',
  '2027-01-05 11:30:00 +05:30',
  '2027-01-04 10:00:00\u202fPM -0800',
  '2027-01-05 12:00:00 am -0600',
  '2027-01-05 6:00:00 AM +0000',
])('reads the date %s', async startDate => {
  expect((await read(workout({startDate}))).run.start).toBe(START);
});

test('gives the same instant whatever the offset', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({min: -5e6, max: 5e6}),
      fc.integer({min: -48, max: 56}),
      async (minute, quarters) => {
        const size = new Date(Math.abs(quarters) * 15 * MINUTE)
          .toISOString()
          .slice(11, 16)
          .replace(':', '');
        const startDate = dateAt(minute + quarters * 15).replace(
          '+0000',
          (quarters < 0 ? '-' : '+') + size,
        );
        expect((await read(workout({startDate}))).run.start).toBe(
          START + minute * MINUTE,
        );
      },
    ),
    {seed: 1, numRuns: 40},
  ));

test.each([
  [{totalDistanceUnit: 'furlong'}, '"furlong" is not a known unit of length'],
  [{totalDistanceUnit: undefined}, '"" is not a known unit of length'],
  [{totalDistance: '10,5'}, '"10,5" is not a number'],
  [{totalDistance: '0x10'}, '"0x10" is not a number'],
  [{duration: '50:00', durationUnit: 'min'}, '"50:00" is not a number'],
  [
    {startDate: '2027-02-30 07:00:00 +0100'},
    '"2027-02-30 07:00:00 +0100" is not a date',
  ],
  [{endDate: '2027-01-05 07:00:00'}, '"2027-01-05 07:00:00" is not a date'],
])('refuses a run with %j', (attributes, cause) =>
  expect(read(workout(), workout(attributes))).rejects.toThrow(
    `the run at line 4 cannot be read: ${cause}`,
  ),
);

test('leaves out an unreadable detail, and says so', async () => {
  const data = await read(
    element('Me', {HKCharacteristicTypeIdentifierDateOfBirth: '10.03.1985'}),
    record('BodyMass', 70, 'stone'),
    record('HeartRate', '', 'count/min'),
    workout({}, metadata('HKWeatherTemperature', '12')),
  );
  expect(data).toMatchObject({
    birthDate: null,
    bodySamples: [],
    run: {tempC: null, distanceM: 10_000},
  });
  expect(data.heartRateOf(data.run.id)).toEqual([]);
  expect(data.warnings).toEqual([
    expect.stringContaining('line 3: the birth date is left out'),
    expect.stringContaining('line 4: a record is left out: "stone"'),
    expect.stringContaining('line 5: a record is left out'),
    expect.stringContaining('line 6: HKWeatherTemperature is left out'),
  ]);
});

test('ids are distinct for identical workouts, and survive a later export', async () => {
  const idsOf = async (...lines) =>
    (await read(...lines)).runs.map(run => run.id);
  const ids = await idsOf(workout(), workout());
  expect(new Set(ids).size).toBe(2);
  expect(
    (await idsOf(workout({totalDistance: 3}), workout(), workout())).slice(1),
  ).toEqual(ids);
});

test('heart rate is the samples that overlap the run, oldest first', async () => {
  const otherDays = Array.from({length: 9000}, (_, i) =>
    record('HeartRate', 60, 'count/min', -100 - i),
  );
  const {run, heartRateOf} = await read(
    record('HeartRate', 160, 'count/min', 20),
    ...otherDays,
    workout(),
    record('HeartRate', 120.5, undefined, -1, 2),
    record('HeartRate', 90, 'count/min', 51),
    record('RestingHeartRate', 50, 'count/min', 5),
  );
  expect(heartRateOf(run.id)).toEqual([
    {runId: run.id, t: START - MINUTE, end: START + 2 * MINUTE, bpm: 120.5},
    {runId: run.id, t: START + 20 * MINUTE, end: START + 20 * MINUTE, bpm: 160},
  ]);
});

test('reads weight, body fat and the birth date', async () => {
  const {bodySamples, birthDate} = await read(
    element('Me', {HKCharacteristicTypeIdentifierDateOfBirth: '1985-03-10'}),
    record('BodyMass', 154, 'lb'),
    record('BodyFatPercentage', 0.185, '%'),
    record('BodyFatPercentage', 19, '%'),
    record('BodyMassIndex', 22, 'count'),
    element('Correlation', {}, record('BodyMass', 154, 'lb')),
  );
  expect(birthDate).toBe('1985-03-10');
  expect(bodySamples).toMatchObject([
    {kind: 'weight', t: START, value: expect.closeTo(69.853)},
    {kind: 'bodyFat', value: expect.closeTo(18.5)},
    {kind: 'bodyFat', value: 19},
  ]);
});

test('reads past a broken DTD, a vertical tab and a repeated date', async () => {
  const repeated = statistic('DistanceWalkingRunning', {
    startDate: 1,
    endDate: 2,
    sum: 7,
    unit: 'km',
  }).replace('endDate', 'startDate');
  const xml = healthXml(workout({sourceName: 'My\vApp'}, repeated)).replace(
    '<HealthData>',
    '<!DOCTYPE HealthData [\r\n<!ATTLIST A b CDATA #IMPLIED\r\n<!ELEMENT B EMPTY>>\r\n]><HealthData>',
  );
  expect((await readText(`\ufeff${xml}`)).run).toMatchObject({
    sourceName: 'My App',
    distanceM: 7000,
  });
});

test('refuses a run that states two distances', () =>
  expect(
    read(workout({other: 5}).replace('other', 'totalDistance')),
  ).rejects.toThrow('Workout repeats an attribute'));
