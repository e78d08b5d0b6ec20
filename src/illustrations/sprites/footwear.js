import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

/** Seen from the side, toe to the right. */
export function Shoe({ color = palette.red }) {
  return (
    <>
      <Path
        d="M-21-5v-18q0-3 3-2 7 4 13-2 2-2 4 1 5 8 14 10 9 2 9 11z"
        fill={color.base}
      />
      <Path
        d="M-20.9-23.7c.2-1.4 1.2-1.9 2.9-1.3c.8 .5 1.6 .8 2.4 1.1c-1.7 .6-3.5 .7-5.3 .2zM-6.7-25.5c.6-.4 1.1-.9 1.7-1.5c1.3-1.3 2.7-1 4 1c3.3 5.3 8 8.7 14 10c6 1.3 9 5 9 11h-6c0-6-3-9.7-9-11c-5.8-1.3-10.4-4.5-13.7-9.5z"
        fill={color.shade}
      />
      <Stroke
        d="M-4-20l4-3M0-16l4-3.5"
        stroke={palette.cream.base}
        width={1.9}
      />
      <Rect
        x={-22}
        y={-5}
        width={45}
        height={5}
        rx={2.5}
        fill={palette.walnut.base}
      />
      <Rect
        x={-22}
        y={-6.5}
        width={45}
        height={3.5}
        rx={1.75}
        fill={palette.cream.base}
      />
    </>
  );
}

/** Upright, toe to the right. */
export function Sock({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M-14-46h19v25l11 6c9 6 3 18-7 14l-18-9q-5-3-5-9z"
        fill={color.base}
      />
      <Path
        d="M1-46h4v25l11 6c8.4 5.6 3.7 16.5-5.2 14.6c6.1-1.5 8.2-9.9 1.2-14.6l-11-6z"
        fill={color.shade}
      />
      <Path d="M5-40v3h-19v-3zM5-33v3h-19v-3z" fill={palette.cream.base} />
      <Path d="M5-40v3h-4v-3zM5-33v3h-4v-3z" fill={palette.cream.shade} />
      <Path
        d="M12.9-16.7l3.1 1.7c9 6 3 18-7 14l-2.5-1.3zM-6.2-8.6l-2.8-1.4c-3.3-2-5-5-5-9v-1.9c8.5 .9 10.3 7.5 7.8 12.3z"
        fill={color.shade}
      />
    </>
  );
}

/** Toe to the right. */
export function Boot({ color = palette.yellow }) {
  return (
    <>
      <Path d="M-16-44h23v23q1 4 8 5 8 2 8 12h-39z" fill={color.base} />
      <Path
        d="M1-44h6v23c.7 2.7 3.3 4.3 8 5c5.3 1.3 8 5.3 8 12h-6c0-6.7-2.7-10.7-8-12c-4.7-.7-7.3-2.3-8-5z"
        fill={color.shade}
      />
      <Rect x={-18} y={-46} width={27} height={5} rx={2} fill={color.shade} />
      <Path
        d="M-17-5h41v3q0 2-2 2h-22l-2-2h-3v2h-12z"
        fill={palette.walnut.shade}
      />
      <Stroke
        d="M-11-36v14"
        stroke={palette.white.base}
        width={2}
        opacity={0.5}
      />
    </>
  );
}

/** Toe to the right. */
export function Slipper({ color = palette.violet }) {
  return (
    <>
      <Rect x={-24} y={-6} width={49} height={6} rx={3} fill={color.shade} />
      <Path d="M-5-5l3-16c14 0 26 6 26 16z" fill={color.base} />
      <Path
        d="M-2.1-20.6l.1-.4c14 0 26 6 26 16h-6c0-8.6-8.8-14.2-20.1-15.6z"
        fill={color.shade}
      />
      <Stroke d="M-5-7l3-13" stroke={palette.cream.base} width={4} />
      <Circle cx={11} cy={-20} r={4.5} fill={palette.cream.base} />
    </>
  );
}

/** Toe to the right. */
export function Bootie({ color = palette.pink }) {
  return (
    <>
      <Path d="M-12-24h17v8c16 0 16 16 4 16h-15q-6 0-6-6z" fill={color.base} />
      <Path
        d="M0-24h5v8c16 0 16 16 4 16h-5c12 0 12-16-4-16z"
        fill={color.shade}
      />
      <ShadedRect
        x={-14}
        y={-29}
        width={21}
        height={8}
        rx={3.5}
        color={palette.cream}
      />
      <Dots
        points="-6,-12 0,-9 6,-9"
        fill={palette.cream.base}
        diameter={2.2}
      />
    </>
  );
}

/** A bare right foot, toes up. */
export function Footprint({ color = palette.clay }) {
  return (
    <>
      <Path
        d="M-7-25c3-6 15-3 15 4 0 6-3 9-3 15 0 8-11 8-11 1 0-4 3-6 2-10-1-3-5-5-3-10z"
        fill={color.base}
      />
      <Circle cx={-5} cy={-32} r={3.2} fill={color.base} />
      <Dots
        points="1,-32.5 5.2,-30.7 8.5,-27.5"
        fill={color.base}
        diameter={3.6}
      />
    </>
  );
}
