import { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, Stroke } from '../primitives';

export function GrainHeap({ color = palette.cream }) {
  return (
    <>
      <Path d="M-20 0C-14-8-7-13 0-13S14-8 20 0z" fill={color.base} />
      <Dots
        points="-11,-3 -5,-7 -2,-2.5 2,-9 5,-4 11,-3"
        diameter={2.8}
        fill={color.shade}
      />
    </>
  );
}

export function Apple({ color = palette.red }) {
  return (
    <>
      <Stroke d="M0-32q0-7 3-10" stroke={palette.walnut.base} width={2.4} />
      <Path d="M2-37q4-9 14-6-4 9-14 6z" fill={palette.green.base} />
      <Path
        d="M0-33c12-7 21 1 20 13C19-8 12 2 4 0H-4c-8 2-15-8-16-20-1-12 8-20 20-13z"
        fill={color.base}
      />
      <Path
        d="M10-35c7 1 11 7 10 15C19-8 12 2 4 0c9-8 12-24 6-35z"
        fill={color.shade}
      />
    </>
  );
}

export function BittenApple({ color = palette.red }) {
  return (
    <>
      <Stroke d="M0-32q0-7 3-10" stroke={palette.walnut.base} width={2.4} />
      <Path
        d="M0-33c8-5 15-3 18 3-7 0-9 5-7 8-5 3-4 8 0 9 0 4 2 6 4 6C12-2 8 1 4 0H-4c-8 2-15-8-16-20-1-12 8-20 20-13z"
        fill={color.base}
      />
      <Path
        d="M18-30c-7 0-9 5-7 8-5 3-4 8 0 9 0 4 2 6 4 6C-2-4-3-33 18-30z"
        fill={palette.wood.base}
      />
    </>
  );
}

export function AppleCore({ color = palette.red }) {
  return (
    <>
      <Stroke d="M0-32q0-7 3-10" stroke={palette.walnut.base} width={2.4} />
      <Path
        d="M-12-28h24C3-22 3-12 12-6h-24c9-6 9-16 0-22z"
        fill={palette.wood.base}
      />
      <Path
        d="M0-33c7-4 13-3 16 3q-16 5-32 0c3-6 9-7 16-3zM-14-6q14-4 28 0Q10 1 4 0H-4q-6 1-10-6z"
        fill={color.base}
      />
      <Dots
        points="-1.5,-20 1.5,-15"
        diameter={2.6}
        fill={palette.walnut.shade}
      />
    </>
  );
}

export function Pear({ color = palette.green }) {
  return (
    <>
      <Stroke d="M0-48q0-6 4-9" stroke={palette.walnut.base} width={2.4} />
      <Path
        d="M0-50c10 0 9 13 14 21C25-12 16 0 0 0s-25-12-14-29c5-8 4-21 14-21z"
        fill={color.base}
      />
      <Path
        d="M3-49.6C10-47 9-37 14-29 25-12 16 0 0 0c18-10 6-28 3-49.6z"
        fill={color.shade}
      />
    </>
  );
}

export function CitrusHalf({ color = palette.orange }) {
  return (
    <>
      <Circle cy={-20} r={20} fill={color.shade} />
      <Circle cx={-1} cy={-20} r={16.8} fill={palette.cream.base} />
      <Circle cx={-1} cy={-20} r={14.8} fill={color.base} />
      <Stroke
        d="M-16-20h30M-1-35v30M-11.5-30.5l21 21M9.5-30.5l-21 21"
        stroke={palette.cream.base}
        width={1.4}
      />
    </>
  );
}

export function LemonWedge({ color = palette.yellow }) {
  return (
    <>
      <Path d="M-22-21h44C21 7-21 7-22-21z" fill={color.shade} />
      <Path d="M-19-21h38C17 2-17 2-19-21z" fill={palette.cream.base} />
      <Path d="M-17-21h34C15-1-15-1-17-21z" fill={color.base} />
      <Stroke
        d="M0-21v15M0-21l-11 11M0-21l11 11"
        stroke={palette.cream.base}
        width={1.3}
      />
    </>
  );
}

export function Cucumber({ color = palette.green }) {
  return (
    <>
      <Path d="M-36-24h62V0h-62a12 12 0 0 1 0-24z" fill={color.shade} />
      <Stroke d="M-38-17h60M-38-8h60" stroke={color.base} width={3} />
      <Ellipse cx={26} cy={-12} rx={7} ry={12} fill={color.base} />
      <Ellipse
        cx={26.5}
        cy={-12}
        rx={5}
        ry={9.6}
        fill={palette.cream.base}
        opacity={0.8}
      />
    </>
  );
}

export function CucumberSlice({ color = palette.green }) {
  return (
    <>
      <Circle cy={-12} r={12} fill={color.shade} />
      <Circle cy={-12} r={10} fill={palette.cream.base} opacity={0.82} />
      <Dots
        points="0,-17 4.5,-14 3,-8.5 -3,-8.5 -4.5,-14"
        diameter={2.4}
        fill={color.base}
      />
    </>
  );
}

export function PastaShell({ color = palette.yellow }) {
  return (
    <>
      <Path d="M-11-7C-6-17 6-17 11-7 6 2-6 2-11-7z" fill={color.base} />
      <Stroke
        d="M-5-12q-2 5 0 10M0-13.5v13M5-12q2 5 0 10"
        stroke={color.shade}
        width={1.2}
      />
    </>
  );
}

export function RiceHeap() {
  return (
    <>
      <Path d="M-20 0C-15-9-8-15 0-15S15-9 20 0z" fill={palette.cream.base} />
      <Stroke
        d="M-13-2l2-2M-7-8l2-2M-5-3l3 .5M0-12l2 1M1-6l2-2M7-8l2 2M5-2h3M12-4l2 2"
        stroke={palette.wood.shade}
        width={1.4}
      />
    </>
  );
}

export function RiceArc() {
  return (
    <Stroke
      d="M-26-2l1-2M-22-11l2-2M-18-5l2-2M-14-18l3-1M-10-12l3-1M-3-21h3M0-14h3M8-20l3 1M10-12l2 1M18-15l2 2M17-6l2 2M25-6l1 2"
      stroke={palette.wood.shade}
      width={2.6}
    />
  );
}

/** Fills a `ClearPitcher` that has the same placement. */
export function RiceFill() {
  return (
    <>
      <Path
        d="M-14.5-34q14-11 29 0L16-8q0 5-5 5h-22q-5 0-5-5z"
        fill={palette.cream.base}
      />
      <Stroke
        d="M-10-30l2-2M-2-34l3 .5M7-31l2 2M-11-22l2 2M-4-25l2-2M4-24l3 1M10-18l1-3M-6-16l3 1M2-15l2-2M-12-11l2-2M-4-8l2-1M5-8l2 1M10-11l2-2"
        stroke={palette.wood.shade}
        width={1.4}
      />
    </>
  );
}
