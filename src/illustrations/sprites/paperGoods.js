import { Circle, G, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { ShadedRect, Stroke } from '../primitives';
import { Heart } from './symbols';

export function PhotoAlbum({ color = palette.clay }) {
  return (
    <>
      <Rect x={-28} y={-62} width={60} height={62} rx={4} fill={color.shade} />
      <Rect
        x={-24}
        y={-60}
        width={54}
        height={58}
        rx={1}
        fill={palette.cream.base}
      />
      <Rect x={-32} y={-62} width={59} height={62} rx={4} fill={color.base} />
      <Stroke
        d="M-34-50h8M-34-31h8M-34-12h8"
        stroke={palette.yellow.base}
        width={3.5}
      />
      <Rect
        x={-19}
        y={-53}
        width={38}
        height={44}
        rx={2}
        fill={palette.cream.base}
      />
      <Rect x={-15} y={-49} width={30} height={28} fill={palette.water.base} />
      <G transform="translate(0 -25) scale(0.75)">
        <Heart color={palette.red} />
      </G>
      <Stroke d="M-9-15h18" stroke={palette.steel.shade} width={1.8} />
    </>
  );
}

export function Notebook({ color = palette.green }) {
  return (
    <>
      <ShadedRect x={-24} y={-62} width={48} height={62} rx={4} color={color} />
      <Stroke
        d="M-27-53h7M-27-42h7M-27-31h7M-27-20h7M-27-9h7"
        stroke={palette.walnut.shade}
        width={2.4}
      />
      <Rect
        x={-13}
        y={-49}
        width={28}
        height={18}
        rx={2.5}
        fill={palette.cream.base}
      />
      <Stroke d="M-8-43h18M-8-37h12" stroke={palette.steel.shade} width={1.6} />
    </>
  );
}

export function Checklist({ color = palette.walnut }) {
  return (
    <>
      <ShadedRect x={-24} y={-64} width={48} height={64} rx={4} color={color} />
      <Rect
        x={-20}
        y={-58}
        width={40}
        height={54}
        rx={1.5}
        fill={palette.cream.base}
      />
      <ShadedRect
        x={-10}
        y={-67}
        width={20}
        height={10}
        rx={3}
        color={palette.steel}
      />
      <Stroke
        d="M-15-45l3 3 5-6M-15-31l3 3 5-6"
        stroke={palette.green.shade}
        width={2.4}
      />
      <Circle
        cx={-11}
        cy={-16}
        r={3.2}
        strokeWidth={1.6}
        fill="none"
        stroke={palette.steel.shade}
      />
      <Stroke
        d="M-2-44h16M-2-30h16M-2-16h12"
        stroke={palette.steel.shade}
        width={2.2}
      />
    </>
  );
}
