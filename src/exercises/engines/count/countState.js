import {
  addPlacement,
  findTarget,
  fillEmptyCell,
  getPlacedPieces,
  removePlacements,
} from '../../drag/placements';

/*
 * The pieces are identical, and there are exactly as many as the targets,
 * `{ count, cells, numeral }`, expect. A target has more cells than its `count`,
 * so a miscount shows only in the supply.
 */

/** Also closes the gap that `piece` leaves. */
export function returnPiece(part, state, piece) {
  const source = findTarget(part, state, piece);
  const nextState = removePlacements(state, [piece]);
  return getPlacedPieces(part, nextState, source).reduce(
    (result, remainingPiece, index) =>
      addPlacement(result, remainingPiece, source, index),
    nextState,
  );
}

export function placePiece(part, state, piece, target) {
  if (getPlacedPieces(part, state, target).length === target.cells.length) {
    return state;
  }
  const nextState = findTarget(part, state, piece)
    ? returnPiece(part, state, piece)
    : state;
  return fillEmptyCell(part, nextState, piece, target);
}

/** With `part.isPaired`, a last piece without a partner is centered below the pairs. */
export function getPlacedPose(part, state, piece, target) {
  const { index } = state.placements[piece.id];
  const isLast = index === getPlacedPieces(part, state, target).length - 1;
  return part.isPaired && isLast && index % 2 === 0
    ? { ...target.cells[index], x: target.area.x }
    : target.cells[index];
}

export function isComplete(part, state) {
  return part.targets.every(
    target => getPlacedPieces(part, state, target).length === target.count,
  );
}

/** Returns exactly as many copies of `piece` as `counts` sum to, at `getSupplyPoses(total)`. */
export function createSupply(counts, piece, getSupplyPoses) {
  const total = counts.reduce((sum, count) => sum + count, 0);
  return getSupplyPoses(total).map((supplyPose, index) => ({
    ...piece,
    id: `${piece.value}-${index}`,
    supplyPose,
  }));
}
