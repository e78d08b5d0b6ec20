import { DragSurface, EmptySlot, useDragBoard } from '../../drag';
import { getPieceArea } from '../../geometry';
import * as sortState from './sortState';

export function SortEngine({ part, onComplete }) {
  const board = useDragBoard(sortState, part, onComplete);
  const emptyCells = part.targets
    .flatMap(target => target.cells)
    .filter(
      ({ x, y }) =>
        !board.pieceViews.some(({ pose }) => pose.x === x && pose.y === y),
    );
  return (
    <DragSurface board={board}>
      {!part.hidesEmptySlots &&
        emptyCells.map(cell => (
          <EmptySlot
            key={`${cell.x},${cell.y}`}
            area={getPieceArea(part.pieces[0], cell)}
          />
        ))}
    </DragSurface>
  );
}
