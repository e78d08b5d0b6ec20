import { DragSurface, EmptySlot, useDragBoard } from '../../drag';
import { getBounds } from '../../drag/geometry';
import * as sortState from './sortState';

export function SortEngine({ part, onComplete }) {
  const board = useDragBoard(sortState, part, onComplete);
  return (
    <DragSurface board={board}>
      {!part.hidesEmptySlots &&
        part.targets
          .flatMap(target => target.cells)
          .map((cell, index) => (
            <EmptySlot key={index} area={getBounds(part.pieces[0], cell)} />
          ))}
    </DragSurface>
  );
}
