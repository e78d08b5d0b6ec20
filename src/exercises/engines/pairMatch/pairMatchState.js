/**
 * Each target is one half of a pair, `{ value, pose }`. Any piece settles beside
 * it at `pose`, so only comparing the two reveals a mismatch.
 */
export {
  areTargetsMatched as isComplete,
  returnPiece,
  swapWithOccupant as placePiece,
} from '../../drag/placements';

export function getPlacedPose(part, state, piece, target) {
  return target.pose;
}

export function getSoundingPieces(part, state, piece, target) {
  return [target.sample, piece];
}
