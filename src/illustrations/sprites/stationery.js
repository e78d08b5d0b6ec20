import { Circle, Ellipse, Path, Rect, Text } from 'react-native-svg';
import { fontFamilies, palette } from '../../theme';
import { ShadedRect, Stroke } from '../primitives';

/** Closed and upright, cover forward. */
export function Book({ color = palette.blue }) {
  return (
    <>
      <Rect x={-19} y={-50} width={40} height={50} rx={3} fill={color.shade} />
      <Rect
        x={-16}
        y={-48}
        width={35}
        height={46}
        rx={1}
        fill={palette.cream.base}
      />
      <Rect x={-21} y={-50} width={37} height={50} rx={3} fill={color.base} />
      <Path d="M-18-50h3v50h-3q-3 0-3-3v-44q0-3 3-3z" fill={color.shade} />
      <Circle cy={-31} r={9.5} fill={palette.cream.base} />
      <Circle cy={-31} r={5.5} fill={palette.yellow.base} />
      <Stroke d="M-8-14h16M-5-9h10" stroke={palette.cream.base} width={2} />
    </>
  );
}

export function OpenBook({ color = palette.red }) {
  return (
    <>
      <Path d="M-42-45h42v45h-39q-3 0-3-3z" fill={color.base} />
      <Path d="M0-45h42v42q0 3-3 3h-39z" fill={color.shade} />
      <Path
        d="M0-45q-16-9-38-5v44q22-3 38 4 16-7 38-4v-44q-22-4-38 5z"
        fill={palette.cream.base}
      />
      <Path d="M0-45l5-2.4v43.6l-5 1.8z" fill={palette.cream.shade} />
      <Circle cx={-25} cy={-37} r={5.5} fill={palette.yellow.base} />
      <Path
        d="M-33-13l9-15 5 7 5-11 9 21q-13-4-28-2z"
        fill={palette.green.base}
      />
      <Stroke
        d="M11-38q10-3 21-3M11-30q10-3 21-3M11-22q10-3 21-3M11-14q6-2 13-2.5"
        stroke={palette.steel.shade}
        width={1.8}
      />
    </>
  );
}

/** Objects stand on it at y = -33. */
export function BookStack({ color = palette.blue }) {
  return (
    <>
      <Rect x={-28} y={-12} width={56} height={12} rx={2.5} fill={color.base} />
      <Rect
        x={-23}
        y={-23}
        width={50}
        height={11}
        rx={2.5}
        fill={palette.red.base}
      />
      <Rect
        x={-25}
        y={-33}
        width={45}
        height={10}
        rx={2.5}
        fill={palette.yellow.base}
      />
      <Path
        d="M-21-9h49v6h-49zM-23-20h43v5h-43zM-19-30.5h39v5h-39z"
        fill={palette.cream.base}
      />
    </>
  );
}

/** Blank, 40 by 54. A sprite listed after it becomes its picture. */
export function Card({ color = palette.cream }) {
  return (
    <>
      <Rect x={-20} y={-54} width={40} height={54} rx={4} fill={color.shade} />
      <Rect
        x={-19.2}
        y={-53.2}
        width={36.6}
        height={51}
        rx={3.4}
        fill={color.base}
      />
    </>
  );
}

export function LetterCard({ color = palette.pink, text }) {
  return (
    <>
      <Card color={color} />
      <Text
        x={-1}
        y={-16}
        fontSize={36}
        fontFamily={fontFamilies.semibold}
        textAnchor="middle"
        fill={
          [palette.cream, palette.white].includes(color)
            ? palette.red.base
            : palette.cream.base
        }
      >
        {text}
      </Text>
    </>
  );
}

/** A blank upright sheet, 76 by 62. */
export function Paper({ color = palette.cream }) {
  return (
    <>
      <Rect
        x={-38}
        y={-62}
        width={76}
        height={62}
        rx={1.5}
        fill={color.shade}
      />
      <Rect
        x={-37.2}
        y={-61.2}
        width={72.6}
        height={59}
        rx={1}
        fill={color.base}
      />
    </>
  );
}

/** Upright, 60 high. `color` is the paint. */
export function Paintbrush({ color = palette.red }) {
  return (
    <>
      <Stroke d="M0-2v-36" stroke={palette.walnut.base} width={4} />
      <Path d="M0-43c-9-2-5-11 1-17 3 6 8 15-1 17z" fill={color.base} />
      <Path
        d="M0-43c-.5-.1-1.1-.3-1.5-.4c6.1-2.3 3.3-9 .6-14.4c.6-.7 1.3-1.5 1.9-2.1c3 6 8 15-1 17z"
        fill={color.shade}
      />
      <Rect
        x={-3}
        y={-44}
        width={6}
        height={8}
        rx={1}
        fill={palette.steel.base}
      />
    </>
  );
}

export function PaintPot({ color = palette.blue }) {
  return (
    <>
      <ShadedRect
        x={-14}
        y={-24}
        width={28}
        height={24}
        rx={4}
        color={palette.steel}
      />
      <Path
        d="M-14-24h28v6q-3 3-6 0c0 11-7 11-7 2q-3-3-6 0c-1 5-6 5-6-1l-3-1z"
        fill={color.base}
      />
      <Ellipse cy={-24} rx={14} ry={3.5} fill={color.shade} />
    </>
  );
}

/** Upright, 44 high. */
export function Crayon({ color = palette.red }) {
  return (
    <>
      <Path d="M-5 0v-33h1.5l2.5-11h2l2.5 11h1.5v33z" fill={color.base} />
      <Path
        d="M-1.5-41.8l.5-2.2h2l2.5 11h1.5v33h-3v-33h-1.5z"
        fill={color.shade}
      />
      <Path d="M-5-29h10v2h-10zM-5-7h10v2h-10z" fill={palette.cream.base} />
      <Ellipse cx={-0.5} cy={-17} rx={2.2} ry={6} fill={palette.cream.base} />
    </>
  );
}
