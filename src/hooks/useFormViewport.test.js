import { getRevealOffset } from './useFormViewport';

const field = { y: 300, height: 100 };
const input = { y: 325, height: 52 };

test.each([
  ['keeps the offset when the field is visible', 100, 500, 100],
  ['scrolls down to a field under the keyboard', 0, 200, 232],
  ['scrolls up to a field above the viewport', 450, 200, 296],
  ['puts the input at the top when the field does not fit', 0, 80, 321],
])('%s', (_description, scrollOffset, viewportHeight, expectedOffset) => {
  expect(getRevealOffset({ field, input, scrollOffset, viewportHeight })).toBe(
    expectedOffset,
  );
});
