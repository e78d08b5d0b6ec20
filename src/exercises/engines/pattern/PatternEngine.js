import { DragSurface, useDragBoard } from '../../drag';
import { Positioned } from '../../materials';
import * as patternState from './patternState';

/** `part.fixedItems`, each `{ pose, drawing }`, is the fixed portion of the pattern. */
export function PatternEngine({ part, onComplete }) {
  const board = useDragBoard(patternState, part, onComplete);
  return (
    <DragSurface board={board}>
      {part.fixedItems.map(({ pose, drawing }, index) => (
        <Positioned key={index} {...pose}>
          {drawing}
        </Positioned>
      ))}
    </DragSurface>
  );
}
