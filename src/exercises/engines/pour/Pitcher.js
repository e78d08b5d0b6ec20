import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { roundStroke, Stroke } from '../../../illustrations/primitives';
import { materialColors, palette } from '../../../theme';
import {
  createGrainPath,
  createPolylinePath,
  EMPTY_PATH,
  scatterPoints,
} from '../../geometry';
import { DerivedPath, MovingDrawing, useStageScale } from '../../stage';
import {
  clipOutline,
  getDepths,
  getSurfaceDepth,
  PITCHER_OUTLINE,
} from './pitcherGeometry';

const BODY_PATH = `${createPolylinePath(PITCHER_OUTLINE)}z`;
const GRAINS = scatterPoints({ x: -72, y: 16, width: 59, height: 84 }, 110).map(
  (point, index) => ({
    ...point,
    pathData: createGrainPath([point], 3, index),
  }),
);

/** A glass pitcher whose contents stay level. `grainColor` is set for dry contents. */
export function Pitcher({ pour, trimColor, contentColor, grainColor }) {
  const scale = useStageScale();
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: pour.value.spout.x * scale },
      { translateY: pour.value.spout.y * scale },
      { rotate: `${pour.value.tilt.toFixed(4)}rad` },
    ],
  }));
  const surfaceDepth = useDerivedValue(() =>
    getSurfaceDepth(pour.value.pitcherVolume, pour.value.tilt),
  );
  const contentPath = useDerivedValue(() =>
    createPolylinePath(clipOutline(pour.value.tilt, surfaceDepth.value)),
  );
  const grainPath = useDerivedValue(() => {
    if (!grainColor) {
      return EMPTY_PATH;
    }
    const depths = getDepths(GRAINS, pour.value.tilt);
    const minDepth = surfaceDepth.value + 3;
    const grains = GRAINS.filter((_, index) => depths[index] > minDepth);
    return EMPTY_PATH + grains.map(grain => grain.pathData).join('');
  });

  return (
    <MovingDrawing radius={120} style={style}>
      <Stroke d="M-77 18C-122 10-120 78-87 80" stroke={trimColor} width={10} />
      <Path d={BODY_PATH} fill={palette.white.base} fillOpacity={0.4} />
      <DerivedPath pathData={contentPath} fill={contentColor} />
      <DerivedPath
        pathData={grainPath}
        {...roundStroke}
        stroke={grainColor}
        strokeWidth={2.6}
      />
      <Stroke d={BODY_PATH} stroke={materialColors.glass.base} width={4} />
      <Stroke
        d="M-70 50Q-76 70-71 86"
        stroke={palette.white.base}
        width={5}
        strokeOpacity={0.7}
      />
      <Stroke d="M-77 0H0" stroke={trimColor} width={6} />
    </MovingDrawing>
  );
}
