import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { Dots, ShadedRect, Stroke } from '../primitives';

/** `color` is the color of the contents. */
export function SpecimenJar({ color = palette.walnut }) {
  return (
    <>
      <Rect
        x={-19}
        y={-58}
        width={38}
        height={58}
        rx={8}
        fill={palette.white.base}
        opacity={0.8}
      />
      <ShadedRect x={-16} y={-38} width={32} height={35} rx={5} color={color} />
      <Rect
        x={-13}
        y={-52}
        width={3}
        height={30}
        rx={1.5}
        fill={palette.white.base}
        opacity={0.7}
      />
      <ShadedRect
        x={-17}
        y={-66}
        width={34}
        height={9}
        rx={2.5}
        color={palette.wood}
      />
    </>
  );
}

export function AirSwirl({ color = palette.blue }) {
  return (
    <Stroke
      d="M-11-14H4c8 0 7-10 1-8M-11-8H8c7 0 6 9 0 7M-9-2h8"
      stroke={color.base}
      width={2}
    />
  );
}

export function SproutJar() {
  return (
    <>
      <Rect
        x={-24}
        y={-58}
        width={48}
        height={58}
        rx={9}
        fill={palette.white.base}
        opacity={0.85}
      />
      <ShadedRect
        x={-20}
        y={-46}
        width={40}
        height={42}
        rx={6}
        color={palette.water}
      />
      <Rect
        x={-22}
        y={-62}
        width={44}
        height={6}
        rx={3}
        fill={palette.white.shade}
      />
      <Stroke
        d="M0-26c-3 8 3 11-1 18M-1-19l-8 6M0-16l8 6"
        stroke={palette.cream.base}
        width={2}
      />
      <Stroke
        d="M0-30c-5-16 4-28 0-48"
        stroke={palette.green.shade}
        width={3}
      />
      <Path
        d="M0-74c-14 3-23-5-24-16 13-2 22 4 24 16z"
        fill={palette.green.base}
      />
      <Path
        d="M0-77c13 2 23-6 24-18-14-1-23 7-24 18z"
        fill={palette.green.shade}
      />
      <Circle cy={-30} r={7} fill={palette.green.shade} />
      <Circle cx={-1} cy={-31} r={5.6} fill={palette.green.base} />
    </>
  );
}

export function WaterTub() {
  return (
    <>
      <Path
        d="M-58-70H58L52-8q-1 8-9 8h-86q-8 0-9-8z"
        fill={palette.white.base}
        opacity={0.8}
      />
      <Path
        d="M-52.5-54h105L48-10q-1 6-7 6h-82q-6 0-7-6z"
        fill={palette.water.base}
      />
      <Path d="M36-54h16.5L48-10q-1 6-7 6h-9z" fill={palette.water.shade} />
      <Rect
        x={-61}
        y={-73}
        width={122}
        height={5}
        rx={2.5}
        fill={palette.white.shade}
      />
      <Dots
        points="20,-28 24,-36 19,-43"
        diameter={3.6}
        fill={palette.white.base}
      />
    </>
  );
}

export function Ripple({ color = palette.blue }) {
  return (
    <Stroke
      d="M-24-2q4 4 8 0 4 4 8 0 4 4 8 0 4 4 8 0 4 4 8 0 4 4 8 0"
      stroke={color.base}
      width={2}
    />
  );
}

export function MagnetWand({ color = palette.red }) {
  return (
    <>
      <ShadedRect x={-6} y={-44} width={12} height={44} rx={6} color={color} />
      <Panel x={-29} y={-96} width={58} height={58} rx={16} color={color} />
      <Rect
        x={-24}
        y={-91}
        width={45}
        height={46}
        rx={12}
        fill={palette.cream.base}
      />
      <Path
        d="M-12.5-85v18a11 11 0 0 0 22 0v-18"
        fill="none"
        stroke={color.base}
        strokeWidth={10}
      />
      <Path
        d="M-17.5-86h10v9h-10zM4.5-86h10v9h-10z"
        fill={palette.steel.shade}
      />
    </>
  );
}

export function HorseshoeMagnet({ color = palette.red }) {
  return (
    <>
      <Path
        d="M-30-62h19v32a11 11 0 0 0 22 0v-32h19v32a30 30 0 0 1-60 0z"
        fill={color.base}
      />
      <Path d="M23-62h7v32A30 30 0 0 1 0 0q23-7 23-30z" fill={color.shade} />
      <ShadedRect
        x={-30}
        y={-66}
        width={19}
        height={15}
        rx={1.5}
        color={palette.steel}
      />
      <ShadedRect
        x={11}
        y={-66}
        width={19}
        height={15}
        rx={1.5}
        color={palette.steel}
      />
    </>
  );
}

export function SpiderPlant({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M0-28C-14-62-42-66-56-34-38-54-18-48 0-28zM0-28C14-62 42-66 56-34 38-54 18-48 0-28zM0-28C-12-54-10-78 2-96 6-74 8-52 0-28z"
        fill={palette.green.shade}
      />
      <Path
        d="M0-28C-6-66-22-84-44-82-26-70-16-52 0-28zM0-28C6-66 22-84 44-82 26-70 16-52 0-28zM0-28C-20-48-40-38-40-12-32-30-18-32 0-28zM0-28C20-48 40-38 40-12 32-30 18-32 0-28z"
        fill={palette.green.base}
      />
      <Stroke
        d="M-3-36C-11-60-21-74-35-79M3-36C11-60 21-74 35-79M-8-40C-20-56-36-57-48-44M8-40C20-56 36-57 48-44M-1-40q-3-22 1-44"
        stroke={palette.cream.base}
        width={1.3}
        opacity={0.75}
      />
      <Path d="M-17-31h34L14-5q-1 5-6 5H-8q-5 0-6-5z" fill={color.base} />
      <Path d="M8-31h9L14-5q-1 5-6 5H1q4 0 5-5z" fill={color.shade} />
    </>
  );
}
