import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { ShadedRect, Stroke } from '../primitives';
import { Ball } from './toys';

/** A mobile placed at y = -18 hangs from its arm. */
export function MobileStand({ color = palette.wood }) {
  return (
    <>
      <Stroke d="M-62-4v-70q0-30 30-30h32" stroke={color.shade} width={4} />
      <Rect x={-69} y={-6} width={34} height={6} rx={3} fill={color.base} />
      <Circle cy={-104} r={3.5} fill={color.base} />
    </>
  );
}

export function ContrastMobile() {
  return (
    <>
      <Stroke
        d="M0-84v50M-34-74v14M36-74v10"
        stroke={palette.steel.shade}
        width={1.2}
      />
      <Stroke d="M-38-74h78" stroke={palette.walnut.base} width={3} />
      <Circle cx={-34} cy={-46} r={17} fill={palette.white.base} />
      <Circle
        cx={-34}
        cy={-46}
        r={14}
        strokeWidth={4.5}
        fill="none"
        stroke={palette.charcoal.shade}
      />
      <Circle cx={-34} cy={-46} r={6} fill={palette.charcoal.shade} />
      <Path d="M36-67l20 23-20 23-20-23z" fill={palette.white.base} />
      <Path d="M36-65l18 21h-36l18 21z" fill={palette.charcoal.shade} />
      <Path d="M36-65v42l18-21h-36z" fill={palette.steel.base} opacity={0.3} />
      <Rect
        x={-14}
        y={-35}
        width={28}
        height={30}
        rx={2}
        fill={palette.white.base}
      />
      <Path
        d="M-13-34h26v5.6h-26zM-13-22.8h26v5.6h-26zM-13-11.6h26v5.6h-26z"
        fill={palette.charcoal.shade}
      />
    </>
  );
}

export function Octahedron({ color = palette.red }) {
  return (
    <>
      <Path d="M0-38l17 18-17 20-17-20z" fill={color.base} />
      <Path d="M0-38l17 18-17 20 4-16z" fill={color.shade} />
      <Stroke
        d="M-16-20l20 4 12-4"
        stroke={palette.cream.base}
        width={1}
        opacity={0.5}
      />
    </>
  );
}

export function OctahedronMobile() {
  return (
    <>
      <Stroke
        d="M0-84v46M-34-74v12M36-74v8"
        stroke={palette.steel.shade}
        width={1.2}
      />
      <Stroke d="M-38-74h78" stroke={palette.walnut.base} width={3} />
      <G transform="translate(-34 -24) scale(1.05)">
        <Octahedron color={palette.red} />
      </G>
      <G transform="translate(0 -2) scale(1.05)">
        <Octahedron color={palette.yellow} />
      </G>
      <G transform="translate(36 -28) scale(1.05)">
        <Octahedron color={palette.blue} />
      </G>
    </>
  );
}

export function GradedSphereMobile() {
  return (
    <>
      <Stroke
        d="M-24-74l24-10 24 10M-42-74v12M-21-74v22M0-74v32M21-74v42M42-74v52"
        stroke={palette.steel.shade}
        width={1.2}
      />
      <Stroke d="M-46-74h92" stroke={palette.walnut.base} width={3} />
      <G transform="translate(-42 -44) scale(0.8)">
        <Ball color={palette.water} />
      </G>
      <G transform="translate(-21 -34) scale(0.8)">
        <Ball color={palette.water} />
      </G>
      <Circle
        cx={-21}
        cy={-45.2}
        r={11.2}
        fill={palette.blue.base}
        opacity={0.45}
      />
      <G transform="translate(0 -24) scale(0.8)">
        <Ball color={palette.blue} />
      </G>
      <G transform="translate(21 -14) scale(0.8)">
        <Ball color={palette.blue} />
      </G>
      <Circle
        cx={21}
        cy={-25.2}
        r={11.2}
        fill={palette.charcoal.shade}
        opacity={0.22}
      />
      <G transform="translate(42 -4) scale(0.8)">
        <Ball color={palette.blue} />
      </G>
      <Circle
        cx={42}
        cy={-15.2}
        r={11.2}
        fill={palette.charcoal.shade}
        opacity={0.45}
      />
    </>
  );
}

/** `color` is the ribbon. */
export function PlayGym({ color = palette.blue }) {
  return (
    <>
      <Stroke
        d="M-58-3l12-85 10 79M58-3l-12-85-10 79"
        stroke={palette.wood.shade}
        width={5}
      />
      <Stroke d="M-52-87h104" stroke={palette.wood.base} width={6} />
      <Circle
        cy={-42}
        r={16}
        strokeWidth={7}
        fill="none"
        stroke={palette.clay.base}
      />
      <Stroke
        d="M11.3-53.3a16 16 0 0 1-7.2 26.8"
        stroke={palette.clay.shade}
        width={7}
      />
      <ShadedRect x={-4} y={-91} width={8} height={39} rx={2} color={color} />
    </>
  );
}
