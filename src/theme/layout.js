export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
};

export const radii = { input: 14, card: 20, sheet: 20, button: 30 };

export const minTouchTarget = { adult: 44, child: 60 };

/** Width of the centered content column on tablets. */
export const maxContentWidth = 680;
