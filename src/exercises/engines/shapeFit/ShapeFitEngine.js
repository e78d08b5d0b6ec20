import { DragSurface, useDragBoard } from '../../drag';
import { Positioned } from '../../materials';
import * as shapeFitState from './shapeFitState';

export function ShapeFitEngine({ part, onComplete }) {
  const board = useDragBoard(shapeFitState, part, onComplete);
  return (
    <DragSurface board={board}>
      {part.targets.map(target => (
        <Positioned key={target.id} {...target.pose}>
          {target.drawing}
        </Positioned>
      ))}
    </DragSurface>
  );
}
