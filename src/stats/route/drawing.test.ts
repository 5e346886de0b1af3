import fc from 'fast-check';
import {movedNorth, pauseAt, runAlong} from '../../../testing/routes';
import {drawingOf} from './drawing';
import {regionOf} from './region';
import {cleanRoute} from './track';

const draw = ({run, points}) => drawingOf(cleanRoute(run, points));
const bandsOf = ({stretches}) => stretches.map(stretch => stretch.band);

describe('stretches', () => {
  test('an even run is one stretch of the middle band', () => {
    const drawing = draw(runAlong([[5000, 1500]]));
    expect(drawing.edges).toEqual([285, 295, 305, 315]);
    expect(bandsOf(drawing)).toEqual([2]);
  });

  test('a run that slows down goes through all five bands', () => {
    const legs = [240, 270, 300, 330, 360].map(sec => [2010, sec * 2.01]);
    const drawing = draw(runAlong(legs, {stepSec: 1}));
    expect(drawing.edges).toEqual([264, 288, 312, 336]);
    expect(bandsOf(drawing)).toEqual([0, 1, 2, 3, 4]);
  });

  test('neither jitter nor a pause changes the colour', () => {
    const jitter = Array.from({length: 100}, (_, i) => [i % 2 ? 9 : 11, 3]);
    const legs = [...jitter, [0, 600], ...jitter];
    expect(
      bandsOf(draw(runAlong(legs, {pauses: [pauseAt(300, 900)]}))),
    ).toEqual([2]);
  });

  test.each([
    [
      'a treadmill',
      runAlong(
        [
          [100, 100],
          [50, 200],
        ],
        {distanceM: 1000},
      ),
    ],
    ['a drive', runAlong([[9000, 300]])],
  ])(
    'the untrusted route of %s is drawn in one colour, without paces',
    (_, recording) => {
      const drawing = draw(recording);
      expect(drawing.edges).toBeNull();
      expect(bandsOf(drawing)).toEqual([2]);
      expect(drawing.stretches[0].coordinates).toHaveLength(61);
    },
  );

  test('400 m intervals keep their colours', () => {
    const legs = Array.from({length: 12}, (_, i) => [400, i % 2 ? 160 : 88]);
    const bands = bandsOf(draw(runAlong(legs, {stepSec: 1})));
    expect(bands.join('').match(/[01]+2*[34]+/g)).toHaveLength(6);
  });

  test('a stray first or last fix is not drawn', () => {
    const {run, points} = runAlong([[3000, 900]]);
    const strayed = points.map((p, i) => (i % 180 ? p : movedNorth(p, 50_000)));
    const [{coordinates}] = draw({run, points: strayed}).stretches;
    expect(coordinates.map(c => c.latitude)).toEqual(Array(179).fill(0));
  });

  test('one point draws nothing', () => {
    const {run, points} = runAlong([[1000, 300]]);
    expect(draw({run, points: points.slice(0, 1)})).toEqual({
      stretches: [],
      edges: null,
    });
  });

  test('100,000 points are thinned to 1,000', () => {
    const {stretches} = draw(runAlong([[300_000, 100_000]], {stepSec: 1}));
    expect(stretches.flatMap(s => s.coordinates)).toHaveLength(1000);
  });

  test('stretches join up from start to finish, under rising whole edges', () => {
    const leg = fc
      .tuple(fc.integer({min: 5, max: 900}), fc.integer({min: 1, max: 7}))
      .map(([sec, speed]) => [sec * speed, sec]);
    fc.assert(
      fc.property(fc.array(leg, {minLength: 1}), legs => {
        const recording = runAlong(legs, {stepSec: 2});
        const {stretches, edges} = draw(recording);
        const starts = stretches.map(s => s.coordinates[0].longitude);
        const ends = stretches.map(s => s.coordinates.at(-1).longitude);
        expect([...starts, recording.points.at(-1).lon]).toEqual([0, ...ends]);
        expect(stretches.length).toBeLessThanOrEqual(100);
        expect(
          edges.every(
            (edge, i) => Number.isInteger(edge) && edge > (edges[i - 1] ?? 0),
          ),
        ).toBe(true);
      }),
      {seed: 7},
    );
  });
});

describe('the region', () => {
  const through = (...places) => [
    {
      band: 2,
      coordinates: places.map(([latitude, longitude]) => ({
        latitude,
        longitude,
      })),
    },
  ];

  test.each([
    [
      [
        [52, 13],
        [52.1, 13.2],
      ],
      52.05,
      13.1,
    ],
    [
      [
        [-17, 179.95],
        [-16.9, -179.85],
      ],
      -16.95,
      -179.95,
    ],
    [
      [
        [-17, -179.95],
        [-16.9, 179.85],
      ],
      -16.95,
      179.95,
    ],
  ])('holds %j with a margin', (places, latitude, longitude) => {
    expect(regionOf(through(...places))).toEqual({
      latitude: expect.closeTo(latitude, 6),
      longitude: expect.closeTo(longitude, 6),
      latitudeDelta: expect.closeTo(0.12, 6),
      longitudeDelta: expect.closeTo(0.24, 6),
    });
  });

  test('has a size for one spot, and is missing for nothing', () => {
    expect(regionOf(through([1, 1], [1, 1])).latitudeDelta).toBe(0.002);
    expect(regionOf([])).toBeNull();
  });
});
