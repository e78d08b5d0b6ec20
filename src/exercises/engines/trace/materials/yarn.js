import { Circle, G, Rect } from 'react-native-svg';
import { roundStroke, Stroke } from '../../../../illustrations/primitives';
import { palette } from '../../../../theme';
import { getDistance, scatterPoints } from '../../../geometry';
import { Board, BOARD_INTERIOR, Grain, GuideLine } from '../Board';
import { createStrokesPath } from '../strokeSampling';

const STITCH_SPACING = 15;
const PLY_SPACING = 14;

/** Returns three-point runs of the strokes. A dash pattern would fill its own gaps on a retraced stem. */
function getSpacedRuns(strokes, spacing) {
  'worklet';
  const runs = [];
  for (const stroke of strokes) {
    for (let index = 1; index < stroke.length - 1; index += 2) {
      if (runs.every(run => getDistance(run[1], stroke[index]) > spacing)) {
        runs.push(stroke.slice(index - 1, index + 2));
      }
    }
  }
  return runs;
}

/** Draws the line as slanted plies, which reads as twisted yarn. */
function createPliesPath(strokes) {
  'worklet';
  const plies = getSpacedRuns(strokes, PLY_SPACING).map(
    ([start, center, end]) => {
      const along = { x: end.x - start.x, y: end.y - start.y };
      const x = along.x - 0.75 * along.y;
      const y = along.y + 0.75 * along.x;
      return [
        { x: center.x - x, y: center.y - y },
        { x: center.x + x, y: center.y + y },
      ];
    },
  );
  return createStrokesPath(plies);
}

function Surface({ strokes }) {
  return (
    <G>
      <Board color={palette.violet} />
      <GuideLine
        strokes={strokes}
        stroke={palette.violet.shade}
        strokeWidth={40}
      />
      <Grain
        points={scatterPoints(BOARD_INTERIOR, 520)}
        color={palette.white.base}
        size={0.8}
        length={6}
        opacity={0.14}
      />
      <Rect
        {...BOARD_INTERIOR}
        rx={12}
        {...roundStroke}
        stroke={palette.pink.base}
        strokeWidth={2}
        strokeDasharray={[7, 7]}
      />
      <GuideLine
        strokes={getSpacedRuns(strokes, STITCH_SPACING)}
        stroke={palette.cream.base}
        strokeWidth={3.5}
      />
    </G>
  );
}

function Tool() {
  return (
    <G>
      <Circle cy={3} r={21} fill={palette.charcoal.base} opacity={0.2} />
      <Circle r={21} fill={palette.yellow.base} />
      <Stroke
        d="M-19-6Q0-4 12 16M-15-13Q6-10 18 9M-7-19Q12-15 20-1M-8-3Q-14 4-15 13M-1 1Q-7 8-8 18M5 7Q1 13 0 20"
        stroke={palette.orange.shade}
        width={2}
      />
    </G>
  );
}

export const yarn = {
  Surface,
  Tool,
  createLinePath: createPliesPath,
  lineLayers: [
    {
      stroke: palette.charcoal.base,
      strokeWidth: 15,
      strokeOpacity: 0.25,
      transform: 'translate(1 3)',
    },
    { stroke: palette.orange.shade, strokeWidth: 14 },
    { stroke: palette.yellow.base, strokeWidth: 7.5 },
    { stroke: palette.cream.base, strokeWidth: 1.5, strokeOpacity: 0.5 },
  ],
};
