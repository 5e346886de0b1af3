import {aRun, counted, momentOf} from '../../testing/builders';
import {coreFigures} from './coreFigures';
import {filteredBands, hasIndoorAndOutdoor} from './paceRanges';

const now = momentOf('2027-01-06T20:00');
const bandsOf = (workouts, filter = {}) =>
  filteredBands(coreFigures(workouts, now), {
    range: 'all',
    place: 'any',
    ...filter,
  });

test('a band has its runs, their joint pace and the best of them', () => {
  const fast = aRun('2026-05-01T07:00', 5, 25);
  const [under5, band] = bandsOf([
    fast,
    aRun('2026-05-02T07:00', 7, 42),
    aRun('2026-05-03T07:00', 6, 3),
  ]);
  expect(band).toMatchObject({
    fromM: 5000,
    toM: 7500,
    paceSecPerKm: 335,
    fastest: {id: fast.id},
  });
  expect(band.runs).toHaveLength(2);
  expect(under5).toMatchObject({runs: [], paceSecPerKm: null, fastest: null});
});

test.each([
  [4.999, 0],
  [4.9999999, 5000],
  [7.5, 7500],
  [21.097, 15_000],
  [21.0975, 21_097.5],
  [42.195, 42_195],
  [160, 42_195],
])('%d km lies in the band from %d m', (km, fromM) => {
  expect(
    bandsOf([aRun('2026-05-01T07:00', km)]).find(band => band.runs.length > 0)
      .fromM,
  ).toBe(fromM);
});

test('a tie for the best run goes to the earlier one', () => {
  const first = aRun('2026-05-01T07:00', 5);
  expect(bandsOf([aRun('2026-05-02T07:00', 6), first])[1].fastest.id).toBe(
    first.id,
  );
});

describe('ranges and places', () => {
  const workouts = [
    aRun('2025-01-06T07:00', 5, 40),
    aRun('2026-01-06T07:00', 5, 30),
    aRun('2026-01-07T07:00', 5, 26),
    aRun('2027-01-02T07:00', 5, 24, {indoor: true}),
  ];

  test.each([
    [{}, 4, null],
    [{range: 'year'}, 1, null],
    [{range: 'last365'}, 2, -60],
    [{range: 'last365', place: 'outdoor'}, 1, -48],
    [{range: 'last365', place: 'indoor'}, 1, null],
  ])('%j has %d runs and the change %p', (filter, runs, change) => {
    const band = bandsOf(workouts, filter)[1];
    expect([band.runs.length, band.change]).toEqual([runs, change]);
  });

  test('the place filter needs both kinds of run', () => {
    expect(
      [workouts, workouts.slice(0, 3)].map(some =>
        hasIndoorAndOutdoor(counted(some)),
      ),
    ).toEqual([true, false]);
  });
});
