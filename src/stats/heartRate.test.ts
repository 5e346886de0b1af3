import fc from 'fast-check';
import {START, pauseAt, runAlong} from '../../testing/routes';
import {dayOfIso} from './calendar';
import {
  averageHeartRate,
  heartRateLine,
  heartSpansOf,
  maxHeartRate,
  timeInZones,
} from './heartRate';

const sample = (sec, bpm, endSec = sec) => ({
  runId: 'run',
  t: START + sec * 1000,
  end: START + endSec * 1000,
  bpm,
});
const runOf = (seconds, pauses = []) =>
  runAlong([[seconds * 3, seconds]], {pauses}).run;
const held = (run, samples) =>
  heartSpansOf(run, samples).map(({from, to, bpm}) => [
    (from - START) / 1000,
    (to - START) / 1000,
    bpm,
  ]);

describe('the maximum', () => {
  test.each([
    [200, '1987-06-02', '2027-06-01', 200, 'override'],
    [120, null, '2027-06-01', 120, 'override'],
    [230, null, '2027-06-01', 230, 'override'],
    [null, '1987-06-02', '2027-06-01', 181, 'age'],
    [null, '1987-06-02', '2027-06-02', 180, 'age'],
    [null, '1988-02-29', '2027-02-28', 182, 'age'],
    [null, '1988-02-29', '2027-03-01', 181, 'age'],
    [null, null, '2027-06-01', 190, 'default'],
    [119, '2030-01-01', '2027-06-01', 190, 'default'],
    [231, '1800-01-01', '2027-06-01', 190, 'default'],
    [NaN, 'unknown', '2027-06-01', 190, 'default'],
  ])('override %p, born %p, on %s: %i', (override, born, date, bpm, source) => {
    expect(maxHeartRate(override, born, dayOfIso(date))).toEqual({bpm, source});
  });
});

describe('zones', () => {
  test('at 200, zone 3 spans 140 to 160 and includes its lower edge', () => {
    const samples = [99, 100, 140, 159, 160, 215].map((bpm, i) =>
      sample(i * 10, bpm),
    );
    const {zones, belowSec, totalSec} = timeInZones(
      heartSpansOf(runOf(60), samples),
      200,
    );
    expect(zones[2]).toEqual({
      zone: 3,
      fromBpm: 140,
      toBpm: 160,
      seconds: 20,
      share: 1 / 3,
    });
    expect(zones.map(zone => zone.seconds)).toEqual([10, 0, 20, 10, 10]);
    expect([belowSec, totalSec]).toEqual([10, 60]);
  });

  test('edges are whole beats', () => {
    const {zones} = timeInZones([], 183);
    expect(zones.map(zone => zone.fromBpm)).toEqual([92, 110, 129, 147, 165]);
    expect(zones[4]).toMatchObject({toBpm: 183, share: 0});
  });
});

describe('how long a sample holds', () => {
  test('until the next, for at most 60 s past its end', () => {
    const samples = [sample(0, 120), sample(20, 130), sample(200, 140, 400)];
    expect(held(runOf(600), samples)).toEqual([
      [0, 20, 120],
      [20, 80, 130],
      [200, 460, 140],
    ]);
  });

  test('within the run and outside its pauses', () => {
    const run = runOf(100, [pauseAt(30, 50)]);
    const samples = [
      sample(-10, 120),
      sample(40, 130),
      sample(90, 140),
      sample(101, 150),
    ];
    expect(held(run, samples)).toEqual([
      [0, 30, 120],
      [50, 90, 130],
      [90, 100, 140],
    ]);
  });

  test('a long sample goes on after a short one from another source', () => {
    expect(held(runOf(600), [sample(0, 140, 600), sample(100, 150)])).toEqual([
      [0, 100, 140],
      [100, 160, 150],
      [160, 600, 140],
    ]);
  });

  test('damaged samples are ignored, and a damaged end is its start', () => {
    const damaged = [NaN, 0, -70, 900, null].map(bpm => sample(5, bpm));
    const samples = [
      ...damaged,
      sample(NaN, 150),
      sample(0, 120, NaN),
      sample(100, 130, 50),
    ];
    expect(held(runOf(600), samples)).toEqual([
      [0, 60, 120],
      [100, 160, 130],
    ]);
  });

  test('no second counts twice, in any order and with copies', () => {
    const run = runOf(600, [pauseAt(200, 300)]);
    const anySample = fc
      .tuple(
        fc.integer({min: -99, max: 700}),
        fc.integer({min: 60, max: 210}),
        fc.nat(200),
      )
      .map(([sec, bpm, length]) => sample(sec, bpm, sec + length));
    fc.assert(
      fc.property(fc.array(anySample, {maxLength: 40}), samples => {
        const spans = heartSpansOf(run, samples);
        expect(
          spans.every(
            (s, i) => s.to > s.from && s.from >= (spans[i - 1]?.to ?? START),
          ),
        ).toBe(true);
        const times = timeInZones(spans, 190);
        expect(times.totalSec).toBeLessThanOrEqual(500);
        const doubled = heartSpansOf(run, [...samples, ...samples].reverse());
        expect(timeInZones(doubled, 190)).toEqual(times);
      }),
      {seed: 8},
    );
  });
});

test('the average is weighted by time', () => {
  const spans = heartSpansOf(runOf(60), [sample(0, 100), sample(10, 160)]);
  expect(averageHeartRate(spans)).toBe(150);
  expect(averageHeartRate(spans, START, START + 20_000)).toBe(130);
  expect(averageHeartRate(spans, START + 60_000, START + 70_000)).toBeNull();
});

test('the line has at most 200 points, and none in a pause', () => {
  const run = runOf(10_000, [pauseAt(5000, 6000)]);
  const samples = Array.from({length: 10_000}, (_, i) =>
    sample(i, i < 5000 ? 130 : 160),
  );
  const line = heartRateLine(run, heartSpansOf(run, samples));
  expect(line).toHaveLength(180);
  expect(line.slice(99, 101)).toEqual([
    {elapsedSec: 4975, bpm: 130},
    {elapsedSec: 6025, bpm: 160},
  ]);
  expect(heartRateLine(run, [])).toEqual([]);
});
