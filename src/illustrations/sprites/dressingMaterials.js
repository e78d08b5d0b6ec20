import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function ButtonShirt({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M-14-86h28l20 7 22 26-16 13-8-9V-4q0 4-4 4h-56q-4 0-4-4v-45l-8 9-16-13 22-26z"
        fill={color.base}
      />
      <Path
        d="M22-83l12 4 22 26-16 13-8-9V-4q0 4-4 4h-6zM-7-72H7V0H-7zM-13-86h26L0-71z"
        fill={color.shade}
      />
      <Path
        d="M-14-89L0-73l-12 8-9-18zM14-89L0-73l12 8 9-18z"
        fill={palette.cream.base}
      />
      <Rect x={-26} y={-55} width={13} height={13} rx={2} fill={color.shade} />
      {[-58, -42, -26, -10].map(y => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Circle r={5.8} fill={palette.yellow.base} />
          <Dots points="-1.8,0 1.8,0" diameter={2} fill={palette.walnut.base} />
        </G>
      ))}
    </>
  );
}

export function ZipJacket({ color = palette.green }) {
  return (
    <>
      <Path d="M-21-74c-6-28 48-28 42 0z" fill={color.shade} />
      <Path
        d="M-18-80h36c12 2 19 7 23 17l15 42-14 5-10-27V-4h-64v-39l-10 27-14-5 15-42c4-10 11-15 23-17z"
        fill={color.base}
      />
      <Path
        d="M23-79c9 3 15 7 18 16l15 42-14 5-10-27V-4h-9z"
        fill={color.shade}
      />
      <Rect x={-32} y={-7} width={64} height={7} rx={2.5} fill={color.shade} />
      <Path d="M-14-82q14-8 28 0L0-42z" fill={palette.cream.base} />
      <Stroke
        d="M-14-81L0-42l14-39M0-42V-2"
        stroke={palette.yellow.base}
        width={4}
      />
      <Path
        d="M-14-81L0-42l14-39M0-42V-2"
        fill="none"
        stroke={palette.walnut.base}
        strokeWidth={4}
        strokeDasharray="1 2.4"
      />
      <Stroke d="M-16-30l-6 12M14-30l6 12" stroke={color.shade} width={2.6} />
      <Rect
        x={-5}
        y={-47}
        width={10}
        height={9}
        rx={3}
        fill={palette.red.shade}
      />
      <Rect
        x={-4}
        y={-41}
        width={8}
        height={16}
        rx={4}
        fill={palette.red.base}
      />
      <Circle cy={-30} r={1.8} fill={palette.cream.base} />
    </>
  );
}

export function FeltSquare({ color = palette.green }) {
  return (
    <>
      <Panel x={-36} y={-72} width={72} height={72} rx={4} color={color} />
      <Stroke
        d="M-30-66h55V-6h-55z"
        stroke={palette.cream.base}
        width={1.4}
        strokeDasharray="4 4"
      />
    </>
  );
}

export function ThreadedNeedle({ color = palette.yellow }) {
  return (
    <>
      <Path d="M0 0l24-50c3-6 10-2 7 3z" fill={palette.steel.shade} />
      <Stroke
        d="M27-48c16-10 30 4 22 20s-6 24-2 32"
        stroke={color.base}
        width={2}
      />
    </>
  );
}

export function ThreadSpool({ color = palette.yellow }) {
  return (
    <>
      <ShadedRect x={-11} y={-30} width={22} height={26} color={color} />
      <Stroke
        d="M-10-24l20 2M-10-18l20 2M-10-12l20 2"
        stroke={color.shade}
        width={1}
      />
      <ShadedRect
        x={-15}
        y={-35}
        width={30}
        height={6}
        rx={2.5}
        color={palette.wood}
      />
      <ShadedRect
        x={-15}
        y={-6}
        width={30}
        height={6}
        rx={2.5}
        color={palette.wood}
      />
    </>
  );
}

export function TriangleNapkin({ color = palette.red }) {
  return (
    <>
      <Path d="M4-68L48 0H-36z" fill={color.shade} />
      <Path d="M-3-70L38 0h-84z" fill={color.base} />
      <Stroke
        d="M-3-58L28-5h-64z"
        stroke={palette.cream.base}
        width={1.6}
        strokeDasharray="4 4"
      />
    </>
  );
}

export function CreasedNapkin({ color = palette.blue }) {
  return (
    <>
      <Path d="M-28-58H2l26 26V-2q0 2-2 2h-52q-2 0-2-2z" fill={color.base} />
      <Path d="M2-32h26v8z" fill={color.shade} />
      <Path d="M2-58l26 26H4q-2 0-2-2z" fill={palette.cream.base} />
      <Stroke
        d="M-24-54L24-5"
        stroke={palette.cream.base}
        width={1.6}
        strokeDasharray="4 4"
      />
    </>
  );
}
