import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { ShadedRect, Stroke } from '../primitives';

export function RolledMat({ color = palette.green }) {
  return (
    <>
      <ShadedRect x={-10} y={-84} width={20} height={84} rx={3} color={color} />
      <Path
        d="M-10-72h20v3h-20zM-10-66h20v1.5h-20zM-10-15h20v3h-20z"
        fill={palette.cream.base}
      />
      <Ellipse cy={-84} rx={10} ry={4.5} fill={color.shade} />
      <Stroke
        d="M0-84c4-1 3 2-1 2-8-1-5-5 1-4.5s8 3 5 4.5"
        stroke={palette.cream.base}
        width={1.1}
      />
    </>
  );
}

export function HalfRolledMat({ color = palette.blue }) {
  return (
    <>
      <Stroke
        d="M-46-2h-5M-43-9h-5M-40-16h-5M-37-23h-5M-34-30h-5M-31-37h-5"
        stroke={palette.cream.base}
        width={1.6}
      />
      <Path d="M-30-40h62L16 0h-63z" fill={color.base} />
      <Path
        d="M-24-40h5L-36 0h-5zM-15-40h2L-30 0h-2z"
        fill={palette.cream.base}
      />
      <Path d="M1-22l17-34c7-13 32-3 27 12L29-8z" fill={color.shade} />
      <Circle cx={15} cy={-15} r={15} fill={color.base} />
      <Stroke
        d="M15-15c3-3 6 2 2 5-6 3-12-3-8-10 5-7 17-4 17 6 0 6-5 10-11 10"
        stroke={palette.cream.base}
        width={2}
      />
    </>
  );
}

export function TallBasket() {
  return (
    <>
      <Path
        d="M-21-48h42L18-4q0 4-4 4h-28q-4 0-4-4z"
        fill={palette.wood.base}
      />
      <Stroke
        d="M-16-37h33M-13-28h29M-15-19h31M-12-10h27"
        stroke={palette.wood.shade}
        width={3}
        strokeDasharray="6 5"
      />
      <Rect
        x={-23}
        y={-51}
        width={46}
        height={6}
        rx={3}
        fill={palette.wood.shade}
      />
    </>
  );
}

export function FeltMat({ color = palette.green }) {
  return (
    <>
      <Panel x={-66} y={-86} width={132} height={86} rx={7} color={color} />
      <Stroke
        d="M-61-81H57V-5H-61z"
        stroke={palette.cream.base}
        width={1.2}
        strokeDasharray="3 4"
        opacity={0.6}
      />
    </>
  );
}

export function TapeEllipse({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M-50-76H50q4 0 5 4L68-5q1 5-4 5H-64q-5 0-4-5l13-67q1-4 5-4z"
        fill={color.base}
      />
      <Path d="M46-76h4q4 0 5 4L68-5q1 5-4 5h-5z" fill={color.shade} />
      <Ellipse
        cy={-38}
        rx={47}
        ry={28}
        fill="none"
        stroke={palette.yellow.base}
        strokeWidth={6}
      />
    </>
  );
}

export function TapeRunway({ color = palette.blue }) {
  return (
    <>
      <Path
        d="M-40-44H40q4 0 6 3L69-4q2 4-3 4H-66q-5 0-3-4l23-37q2-3 6-3z"
        fill={color.base}
      />
      <Path d="M36-44h4q4 0 6 3L69-4q2 4-3 4h-7z" fill={color.shade} />
      <Path d="M-20-44h5L-26 0h-11z" fill={palette.cream.base} />
    </>
  );
}
