import { Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Lettering, Panel } from '../cardPrimitives';
import { ShadedRect, Stroke } from '../primitives';

const GRID_OFFSETS = [5, 10, 15, 20, 25, 30, 35, 40, 45];

/** Joins one path segment for each of the nine inner lines of a ten-cell grid. */
function buildGridPath(getSegment) {
  return GRID_OFFSETS.map(getSegment).join('');
}

export function UnitSquare({ color = palette.yellow }) {
  return <ShadedRect x={-4} y={-8} width={8} height={8} rx={1} color={color} />;
}

export function TenStrip({ color = palette.yellow }) {
  return (
    <>
      <ShadedRect x={-3.5} y={-50} width={7} height={50} rx={1} color={color} />
      <Stroke
        d={buildGridPath(offset => `M-3.5 ${-offset}h7`)}
        stroke={palette.clay.base}
        width={0.6}
      />
    </>
  );
}

export function HundredSquare({ color = palette.yellow }) {
  return (
    <>
      <Panel x={-25} y={-50} width={52} height={50} rx={1} color={color} />
      <Stroke
        d={buildGridPath(offset => `M-25 ${-offset}h50M${offset - 25} 0v-50`)}
        stroke={palette.clay.base}
        width={0.6}
      />
    </>
  );
}

export function ThousandCube({ color = palette.yellow }) {
  return (
    <>
      <Path d="M-32-50l15-15h50L18-50V0h-50z" fill={color.base} />
      <Path
        d="M-32-50l15-15h50L18-50z"
        fill={palette.white.base}
        opacity={0.35}
      />
      <Path d="M18-50l15-15v50L18 0z" fill={color.shade} />
      <Stroke
        d={buildGridPath(
          offset =>
            `M-32 ${-offset}h50l15-15M${offset - 32} 0v-50l15-15M${offset * 0.3 - 32} ${-50 - offset * 0.3}h50v50`,
        )}
        stroke={palette.clay.base}
        width={0.6}
      />
    </>
  );
}

/** The width follows the digit count of `text`, so right-aligned cards stack into one number. */
export function PlaceValueCard({ color = palette.green, text = '1' }) {
  const digits = [...text];
  const width = digits.length * 24;
  return (
    <>
      <Rect
        x={-width / 2}
        y={-24}
        width={width}
        height={24}
        rx={2.5}
        fill={palette.cream.shade}
      />
      <Rect
        x={-width / 2}
        y={-24}
        width={width - 2}
        height={22.3}
        rx={2.5}
        fill={palette.cream.base}
      />
      {digits.map((digit, index) => (
        <Lettering
          key={index}
          x={index * 24 + 11 - width / 2}
          y={-4.6}
          fontSize={23}
          fill={color.shade}
        >
          {digit}
        </Lettering>
      ))}
    </>
  );
}

export function OperatorCard({ color = palette.red, text = '+' }) {
  return (
    <>
      <Panel x={-14} y={-28} width={28} height={28} rx={5} color={color} />
      <Lettering x={-1} y={-3.5} fontSize={34} fill={palette.cream.base}>
        {text}
      </Lettering>
    </>
  );
}
