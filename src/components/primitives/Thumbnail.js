import { memo } from 'react';
import { Scene } from '../../illustrations';
import { radii } from '../../theme';

export const Thumbnail = memo(function Thumbnail({ scene, area, size = 72 }) {
  const style = { width: size, height: size, borderRadius: radii.input };
  return <Scene scene={scene} area={area} style={style} />;
});
