import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';
import { Basket } from './containers';

/** Upright, 60 high. */
export function Spatula({ color = palette.red }) {
  return (
    <>
      <Stroke d="M0-2v-38" stroke={palette.wood.shade} width={4.5} />
      <ShadedRect x={-8} y={-60} width={16} height={24} rx={5} color={color} />
    </>
  );
}

/** Upright, 54 high. */
export function Spreader({ color = palette.green }) {
  return (
    <>
      <Path d="M-3-22v-27c0-8 12-7 12 5q0 14-6 22z" fill={palette.steel.base} />
      <Path
        d="M.2-54c3.6-1.1 8.8 2 8.8 10c0 9.3-2 16.7-6 22h-3c4-5.3 6-12.7 6-22c0-5.9-2.9-9.1-5.8-10z"
        fill={palette.steel.shade}
      />
      <ShadedRect x={-4} y={-24} width={8} height={24} rx={4} color={color} />
    </>
  );
}

export function Colander({ color = palette.steel }) {
  return (
    <>
      <Stroke d="M-27-27h-7v6h9M27-27h7v6h-9" stroke={color.shade} width={3} />
      <Rect x={-14} y={-5} width={28} height={5} rx={2} fill={color.shade} />
      <Path d="M-28-30h56c0 36-56 36-56 0z" fill={color.base} />
      <Path
        d="M18-30h10c0 20.2-17.5 29-33 26.6c12.1-1.9 23-10.8 23-26.6z"
        fill={color.shade}
      />
      <Rect x={-30} y={-33} width={60} height={4} rx={2} fill={color.shade} />
      <Dots
        points="-18,-23 -9,-23 0,-23 9,-23 18,-23 -13,-16 -4,-16 5,-16 14,-16 -6,-10 4,-10"
        fill={palette.charcoal.base}
        diameter={2.8}
        opacity={0.55}
      />
    </>
  );
}

export function UpturnedSaucepan({ color = palette.red }) {
  return (
    <>
      <Stroke d="M28-11h10" stroke={palette.steel.shade} width={5} />
      <Stroke d="M38-11l22-3" stroke={palette.walnut.base} width={8} />
      <Circle cx={59} cy={-13.8} r={1.8} fill={palette.cream.base} />
      <Path d="M-30-7l2-29h56l2 29c0 8-60 8-60 0z" fill={color.base} />
      <Path
        d="M17-36h11l2 29c0 4.5-18.9 6.5-35.5 5.9c13-.4 24.5-2.4 24.5-5.9z"
        fill={color.shade}
      />
      <Stroke d="M-31-7c6 7 56 7 62 0" stroke={palette.steel.base} width={4} />
      <Ellipse cy={-36} rx={28} ry={8} fill={palette.steel.base} />
      <Ellipse cy={-36} rx={19} ry={4.8} fill={palette.steel.shade} />
      <Ellipse cy={-36} rx={16} ry={3.4} fill={palette.steel.base} />
    </>
  );
}

/** Objects stand on it at y = -7. */
export function Saucer({ color = palette.wood }) {
  return (
    <>
      <Path d="M-36-9h72q-6 9-20 9h-32q-14 0-20-9z" fill={color.base} />
      <Path
        d="M24-9h12c-4 6-10.7 9-20 9h-12c9.3 0 16-3 20-9z"
        fill={color.shade}
      />
    </>
  );
}

/** Propped up, 128 by 78. */
export function Placemat({ color = palette.green }) {
  return (
    <>
      <ShadedRect
        x={-64}
        y={-78}
        width={128}
        height={78}
        rx={7}
        color={color}
      />
      <Stroke
        d="M-59-73h118v68h-118z"
        stroke={palette.cream.base}
        width={1.3}
        strokeDasharray="3 4"
        opacity={0.8}
      />
    </>
  );
}

export function RollingPin({ color = palette.wood }) {
  return (
    <>
      <Stroke d="M-42-8h84" stroke={palette.walnut.base} width={6} />
      <ShadedRect x={-29} y={-16} width={58} height={16} rx={4} color={color} />
    </>
  );
}

export function HandledBasket({ color = palette.wood }) {
  return (
    <>
      <Stroke d="M-28-28c0-56 56-56 56 0" stroke={color.shade} width={4.5} />
      <Basket color={color} />
    </>
  );
}

/** Objects stand on it at y = -58. */
export function KitchenCounter({ color = palette.green }) {
  return (
    <>
      <ShadedRect x={-34} y={-54} width={68} height={54} rx={2} color={color} />
      <Stroke d="M-32-39h64M-3-39v37" stroke={color.shade} width={1.5} />
      <Stroke
        d="M-10-46h14M-9-30v8M3-30v8"
        stroke={palette.cream.base}
        width={2.6}
      />
      <ShadedRect
        x={-38}
        y={-58}
        width={76}
        height={6}
        rx={2.5}
        color={palette.wood}
      />
    </>
  );
}

/** A soft heap, such as soil or puree. */
export function Mound({ color = palette.walnut }) {
  return (
    <>
      <Path
        d="M-26 0q2-9 10-11 3-9 12-9 7-4 12 3 8 1 10 8 7 2 8 9z"
        fill={color.base}
      />
      <Path
        d="M-3.9-20c4.6-2.6 8.6-1.6 11.9 3c5.3 .7 8.7 3.3 10 8c4.7 1.3 7.3 4.3 8 9h-9c-.7-4.7-3.3-7.7-8-9c-1.3-4.7-4.7-7.3-10-8c-.9-1.3-1.9-2.3-2.9-3z"
        fill={color.shade}
      />
      <Dots points="-12,-6 -4,-13 0,-6" fill={color.shade} diameter={2.4} />
    </>
  );
}

export function SideHandleBasket({ color = palette.wood }) {
  return (
    <>
      <Stroke
        d="M-33-24c-14-4-14 14 3 12M33-24c14-4 14 14-3 12"
        stroke={palette.walnut.base}
        width={4}
      />
      <Basket color={color} />
    </>
  );
}
