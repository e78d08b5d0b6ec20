import { useWindowDimensions } from 'react-native';
import { maxContentWidth } from '../theme';

const MIN_COLUMN_WIDTH = 140;
const MAX_COLUMN_COUNT = 3;

/** Columns in a grid of picture tiles: two on a phone, three on a tablet, one with very large text. */
export function useColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.floor(
    Math.min(width, maxContentWidth) / (MIN_COLUMN_WIDTH * fontScale),
  );
  return Math.max(
    1,
    Math.min(columnCount, width < maxContentWidth ? 2 : MAX_COLUMN_COUNT),
  );
}
