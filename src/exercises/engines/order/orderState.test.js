import { createMoveRunner } from '../../../testing/dragState';
import * as orderState from './orderState';

const moveCubes = createMoveRunner(orderState, 'stack-pink-tower');
const moveCards = createMoveRunner(orderState, 'order-seed-growth');
const toStackMoves = ranks => ranks.map(rank => `cube-${rank} > stack`);

test('a stack is complete from largest to smallest', () => {
  expect(moveCubes(...toStackMoves([1, 2, 3, 4, 5])).isComplete).toBe(true);
});

test('a stack with two pieces out of order is incomplete', () => {
  expect(moveCubes(...toStackMoves([1, 3, 2, 4, 5])).isComplete).toBe(false);
});

test('a stack with a piece left over is incomplete', () => {
  expect(moveCubes(...toStackMoves([1, 2, 4, 5])).isComplete).toBe(false);
});

test('a large cube rests on a smaller one placed before it', () => {
  const { getPose } = moveCubes(...toStackMoves([5, 1]));

  expect(getPose('cube-1').y).toBeLessThan(getPose('cube-5').y);
});

test('removing a cube also removes the cubes above it', () => {
  const { getTargetId } = moveCubes(
    ...toStackMoves([1, 3, 2]),
    'cube-3 > supply',
  );

  expect(['cube-1', 'cube-3', 'cube-2'].map(getTargetId)).toEqual([
    'stack',
    undefined,
    undefined,
  ]);
});

test('moving a card onto another in a row swaps the two', () => {
  const { getTargetId } = moveCards('sprout > 1', 'drySeed > 3', 'drySeed > 1');

  expect(['drySeed', 'sprout'].map(getTargetId)).toEqual(['1', '3']);
});
