import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { palette, useTheme } from '../theme';
import { Canvas } from './Canvas';
import { spotScenes } from './spotScenes';
import { SpriteGroup } from './SpriteGroup';

const DEFAULT_TINT_AREA = 'practical';
const TINT_AREA_BY_NAME = {
  finishedShelf: 'nature',
  gather: 'language',
  emptyWeek: 'art',
  emptyGrowth: 'nature',
  emptySchedule: 'other',
  emptyInbox: 'language',
  noResults: 'math',
  noSuggestions: 'nature',
  offline: 'art',
  allSaved: 'other',
  locked: 'art',
  plus: 'art',
  createFamily: 'math',
  joinFamily: 'language',
  newChild: 'sensorial',
  birthday: 'math',
  export: 'math',
};

function SpotIllustrationView({ name, size = 200 }) {
  const { colors } = useTheme();
  const { tint } = colors.areas[TINT_AREA_BY_NAME[name] ?? DEFAULT_TINT_AREA];
  return (
    <Canvas viewBox="-80 -112 160 160" style={{ width: size, height: size }}>
      <Circle cy={-32} r={70} fill={tint} />
      <Path
        d="M-44 5h6v10a3 3 0 0 1-6 0zM38 5h6v10a3 3 0 0 1-6 0z"
        fill={palette.walnut.base}
      />
      <Rect x={-78} width={156} height={6} rx={2} fill={palette.wood.shade} />
      <Rect
        x={-78}
        width={156}
        height={3.5}
        rx={1.75}
        fill={palette.wood.base}
      />
      <SpriteGroup scene={spotScenes[name]} />
    </Canvas>
  );
}

/** A still life on a wall shelf, `size` points square. `name` is a key of `spotScenes`. */
export const SpotIllustration = memo(SpotIllustrationView);
