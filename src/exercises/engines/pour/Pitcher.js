import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { materialColors, palette } from '../../../theme';
import {
  createGrainPath,
  createPolylinePath,
  DerivedPath,
  EMPTY_PATH,
  MovingDrawing,
  roundStroke,
  scatterPoints,
} from '../../drawing';
import { useStageScale } from '../../stage';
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
      <Path
        d="M-77 18C-122 10-120 78-87 80"
        {...roundStroke}
        stroke={trimColor}
        strokeWidth={10}
      />
      <Path d={BODY_PATH} fill={palette.white.base} fillOpacity={0.4} />
      <DerivedPath pathData={contentPath} fill={contentColor} />
      <DerivedPath
        pathData={grainPath}
        {...roundStroke}
        stroke={grainColor}
        strokeWidth={2.6}
      />
      <Path
        d={BODY_PATH}
        {...roundStroke}
        stroke={materialColors.glass.base}
        strokeWidth={4}
      />
      <Path
        d="M-70 50Q-76 70-71 86"
        {...roundStroke}
        stroke={palette.white.base}
        strokeWidth={5}
        strokeOpacity={0.7}
      />
      <Path d="M-77 0H0" {...roundStroke} stroke={trimColor} strokeWidth={6} />
    </MovingDrawing>
  );
}
