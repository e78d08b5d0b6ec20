import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { ShadedRect, Stroke } from '../primitives';

export function ShoeBrush() {
  return (
    <>
      <Rect
        x={-20}
        y={-10}
        width={40}
        height={10}
        rx={1}
        fill={palette.charcoal.base}
      />
      <Stroke
        d="M-14-9v8M-8-9v8M-2-9v8M4-9v8M10-9v8M15-9v8"
        stroke={palette.steel.shade}
        width={0.9}
      />
      <ShadedRect
        x={-23}
        y={-19}
        width={46}
        height={10}
        rx={5}
        color={palette.wood}
      />
    </>
  );
}

export function LeatherShoe({ color = palette.walnut }) {
  return (
    <>
      <Path
        d="M-34-36c8 5 18 4 26-4C0-28 10-25 22-23c11 2 15 8 15 17h-71q-3-15 0-30z"
        fill={color.base}
      />
      <Path d="M19-23.5C32-22 37-16 37-6H15q-2-10 4-17.5z" fill={color.shade} />
      <Path
        d="M-35-7h73v3q0 4-5 4H0l-16-3v3h-19z"
        fill={palette.charcoal.base}
      />
      <Stroke
        d="M-10-30l5-3M-5-25l5-4M1-22l4-4"
        stroke={palette.cream.base}
        width={1.8}
      />
      <Stroke
        d="M23-18q7 1 9 6"
        stroke={palette.white.base}
        width={2.2}
        opacity={0.7}
      />
    </>
  );
}

export function Newspaper() {
  return (
    <>
      <Path d="M-56-20H56L68 0H-68z" fill={palette.white.shade} />
      <Stroke
        d="M-52-15h30M-55-10h32M-58-5h34M24-15h28M25-10h30M26-5h32M-14-5h30"
        stroke={palette.steel.shade}
        width={1.6}
      />
    </>
  );
}

export function LacedShoe({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M-50-52c10 6 22 5 32-6C-6-42 10-36 28-33c16 3 24 10 24 24H-51q-3-22 1-43z"
        fill={color.base}
      />
      <Path
        d="M-50-52q5 3 11 3.5Q-32-30-36-9h-15q-3-22 1-43z"
        fill={color.shade}
      />
      <Path
        d="M28-33c16 3 24 10 24 24H22q-2-15 6-24z"
        fill={palette.cream.shade}
      />
      <Rect
        x={-54}
        y={-12}
        width={108}
        height={12}
        rx={6}
        fill={palette.cream.base}
      />
      <Stroke d="M-48-6h96" stroke={palette.red.base} width={1.6} />
      <Stroke
        d="M-11-38l6-7M-2-32l6-7M8-28l4-7"
        stroke={palette.cream.base}
        width={3}
      />
      <Stroke
        d="M-10-54c-10-30-38-32-34-14 2 9 20 13 34 14q-12 6-15 24"
        stroke={palette.red.base}
        width={4.2}
      />
      <Stroke
        d="M-10-54C0-84 30-86 25-68 22-59 4-55-10-54q22 0 36 11"
        stroke={palette.yellow.base}
        width={4.2}
      />
      <Circle cx={-10} cy={-54} r={4.6} fill={palette.red.shade} />
    </>
  );
}
