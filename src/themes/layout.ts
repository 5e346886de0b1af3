import {useWindowDimensions} from 'react-native';

export const TOUCH_TARGET = 44;
/** Between cards, and from a card to the screen's edge. */
export const GUTTER = 12;
const CARD_PADDING = 16;
export const TAB_BAR = {height: 60, margin: 15};

const NARROWEST_FOR_COLUMNS = 300;

/** Whether text is so large for this screen that columns must become a stack. */
export function useStacked(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROWEST_FOR_COLUMNS;
}

/** The width inside a card. Known before layout, so that charts draw in the first pass. */
export const useCardWidth = () =>
  useWindowDimensions().width - 2 * (GUTTER + CARD_PADDING);
