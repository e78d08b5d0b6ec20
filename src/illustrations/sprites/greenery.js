import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, Stroke } from '../primitives';
import { Flowerpot } from './containers';

export function Leaf({ color = palette.green }) {
  return (
    <>
      <Path d="M0-6c-19-7-16-26 0-38z" fill={color.base} />
      <Path d="M0-6c19-7 16-26 0-38z" fill={color.shade} />
      <Stroke d="M0-1v-7" stroke={color.shade} width={2} />
      <Stroke
        d="M0-8v-27M0-14l-7-6M0-14l7-6M0-23l-5-5M0-23l5-5"
        stroke={palette.cream.base}
        width={1.1}
        opacity={0.6}
      />
    </>
  );
}

export function PottedPlant({ color = palette.clay }) {
  return (
    <>
      <Stroke d="M0-28v-30" stroke={palette.green.shade} width={2.5} />
      <Path
        d="M0-38c-16 1-24-8-24-19 15-1 23 7 24 19zM0-55c-9-7-9-18-2-27 9 8 9 19 2 27z"
        fill={palette.green.base}
      />
      <Path
        d="M0-44c15 0 23-9 22-21-14 1-22 9-22 21z"
        fill={palette.green.shade}
      />
      <Flowerpot color={color} />
    </>
  );
}

/** A flower head with no stem. */
export function Blossom({ color = palette.pink }) {
  return (
    <>
      <Dots
        points="0,-16 5.7,-11.9 3.5,-5.1 -3.5,-5.1 -5.7,-11.9"
        fill={color.base}
        diameter={9.2}
      />
      <Circle cy={-10} r={3.6} fill={palette.yellow.base} />
    </>
  );
}

/** Holds three flowers. */
export function Vase({ color = palette.blue }) {
  return (
    <>
      <Stroke
        d="M0-26q-3-22-15-36M0-26q0-36 2-50M0-26q3-18 17-32"
        stroke={palette.green.shade}
        width={2}
      />
      <G transform="translate(-15 -52)">
        <Blossom color={palette.red} />
      </G>
      <G transform="translate(2 -66)">
        <Blossom color={palette.violet} />
      </G>
      <G transform="translate(17 -48)">
        <Blossom color={palette.pink} />
      </G>
      <Path
        d="M-6-37h12v8c7 4 10 10 10 16 0 8-5 13-10 13h-12c-5 0-10-5-10-13 0-6 3-12 10-16z"
        fill={color.base}
      />
      <Path
        d="M0-37h6v8c7 4 10 10 10 16c0 8-5 13-10 13h-6c5 0 10-5 10-13c0-6-3-12-10-16z"
        fill={color.shade}
      />
    </>
  );
}

export function GrassTuft({ color = palette.green }) {
  return (
    <>
      <Path
        d="M-9 0q-1-10-7-17 9 3 12 11 0-11 3-19 4 10 4 25z"
        fill={color.base}
      />
      <Path d="M0 0q2-14 9-21-1 8-2 14 4-5 10-6-6 6-7 13z" fill={color.shade} />
    </>
  );
}

export function ShadeTree({ color = palette.green }) {
  return (
    <>
      <Path
        d="M-7 0q3-20 2-36l-12-16 4-3 12 13 11-15 4 3-9 19q-1 18 3 35z"
        fill={palette.walnut.base}
      />
      <Path
        d="M-15.4-53.2l2.4-1.8l9.8 10.6l-1.8 2.4zM8.6-55.1l1.4-1.9l4 3l-9 19c-.7 12 .3 23.7 3 35h-4c-2.7-11.3-3.7-23-3-35l9-19z"
        fill={palette.walnut.shade}
      />
      <Dots points="24,-66 6,-60" fill={color.shade} diameter={38} />
      <Dots points="-18,-66 4,-79" fill={color.base} diameter={40} />
      <Stroke
        d="M-25-68l3 3M-12-60l3-3M-6-85l3 3M10-82l3-3M-8-73l3 2"
        stroke={color.shade}
        width={3.5}
      />
      <Stroke d="M28-68l3-3M16-54l3-3" stroke={color.base} width={3.5} />
    </>
  );
}
