import { useId } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';
import { toRectProps } from '../geometry';

/** Crops `children` to `area`. */
export function Clipped({ area, radius = 0, children }) {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...toRectProps(area)} rx={radius} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
