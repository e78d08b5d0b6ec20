import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function Bus({ color = palette.yellow }) {
  return (
    <>
      <ShadedRect x={-17} y={-24} width={34} height={20} rx={4} color={color} />
      <Path
        d="M-14-21h7v7h-7zM-5-21h7v7h-7zM4-21h10v7h-10z"
        fill={palette.cream.base}
      />
      <Dots points="-9,-4.5 9,-4.5" fill={palette.charcoal.base} diameter={9} />
      <Dots points="-9,-4.5 9,-4.5" fill={palette.steel.base} diameter={3.5} />
    </>
  );
}

export function Tractor({ color = palette.green }) {
  return (
    <>
      <Stroke d="M10-16v-8" stroke={palette.charcoal.base} width={2} />
      <Path d="M-12-28h15l2 11h11v11h-28z" fill={color.base} />
      <Path d="M-1-28h4l2 11h-4zM12-17h4v11h-4z" fill={color.shade} />
      <Rect
        x={-8}
        y={-25}
        width={8}
        height={7}
        rx={1}
        fill={palette.cream.base}
      />
      <Circle cx={-8} cy={-8.5} r={8.5} fill={palette.charcoal.base} />
      <Circle cx={11} cy={-5} r={5} fill={palette.charcoal.base} />
      <Circle cx={-8} cy={-8.5} r={4} fill={palette.yellow.base} />
      <Circle cx={11} cy={-5} r={2.2} fill={palette.yellow.base} />
    </>
  );
}

export function Bicycle({ color = palette.red }) {
  return (
    <>
      <Circle
        cx={-10}
        cy={-8}
        r={7}
        strokeWidth={1.8}
        fill="none"
        stroke={palette.charcoal.base}
      />
      <Circle
        cx={10}
        cy={-8}
        r={7}
        strokeWidth={1.8}
        fill="none"
        stroke={palette.charcoal.base}
      />
      <Stroke
        d="M-10-8l5-10h11l-7 10zM-1-8l-5-13M10-8l-5-16"
        stroke={color.base}
        width={2}
      />
      <Stroke d="M-9-22h6M3-24h6" stroke={palette.charcoal.base} width={2.2} />
    </>
  );
}
