import { isInsideBounds } from '../../geometry';

/** Silence that ends one player's turn. */
export const TURN_GAP_MS = 1500;
export const MAX_BEAT_COUNT = 8;
/** A pointer must leave its key by this margin, so one resting on an edge does not retrigger. */
const KEY_EXIT_MARGIN = 8;

/** Returns the index of the key under `point`, or -1. `heldIndex` is the pointer's previous key. */
export function findKeyIndex(keyBounds, point, heldIndex = -1) {
  'worklet';
  const isStillHeld =
    heldIndex >= 0 &&
    isInsideBounds(keyBounds[heldIndex], point, KEY_EXIT_MARGIN);
  return isStillHeld
    ? heldIndex
    : keyBounds.findIndex(bounds => isInsideBounds(bounds, point));
}

/**
 * Adds `beat`, a `{ keyIndex, time }`, to `turns`: a rhythm and then its echo.
 * A third turn starts a new pair. A turn keeps its last `MAX_BEAT_COUNT` beats.
 */
export function recordBeat(turns, beat) {
  const currentTurn = turns.at(-1);
  if (currentTurn && beat.time - currentTurn.at(-1).time < TURN_GAP_MS) {
    return [
      ...turns.slice(0, -1),
      [...currentTurn, beat].slice(-MAX_BEAT_COUNT),
    ];
  }
  return turns.length === 1 ? [currentTurn, [beat]] : [[beat]];
}

export function getReplaySchedule(turn) {
  return turn.map(({ keyIndex, time }) => ({
    keyIndex,
    delayMs: time - turn[0].time,
  }));
}
