import { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { fontFamilies, palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function ThreadedRings() {
  return (
    <>
      <Stroke
        d="M-58-26q50 10 96-34"
        stroke={palette.walnut.base}
        width={4.5}
      />
      <Circle cx={-59} cy={-26} r={7} fill={palette.walnut.base} />
      <Stroke d="M38-60l15-17" stroke={palette.wood.shade} width={7} />
      <Circle
        cx={-38}
        cy={-25}
        r={19}
        strokeWidth={11}
        fill="none"
        stroke={palette.red.base}
      />
      <Stroke
        d="M-38-24.5q10 0 20-2"
        stroke={palette.walnut.base}
        width={4.5}
      />
      <Circle
        cx={-8}
        cy={-30}
        r={19}
        strokeWidth={11}
        fill="none"
        stroke={palette.yellow.base}
      />
      <Stroke d="M-9-29.5q9-3 17-7" stroke={palette.walnut.base} width={4.5} />
      <Circle
        cx={20}
        cy={-44}
        r={19}
        strokeWidth={11}
        fill="none"
        stroke={palette.blue.base}
      />
      <Stroke d="M18-44q10-6 20-16" stroke={palette.walnut.base} width={4.5} />
      <Stroke d="M38-60l15-17" stroke={palette.wood.shade} width={7} />
    </>
  );
}

export function FabricSwatches() {
  return (
    <>
      <G transform="rotate(-14 -40 0)">
        <ShadedRect
          x={-58}
          y={-64}
          width={48}
          height={58}
          rx={3}
          color={palette.clay}
        />
        <Stroke
          d="M-52-61v52M-45-61v52M-38-61v52M-31-61v52"
          stroke={palette.clay.shade}
          width={2}
        />
      </G>
      <G transform="rotate(14 40 0)">
        <ShadedRect
          x={8}
          y={-64}
          width={48}
          height={58}
          rx={3}
          color={palette.green}
        />
        <Dots
          points="24,-56 36,-56 48,-56 30,-46 42,-46 24,-36 36,-36 48,-36 30,-26 42,-26 36,-16 48,-16"
          fill={palette.cream.base}
          diameter={4.5}
        />
      </G>
      <Rect
        x={-24}
        y={-54}
        width={48}
        height={54}
        rx={2}
        fill={palette.cream.base}
      />
      <Path
        d="M-24-54h9.6v54h-9.6zM-4.8-54h9.6v54h-9.6zM14.4-54h9.6v54h-9.6z"
        fill={palette.blue.base}
        opacity={0.6}
      />
      <Path
        d="M-24-54h48v10.8h-48zM-24-32.4h48v10.8h-48zM-24-10.8h48v10.8h-48z"
        fill={palette.blue.shade}
        opacity={0.6}
      />
    </>
  );
}

export function ClothBag({ color = palette.violet, text }) {
  return (
    <>
      <Ellipse cy={-60} rx={23} ry={6} fill={color.shade} />
      <Path
        d="M-20-52c-20 22-18 52 2 52h36c20 0 22-30 2-52z"
        fill={color.base}
      />
      <Path
        d="M18 0h-10c20 0 22-30 2-52h10c20 22 18 52-2 52z"
        fill={color.shade}
      />
      <Path
        d="M-24-61q24 9 48 0l-2 11q-22 8-44 0z"
        fill={palette.yellow.base}
      />
      <Path
        d="M-24-61c7 2.6 14 4.1 21 4.4c-6.9 .3-13.7-.5-20.6-2.4zM17.6-58.9c2.1-.6 4.3-1.3 6.4-2.1l-2 11c-8.3 3-16.7 4.3-25 3.9c6.3-.3 12.7-1.6 19-3.9z"
        fill={palette.yellow.shade}
      />
      <Text
        x={-2}
        y={-9}
        fontSize={38}
        fontFamily={fontFamilies.semibold}
        textAnchor="middle"
        fill={palette.cream.base}
      >
        {text}
      </Text>
    </>
  );
}
