import { Circle, G, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';

const { blue, cream, green, orange, pink, red, steel, violet, walnut, yellow } =
  palette;

export function Tent() {
  return (
    <G>
      <Path d="M-14-72H30L64 0H-14z" fill={orange.shade} />
      <Path d="M-14-72L26 0H-58z" fill={orange.base} />
      <Path d="M-14-52Q-10-20 6 0H-36Q-20-20-14-52z" fill={walnut.shade} />
      <Stroke d="M-14-72V-90" stroke={walnut.shade} width={3} />
      <Path d="M-13-91L5-85L-13-79z" fill={red.base} />
    </G>
  );
}

export function PatternedRug() {
  return (
    <G>
      <Path
        d="M0-62V0"
        stroke={yellow.shade}
        strokeWidth={122}
        strokeDasharray={[3, 4.2]}
      />
      <Rect x={-52} y={-64} width={104} height={64} rx={3} fill={red.base} />
      <Rect
        x={-44}
        y={-56}
        width={88}
        height={48}
        fill="none"
        stroke={cream.base}
        strokeWidth={3}
      />
      <Path d="M0-50L22-32L0-14L-22-32z" fill={yellow.base} />
      <Path
        d="M0-40L10-32L0-24L-10-32zM-32-39l6 7-6 7-6-7zM32-39l6 7-6 7-6-7z"
        fill={blue.shade}
      />
    </G>
  );
}

export function CookingPot() {
  return (
    <G>
      <Rect
        x={-52}
        y={-44}
        width={104}
        height={11}
        rx={5}
        fill="none"
        stroke={red.shade}
        strokeWidth={5}
      />
      <Path d="M-38-52H38V-12Q38 0 26 0H-26Q-38 0-38-12z" fill={red.base} />
      <Path d="M22-52H38V-12Q38 0 26 0H14Q22-4 22-14z" fill={red.shade} />
      <Circle cy={-74} r={7} fill={walnut.base} />
      <Path d="M-38-55Q0-84 38-55z" fill={steel.base} />
      <Rect x={-42} y={-57} width={84} height={6} rx={3} fill={steel.shade} />
    </G>
  );
}

export function Umbrella() {
  return (
    <G>
      <Stroke d="M0-90V-12a9 9 0 0 1-18 0" stroke={walnut.base} width={5} />
      <Path
        d="M-51-42C-48-70-26-84 0-84S48-70 51-42Q34-54 17-42Q0-54-17-42Q-34-54-51-42z"
        fill={red.base}
      />
      <Path d="M0-84Q18-70 17-42Q0-54-17-42Q-18-70 0-84z" fill={yellow.base} />
    </G>
  );
}

export function Kite() {
  return (
    <G>
      <Stroke d="M-2-22C-10 2-28-24-50-6" stroke={walnut.base} width={2} />
      <Path
        d="M-20-20l10 16h-10l10-16zM-43-19l12 14-10 2 8-18z"
        fill={violet.base}
      />
      <G transform="translate(16 -64) rotate(24)">
        <Path d="M0-27L28 0L0 47L-28 0z" fill={yellow.base} />
        <Path d="M0-27L28 0H-28L0 47z" fill={red.base} />
      </G>
    </G>
  );
}

export function PatchworkQuilt() {
  const patchColors = [pink, yellow, blue, cream, green];
  return (
    <G>
      <Rect x={-50} y={-78} width={100} height={78} rx={8} fill={red.base} />
      {Array.from({ length: 12 }, (_, index) => (
        <G
          key={index}
          transform={`translate(${-44 + 22 * (index % 4)} ${-72 + 22 * Math.floor(index / 4)})`}
        >
          <Rect width={22} height={22} fill={patchColors[index % 5].base} />
          <Path d="M11 4l7 7-7 7-7-7z" fill={patchColors[index % 5].shade} />
        </G>
      ))}
      <Rect
        x={-47}
        y={-75}
        width={94}
        height={72}
        rx={5}
        fill="none"
        stroke={cream.base}
        strokeDasharray={[3, 3]}
      />
    </G>
  );
}
