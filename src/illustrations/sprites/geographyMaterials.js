import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { Dots, Stroke } from '../primitives';

export function IslandModel() {
  return (
    <>
      <Path d="M-36-24h72L32-8C24 3-24 3-32-8z" fill={palette.steel.base} />
      <Ellipse cy={-24} rx={36} ry={17} fill={palette.cream.base} />
      <Ellipse cy={-24} rx={32} ry={13.5} fill={palette.blue.base} />
      <Path
        d="M-18-23C-14-34-8-42 0-42s14 8 18 19c-6 8-30 8-36 0z"
        fill={palette.clay.base}
      />
      <Path
        d="M3-41.6C10-40 15-32 18-23q-3 4-11 5.5Q10-30 3-41.6z"
        fill={palette.clay.shade}
      />
      <Stroke d="M-1-40q-2-12 2-22" stroke={palette.walnut.base} width={2.6} />
      <Path
        d="M1-62c-7-9-17-6-20 3q10-5 20-3c-8 1-13 7-12 13zM1-62c0-10 8-14 15-11z"
        fill={palette.green.base}
      />
      <Path
        d="M1-62c9-7 18-2 20 6q-10-6-20-6c7 2 11 8 10 13z"
        fill={palette.green.shade}
      />
    </>
  );
}

export function LakeModel() {
  return (
    <>
      <Path d="M-36-24h72L32-8C24 3-24 3-32-8z" fill={palette.steel.base} />
      <Ellipse cy={-24} rx={36} ry={17} fill={palette.cream.base} />
      <Ellipse cy={-24} rx={32} ry={13.5} fill={palette.clay.base} />
      <Path
        d="M-20-24c0-8 13-9 20-7s20-1 20 7c0 7-12 8-20 7s-20 1-20-7z"
        fill={palette.blue.base}
      />
      <Stroke d="M-11-25h8M3-22h8" stroke={palette.water.base} width={1.4} />
    </>
  );
}

export function Globe() {
  return (
    <>
      <Stroke
        d="M17-82C50-62 38-14-2-16q-9 0-16-4M0-15v10"
        stroke={palette.walnut.base}
        width={3.4}
      />
      <Path d="M-20 0c0-10 40-10 40 0z" fill={palette.walnut.base} />
      <Circle cy={-52} r={30} fill={palette.blue.shade} />
      <Path
        d="M12-79.5A30 30 0 1 0-8-23C18-26 29-58 12-79.5z"
        fill={palette.blue.base}
      />
      <Path
        d="M-24-68q8-11 19-10l2 7-7 6-2 8-6-2z"
        fill={palette.orange.base}
      />
      <Path d="M-14-55l11 2 4 7-7 9-3 9-4-13-4-7z" fill={palette.pink.base} />
      <Path d="M6-75l10-1 7 7-8 4-9-2z" fill={palette.red.base} />
      <Path
        d="M7-62l12-1 8 9-4 9-6 10-4-6-1-9-7-4z"
        fill={palette.green.base}
      />
    </>
  );
}

export function ContinentMap() {
  return (
    <>
      <Panel
        x={-52}
        y={-70}
        width={104}
        height={70}
        rx={5}
        color={palette.wood}
      />
      <Rect
        x={-47}
        y={-65}
        width={92}
        height={60}
        rx={3}
        fill={palette.water.base}
      />
      <Path
        d="M-43-56l12-5 16 1-2 8-7 5-3 8-6-4-3-8z"
        fill={palette.orange.base}
      />
      <Path
        d="M-27-38l9 1 6 6-6 9-4 9-3-2-1-12-4-5z"
        fill={palette.pink.base}
      />
      <Path d="M-5-52l5-8 10 1-1 10-12 2z" fill={palette.red.base} />
      <Path
        d="M12-60l17-1 12 5-5 8-2 9-7-2-4 6-4-9-8-4z"
        fill={palette.yellow.base}
      />
      <Path
        d="M-7-43l12-2 8 7 3 4-6 7-4 9-5-3-1-11-8-4z"
        fill={palette.green.base}
      />
      <Path d="M25-26l9-4 6 6-3 7-12-2z" fill={palette.walnut.base} />
      <Path d="M-22-5q4-6 14-5h22q9 0 12 5z" fill={palette.white.base} />
    </>
  );
}

export function MoonDiary() {
  return (
    <>
      <Rect
        x={-62}
        y={-76}
        width={124}
        height={76}
        rx={5}
        fill={palette.violet.shade}
      />
      <Rect
        x={-58}
        y={-73}
        width={57}
        height={69}
        rx={3}
        fill={palette.charcoal.base}
      />
      <Rect
        x={1}
        y={-73}
        width={57}
        height={69}
        rx={3}
        fill={palette.charcoal.shade}
      />
      <Stroke
        d="M-4-64h8M-4-51h8M-4-38h8M-4-25h8M-4-12h8"
        stroke={palette.steel.base}
        width={2}
      />
      <Path
        d="M-33-62a22 22 0 1 1-18 36c19 2 30-19 18-36z"
        fill={palette.yellow.base}
      />
      <Path
        d="M15-65a10 10 0 0 1 0 20q9-10 0-20zM40-65a10 10 0 0 1 0 20zM19-34a10 10 0 0 1 0 20c-8-4-8-16 0-20z"
        fill={palette.cream.base}
      />
      <Circle cx={43} cy={-24} r={10} fill={palette.cream.base} />
      <Dots
        points="-50,-62 -44,-48 -13,-65 -12,-13 -50,-12"
        diameter={2.2}
        fill={palette.cream.base}
      />
    </>
  );
}
