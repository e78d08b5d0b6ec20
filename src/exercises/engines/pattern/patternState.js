import {
  fillEmptyCell,
  getPlacedPieces,
  replaceOccupant,
} from '../../drag/placements';

/**
 * Each target is a run of gaps in a pattern, `{ values, cells }`. The supply has
 * spare pieces of every value, so the last gap is still a choice.
 */
export {
  getCellPose as getPlacedPose,
  returnPiece,
} from '../../drag/placements';

/** Fills the first gap of a run, or replaces the piece in a single gap. */
export function placePiece(part, state, piece, target) {
  return target.cells.length === 1
    ? replaceOccupant(part, state, piece, target)
    : fillEmptyCell(part, state, piece, target);
}

export function isComplete(part, state) {
  return part.targets.every(target => {
    const pieces = getPlacedPieces(part, state, target);
    return target.values.every(
      (value, index) => pieces[index]?.value === value,
    );
  });
}
