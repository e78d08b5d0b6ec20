import { useWindowDimensions } from 'react-native';
import {
  maxContentWidth,
  maxPanelWidth,
  maxWideContentWidth,
  spacing,
} from '../theme';
import { useIsTablet } from './useIsTablet';

const MAX_WIDTHS = {
  narrow: maxPanelWidth,
  regular: maxContentWidth,
  wide: maxWideContentWidth,
};

/** Returns the width of a screen's centered column with its padding, and of the gutter on each side. */
export function useContentWidth(columnSize = 'regular') {
  const { width } = useWindowDimensions();
  const minGutterWidth = useIsTablet() ? spacing.md : 0;
  const contentWidth = Math.min(
    width - 2 * minGutterWidth,
    MAX_WIDTHS[columnSize],
  );
  return { contentWidth, gutterWidth: (width - contentWidth) / 2 };
}
