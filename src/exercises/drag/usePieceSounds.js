import { useEffect, useRef, useState } from 'react';
import { useSounds, woodTapSound } from '../sounds';

const SOUND_INTERVAL_MS = 650;

/** `playCounts` holds, by piece id, how often the piece has sounded. */
export function usePieceSounds(part) {
  const playSound = useSounds(
    part.pieces.map(piece => piece.sound ?? woodTapSound),
  );
  const [playCounts, setPlayCounts] = useState({});
  const timeoutRef = useRef(null);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  /** Plays the pieces in sequence, replacing any sequence in progress. */
  function playPieces([piece, ...remainingPieces]) {
    clearTimeout(timeoutRef.current);
    playSound(piece.sound);
    setPlayCounts(counts => ({
      ...counts,
      [piece.id]: (counts[piece.id] ?? 0) + 1,
    }));
    if (remainingPieces.length > 0) {
      timeoutRef.current = setTimeout(
        () => playPieces(remainingPieces),
        SOUND_INTERVAL_MS,
      );
    }
  }

  return {
    playCounts,
    playPieces,
    playSettleSound: () => playSound(woodTapSound),
  };
}
