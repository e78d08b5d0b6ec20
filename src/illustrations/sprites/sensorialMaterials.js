import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { ShadedRect } from '../primitives';

export function ColorTablet({ color = palette.red }) {
  return (
    <>
      <Panel
        x={-20}
        y={-46}
        width={40}
        height={46}
        rx={3}
        color={palette.cream}
      />
      <Rect x={-16} y={-42} width={29} height={36} rx={1.5} fill={color.base} />
    </>
  );
}

export function ShadeFan({ color = palette.blue }) {
  const whiteOpacities = [0, 0.12, 0.25, 0.38, 0.51, 0.64, 0.77];
  return (
    <>
      {whiteOpacities.map((opacity, index) => (
        <G
          key={opacity}
          transform={`translate(0 -11) rotate(${index * 18 - 54})`}
        >
          <Rect
            x={-11}
            y={-76}
            width={22}
            height={84}
            rx={5}
            fill={color.shade}
          />
          <Rect
            x={-11}
            y={-76}
            width={22}
            height={84}
            rx={5}
            fill={palette.white.base}
            opacity={opacity}
          />
        </G>
      ))}
      <Circle cy={-11} r={4} fill={palette.yellow.shade} />
      <Circle cx={-0.6} cy={-11.6} r={2.8} fill={palette.yellow.base} />
    </>
  );
}

export function KnobbedCylinder({ color = palette.red }) {
  return (
    <>
      <Rect x={-1.8} y={-38} width={3.6} height={7} fill={color.shade} />
      <Circle cy={-40} r={4.6} fill={color.base} />
      <ShadedRect x={-10} y={-32} width={20} height={32} rx={2} color={color} />
    </>
  );
}

export function CylinderBlock() {
  const holes = [
    { x: -40, radius: 12 },
    { x: -14, radius: 10 },
    { x: 9, radius: 8.5, isEmpty: true },
    { x: 28, radius: 6.5 },
    { x: 43, radius: 4.5 },
  ];
  return (
    <>
      <Path d="M-54-46H52l6 18H-60z" fill={palette.wood.base} />
      <Rect
        x={-60}
        y={-29}
        width={118}
        height={29}
        rx={2}
        fill={palette.wood.shade}
      />
      <Rect
        x={48}
        y={-29}
        width={10}
        height={29}
        rx={2}
        fill={palette.walnut.base}
        opacity={0.4}
      />
      {holes.map(({ x, radius, isEmpty }) => (
        <G key={x} transform={`translate(${x} -37) scale(${radius / 10})`}>
          <Ellipse rx={11} ry={4.6} fill={palette.walnut.shade} />
          {!isEmpty && (
            <>
              <Path d="M-10-22h20V0a10 4 0 0 1-20 0z" fill={palette.red.base} />
              <Path d="M4-22h6V0q-1 2.6-6 3.7z" fill={palette.red.shade} />
              <Ellipse cy={-22} rx={10} ry={4} fill={palette.clay.base} />
              <Rect
                x={-1.8}
                y={-30}
                width={3.6}
                height={8}
                rx={1}
                fill={palette.red.shade}
              />
              <Circle cy={-32} r={4.6} fill={palette.red.base} />
            </>
          )}
        </G>
      ))}
    </>
  );
}

export function BroadStair({ color = palette.walnut }) {
  const steps = [
    { x: -66, size: 42 },
    { x: -24, size: 32 },
    { x: 8, size: 23 },
    { x: 31, size: 15 },
    { x: 46, size: 8 },
  ];
  return (
    <>
      {steps.map(({ x, size }) => (
        <G key={x} transform={`translate(${x} ${-size})`}>
          <Path d={`M0 0l14-28h${size}l-14 28z`} fill={palette.wood.shade} />
          <Path d={`M${size} 0l14-28v${size}l-14 28z`} fill={color.shade} />
          <Rect width={size} height={size} fill={color.shade} />
          <Rect width={size - 1.2} height={size} fill={color.base} />
        </G>
      ))}
    </>
  );
}

export function LongRods({ color = palette.red }) {
  return (
    <>
      {[1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(length => (
        <ShadedRect
          key={length}
          x={52 - length * 11.5}
          y={-length * 9.2}
          width={10.5}
          height={length * 9.2}
          rx={1.2}
          color={color}
        />
      ))}
    </>
  );
}
