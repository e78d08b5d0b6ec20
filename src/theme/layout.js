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

/** The same for screens with a grid or two columns. */
export const maxWideContentWidth = 1080;

/** Width of a form, a dialog or a footer's buttons on tablets. */
export const maxPanelWidth = 540;
