import { getPieceViews, movePiece } from '../exercises/drag/board';
import { createBoardState } from '../exercises/drag/placements';
import { loadExercise } from '../exercises/registry';

/**
 * Returns `applyMoves(...moves)`, which plays each `'<pieceId> > <destinationId>'`
 * on the first part of an exercise and returns queries on the resulting state.
 */
export function createMoveRunner(rules, exerciseId) {
  const [part] = loadExercise(exerciseId).parts;

  function applyMove(state, move) {
    const [pieceId, destinationId] = move.split(' > ');
    return movePiece(
      rules,
      part,
      state,
      part.pieces.find(({ id }) => id === pieceId),
      destinationId,
    );
  }

  return function applyMoves(...moves) {
    const state = moves.reduce(applyMove, createBoardState(part));
    const findView = pieceId =>
      getPieceViews(rules, part, state).find(
        ({ piece }) => piece.id === pieceId,
      );
    return {
      part,
      state,
      isComplete: rules.isComplete(part, state),
      getPose: pieceId => findView(pieceId).pose,
      getTargetId: pieceId => findView(pieceId).target?.id,
    };
  };
}
