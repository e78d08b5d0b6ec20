import { DragSurface, useDragBoard } from '../../drag';
import { Numeral } from '../../materials';
import * as countState from './countState';

export function CountEngine({ part, onComplete }) {
  const board = useDragBoard(countState, part, onComplete);
  return (
    <DragSurface board={board}>
      {part.targets.map(target => (
        <Numeral key={target.id} value={target.count} {...target.numeral} />
      ))}
    </DragSurface>
  );
}
