export { maxContentWidth, minTouchTarget, radii, spacing } from './layout';
export { palette } from './palette';
export { fontFamilies, typography } from './typography';
export { createStyles, useTheme } from './useTheme';
