import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 270;

/** True when text is so large for the window that words would break beside a picture or an icon. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
