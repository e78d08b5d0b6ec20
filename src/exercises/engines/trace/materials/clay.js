import { Circle, G, Path } from 'react-native-svg';
import { materialColors, palette } from '../../../../theme';
import { scatterPoints } from '../../../geometry';
import { Board, BOARD_INTERIOR, Grain, GuideLine } from '../Board';

const SLAB_OUTLINE =
  'M70 112C130 106 200 114 252 111C288 110 299 134 298 176C297 230 302 280 298 332C295 368 278 380 240 379C180 377 130 383 76 379C36 377 21 362 22 322C23 270 18 220 22 164C24 128 38 114 70 112Z';

function Surface({ strokes }) {
  return (
    <G>
      <Board color={palette.wood} />
      <Path
        d={SLAB_OUTLINE}
        fill={palette.clay.shade}
        transform="translate(0 6)"
      />
      <Path d={SLAB_OUTLINE} fill={palette.clay.base} />
      <Grain
        points={scatterPoints(BOARD_INTERIOR, 90)}
        color={palette.clay.shade}
        size={2.2}
        length={3}
        opacity={0.4}
      />
      <GuideLine
        strokes={strokes}
        stroke={palette.clay.shade}
        strokeWidth={46}
        transform="translate(3 5)"
      />
      <GuideLine
        strokes={strokes}
        stroke={materialColors.clayRelief.base}
        strokeWidth={46}
      />
    </G>
  );
}

function Tool() {
  return (
    <G transform="rotate(64)">
      <Path
        d="M-3-6L-8-40V-76a8 8 0 0 1 16 0V-40L3-6z"
        fill={palette.cream.base}
      />
      <Path
        d="M1-6L3-40V-83a8 8 0 0 1 5 7V-40L3-6z"
        fill={palette.cream.shade}
      />
      <Circle cy={-3} r={6} fill={palette.cream.base} />
    </G>
  );
}

export const clay = {
  Surface,
  Tool,
  lineLayers: [
    { stroke: materialColors.clayRelief.shade, strokeWidth: 34 },
    {
      stroke: palette.clay.shade,
      strokeWidth: 24,
      transform: 'translate(2.5 3.5)',
    },
  ],
};
