import {
  addPlacement,
  findTarget,
  getPlacedPieces,
  removePlacements,
  swapWithOccupant,
} from '../../drag/placements';

/*
 * Pieces belong in ascending order of their numeric `value`. The targets are
 * either a row from `createSlots` or one stack from `createStack`.
 */

/** Returns one slot per area, for the values 1, 2, 3 and so on. */
export function createSlots(areas, getLabel) {
  return areas.map((area, index) => ({
    id: String(index + 1),
    value: index + 1,
    label: getLabel(index + 1),
    area,
    pose: area,
  }));
}

/** `getPose(piece, precedingPieces)` lays a piece against the previous one. */
export function createStack({ label, area, firstPiece, getPose }) {
  return {
    id: 'stack',
    label,
    area,
    value: firstPiece.value,
    pose: getPose(firstPiece, []),
    getPose,
  };
}

function isStack(target) {
  return target.getPose !== undefined;
}

function getSequence(part, state) {
  return part.targets.flatMap(target => getPlacedPieces(part, state, target));
}

export function placePiece(part, state, piece, target) {
  return isStack(target)
    ? addPlacement(
        state,
        piece,
        target,
        getPlacedPieces(part, state, target).length,
      )
    : swapWithOccupant(part, state, piece, target);
}

/** Also returns the pieces stacked after `piece`. */
export function returnPiece(part, state, piece) {
  const pieces = getPlacedPieces(part, state, findTarget(part, state, piece));
  return removePlacements(state, pieces.slice(pieces.indexOf(piece)));
}

export function getPlacedPose(part, state, piece, target) {
  if (!isStack(target)) {
    return target.pose;
  }
  const pieces = getPlacedPieces(part, state, target);
  return target.getPose(piece, pieces.slice(0, pieces.indexOf(piece)));
}

export function isComplete(part, state) {
  const sequence = getSequence(part, state);
  return (
    sequence.length === part.pieces.length &&
    sequence
      .slice(1)
      .every((piece, index) => piece.value > sequence[index].value)
  );
}

/** A full row sounds from its first piece to its last. */
export function getSoundingPieces(part, state, piece) {
  const sequence = getSequence(part, state);
  return sequence.length === part.pieces.length ? sequence : [piece];
}
