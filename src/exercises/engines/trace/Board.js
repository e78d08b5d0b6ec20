import { Circle, G, Path, Rect } from 'react-native-svg';
import { SpriteGroup } from '../../../illustrations';
import { roundStroke, Stroke } from '../../../illustrations/primitives';
import { useTheme } from '../../../theme';
import { createGrainPath } from '../../geometry';
import { createStrokesPath } from './strokeSampling';

export const BOARD = { x: 12, y: 102, width: 296, height: 290 };
/** The part of `BOARD` inside a frame. */
export const BOARD_INTERIOR = { x: 24, y: 114, width: 272, height: 266 };

export function Board({ color }) {
  return (
    <G>
      <Rect {...BOARD} y={BOARD.y + 4} rx={22} fill={color.shade} />
      <Rect {...BOARD} rx={22} fill={color.base} />
    </G>
  );
}

/** Draws `scene` standing on the top edge of the board. */
export function BoardPicture({ scene }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${BOARD.x + BOARD.width / 2} ${BOARD.y})`}>
      <Circle cy={-22} r={78} fill={colors.areas.language.tint} />
      <SpriteGroup scene={scene} />
    </G>
  );
}

/** Every stroke at full length. */
export function GuideLine({ strokes, ...pathProps }) {
  return (
    <Path d={createStrokesPath(strokes)} {...roundStroke} {...pathProps} />
  );
}

export function Grain({ points, color, size = 1.6, length, opacity }) {
  return (
    <Stroke
      d={createGrainPath(points, length)}
      stroke={color}
      width={size}
      strokeOpacity={opacity}
    />
  );
}
