import { Ellipse, Path, Text } from 'react-native-svg';
import { fontFamilies, palette } from '../../theme';
import { Dots, ShadedCircle, Stroke } from '../primitives';

/** Its tail points down at the origin. Without `text` it holds three dots. */
export function WordBubble({ color = palette.blue, text }) {
  return (
    <>
      <Path
        d="M-13-40h26c20 0 20 31 0 31h-7l-8 9-3-9h-8c-20 0-20-31 0-31z"
        fill={color.base}
      />
      <Path
        d="M8-40h5c20 0 20 31 0 31h-5c20 0 20-31 0-31zM6-9l-8 9l-1.4-4.1l4.4-4.9z"
        fill={color.shade}
      />
      {text ? (
        <Text
          x={-1}
          y={-19}
          fontSize={text.length > 3 ? 17 : 21}
          fontFamily={fontFamilies.semibold}
          textAnchor="middle"
          fill={palette.cream.base}
        >
          {text}
        </Text>
      ) : (
        <Dots
          points="-12,-24 -1,-24 10,-24"
          fill={palette.cream.base}
          diameter={6}
        />
      )}
    </>
  );
}

export function MusicNotes({ color = palette.violet }) {
  return (
    <>
      <Stroke d="M-7-6v-22M13-10v-22" stroke={color.base} width={2.6} />
      <Path d="M-8.3-29l22.6-5v7l-22.6 5z" fill={color.base} />
      <Ellipse cx={-12} cy={-5} rx={6.2} ry={5} fill={color.base} />
      <Ellipse cx={8} cy={-9} rx={6.2} ry={5} fill={color.shade} />
    </>
  );
}

export function Heart({ color = palette.red }) {
  return (
    <>
      <Path d="M0 0c-26-15-14-36 0-23 14-13 26 8 0 23z" fill={color.base} />
      <Path
        d="M0 0c-.9-.5-1.7-1-2.5-1.5c15.8-10.3 14.9-22.7 8.4-25.1c10.8-3.3 16.2 13.9-5.9 26.7zM-10.9-26.7c2.3-.8 5.2-.5 8.4 1.7c-.8 .5-1.7 1.2-2.5 2c-2.1-1.9-4.1-3.1-5.9-3.7z"
        fill={color.shade}
      />
    </>
  );
}

/** A dashed jump from left to right. */
export function ArcArrow({ color = palette.orange }) {
  return (
    <>
      <Stroke
        d="M-30-2c8-30 48-30 58-3"
        stroke={color.base}
        width={2.6}
        strokeDasharray="4 6"
      />
      <Stroke d="M21-7l8 5 3-9" stroke={color.base} width={2.6} />
    </>
  );
}

export function SpeedLines({ color = palette.orange }) {
  return (
    <Stroke d="M-6-30h14M-11-17h19M-4-4h12" stroke={color.base} width={3} />
  );
}

/** Marks an empty position. */
export function DashedOutline({ color = palette.wood }) {
  return (
    <Stroke
      d="M-26-28h52q7 0 7 7v12q0 7-7 7h-52q-7 0-7-7v-12q0-7 7-7z"
      stroke={color.shade}
      width={1.8}
      strokeDasharray="4 5"
    />
  );
}

export function CheckBadge({ color = palette.green }) {
  return (
    <>
      <ShadedCircle cy={-16} r={16} color={color} />
      <Stroke
        d="M-7.5-16l5 5.5 9.5-11"
        stroke={palette.cream.base}
        width={3.6}
      />
    </>
  );
}

/** A colander's shadow on the wall, dotted with light. */
export function LightSpots({ color = palette.violet }) {
  return (
    <>
      <Path
        d="M-38-66h92q4 4-4 8c-4 30-18 46-36 52l-1 6h-40l1-6c-16-6-20-22-14-52q-6-4 2-8z"
        fill={color.shade}
        opacity={0.55}
      />
      <Dots
        points="-26,-49 -10,-49 6,-49 22,-49 37,-49 -22,-35 -6,-35 10,-35 26,-35 -17,-21 -1,-21 15,-21"
        fill={palette.cream.base}
        diameter={7.5}
      />
    </>
  );
}

/** A stream that falls from (-12, -38) to the origin. */
export function PouredWater({ color = palette.water }) {
  return <Stroke d="M-12-38q12 8 12 38" stroke={color.shade} width={5} />;
}
