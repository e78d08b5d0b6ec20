import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { ShadedRect, Stroke } from '../primitives';

export function Easel() {
  return (
    <>
      <Stroke
        d="M-25-2l17-92M25-2L8-94"
        stroke={palette.wood.shade}
        width={4.5}
      />
      <Panel
        x={-32}
        y={-85}
        width={64}
        height={54}
        rx={3}
        color={palette.cream}
      />
      <Circle cx={14} cy={-70} r={8} fill={palette.yellow.base} />
      <Stroke d="M-22-42c1-28 28-26 32-4" stroke={palette.red.base} width={6} />
      <Stroke
        d="M-13-41c2-14 12-13 14-2"
        stroke={palette.blue.base}
        width={5}
      />
      <Stroke d="M10-39h12" stroke={palette.green.base} width={4} />
      <Rect
        x={-37}
        y={-32}
        width={74}
        height={6}
        rx={3}
        fill={palette.wood.base}
      />
    </>
  );
}

export function TableEasel() {
  return (
    <>
      <Stroke
        d="M-24-2L-3-92M24-2L3-92"
        stroke={palette.wood.shade}
        width={4.5}
      />
      <Rect
        x={-46}
        y={-20}
        width={92}
        height={6}
        rx={3}
        fill={palette.wood.base}
      />
    </>
  );
}

export function PinchPot({ color = palette.clay }) {
  return (
    <>
      <Path d="M-34-42h68C38-16 22 0 0 0s-38-16-34-42z" fill={color.base} />
      <Path d="M20-42h14C38-16 22 0 0 0c16-8 23-24 20-42z" fill={color.shade} />
      <Path
        d="M-34-42c0-7 10-9 17-10q8-3 17-1 9-2 17 1c7 1 17 3 17 10C30-28-30-28-34-42z"
        fill={color.base}
      />
      <Ellipse cy={-43} rx={27} ry={6.5} fill={palette.walnut.shade} />
      <Stroke
        d="M-23-25q3 4 7 2M-8-21q4 4 8 0M-14-12q3 3 7 2M7-25q4 2 7-2"
        stroke={color.shade}
        width={2}
      />
    </>
  );
}

export function LeafRubbing({ color = palette.green }) {
  return (
    <>
      <Panel
        x={-35}
        y={-84}
        width={70}
        height={84}
        rx={2}
        color={palette.cream}
      />
      <Stroke
        d="M-25-66l16-9-17 22 36-22-36 36 48-33-48 47 49-33-48 46 48-31-32 32 32-18-14 18 14-5"
        stroke={color.base}
        width={6}
        opacity={0.35}
      />
      <Path d="M-1-74C22-58 22-30-1-18-24-30-24-58-1-74z" fill={color.base} />
      <Stroke
        d="M-1-68v48M-1-52l9-8M-1-52l-9-8M-1-40l13-10M-1-40l-13-10M-1-29l12-9M-1-29l-12-9"
        stroke={palette.cream.base}
        width={1.6}
      />
      <Stroke d="M-1-19v9" stroke={color.shade} width={2.4} />
    </>
  );
}

export function PearSketch() {
  return (
    <>
      <Panel
        x={-32}
        y={-82}
        width={64}
        height={82}
        rx={3}
        color={palette.cream}
      />
      <Stroke
        d="M-23-86v8M-12-86v8M-1-86v8M10-86v8M21-86v8"
        stroke={palette.steel.shade}
        width={2.2}
      />
      <Stroke
        d="M-13-24l12-16M-11-18L6-40M-4-16l13-17M4-17l7-9"
        stroke={palette.green.base}
        width={2.4}
        opacity={0.6}
      />
      <Stroke
        d="M-2-61c10 0 9 13 14 21 11 17 2 29-14 29s-25-12-14-29c5-8 4-21 14-21z"
        stroke={palette.green.shade}
        width={2.2}
      />
      <Stroke d="M-2-61q0-6 4-9" stroke={palette.walnut.base} width={2.2} />
    </>
  );
}

export function Dropper({ color = palette.blue }) {
  return (
    <>
      <Path d="M-4-46h8v24l-3 9h-2l-3-9z" fill={palette.white.base} />
      <Path d="M-2.5-36h5v14L0-14l-2.5-8z" fill={color.base} />
      <ShadedRect
        x={-6}
        y={-64}
        width={12}
        height={19}
        rx={6}
        color={palette.red}
      />
      <Rect
        x={-7.5}
        y={-48}
        width={15}
        height={4}
        rx={2}
        fill={palette.red.shade}
      />
      <Path d="M0-10c6 7 3 10 0 10s-6-3 0-10z" fill={color.base} />
    </>
  );
}
