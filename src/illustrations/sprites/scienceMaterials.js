import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Lettering } from '../cardPrimitives';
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
      <ShadedRect x={-5} y={-50} width={10} height={50} rx={5} color={color} />
      <ShadedRect x={-13} y={-84} width={26} height={40} rx={7} color={color} />
      <ShadedRect
        x={-13}
        y={-88}
        width={26}
        height={14}
        rx={4}
        color={palette.steel}
      />
      <Lettering x={-2} y={-54} fontSize={16} fill={palette.cream.base}>
        N
      </Lettering>
    </>
  );
}
