import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function Sponge({ color = palette.yellow }) {
  return (
    <>
      <ShadedRect
        x={-11}
        y={-12}
        width={22}
        height={12}
        rx={3.5}
        color={color}
      />
      <Dots points="-6,-8 1,-7.5 -3,-3.5" fill={color.shade} diameter={2.6} />
    </>
  );
}

export function FoldedCloth({ color = palette.blue }) {
  return (
    <>
      <Rect x={-20} y={-7} width={40} height={7} rx={3.5} fill={color.shade} />
      <ShadedRect x={-20} y={-14} width={40} height={8} rx={4} color={color} />
      <Path
        d="M-13-14h2.5v14h-2.5zM-8.5-14h1.5v14h-1.5z"
        fill={palette.cream.base}
        opacity={0.85}
      />
    </>
  );
}

export function SoapBar({ color = palette.pink }) {
  return (
    <>
      <ShadedRect x={-15} y={-15} width={30} height={15} rx={6} color={color} />
      <Stroke
        d="M-9-10.5h9"
        stroke={palette.cream.base}
        width={2}
        opacity={0.8}
      />
    </>
  );
}

export function ScrubBrush({ color = palette.wood }) {
  return (
    <>
      <Stroke
        d="M-16-11l-2 9.5M-11-11l-1.2 9.5M-5.5-11l-.5 9.5M0-11v9.5M5.5-11l.5 9.5M11-11l1.2 9.5M16-11l2 9.5"
        stroke={palette.yellow.shade}
        width={2.6}
      />
      <Stroke d="M-10-18c0-11 20-11 20 0" stroke={color.shade} width={4} />
      <ShadedRect
        x={-21}
        y={-19}
        width={42}
        height={9}
        rx={4.5}
        color={color}
      />
    </>
  );
}

export function Bubbles({ color = palette.water }) {
  return (
    <>
      <Circle cx={-8} cy={-10} r={9} fill={color.base} opacity={0.8} />
      <Circle cx={9} cy={-25} r={6.5} fill={color.base} opacity={0.8} />
      <Circle cx={-4} cy={-36} r={4} fill={color.base} opacity={0.8} />
      <Stroke
        d="M-14-11q1-4 5-5M5-26q1-3 3-3"
        stroke={palette.white.base}
        width={1.5}
      />
    </>
  );
}

export function Puddle({ color = palette.water }) {
  return (
    <>
      <Path
        d="M-34-7c-6-7 10-10 20-9 10-5 30-4 32 1 20 0 22 10 6 11-6 5-24 5-32 2-12 2-24 0-26-5z"
        fill={color.base}
      />
      <Path
        d="M11.8-18.4c1.7 .4 3.2 .9 4.3 1.5c-1-.1-2-.1-3.1-.1c-.2-.5-.6-1-1.2-1.4zM27.6-14c10.5 2.5 9.3 9.2-3.6 10c-6 5-24 5-32 2c-9.5 1.6-19 .7-23.5-2.3c5 1.2 11.7 1.4 18.5 .3c8 3 26 3 32-2c10.3-.6 13.1-5 8.6-8z"
        fill={color.shade}
      />
      <Stroke
        d="M-20-10h12M4-7h10"
        stroke={palette.white.base}
        width={1.5}
        opacity={0.8}
      />
    </>
  );
}

export function WaterDrop({ color = palette.water }) {
  return (
    <>
      <Path
        d="M0-18c3 5 7 8 7 12 0 8-14 8-14 0 0-4 4-7 7-12z"
        fill={color.base}
      />
      <Path
        d="M0-18c3 5 7 8 7 12c0 4.6-4.6 6.5-8.5 5.9c2.9-.5 5.5-2.5 5.5-5.9c0-3.4-2.8-6-5.5-9.7c.5-.7 1-1.5 1.5-2.3z"
        fill={color.shade}
      />
    </>
  );
}

/** Hangs from a floor stand. */
export function HangingTowel({ color = palette.green }) {
  return (
    <>
      <Stroke
        d="M-22-2v-62M22-2v-62M-27-2h10M17-2h10"
        stroke={palette.wood.shade}
        width={3.6}
      />
      <Stroke d="M-25-62h50" stroke={palette.wood.base} width={4} />
      <Rect x={-13} y={-62} width={30} height={48} rx={3} fill={color.shade} />
      <ShadedRect x={-17} y={-66} width={32} height={45} rx={3} color={color} />
      <Path
        d="M-17-33h32v3h-32zM-17-28h32v1.5h-32z"
        fill={palette.cream.base}
      />
    </>
  );
}

export function RolledCloth({ color = palette.blue }) {
  return (
    <>
      <Rect x={-22} y={-26} width={50} height={26} rx={13} fill={color.shade} />
      <Path
        d="M8-26h4c11 5 11 21 0 26h-4c11-5 11-21 0-26z"
        fill={palette.cream.base}
        opacity={0.85}
      />
      <Circle cx={-15} cy={-13} r={13} fill={color.base} />
      <Stroke
        d="M-15-13c4-1 4 5-1 5-8 0-8-12 1-12 11 0 11 15 1 16"
        stroke={palette.cream.base}
        width={1.8}
      />
    </>
  );
}
