import { useTheme } from '../../../theme';

/** Returns the chart color of `area`, which is null for notes without an activity. */
export function useAreaColor(area) {
  const { colors } = useTheme();
  return area ? colors.areas[area].text : colors.inputBorder;
}
