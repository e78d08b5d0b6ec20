/**
 * The app icon, as filled paths on Android's 108-unit adaptive icon grid. Launchers show
 * the central 72 units and may mask anything outside the central circle of diameter 66.
 */
const { darkColors, lightColors } = require('../../src/theme/colors');
const { palette } = require('../../src/theme/palette');

// The palette's green is too dark against the blue background.
const LEAF_COLOR = darkColors.areas.nature.text;

function createRoundedRectPath(x, y, width, height, radius) {
  const corner = `A${radius} ${radius} 0 0 1`;
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x + radius} ${y} H${right - radius} ${corner} ${right} ${y + radius}`,
    `V${bottom - radius} ${corner} ${right - radius} ${bottom}`,
    `H${x + radius} ${corner} ${x} ${bottom - radius}`,
    `V${y + radius} ${corner} ${x + radius} ${y} Z`,
  ].join(' ');
}

function createCirclePath(radius) {
  const arc = `A${radius} ${radius} 0 0 1 54`;
  return `M54 ${54 - radius} ${arc} ${54 + radius} ${arc} ${54 - radius} Z`;
}

function createCubeShapes(y, size) {
  const right = 44 + size / 2;
  return [
    {
      fill: palette.pink.base,
      path: createRoundedRectPath(right - size, y, size, size, 1),
    },
    {
      fill: palette.pink.shade,
      path: `M${right - size / 4} ${y} H${right - 1} a1 1 0 0 1 1 1 v${size - 2} a1 1 0 0 1 -1 1 H${right - size / 4} Z`,
    },
  ];
}

const shelf = [
  {
    fill: palette.wood.shade,
    path: 'M38 70 h4.5 v6 a2.25 2.25 0 0 1 -4.5 0 Z M65.5 70 h4.5 v6 a2.25 2.25 0 0 1 -4.5 0 Z',
  },
  { fill: palette.wood.base, path: createRoundedRectPath(29, 67, 50, 5, 2.5) },
];

const cubeTower = [
  ...createCubeShapes(50, 16.5),
  ...createCubeShapes(37.5, 12),
  ...createCubeShapes(29, 8),
];

const pottedPlant = [
  { fill: LEAF_COLOR, path: createRoundedRectPath(64.25, 42, 1.5, 14, 0.75) },
  {
    fill: LEAF_COLOR,
    path: 'M65 51.5 c-6.6 0.4 -10 -3.3 -10 -8 c6.2 -0.4 9.6 3 10 8 Z M65 44 c-3.8 -3 -3.8 -7.6 -0.8 -11.4 c3.8 3.4 3.8 8 0.8 11.4 Z',
  },
  {
    fill: LEAF_COLOR,
    path: 'M65 49 c6.2 0 9.6 -3.8 9.2 -8.8 c-5.8 0.4 -9.2 3.8 -9.2 8.8 Z',
  },
  {
    fill: palette.cream.base,
    path: 'M58 54.5 h14 l-1.8 10.5 q-0.3 1.5 -1.8 1.5 h-6.8 q-1.5 0 -1.8 -1.5 Z',
  },
  {
    fill: palette.cream.shade,
    path: 'M68.4 54.5 h3.6 l-1.8 10.5 q-0.3 1.5 -1.8 1.5 h-1.8 Z',
  },
];

module.exports = {
  background: [{ fill: lightColors.primary, path: 'M0 0 H108 V108 H0 Z' }],
  foreground: [...shelf, ...cubeTower, ...pottedPlant],
  circularMask: createCirclePath(36),
};
