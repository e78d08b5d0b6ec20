import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedCircle, ShadedRect, Stroke } from '../primitives';

export function Potty({ color = palette.green }) {
  return (
    <>
      <Path d="M-27-30v-14q0-12 14-12h26q14 0 14 12v14z" fill={color.base} />
      <Path
        d="M5-56h8c9.3 0 14 4 14 12v14h-8v-14c0-8-4.7-12-14-12z"
        fill={color.shade}
      />
      <Path
        d="M-31-31h62l4 27q0 4-4 4h-12c-4-10-34-10-38 0h-12q-4 0-4-4z"
        fill={color.base}
      />
      <Path
        d="M20-31h11l4 27c0 2.7-1.3 4-4 4h-11c2.7 0 4-1.3 4-4zM-5.5-7.1c-6.4 .9-11.9 3.2-13.5 7.1h-11c2.4-6.1 14.5-8.5 24.5-7.1z"
        fill={color.shade}
      />
      <Ellipse cy={-32} rx={32} ry={10} fill={palette.cream.base} />
      <Ellipse cy={-32} rx={19} ry={5.5} fill={color.shade} />
    </>
  );
}

export function ToiletRoll({ color = palette.white }) {
  return (
    <>
      <Path d="M-14-28h28v24c0 5-28 5-28 0z" fill={color.base} />
      <Path
        d="M7-28h7v24c0 2.9-9.6 4.1-17.5 3.6c5.7-.3 10.5-1.6 10.5-3.6z"
        fill={color.shade}
      />
      <Ellipse cy={-28} rx={14} ry={4.5} fill={palette.steel.base} />
      <Ellipse cy={-28} rx={5} ry={1.8} fill={palette.walnut.base} />
      <Stroke
        d="M-3-22v21"
        stroke={palette.steel.shade}
        width={1}
        strokeDasharray="1.5 2.5"
      />
    </>
  );
}

/** Upright, 64 high. */
export function Toothbrush({ color = palette.blue }) {
  return (
    <>
      <Rect
        x={1}
        y={-63}
        width={10}
        height={15}
        rx={2}
        fill={palette.water.base}
      />
      <Stroke
        d="M3-59h7M3-55.5h7M3-52h7"
        stroke={palette.white.base}
        width={1.4}
      />
      <Stroke d="M0-62v24" stroke={color.base} width={4.5} />
      <ShadedRect
        x={-3.5}
        y={-42}
        width={7}
        height={42}
        rx={3.5}
        color={color}
      />
    </>
  );
}

/** Stands on its cap. */
export function Toothpaste({ color = palette.green }) {
  return (
    <>
      <ShadedRect x={-6} y={-8} width={12} height={8} rx={1.5} color={color} />
      <Path d="M-12-50h24l-3 38-4 4h-10l-4-4z" fill={palette.white.base} />
      <Path d="M7-50h5l-3 38l-4 4h-5l4-4z" fill={palette.white.shade} />
      <Path
        d="M-12-50h24l-.3 4l-23.4 0zM11.2-39.9l-1.4 17.4l-19.2 5.8l-1.3-16.6z"
        fill={color.base}
      />
      <Path
        d="M7-50h5l-.3 4l-5 0zM11.2-39.9l-1.4 17.4l-5.1 1.5l1.4-17.4z"
        fill={color.shade}
      />
    </>
  );
}

/** Upright, 58 high. */
export function Hairbrush({ color = palette.wood }) {
  return (
    <>
      <Stroke d="M0-4v-22" stroke={color.shade} width={7} />
      <Path d="M0-58c18 0 17 36 0 36s-18-36 0-36z" fill={color.base} />
      <Path
        d="M0-58c18 0 17 36 0 36c-.7 0-1.4-.1-2-.2c14.4-2.6 15.2-33.2 0-35.7c.6-.1 1.3-.2 2-.2z"
        fill={color.shade}
      />
      <Ellipse cx={-0.5} cy={-41} rx={8.5} ry={13} fill={palette.cream.base} />
      <Dots
        points="-4,-48 3,-48 -5,-41 -.5,-44 -.5,-38 4,-41 -4,-34 3,-34"
        fill={palette.walnut.shade}
        diameter={2.2}
      />
    </>
  );
}

/** Propped up, 96 by 80. */
export function SpreadTowel({ color = palette.violet }) {
  return (
    <>
      <Stroke
        d="M-50-74v70M50-74v70"
        stroke={color.shade}
        width={5}
        strokeDasharray="0.1 7.5"
      />
      <ShadedRect x={-48} y={-80} width={96} height={80} rx={4} color={color} />
      <Path
        d="M-41-80h4v80h-4zM37-80h4v80h-4z"
        fill={palette.cream.base}
        opacity={0.8}
      />
    </>
  );
}

/** Shows a low reading. */
export function Thermometer({ color = palette.blue }) {
  return (
    <>
      <Rect
        x={-7}
        y={-58}
        width={14}
        height={48}
        rx={7}
        fill={palette.white.base}
      />
      <Circle cy={-12} r={12} fill={palette.white.base} />
      <Stroke d="M0-12v-14" stroke={color.base} width={6} />
      <ShadedCircle cy={-12} r={8.5} color={color} />
      <Stroke
        d="M10-50h5M10-42h5M10-34h5"
        stroke={palette.steel.shade}
        width={1.8}
      />
    </>
  );
}

export function WarmThermometer() {
  return (
    <>
      <Thermometer color={palette.red} />
      <Stroke d="M0-26v-16" stroke={palette.red.base} width={6} />
    </>
  );
}
