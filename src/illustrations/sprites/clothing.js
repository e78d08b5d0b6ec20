import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedCircle, ShadedRect, Stroke } from '../primitives';

export function TShirt({ color = palette.red }) {
  return (
    <>
      <Path
        d="M-9-48q9 8 18 0l11 3 13 14-10 8-5-5v28h-36v-28l-5 5-10-8 13-14z"
        fill={color.base}
      />
      <Path
        d="M-9-48c1.8 1.6 3.7 2.8 5.5 3.4c-3.6 1.2-7.1 .6-10.7-2zM7.2-46.6c.6-.4 1.2-.9 1.8-1.4l11 3l13 14l-10 8l-3.1-3.1l6.1-4.9l-13-14zM18-24.6v24.6h-7v-28l5 5zM-25-24.6l-1.9-1.5l1.9-1.9z"
        fill={color.shade}
      />
      <Path
        d="M18-27v4h-36v-4zM18-18v4h-36v-4zM18-9v4h-36v-4z"
        fill={palette.cream.base}
        opacity={0.85}
      />
      <Stroke d="M-9-47q9 9 18 0" stroke={palette.cream.base} width={2.5} />
    </>
  );
}

export function Pants({ color = palette.blue }) {
  return (
    <>
      <Path d="M-19-56h38l6 56h-20l-5-34-5 34h-20z" fill={color.base} />
      <Path d="M13-56h6l6 56h-6zM-3-13.6l-2 13.6h-6l5-34z" fill={color.shade} />
      <ShadedRect
        x={-20}
        y={-61}
        width={40}
        height={8}
        rx={3}
        color={palette.yellow}
      />
      <Stroke
        d="M-14-59v4M-8-59v4M-2-59v4M4-59v4"
        stroke={palette.yellow.shade}
        width={1.2}
      />
      <Path
        d="M24.3-7l.8 7h-20l-1-7zM-4-7l-1 7h-20l.8-7z"
        fill={palette.water.base}
      />
      <Path
        d="M24.3-7l.8 7h-6l-.7-7zM-4-7l-1 7h-6l1-7z"
        fill={palette.water.shade}
      />
      <Stroke
        d="M-18-42q8-1 8-9M18-42q-8-1-8-9"
        stroke={palette.cream.base}
        width={1.3}
      />
    </>
  );
}

export function Underwear({ color = palette.yellow }) {
  return (
    <>
      <Path
        d="M-20-26h40l1 11q-13 2-15 15h-12q-2-13-15-15z"
        fill={color.base}
      />
      <Path
        d="M14-26h6l1 11c-8.7 1.3-13.7 6.3-15 15h-6c1.3-8.7 6.3-13.7 15-15z"
        fill={color.shade}
      />
      <Path d="M-20-26h40l.4 4h-40.7z" fill={palette.red.base} />
      <Path d="M14-26h6l.4 4h-6z" fill={palette.red.shade} />
      <Dots
        points="-10,-17 0,-16 10,-17 0,-7"
        fill={palette.cream.base}
        diameter={3}
      />
    </>
  );
}

export function Coat({ color = palette.red }) {
  return (
    <>
      <Path d="M-15-54c-4-26 34-26 30 0z" fill={color.base} />
      <Path
        d="M-3-73.2c9.3-1.7 20.2 4.7 18 19.2h-6c1.8-11.5-4.6-17.9-12-19.2z"
        fill={color.shade}
      />
      <Ellipse cy={-59} rx={9} ry={8} fill={palette.cream.shade} />
      <Path
        d="M-14-56l14 5 14-5q8 2 11 9l12 28-10 4-7-16 3 31h-46l3-31-7 16-10-4 12-28q3-7 11-9z"
        fill={color.base}
      />
      <Path
        d="M-14-56l11 3.9l-3 1.1l-11.1-4c1-.4 2-.8 3.1-1zM11.1-55l2.9-1c5.3 1.3 9 4.3 11 9l12 28l-10 4l-.9-2l4.9-2l-12-28c-1.6-3.7-4.2-6.4-7.9-8zM21.5-15.2l1.5 15.2h-6l-3-31l7 16zM-27.5-15.2l-4.6-1.8l6.1-14z"
        fill={color.shade}
      />
      <Stroke d="M0-50v49" stroke={color.shade} width={1.6} />
      <Stroke
        d="M-3-42h6M-3-32h6M-3-22h6"
        stroke={palette.cream.base}
        width={2.6}
      />
      <Stroke d="M-16-13h8M8-13h8" stroke={color.shade} width={3} />
    </>
  );
}

export function KnittedHat({ color = palette.red }) {
  return (
    <>
      <ShadedCircle cy={-46} r={7.5} color={palette.yellow} />
      <Path d="M-23-10c-2-42 48-42 46 0z" fill={color.base} />
      <Path
        d="M-4.5-41c13.3-3 28.6 7.4 27.5 31h-9c.9-18.4-8.2-28.7-18.5-31z"
        fill={color.shade}
      />
      <Stroke
        d="M-17-20l5.7-6 5.7 6 5.6-6 5.6 6 5.7-6 5.7 6"
        stroke={palette.cream.base}
        width={2}
      />
      <Rect x={-25} y={-13} width={50} height={13} rx={4} fill={color.shade} />
      <Stroke
        d="M-18-10v7M-12-10v7M-6-10v7M0-10v7M6-10v7M12-10v7M18-10v7"
        stroke={color.base}
        width={1.6}
      />
    </>
  );
}

export function SunHat({ color = palette.yellow }) {
  return (
    <>
      <Ellipse cy={-7} rx={30} ry={7} fill={color.shade} />
      <Path d="M-17-9c-2-28 36-28 34 0q-17 6-34 0z" fill={color.base} />
      <Path
        d="M-3.5-29.6c10-2.1 21.6 4.8 20.5 20.6c-6.8 2.4-13.7 3.4-20.5 2.9c4.5-.3 9-1.3 13.5-2.9c.9-12.2-5.8-19.1-13.5-20.6z"
        fill={color.shade}
      />
      <Path
        d="M-17-9c-.2-2.2-.1-4.2 .2-6.1c11.2 2.8 22.4 2.8 33.5 0c.3 1.9 .4 3.9 .2 6.1c-11.3 4-22.7 4-34 0z"
        fill={palette.red.base}
      />
      <Path
        d="M16.8-15.1c.3 1.9 .4 3.9 .2 6.1c-6.8 2.4-13.7 3.4-20.5 2.9c4.5-.3 9-1.3 13.5-2.9c.1-1.7 .1-3.3-.1-4.7c2.3-.3 4.5-.8 6.8-1.4z"
        fill={palette.red.shade}
      />
    </>
  );
}

export function Mitten({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M-10-8c-6-16-4-32 7-32 8 0 11 7 11 16 8-9 15-1 8 7l-7 9z"
        fill={color.base}
      />
      <Path
        d="M-4.9-39.8c.6-.1 1.2-.2 1.9-.2c7 0 10.2 5.4 10.9 12.8c-1.2 .6-2.5 1.7-3.9 3.2c0-8.2-2.5-14.7-8.9-15.8zM12.7-27.5c5.6-2.2 8.9 4.2 3.3 10.5l-7 9h-4l7-9c4-4.6 3.4-9.2 .7-10.5z"
        fill={color.shade}
      />
      <ShadedRect
        x={-12}
        y={-10}
        width={23}
        height={10}
        rx={3}
        color={palette.cream}
      />
      <Dots
        points="-7,-23 -2,-27 3,-23 -2,-19"
        fill={palette.cream.base}
        diameter={2.6}
      />
    </>
  );
}

export function Backpack({ color = palette.green }) {
  return (
    <>
      <Stroke d="M-7-52c0-11 14-11 14 0" stroke={color.shade} width={3} />
      <Stroke d="M-22-22v14M22-22v14" stroke={color.shade} width={8} />
      <Path
        d="M-22-6v-28c0-26 44-26 44 0v28q0 6-6 6h-32q-6 0-6-6z"
        fill={color.base}
      />
      <Path
        d="M-4-53.2c12.2-1.8 26 4.6 26 19.2v28c0 4-2 6-6 6h-8c4 0 6-2 6-6v-28c0-11.4-8.5-17.8-18-19.2z"
        fill={color.shade}
      />
      <ShadedRect
        x={-14}
        y={-25}
        width={28}
        height={20}
        rx={4}
        color={palette.yellow}
      />
      <Stroke d="M-10-19h20M5-19v5" stroke={palette.walnut.base} width={1.5} />
      <Circle cy={-38} r={4} fill={palette.cream.base} />
    </>
  );
}

export function LaundryBasket({ color = palette.blue }) {
  return (
    <>
      <Path d="M-33-46h66l-6 41q-1 5-6 5h-42q-5 0-6-5z" fill={color.base} />
      <Path
        d="M22-46h11l-6 41c-.7 3.3-2.7 5-6 5h-11c3.3 0 5.3-1.7 6-5z"
        fill={color.shade}
      />
      <Rect x={-37} y={-50} width={74} height={7} rx={3.5} fill={color.shade} />
      <Stroke
        d="M-21-35l3 27M-7-35l1 27M7-35l-1 27M21-35l-3 27"
        stroke={palette.cream.base}
        width={4.5}
        strokeDasharray="7 9"
        opacity={0.8}
      />
    </>
  );
}

/** Clothes hang at x = -27 and 27 with their shoulders at y = -72. */
export function ClothesRail({ color = palette.wood }) {
  return (
    <>
      <Stroke
        d="M-60-3v-90M60-3v-90M-66-3h12M54-3h12"
        stroke={color.shade}
        width={5}
      />
      <Stroke d="M-63-89h126M-58-12h116" stroke={color.base} width={5} />
      <Stroke
        d="M-27-91v13l-15 9h30l-15-9M27-91v13l-15 9h30l-15-9"
        stroke={palette.walnut.base}
        width={2.2}
      />
    </>
  );
}
