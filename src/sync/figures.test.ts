import fc from 'fast-check';
import {aRun, momentOf} from '../../testing/builders';
import {AFTER_HISTORY, ZONES, messyWorkouts} from '../../testing/histories';
import {momentAt} from '../stats/calendar';
import {coreFigures} from '../stats/coreFigures';
import {createFigureSource} from './figures';

const readingOf = (workouts, readAt) => ({workouts, readAt, sharedSince: null});

test('leaving runs out and taking them back leaves no trace, in later figures or in earlier ones', () => {
  const now = momentAt(AFTER_HISTORY, ZONES[0]);
  const withChoices = messyWorkouts.chain(workouts =>
    fc.tuple(
      fc.constant(workouts),
      fc.array(fc.subarray(workouts.map(({id}) => id)), {
        minLength: 2,
        maxLength: 3,
      }),
    ),
  );
  fc.assert(
    fc.property(withChoices, ([workouts, choices]) => {
      const figuresOf = createFigureSource();
      const reading = readingOf(workouts, now);
      const results = choices.map(leftOut => figuresOf(reading, now, leftOut));
      expect(results).toEqual(
        choices.map(leftOut => ({
          ...coreFigures(workouts, now, leftOut),
          sharedSince: null,
        })),
      );
    }),
    {numRuns: 30},
  );
});

test('leaving a run out keeps the other runs as they are, so that their rows need not render again', () => {
  const now = momentOf('2027-01-06T20:00');
  const workouts = [aRun('2027-01-04T07:00', 10), aRun('2027-01-05T07:00', 5)];
  const reading = readingOf(workouts, now);
  const figuresOf = createFigureSource();
  const before = figuresOf(reading, now, []).history.runs;
  const after = figuresOf(reading, now, [workouts[0].id]).history.runs;
  expect(after).toHaveLength(1);
  expect(after[0]).toBe(before[1]);
});
