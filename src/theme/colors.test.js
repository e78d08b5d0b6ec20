import { darkColors, lightColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'surface'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    ...SURFACES,
    'surfaceMuted',
    'surfaceRaised',
    'primaryTint',
    'exerciseBackground',
  ],
  textMuted: [...SURFACES, 'surfaceMuted', 'primaryTint', 'exerciseBackground'],
  primary: SURFACES,
  accent: SURFACES,
  danger: [...SURFACES, 'dangerTint'],
  success: [...SURFACES, 'successTint'],
  warning: ['warningTint'],
  onPrimary: ['primary', 'danger', 'accent'],
  onInverseSurface: ['inverseSurface'],
};

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const listColorPairs = colors => [
  ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds.map(background => [colors[text], colors[background]]),
  ),
  ...Object.values(colors.areas).flatMap(({ text, tint }) => [
    [text, tint],
    [text, colors.background],
    [text, colors.surface],
    [colors.text, tint],
  ]),
  ...colors.brandGradient.map(background => [colors.onBrand, background]),
];

test('black on white has the maximum contrast ratio', () => {
  expect(getContrastRatio(['#000000', '#FFFFFF'])).toBe(21);
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text colors reach 4.5:1 on their backgrounds', (_themeName, colors) => {
  const failingPairs = listColorPairs(colors).filter(
    colorPair => getContrastRatio(colorPair) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
