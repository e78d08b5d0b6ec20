/** Each value is both the PostScript name (iOS) and the file name (Android), so no style sets `fontWeight`. */
export const fontFamilies = {
  display: 'Fraunces-SemiBold',
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
};

/** The largest scale of text in a bar, a badge or another part that does not scroll or wrap freely. */
export const maxCompactFontScale = 1.4;

export const typography = {
  display: { fontFamily: fontFamilies.display, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: fontFamilies.display, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.display, fontSize: 21, lineHeight: 27 },
  subheading: {
    fontFamily: fontFamilies.display,
    fontSize: 18,
    lineHeight: 24,
  },
  instruction: {
    fontFamily: fontFamilies.regular,
    fontSize: 25,
    lineHeight: 35,
  },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: {
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    lineHeight: 22,
  },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
};
