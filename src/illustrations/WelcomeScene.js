import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { palette, useTheme } from '../theme';
import { Canvas } from './Canvas';
import { Stroke } from './primitives';
import { SpriteGroup } from './SpriteGroup';
import {
  Ball,
  Basket,
  CubeTower,
  Glass,
  LetterCard,
  NumberRods,
  Pitcher,
  PottedPlant,
  Sponge,
  Tray,
  Vase,
} from './sprites';
import { Tabletop } from './Tabletop';

const BOOKCASE_CONTENTS = [
  { sprite: PottedPlant, x: -78, y: -168, scale: 1.1 },
  { sprite: CubeTower, x: 2, y: -168 },
  { sprite: Vase, x: 80, y: -168 },
  { sprite: Pitcher, x: -82, y: -99, scale: 0.95 },
  { sprite: Glass, x: -45, y: -99, scale: 0.9 },
  { sprite: Sponge, x: -20, y: -100, scale: 0.85 },
  { sprite: Tray, x: -58, y: -88, scale: 0.85 },
  { sprite: NumberRods, x: 62, y: -88, scale: 0.88 },
  { sprite: Ball, x: -82, y: -32 },
  { sprite: Ball, x: -44, y: -32, scale: 0.9, color: 'green' },
  { sprite: Ball, x: -62, y: -37, color: 'yellow' },
  { sprite: Basket, x: -64, y: -10, scale: 1.15 },
  { sprite: LetterCard, x: 20, y: -10, scale: 0.85, text: 's' },
  {
    sprite: LetterCard,
    x: 57,
    y: -10,
    scale: 0.85,
    text: 'o',
    color: 'blue',
  },
  { sprite: LetterCard, x: 94, y: -10, scale: 0.85, text: 'm' },
];

function WelcomeSceneView({ style }) {
  const { colors } = useTheme();
  return (
    <Canvas
      viewBox="-160 -310 320 328"
      style={[{ backgroundColor: colors.areas.practical.tint }, style]}
    >
      <Circle cy={-134} r={148} fill={colors.sceneHighlight} />
      <Tabletop y={-12} depth={32} />
      <Rect
        x={-122}
        y={-164}
        width={244}
        height={158}
        fill={colors.sceneTable}
      />
      <Path
        d="M-122-161h244v7h-244zM-122-81h244v7h-244z"
        fill={colors.sceneTableEdge}
      />
      <Stroke d="M-123-162V0M123-162V0" stroke={palette.wood.shade} width={8} />
      <Stroke
        d="M-128-164.5h256M-126-84.5h252M-126-6.5h252"
        stroke={palette.wood.base}
        width={7}
      />
      <SpriteGroup scene={BOOKCASE_CONTENTS} />
    </Canvas>
  );
}

/** A full bookcase standing on the bottom edge. `style` sets its size. */
export const WelcomeScene = memo(WelcomeSceneView);
