import { Ellipse, Path, Rect } from 'react-native-svg';
import { Dots, ShadedRect, Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';

// SpriteGroup with their origin at the bottom center.

const { blue, charcoal, cream, green, red, walnut, water, yellow } = palette;

export function Ferry() {
  return (
    <>
      <ShadedRect x={-6} y={-44} width={11} height={14} rx={1.5} color={red} />
      <ShadedRect
        x={-21}
        y={-32}
        width={38}
        height={17}
        rx={3}
        color={palette.steel}
      />
      <Dots points="-13,-24 -3,-24 7,-24" fill={cream.base} diameter={6} />
      <Path d="M-31-17h64L23 0h-49z" fill={charcoal.base} />
      <Path d="M-27.5-5H26L23 0h-49z" fill={red.base} />
    </>
  );
}

export function Submarine() {
  return (
    <>
      <Stroke d="M2-32v-9h7" stroke={charcoal.base} width={3} />
      <Path d="M-22-13l-10-10v20z" fill={red.base} />
      <ShadedRect x={-8} y={-34} width={19} height={12} rx={3} color={yellow} />
      <Ellipse cx={3} cy={-13} rx={29} ry={13} fill={yellow.base} />
      <Dots points="-10,-13 3,-13 16,-13" fill={blue.shade} diameter={10} />
      <Dots points="-10,-13 3,-13 16,-13" fill={water.base} diameter={6.5} />
    </>
  );
}

export function Canoe() {
  return (
    <>
      <Path
        d="M-33-25Q0-13 33-25Q32-4 18-4h-36Q-32-4-33-25z"
        fill={green.base}
      />
      <Stroke d="M-33-25Q0-13 33-25" stroke={green.shade} width={3} />
      <Stroke d="M12-38L-5-10" stroke={walnut.base} width={3} />
      <Stroke d="M-4-12l-5 8" stroke={walnut.base} width={8} />
    </>
  );
}

export function Airplane() {
  return (
    <>
      <Path d="M10-24L-4-39h-8l6 15zM-20-24l-8-13h-6l3 17z" fill={red.shade} />
      <Path
        d="M-32-25h50q13 1 16 9q-2 5-12 5h-34q-14-2-20-14z"
        fill={blue.base}
      />
      <Dots
        points="-12,-20.5 -4,-20.5 4,-20.5 12,-20.5"
        fill={cream.base}
        diameter={4}
      />
      <Path d="M21-23q6 1 9 5h-9z" fill={water.base} />
      <Path d="M11-16L-7 0h-9l10-16z" fill={red.base} />
    </>
  );
}

export function Helicopter() {
  return (
    <>
      <Stroke
        d="M-18-40h52M8-40v8M0-9v8M16-9v8M-8-1h31l4-3"
        stroke={charcoal.base}
        width={2.6}
      />
      <Path d="M-4-28h-26v5l26 10z" fill={red.shade} />
      <Stroke d="M-33-32l7 13" stroke={charcoal.base} width={2.6} />
      <Ellipse cx={9} cy={-21} rx={19} ry={13} fill={red.base} />
      <Path d="M11-31q13 1 14 11H11z" fill={water.base} />
    </>
  );
}

export function HotAirBalloon() {
  return (
    <>
      <Stroke d="M-6-15l2 8M6-15l-2 8" stroke={walnut.shade} width={1.3} />
      <Path
        d="M-6-14C-28-32-20-52 0-52S28-32 6-14z"
        fill={palette.violet.base}
      />
      <Path d="M-3-14C-13-32-9-52 0-52S13-32 3-14z" fill={yellow.base} />
      <ShadedRect x={-6} y={-8} width={12} height={8} rx={2} color={walnut} />
    </>
  );
}

export function Blimp() {
  return (
    <>
      <Path d="M-18-28l-14-9l3 16l-3 16l14-9z" fill={red.base} />
      <Rect x={-6} y={-10} width={20} height={10} rx={4} fill={charcoal.base} />
      <Dots points="-1,-3.5 4,-3.5 9,-3.5" fill={water.base} diameter={3} />
      <Ellipse cx={3} cy={-21} rx={30} ry={14.5} fill={palette.orange.base} />
      <Ellipse cx={3} cy={-21} rx={30} ry={5.5} fill={yellow.base} />
    </>
  );
}
