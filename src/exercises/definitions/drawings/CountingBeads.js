import { Circle, G } from 'react-native-svg';
import { Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';

const { blue, green, pink, red, steel, violet, walnut, water, white, yellow } =
  palette;

const BEAD_STAIR_COLORS = [
  red,
  green,
  pink,
  yellow,
  water,
  violet,
  white,
  walnut,
  blue,
];
const BEAD_RADIUS = 15;

/** The bead stair's bar for the numeral in `text`. Zero is an empty wire. */
export function CountingBeads({ text }) {
  const count = Number(text);
  const color = BEAD_STAIR_COLORS[count - 1];
  const halfWidth = Math.max(count, 2) * BEAD_RADIUS + 5;
  return (
    <G>
      <Stroke
        d={`M${-halfWidth} 8V-40H${halfWidth}V8`}
        stroke={walnut.base}
        width={4}
      />
      {Array.from({ length: count }, (_, index) => (
        <G
          key={index}
          transform={`translate(${(2 * index + 1 - count) * BEAD_RADIUS} -40)`}
        >
          <Circle
            r={BEAD_RADIUS}
            fill={color === white ? steel.base : color.shade}
          />
          <Circle cx={-1.2} cy={-1.2} r={BEAD_RADIUS - 2.5} fill={color.base} />
          <Circle cx={-5} cy={-5} r={3} fill={white.base} opacity={0.6} />
        </G>
      ))}
    </G>
  );
}
