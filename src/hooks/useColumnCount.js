import { useWindowDimensions } from 'react-native';
import { useContentWidth } from './useContentWidth';
import { useIsLargeText } from './useIsLargeText';

const MIN_TABLET_COLUMN_WIDTH = 190;

/** Columns in a grid of picture tiles: two on a phone, more on a tablet, one with very large text. */
export function useColumnCount() {
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = useContentWidth('wide');
  return useIsLargeText()
    ? 1
    : Math.max(
        2,
        Math.floor(contentWidth / (MIN_TABLET_COLUMN_WIDTH * fontScale)),
      );
}
