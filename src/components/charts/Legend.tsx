import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Caption} from '../Text';
import {frameOf} from './geometry';
import {paintOf, pathOf, type Series} from './series';

export interface LegendEntry {
  label: string;
  series: Series;
}

const SIZE = {width: 24, height: 12};
const axis = (to: number) => ({from: 0, to, ticks: []});
const SWATCH = {
  ...frameOf(axis(1), axis(1), SIZE.width, SIZE.height, 0),
  toX: (x: number) => x,
  toY: (y: number) => y,
};
const MIDDLE = [{x: 12, y: 6, width: 20}];
const ACROSS = [2, 22].map(x => ({x, y: 6, width: 0}));

/** Names each series beside a sample of its shape, so that colour is not the only cue. */
export function Legend({entries}: {entries: readonly LegendEntry[]}) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {entries.map(({label, series}) => {
        const sample = {
          ...series,
          points: series.shape === 'line' ? ACROSS : MIDDLE,
        };
        return (
          <View key={label} className="max-w-full flex-row items-center gap-1">
            <View aria-hidden>
              <Svg {...SIZE}>
                <Path d={pathOf(sample, SWATCH)} {...paintOf(sample)} />
              </Svg>
            </View>
            <Caption>{label}</Caption>
          </View>
        );
      })}
    </View>
  );
}
