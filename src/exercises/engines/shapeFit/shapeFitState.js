/**
 * Each target is a socket for one piece: `{ value, pose, drawing }`. It takes any
 * piece, but only one with its `value` lies at `pose`.
 */
export {
  areTargetsMatched as isComplete,
  replaceOccupant as placePiece,
  returnPiece,
} from '../../drag/placements';

const MISALIGNMENT = { x: 7, y: -7, rotation: 16 };

export function getMisalignedPose(piece, { pose }) {
  return {
    x: pose.x + MISALIGNMENT.x,
    y: pose.y + MISALIGNMENT.y,
    rotation: (pose.rotation ?? 0) + MISALIGNMENT.rotation,
  };
}

/** `part.getMismatchPose(piece, target)` overrides how a mismatched piece rests. */
export function getPlacedPose(part, state, piece, target) {
  const { getMismatchPose = getMisalignedPose } = part;
  return piece.value === target.value
    ? target.pose
    : getMismatchPose(piece, target);
}
