import { DragSurface, EmptySlot, useDragBoard } from '../../drag';
import { getPlacedPieces } from '../../drag/placements';
import { Positioned } from '../../materials';
import * as pairMatchState from './pairMatchState';

/** Draws the optional `backdrop` of each placed piece behind it, such as a cast shadow. */
export function PairMatchEngine({ part, onComplete }) {
  const board = useDragBoard(pairMatchState, part, onComplete);
  const [{ width, height }] = part.pieces;
  return (
    <DragSurface board={board}>
      {part.targets.map(target => {
        const [placedPiece] = getPlacedPieces(part, board.state, target);
        return (
          <Positioned key={target.id} {...target.pose}>
            {placedPiece?.backdrop}
            {!placedPiece && !part.hidesEmptySlots && (
              <EmptySlot area={{ width, height }} />
            )}
          </Positioned>
        );
      })}
    </DragSurface>
  );
}
