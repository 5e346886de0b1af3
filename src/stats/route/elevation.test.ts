import fc from 'fast-check';
import {pauseAt, runAlong} from '../../../testing/routes';
import {elevationOf} from './elevation';
import {cleanRoute} from './track';

const elevation = ({run, points}, altitude = point => point.altM) =>
  elevationOf(
    cleanRoute(
      run,
      points.map((p, i) => ({...p, altM: altitude(p, i)})),
    ),
  );
const flat = runAlong([[3000, 900]], {stepSec: 1});
const LEVEL = {gainM: 0, lossM: 0};

test.each([1, 600])(
  'counts hills from foot to top, with a point every %i s',
  stepSec => {
    const hills = [
      [1000, 300, 50],
      [1000, 300, -20],
      [1000, 300, 10],
    ];
    const {gainM, lossM} = elevation(runAlong(hills, {stepSec}));
    expect(Math.abs(gainM - 60)).toBeLessThan(1.5);
    expect(Math.abs(lossM - 20)).toBeLessThan(1.5);
  },
);

test('noise under the threshold adds nothing', () => {
  const noise = fc.array(fc.integer({min: -99, max: 99}), {
    minLength: 50,
    maxLength: 50,
  });
  fc.assert(
    fc.property(noise, cm => {
      expect(elevation(flat, (_, i) => 100 + cm[i % 50] / 100)).toEqual(LEVEL);
    }),
    {seed: 6},
  );
});

test.each([400, NaN, 1e9, -9999, null])(
  'one altitude of %p adds nothing',
  altM => {
    expect(elevation(flat, (_, i) => (i === 400 ? altM : 100))).toEqual(LEVEL);
  },
);

test('a lift taken during a pause is no climb', () => {
  const legs = [
    [1000, 300],
    [100, 300, 200],
    [1000, 300],
  ];
  const recording = runAlong(legs, {stepSec: 300, pauses: [pauseAt(300, 600)]});
  expect(elevation(recording)).toEqual(LEVEL);
});

test('is unknown without altitudes or a trusted route', () => {
  expect(elevation(runAlong([[300, 900, 9]], {distanceM: 3000}))).toBeNull();
  expect(elevation(flat, () => null)).toBeNull();
  expect(elevation(flat, (_, i) => (i === 7 ? 100 : undefined))).toBeNull();
});
