import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';

const { charcoal, cream, pink, walnut, white, wood } = palette;

export function Goat() {
  return (
    <G>
      <Stroke
        d="M-24-26V-3M18-26V-3M-38-48l-7-10"
        stroke={wood.shade}
        width={6}
      />
      <Stroke d="M-33-28V-3M9-28V-3" stroke={wood.base} width={6} />
      <Path
        d="M-36-2h6M-27-2h6M6-2h6M15-2h6"
        stroke={charcoal.base}
        strokeWidth={4}
      />
      <Rect x={-41} y={-53} width={66} height={31} rx={15} fill={wood.base} />
      <Path d="M-24-53h24c0 16-24 18-24 0z" fill={cream.base} />
      <Stroke
        d="M27-71Q22-88 8-84M33-71Q32-88 21-90"
        stroke={walnut.shade}
        width={4}
      />
      <Path d="M38-52l3 16 7-17z" fill={walnut.base} />
      <Path
        d="M6-48L20-70Q30-78 38-70L51-58Q52-49 42-50L30-53L23-32z"
        fill={wood.base}
      />
      <Path d="M24-68Q10-72 5-62Q18-58 24-68z" fill={walnut.base} />
      <Circle cx={35} cy={-64} r={2.3} fill={charcoal.base} />
      <Circle cx={50} cy={-57} r={2.4} fill={pink.shade} />
    </G>
  );
}

export function Yak() {
  return (
    <G>
      <Path
        d="M-38-20V0M-24-20V0M4-20V0M18-20V0"
        stroke={charcoal.base}
        strokeWidth={9}
      />
      <Stroke d="M-46-48Q-58-40-55-22" stroke={walnut.base} width={7} />
      <Path
        d="M-48-40Q-48-62-22-62Q-6-80 12-70Q30-62 30-40V-12l-7-6-6 8-7-8-7 8-7-8-7 8-7-8-7 8-7-8-7 8-9-6z"
        fill={walnut.shade}
      />
      <Stroke
        d="M-34-46v16M-20-42v16M-6-50v18"
        stroke={walnut.base}
        width={2.5}
      />
      <Stroke
        d="M22-58Q6-62 12-80M44-58Q60-62 54-80"
        stroke={cream.base}
        width={5.5}
      />
      <Rect x={17} y={-65} width={32} height={42} rx={15} fill={walnut.base} />
      <Path
        d="M17-52Q18-68 33-68T49-52l-6-3-5 4-5-4-5 4-5-4z"
        fill={charcoal.base}
      />
      <Ellipse cx={33} cy={-30} rx={12} ry={8} fill={cream.shade} />
      <Stroke
        d="M26-45h.1M40-45h.1M29-30h.1M37-30h.1"
        stroke={charcoal.shade}
        width={4}
      />
    </G>
  );
}

export function Zebra() {
  return (
    <G>
      <Stroke d="M-40-48Q-50-42-49-26" stroke={charcoal.base} width={4} />
      <Path
        d="M-34-30V0M-23-30V0M7-30V0M18-32V0"
        stroke={white.base}
        strokeWidth={7}
      />
      <Stroke d="M4-55Q12-76 27-81" stroke={charcoal.base} width={9} />
      <Rect x={-43} y={-56} width={68} height={31} rx={15} fill={white.base} />
      <Path
        d="M3-50L21-77L25-91L32-80L53-62Q54-50 43-53L31-58L24-36z"
        fill={white.base}
      />
      <Path d="M47-67l6 5Q55-50 43-53l-3-1z" fill={charcoal.base} />
      <Path
        d="M-35-54l4 22 3-24zM-23-56l4 26 3-26zM-11-56l4 24 3-24zM1-56l8 22-2-22zM9-60l16 11-12-16zM16-70l13 10-10-15z"
        fill={charcoal.base}
      />
      <Path
        d="M-37.5-2h7m4 0h7m23 0h7m4 0h7M-37.5-11h7m4 0h7m23 0h7m4 0h7M-37.5-20h7m4 0h7m23 0h7m4 0h7"
        stroke={charcoal.base}
        strokeWidth={3.5}
      />
      <Circle cx={35} cy={-69} r={2.3} fill={charcoal.base} />
    </G>
  );
}
