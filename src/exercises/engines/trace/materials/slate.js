import { Circle, G, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../../../illustrations/primitives';
import { materialColors, palette } from '../../../../theme';
import { scatterPoints } from '../../../geometry';
import { BOARD_INTERIOR, Grain, GuideLine } from '../Board';

const { slate: slateColor } = materialColors;
const SLAB_OUTLINE =
  'M36 106H270L297 116L304 190L300 262L305 352L286 385L190 388L120 384L40 388L17 366L20 280L15 196L19 124Z';

function Surface({ strokes }) {
  return (
    <G>
      <Path
        d={SLAB_OUTLINE}
        transform="translate(0 4)"
        fill={slateColor.shade}
        stroke={slateColor.shade}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Path
        d={SLAB_OUTLINE}
        fill={slateColor.base}
        stroke={slateColor.base}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Stroke
        d="M18 160l26-14 14-22 34-12M302 300l-24 20-8 30-34 30M250 108l16 22 34 12"
        stroke={slateColor.shade}
        width={2}
        strokeOpacity={0.5}
      />
      <GuideLine
        strokes={strokes}
        stroke={palette.white.base}
        strokeWidth={36}
        strokeOpacity={0.5}
      />
      <Grain
        points={scatterPoints(BOARD_INTERIOR, 420)}
        color={palette.white.base}
        opacity={0.25}
      />
      <Circle cx={48} cy={357} r={23} fill={slateColor.shade} />
      <Circle cx={48} cy={354} r={23} fill={palette.cream.base} />
      <Circle cx={48} cy={354} r={17} fill={palette.water.shade} />
      <Stroke
        d="M38 352a10 10 0 0 1 9-8"
        stroke={palette.white.base}
        width={3}
      />
    </G>
  );
}

function Tool() {
  return (
    <G transform="rotate(64) scale(0.9)">
      <Path d="M-6-38L-4-94a4 4 0 0 1 8 0L6-38z" fill={palette.red.base} />
      <Path
        d="M0 2C-12-8-12-20-7-28H7C12-20 12-8 0 2z"
        fill={palette.walnut.shade}
      />
      <Rect
        x={-7}
        y={-42}
        width={14}
        height={16}
        rx={2}
        fill={palette.white.shade}
      />
    </G>
  );
}

export const slate = {
  Surface,
  Tool,
  lineLayers: [
    { stroke: palette.charcoal.base, strokeWidth: 46, strokeOpacity: 0.22 },
    { stroke: palette.charcoal.base, strokeWidth: 36 },
    { stroke: palette.blue.base, strokeWidth: 24, strokeOpacity: 0.14 },
    {
      stroke: palette.water.base,
      strokeWidth: 3.5,
      strokeOpacity: 0.55,
      strokeDasharray: [26, 9, 1, 70],
      transform: 'translate(-7 -7)',
    },
  ],
};
