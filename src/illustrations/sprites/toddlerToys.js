import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedCircle, ShadedRect, Stroke } from '../primitives';

/** Propped up. Its cups are centered at x = -36, 0, 36 and y = -20, -52. */
export function MuffinTin({ color = palette.steel }) {
  return (
    <>
      <ShadedRect
        x={-60}
        y={-72}
        width={120}
        height={72}
        rx={9}
        color={color}
      />
      <Dots
        points="-36,-52 0,-52 36,-52 -36,-20 0,-20 36,-20"
        fill={palette.charcoal.base}
        diameter={30}
        opacity={0.3}
      />
    </>
  );
}

/** The slot is at y = -54. */
export function SlottedCanister({ color = palette.green }) {
  return (
    <>
      <Path d="M-25-50h50v44c0 8-50 8-50 0z" fill={color.base} />
      <Path
        d="M14-50h11v44c0 4.6-16.5 6.5-30.5 5.9c10.4-.5 19.5-2.5 19.5-5.9z"
        fill={color.shade}
      />
      <Path
        d="M25-32.6v12c-16.7 4.2-33.3 4.2-50 0v-12c16.7 4.2 33.3 4.2 50 0z"
        fill={palette.cream.base}
      />
      <Path
        d="M25-32.6v12c-3.7 .9-7.3 1.6-11 2.1v-12c3.7-.5 7.3-1.2 11-2.1z"
        fill={palette.cream.shade}
      />
      <Path d="M-27-54h54v7c0 10-54 10-54 0z" fill={palette.wood.shade} />
      <Ellipse cy={-54} rx={27} ry={8} fill={palette.wood.base} />
      <Stroke d="M-17-54h34" stroke={palette.walnut.shade} width={3.5} />
    </>
  );
}

/** Stands on its edge. */
export function WideLid({ color = palette.red }) {
  return (
    <>
      <ShadedCircle cy={-15} r={15} color={color} />
      <Circle
        cy={-15}
        r={10.5}
        strokeWidth={1.4}
        fill="none"
        stroke={palette.cream.base}
        opacity={0.55}
      />
    </>
  );
}

export function ShapePuzzle() {
  return (
    <>
      <ShadedRect
        x={-64}
        y={-54}
        width={128}
        height={54}
        rx={6}
        color={palette.wood}
      />
      <ShadedCircle cx={-40} cy={-27} r={17} color={palette.red} />
      <ShadedRect
        x={-16}
        y={-43}
        width={32}
        height={32}
        rx={2}
        color={palette.blue}
      />
      <Path d="M40-44l18 33h-36z" fill={palette.walnut.base} />
      <Dots points="-40,-27 0,-27" fill={palette.cream.base} diameter={8} />
    </>
  );
}

export function TrianglePiece({ color = palette.green }) {
  return (
    <>
      <Path d="M0-33l18 33h-36z" fill={color.base} />
      <Path d="M0-33l18 33h-8l-14-25.7z" fill={color.shade} />
      <Circle cy={-12} r={4} fill={palette.cream.base} />
    </>
  );
}

/** `color` is the roof. */
export function ToyHouse({ color = palette.red }) {
  return (
    <>
      <Rect
        x={14}
        y={-76}
        width={9}
        height={20}
        rx={1}
        fill={palette.walnut.base}
      />
      <Path d="M-30 0v-44l30-26 30 26v44z" fill={palette.yellow.base} />
      <Path
        d="M-5.5-65.2l5.5-4.8l30 26v44h-11v-44z"
        fill={palette.yellow.shade}
      />
      <Stroke d="M-35-42l35-31 35 31" stroke={color.base} width={8} />
      <Path d="M-21 0v-20c0-11 17-11 17 0v20z" fill={palette.blue.base} />
      <Rect
        x={4}
        y={-28}
        width={16}
        height={16}
        rx={2}
        fill={palette.cream.base}
      />
      <Stroke d="M12-28v16M4-20h16" stroke={palette.yellow.shade} width={1.5} />
      <Circle cy={-47} r={6.5} fill={palette.cream.base} />
    </>
  );
}
