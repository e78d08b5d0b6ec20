import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Lettering, Panel } from '../cardPrimitives';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function SandTray({ color = palette.blue }) {
  return (
    <>
      <Panel
        x={-42}
        y={-76}
        width={84}
        height={76}
        rx={7}
        color={palette.walnut}
      />
      <Rect
        x={-36}
        y={-70}
        width={69}
        height={64}
        rx={3}
        fill={palette.wood.base}
      />
      <Dots
        points="-30,-63 -23,-56 -30,-45 -24,-33 -30,-22 -26,-12 -14,-65 22,-63 27,-52 19,-44 27,-34 22,-22 27,-12 14,-11"
        diameter={1.8}
        fill={palette.wood.shade}
      />
      <Stroke
        d="M10-55c-7-8-23-6-23 4 0 14 24 9 24 24 0 11-18 13-26 4"
        stroke={palette.wood.shade}
        width={11}
      />
      <Stroke
        d="M10-55c-7-8-23-6-23 4 0 14 24 9 24 24 0 11-18 13-26 4"
        stroke={color.base}
        width={6}
      />
    </>
  );
}

export function Chalkboard({ text = 'a' }) {
  return (
    <>
      <Stroke
        d="M-32-20l-5 18M32-20l5 18"
        stroke={palette.wood.shade}
        width={5}
      />
      <Panel
        x={-50}
        y={-88}
        width={100}
        height={72}
        rx={5}
        color={palette.wood}
      />
      <Rect
        x={-44}
        y={-82}
        width={86}
        height={59}
        rx={2}
        fill={palette.charcoal.base}
      />
      <Lettering x={-1} y={-39} fontSize={40} fill={palette.cream.base}>
        {text}
      </Lettering>
      <Rect
        x={-54}
        y={-20}
        width={108}
        height={5}
        rx={2.5}
        fill={palette.wood.shade}
      />
    </>
  );
}

export function ChalkStick({ color = palette.white }) {
  return (
    <ShadedRect x={-12} y={-7} width={24} height={7} rx={2.5} color={color} />
  );
}

export function Pencil({ color = palette.red }) {
  return (
    <>
      <Path d="M-4-56L0-69l4 13z" fill={palette.wood.base} />
      <Path d="M-1.7-63.5L0-69l1.7 5.5z" fill={color.shade} />
      <ShadedRect x={-4} y={-56} width={8} height={56} rx={1} color={color} />
    </>
  );
}

export function Notepad({ color = palette.red }) {
  return (
    <>
      <Panel
        x={-29}
        y={-82}
        width={58}
        height={82}
        rx={4}
        color={palette.cream}
      />
      <Panel x={-29} y={-84} width={58} height={12} rx={3} color={color} />
      <Stroke
        d="M-19-88v8M-7-88v8M5-88v8M17-88v8"
        stroke={palette.steel.shade}
        width={2.4}
      />
      {['milk', 'eggs', 'jam'].map((word, index) => (
        <G key={word} transform={`translate(0 ${index * 20 - 53})`}>
          <Circle cx={-21} cy={-5} r={2.4} fill={color.base} />
          <Lettering x={3} fontSize={16} fill={palette.blue.shade}>
            {word}
          </Lettering>
        </G>
      ))}
    </>
  );
}

export function OvalStencil({ color = palette.pink }) {
  return (
    <>
      <Panel x={-24} y={-50} width={48} height={50} rx={3} color={color} />
      <Ellipse cx={-1.5} cy={-26} rx={13} ry={19} fill={palette.blue.base} />
      <Circle cx={-1.5} cy={-26} r={2.8} fill={palette.cream.base} />
    </>
  );
}

export function InsetDrawing() {
  return (
    <>
      <Panel
        x={-36}
        y={-78}
        width={72}
        height={78}
        rx={2}
        color={palette.cream}
      />
      <Stroke
        d="M-19-54v30M-14-61v44M-9-65v52M-4-67v56M1-67v56M6-65v52M11-61v26"
        stroke={palette.blue.base}
        width={1.8}
      />
      <Stroke
        d="M-1.5-70a23 31 0 1 0 0 62 23 31 0 1 0 0-62"
        stroke={palette.red.base}
        width={2.6}
      />
    </>
  );
}
