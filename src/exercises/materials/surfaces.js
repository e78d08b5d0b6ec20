import { Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { toRectProps } from '../geometry';
import { paleWood } from './colorMixing';

/** A board seen from above, with its front edge in shade. */
export function Slab({
  area,
  color = palette.wood,
  radius = 14,
  thickness = 5,
}) {
  const rect = toRectProps(area);
  return (
    <>
      <Rect
        {...rect}
        y={rect.y + thickness}
        height={rect.height - thickness}
        rx={radius}
        fill={color.shade}
      />
      <Rect
        {...rect}
        height={rect.height - thickness}
        rx={radius}
        fill={color.base}
      />
    </>
  );
}

/** A hollow seen from above, with its back wall in shade. */
export function Recess({ area, color, radius = 9, depth = 4 }) {
  const rect = toRectProps(area);
  return (
    <>
      <Rect
        {...rect}
        height={rect.height - depth}
        rx={radius}
        fill={color.shade}
      />
      <Rect
        {...rect}
        y={rect.y + depth}
        height={rect.height - depth}
        rx={radius}
        fill={color.base}
      />
    </>
  );
}

export function Tray({
  area,
  color = palette.wood,
  lining = paleWood,
  radius = 16,
}) {
  const inside = {
    x: area.x,
    y: area.y - 2,
    width: area.width - 12,
    height: area.height - 14,
  };
  return (
    <>
      <Slab area={area} color={color} radius={radius} thickness={4} />
      <Recess area={inside} color={lining} radius={radius - 5} />
    </>
  );
}

/** A felt mat with a stitched border. */
export function Rug({ area, color }) {
  return (
    <>
      <Slab area={area} color={color} thickness={3} />
      <Rect
        {...toRectProps(
          { ...area, y: area.y - 1.5, height: area.height - 3 },
          4.5,
        )}
        rx={10}
        fill="none"
        stroke={color.shade}
        strokeWidth={1.6}
        strokeDasharray="5 4"
        strokeLinecap="round"
      />
    </>
  );
}

export function Card({ width, height, color = palette.cream, children }) {
  return (
    <>
      <Slab area={{ width, height }} color={color} radius={7} thickness={2} />
      {children}
    </>
  );
}
