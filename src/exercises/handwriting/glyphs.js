// Counterclockwise from the upper right: the first movement of a, d, g and q.
const LEFT_BOWL =
  'M90 22C81 8 67 0 49 0C21 0 0 22 0 50C0 78 21 100 49 100C76 100 97 80 97 50';
// Clockwise from the stem: the last movement of b and p.
const RIGHT_BOWL =
  'C0 20 21 0 48 0C76 0 97 22 97 50C97 78 76 100 48 100C28 100 11 89 3 72';
const ARCH = 'C0 16 17 0 41 0C65 0 80 14 80 40V100';

const SHORT = { top: 0, bottom: 100 };
const ASCENDER = { top: -65, bottom: 100 };
const DESCENDER = { top: 0, bottom: 165 };
const NUMERAL = { top: 0, bottom: 150 };

/**
 * Single-line strokes in continuous manuscript order and direction. The x-height
 * spans y = 0 to 100, and a stroke of negligible length is a dot.
 */
export const glyphs = {
  a: { ...SHORT, width: 97, strokes: [`${LEFT_BOWL}V0V100`] },
  b: { ...ASCENDER, width: 97, strokes: [`M0 -65V100V50${RIGHT_BOWL}`] },
  c: {
    ...SHORT,
    width: 88,
    strokes: [
      'M88 17C79 6 66 0 50 0C22 0 0 22 0 50C0 78 22 100 50 100C66 100 79 94 88 83',
    ],
  },
  d: { ...ASCENDER, width: 97, strokes: [`${LEFT_BOWL}V-65V100`] },
  e: {
    ...SHORT,
    width: 96,
    strokes: [
      'M2 50H96C96 20 77 0 49 0C21 0 0 22 0 50C0 78 21 100 50 100C65 100 78 95 88 85',
    ],
  },
  f: {
    ...ASCENDER,
    width: 92,
    strokes: [
      'M92 -54C86 -61 78 -65 67 -65C46 -65 35 -51 35 -28V100',
      'M0 4H76',
    ],
  },
  g: {
    ...DESCENDER,
    width: 97,
    strokes: [`${LEFT_BOWL}V0V118C97 148 78 165 50 165C33 165 20 160 10 149`],
  },
  h: { ...ASCENDER, width: 80, strokes: [`M0 -65V100V46${ARCH}`] },
  i: { top: -44, bottom: 100, width: 0, strokes: ['M0 0V100', 'M0 -44v0.2'] },
  j: {
    top: -52,
    bottom: 160,
    width: 64,
    strokes: [
      'M64 0V120C64 146 51 160 29 160C17 160 7 155 0 146',
      'M64 -52v0.2',
    ],
  },
  k: { ...ASCENDER, width: 76, strokes: ['M0 -65V100', 'M70 0L6 48L76 100'] },
  l: { ...ASCENDER, width: 0, strokes: ['M0 -65V100'] },
  m: {
    ...SHORT,
    width: 128,
    strokes: [
      'M0 0V100V40C0 14 13 0 33 0C53 0 64 12 64 36V100V40C64 14 77 0 97 0C117 0 128 12 128 36V100',
    ],
  },
  n: { ...SHORT, width: 80, strokes: [`M0 0V100V46${ARCH}`] },
  o: {
    ...SHORT,
    width: 100,
    strokes: [
      'M50 0C22 0 0 22 0 50C0 78 22 100 50 100C78 100 100 78 100 50C100 22 78 0 50 0',
    ],
  },
  p: { ...DESCENDER, width: 97, strokes: [`M0 0V165V50${RIGHT_BOWL}`] },
  q: {
    ...DESCENDER,
    width: 134,
    strokes: [`${LEFT_BOWL}V0V142C97 168 122 172 134 150`],
  },
  r: {
    ...SHORT,
    width: 68,
    strokes: ['M0 0V100V48C0 18 17 0 41 0C52 0 61 4 68 11'],
  },
  s: {
    ...SHORT,
    width: 70,
    strokes: [
      'M66 14C60 5 49 0 35 0C16 0 3 10 3 25C3 58 70 40 70 74C70 90 56 100 35 100C19 100 7 94 0 84',
    ],
  },
  t: { top: -50, bottom: 100, width: 80, strokes: ['M40 -50V100', 'M0 0H80'] },
  u: {
    ...SHORT,
    width: 80,
    strokes: ['M0 0V60C0 86 15 100 39 100C63 100 80 84 80 54V0V100'],
  },
  v: { ...SHORT, width: 92, strokes: ['M0 0L46 100L92 0'] },
  w: { ...SHORT, width: 140, strokes: ['M0 0L34 100L70 4L106 100L140 0'] },
  x: { ...SHORT, width: 88, strokes: ['M0 0L88 100', 'M88 0L0 100'] },
  y: { ...DESCENDER, width: 96, strokes: ['M0 0L48 100', 'M96 0L17 165'] },
  z: { ...SHORT, width: 84, strokes: ['M0 0H84L0 100H84'] },
  0: {
    ...NUMERAL,
    width: 96,
    strokes: [
      'M48 0C18 0 0 30 0 75C0 120 18 150 48 150C78 150 96 120 96 75C96 30 78 0 48 0',
    ],
  },
  1: { ...NUMERAL, width: 0, strokes: ['M0 0V150'] },
  2: {
    ...NUMERAL,
    width: 94,
    strokes: [
      'M3 32C8 12 24 0 46 0C71 0 88 16 88 39C88 58 77 71 60 88L0 150H94',
    ],
  },
  3: {
    ...NUMERAL,
    width: 90,
    strokes: [
      'M4 19C13 7 27 0 44 0C68 0 84 14 84 35C84 58 66 72 38 72C70 72 90 86 90 110C90 135 71 150 44 150C25 150 9 142 0 128',
    ],
  },
  4: { ...NUMERAL, width: 108, strokes: ['M0 0V92H108', 'M78 0V150'] },
  5: {
    ...NUMERAL,
    width: 92,
    strokes: [
      'M10 0L6 68C16 60 29 56 43 56C73 56 92 75 92 102C92 131 72 150 43 150C25 150 10 143 0 131',
      'M10 0H84',
    ],
  },
  6: {
    ...NUMERAL,
    width: 94,
    strokes: [
      'M70 0C28 8 0 50 0 100C0 131 19 150 47 150C75 150 94 131 94 106C94 80 76 63 50 63C29 63 10 76 2 96',
    ],
  },
  7: { ...NUMERAL, width: 96, strokes: ['M0 0H96L30 150'] },
  8: {
    ...NUMERAL,
    width: 92,
    strokes: [
      'M84 28C81 10 66 0 46 0C23 0 7 13 7 33C7 76 92 68 92 114C92 136 73 150 46 150C19 150 0 136 0 114C0 70 86 74 84 28',
    ],
  },
  9: {
    ...NUMERAL,
    width: 90,
    strokes: [
      'M90 30C85 12 68 0 46 0C20 0 0 18 0 43C0 68 19 85 45 85C71 85 90 68 90 42V30V150',
    ],
  },
};
