import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { ShadedCircle, Stroke } from '../primitives';

export function Bowl({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M-23-21h46c0 12-7 18-14 19v2h-18v-2c-7-1-14-7-14-19z"
        fill={color.base}
      />
      <Path
        d="M12-21h11c0 12-7 18-14 19v2h-11v-2c7-1 14-7 14-19z"
        fill={color.shade}
      />
    </>
  );
}

export function Pitcher({ color = palette.cream }) {
  return (
    <>
      <Stroke d="M-14-43c-19-3-19 25-2 26" stroke={color.shade} width={5.5} />
      <Stroke d="M-15-44c-19-3-19 27-2 28" stroke={color.base} width={3} />
      <Path
        d="M-14-52h35l-8 11c3 8 7 15 7 26 0 10-5 15-11 15h-18c-6 0-11-5-11-15 0-14 7-22 6-37z"
        fill={color.base}
      />
      <Path
        d="M12-52h9l-8 11c3 8 7 15 7 26c0 10-5 15-11 15h-9c6 0 11-5 11-15c0-11-4-18-7-26z"
        fill={color.shade}
      />
      <Path
        d="M18.6-26c.5 1.9 .9 3.9 1.1 6l-39.4 0c.3-2.1 .6-4.1 1.1-6zM20-17c0 .7 0 1.3 0 2c0 .2 0 .3 0 .5l-40 0c0-.2 0-.3 0-.5c0-.7 0-1.3 0-2z"
        fill={palette.blue.base}
      />
      <Path
        d="M18.6-26c.5 1.9 .9 3.9 1.1 6h-9c-.2-2.1-.6-4.1-1.1-6zM20-17c0 .7 0 1.3 0 2c0 .2 0 .3 0 .5l-9 0c0-.2 0-.3 0-.5c0-.7 0-1.3 0-2z"
        fill={palette.blue.shade}
      />
    </>
  );
}

/** `color` is the liquid. */
export function Glass({ color = palette.water }) {
  return (
    <>
      <Path
        d="M-13-33h26l-3 30a3 3 0 0 1-3 3h-14a3 3 0 0 1-3-3z"
        fill={palette.white.base}
        opacity={0.85}
      />
      <Path d="M-10-19h20l-1.7 16h-16.6z" fill={color.base} />
      <Path d="M5-19h5l-1.7 16h-5z" fill={color.shade} />
      <Stroke d="M-7.5-28l1.2 18" stroke={palette.white.base} width={2.4} />
    </>
  );
}

/** A tumbler with no handle. */
export function Cup({ color = palette.steel }) {
  return (
    <>
      <Path
        d="M-13-28h26l-2.5 24q-.5 4-4.5 4h-12q-4 0-4.5-4z"
        fill={color.base}
      />
      <Path
        d="M6-28h7l-2.5 24c-.3 2.7-1.8 4-4.5 4h-7c2.7 0 4.2-1.3 4.5-4z"
        fill={color.shade}
      />
      <Rect
        x={-14}
        y={-30}
        width={28}
        height={3.5}
        rx={1.75}
        fill={color.shade}
      />
      <Stroke
        d="M-8-22l1.2 14"
        stroke={palette.white.base}
        width={2}
        opacity={0.55}
      />
    </>
  );
}

export function Mug({ color = palette.red }) {
  return (
    <>
      <Stroke d="M12-22c14-2 14 16 0 15" stroke={color.shade} width={4} />
      <Path d="M-14-28h28v21q0 7-7 7h-14q-7 0-7-7z" fill={color.base} />
      <Path
        d="M7-28h7v21c0 4.7-2.3 7-7 7h-7c4.7 0 7-2.3 7-7z"
        fill={color.shade}
      />
      <Path d="M14-22v3h-28v-3z" fill={palette.cream.base} />
      <Path d="M14-22v3h-7v-3z" fill={palette.cream.shade} />
    </>
  );
}

/** Seen from above, standing on its rim. `color` is the rim. */
export function Plate({ color = palette.blue }) {
  return (
    <>
      <ShadedCircle cy={-26} r={26} color={color} />
      <Circle cy={-26} r={19} fill={palette.cream.shade} />
      <Circle cx={0.8} cy={-25.2} r={17.8} fill={palette.cream.base} />
    </>
  );
}

/** Upright, 52 high. */
export function Spoon({ color = palette.steel }) {
  return (
    <>
      <Stroke d="M0-2v-32" stroke={color.shade} width={4} />
      <Path d="M0-52c10 0 11 21 0 21s-10-21 0-21z" fill={color.base} />
      <Path
        d="M0-52c10 0 11 21 0 21c-.7 0-1.4-.1-2-.3c8.2-2.2 7.5-18 0-20.4c.6-.2 1.3-.3 2-.3z"
        fill={color.shade}
      />
    </>
  );
}

/** Upright, 52 high. */
export function Fork({ color = palette.steel }) {
  return (
    <>
      <Stroke d="M0-2v-32" stroke={color.shade} width={4} />
      <Stroke d="M-5.7-51v10M0-51v10" stroke={color.base} width={2.6} />
      <Stroke d="M5.7-51v10" stroke={color.shade} width={2.6} />
      <Path d="M-7-42h14c0 14-14 14-14 0z" fill={color.base} />
      <Path
        d="M4-42h3c0 8-4.6 11.4-8.5 10.3c2.9-.9 5.5-4.3 5.5-10.3z"
        fill={color.shade}
      />
    </>
  );
}

/** Upright, 66 high. */
export function Ladle({ color = palette.steel }) {
  return (
    <>
      <Stroke d="M12-16v-42c0-9 10-9 10-2" stroke={color.shade} width={3.6} />
      <Path d="M-16-16h30c0 21.3-30 21.3-30 0z" fill={color.base} />
      <Path
        d="M7-16h7c0 12.3-10 17.5-18.5 15.6c6.2-1.4 11.5-6.6 11.5-15.6z"
        fill={color.shade}
      />
    </>
  );
}

export function MeasuringCup({ color = palette.yellow }) {
  return (
    <>
      <Rect
        x={12}
        y={-21}
        width={26}
        height={4.5}
        rx={2.25}
        fill={color.shade}
      />
      <Path d="M-17-21h34l-2 16q-1 5-6 5h-18q-5 0-6-5z" fill={color.base} />
      <Path
        d="M9-21h8l-2 16c-.7 3.3-2.7 5-6 5h-8c3.3 0 5.3-1.7 6-5z"
        fill={color.shade}
      />
      <Stroke
        d="M-11-15h7M-10.5-11h4M-10-7h6"
        stroke={palette.cream.base}
        width={1.5}
      />
    </>
  );
}

/** Lies flat. Objects stand on it at y = -10. */
export function CuttingBoard({ color = palette.wood }) {
  return (
    <>
      <Path
        d="M-52-7h100v4q0 3-4 3h-92q-4 0-4-3zM44-15h19v3q0 3-4 3h-15z"
        fill={color.shade}
      />
      <Path
        d="M-38-24h72q4 0 6 3l1 2h16c8 0 8 7 1 7h-12l2 4q1 4-4 4h-92q-5 0-4-4l8-13q2-3 6-3z"
        fill={color.base}
      />
      <Ellipse cx={55} cy={-15.5} rx={3} ry={1.4} fill={palette.walnut.base} />
    </>
  );
}
