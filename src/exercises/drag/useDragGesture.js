import { useEffect } from 'react';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { STAGE_HEIGHT, STAGE_WIDTH, usePointerTracking } from '../stage';
import { findDestinationId, findHitBox } from './hitTesting';

/** Keeps the pointer on a held piece: within its bounds, or at its center if it turns. */
function getMaxOffset(piece, area) {
  return piece.heldRotation === undefined
    ? { x: area.width / 2, y: area.height / 2 }
    : { x: 0, y: 0 };
}

/**
 * Moves the held piece on the UI thread. The shared value `drag` is null or
 * `{ pieceId, x, y, offsetX, offsetY, isMovable, isReleased }`.
 */
export function useDragGesture(board) {
  const { part, state, pieceViews, holdPiece, releasePiece, dropPiece } = board;
  const drag = useSharedValue(null);

  // Worklets copy what they capture to the UI runtime, so they capture no React elements.
  const hitBoxes = pieceViews.map(({ piece, area, touchArea, isMovable }) => ({
    pieceId: piece.id,
    area,
    maxOffset: getMaxOffset(piece, area),
    touchArea,
    isMovable,
  }));
  const hasSelection = state.selectedPieceId !== null;
  const handleTapAt = (pieceId, point) =>
    board.handleTap(pieceId, findDestinationId(part, point));

  // A released piece stays at the drop point until React has rendered its next pose.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (drag.value?.isReleased) {
        drag.value = null;
      }
    });
  }, [drag, state.releaseCount]);

  const markReleased = () => {
    'worklet';
    drag.value = drag.value && { ...drag.value, isReleased: true };
  };

  const gesture = usePointerTracking({
    hitTest: point => {
      'worklet';
      return hasSelection || findHitBox(hitBoxes, point) !== undefined;
    },
    onStart: point => {
      'worklet';
      const hitBox = findHitBox(hitBoxes, point);
      if (!hitBox) {
        drag.value = null;
        return;
      }
      const { pieceId, area, maxOffset, isMovable } = hitBox;
      drag.value = {
        pieceId,
        x: area.x,
        y: area.y,
        offsetX: clamp(area.x - point.x, -maxOffset.x, maxOffset.x),
        offsetY: clamp(area.y - point.y, -maxOffset.y, maxOffset.y),
        isMovable,
        isReleased: false,
      };
      scheduleOnRN(holdPiece, pieceId);
    },
    onMove: point => {
      'worklet';
      const current = drag.value;
      if (current?.isMovable) {
        drag.value = {
          ...current,
          x: clamp(point.x + current.offsetX, 0, STAGE_WIDTH),
          y: clamp(point.y + current.offsetY, 0, STAGE_HEIGHT),
        };
      }
    },
    onEnd: (point, isTap) => {
      'worklet';
      const current = drag.value;
      markReleased();
      if (current?.isMovable && !isTap) {
        scheduleOnRN(dropPiece, current.pieceId, {
          x: current.x,
          y: current.y,
        });
      } else {
        scheduleOnRN(handleTapAt, current?.pieceId, point);
      }
    },
    onCancel: () => {
      'worklet';
      markReleased();
      scheduleOnRN(releasePiece);
    },
  });

  return { drag, gesture };
}
