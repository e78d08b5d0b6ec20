import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { Stroke } from '../primitives';

export function ShapeFrames({ color = palette.blue }) {
  return (
    <>
      <Panel
        x={-46}
        y={-45}
        width={45}
        height={45}
        rx={3}
        color={palette.yellow}
      />
      <Path d="M-25-38L-9-9h-32z" fill={color.base} />
      <Circle cx={-25} cy={-19} r={3} fill={palette.cream.base} />
      <Panel
        x={1}
        y={-45}
        width={45}
        height={45}
        rx={3}
        color={palette.yellow}
      />
      <Circle cx={21.5} cy={-22.5} r={15.5} fill={palette.water.base} />
      <Path
        d="M6-22.5a15.5 15.5 0 0 1 29-7.6C24-39 9-32 7.5-16z"
        fill={palette.blue.shade}
      />
      <Panel
        x={-22}
        y={-91}
        width={45}
        height={45}
        rx={3}
        color={palette.yellow}
      />
      <Rect
        x={-15.5}
        y={-82.5}
        width={28}
        height={28}
        rx={1}
        fill={color.base}
      />
      <Circle cx={-1.5} cy={-68.5} r={3} fill={palette.cream.base} />
    </>
  );
}

export function CircleInset({ color = palette.blue }) {
  return (
    <>
      <Circle cx={1} cy={-16} r={16} fill={color.shade} />
      <Circle cx={-1} cy={-16} r={15.5} fill={color.base} />
      <Circle cx={-1} cy={-16} r={3} fill={palette.cream.base} />
    </>
  );
}

export function SolidSphere({ color = palette.blue }) {
  return (
    <>
      <Circle cy={-20} r={20} fill={color.shade} />
      <Path
        d="M8-38.3A20 20 0 1 0-8-1.7C10-3 19-24 8-38.3z"
        fill={color.base}
      />
      <Stroke
        d="M-13-23q1-8 9-10"
        stroke={palette.white.base}
        width={2.6}
        opacity={0.55}
      />
    </>
  );
}

export function SolidCube({ color = palette.blue }) {
  return (
    <>
      <Path d="M-22-33l11-10h33L11-33V0h-33z" fill={color.base} />
      <Path
        d="M-22-33l11-10h33L11-33z"
        fill={palette.white.base}
        opacity={0.3}
      />
      <Path d="M11-33l11-10v33L11 0z" fill={color.shade} />
    </>
  );
}

export function SolidCone({ color = palette.blue }) {
  return (
    <>
      <Path d="M0-52L19-5A19 5 0 0 1-19-5z" fill={color.base} />
      <Path d="M0-52L19-5Q17-1.5 8-.5z" fill={color.shade} />
    </>
  );
}

export function SolidCylinder({ color = palette.blue }) {
  return (
    <>
      <Path d="M-16-58h32V-5a16 5 0 0 1-32 0z" fill={color.base} />
      <Path d="M7-58h9V-5q-1 3-9 4.5z" fill={color.shade} />
      <Ellipse cy={-58} rx={16} ry={5} fill={color.base} />
      <Ellipse
        cy={-58}
        rx={16}
        ry={5}
        fill={palette.white.base}
        opacity={0.3}
      />
    </>
  );
}

export function PaperTriangle({ color = palette.red }) {
  return (
    <>
      <Path d="M0-36L21 0h-42z" fill={color.base} />
      <Path d="M0-36L21 0h-8z" fill={color.shade} />
    </>
  );
}

export function TriangleHexagon() {
  const fills = [
    palette.yellow.base,
    palette.green.shade,
    palette.steel.shade,
    palette.yellow.shade,
    palette.green.base,
    palette.steel.base,
  ];
  return (
    <>
      {fills.map((fill, index) => (
        <Path
          key={fill}
          d="M0-1.4L-22-39.5h44z"
          fill={fill}
          transform={`translate(0 -39.5) rotate(${index * 60})`}
        />
      ))}
    </>
  );
}

export function TriangleSquare({ color = palette.green }) {
  return (
    <>
      <Path d="M-20-40h38.6L-20-1.4z" fill={color.base} />
      <Path d="M20-38.6V0h-38.6z" fill={color.shade} />
      <Stroke
        d="M15-38l-33 33M18-35L-15-2"
        stroke={palette.charcoal.base}
        width={1.4}
      />
    </>
  );
}

/** `text` is the number of equal parts: 1, 2 or 4. */
export function FractionCircle({ color = palette.red, text = '1' }) {
  const partOutlines = {
    1: 'M0-21a21 21 0 1 1 0 42 21 21 0 1 1 0-42z',
    2: 'M1.2-21a21 21 0 0 1 0 42z',
    4: 'M1.2-1.2V-21.5A21 21 0 0 1 21.5-1.2z',
  };
  const partCount = Number(text);
  return (
    <>
      <Panel
        x={-26}
        y={-49}
        width={53}
        height={49}
        rx={3}
        color={palette.cream}
      />
      {Array.from({ length: partCount }, (_, index) => (
        <Path
          key={index}
          d={partOutlines[partCount]}
          fill={partCount > 1 && index % 2 === 0 ? color.shade : color.base}
          transform={`translate(-1 -24.5) rotate(${(index * 360) / partCount})`}
        />
      ))}
    </>
  );
}
