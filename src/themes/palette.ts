import {useColorScheme} from 'react-native';
import colors from './colors.json';

export type Palette = typeof colors.light;
export type ColorRole = keyof Palette['roles'];

export const usePalette = (): Palette =>
  colors[useColorScheme() === 'dark' ? 'dark' : 'light'];
