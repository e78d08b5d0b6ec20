import { getPieceArea } from '../geometry';
import { expandToTouchTarget } from './hitTesting';
import { findTarget, SUPPLY_ID } from './placements';

/**
 * @typedef {object} Pose Center of a piece in stage units: `x`, `y`, and the
 *   optional `rotation` (degrees), `scale` (at most 1) and `isFlipped`.
 *
 * @typedef {object} Piece
 * @property {string} id
 * @property {string | number} value Compared with the `value` of a target or cell.
 * @property {string} label Accessibility label.
 * @property {number} width
 * @property {number} height
 * @property {Element} drawing SVG centered on the origin.
 * @property {Element} [placedDrawing] Replaces `drawing` on a target.
 * @property {Element} [backDrawing] Shown while the pose is flipped.
 * @property {Element} [silhouette] Unpainted shape of the shadow. Defaults to the bounding box.
 * @property {number} [heldRotation] Degrees to which it turns while held.
 * @property {Pose} [supplyPose] Fixed pose in the supply.
 * @property {object} [pileArea] Touch area shared by the loose pieces of one pile.
 * @property {string} [sound] Played when the piece is touched.
 *
 * @typedef {object} DragPart
 * @property {Element} background SVG in stage units.
 * @property {object} supplyArea
 * @property {boolean} [hidesEmptySlots] Omits the dashed slots of a pair or a sort.
 * @property {Pose[]} [supplyPoses] Assigned at random to the pieces that have no `supplyPose`.
 * @property {Piece[]} pieces
 * @property {object[]} targets `{ id, label, area }`, the engine's own fields, and
 *   an optional `sample`: an immovable Piece with a `supplyPose` and a `sound`.
 *
 * @typedef {object} DragRules The exports of an engine's state module. Each takes
 *   `(part, state)`, followed by the parameters named here.
 * @property {Function} placePiece `(piece, target)`; returns the next state.
 * @property {Function} returnPiece `(piece)`; returns the next state.
 * @property {Function} getPlacedPose `(piece, target)`; returns a Pose.
 * @property {Function} isComplete
 * @property {Function} [getSoundingPieces] `(piece, target)`; returns the pieces
 *   to play in sequence after a piece with a `sound` is placed.
 */

function createPieceView(piece, pose, target) {
  const pileArea = target ? undefined : piece.pileArea;
  const area = getPieceArea(piece, pose);
  return {
    piece,
    pose,
    target,
    pileArea,
    area,
    touchArea: pileArea ?? expandToTouchTarget(area),
  };
}

/** Returns the pose, target and touch area of every piece and sample, back to front. */
export function getPieceViews(rules, part, state) {
  const sampleViews = part.targets
    .filter(target => target.sample)
    .map(({ sample }) => ({
      ...createPieceView(sample, sample.supplyPose),
      isMovable: false,
    }));
  const movableViews = state.drawOrder.map(pieceId => {
    const piece = part.pieces.find(({ id }) => id === pieceId);
    const target = findTarget(part, state, piece);
    const pose = target
      ? rules.getPlacedPose(part, state, piece, target)
      : state.supplyPoses[pieceId];
    return { ...createPieceView(piece, pose, target), isMovable: true };
  });
  return [...sampleViews, ...movableViews];
}

/** Returns the state after a move, or `state` itself if the move changes nothing. */
export function movePiece(rules, part, state, piece, destinationId) {
  if (destinationId === (state.placements[piece.id]?.targetId ?? SUPPLY_ID)) {
    return state;
  }
  const target = part.targets.find(({ id }) => id === destinationId);
  return target
    ? rules.placePiece(part, state, piece, target)
    : rules.returnPiece(part, state, piece);
}

/**
 * Returns whether a tap moves the selected piece to `destinationId` instead of
 * changing the selection. A tap on a piece with a `sound` only plays it, and a
 * tap on a single loose piece only selects it.
 */
export function isMoveTap(selectedView, tappedView, destinationId) {
  if (!selectedView || !destinationId || tappedView?.piece.sound) {
    return false;
  }
  if (tappedView && !tappedView.target && !tappedView.pileArea) {
    return false;
  }
  return destinationId !== (selectedView.target?.id ?? SUPPLY_ID);
}

/** A count target has `count`, a pattern target has `values`, and every other has `value`. */
function isExpectedFirst(piece, { count, value, values = [value] }) {
  return count > 0 || values[0] === piece.value;
}

/** Returns `{ from, to }` of a move that puts a loose piece on a target that expects it. */
export function findFirstMove(part, pieceViews) {
  for (const { piece, pose } of [...pieceViews].reverse()) {
    const target = part.targets.find(candidate =>
      isExpectedFirst(piece, candidate),
    );
    if (target) {
      return {
        from: pose,
        to: target.cells?.[0] ?? target.pose ?? target.area,
      };
    }
  }
  throw new Error(`No target of part "${part.id}" expects any of its pieces.`);
}
