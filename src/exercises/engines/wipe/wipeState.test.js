import {
  createCells,
  createPasses,
  isWipeComplete,
  wipePoint,
  wipeSegment,
} from './wipeState';

// Two columns at x = 10 and 30, and five rows.
const surface = {
  cells: createCells({ x: 0, y: 0, width: 40, height: 100 }, 20),
  toolWidth: 20,
  toolHeight: 24,
  passDistance: 24,
  passCount: 1,
  requiredCoverage: 1,
};

const wipeColumns = columnXs =>
  columnXs.reduce(
    (passes, x) => wipeSegment(surface, passes, { x, y: -20 }, { x, y: 124 }),
    createPasses(surface),
  );

test('one fast movement wipes every cell on its way and no other', () => {
  const passes = wipeColumns([10]);

  expect(passes.map(count => count >= 1)).toEqual(
    surface.cells.map(({ x }) => x === 10),
  );
});

test('a remaining streak keeps the surface incomplete', () => {
  expect(isWipeComplete(surface, wipeColumns([10, 10]))).toBe(false);
});

test('wiping every column completes the surface', () => {
  expect(isWipeComplete(surface, wipeColumns([10, 30]))).toBe(true);
});

describe('a surface that needs three passes', () => {
  const leather = { ...surface, passCount: 3 };

  test('is incomplete after one', () => {
    expect(isWipeComplete(leather, wipeColumns([10, 30]))).toBe(false);
  });

  test('is complete after three', () => {
    expect(isWipeComplete(leather, wipeColumns([10, 30, 10, 30, 10, 30]))).toBe(
      true,
    );
  });
});

test('a motionless tool wipes nothing', () => {
  const [cell] = surface.cells;

  expect(wipeSegment(surface, createPasses(surface), cell, cell)).toEqual(
    createPasses(surface),
  );
});

test('a tap adds one pass under the tool', () => {
  const passes = wipePoint(surface, createPasses(surface), surface.cells[0]);

  expect(passes.filter(Boolean)).toEqual([1]);
});
