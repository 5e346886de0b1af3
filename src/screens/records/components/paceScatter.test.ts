import {MINUTE, aRun, at, counted} from '../../../../testing/builders';
import {currentTexts} from '../../../i18n/texts';
import {paceByDistance} from '../../../stats/paceBands';
import colors from '../../../themes/colors.json';
import {paceScatter} from './paceScatter';

const plotOf = runs =>
  paceScatter(
    paceByDistance(
      counted(
        runs.map(([km, pace], i) =>
          aRun(at('2015-01-01T07:00') + i * 1440 * MINUTE, km, km * pace),
        ),
      ),
    ),
    () => {},
    currentTexts(),
    colors.light,
  );
const usual = count =>
  Array.from({length: count}, (_, i) => [5 + (i % 11), 5 + (i % 7) / 7]);
const labels = axis =>
  axis.ticks.map(tick => tick.label.replace('\u00a0', ' '));

test('one run has room around it', () => {
  const model = plotOf([[10, 5]]);
  expect(labels(model.x)).toEqual(['0 km', '5 km', '10 km', '15 km']);
  expect(labels(model.y)).toEqual(['4:55', '5:00', '5:05']);
});

test.each([30, 3000])(
  'outliers among %d runs are marked at the edge, and do not stretch the axes',
  count => {
    const model = plotOf([...usual(count), [3, 19], [160, 6]]);
    expect([labels(model.y)[0], labels(model.y).at(-1)]).toEqual([
      '4:45',
      '6:15',
    ]);
    expect(model.x.to).toBe(20_000);
    expect(model.legend.at(-1).series.points).toHaveLength(2);
    expect(model.stops).toHaveLength(count + 2);
  },
);

test('a lone marathon stays on the axis', () => {
  expect(plotOf([...usual(300), [42.3, 5.5]]).x.to).toBe(50_000);
});
