import { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedCircle, ShadedRect, Stroke } from '../primitives';

export function Ball({ color = palette.red }) {
  return (
    <>
      <ShadedCircle cy={-14} r={14} color={color} />
      <Stroke
        d="M-9-17q2-5 6-6"
        stroke={palette.white.base}
        width={2}
        opacity={0.5}
      />
    </>
  );
}

export function Block({ color = palette.wood }) {
  return (
    <ShadedRect x={-11} y={-22} width={22} height={22} rx={2} color={color} />
  );
}

export function CubeTower({ color = palette.pink }) {
  return (
    <>
      <ShadedRect
        x={-14.5}
        y={-28.5}
        width={29}
        height={28.5}
        rx={1.5}
        color={color}
      />
      <ShadedRect
        x={-11.5}
        y={-51.5}
        width={23}
        height={22.5}
        rx={1.5}
        color={color}
      />
      <ShadedRect
        x={-9}
        y={-69.5}
        width={18}
        height={17.5}
        rx={1.5}
        color={color}
      />
      <ShadedRect
        x={-6.5}
        y={-82.5}
        width={13}
        height={12.5}
        rx={1.5}
        color={color}
      />
      <ShadedRect
        x={-4.5}
        y={-91.5}
        width={9}
        height={8.5}
        rx={1.5}
        color={color}
      />
    </>
  );
}

export function NumberRods() {
  return (
    <>
      <Path
        d="M-55-12h110v12h-110zM-55-25h88v12h-88zM-55-38h66v12h-66zM-55-51h44v12h-44zM-55-64h22v12h-22z"
        fill={palette.red.base}
      />
      <Path
        d="M-33-12h22v12h-22zM11-12h22v12h-22zM-33-25h22v12h-22zM11-25h22v12h-22zM-33-38h22v12h-22zM-33-51h22v12h-22z"
        fill={palette.blue.base}
      />
      <Path
        d="M-55-3h110v3h-110zM-55-16h88v4h-88zM-55-29h66v4h-66zM-55-42h44v4h-44zM-55-55h22v4h-22z"
        fill={palette.charcoal.base}
        opacity={0.16}
      />
    </>
  );
}

export function Drum({ color = palette.red }) {
  return (
    <>
      <Path d="M-25-34h50v28c0 8-50 8-50 0z" fill={color.base} />
      <Path
        d="M15-34h10v28c0 4.5-16.1 6.5-30 5.9c10.6-.5 20-2.4 20-5.9z"
        fill={color.shade}
      />
      <Stroke
        d="M-23-28l7 22 8-20 8 22 8-22 8 20 7-22"
        stroke={palette.cream.base}
        width={1.6}
      />
      <Stroke
        d="M-24.5-6.5c4 6.5 45 6.5 49 0"
        stroke={palette.wood.base}
        width={3.5}
      />
      <Ellipse cy={-33} rx={27} ry={8} fill={palette.wood.base} />
      <Ellipse cy={-34} rx={23.5} ry={5.6} fill={palette.cream.base} />
    </>
  );
}

export function Speaker({ color = palette.blue }) {
  return (
    <>
      <Stroke
        d="M-9-43c0-11 18-11 18 0"
        stroke={palette.walnut.base}
        width={2.6}
      />
      <ShadedRect x={-18} y={-44} width={36} height={44} rx={6} color={color} />
      <Circle cx={-2} cy={-16} r={11.5} fill={palette.cream.base} />
      <Circle cx={-2} cy={-16} r={8.5} fill={palette.charcoal.base} />
      <Dots points="-2,-16 -2,-35" fill={palette.cream.base} diameter={6} />
    </>
  );
}

export function StripedBall({ color = palette.blue }) {
  return (
    <>
      <ShadedCircle cy={-18} r={18} color={color} />
      <Path
        d="M-18-18c0-.3 0-.5 0-.8c10.4 0 20.5-4.2 30.1-12.5c2.6 2.3 4.5 5.4 5.4 8.9c-9.9 9.1-20.9 13.6-32.9 13.7c-1.6-2.7-2.5-5.8-2.5-9.2z"
        fill={palette.cream.base}
      />
      <Path
        d="M14.6-28.5c.6 .9 1.2 1.8 1.7 2.8c-10.5 8.9-21.6 13.3-33.4 13.3c-.3-1-.6-2-.7-3c11.3 0 22.1-4.4 32.4-13.2z"
        fill={palette.red.base}
      />
    </>
  );
}

export function ToyCar({ color = palette.red }) {
  return (
    <>
      <Path
        d="M-28-10v-7q0-5 6-6l5-11q1-3 5-3h16q3 0 5 3l7 10q13 1 13 9v5q0 3-3 3h-51q-3 0-3-3z"
        fill={color.base}
      />
      <Path
        d="M-3-37h7c2 0 3.7 1 5 3l7 10c8.7 .7 13 3.7 13 9v5c0 2-1 3-3 3h-7c2 0 3-1 3-3v-5c0-5.3-4.3-8.3-13-9l-7-10c-1.3-2-3-3-5-3z"
        fill={color.shade}
      />
      <Path d="M-16-24l4-9h7v9zM-1-33h5l6 9h-11z" fill={palette.cream.base} />
      <Dots points="-15,-8 15,-8" fill={palette.walnut.shade} diameter={16} />
      <Dots points="-15,-8 15,-8" fill={palette.wood.base} diameter={7} />
    </>
  );
}

export function TeddyBear({ color = palette.walnut }) {
  return (
    <>
      <Dots points="-14,-54" fill={color.base} diameter={14} />
      <Dots points="14,-54" fill={color.shade} diameter={14} />
      <Dots
        points="-14.5,-54.5 14.5,-54.5"
        fill={palette.wood.base}
        diameter={6.5}
      />
      <Stroke d="M-12-28l-9 11" stroke={color.base} width={10} />
      <Stroke d="M12-28l9 11" stroke={color.shade} width={10} />
      <ShadedCircle cy={-17} r={17} color={color} />
      <Ellipse cy={-15} rx={9} ry={10} fill={palette.wood.base} />
      <ShadedCircle cy={-43} r={16} color={color} />
      <Ellipse cy={-38} rx={7} ry={5.5} fill={palette.wood.base} />
      <Dots
        points="-6,-46 6,-46 0,-40"
        fill={palette.charcoal.shade}
        diameter={3.4}
      />
      <Stroke
        d="M-2.5-36q2.5 1.5 5 0"
        stroke={palette.charcoal.shade}
        width={1}
      />
      <Dots points="-16,-8 16,-8" fill={color.shade} diameter={16} />
      <Dots points="-16,-8 16,-8" fill={palette.wood.base} diameter={8.5} />
      <Path d="M0-27l-8-4v8l16-8v8z" fill={palette.red.base} />
    </>
  );
}
