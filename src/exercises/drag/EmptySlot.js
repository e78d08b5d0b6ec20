import { Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { toRectProps } from '../geometry';

/** A dashed recess that marks where a piece can go. */
export function EmptySlot({ area }) {
  const outline = { ...toRectProps(area, 3), rx: 7, strokeWidth: 1.6 };
  // Dark and light dashes alternate, so the outline shows on any surface.
  return (
    <>
      <Rect
        {...outline}
        fill={palette.walnut.shade}
        fillOpacity={0.12}
        stroke={palette.walnut.shade}
        strokeOpacity={0.4}
      />
      <Rect
        {...outline}
        fill="none"
        stroke={palette.cream.base}
        strokeDasharray="5 5"
      />
    </>
  );
}
