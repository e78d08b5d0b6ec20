import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Lettering } from '../cardPrimitives';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function Cork() {
  return (
    <>
      <Path d="M-11-32h22L9-2q0 2-2 2H-7q-2 0-2-2z" fill={palette.wood.shade} />
      <Path d="M5-32h6L9-2q0 2-2 2H4z" fill={palette.walnut.base} />
      <Ellipse cy={-32} rx={11} ry={3.2} fill={palette.wood.base} />
      <Dots
        points="-6,-24 0,-20 -4,-14 2,-10 -5,-6 6,-25"
        diameter={1.8}
        fill={palette.walnut.shade}
      />
    </>
  );
}

export function Clothespin({ color = palette.red }) {
  return (
    <>
      <Path d="M-9-58h5L0-32V0h-4q-3 0-3-5v-6q4-3 0-7z" fill={color.base} />
      <Path d="M9-58H4L.6-32V0H4q3 0 3-5v-6q-4-3 0-7z" fill={color.shade} />
      <Rect
        x={-8}
        y={-27}
        width={16}
        height={2.4}
        rx={1.2}
        fill={palette.steel.base}
      />
      <Circle cy={-33} r={4.2} fill={palette.steel.base} />
      <Circle cy={-33} r={1.8} fill={palette.steel.shade} />
    </>
  );
}

export function SewingButton({ color = palette.red }) {
  return (
    <>
      <Circle cy={-10} r={10} fill={color.shade} />
      <Circle cx={-0.4} cy={-10.2} r={7.6} fill={color.base} />
      <Dots points="-2.6,-8 1.8,-12.4" diameter={3} fill={palette.cream.base} />
    </>
  );
}

export function Key({ color = palette.yellow }) {
  return (
    <>
      <Path
        d="M0-46a11 11 0 0 1 3 21.6V-16h7v4H3v3h7v4H3v2a3 3 0 0 1-6 0v-21.4A11 11 0 0 1 0-46zm0 6a4 4 0 1 0 0 8 4 4 0 0 0 0-8z"
        fill={color.base}
        fillRule="evenodd"
      />
      <Path
        d="M3-45.6a11 11 0 0 1 0 21.2c6-6 6-15 0-21.2z"
        fill={color.shade}
      />
    </>
  );
}

export function Telephone({ color = palette.red }) {
  return (
    <>
      <Path
        d="M-10-26h20C17-20 21-12 21-3q0 3-3 3h-36q-3 0-3-3c0-9 4-17 11-23z"
        fill={color.base}
      />
      <Path
        d="M5-26h5C17-20 21-12 21-3q0 3-3 3h-5c1-10-2-19-8-26z"
        fill={color.shade}
      />
      <Path
        d="M-25-27c0-15 50-15 50 0v3q0 2-2 2h-8q-2 0-2-2v-5q-13-3-26 0v5q0 2-2 2h-8q-2 0-2-2z"
        fill={color.shade}
      />
      <Circle cx={-1} cy={-12.5} r={8} fill={palette.cream.base} />
      <Circle cx={-1} cy={-12.5} r={3} fill={color.base} />
    </>
  );
}

export function JarLid({ color = palette.steel }) {
  return (
    <>
      <ShadedRect x={-16} y={-9} width={32} height={9} rx={2.5} color={color} />
      <Stroke
        d="M-11-7v5M-6-7v5M-1-7v5M4-7v5"
        stroke={palette.white.base}
        width={1}
        opacity={0.7}
      />
    </>
  );
}

/** Shows `text`, or three dots without it. */
export function SpeechBubble({ color = palette.cream, text }) {
  return (
    <>
      <Path
        d="M-14-34h28a13 13 0 0 1 0 26H-2l-11 8 1-8h-2a13 13 0 0 1 0-26z"
        fill={color.base}
      />
      {text ? (
        <Lettering y={-15.5} fontSize={21} fill={palette.blue.shade}>
          {text}
        </Lettering>
      ) : (
        <Dots
          points="-11,-21 0,-21 11,-21"
          diameter={6}
          fill={palette.blue.base}
        />
      )}
    </>
  );
}

export function ShoppingBag({ color = palette.wood }) {
  return (
    <>
      <Stroke d="M-12-44c0-26 24-26 24 0" stroke={color.shade} width={3} />
      <ShadedRect x={-24} y={-46} width={48} height={46} rx={5} color={color} />
      <Path
        d="M-4-12c-12-4-11-18 6-23 5 12 3 20-6 23z"
        fill={palette.green.base}
      />
    </>
  );
}

/** Points up. */
export function DirectionArrow({ color = palette.violet }) {
  return <Stroke d="M0-2v-20M-8-15l8-8 8 8" stroke={color.base} width={4} />;
}
