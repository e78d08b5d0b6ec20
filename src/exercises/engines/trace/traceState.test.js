import { jitterPoints, scatterPoints } from '../../geometry';
import { glyphs } from '../../handwriting/glyphs';
import { sampleGlyph } from './strokeSampling';
import {
  applyTap,
  endTouch,
  getHeadPoint,
  INITIAL_TRACE,
  isTraceComplete,
  moveTouch,
  startTouch,
} from './traceState';

const SYMBOLS = [...'0123456789abcdefghijklmnopqrstuvwxyz'];
const BOARD = { x: 30, y: 120, width: 260, height: 260 };

function followPoints(strokes, points, initialState = INITIAL_TRACE) {
  return endTouch(
    points.reduce(
      (state, point) => moveTouch(strokes, state, point),
      startTouch(strokes, initialState, points[0]),
    ),
  );
}

/** Returns five circles that each pass downward through `start`. */
function createLoops(start) {
  const radius = 50;
  const pointsPerLoop = 20;
  return Array.from({ length: 5 * pointsPerLoop }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointsPerLoop;
    return {
      x: start.x + radius * (Math.cos(angle) - 1),
      y: start.y + radius * Math.sin(angle),
    };
  });
}

/** Returns the symbols that are complete after one touch per stroke along `getPoints(stroke)`. */
function getCompletedSymbols(getPoints) {
  return SYMBOLS.filter(symbol => {
    const strokes = sampleGlyph(symbol);
    const finalState = strokes.reduce(
      (state, stroke) =>
        stroke.length === 2
          ? applyTap(strokes, state, stroke[0])
          : followPoints(strokes, getPoints(stroke), state),
      INITIAL_TRACE,
    );
    return isTraceComplete(strokes, finalState);
  });
}

test('defines 26 letters and 10 numerals', () => {
  expect(Object.keys(glyphs)).toEqual(SYMBOLS);
});

test('an exact trace completes every glyph', () => {
  expect(getCompletedSymbols(stroke => stroke)).toEqual(SYMBOLS);
});

test.each([1, 2, 3])(
  'a wobbly finger completes every glyph (seed %d)',
  seed => {
    const addWobble = stroke =>
      jitterPoints(stroke, 2, seed).map(({ x, y }, index) => ({
        x: x + 14 * Math.sin(index / 4 + seed),
        y: y + 14 * Math.cos(index / 5 + seed),
      }));

    expect(getCompletedSymbols(addWobble)).toEqual(SYMBOLS);
  },
);

test('a fast finger with sparse events completes every glyph', () => {
  const dropPoints = stroke => [
    ...stroke.filter((_, index) => index % 10 === 0),
    stroke.at(-1),
  ];

  expect(getCompletedSymbols(dropPoints)).toEqual(SYMBOLS);
});

test.each([1, 2, 3])(
  'scribbling from the start dot completes no glyph (seed %d)',
  seed => {
    // The first movement goes to a corner, because a straight line down is a correct l.
    const createScribble = stroke => [
      stroke[0],
      BOARD,
      ...scatterPoints(BOARD, 20, seed * 1000),
    ];

    expect(getCompletedSymbols(createScribble)).toEqual([]);
  },
);

test('repeated scribbles do not add up to a complete l', () => {
  const strokes = sampleGlyph('l');
  let state = INITIAL_TRACE;

  for (let touchCount = 0; touchCount < 20; touchCount += 1) {
    state = followPoints(
      strokes,
      createLoops(getHeadPoint(strokes, state)),
      state,
    );
  }

  expect(isTraceComplete(strokes, state)).toBe(false);
});

test('a scribble keeps the line of earlier touches', () => {
  const strokes = sampleGlyph('s');
  const pausedState = followPoints(strokes, strokes[0].slice(0, 30));
  const scribble = [...strokes[0].slice(30, 40), ...scatterPoints(BOARD, 20)];

  expect(followPoints(strokes, scribble, pausedState)).toEqual(pausedState);
});

test('a finger that slides off the board keeps its line', () => {
  const strokes = sampleGlyph('l');

  const state = followPoints(strokes, [
    ...strokes[0].slice(0, 30),
    { x: 0, y: 0 },
  ]);

  expect(state.pointIndex).toBe(29);
});

test('a wide zigzag along the strokes completes no glyph', () => {
  const addZigzag = stroke => [
    stroke[0],
    ...stroke.map(({ x, y }, index) => ({ x: x + (index % 2 ? 50 : -50), y })),
  ];

  expect(getCompletedSymbols(addZigzag)).toEqual([]);
});

test('tracing against the writing direction completes no glyph', () => {
  expect(getCompletedSymbols(stroke => [...stroke].reverse())).toEqual([]);
});

test('a lifted finger resumes where it stopped', () => {
  const strokes = sampleGlyph('s');
  const pausedState = followPoints(strokes, strokes[0].slice(0, 50));

  const state = followPoints(strokes, strokes[0].slice(50), pausedState);

  expect(pausedState.pointIndex).toBe(49);
  expect(isTraceComplete(strokes, state)).toBe(true);
});

test('a lifted finger can retrace from the start and continue', () => {
  const strokes = sampleGlyph('m');
  const pausedState = followPoints(strokes, strokes[0].slice(0, 150));

  const state = followPoints(strokes, strokes[0], pausedState);

  expect(isTraceComplete(strokes, state)).toBe(true);
});

test('a finger that leaves the line and returns continues it', () => {
  const strokes = sampleGlyph('l');
  const [stem] = strokes;
  const detour = { x: stem[20].x + 100, y: stem[20].y };

  const state = followPoints(strokes, [
    ...stem.slice(0, 20),
    detour,
    ...stem.slice(20),
  ]);

  expect(isTraceComplete(strokes, state)).toBe(true);
});

test('a shortcut to the end of a stroke does not draw the skipped part', () => {
  const strokes = sampleGlyph('c');

  const state = followPoints(strokes, [strokes[0][0], strokes[0].at(-1)]);

  expect(state).toEqual(INITIAL_TRACE);
});

test('the second stroke cannot be drawn before the first', () => {
  const strokes = sampleGlyph('x');

  expect(followPoints(strokes, strokes[1])).toEqual(INITIAL_TRACE);
});

test('the dot of i needs its own touch', () => {
  const strokes = sampleGlyph('i');

  const state = followPoints(strokes, strokes[0]);

  expect(state.strokeIndex).toBe(1);
});

test('taps along the line complete a glyph', () => {
  const strokes = sampleGlyph('c');
  const taps = [
    ...strokes[0].filter((_, index) => index % 10 === 0),
    strokes[0].at(-1),
  ];

  const finalState = taps.reduce(
    (state, point) => applyTap(strokes, state, point),
    INITIAL_TRACE,
  );

  expect(isTraceComplete(strokes, finalState)).toBe(true);
});
