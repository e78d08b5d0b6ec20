import { G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedCircle, ShadedRect, Stroke } from '../primitives';
import { Flowerpot } from './containers';
import { GrassTuft } from './greenery';

export function Sun({ color = palette.yellow }) {
  return (
    <>
      <ShadedCircle cy={-22} r={12} color={color} />
      <Stroke
        d="M0-42v3M0-5v3M-20-22h3M17-22h3M-14-36l2 2M12-10l2 2M14-36l-2 2M-12-10l-2 2"
        stroke={color.base}
        width={3}
      />
    </>
  );
}

export function CrescentMoon({ color = palette.yellow }) {
  return (
    <>
      <Path
        d="M-1-36c-24 3-22 36 2 36q12 0 17-11c-18 5-29-11-19-25z"
        fill={color.base}
      />
      <Path
        d="M-5.2-35.1c1.3-.4 2.7-.7 4.2-.9c-4.4 6.1-4.7 12.6-2.3 17.6c-3.7-4.2-4.7-10.4-2-16.6zM1 0c-8.4 0-14.1-4.1-17-9.4c3.2 3.8 8.2 6.4 15 6.4c6.5 0 11.4-2.4 14.8-7.2c1.3-.1 2.7-.4 4.2-.8c-3.3 7.3-9 11-17 11z"
        fill={color.shade}
      />
    </>
  );
}

export function Cloud({ color = palette.water }) {
  return (
    <>
      <Path
        d="M-20 0c-15 0-15-21-1-21 1-18 27-20 32-4 20-5 26 25 7 25z"
        fill={color.base}
      />
      <Path
        d="M-20 0c-3.7 0-6.5-1.3-8.4-3.2c.7 .1 1.5 .2 2.4 .2h38c13.6 0 14.4-15.3 6.4-22.2c13.7 2.9 15.9 25.2-.4 25.2zM.1-35.2c3.7 1 7.1 3.2 9.3 6.7c-1.4 0-2.8 .2-4.4 .6c-1-3.1-2.7-5.5-4.9-7.2z"
        fill={color.shade}
      />
    </>
  );
}

/** Open and upright, 80 high. */
export function Umbrella({ color = palette.red }) {
  return (
    <>
      <Stroke
        d="M0-79v72c0 8-10 8-10 1"
        stroke={palette.walnut.base}
        width={3}
      />
      <Path
        d="M-44-46c4-40 84-40 88 0q-15-9-29 0-15-9-30 0-14-9-29 0z"
        fill={color.base}
      />
      <Path
        d="M-44-46c.2-1.5 .4-3 .8-4.4c2.7-.2 5.3 0 7.9 .7c-2.9 .7-5.8 2-8.7 3.7zM-6-75.7c22.8-2.1 47.8 7.8 50 29.7c-4.3-2.6-8.6-4.1-12.8-4.4c-4-15.3-20-23.7-37.2-25.3zM23.3-49.7c-2.8 .7-5.6 2-8.3 3.7c-2.1-1.2-4.1-2.2-6.2-2.9c4.7-1.8 9.6-2 14.5-.8zM-6-49.8c-3 .7-6 2-9 3.8c-1.9-1.2-3.9-2.2-5.8-2.9c4.9-1.7 9.9-2 14.8-.8z"
        fill={color.shade}
      />
      <Path
        d="M0-76q-14 10-15 30 15-9 30 0-1-20-15-30z"
        fill={palette.cream.base}
      />
    </>
  );
}

/** A rounded lawn that rises behind the objects on it. */
export function GrassPatch({ color = palette.green }) {
  return (
    <>
      <Path
        d="M-66-6c0-24 22-50 66-50s66 26 66 50q0 6-8 6h-116q-8 0-8-6z"
        fill={color.base}
      />
      <Path
        d="M-6-55.8c2-.1 4-.2 6-.2c44 0 66 26 66 50c0 4-2.7 6-8 6h-12c5.3 0 8-2 8-6c0-22.9-20-47.6-60-49.8z"
        fill={color.shade}
      />
      <G transform="translate(-44 -38) rotate(-25) scale(0.9)">
        <GrassTuft color={color} />
      </G>
      <G transform="translate(-12 -53) rotate(-5) scale(0.8)">
        <GrassTuft color={color} />
      </G>
      <G transform="translate(36 -44) rotate(20) scale(0.9)">
        <GrassTuft color={color} />
      </G>
      <Stroke
        d="M-52-12l-2-6M-48-12l2-7M40-12l-2-6M44-12l2-7"
        stroke={color.shade}
        width={2}
      />
    </>
  );
}

/** Blade down, 60 high. */
export function Trowel({ color = palette.green }) {
  return (
    <>
      <Stroke d="M0-40v14" stroke={palette.steel.shade} width={3.5} />
      <Path d="M-11-30h22c1 16-4 25-11 30-7-5-12-14-11-30z" fill={color.base} />
      <Path
        d="M4-30h7c1 16-4 25-11 30c-1.2-.9-2.4-1.9-3.5-3c5.1-5.4 8.3-13.8 7.5-27z"
        fill={color.shade}
      />
      <ShadedRect
        x={-4.5}
        y={-60}
        width={9}
        height={23}
        rx={4.5}
        color={palette.wood}
      />
    </>
  );
}

export function PottedParsley({ color = palette.clay }) {
  return (
    <>
      <Stroke
        d="M0-30v-34M-2-30q-2-14-16-24M2-30q2-14 16-26"
        stroke={palette.green.shade}
        width={2}
      />
      <Dots
        points="-24,-52 -15,-52 21,-55 13,-55 -5,-68 5,-68 -8,-42 9,-42"
        fill={palette.green.shade}
        diameter={10}
      />
      <Dots
        points="-26,-59 -19,-63 -13,-59 13,-63 20,-67 26,-61 -6,-75 0,-80 6,-75 0,-48"
        fill={palette.green.base}
        diameter={10}
      />
      <Flowerpot color={color} />
    </>
  );
}

export function PottedSprout({ color = palette.clay }) {
  return (
    <>
      <Stroke d="M0-30v-14" stroke={palette.green.shade} width={2.5} />
      <Path
        d="M0-41c-11 1-17-5-17-13 11-1 16 5 17 13z"
        fill={palette.green.base}
      />
      <Path
        d="M0-44c11 0 16-6 16-15-10 1-16 6-16 15z"
        fill={palette.green.shade}
      />
      <Flowerpot color={color} />
    </>
  );
}

/** Open and empty. Its top is at y = -66. */
export function Mailbox({ color = palette.blue }) {
  return (
    <>
      <ShadedRect
        x={-4}
        y={-32}
        width={10}
        height={32}
        rx={1.5}
        color={palette.wood}
      />
      <Path d="M-18-66h36q14 0 14 16v20h-50z" fill={color.base} />
      <Path
        d="M10-66h8c9.3 0 14 5.3 14 16v20h-8v-20c0-10.7-4.7-16-14-16z"
        fill={color.shade}
      />
      <Path d="M-32-30v-20c0-21 28-21 28 0v20z" fill={color.shade} />
      <Path d="M-29-32v-18c0-17 22-17 22 0v18z" fill={palette.charcoal.base} />
      <Path d="M-32-31h28l-8 9c-8 6-30 5-26-2z" fill={color.base} />
      <Stroke d="M4-44h20" stroke={palette.red.base} width={3} />
      <Rect
        x={16}
        y={-44}
        width={9.5}
        height={9}
        rx={1.5}
        fill={palette.red.base}
      />
    </>
  );
}

export function Pond({ color = palette.water }) {
  return (
    <>
      <Path
        d="M-68-22c0-22 22-36 68-36s68 14 68 36c0 29-136 29-136 0z"
        fill={color.base}
      />
      <Path
        d="M33.8-54.7c23 5.4 34.2 17 34.2 32.7c0 22.9-85.1 27.7-120.7 14.4c39.3 9.4 110.7 3.6 110.7-17.4c0-13.2-7.9-23.5-24.2-29.7z"
        fill={color.shade}
      />
    </>
  );
}
