import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function Scribble({ color = palette.red }) {
  return (
    <Stroke
      d="M-26-10c6-26 26-34 22-18s-20 22-12 6 30-22 26-8-18 24-10 12 20-18 25-14"
      stroke={color.base}
      width={3}
    />
  );
}

export function PaintStrokes({ color = palette.blue }) {
  return (
    <>
      <Stroke d="M-23-32q11-11 22-2t22-3" stroke={color.base} width={10} />
      <Stroke d="M-22-13q12-8 22-1t14 0" stroke={color.shade} width={9} />
      <Dots points="25,-22 25,-8" fill={color.base} diameter={4.5} />
    </>
  );
}

/** Propped up, with a handprint and a swirl. */
export function YogurtTray({ color = palette.blue }) {
  return (
    <>
      <Rect
        x={-50}
        y={-72}
        width={100}
        height={72}
        rx={12}
        fill={color.shade}
      />
      <Rect x={-45} y={-67} width={90} height={62} rx={8} fill={color.base} />
      <Ellipse cx={-18} cy={-27} rx={12} ry={11} fill={palette.pink.base} />
      <Stroke
        d="M-30-39l-5-9M-22-43l-2-12M-14-43l1-13M-7-39l4-9M-32-25l-7-4"
        stroke={palette.pink.base}
        width={6}
      />
      <Stroke
        d="M21-46c4-2 6 5 0 6-11 1-12-14-1-16 15-2 20 18 6 23"
        stroke={palette.pink.base}
        width={5}
      />
    </>
  );
}

/** Propped up, with a wet brush mark. */
export function PavingStone({ color = palette.steel }) {
  return (
    <>
      <Path d="M-42-58l6-6h70l8 7v51l-6 6h-73l-5-7z" fill={color.base} />
      <Path d="M25-64h9l8 7v51l-6 6h-9l6-6v-51z" fill={color.shade} />
      <Stroke
        d="M-28-24c8-32 18-28 22-14s16 10 26-10"
        stroke={palette.blue.shade}
        width={11}
        opacity={0.75}
      />
      <Dots
        points="-18,-12 4,-14 16,-20"
        fill={palette.blue.shade}
        diameter={4}
        opacity={0.75}
      />
    </>
  );
}

/** Bristles down, 62 high. */
export function WideBrush({ color = palette.red }) {
  return (
    <>
      <Path
        d="M-11-26q8-3 8-9l-2-20c0-9 10-9 10 0l-2 20q0 6 8 9z"
        fill={color.base}
      />
      <Path
        d="M-1.5-61.5c2.9-1.1 6.5 1.1 6.5 6.5l-2 20c0 4 2.7 7 8 9h-3c-5.3-2-8-5-8-9l2-20c0-3.6-1.6-5.7-3.5-6.5z"
        fill={color.shade}
      />
      <Path d="M-11-19h22l2 19h-26z" fill={palette.walnut.base} />
      <Path d="M6-19h5l2 19h-5z" fill={palette.walnut.shade} />
      <Path
        d="M12.4-5.9l.6 5.9h-26l.9-8.2c4.3-1.4 8.3-1 12.1 1.2c3.9 2.2 8 2.6 12.4 1.1z"
        fill={palette.blue.base}
      />
      <Path
        d="M12.4-5.9l.6 5.9h-5l-.5-5c1.6 0 3.2-.3 4.9-.9z"
        fill={palette.blue.shade}
      />
      <ShadedRect
        x={-12}
        y={-27}
        width={24}
        height={9}
        rx={1.5}
        color={palette.steel}
      />
    </>
  );
}

/** Three stacked lumps with finger dents. */
export function PlayDough({ color = palette.pink }) {
  return (
    <>
      <Path
        d="M-30-9c-2-12 12-17 28-16 18-2 33 5 31 16-1 12-58 12-59 0z"
        fill={color.base}
      />
      <Path
        d="M0-25.2c17.1-1.3 30.9 5.6 29 16.2c-.5 6.6-17.8 9.5-33.5 8.9c13.1-.5 25-3.5 25.5-8.9c1.6-8.9-7.8-15.1-21-16.2z"
        fill={color.shade}
      />
      <Dots points="-17,-11 -6,-8 6,-10" fill={color.shade} diameter={6} />
      <Path
        d="M-21-30c-2-11 10-16 21-15 13-1 21 6 19 15-3 10-37 10-40 0z"
        fill={palette.yellow.base}
      />
      <Path
        d="M-4.2-45.1c1.4-.1 2.8 0 4.2 .1c13-1 21 6 19 15c-1.7 5.6-13.2 8.1-23.5 7.4c8-.6 15.2-3 16.5-7.4c1.9-8.3-4.9-14.9-16.2-15.1z"
        fill={palette.yellow.shade}
      />
      <Dots points="-10,-33 1,-30" fill={palette.yellow.shade} diameter={5.5} />
      <Path
        d="M-13-51c-1-17 25-18 25-1 0 12-24 12-25 1z"
        fill={palette.blue.base}
      />
      <Path
        d="M-2.8-64c6.9-1.2 14.8 2.7 14.8 12c0 7-8.1 9.9-15 9c5.3-.7 10-3.7 10-9c0-7.1-4.6-11.1-9.8-12z"
        fill={palette.blue.shade}
      />
      <Circle cx={-3} cy={-53} r={3} fill={palette.blue.shade} />
    </>
  );
}

/** An upright strip with torn sides. */
export function TornPaper({ color = palette.red }) {
  return (
    <>
      <Path
        d="M-11-56h22l3 9-3 7 3 10-3 8 3 11-3 11h-22l-3-9 3-9-3-10 3-9-3-9z"
        fill={palette.cream.base}
      />
      <Path
        d="M-10-56h18l4 9-4 7 3 10-3 8 4 11-4 11h-17l-3-9 4-9-4-10 3-9-3-9z"
        fill={color.base}
      />
      <Path
        d="M4-56h4l4 9l-4 7l3 10l-3 8l4 11l-4 11h-4l4-11l-4-11l3-8l-3-10l4-7z"
        fill={color.shade}
      />
    </>
  );
}

/** Upright, 56 high. */
export function ChunkyCrayon({ color = palette.red }) {
  return (
    <>
      <Path
        d="M-11-3v-34h2l6-17q3-4 6 0l6 17h2v34q0 3-3 3h-16q-3 0-3-3z"
        fill={color.base}
      />
      <Path
        d="M-3-54c2-2.7 4-2.7 6 0l6 17h2v34c0 2-1 3-3 3h-6c2 0 3-1 3-3v-34h-2z"
        fill={color.shade}
      />
      <Path
        d="M-11-33h22v2.5h-22zM-11-8h22v2.5h-22z"
        fill={palette.cream.base}
      />
      <Ellipse cx={-1} cy={-19} rx={4} ry={7} fill={palette.cream.base} />
    </>
  );
}

export function DoughStar({ color = palette.yellow }) {
  return (
    <>
      <Path
        d="M0-30l5 10 11 2-8 8 2 10-10-5-10 5 2-10-8-8 11-2z"
        fill={color.base}
      />
      <Path
        d="M0-30l5 10l11 2l-8 8l2 10l-4.4-2.2l-1.6-7.8l8-8l-11-2l-3-6zM-2-4l-8 4l.4-2.2l5.6-2.8z"
        fill={color.shade}
      />
    </>
  );
}
