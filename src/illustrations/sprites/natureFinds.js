import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function Stone({ color = palette.steel }) {
  return (
    <>
      <Path
        d="M-22-8c0-11 10-18 22-18S23-18 23-8C23-2 16 0 0 0s-22-2-22-8z"
        fill={color.base}
      />
      <Path
        d="M8-25c9 3 15 9 15 17C23-2 16 0 0 0c13-4 16-15 8-25z"
        fill={color.shade}
      />
    </>
  );
}

export function PineCone({ color = palette.walnut }) {
  const rows = [
    { y: -42, offsets: [0] },
    { y: -35, offsets: [-5, 5] },
    { y: -27, offsets: [-10, 0, 10] },
    { y: -19, offsets: [-14, -5, 5, 14] },
    { y: -11, offsets: [-11, 0, 11] },
    { y: -4, offsets: [-5, 5] },
  ];
  return (
    <>
      <Path
        d="M0-48C12-40 19-26 18-16 17-6 9 0 0 0s-17-6-18-16c-1-10 6-24 18-32z"
        fill={color.shade}
      />
      {rows.map(({ y, offsets }) => (
        <G key={y}>
          <Path
            d={offsets
              .map(x => `M${x - 5.5} ${y - 3}l5.5-4 5.5 4q-5.5 10-11 0z`)
              .join('')}
            fill={color.base}
          />
          <Stroke
            d={offsets.map(x => `M${x - 4} ${y - 4}l4-3 4 3`).join('')}
            stroke={palette.wood.base}
            width={1.4}
          />
        </G>
      ))}
    </>
  );
}

export function MapleLeaf({ color = palette.red }) {
  return (
    <>
      <Path
        d="M0-58l7 13 6-3-2 17 9-8 2 6 9-1-4 11 4 3-16 10 1 5L0-8l-16 3 1-5-16-10 4-3-4-11 9 1 2-6 9 8-2-17 6 3z"
        fill={color.base}
      />
      <Path
        d="M0-58l7 13 6-3-2 17 9-8 2 6 9-1-4 11 4 3-16 10 1 5L0-8z"
        fill={color.shade}
      />
      <Stroke
        d="M0-46v36M-19-27L0-13l19-14"
        stroke={palette.cream.base}
        width={1.1}
        opacity={0.6}
      />
      <Stroke d="M0-9v8" stroke={color.shade} width={2.4} />
    </>
  );
}

export function MintSprig({ color = palette.green }) {
  return (
    <>
      <Stroke d="M0-1v-24" stroke={color.shade} width={1.8} />
      <Path
        d="M0-8c-12 3-19-4-19-12C-9-22-2-17 0-8zM0-22c-9-6-7-16 0-21 7 5 9 15 0 21z"
        fill={color.base}
      />
      <Path d="M0-12c12 3 19-4 19-12C9-26 2-21 0-12z" fill={color.shade} />
    </>
  );
}

export function Snail({ color = palette.clay }) {
  return (
    <>
      <Stroke
        d="M-23-22l-4-10M-19-22l2-10"
        stroke={palette.yellow.shade}
        width={1.6}
      />
      <Dots points="-27,-33 -17,-33" diameter={3.8} fill={palette.clay.shade} />
      <Path
        d="M-27-18c0-9 12-9 12 0q0 9 10 10h20Q24-6 28 0h-42c-9 0-13-8-13-18z"
        fill={palette.yellow.base}
      />
      <Circle cx={4} cy={-21} r={17} fill={color.base} />
      <Stroke
        d="M4-21c3-3 7 1 3 5-6 4-13-3-9-10 6-9 19-4 18 7-1 8-6 12-12 13"
        stroke={palette.walnut.shade}
        width={2}
      />
    </>
  );
}

export function MagnifyingGlass({ color = palette.red }) {
  return (
    <>
      <ShadedRect
        x={-4}
        y={-30}
        width={8}
        height={30}
        rx={4}
        color={palette.walnut}
      />
      <Circle cy={-50} r={20} fill={palette.water.base} opacity={0.75} />
      <Circle cy={-50} r={21} fill="none" stroke={color.base} strokeWidth={5} />
      <Stroke d="M-13-52q1-10 11-12" stroke={palette.white.base} width={2.6} />
    </>
  );
}

export function Butterfly({ color = palette.orange }) {
  return (
    <>
      <Path
        d="M0-20C-6-38-24-42-23-28q0 9 10 11C-24-10-14 6 0-12z"
        fill={color.base}
      />
      <Path
        d="M0-20C6-38 24-42 23-28q0 9-10 11C24-10 14 6 0-12z"
        fill={color.shade}
      />
      <Dots
        points="-15,-29 15,-29 -10,-10 10,-10"
        diameter={5.2}
        fill={palette.cream.base}
      />
      <Stroke d="M0-26v17" stroke={palette.walnut.shade} width={3.4} />
      <Stroke
        d="M0-27l-4-9M0-27l4-9"
        stroke={palette.walnut.base}
        width={1.2}
      />
    </>
  );
}

export function Caterpillar({ color = palette.green }) {
  return (
    <>
      <Dots points="17,-5.5 3,-14 -10,-7" diameter={11} fill={color.shade} />
      <Dots points="10,-9 -4,-13" diameter={11} fill={color.base} />
      <Circle cx={-17} cy={-11} r={6.5} fill={palette.red.base} />
      <Stroke
        d="M-19-17l-2-5M-15-17l2-5"
        stroke={palette.charcoal.base}
        width={1}
      />
      <Circle cx={-19} cy={-12} r={1.1} fill={palette.charcoal.base} />
    </>
  );
}

export function Chrysalis({ color = palette.green }) {
  return (
    <>
      <Stroke
        d="M-16-35l32-3M0-36v5"
        stroke={palette.walnut.base}
        width={2.6}
      />
      <Path
        d="M0-33c9 3 10 13 7 21Q4-3 0 0q-4-3-7-12c-3-8-2-18 7-21z"
        fill={color.base}
      />
      <Path d="M0-33c9 3 10 13 7 21Q4-3 0 0q6-17 0-33z" fill={color.shade} />
      <Stroke d="M-7-22H7" stroke={palette.yellow.base} width={1.3} />
    </>
  );
}

export function LeafWithEggs({ color = palette.green }) {
  return (
    <>
      <Path d="M-19-3C-22-24-4-36 20-32 22-10 4 3-19-3z" fill={color.base} />
      <Path d="M-19-3L20-32C22-10 4 3-19-3z" fill={color.shade} />
      <Dots
        points="-4,-19 3,-22 2,-14"
        diameter={6}
        fill={palette.cream.base}
      />
    </>
  );
}

export function Seashell({ color = palette.pink }) {
  return (
    <>
      <Path d="M-10-10h20l3 10h-26z" fill={color.shade} />
      <Path
        d="M0-2L-26-22c-4-7 1-13 6-12 0-8 8-11 12-8 3-6 13-6 16 0 4-3 12 0 12 8 5-1 10 5 6 12z"
        fill={color.base}
      />
      <Stroke
        d="M-3-8l-16-24M-1-9l-7-31M1-9l7-31M3-8l16-24"
        stroke={color.shade}
        width={1.6}
      />
    </>
  );
}
