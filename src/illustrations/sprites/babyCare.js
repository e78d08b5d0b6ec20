import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, Stroke } from '../primitives';

/** `color` is the trim. */
export function Diaper({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M-30-44h60v15c-10 3-14 13-15 23q-15 12-30 0c-1-10-5-20-15-23z"
        fill={palette.white.base}
      />
      <Path
        d="M22-44h8v15c-10 3-14 13-15 23c-6.3 5.1-12.7 6.9-19 5.6c3.7-.8 7.3-2.6 11-5.6c1-10 5-20 15-23z"
        fill={palette.white.shade}
      />
      <Path d="M-30-44h60v7h-60z" fill={color.base} />
      <Path d="M22-44h8v7h-8z" fill={color.shade} />
      <Stroke
        d="M-29-28c9 3 13 12 14 21M29-28c-9 3-13 12-14 21"
        stroke={color.base}
        width={3.5}
      />
      <Stroke d="M-28-35h11M17-35h11" stroke={palette.yellow.base} width={6} />
      <Dots points="-5,-25 5,-25 0,-17" fill={color.base} diameter={3.5} />
    </>
  );
}

/** The rim is at y = -38. */
export function BabyTub({ color = palette.blue }) {
  return (
    <>
      <Dots
        points="-38,-40 -22,-44 24,-41 38,-42"
        fill={palette.white.base}
        diameter={20}
      />
      <Path
        d="M-52-36h104l-7 25q-3 11-16 11h-58q-13 0-16-11z"
        fill={color.base}
      />
      <Path
        d="M38-36h14l-7 25c-2 7.3-7.3 11-16 11h-14c8.7 0 14-3.7 16-11z"
        fill={color.shade}
      />
      <Rect
        x={-57}
        y={-39}
        width={114}
        height={7}
        rx={3.5}
        fill={color.shade}
      />
      <Stroke
        d="M-32-17q5-6 10 0t10 0 10 0 10 0 10 0 10 0"
        stroke={palette.cream.base}
        width={2}
        opacity={0.7}
      />
    </>
  );
}

export function Bib({ color = palette.green }) {
  return (
    <>
      <Path
        d="M-3-52c-18-2-20 14-17 22-8 36 48 46 40 0 3-8 1-24-17-22v6c11 3 8 15-3 15s-14-12-3-15z"
        fill={color.base}
      />
      <Path
        d="M-9-52c1.8-.3 3.8-.3 6 0v6c-9.9 2.7-8.5 12.7 0 14.7c-.9 .2-1.9 .3-3 .3c-11 0-14-12-3-15zM20-30c4.1 23.6-8.6 32.4-20.9 30.6c10-1.5 18.3-11 14.9-30.6c2.6-7 1.4-20.1-11-22v0c18-2 20 14 17 22z"
        fill={color.shade}
      />
      <Circle cy={-49} r={3.6} fill={palette.cream.base} />
      <Dots
        points="-12,-22 0,-22 12,-22 -6,-13 6,-13"
        fill={palette.cream.base}
        diameter={3.6}
      />
    </>
  );
}

export function Bodysuit({ color = palette.green }) {
  return (
    <>
      <Path
        d="M-9-62q9 8 18 0l11 3 12 13-9 8-6-5v25q-10 4-11 18h-12q-1-14-11-18v-25l-6 5-9-8 12-13z"
        fill={color.base}
      />
      <Path
        d="M-9-62c1.8 1.6 3.7 2.8 5.5 3.4c-3.6 1.2-7.1 .6-10.7-2zM7.2-60.6c.6-.4 1.2-.9 1.8-1.4l11 3l12 13l-9 8l-3.6-3l5.6-5l-12-13zM17-38.9v20.9c-6.7 2.7-10.3 8.7-11 18h-7c.7-9.3 4.3-15.3 11-18v-25l6 5zM-24-38.9l-2.4-2.1l2.4-2z"
        fill={color.shade}
      />
      <Stroke d="M-9-61q9 9 18 0" stroke={palette.cream.base} width={2.5} />
      <Dots
        points="-2.5,-4 2.5,-4 0,-50 0,-44"
        fill={palette.cream.base}
        diameter={2.5}
      />
      <Path
        d="M17-36v3h-34v-3zM17-29v3l-34 0v-3z"
        fill={palette.cream.base}
        opacity={0.8}
      />
    </>
  );
}

/** `color` is the hood. */
export function Bassinet({ color = palette.blue }) {
  return (
    <>
      <Stroke
        d="M-24-28l44 26M24-28l-44 26"
        stroke={palette.walnut.base}
        width={4}
      />
      <Path d="M-40-50c-2-24 14-38 36-36l4 36z" fill={color.base} />
      <Path
        d="M-11.6-86c2.4-.2 4.9-.2 7.6 0l4 36h-7l-4-36c-.2 0-.4 0-.6 0z"
        fill={color.shade}
      />
      <Stroke d="M-2-51l-19-31M-2-51l-33-18" stroke={color.shade} width={1.4} />
      <Rect
        x={-4}
        y={-57}
        width={40}
        height={10}
        rx={5}
        fill={palette.cream.base}
      />
      <Path
        d="M-40-50h80c0 18-8 26-22 26h-36c-14 0-22-8-22-26z"
        fill={palette.wood.base}
      />
      <Path
        d="M30-50h10c0 18-8 26-22 26h-10c14 0 22-8 22-26z"
        fill={palette.wood.shade}
      />
      <Stroke
        d="M-32-41h56M-26-33h46"
        stroke={palette.wood.shade}
        width={2.4}
        strokeDasharray="6 5"
      />
      <Rect
        x={-43}
        y={-53}
        width={86}
        height={6}
        rx={3}
        fill={palette.wood.shade}
      />
    </>
  );
}
