import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { ShadedRect, Stroke } from '../primitives';

export function Scissors({ color = palette.red }) {
  return (
    <>
      <Path d="M-5-26L11-66q5-4 6 3L4-24z" fill={palette.steel.shade} />
      <Path d="M5-26L-11-66q-5-4-6 3L-4-24z" fill={palette.steel.base} />
      <Stroke d="M-1-28l-5 8a8 9 0 1 0 2 3z" stroke={color.base} width={4.5} />
      <Stroke d="M1-28l5 8a8 9 0 1 1-2 3z" stroke={color.shade} width={4.5} />
      <Circle cy={-32} r={1.8} fill={palette.charcoal.base} />
    </>
  );
}

export function LinedStrip({ color = palette.yellow }) {
  return (
    <>
      <ShadedRect
        x={-11}
        y={-78}
        width={22}
        height={78}
        rx={1.5}
        color={color}
      />
      <Stroke
        d="M-1-73v68"
        stroke={palette.charcoal.base}
        width={1.8}
        strokeDasharray="5 5"
      />
    </>
  );
}

export function GluePot({ color = palette.blue }) {
  return (
    <>
      <Stroke d="M1-28l9-28" stroke={palette.walnut.base} width={3.4} />
      <ShadedRect
        x={-15}
        y={-30}
        width={30}
        height={30}
        rx={6}
        color={palette.white}
      />
      <ShadedRect x={-15} y={-21} width={30} height={13} color={color} />
      <Rect
        x={-13}
        y={-34}
        width={26}
        height={6}
        rx={2}
        fill={palette.white.shade}
      />
    </>
  );
}

export function Collage() {
  return (
    <>
      <Panel
        x={-38}
        y={-84}
        width={76}
        height={84}
        rx={2}
        color={palette.cream}
      />
      <Circle cx={19} cy={-67} r={10} fill={palette.yellow.base} />
      <Rect x={-27} y={-42} width={34} height={32} fill={palette.blue.base} />
      <Path d="M-33-41l23-26 23 27z" fill={palette.red.base} />
      <Rect x={-15} y={-28} width={11} height={18} fill={palette.orange.base} />
      <Rect x={19} y={-24} width={4} height={14} fill={palette.walnut.base} />
      <Path d="M21-50l11 28H10z" fill={palette.green.base} />
    </>
  );
}

export function PaperWeaving({ color = palette.blue }) {
  return (
    <>
      <Panel x={-42} y={-84} width={84} height={84} rx={3} color={color} />
      <Stroke
        d="M-31-78v72M-19-78v72M-7-78v72M5-78v72M17-78v72M29-78v72"
        stroke={color.shade}
        width={1.2}
      />
      <Path
        d="M-48-76h17v11h-17zM-19-76h12v11h-12zM5-76h12v11H5zM29-76h19v11H29zM-48-50h17v11h-17zM-19-50h12v11h-12zM5-50h12v11H5zM29-50h19v11H29z"
        fill={palette.yellow.base}
      />
      <Path
        d="M-31-63h12v11h-12zM-7-63H5v11H-7zM17-63h12v11H17z"
        fill={palette.cream.base}
      />
      <Path
        d="M-31-37h12v11h-12zM-7-37C20-38 38-30 60-16l-6 9C34-20 18-27-7-26z"
        fill={palette.pink.base}
      />
    </>
  );
}

export function PaperStrip({ color = palette.yellow }) {
  return (
    <ShadedRect x={-5} y={-70} width={10} height={70} rx={1} color={color} />
  );
}
