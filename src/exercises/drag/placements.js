/**
 * State operations shared by the drag engines. A state holds `supplyPoses` (each piece's
 * pose in the supply), `drawOrder` (piece ids, back to front) and `placements`
 * (`{ targetId, index }` of each placed piece).
 */

/** Destination id of the tray, mat or dish that holds the loose pieces. */
export const SUPPLY_ID = 'supply';

/** Sattolo's shuffle, which moves every item and so never yields the solved order. */
function shuffleItems(items, random) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(random() * index);
    [shuffled[index], shuffled[otherIndex]] = [
      shuffled[otherIndex],
      shuffled[index],
    ];
  }
  return shuffled;
}

/** Assigns `part.supplyPoses` at random to the pieces; a piece's own `supplyPose` takes precedence. */
export function createBoardState(part, random = Math.random) {
  const pieces = shuffleItems(part.pieces, random);
  return {
    supplyPoses: Object.fromEntries(
      pieces.map((piece, index) => [
        piece.id,
        piece.supplyPose ?? part.supplyPoses[index],
      ]),
    ),
    drawOrder: pieces.map(piece => piece.id),
    placements: {},
  };
}

export function raisePiece(state, pieceId) {
  return {
    ...state,
    drawOrder: [...state.drawOrder.filter(id => id !== pieceId), pieceId],
  };
}

/** Returns the pieces on `target` in ascending index order. */
export function getPlacedPieces(part, { placements }, target) {
  return part.pieces
    .filter(piece => placements[piece.id]?.targetId === target.id)
    .sort(
      (first, second) =>
        placements[first.id].index - placements[second.id].index,
    );
}

/** Returns the target that holds `piece`, or undefined for a loose piece. */
export function findTarget(part, state, piece) {
  return part.targets.find(
    ({ id }) => id === state.placements[piece.id]?.targetId,
  );
}

export function addPlacement(state, piece, target, index = 0) {
  return {
    ...state,
    placements: {
      ...state.placements,
      [piece.id]: { targetId: target.id, index },
    },
  };
}

export function removePlacements(state, pieces) {
  const placements = { ...state.placements };
  pieces.forEach(piece => delete placements[piece.id]);
  return { ...state, placements };
}

export function returnPiece(part, state, piece) {
  return removePlacements(state, [piece]);
}

/** Places `piece` on `target` and returns the previous occupant to the supply. */
export function replaceOccupant(part, state, piece, target) {
  return addPlacement(
    removePlacements(state, getPlacedPieces(part, state, target)),
    piece,
    target,
  );
}

/** Moves `piece` to the position of `placedPiece`, and `placedPiece` to where `piece` was. */
export function swapPieces(state, piece, placedPiece) {
  const source = state.placements[piece.id];
  const destination = state.placements[placedPiece.id];
  const placements = { ...state.placements, [piece.id]: destination };
  if (source) {
    placements[placedPiece.id] = source;
  } else {
    delete placements[placedPiece.id];
  }
  return { ...state, placements };
}

export function swapWithOccupant(part, state, piece, target) {
  const [occupant] = getPlacedPieces(part, state, target);
  return occupant
    ? swapPieces(state, piece, occupant)
    : addPlacement(state, piece, target);
}

/** Places `piece` in the first empty one of `target.cells`. Returns `state` if there is none. */
export function fillEmptyCell(part, state, piece, target) {
  const usedIndexes = getPlacedPieces(part, state, target).map(
    ({ id }) => state.placements[id].index,
  );
  const emptyIndex = target.cells.findIndex(
    (_, index) => !usedIndexes.includes(index),
  );
  return emptyIndex === -1
    ? state
    : addPlacement(state, piece, target, emptyIndex);
}

export function getCellPose(part, state, piece, target) {
  return target.cells[state.placements[piece.id].index];
}

export function isSupplyEmpty(part, state) {
  return part.pieces.every(({ id }) => id in state.placements);
}

/** Returns whether every target holds a piece with the target's `value`. */
export function areTargetsMatched(part, state) {
  return part.targets.every(
    target => getPlacedPieces(part, state, target)[0]?.value === target.value,
  );
}
