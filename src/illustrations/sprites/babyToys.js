import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedCircle, ShadedRect, Stroke } from '../primitives';

/** Upright, 62 high. */
export function Rattle({ color = palette.blue }) {
  return (
    <>
      <Stroke d="M0-16v-24" stroke={palette.wood.shade} width={6} />
      <Circle
        cy={-9}
        r={7}
        strokeWidth={4}
        fill="none"
        stroke={palette.wood.base}
      />
      <ShadedCircle cy={-48} r={14} color={color} />
      <Path
        d="M-14-48c0-1.4 .2-2.7 .6-4h26.8c.4 1.3 .6 2.6 .6 4c0 1-.1 2-.3 3h-27.4c-.2-1-.3-2-.3-3z"
        fill={palette.cream.base}
      />
      <Dots
        points="-7,-48.5 0,-48.5 7,-48.5"
        fill={palette.red.base}
        diameter={3}
      />
    </>
  );
}

export function SegmentedBall() {
  return (
    <>
      <Circle cy={-26} r={24} fill={palette.walnut.shade} />
      <Path
        d="M0-52c-36 2-36 50 0 52-20-12-20-40 0-52z"
        fill={palette.red.base}
      />
      <Path
        d="M-5-51.4c1.6-.3 3.2-.5 5-.6c-20 12-20 40 0 52c-1.7-.1-3.4-.3-5-.6c-18.7-12.1-18.7-38.7 0-50.8z"
        fill={palette.red.shade}
      />
      <Path
        d="M0-52c36 2 36 50 0 52 20-12 20-40 0-52z"
        fill={palette.blue.base}
      />
      <Path
        d="M0-52c36 2 36 50 0 52c.5-.3 1-.6 1.4-.9c27.4-6.5 27.4-43.6 0-50.2c-.5-.3-1-.6-1.4-.9z"
        fill={palette.blue.shade}
      />
      <Path
        d="M0-52c-17 12-17 40 0 52 17-12 17-40 0-52z"
        fill={palette.yellow.base}
      />
      <Path
        d="M-3-49.6c.9-.9 1.9-1.7 3-2.4c17 12 17 40 0 52c-1.1-.8-2.1-1.6-3-2.4c13-12.1 13-35 0-47.1z"
        fill={palette.yellow.shade}
      />
      <Stroke
        d="M-25-27q25 9 50 0"
        stroke={palette.cream.base}
        width={1.2}
        strokeDasharray="2 3"
      />
    </>
  );
}

/** Faces right. */
export function Duck({ color = palette.yellow }) {
  return (
    <>
      <Path
        d="M-19-22q8 6 17 3c-9-16 15-23 16-8q0 5-3 8c10 6 6 19-5 19h-12c-11 0-15-12-13-22z"
        fill={color.base}
      />
      <Path
        d="M-19-22c2.9 2.2 6 3.5 9.1 3.9c-3.3 .4-6.4-.2-9.5-1.6c.1-.8 .2-1.5 .3-2.2zM3.8-35.1c4.7-1 9.8 1.3 10.2 8.1c0 3.3-1 6-3 8c10 6 6 19-5 19h-4c11 0 15-13 5-19c2-2 3-4.7 3-8c-.3-4.8-3-7.4-6.2-8.1z"
        fill={color.shade}
      />
      <Path d="M13-30l9 2q-2 5-9 4z" fill={palette.orange.shade} />
      <Path d="M-11-13h15c-1 10-13 10-15 0z" fill={color.shade} />
      <Circle cx={7.5} cy={-29} r={1.6} fill={palette.charcoal.base} />
    </>
  );
}

/** Stands on its edge. */
export function Ring({ color = palette.red }) {
  return (
    <>
      <Circle cy={-17} r={13} strokeWidth={8} fill="none" stroke={color.base} />
      <Stroke
        d="M9.2-26.2a13 13 0 0 1-5.8 21.8"
        stroke={color.shade}
        width={8}
      />
    </>
  );
}

export function RingPost() {
  return (
    <>
      <ShadedRect
        x={-4}
        y={-62}
        width={8}
        height={58}
        rx={4}
        color={palette.wood}
      />
      <ShadedRect
        x={-28}
        y={-8}
        width={56}
        height={8}
        rx={3}
        color={palette.wood}
      />
      <ShadedRect
        x={-23}
        y={-20}
        width={46}
        height={12}
        rx={6}
        color={palette.blue}
      />
      <ShadedRect
        x={-19}
        y={-32}
        width={38}
        height={12}
        rx={6}
        color={palette.yellow}
      />
      <ShadedRect
        x={-15}
        y={-44}
        width={30}
        height={12}
        rx={6}
        color={palette.red}
      />
    </>
  );
}

/** The hole is at (-22, -53); the ramp ends at x = 56. */
export function BallDropBox({ color = palette.blue }) {
  return (
    <>
      <Rect y={-14} width={56} height={10} rx={2} fill={palette.wood.shade} />
      <ShadedRect x={-54} y={-46} width={64} height={46} rx={2} color={color} />
      <Path d="M-46-61h48l9 14v4h-66v-4z" fill={palette.wood.base} />
      <Ellipse cx={-22} cy={-53} rx={14} ry={5} fill={palette.walnut.shade} />
      <Path d="M-19-4v-16c0-17 26-17 26 0v16z" fill={palette.charcoal.base} />
      <ShadedRect
        x={-24}
        y={-7}
        width={82}
        height={7}
        rx={2}
        color={palette.wood}
      />
    </>
  );
}

export function PlayTunnel({ color = palette.green }) {
  return (
    <>
      <Path d="M-10-58h26c20 0 30 14 30 30v24l-56 4z" fill={color.base} />
      <Path
        d="M4-58h12c20 0 30 14 30 30v24l-56 4v-.9l44-3.1v-24c0-16-10-30-30-30z"
        fill={color.shade}
      />
      <Stroke
        d="M8-56c18 2 22 16 22 28v24"
        stroke={palette.cream.base}
        width={2.5}
        opacity={0.6}
      />
      <Path d="M-42 0v-28c0-40 60-40 60 0v28z" fill={color.shade} />
      <Path d="M-36 0v-28c0-32 48-32 48 0v28z" fill={palette.charcoal.base} />
      <Path d="M-12-9v-15c0-15 22-15 22 0v15z" fill={palette.cream.base} />
      <Path d="M-12-9h22l2 9h-48z" fill={palette.wood.base} />
    </>
  );
}

/** Covers a rounded object. */
export function DrapedCloth({ color = palette.green }) {
  return (
    <>
      <Path
        d="M-38-4c12-8 10-44 36-44s24 30 42 43q-8 7-18 3-10 4-20 0-12 4-22-1-10 4-18-1z"
        fill={color.base}
      />
      <Path
        d="M-7.8-47.3c1.8-.4 3.7-.7 5.8-.7c26 0 24 30 42 43c-5.1 4.5-10.9 5.6-17.2 3.3c1.8-.7 3.5-1.8 5.2-3.3c-16.4-11.9-16.2-37.9-35.8-42.3zM17.2-.5c-3.7 .8-7.5 .7-11.2-.2c1.3-.3 2.7-.7 4-1.3c2.5 1 4.9 1.5 7.2 1.5zM-4.7-.4c-3.3 .4-6.4 .3-9.4-.4c1.4-.3 2.7-.7 4.1-1.1c1.8 .7 3.5 1.2 5.3 1.6zM-27.5-1.2c-2.3 .1-4.6-.2-6.7-1c.8-.2 1.5-.5 2.3-.8c1.5 .7 2.9 1.3 4.5 1.8z"
        fill={color.shade}
      />
      <Stroke
        d="M-12-28q-2 14-7 23M6-24q1 12-2 20"
        stroke={color.shade}
        width={1.6}
      />
      <Dots
        points="-14,-36 -2,-41 -3,-29 9,-35 -22,-20 -8,-14 13,-16 -27,-8 20,-8"
        fill={palette.cream.base}
        diameter={3.5}
      />
    </>
  );
}

export function PatternCards() {
  return (
    <>
      <Path
        d="M-67-69l45 7 44-7 45 7v62l-45-7-44 7-45-7z"
        fill={palette.steel.base}
      />
      <Path
        d="M-66-68l44 7 44-7 44 7v60l-44-7-44 7-44-7z"
        fill={palette.white.base}
      />
      <Path
        d="M-21-59.5l42-6.7v56.7l-42 6.7zM27-60l34 5.4v7l-34-5.4zM27-47l34 5.4v7l-34-5.4zM27-34l34 5.4v7l-34-5.4zM27-21l34 5.4v7l-34-5.4z"
        fill={palette.charcoal.shade}
      />
      <Circle
        cx={-44}
        cy={-35}
        r={15}
        strokeWidth={5.5}
        fill="none"
        stroke={palette.charcoal.shade}
      />
      <Circle cx={-44} cy={-35} r={6.5} fill={palette.charcoal.shade} />
      <Dots
        points="-10,-48 10,-52 0,-35 -10,-18 10,-22"
        fill={palette.white.base}
        diameter={11}
      />
    </>
  );
}
