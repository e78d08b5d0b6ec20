import { useWindowDimensions } from 'react-native';
import { WEEKDAYS } from '../domain';
import { minTouchTarget, spacing } from '../theme';

/** Returns how far a card must extend into each screen margin to hold seven touch targets and `paddingWidth`. */
export function useWeekOverhang(paddingWidth) {
  const availableWidth = useWindowDimensions().width - 2 * spacing.screen;
  const requiredWidth = WEEKDAYS.length * minTouchTarget.adult + paddingWidth;
  return Math.max(0, (requiredWidth - availableWidth) / 2);
}
