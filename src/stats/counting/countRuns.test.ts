import fc from 'fast-check';
import {BERLIN, MINUTE, aRun, at} from '../../../testing/builders';
import {AFTER_HISTORY, messyWorkouts} from '../../../testing/histories';
import {totalsOf} from '../totals';
import {cleanWorkout} from './cleanWorkout';
import {countRuns, findRun} from './countRuns';
import {explainCount} from './explainCount';
import {idsOf} from './leftOut';

const ZERO = at('2026-06-01T07:00');
const R = {hasRoute: true};
const span = (from, to, km, rest = {}) =>
  aRun(ZERO + from * MINUTE, km, to - from, rest);
const count = (workouts, choices = []) =>
  countRuns(workouts, at('2027-01-06T20:00'), BERLIN, choices);
const km = history => totalsOf(history.runs).distanceM / 1000;

test.each([
  [
    'a copy without the route',
    [span(0, 60, 10.02, R), span(1, 61, 10.11)],
    1,
    10.02,
  ],
  ['exactly 80% overlap', [span(0, 60, 10), span(12, 72, 10)], 2, 20],
  ['a chain', [span(0, 60, 10, R), span(10, 70, 10), span(20, 80, 10)], 1, 10],
  [
    'seven saves by one app',
    Array.from({length: 7}, () => span(0, 30, 5)),
    1,
    5,
  ],
  ['a second app stopped late', [span(0, 60, 10, R), span(0, 90, 10.1)], 1, 10],
  ['a watch stopped early', [span(0, 10, 2, R), span(0, 60, 12)], 1, 12],
  [
    'two halves and the whole',
    [span(0, 30, 6, R), span(30, 60, 6, R), span(0, 60, 12)],
    2,
    12,
  ],
  [
    'a watch paused for two days',
    [
      span(0, 31, 5.2),
      span(0, 2880, 5.1, {durationSec: 31 * 60}),
      span(1440, 1470, 5),
    ],
    2,
    10.1,
  ],
  ['a watch left running', [span(0, 1320, 11), span(1280, 1310, 5.4)], 1, 5.4],
  [
    'a battery that died',
    [span(0, 204, 35.9, R), span(0, 240, 42.2, R)],
    1,
    42.2,
  ],
  ['a phone on the treadmill', [span(0, 48, 0.3, R), span(1, 48, 8)], 1, 8],
  [
    'a longer run with the only route',
    [span(0, 65, 8.5, R), span(13, 63, 8.3)],
    1,
    8.5,
  ],
])('%s', (_name, workouts, runs, expectedKm) => {
  for (const history of [count(workouts), count([...workouts].reverse())]) {
    expect(history.runs).toHaveLength(runs);
    expect(km(history)).toBeCloseTo(expectedKm, 6);
  }
});

test('only runs that still overlap are marked', () => {
  const {runs} = count([span(0, 60, 10), span(12, 72, 10), span(72, 100, 5)]);
  expect(runs.map(run => run.overlaps)).toEqual([true, true, false]);
});

test('the kept copy takes what it lacks from the others, and adds nothing', () => {
  const {runs} = count([
    span(0, 60, 10, R),
    span(1, 61, 10, {energyKcal: 700, avgHr: 150}),
    span(2, 62, 10, {energyKcal: 900, tempC: -3, humidityPct: 64}),
  ]);
  expect(runs).toMatchObject([
    {hasRoute: true, energyKcal: 900, avgHr: 150, tempC: -3, humidityPct: 64},
  ]);
});

test('unusable numbers are mended, and future runs wait', () => {
  const history = count([
    span(0, 30, 5, {distanceM: NaN, energyKcal: 0}),
    span(100, 130, 5, {durationSec: -4}),
    span(200, 230, 5, {end: ZERO}),
    aRun('2027-01-06T20:01', 5),
  ]);
  expect(history.workoutCount).toBe(3);
  expect(history.runs).toMatchObject([
    {distanceM: 0, energyKcal: null, paceSecPerKm: null},
    {durationSec: 1800, paceSecPerKm: 360},
    {end: ZERO + 230 * MINUTE, paceSecPerKm: 360},
  ]);
});

test('each dropped workout has its reason, and its id opens the run that counts', () => {
  const [run, copy, part, covered, forgotten] = [
    span(0, 60, 10, R),
    span(1, 61, 10),
    span(5, 15, 2),
    span(0, 90, 10.1),
    span(-600, 600, 11),
  ];
  const history = count([run, copy, part, covered, forgotten]);
  expect(
    Object.fromEntries(
      explainCount(history).copies.map(({workout, reason}) => [
        workout.id,
        reason,
      ]),
    ),
  ).toEqual({
    [copy.id]: 'copy',
    [part.id]: 'part',
    [covered.id]: 'covered',
    [forgotten.id]: 'leftRunning',
  });
  expect(findRun(history, covered.id).id).toBe(run.id);
  expect(findRun(history, 'unknown')).toBeUndefined();
});

describe('leaving a run out', () => {
  test('holds when another copy becomes the kept one, or the first is deleted', () => {
    const [watch, phone] = [span(0, 60, 10), span(1, 61, 10.1)];
    const choice = idsOf(count([watch, phone]).runs[0]);
    expect(count([watch, {...phone, ...R}], choice).runs).toEqual([]);
    expect(count([phone], choice).runs).toEqual([]);
    expect(
      count([watch, phone, span(2, 62, 10, R)], choice).leftOut,
    ).toHaveLength(1);
  });

  test('does not let its distance return in a longer recording', () => {
    const [first, second, whole] = [
      span(0, 30, 6, R),
      span(30, 60, 6, R),
      span(0, 60, 12),
    ];
    expect(
      [[first.id], [second.id], [first.id, second.id]].map(ids =>
        km(count([first, second, whole], ids)),
      ),
    ).toEqual([6, 6, 0]);
    expect(km(count([first, span(0, 40, 6.1)], [first.id]))).toBe(0);
  });

  test('lets a shorter recording within it count, unmarked', () => {
    const [part, drive] = [span(0, 10, 2, R), span(0, 60, 20)];
    expect(count([part, drive], [drive.id]).runs).toMatchObject([
      {id: part.id, overlaps: false},
    ]);
  });
});

test('every workout is a run, a left-out run or a listed copy', () => {
  fc.assert(
    fc.property(messyWorkouts, fc.nat(), (workouts, pick) => {
      const {runs} = countRuns(workouts, AFTER_HISTORY, BERLIN);
      const choices = runs.length > 0 ? idsOf(runs[pick % runs.length]) : [];
      const history = countRuns(workouts, AFTER_HISTORY, BERLIN, choices);
      const ids = [
        ...history.runs,
        ...history.leftOut,
        ...explainCount(history).copies.map(copy => copy.workout),
      ].map(run => run.id);
      expect(ids.sort()).toEqual(workouts.map(run => run.id).sort());
    }),
    {numRuns: 300},
  );
});

test('the groups of copies are those that comparing every pair gives', () => {
  const areCopies = (a, b) => {
    const shared =
      Math.min(a.windowEnd, b.windowEnd) - Math.max(a.start, b.start);
    return [a, b].every(run => shared * 5 > (run.windowEnd - run.start) * 4);
  };
  const sorted = groups => groups.map(ids => [...ids].sort()).sort();
  fc.assert(
    fc.property(messyWorkouts, workouts => {
      let chains = [];
      for (const run of workouts.map(workout =>
        cleanWorkout(workout, BERLIN),
      )) {
        const joined = chains.filter(chain =>
          chain.some(other => areCopies(run, other)),
        );
        chains = [
          ...chains.filter(chain => !joined.includes(chain)),
          [run, ...joined.flat()],
        ];
      }
      // Leaving out each workout by itself shows the groups before any is dropped for another.
      const {leftOut} = countRuns(
        workouts,
        AFTER_HISTORY,
        BERLIN,
        workouts.map(({id}) => id),
      );
      expect(sorted(leftOut.map(idsOf))).toEqual(
        sorted(chains.map(chain => chain.map(({id}) => id))),
      );
    }),
    {numRuns: 300},
  );
});
