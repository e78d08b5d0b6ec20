import { createMoveRunner } from '../../../testing/dragState';
import * as sortState from './sortState';

const moveCards = createMoveRunner(sortState, 'sort-living-things');
const SIX_MATCHING_MOVES = [
  'snail > living',
  'bird > living',
  'butterfly > living',
  'stone > nonliving',
  'chair > nonliving',
  'ball > nonliving',
];
const MISMATCHED_MOVES = [
  ...SIX_MATCHING_MOVES,
  'key > living',
  'fern > nonliving',
];

test('is complete when every card is in its category', () => {
  expect(
    moveCards(...SIX_MATCHING_MOVES, 'fern > living', 'key > nonliving')
      .isComplete,
  ).toBe(true);
});

test('is incomplete while a card is in another category', () => {
  expect(moveCards(...MISMATCHED_MOVES).isComplete).toBe(false);
});

test('cards stay face up while the supply holds one', () => {
  expect(moveCards(...SIX_MATCHING_MOVES).getPose('snail').isFlipped).toBe(
    false,
  );
});

test('cards turn over when all are placed, even with a mismatch', () => {
  expect(moveCards(...MISMATCHED_MOVES).getPose('snail').isFlipped).toBe(true);
});

test('a card moved to a full category swaps with the mismatched card there', () => {
  expect(moveCards(...MISMATCHED_MOVES, 'fern > living').isComplete).toBe(true);
});

test('a full category without a mismatch takes no more cards', () => {
  expect(
    moveCards(
      ...SIX_MATCHING_MOVES,
      'fern > living',
      'key > living',
    ).getTargetId('key'),
  ).toBeUndefined();
});
