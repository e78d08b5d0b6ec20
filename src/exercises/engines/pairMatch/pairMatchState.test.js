import { createMoveRunner } from '../../../testing/dragState';
import * as pairMatchState from './pairMatchState';

const moveTablets = createMoveRunner(pairMatchState, 'match-color-tablets');
const MISMATCHED_MOVES = ['red > blue', 'blue > red', 'yellow > yellow'];

test('a mismatched piece settles where the matching piece would', () => {
  expect(moveTablets('blue > red').getPose('blue')).toEqual(
    moveTablets('red > red').getPose('red'),
  );
});

test('mismatched pairs are incomplete', () => {
  expect(moveTablets(...MISMATCHED_MOVES).isComplete).toBe(false);
});

test('moving a paired piece onto another swaps the two', () => {
  expect(moveTablets(...MISMATCHED_MOVES, 'red > red').isComplete).toBe(true);
});

test('a loose piece returns the previous partner to the supply', () => {
  expect(
    moveTablets('blue > red', 'red > red').getTargetId('blue'),
  ).toBeUndefined();
});
