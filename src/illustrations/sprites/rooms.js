import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

/** `color` is the sky. Objects stand on the sill at y = -5. */
export function Window({ color = palette.water }) {
  return (
    <>
      <ShadedRect
        x={-33}
        y={-76}
        width={66}
        height={73}
        rx={3}
        color={palette.wood}
      />
      <Rect x={-28} y={-71} width={56} height={63} rx={1} fill={color.base} />
      <Stroke
        d="M-21-52h12M-16-55h3"
        stroke={palette.white.base}
        width={6}
        opacity={0.85}
      />
      <Path
        d="M-28-8v-11q14-10 28-2 14-10 28-5v18z"
        fill={palette.green.base}
      />
      <Stroke d="M0-72v65M-29-41h58" stroke={palette.wood.base} width={3} />
      <Rect
        x={-38}
        y={-5}
        width={76}
        height={5}
        rx={2.5}
        fill={palette.wood.shade}
      />
    </>
  );
}

export function Door({ color = palette.blue }) {
  return (
    <>
      <Rect
        x={-28}
        y={-94}
        width={56}
        height={94}
        rx={3}
        fill={palette.wood.base}
      />
      <ShadedRect x={-23} y={-89} width={46} height={89} rx={1} color={color} />
      <Rect x={-16} y={-36} width={24} height={27} rx={2} fill={color.shade} />
      <Path d="M-16-56v-13c0-17 28-17 28 0v13z" fill={palette.water.base} />
      <Stroke d="M-2-83v27M-16-68h28" stroke={color.base} width={2} />
      <Circle cx={16} cy={-44} r={3.2} fill={palette.yellow.base} />
    </>
  );
}

export function OpenDoor({ color = palette.green }) {
  return (
    <>
      <Rect
        x={-28}
        y={-94}
        width={56}
        height={94}
        rx={3}
        fill={palette.wood.base}
      />
      <Rect x={-23} y={-89} width={46} height={89} fill={palette.yellow.base} />
      <Rect
        x={-23}
        y={-89}
        width={46}
        height={76}
        fill={palette.cream.base}
        opacity={0.6}
      />
      <Path d="M-23-89l29 8v75l-29 6z" fill={color.base} />
      <Path
        d="M-23-89l29 8v75l-29 6v-.8l25-5.2v-75l-25-6.9z"
        fill={color.shade}
      />
      <Path
        d="M-17-79l14 3.5v23l-14-1zM-17-39l14-1v25l-14 2.5z"
        fill={color.shade}
      />
      <Circle cx={-1} cy={-46} r={2.6} fill={palette.yellow.base} />
    </>
  );
}

export function FramedPicture({ color = palette.walnut }) {
  return (
    <>
      <ShadedRect x={-23} y={-36} width={46} height={36} rx={2} color={color} />
      <Rect x={-19} y={-32} width={38} height={28} fill={palette.water.base} />
      <Circle cx={9} cy={-24} r={4.5} fill={palette.yellow.base} />
      <Path d="M-19-4v-7l11-13 15 20z" fill={palette.green.base} />
      <Path d="M-4-4l13-12 10 8v4z" fill={palette.green.shade} />
    </>
  );
}

export function LowMirror({ color = palette.wood }) {
  return (
    <>
      <Path d="M-52 0v-22c0-56 104-56 104 0v22z" fill={color.base} />
      <Path
        d="M-2.5-64c26.8-.9 54.5 13.1 54.5 42v22h-5v-22c0-27.1-24.4-41.1-49.5-42z"
        fill={color.shade}
      />
      <Path d="M-46-5v-17c0-48 92-48 92 0v17z" fill={palette.water.base} />
      <Path
        d="M-2.5-58c23.8-.9 48.5 11.1 48.5 36v17h-5v-17c0-23.1-21.4-35.1-43.5-36z"
        fill={palette.water.shade}
      />
      <Path
        d="M-20.7-54.5c4.3-1.5 8.9-2.6 13.5-3.1l-26.3 52.6h-12zM-2-58c1.3 0 2.7 0 4 0l-26.5 53h-4z"
        fill={palette.white.base}
        opacity={0.55}
      />
    </>
  );
}

/** `color` is the carpet. */
export function Staircase({ color = palette.red }) {
  return (
    <>
      <Stroke
        d="M-34-18v-30M-6-36v-30M22-54v-30M42-54v-42"
        stroke={palette.wood.shade}
        width={3}
      />
      <Stroke d="M-39-45l83-53" stroke={palette.walnut.base} width={4.5} />
      <Path d="M-48 0v-18h28v-18h28v-18h40v54z" fill={palette.wood.base} />
      <Path d="M38-54h10v54h-10z" fill={palette.wood.shade} />
      <Stroke d="M-48-3v-15h28v-18h28v-18h38" stroke={color.base} width={5} />
    </>
  );
}

export function PicketGate({ color = palette.cream }) {
  return (
    <>
      <Path d="M-30-38h60v5h-60zM-30-15h60v5h-60z" fill={palette.wood.shade} />
      <Path
        d="M-25-3v-41l5-6 5 6v41zM-11.7-3v-47l5-6 5 6v47zM1.7-3v-47l5-6 5 6v47zM15-3v-41l5-6 5 6v41z"
        fill={color.base}
      />
      <Path
        d="M-18-3v-44.6l3 3.6v41zM-4.7-3v-50.6l3 3.6v47zM8.7-3v-50.6l3 3.6v47zM22-3v-44.6l3 3.6v41z"
        fill={color.shade}
      />
      <ShadedRect
        x={-36}
        y={-56}
        width={8}
        height={56}
        rx={3}
        color={palette.wood}
      />
      <ShadedRect
        x={28}
        y={-56}
        width={8}
        height={56}
        rx={3}
        color={palette.wood}
      />
    </>
  );
}

/** `color` is the cabinet. */
export function Sink({ color = palette.blue }) {
  return (
    <>
      <Stroke
        d="M14-56v-22c0-13-18-13-18-2"
        stroke={palette.steel.shade}
        width={4.5}
      />
      <Stroke d="M-4-75v16" stroke={palette.water.shade} width={3.5} />
      <Stroke d="M15-68h8" stroke={palette.steel.shade} width={3} />
      <ShadedRect x={-29} y={-40} width={58} height={40} rx={2} color={color} />
      <Stroke d="M-3-36v33" stroke={color.shade} width={1.4} />
      <Dots points="-8,-24 2,-24" fill={palette.cream.base} diameter={3.5} />
      <Path
        d="M-26-60h52q-1 17-14 17h-24q-13 0-14-17z"
        fill={palette.white.base}
      />
      <Path
        d="M17-60h9c-.7 11.3-5.3 17-14 17h-9c8.7 0 13.3-5.7 14-17z"
        fill={palette.white.shade}
      />
      <Rect
        x={-33}
        y={-44}
        width={66}
        height={5}
        rx={2.5}
        fill={palette.wood.base}
      />
    </>
  );
}

export function SafetyGate({ color = palette.blue }) {
  return (
    <>
      <Stroke
        d="M-12-42v38M-4-42v38M4-42v38M12-42v38"
        stroke={color.base}
        width={3}
      />
      <Stroke d="M-21-3v-40h42v40z" stroke={color.shade} width={4.5} />
      <Rect
        x={13}
        y={-47}
        width={11}
        height={8}
        rx={2}
        fill={palette.yellow.base}
      />
    </>
  );
}
