import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {aRun, counted} from '../../../testing/builders';
import {currentTexts} from '../../i18n/texts';
import {dayOfIso, periodOf} from '../../stats/calendar';
import colors from '../../themes/colors.json';
import {Chart} from './Chart';
import {periodChart} from './periodChart';
import * as series from './series';

const runs = counted([
  aRun('2027-01-04T07:00', 10),
  aRun('2027-01-05T07:00', 12, 66),
]);
const range = periodOf('week', dayOfIso('2027-01-04'));

function showChart(metric) {
  const model = periodChart(
    {runs, range, unit: 'day', metric},
    currentTexts(),
    colors.light,
  );
  render(<Chart model={model} />, {wrapper: GestureHandlerRootView});
  const chart = () => screen.getByRole('adjustable');
  return {
    said: () => chart().props['aria-valuetext'],
    swipe: actionName =>
      fireEvent(chart(), 'accessibilityAction', {nativeEvent: {actionName}}),
  };
}

test('a screen reader hears a summary, and steps through the values', () => {
  const {said, swipe} = showChart('pace');
  expect(said()).toBe(
    '4 – 10 Jan 2027. Fastest: 5 minutes per kilometre, Mon, 4 Jan 2027.',
  );
  swipe('increment');
  swipe('increment');
  expect(said()).toBe('Tue, 5 Jan 2027, 5 minutes 30 seconds per kilometre');
  swipe('increment');
  expect(said()).toBe('Wed, 6 Jan 2027, no pace');
  [1, 2, 3].forEach(() => swipe('decrement'));
  expect(said()).toBe('Mon, 4 Jan 2027, 5 minutes per kilometre');
});

test('moving the marker does not redraw the series', () => {
  const pathOf = jest.spyOn(series, 'pathOf');
  const {said, swipe} = showChart('distance');
  expect(pathOf).toHaveBeenCalledTimes(1);
  swipe('increment');
  swipe('increment');
  expect(said()).toMatch(/12.00 kilometres/);
  expect(pathOf).toHaveBeenCalledTimes(1);
});
