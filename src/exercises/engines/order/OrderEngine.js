import { DragSurface, EmptySlot, useDragBoard } from '../../drag';
import { getPieceArea } from '../../geometry';
import * as orderState from './orderState';

/** Outlines every slot of a row, or the first position of a stack. */
export function OrderEngine({ part, onComplete }) {
  const board = useDragBoard(orderState, part, onComplete);
  const [firstPiece] = part.pieces;
  const emptyTargets = part.targets.filter(
    target => !board.pieceViews.some(view => view.target === target),
  );
  return (
    <DragSurface board={board}>
      {emptyTargets.map(target => (
        <EmptySlot
          key={target.id}
          area={getPieceArea(firstPiece, target.pose)}
        />
      ))}
    </DragSurface>
  );
}
