import { createMoveRunner } from '../../../testing/dragState';
import * as shapeFitState from './shapeFitState';

const moveInsets = createMoveRunner(shapeFitState, 'fit-geometric-insets');
const moveCylinders = createMoveRunner(shapeFitState, 'fit-knobbed-cylinders');
const moveTriangles = createMoveRunner(shapeFitState, 'join-triangles');

test('a shape lies flat in its own frame', () => {
  expect(
    moveInsets('square > square').getPose('square').rotation,
  ).toBeUndefined();
});

test('a shape rests askew on another frame', () => {
  expect(
    moveInsets('square > circle').getPose('square').rotation,
  ).toBeGreaterThan(0);
});

test('a second shape on a frame returns the first to the supply', () => {
  expect(
    moveInsets('square > circle', 'circle > circle').getTargetId('square'),
  ).toBeUndefined();
});

test('a wide cylinder stands above a narrow socket', () => {
  const seatedPose = moveCylinders('cylinder-28 > 28').getPose('cylinder-28');

  expect(
    moveCylinders('cylinder-38 > 28').getPose('cylinder-38').y,
  ).toBeLessThan(seatedPose.y);
});

test('congruent triangles complete the square in either order', () => {
  expect(moveTriangles('triangle-0 > 2', 'triangle-1 > 1').isComplete).toBe(
    true,
  );
});

test('the spare triangle does not complete the square', () => {
  expect(moveTriangles('triangle-0 > 1', 'triangle-2 > 2').isComplete).toBe(
    false,
  );
});
