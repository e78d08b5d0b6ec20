import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Stroke } from '../primitives';

/** Lies flat. Objects stand on it at y = -8. */
export function Mat({ color = palette.green }) {
  return (
    <>
      <Rect x={-67} y={-7} width={134} height={7} rx={3.5} fill={color.shade} />
      <Path
        d="M-50-24h100q4 0 6 3l10 13q2 4-3 4h-126q-5 0-3-4l10-13q2-3 6-3z"
        fill={color.base}
      />
      <Stroke
        d="M-50-21h100l10 14h-120z"
        stroke={palette.cream.base}
        width={1.2}
        strokeDasharray="3 3.5"
        opacity={0.7}
      />
    </>
  );
}

/** Lies flat. Objects stand on it at y = -9. */
export function RoundRug({ color = palette.clay }) {
  return (
    <>
      <Ellipse cy={-12} rx={67} ry={12} fill={color.shade} />
      <Ellipse cy={-14} rx={67} ry={12} fill={color.base} />
      <Ellipse
        cy={-14}
        rx={56}
        ry={9}
        fill={palette.cream.base}
        opacity={0.55}
      />
      <Ellipse cy={-14} rx={51} ry={7.6} fill={color.base} />
    </>
  );
}

export function TapeLine({ color = palette.blue }) {
  return (
    <>
      <Path d="M-62-6h124l4 6h-132z" fill={color.base} />
      <Path d="M48-6h14l4 6h-14z" fill={color.shade} />
    </>
  );
}

/** Stands upright. */
export function Cushion({ color = palette.yellow }) {
  return (
    <>
      <Path
        d="M-23-44q23 5 46 0 3 0 2 3-4 19 0 38 1 3-2 3-23-3-46 0-3 0-2-3 4-19 0-38-1-3 2-3z"
        fill={color.base}
      />
      <Path
        d="M-23-44c6.2 1.3 12.3 2.1 18.5 2.4c-6.9 .3-13.8-.1-20.7-1.1c.2-.8 .9-1.3 2.2-1.3zM16.2-42.7c2.3-.3 4.5-.8 6.8-1.3c2 0 2.7 1 2 3c-2.7 12.7-2.7 25.3 0 38c.7 2 0 3-2 3c-2.3-.3-4.7-.6-7-.8c.3-.5 .3-1.2 0-2.2c-2.7-12.7-2.7-25.3 0-38c.2-.7 .3-1.3 .2-1.7zM-4.5-1.4c-6.2 .2-12.3 .6-18.5 1.4c-1 0-1.7-.3-2-.8c6.8-.6 13.7-.8 20.5-.7z"
        fill={color.shade}
      />
      <Stroke d="M-8-29l13 13M5-29l-13 13" stroke={color.shade} width={1.4} />
      <Circle cx={-1.5} cy={-22.5} r={3} fill={palette.cream.base} />
    </>
  );
}

/** Objects stand on it at y = -18. */
export function FloorCushion({ color = palette.violet }) {
  return (
    <>
      <Rect x={-32} y={-18} width={64} height={18} rx={9} fill={color.shade} />
      <Ellipse cy={-16} rx={31} ry={9} fill={color.base} />
      <Stroke d="M-12-19l24 6M12-19l-24 6" stroke={color.shade} width={1.3} />
      <Ellipse cy={-16} rx={3.2} ry={1.8} fill={palette.cream.base} />
    </>
  );
}

/** Lies flat. Objects stand on it at y = -8. */
export function Quilt({ color = palette.pink }) {
  return (
    <>
      <Rect x={-66} y={-6} width={132} height={6} rx={3} fill={color.shade} />
      <Path d="M-48-28h96l18 24h-132z" fill={color.base} />
      <Path
        d="M-28.8-28h19.2l-1 7h-21.4zM9.6-28h19.2l3.2 7h-21.4zM-53.2-21h21.2l-3.6 8h-23.6zM-10.6-21h21.2l1.2 8h-23.6zM32-21h21.2l6 8h-23.6zM-35.6-13h23.8l-1.4 9h-26.4zM11.8-13h23.8l4 9h-26.4z"
        fill={palette.cream.base}
        opacity={0.7}
      />
    </>
  );
}
