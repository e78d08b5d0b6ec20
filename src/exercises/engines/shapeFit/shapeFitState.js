/**
 * Each target is a socket for one piece: `{ value, pose, drawing }`. It takes any
 * piece, but only one with its `value` lies at `pose`.
 */
export {
  areTargetsMatched as isComplete,
  replaceOccupant as placePiece,
  returnPiece,
} from '../../drag/placements';

export function getAskewPose(piece, { pose }) {
  return { x: pose.x + 7, y: pose.y - 7, rotation: (pose.rotation ?? 0) + 16 };
}

/** `part.getMismatchPose(piece, target)` overrides how a mismatched piece rests. */
export function getPlacedPose(part, state, piece, target) {
  const { getMismatchPose = getAskewPose } = part;
  return piece.value === target.value
    ? target.pose
    : getMismatchPose(piece, target);
}
