import { Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { ShadedRect, Stroke } from '../primitives';

/** Objects stand in it at y = -13 and are listed before it. */
export function Tray({ color = palette.wood }) {
  return (
    <>
      <Path
        d="M-62-13h124l-5 11a4 4 0 0 1-3 2h-108a4 4 0 0 1-3-2z"
        fill={color.shade}
      />
      <Rect x={-65} y={-16} width={130} height={5} rx={2.5} fill={color.base} />
      <Rect
        x={-12}
        y={-8}
        width={24}
        height={3.5}
        rx={1.75}
        fill={palette.walnut.base}
      />
    </>
  );
}

export function Basket({ color = palette.wood }) {
  return (
    <>
      <Path
        d="M-33-26h66l-6 22a5 5 0 0 1-5 4h-44a5 5 0 0 1-5-4z"
        fill={color.base}
      />
      <Path
        d="M24-26h9l-6 22c-.5 2.4-2.6 4-5 4h-8.8c2.3 0 4.3-1.7 4.8-4z"
        fill={color.shade}
      />
      <Stroke
        d="M-26-18h48M-20-12h42M-23-6h42"
        stroke={color.shade}
        width={2.6}
        strokeDasharray="6 5"
      />
      <Rect x={-36} y={-29} width={72} height={6} rx={3} fill={color.shade} />
    </>
  );
}

/** Filled with water, whose surface is at y = -26. */
export function Basin({ color = palette.steel }) {
  return (
    <>
      <Path d="M-40-26h80l-7 20q-2 6-9 6h-48q-7 0-9-6z" fill={color.base} />
      <Path
        d="M28-26h12l-7 20c-1.3 4-4.3 6-9 6h-12c4.7 0 7.7-2 9-6z"
        fill={color.shade}
      />
      <Ellipse cy={-26} rx={43} ry={8} fill={color.shade} />
      <Ellipse cy={-26} rx={38} ry={5.5} fill={palette.water.base} />
      <Stroke
        d="M-24-26h12M4-24.5h16"
        stroke={palette.white.base}
        width={1.4}
        opacity={0.8}
      />
    </>
  );
}

/** `color` is the lid. Contents listed before it show through the glass. */
export function Jar({ color = palette.wood }) {
  return (
    <>
      <Path
        d="M-12-40h24v3q5 2 5 8v23q0 6-6 6h-22q-6 0-6-6v-23q0-6 5-8z"
        fill={palette.water.base}
        opacity={0.45}
      />
      <Path
        d="M7-40h5v3q5 2 5 8v23q0 6-6 6h-5q5-1 5-6v-23q0-5-4-8z"
        fill={palette.water.shade}
        opacity={0.55}
      />
      <Stroke
        d="M-12-28v16"
        stroke={palette.white.base}
        width={2.4}
        opacity={0.85}
      />
      <ShadedRect x={-14} y={-46} width={28} height={7} rx={2} color={color} />
    </>
  );
}

export function Flowerpot({ color = palette.clay }) {
  return (
    <>
      <Path d="M-15-24h30l-4 24h-22z" fill={color.base} />
      <Path d="M7-24h8l-4 24h-8z" fill={color.shade} />
      <ShadedRect
        x={-18}
        y={-31}
        width={36}
        height={8}
        rx={2.5}
        color={color}
      />
      <Path d="M-15-23h30l-.3 2h-29.4z" fill={color.shade} />
    </>
  );
}

export function WateringCan({ color = palette.blue }) {
  return (
    <>
      <Stroke d="M13-29c19-4 19 22 2 21" stroke={color.shade} width={4} />
      <Path d="M-14-8l-19-25 3-3 17 16z" fill={color.shade} />
      <Stroke d="M-37-32l8-7" stroke={palette.yellow.base} width={5} />
      <Path
        d="M-13-35h26l4 32a3 3 0 0 1-3 3h-28a3 3 0 0 1-3-3z"
        fill={color.base}
      />
      <Path
        d="M5-35h8l4 32c0 1.7-1.3 3-3 3h-8c1.7 0 3-1.3 3-3z"
        fill={color.shade}
      />
      <Rect x={-15} y={-37} width={30} height={4} rx={2} fill={color.shade} />
    </>
  );
}

export function Pail({ color = palette.red }) {
  return (
    <>
      <Stroke
        d="M-16-29c0-27 32-27 32 0"
        stroke={palette.steel.shade}
        width={2}
      />
      <Path d="M-17-29h34l-4 27q0 2-3 2h-20q-3 0-3-2z" fill={color.base} />
      <Path
        d="M9-29h8l-4 27c0 1.3-1 2-3 2h-8c2 0 3-.7 3-2z"
        fill={color.shade}
      />
      <Path d="M15.4-18l-.7 5l-29.3 0l-.7-5z" fill={palette.cream.base} />
      <Path d="M15.4-18l-.7 5l-8 0l.7-5z" fill={palette.cream.shade} />
      <Rect x={-19} y={-32} width={38} height={5} rx={2.5} fill={color.shade} />
    </>
  );
}

export function CardboardBox({ color = palette.wood }) {
  return (
    <>
      <Path d="M-30-46l-11 13h11zM30-46l11 13h-11z" fill={color.shade} />
      <ShadedRect x={-30} y={-46} width={60} height={46} rx={2} color={color} />
      <Rect x={-9} y={-46} width={10} height={16} fill={palette.cream.shade} />
      <Rect
        x={-24}
        y={-17}
        width={20}
        height={11}
        rx={1.5}
        fill={palette.cream.base}
      />
      <Stroke d="M-21-13h14M-21-9.5h8" stroke={color.shade} width={1.4} />
    </>
  );
}
