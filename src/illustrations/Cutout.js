import { memo } from 'react';
import { Canvas } from './Canvas';
import { SpriteGroup } from './SpriteGroup';

function CutoutView({ scene, style }) {
  return (
    <Canvas viewBox="-72 -108 144 108" style={style}>
      <SpriteGroup scene={scene} />
    </Canvas>
  );
}

/** The objects of `scene` with no backdrop, standing on the bottom edge. A 4:3 `style` fits exactly. */
export const Cutout = memo(CutoutView);
