import { StyleSheet, View } from 'react-native';
import { StageDrawing, StageTouchArea } from '../stage';
import { AccessibleControls } from './AccessibleControls';
import { findFirstMove } from './board';
import { DraggablePiece } from './DraggablePiece';
import { MoveHint } from './MoveHint';
import { useDragGesture } from './useDragGesture';

/** Draws the part's background, then the SVG `children`, then the pieces of `board`. */
export function DragSurface({ board, children }) {
  const { part, state, pieceViews, playCounts } = board;
  const { drag, gesture } = useDragGesture(board);
  const isUntouched = state.releaseCount === 0 && state.heldPieceId === null;

  return (
    <>
      <StageDrawing>
        {part.background}
        {children}
      </StageDrawing>
      <View
        aria-hidden
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.pieces]}
      >
        {pieceViews.map(({ piece, pose, target }) => (
          <DraggablePiece
            key={piece.id}
            piece={piece}
            x={pose.x}
            y={pose.y}
            rotation={pose.rotation}
            scale={pose.scale}
            isFlipped={pose.isFlipped}
            isPlaced={target !== undefined}
            isSelected={piece.id === state.selectedPieceId}
            playCount={playCounts[piece.id]}
            zIndex={piece.id === state.heldPieceId ? 1 : 0}
            drag={drag}
          />
        ))}
      </View>
      {isUntouched && <MoveHint {...findFirstMove(part, pieceViews)} />}
      <StageTouchArea gesture={gesture}>
        <AccessibleControls board={board} />
      </StageTouchArea>
    </>
  );
}

const styles = StyleSheet.create({ pieces: { pointerEvents: 'none' } });
