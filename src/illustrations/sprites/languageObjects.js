import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, Stroke } from '../primitives';

export function ToyCat({ color = palette.orange }) {
  return (
    <>
      <Stroke d="M14-4c15 0 16-13 11-22" stroke={color.shade} width={6} />
      <Path
        d="M-9-36H9C17-26 20-14 18-5q-1 5-6 5h-24q-5 0-6-5c-2-9 1-21 9-31z"
        fill={color.base}
      />
      <Path
        d="M4-36h5C17-26 20-14 18-5q-1 5-6 5H8c5-12 2-25-4-36z"
        fill={color.shade}
      />
      <Ellipse cx={-2} cy={-15} rx={7} ry={11} fill={palette.cream.base} />
      <Path
        d="M-17-47l1-19 11 9H5l11-9 1 19c2 21-36 21-34 0z"
        fill={color.base}
      />
      <Path d="M-13.5-60l5 4-5 3zM13.5-60l-5 4 5 3z" fill={palette.pink.base} />
      <Dots points="-7,-46 7,-46" diameter={3.6} fill={palette.charcoal.base} />
      <Path d="M-2.4-42h4.8L0-39z" fill={palette.red.shade} />
      <Stroke
        d="M-8-40l-11-1M-8-38l-10 3M8-40l11-1M8-38l10 3"
        stroke={palette.cream.base}
        width={0.9}
      />
    </>
  );
}

export function ToyPig({ color = palette.pink }) {
  return (
    <>
      <Stroke d="M26-28c8 0 9-9 4-8s0 8 6 4" stroke={color.shade} width={2} />
      <Path d="M-10-12h7V0h-7zM16-14h7V0h-7z" fill={color.shade} />
      <Ellipse cy={-25} rx={28} ry={19} fill={color.base} />
      <Path
        d="M14-41.5C34-34 33-12 8-6.8 22-16 23-31 14-41.5z"
        fill={color.shade}
      />
      <Path d="M-19-14h8V0h-8zM7-12h8V0H7z" fill={color.base} />
      <Rect x={-34} y={-29} width={10} height={12} rx={4} fill={color.shade} />
      <Path d="M-19-38l1-12 11 9z" fill={color.shade} />
      <Circle cx={-18} cy={-30} r={1.9} fill={palette.charcoal.base} />
    </>
  );
}

export function ToyShip({ color = palette.red }) {
  return (
    <>
      <Rect
        x={-1.5}
        y={-68}
        width={3}
        height={54}
        rx={1.5}
        fill={palette.walnut.base}
      />
      <Path d="M3-64c15 10 22 26 23 43H3z" fill={palette.cream.base} />
      <Path d="M-3-56v35h-22z" fill={palette.yellow.base} />
      <Path d="M1-69v-8l12 4z" fill={color.base} />
      <Path
        d="M-32-17h64C29-7 24 0 18 0h-36c-6 0-11-7-14-17z"
        fill={color.base}
      />
      <Path d="M20-17h12C29-7 24 0 18 0h-6q7-7 8-17z" fill={color.shade} />
      <Dots
        points="-14,-9 -3,-9 8,-9"
        diameter={4.6}
        fill={palette.cream.base}
      />
    </>
  );
}

export function AlarmClock({ color = palette.red }) {
  return (
    <>
      <Stroke d="M-13-9l-5 7M13-9l5 7" stroke={color.shade} width={4} />
      <Path d="M-25-42a11 11 0 0 1 17-13z" fill={palette.yellow.base} />
      <Path d="M25-42A11 11 0 0 0 8-55z" fill={palette.yellow.shade} />
      <Circle cy={-27} r={23} fill={color.shade} />
      <Circle cx={-1.2} cy={-27.4} r={21.6} fill={color.base} />
      <Circle cx={-0.5} cy={-27} r={16.5} fill={palette.cream.base} />
      <Stroke d="M-.5-38v11l8 5" stroke={palette.charcoal.base} width={2.4} />
    </>
  );
}
