import { Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

/** Objects stand on it at y = -38. */
export function LowTable({ color = palette.wood }) {
  return (
    <>
      <Path d="M-38-33h76l3 33h-6l-4-26h-62l-4 26h-6z" fill={color.shade} />
      <ShadedRect x={-46} y={-38} width={92} height={7} rx={3} color={color} />
    </>
  );
}

/** Seen from the side, facing right. The seat is at y = -28. */
export function Chair({ color = palette.wood }) {
  return (
    <>
      <Stroke
        d="M-16-58l3 32-3 24M13-25l3 23M-13-13h26"
        stroke={color.shade}
        width={4.5}
      />
      <Stroke d="M-15-57l1.5 15" stroke={color.base} width={7} />
      <Rect x={-17} y={-29} width={36} height={6} rx={3} fill={color.base} />
    </>
  );
}

/** Objects stand on it at y = -32. */
export function Bench({ color = palette.wood }) {
  return (
    <>
      <Path
        d="M-46-26h9l-2 26h-9zM37-26h9l2 26h-9zM-40-16h80v5h-80z"
        fill={color.shade}
      />
      <ShadedRect x={-56} y={-32} width={112} height={8} rx={3} color={color} />
    </>
  );
}

/** The steps are at y = -19 (left) and y = -38 (right). */
export function StepStool({ color = palette.wood }) {
  return (
    <>
      <Path
        d="M-27 0v-16h25v-19h29v35h-9c0-11-36-11-36 0z"
        fill={color.shade}
      />
      <Rect
        x={-30}
        y={-19}
        width={31}
        height={5.5}
        rx={2.5}
        fill={color.base}
      />
      <Rect x={-5} y={-38} width={35} height={5.5} rx={2.5} fill={color.base} />
      <Stroke d="M8-25h9" stroke={palette.walnut.shade} width={3.5} />
    </>
  );
}

/** Objects stand on it at y = -7, -39 and -71. */
export function LowShelf({ color = palette.wood }) {
  return (
    <>
      <Rect
        x={-54}
        y={-68}
        width={108}
        height={62}
        fill={palette.cream.shade}
      />
      <Path d="M-57-68h5v68h-5zM52-68h5v68h-5z" fill={color.shade} />
      <Stroke
        d="M-56-68.5h112M-55-36.5h110M-55-4.5h110"
        stroke={color.base}
        width={5}
      />
    </>
  );
}

export function Armchair({ color = palette.clay }) {
  return (
    <>
      <Stroke
        d="M-25-10l-2 8M25-10l2 8"
        stroke={palette.walnut.base}
        width={4.5}
      />
      <Path d="M-29-30v-30q0-18 18-18h22q18 0 18 18v30z" fill={color.base} />
      <Path
        d="M1-78h10c12 0 18 6 18 18v30h-10v-30c0-12-6-18-18-18z"
        fill={color.shade}
      />
      <Dots
        points="-13,-60 0,-60 13,-60 -6.5,-50 6.5,-50"
        fill={color.shade}
        diameter={3}
      />
      <Rect x={-34} y={-34} width={68} height={26} rx={6} fill={color.shade} />
      <Rect x={-26} y={-31} width={52} height={12} rx={5} fill={color.base} />
      <ShadedRect x={-40} y={-46} width={15} height={37} rx={7} color={color} />
      <Rect x={25} y={-46} width={15} height={37} rx={7} fill={color.shade} />
    </>
  );
}

/** Seen from the side, facing right. */
export function RockingChair({ color = palette.clay }) {
  return (
    <>
      <Stroke
        d="M-17-30l-5 25M17-30l5 25M-22-53h39v20M-6-53l1 20M6-53v20"
        stroke={color.shade}
        width={4}
      />
      <Stroke
        d="M-39-12q36 20 76 1M-31-88l12 58h42M-22-54h44"
        stroke={color.base}
        width={4.5}
      />
      <Stroke d="M-24-80l7 36" stroke={palette.blue.base} width={9} />
      <Stroke d="M-13-36h32" stroke={palette.blue.shade} width={8} />
    </>
  );
}

export function Crib({ color = palette.wood }) {
  return (
    <>
      <ShadedRect
        x={-43}
        y={-30}
        width={86}
        height={11}
        rx={4}
        color={palette.water}
      />
      <Stroke
        d="M-33-58v40M-22-58v40M-11-58v40M0-58v40M11-58v40M22-58v40M33-58v40"
        stroke={color.base}
        width={3}
      />
      <Stroke d="M-44-59h88M-44-17h88" stroke={color.base} width={5} />
      <Stroke d="M-45-65v62M45-65v62" stroke={color.shade} width={5.5} />
      <Dots points="-45,-67 45,-67" fill={color.shade} diameter={9} />
    </>
  );
}

export function FloorBed({ color = palette.blue }) {
  return (
    <>
      <ShadedRect
        x={-54}
        y={-50}
        width={8}
        height={50}
        rx={4}
        color={palette.wood}
      />
      <ShadedRect
        x={46}
        y={-30}
        width={8}
        height={30}
        rx={4}
        color={palette.wood}
      />
      <Rect x={-48} y={-12} width={96} height={8} fill={palette.wood.shade} />
      <Rect
        x={-46}
        y={-24}
        width={92}
        height={13}
        rx={4}
        fill={palette.cream.base}
      />
      <ShadedRect
        x={-45}
        y={-37}
        width={28}
        height={14}
        rx={7}
        color={palette.cream}
      />
      <Path d="M-20-31h56q10 0 10 10v13h-66z" fill={color.base} />
      <Path
        d="M27-31h9c6.7 0 10 3.3 10 10v13h-9v-13c0-6.7-3.3-10-10-10z"
        fill={color.shade}
      />
      <Rect
        x={-22}
        y={-32}
        width={11}
        height={25}
        rx={3}
        fill={palette.water.base}
      />
      <Dots
        points="-2,-24 12,-24 26,-24 5,-15 19,-15 32,-15"
        fill={palette.cream.base}
        diameter={3}
      />
    </>
  );
}

export function Lamp({ color = palette.yellow }) {
  return (
    <>
      <Stroke d="M0-40v14" stroke={palette.walnut.base} width={3} />
      <Path
        d="M-4-29h8c12 9 13 22 4 29h-16c-9-7-8-20 4-29z"
        fill={palette.blue.base}
      />
      <Path
        d="M-2-29h6c12 9 13 22 4 29h-6c9-7 8-20-4-29z"
        fill={palette.blue.shade}
      />
      <Path d="M-12-66h24l10 28q0 2-2 2h-40q-2 0-2-2z" fill={color.base} />
      <Path
        d="M3-66h9l10 28c0 1.3-.7 2-2 2h-9c1.3 0 2-.7 2-2z"
        fill={color.shade}
      />
    </>
  );
}
