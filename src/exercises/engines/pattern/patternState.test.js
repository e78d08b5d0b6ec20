import { createMoveRunner } from '../../../testing/dragState';
import * as patternState from './patternState';

const moveBeads = createMoveRunner(patternState, 'continue-bead-pattern');
const moveStrips = createMoveRunner(patternState, 'complete-woven-pattern');
const MISMATCHED_MOVES = [
  'roundBead-0 > lace',
  'longBead-0 > lace',
  'roundBead-1 > lace',
  'squareBead-0 > lace',
];

test('a full lace with a different bead is incomplete', () => {
  expect(moveBeads(...MISMATCHED_MOVES).isComplete).toBe(false);
});

test('a matching lace with gaps is incomplete', () => {
  expect(
    moveBeads('roundBead-0 > lace', 'squareBead-0 > lace').isComplete,
  ).toBe(false);
});

test('the next bead fills the gap of a removed bead', () => {
  expect(
    moveBeads(...MISMATCHED_MOVES, 'longBead-0 > supply', 'squareBead-1 > lace')
      .isComplete,
  ).toBe(true);
});

test('a full lace takes no more beads', () => {
  expect(
    moveBeads(...MISMATCHED_MOVES, 'longBead-1 > lace').getTargetId(
      'longBead-1',
    ),
  ).toBeUndefined();
});

test('a strip replaces the strip in its gap', () => {
  const { getTargetId } = moveStrips('red-0 > 1', 'yellow-0 > 1');

  expect(['red-0', 'yellow-0'].map(getTargetId)).toEqual([undefined, '1']);
});
