import { G, Rect } from 'react-native-svg';
import { Stroke } from '../../../../illustrations/primitives';
import { materialColors, palette } from '../../../../theme';
import { jitterPoints } from '../../../geometry';
import { Board, BOARD_INTERIOR, Grain, GuideLine } from '../Board';

const { chalkboard } = materialColors;

function Surface({ strokes }) {
  return (
    <G>
      <Board color={palette.wood} />
      <Rect {...BOARD_INTERIOR} rx={12} fill={chalkboard.base} />
      <Stroke
        d="M56 176q30-36 70-32M210 348q44-6 56-46"
        stroke={palette.white.base}
        width={36}
        strokeOpacity={0.035}
      />
      <GuideLine
        strokes={strokes}
        stroke={palette.white.base}
        strokeWidth={30}
        strokeOpacity={0.24}
      />
      <Rect
        x={240}
        y={372}
        width={48}
        height={8}
        rx={2}
        fill={palette.steel.base}
      />
      <Rect
        x={238}
        y={361}
        width={52}
        height={13}
        rx={5}
        fill={palette.red.base}
      />
    </G>
  );
}

function Texture({ strokes }) {
  const points = [0, 1000, 2000, 3000].flatMap(seed =>
    jitterPoints(strokes.flat(), 17, seed),
  );
  return (
    <Grain
      points={points}
      color={chalkboard.base}
      size={1.3}
      length={1.8}
      opacity={0.5}
    />
  );
}

function Tool() {
  return (
    <G transform="rotate(64)">
      <Rect
        x={-8}
        y={-62}
        width={16}
        height={62}
        rx={5}
        fill={palette.yellow.base}
      />
      <Rect
        x={2}
        y={-61}
        width={6}
        height={60}
        rx={3}
        fill={palette.yellow.shade}
      />
    </G>
  );
}

export const chalk = {
  Surface,
  Texture,
  Tool,
  lineLayers: [
    { stroke: materialColors.chalk.base, strokeWidth: 38, strokeOpacity: 0.18 },
    { stroke: materialColors.chalk.base, strokeWidth: 30 },
  ],
};
