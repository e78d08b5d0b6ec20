import { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { fontFamilies, palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function ThreadedRings() {
  return (
    <>
      <Stroke
        d="M-62-8q-4-18 14-18h74q24 0 22-30"
        stroke={palette.walnut.base}
        width={4}
      />
      <Circle cx={-61} cy={-7} r={6} fill={palette.walnut.base} />
      <Stroke d="M48-54l-3-22" stroke={palette.wood.shade} width={6} />
      <ShadedRect
        x={-47}
        y={-50}
        width={23}
        height={50}
        rx={9}
        color={palette.red}
      />
      <ShadedRect
        x={-21}
        y={-50}
        width={23}
        height={50}
        rx={9}
        color={palette.yellow}
      />
      <Rect
        x={5}
        y={-50}
        width={27}
        height={50}
        rx={10}
        fill={palette.blue.base}
      />
      <Ellipse cx={24} cy={-25} rx={9} ry={24.5} fill={palette.blue.shade} />
      <Ellipse
        cx={25}
        cy={-25}
        rx={5}
        ry={17}
        fill={palette.charcoal.base}
        opacity={0.55}
      />
      <Stroke d="M23-26h3q9 0 14-4" stroke={palette.walnut.base} width={4} />
    </>
  );
}

export function DrawstringBag({ color = palette.violet, text }) {
  return (
    <>
      <Path
        d="M-14-54l-9-16q7-5 14-1 9-6 17 0 8-4 15 1l-9 16c24 18 28 54 4 54h-36c-24 0-20-36 4-54z"
        fill={color.base}
      />
      <Path
        d="M-20.2-71.6c1.5-.7 2.9-1.1 4.4-1.1c-1.1 .5-2.1 1-3.2 1.8c-.4-.2-.8-.4-1.2-.6zM-5.3-73c3.6-1.4 7.1-1.4 10.4 .2c-2.3 0-4.6 .6-7.1 1.8c-1.1-.8-2.2-1.5-3.3-2zM9.8-71.8c4.7-1.8 9.1-1.2 13.2 1.8l-9 16c24 18 28 54 4 54h-10c24 0 20-36-4-54l9-16c-1-.7-2.1-1.3-3.2-1.8z"
        fill={color.shade}
      />
      <Stroke
        d="M-15-54h30l10 10M15-54l14 2"
        stroke={palette.yellow.base}
        width={3.5}
      />
      <Text
        x={-2}
        y={-12}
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
