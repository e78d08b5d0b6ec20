import { G } from 'react-native-svg';
import { palette } from '../../../theme';
import { DragSurface, useDragBoard } from '../../drag';
import { Numeral, Positioned } from '../../materials';
import * as countState from './countState';

function PieceOutline({ piece }) {
  return (
    <G
      fill={palette.charcoal.base}
      fillOpacity={0.3}
      stroke={palette.cream.base}
      strokeWidth={1.6}
      strokeDasharray="5 4"
    >
      {piece.silhouette}
    </G>
  );
}

export function CountEngine({ part, onComplete }) {
  const board = useDragBoard(countState, part, onComplete);
  return (
    <DragSurface board={board}>
      {part.targets.map(target => (
        <Numeral key={target.id} value={target.count} {...target.numeral} />
      ))}
      {countState.getMissingPoses(part, board.state).map((pose, index) => (
        <Positioned key={index} {...pose}>
          <PieceOutline piece={part.pieces[0]} />
        </Positioned>
      ))}
    </DragSurface>
  );
}
