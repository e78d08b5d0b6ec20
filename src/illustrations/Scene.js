import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../theme';
import { Canvas } from './Canvas';
import { SpriteGroup } from './SpriteGroup';
import { Tabletop } from './Tabletop';

function SceneView({ scene, area, style }) {
  const { colors } = useTheme();
  const { tint } = colors.areas[area] ?? colors.areas.other;
  return (
    <Canvas
      viewBox="-72 -126 144 142"
      style={[{ backgroundColor: tint }, style]}
    >
      <Circle cy={-50} r={63} fill={colors.sceneHighlight} />
      <Tabletop y={-16} depth={34} />
      <SpriteGroup scene={scene} />
    </Canvas>
  );
}

/** A still life on a tabletop, on the tint of `area`. `style` sets its size. */
export const Scene = memo(SceneView);
