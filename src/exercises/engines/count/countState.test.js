import { createMoveRunner } from '../../../testing/dragState';
import * as countState from './countState';

const moveCounters = createMoveRunner(countState, 'lay-out-counters');
const moveSpindles = createMoveRunner(countState, 'fill-spindle-box');
const toMoves = (value, targetIds) =>
  targetIds.map((targetId, index) => `${value}-${index} > ${targetId}`);
const MISCOUNTED_MOVES = toMoves('spindle', [0, 2, 2, 3, 3, 3, 4, 4, 4, 4]);

test('an empty supply is incomplete after a miscount', () => {
  expect(moveSpindles(...MISCOUNTED_MOVES).isComplete).toBe(false);
});

test('a miscount that empties the supply shows where a piece is missing', () => {
  const { part, state } = moveSpindles(...MISCOUNTED_MOVES);

  expect(countState.getMissingPoses(part, state)).toEqual([
    moveSpindles('spindle-0 > 1').getPose('spindle-0'),
  ]);
});

test('no missing piece is shown while the supply holds one', () => {
  const { part, state } = moveSpindles(...MISCOUNTED_MOVES.slice(1));

  expect(countState.getMissingPoses(part, state)).toEqual([]);
});

test('moving a piece between targets corrects a miscount', () => {
  expect(moveSpindles(...MISCOUNTED_MOVES, 'spindle-0 > 1').isComplete).toBe(
    true,
  );
});

test('a piece moved to a full target stays where it was', () => {
  const moves = toMoves('spindle', [1, 4, 4, 4, 4, 4]);

  expect(moveSpindles(...moves, 'spindle-0 > 4').getTargetId('spindle-0')).toBe(
    '1',
  );
});

test('the remaining pieces close the gap of a removed piece', () => {
  const moves = toMoves('spindle', [2, 2]);

  expect(
    moveSpindles(...moves, 'spindle-0 > supply').getPose('spindle-1'),
  ).toEqual(moveSpindles(...moves).getPose('spindle-0'));
});

test('a counter without a partner is centered below the pair', () => {
  const { getPose } = moveCounters(...toMoves('counter', [3, 3, 3]));

  expect(getPose('counter-2').x).toBe(
    (getPose('counter-0').x + getPose('counter-1').x) / 2,
  );
});
