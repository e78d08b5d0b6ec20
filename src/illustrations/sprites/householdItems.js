import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedCircle, ShadedRect, Stroke } from '../primitives';

export function TableMirror({ color = palette.wood }) {
  return (
    <>
      <Stroke d="M0-4v-12" stroke={color.shade} width={4} />
      <Rect x={-14} y={-5} width={28} height={5} rx={2.5} fill={color.shade} />
      <ShadedCircle cy={-40} r={26} color={color} />
      <Circle cy={-40} r={21} fill={palette.water.base} />
      <Stroke
        d="M-13-40l13-13M-8-33l8-8"
        stroke={palette.white.base}
        width={3.5}
        opacity={0.75}
      />
    </>
  );
}

export function WallClock({ color = palette.red }) {
  return (
    <>
      <ShadedCircle cy={-24} r={24} color={color} />
      <Circle cy={-24} r={19} fill={palette.cream.base} />
      <Dots
        points="0,-39 15,-24 0,-9 -15,-24"
        fill={palette.steel.shade}
        diameter={2.6}
      />
      <Stroke d="M0-36v12l-8 5" stroke={palette.charcoal.base} width={2.6} />
    </>
  );
}

/** `color` is the sand. */
export function Hourglass({ color = palette.orange }) {
  return (
    <>
      <Path
        d="M-14-48h28c0 14-5 18-11 23 6 5 11 9 11 22h-28c0-13 5-17 11-22-6-5-11-9-11-23z"
        fill={palette.water.base}
        opacity={0.7}
      />
      <Path
        d="M-10-38h20q-3 7-9 12v12q9 3 11 10h-24q2-7 11-10v-12q-6-5-9-12z"
        fill={color.base}
      />
      <Path
        d="M6-38h4c-2 4.7-5 8.7-9 12v12c6 2 9.7 5.3 11 10h-4c-1.3-4.4-4.6-7.6-10-9.6c.3-.1 .7-.2 1-.4v-12c-.3-.3-.7-.6-1-.9c3.5-3.2 6.2-6.9 8-11.1z"
        fill={color.shade}
      />
      <Stroke
        d="M-16-49h32M-16-2.5h32"
        stroke={palette.walnut.base}
        width={5}
      />
    </>
  );
}

/** Its screen is off. */
export function Tablet({ color = palette.steel }) {
  return (
    <>
      <Stroke d="M-18-8l-4 6M18-8l4 6" stroke={palette.walnut.base} width={4} />
      <ShadedRect x={-40} y={-62} width={80} height={56} rx={7} color={color} />
      <Rect
        x={-35}
        y={-57}
        width={70}
        height={46}
        rx={3}
        fill={palette.charcoal.base}
      />
      <Stroke
        d="M-7-41c-12 11 0 19 7 19s19-8 7-19M0-46v12"
        stroke={palette.cream.base}
        width={3}
      />
    </>
  );
}

/** The hooks are at x = -34, 0 and 34. */
export function HookRail({ color = palette.wood }) {
  return (
    <>
      <ShadedRect
        x={-54}
        y={-12}
        width={108}
        height={12}
        rx={4}
        color={color}
      />
      <Dots
        points="-34,-6 0,-6 34,-6"
        fill={palette.walnut.shade}
        diameter={7}
      />
    </>
  );
}

export function HeightChart({ color = palette.yellow }) {
  return (
    <>
      <ShadedRect x={-12} y={-96} width={24} height={96} rx={3} color={color} />
      <Stroke
        d="M-11-86h11M-11-76h6M-11-66h11M-11-56h6M-11-46h11M-11-36h6M-11-26h11M-11-16h6"
        stroke={palette.walnut.shade}
        width={1.6}
      />
      <Path d="M5-66l7-5h10v10h-10z" fill={palette.red.base} />
      <Path d="M5-40l7-5h10v10h-10z" fill={palette.blue.base} />
    </>
  );
}

export function DeskCalendar({ color = palette.red }) {
  return (
    <>
      <Path d="M26-56l12 56h-24z" fill={palette.wood.shade} />
      <Rect
        x={-34}
        y={-58}
        width={64}
        height={58}
        rx={4}
        fill={palette.cream.shade}
      />
      <Rect
        x={-33}
        y={-57}
        width={61}
        height={55.5}
        rx={3}
        fill={palette.cream.base}
      />
      <Path d="M-34-43v-11q0-4 4-4h56q4 0 4 4v11z" fill={color.base} />
      <Stroke d="M-19-62v9M15-62v9" stroke={palette.walnut.shade} width={3} />
      <Dots
        points="-23,-33 -9,-33 5,-33 19,-33 -23,-22 -9,-22 19,-22 -23,-11 -9,-11 5,-11"
        fill={palette.steel.base}
        diameter={6}
      />
      <Circle cx={5} cy={-22} r={5} fill={color.base} />
    </>
  );
}

export function Padlock({ color = palette.yellow }) {
  return (
    <>
      <Stroke
        d="M-14-38v-10c0-21 28-21 28 0v10"
        stroke={palette.steel.shade}
        width={7}
      />
      <ShadedRect x={-25} y={-40} width={50} height={40} rx={7} color={color} />
      <Circle cx={-1} cy={-24} r={5.5} fill={palette.walnut.shade} />
      <Stroke d="M-1-22v10" stroke={palette.walnut.shade} width={4.5} />
    </>
  );
}

export function GiftBox({ color = palette.blue }) {
  return (
    <>
      <ShadedRect x={-18} y={-28} width={36} height={28} rx={2} color={color} />
      <ShadedRect x={-21} y={-36} width={42} height={9} rx={2} color={color} />
      <Rect x={-4} y={-36} width={7} height={36} fill={palette.yellow.base} />
      <Stroke
        d="M0-37c-20-2-12-19 0 0 12-19 20-2 0 0"
        stroke={palette.yellow.base}
        width={3.4}
      />
    </>
  );
}

export function Suitcase({ color = palette.clay }) {
  return (
    <>
      <Stroke d="M-9-38v-7h18v7" stroke={palette.walnut.shade} width={3.5} />
      <ShadedRect x={-28} y={-38} width={56} height={38} rx={6} color={color} />
      <Path d="M-18-38h5v38h-5zM12-38h5v38h-5z" fill={palette.walnut.shade} />
      <Circle cx={-1} cy={-19} r={6} fill={palette.cream.base} />
    </>
  );
}

export function PaperPlane({ color = palette.blue }) {
  return (
    <>
      <Path d="M-22-16l46-18-14 32-13-7-7 9-2-12z" fill={color.base} />
      <Path d="M-12-12l36-22-27 25-7 9z" fill={color.shade} />
    </>
  );
}

/** Runs right from the origin. */
export function UnpluggedCord({ color = palette.steel }) {
  return (
    <>
      <Stroke
        d="M0-2h12c14 0 12-16 4-14s-2 14 14 9h6"
        stroke={color.shade}
        width={2.4}
      />
      <Stroke d="M47-10h7M47-4h7" stroke={palette.yellow.shade} width={2.4} />
      <ShadedRect x={34} y={-14} width={14} height={14} rx={4} color={color} />
    </>
  );
}

export function Bandage({ color = palette.wood }) {
  return (
    <>
      <Rect x={-17} y={-12} width={34} height={12} rx={6} fill={color.base} />
      <Rect
        x={-6}
        y={-10}
        width={12}
        height={8}
        rx={1.5}
        fill={palette.cream.base}
      />
      <Dots
        points="-12,-8 -12,-4 12,-8 12,-4"
        fill={color.shade}
        diameter={1.6}
      />
    </>
  );
}
