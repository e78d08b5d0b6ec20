import { G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function TouchBoard() {
  return (
    <>
      <Panel
        x={-36}
        y={-82}
        width={72}
        height={82}
        rx={5}
        color={palette.wood}
      />
      {[-73, -54, -35, -16].map(y => (
        <G key={y} transform={`translate(-2 ${y})`}>
          <Rect
            x={-28}
            width={56}
            height={10}
            rx={1.5}
            fill={palette.walnut.shade}
          />
          <Dots
            points="-24,3 -19,7 -14,3 -9,6.5 -4,3 1,7 6,3 11,6.5 16,3 20,7 24,3.5"
            diameter={1.8}
            fill={palette.wood.base}
          />
        </G>
      ))}
      <Path
        d="M-30-62h56v7h-56zM-30-43h56v7h-56zM-30-24h56v7h-56z"
        fill={palette.cream.base}
      />
    </>
  );
}

export function SandpaperSheet() {
  return (
    <>
      <Path
        d="M-20-44H8l12 12V-2q0 2-2 2h-36q-2 0-2-2z"
        fill={palette.walnut.base}
      />
      <Path d="M8-44l12 12H10q-2 0-2-2z" fill={palette.cream.shade} />
      <Dots
        points="-14,-38 -5,-36 2,-39 -10,-30 0,-29 -15,-23 -5,-22 6,-24 14,-26 -11,-15 1,-16 11,-18 -15,-7 -5,-8 6,-9 15,-11 12,-4"
        diameter={2.2}
        fill={palette.wood.base}
      />
    </>
  );
}

export function SoundShaker({ color = palette.red }) {
  return (
    <>
      <ShadedRect
        x={-12}
        y={-46}
        width={24}
        height={46}
        rx={3}
        color={palette.wood}
      />
      <ShadedRect
        x={-13.5}
        y={-56}
        width={27}
        height={13}
        rx={3}
        color={color}
      />
    </>
  );
}

export function SmellingJar({ color = palette.red }) {
  return (
    <>
      <ShadedRect
        x={-18}
        y={-42}
        width={36}
        height={42}
        rx={8}
        color={palette.water}
      />
      <Rect
        x={-13}
        y={-27}
        width={3}
        height={18}
        rx={1.5}
        fill={palette.white.base}
        opacity={0.8}
      />
      <Path
        d="M-15-54h30q3 0 3 3l-1 6 7 13-9-1-7 4-8-4-8 4-7-4-9 1 7-13-1-6q0-3 3-3z"
        fill={color.base}
      />
      <Path d="M8-54h7q3 0 3 3l-1 6 7 13-9-1-5 3z" fill={color.shade} />
      <Dots
        points="-10,-50 -1,-51 9,-50 -15,-37 -7,-35 1,-38 9,-35 16,-37"
        diameter={2.6}
        fill={palette.cream.base}
      />
      <Stroke d="M-17-45h34" stroke={palette.walnut.base} width={2.2} />
    </>
  );
}

export function ScentLines({ color = palette.violet }) {
  return (
    <Stroke
      d="M-10-2c-6-7 6-11 0-18M0-3c-7-9 7-15 0-24M10-2c-6-7 6-11 0-18"
      stroke={color.base}
      width={2.6}
    />
  );
}

export function Tin({ color = palette.blue }) {
  return (
    <>
      <ShadedRect
        x={-23}
        y={-42}
        width={46}
        height={42}
        rx={3}
        color={palette.steel}
      />
      <ShadedRect x={-23} y={-32} width={46} height={22} color={color} />
      <Rect
        x={-25}
        y={-45}
        width={50}
        height={5}
        rx={2.5}
        fill={palette.steel.shade}
      />
    </>
  );
}

export function CottonBalls() {
  return (
    <>
      <Dots
        points="-13,-7 14,-7 1,-9 -6,-19 9,-19"
        diameter={18}
        fill={palette.white.shade}
      />
      <Dots
        points="-14,-8 13,-8 0,-9 -7,-20 8,-20"
        diameter={14.8}
        fill={palette.white.base}
      />
    </>
  );
}
