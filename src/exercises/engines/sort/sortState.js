import {
  fillEmptyCell,
  findTarget,
  getCellPose,
  getPlacedPieces,
  isSupplyEmpty,
  swapPieces,
} from '../../drag/placements';

// Each target is a category, `{ value, cells }`, that takes any piece while a cell is empty.

export { returnPiece } from '../../drag/placements';

/** In a full category, `piece` trades positions with a mismatched one, so a correction is never refused. */
export function placePiece(part, state, piece, target) {
  const occupants = getPlacedPieces(part, state, target);
  const mismatchedPiece = occupants.find(({ value }) => value !== target.value);
  return occupants.length === target.cells.length && mismatchedPiece
    ? swapPieces(state, piece, mismatchedPiece)
    : fillEmptyCell(part, state, piece, target);
}

/** Pieces with a `backDrawing` turn over while the supply is empty. */
export function getPlacedPose(part, state, piece, target) {
  return {
    ...getCellPose(part, state, piece, target),
    isFlipped: isSupplyEmpty(part, state) && piece.backDrawing !== undefined,
  };
}

export function isComplete(part, state) {
  return part.pieces.every(
    piece => findTarget(part, state, piece)?.value === piece.value,
  );
}

export function getSoundingPieces(part, state, piece, target) {
  return [target.sample, piece];
}
