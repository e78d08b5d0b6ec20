import {
  addPlacement,
  fillEmptyCell,
  findTarget,
  getPlacedPieces,
  isSupplyEmpty,
  removePlacements,
} from '../../drag/placements';

/*
 * The pieces are identical, and there are exactly as many as the targets,
 * `{ count, cells, numeral }`, expect. A target has more cells than its `count`,
 * so it accepts a miscount, which shows once the supply is empty.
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

/** Counts the pieces on `target` and, once the supply is empty, the pieces that it lacks. */
function getShownCellCount(part, state, target) {
  const placedCount = getPlacedPieces(part, state, target).length;
  return isSupplyEmpty(part, state)
    ? Math.max(placedCount, target.count)
    : placedCount;
}

/** With `part.isPaired`, an unpaired last cell is centered below the pairs. */
function getShownCells(part, state, target) {
  const cells = target.cells.slice(0, getShownCellCount(part, state, target));
  return part.isPaired && cells.length % 2 === 1
    ? [...cells.slice(0, -1), { ...cells.at(-1), x: target.area.x }]
    : cells;
}

export function getPlacedPose(part, state, piece, target) {
  return getShownCells(part, state, target)[state.placements[piece.id].index];
}

/** Returns the pose of each piece that a target lacks once the supply is empty. */
export function getMissingPoses(part, state) {
  return part.targets.flatMap(target =>
    getShownCells(part, state, target).slice(
      getPlacedPieces(part, state, target).length,
    ),
  );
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
