import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getPieceViews, isMoveTap, movePiece } from './board';
import { findDestinationId } from './hitTesting';
import { createBoardState, raisePiece, SUPPLY_ID } from './placements';
import { usePieceSounds } from './usePieceSounds';

/**
 * Holds the state of `part` under an engine's `rules`, and returns the `board`
 * prop of `DragSurface`. React renders when a gesture starts and when it ends.
 */
export function useDragBoard(rules, part, onComplete) {
  const [state, setState] = useState(() => ({
    ...createBoardState(part),
    heldPieceId: null,
    selectedPieceId: null,
    releaseCount: 0,
  }));
  // Two gestures can end before React renders, so handlers read the state from a ref.
  const stateRef = useRef(state);
  const { playCounts, playPieces, playSettleSound } = usePieceSounds(part);

  const isComplete = rules.isComplete(part, state);
  const notifyComplete = useEffectEvent(onComplete);
  useEffect(() => {
    if (isComplete) {
      notifyComplete();
    }
  }, [isComplete]);

  function updateState(changes) {
    stateRef.current = { ...stateRef.current, ...changes };
    setState(stateRef.current);
  }

  function findView(pieceId) {
    return getPieceViews(rules, part, stateRef.current).find(
      view => view.piece.id === pieceId,
    );
  }

  function commitMove(piece, destinationId) {
    const nextState = movePiece(
      rules,
      part,
      stateRef.current,
      piece,
      destinationId,
    );
    const target = part.targets.find(({ id }) => id === destinationId);
    if (target && nextState !== stateRef.current) {
      if (piece.sound) {
        playPieces(rules.getSoundingPieces(part, nextState, piece, target));
      } else {
        playSettleSound();
      }
    }
    updateState({ ...raisePiece(nextState, piece.id), selectedPieceId: null });
  }

  function holdPiece(pieceId) {
    const { piece } = findView(pieceId);
    if (piece.sound) {
      playPieces([piece]);
    }
    updateState({ heldPieceId: pieceId });
  }

  function releasePiece() {
    updateState({
      heldPieceId: null,
      releaseCount: stateRef.current.releaseCount + 1,
    });
  }

  function dropPiece(pieceId, point) {
    commitMove(
      findView(pieceId).piece,
      findDestinationId(part, point) ?? SUPPLY_ID,
    );
    releasePiece();
  }

  /** Either parameter is undefined if the tap hit no piece or no destination. */
  function handleTap(pieceId, destinationId) {
    const selectedView = findView(stateRef.current.selectedPieceId);
    const tappedView = findView(pieceId);
    if (isMoveTap(selectedView, tappedView, destinationId)) {
      commitMove(selectedView.piece, destinationId);
    } else if (!tappedView) {
      updateState({ selectedPieceId: null });
    } else if (tappedView.isMovable) {
      updateState({
        ...raisePiece(stateRef.current, pieceId),
        selectedPieceId: pieceId,
      });
    }
    releasePiece();
  }

  return {
    part,
    state,
    pieceViews: getPieceViews(rules, part, state),
    playCounts,
    holdPiece,
    releasePiece,
    dropPiece,
    handleTap,
  };
}
