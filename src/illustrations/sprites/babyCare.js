import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, Stroke } from '../primitives';
import { Heart } from './symbols';

/** `color` is the trim. */
export function Diaper({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M-30-44q30 7 60 0 3 12-1 20c-5 32-53 32-58 0q-4-8-1-20z"
        fill={palette.white.base}
      />
      <Path
        d="M-30-44c8.7 2 17.3 3.2 26 3.4c-8.8 .3-17.6-.4-26.4-1.9c.1-.5 .2-1 .4-1.6zM22.4-42.4c2.5-.4 5.1-1 7.6-1.6c2 8 1.7 14.7-1 20c-2.8 17.6-18.5 25.5-33 23.8c11.8-1.5 22.8-9.4 25-23.8c2.5-5 2.9-11.1 1.4-18.4z"
        fill={palette.white.shade}
      />
      <Path
        d="M-30-44c20 4.7 40 4.7 60 0c.7 2.7 1.1 5.2 1.2 7.6c-20.8 4.5-41.6 4.5-62.5 0c.1-2.4 .6-4.9 1.2-7.6z"
        fill={color.base}
      />
      <Path
        d="M-30-44c8.7 2 17.3 3.2 26 3.4c-8.8 .3-17.6-.4-26.4-1.9c.1-.5 .2-1 .4-1.6zM22.4-42.4c2.5-.4 5.1-1 7.6-1.6c.7 2.7 1.1 5.2 1.2 7.6c-2.6 .6-5.3 1.1-7.9 1.5c0-2.4-.3-4.9-.9-7.6z"
        fill={color.shade}
      />
      <Path
        d="M30.1-26.7c-.3 .9-.7 1.8-1.1 2.7c-1.5 9.4-6.6 16-13.3 19.9c-.7-11.3 4.1-20.7 14.4-22.6zM-15.7-4.1c-6.7-3.9-11.8-10.5-13.3-19.9c-.4-.9-.8-1.7-1.1-2.7c10.3 1.9 15.1 11.3 14.4 22.6z"
        fill={color.base}
      />
      <Stroke
        d="M-28-33l12 2M16-31l12-2"
        stroke={palette.yellow.base}
        width={6}
      />
      <G transform="translate(0 -12) scale(0.42)">
        <Heart color={color} />
      </G>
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
      <Stroke d="M-13-42c-2-19 28-19 26 0" stroke={color.base} width={4.5} />
      <Circle cy={-56} r={2.8} fill={palette.yellow.base} />
      <Dots
        points="-20,-32 -21,-24 -19,-16 -14,-9.5 -7,-5.5 0,-4.5 7,-5.5 14,-9.5 19,-16 21,-24 20,-32"
        fill={palette.yellow.base}
        diameter={8}
      />
      <Path
        d="M-11-46c-1 18 23 18 22 0 8 3 10 12 10 20 0 29-42 29-42 0 0-8 2-17 10-20z"
        fill={color.base}
      />
      <Path
        d="M-11-46c-.4 7.7 3.7 12.1 8.5 13.2c-5.7 1.3-12.4-2-13.4-10c1.3-1.4 2.9-2.5 4.9-3.2zM10.9-42.8c.1-1 .2-2.1 .1-3.2c8 3 10 12 10 20c0 15.7-12.2 22.9-23.5 21.6c9.6-1.1 18.5-8.3 18.5-21.6c0-6-1.1-12.6-5.1-16.8z"
        fill={color.shade}
      />
      <G transform="translate(0 -12) scale(0.5)">
        <Heart color={palette.cream} />
      </G>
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
