import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function Broom({ color = palette.red }) {
  return (
    <>
      <ShadedRect
        x={-2.5}
        y={-98}
        width={5}
        height={68}
        rx={2.5}
        color={palette.wood}
      />
      <Path
        d="M-9-32H9C15-22 19-11 20 0h-40c1-11 5-22 11-32z"
        fill={palette.yellow.base}
      />
      <Path
        d="M4-32h5C15-22 19-11 20 0h-9C11-12 8-23 4-32z"
        fill={palette.yellow.shade}
      />
      <Stroke
        d="M-8-18l-4 17M-2-18L-4-1M3-18L4-1"
        stroke={palette.yellow.shade}
        width={1.2}
      />
      <ShadedRect x={-11} y={-37} width={22} height={10} rx={4} color={color} />
    </>
  );
}

export function Dustpan({ color = palette.blue }) {
  return (
    <>
      <Rect x={-4} y={-56} width={8} height={26} rx={4} fill={color.shade} />
      <Circle cy={-51} r={1.7} fill={palette.cream.base} />
      <Path d="M-15-36h30q4 0 5 4L25 0h-50l5-32q1-4 5-4z" fill={color.base} />
      <Path d="M-14-30h28l5 26h-38z" fill={color.shade} />
      <Rect
        x={-26}
        y={-4}
        width={52}
        height={4}
        rx={1.5}
        fill={palette.charcoal.base}
      />
    </>
  );
}

export function Crumbs({ color = palette.clay }) {
  return (
    <>
      <Dots
        points="-12,-2 -5,-2 2,-2 -1,-6 12,-2"
        diameter={4}
        fill={color.base}
      />
      <Dots
        points="-8,-5.5 6,-4 3,-9 -17,-1.5 18,-1.5"
        diameter={3}
        fill={color.shade}
      />
    </>
  );
}

export function SprayBottle({ color = palette.green }) {
  return (
    <>
      <Path
        d="M-5-42H5c0 9 9 12 9 22V-4q0 4-4 4h-20q-4 0-4-4v-16c0-10 9-13 9-22z"
        fill={palette.water.base}
      />
      <Path
        d="M2-42h3c0 9 9 12 9 22V-4q0 4-4 4H6v-20c0-8-4-13-4-22z"
        fill={palette.water.shade}
      />
      <Rect
        x={-9}
        y={-21}
        width={14}
        height={13}
        rx={2}
        fill={palette.cream.base}
      />
      <Stroke d="M8-51q1 7 6 10" stroke={color.shade} width={3} />
      <Rect x={-6} y={-48} width={12} height={7} rx={1.5} fill={color.shade} />
      <Path d="M-4-59h20v8H6v4h-17q-1-12 7-12z" fill={color.base} />
      <Rect
        x={16}
        y={-58}
        width={4}
        height={6}
        rx={1}
        fill={palette.cream.base}
      />
    </>
  );
}

export function Squeegee({ color = palette.red }) {
  return (
    <>
      <ShadedRect
        x={-3.5}
        y={-36}
        width={7}
        height={36}
        rx={3.5}
        color={color}
      />
      <Path d="M-3.5-30L-14-40h28L3.5-30z" fill={color.base} />
      <Rect
        x={-20}
        y={-45}
        width={40}
        height={6}
        rx={2}
        fill={palette.steel.base}
      />
      <Rect
        x={-22}
        y={-48}
        width={44}
        height={4}
        rx={1.5}
        fill={palette.blue.shade}
      />
    </>
  );
}

export function DishRack({ color = palette.blue }) {
  return (
    <>
      <Circle cx={10} cy={-27} r={22} fill={palette.cream.shade} />
      <Circle cx={8} cy={-27} r={20} fill={palette.cream.base} />
      <Circle cx={-8} cy={-27} r={22} fill={color.shade} />
      <Circle cx={-9} cy={-27} r={20.6} fill={color.base} />
      <Circle cx={-9} cy={-27} r={13} fill={palette.cream.base} />
      <Stroke
        d="M-28-22V-3M-17-22V-3M-6-22V-3M6-22V-3M17-22V-3M28-22V-3"
        stroke={palette.wood.base}
        width={3.2}
      />
      <Rect
        x={-33}
        y={-6}
        width={66}
        height={6}
        rx={2}
        fill={palette.wood.shade}
      />
      <Rect
        x={-33}
        y={-25}
        width={66}
        height={4}
        rx={2}
        fill={palette.wood.shade}
      />
    </>
  );
}

export function DishBrush({ color = palette.yellow }) {
  return (
    <>
      <ShadedRect
        x={-2.5}
        y={-44}
        width={5}
        height={44}
        rx={2.5}
        color={palette.wood}
      />
      <Stroke
        d="M3-54h10M3-50h11M3-46h11M3-42h10"
        stroke={color.base}
        width={2.6}
      />
      <Rect
        x={-4}
        y={-58}
        width={9}
        height={20}
        rx={4.5}
        fill={palette.wood.shade}
      />
    </>
  );
}

export function Sparkle({ color = palette.yellow }) {
  return (
    <Path d="M0-20q2 8 10 10Q2-8 0 0q-2-8-10-10 8-2 10-10z" fill={color.base} />
  );
}
