import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function RhythmSticks({ color = palette.red }) {
  return (
    <>
      <G transform="rotate(28 0 -32)">
        <ShadedRect
          x={-3.5}
          y={-72}
          width={7}
          height={75}
          rx={3.5}
          color={palette.wood}
        />
        <ShadedRect x={-3.5} y={-64} width={7} height={10} color={color} />
      </G>
      <G transform="rotate(-28 0 -32)">
        <ShadedRect
          x={-3.5}
          y={-72}
          width={7}
          height={75}
          rx={3.5}
          color={palette.wood}
        />
        <ShadedRect x={-3.5} y={-64} width={7} height={10} color={color} />
      </G>
    </>
  );
}

export function PaddedBeater({ color = palette.cream }) {
  return (
    <>
      <ShadedRect
        x={-2}
        y={-46}
        width={4}
        height={46}
        rx={2}
        color={palette.walnut}
      />
      <Circle cy={-52} r={9} fill={color.shade} />
      <Circle cx={-1.2} cy={-52.8} r={7.5} fill={color.base} />
    </>
  );
}

export function Chopstick({ color = palette.clay }) {
  return <Path d="M-2.2 0L-1-70h2L2.2 0z" fill={color.base} />;
}

export function Tambourine({ color = palette.red }) {
  return (
    <>
      <Circle cy={-28} r={26} fill={color.shade} />
      <Circle cx={-1} cy={-28} r={24.6} fill={color.base} />
      <Circle cx={-0.5} cy={-28} r={19} fill={palette.cream.base} />
      <Dots
        points="0,-53 22,-40.5 22,-15.5 0,-4.6 -22,-15.5 -22,-40.5"
        diameter={9.2}
        fill={palette.yellow.base}
      />
      <Dots
        points="0,-53 22,-40.5 22,-15.5 0,-4.6 -22,-15.5 -22,-40.5"
        diameter={2.4}
        fill={palette.walnut.base}
      />
    </>
  );
}

export function HandBell({ color = palette.yellow }) {
  return (
    <>
      <Path
        d="M-3-46c0-10-4-14-4-22 0-10 14-10 14 0 0 8-4 12-4 22z"
        fill={palette.walnut.base}
      />
      <Circle cy={-5} r={5} fill={palette.walnut.shade} />
      <Path
        d="M0-49c16 0 17 14 18 24q1 10 8 15h-52q7-5 8-15c1-10 2-24 18-24z"
        fill={color.base}
      />
      <Path
        d="M3-49c13 2 14 14 15 24q1 10 8 15H13C8-20 12-38 3-49z"
        fill={color.shade}
      />
      <Rect x={-28} y={-12} width={56} height={6} rx={3} fill={color.shade} />
      <Stroke d="M-11-27q0-12 6-15" stroke={palette.cream.base} width={2.4} />
    </>
  );
}

export function MusicNote({ color = palette.violet }) {
  return (
    <>
      <Ellipse cx={-4} cy={-4} rx={5.5} ry={4.2} fill={color.base} />
      <Stroke d="M.4-5v-18q2 6 8 7" stroke={color.base} width={2.4} />
    </>
  );
}

export function SoundWaves({ color = palette.violet }) {
  return (
    <Stroke
      d="M-6-17q4 5 0 10M0-21q7 9 0 18M6-25q10 13 0 26"
      stroke={color.base}
      width={2.4}
    />
  );
}

export function RolledSocks({ color = palette.red }) {
  return (
    <>
      <Circle cy={-11} r={11} fill={color.shade} />
      <Circle cx={-1} cy={-11.6} r={9.6} fill={color.base} />
      <Stroke
        d="M-9-15q9 6 18-1M-9-9q9 6 18-1"
        stroke={palette.cream.base}
        width={2}
      />
    </>
  );
}

export function TossArc({ color = palette.clay }) {
  return (
    <Stroke
      d="M-36 0C-30-50 18-62 36-22"
      stroke={color.base}
      width={2}
      strokeDasharray="1 6"
    />
  );
}

export function SoundBurst({ color = palette.violet }) {
  return (
    <Stroke d="M0-8v-13M-11-5l-6-11M11-5l6-11" stroke={color.base} width={3} />
  );
}
