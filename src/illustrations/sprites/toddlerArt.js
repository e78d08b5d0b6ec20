import { Path, Rect } from 'react-native-svg';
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

/** Propped up, with finger swirls. */
export function YogurtTray({ color = palette.blue }) {
  return (
    <>
      <ShadedRect x={-48} y={-72} width={96} height={72} rx={9} color={color} />
      <Rect
        x={-42}
        y={-66}
        width={84}
        height={60}
        rx={5}
        fill={palette.cream.base}
      />
      <Stroke
        d="M-12-36c6-4 9 7 0 9-15 2-19-20-2-24 22-4 28 26 10 33"
        stroke={palette.pink.base}
        width={8}
      />
      <Stroke d="M22-56q10 6 4 15t5 18" stroke={palette.pink.shade} width={6} />
      <Dots
        points="-33,-16 -24,-14 -34,-56"
        fill={palette.pink.shade}
        diameter={7}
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

export function PlayDough({ color = palette.pink }) {
  return (
    <>
      <Path
        d="M-26-8c-4-20 10-32 26-32s30 14 26 32c-2 10-50 10-52 0z"
        fill={color.base}
      />
      <Path
        d="M-4.1-39.7c1.4-.2 2.7-.3 4.1-.3c16 0 30 14 26 32c-1.1 5.5-16.3 8-30 7.4c11-.5 21.1-2.9 22-7.4c3.7-16.5-7.8-29.7-22.1-31.7z"
        fill={color.shade}
      />
      <Dots points="-12,-23 2,-29 -1,-14" fill={color.shade} diameter={7.5} />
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
