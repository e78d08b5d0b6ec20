export { getTextTint } from './getTextTint';
export {
  maxContentWidth,
  maxPanelWidth,
  maxWideContentWidth,
  minTouchTarget,
  radii,
  spacing,
} from './layout';
export { materialColors } from './materialColors';
export { palette } from './palette';
export { fontFamilies, maxCompactFontScale, typography } from './typography';
export { createStyles, useTheme } from './useTheme';
