import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';

const { charcoal, cream, orange, red, violet, walnut, water, white, wood } =
  palette;

export function Ladybug() {
  return (
    <G>
      <Stroke
        d="M-22-16l-8 14M-4-14v12M14-16l8 14M38-38q0-14-6-20M46-36q6-10 14-12"
        stroke={charcoal.base}
        width={4}
      />
      <Circle cx={38} cy={-27} r={16} fill={charcoal.base} />
      <Circle cx={44} cy={-30} r={4.5} fill={white.base} />
      <Circle cx={45} cy={-30} r={2} fill={charcoal.shade} />
      <Path d="M-48-13C-48-48-28-66-7-66S34-48 34-13z" fill={red.base} />
      <Path d="M2-65C20-60 34-42 34-13H18C20-36 14-54 2-65z" fill={red.shade} />
      {[
        [-30, -27],
        [-17, -48],
        [-5, -26],
        [9, -46],
        [21, -25],
      ].map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={6} fill={charcoal.base} />
      ))}
    </G>
  );
}

export function Fish() {
  return (
    <G>
      <Path
        d="M-26-38L-54-62Q-46-38-54-14zM-12-60Q2-82 20-60zM-4-18Q0-2 16-16z"
        fill={orange.shade}
      />
      <Path
        d="M-34-38C-16-72 34-74 50-38C34-2-16-4-34-38z"
        fill={orange.base}
      />
      <Stroke
        d="M16-58Q6-38 16-18M-6-57Q-14-38-6-19"
        stroke={cream.base}
        width={7}
      />
      <Circle cx={32} cy={-43} r={3.6} fill={charcoal.base} />
      <Circle cx={54} cy={-58} r={4} fill={water.shade} />
      <Circle cx={47} cy={-72} r={5.5} fill={water.shade} />
    </G>
  );
}

export function Octopus() {
  return (
    <G>
      <Stroke
        d="M-18-42Q-44-30-50-50M18-42Q44-30 50-50M-9-36Q-14-2-32-7M9-36Q14-2 32-7"
        stroke={violet.shade}
        width={9}
      />
      <Stroke
        d="M-15-38Q-32-10-50-24M15-38Q32-10 50-24M-4-36Q-2-14-10-5M4-36Q2-14 10-5"
        stroke={violet.base}
        width={9}
      />
      <Ellipse cy={-59} rx={28} ry={27} fill={violet.base} />
      {[-10, 10].map(x => (
        <G key={x}>
          <Circle cx={x} cy={-56} r={6} fill={white.base} />
          <Circle cx={x} cy={-55} r={3} fill={charcoal.base} />
        </G>
      ))}
      <Stroke d="M-5-44q5 4 10 0" stroke={charcoal.base} width={2} />
    </G>
  );
}

export function SpiderWeb() {
  const sectorAngles = [0, 45, 90, 135, 180, 225, 270, 315];
  return (
    <G transform="translate(0 -46)">
      {sectorAngles.map(angle => (
        <Stroke
          key={angle}
          d="M0 0H45M40 0Q30 12 28.3 28.3M27 0Q20 8 19 19M14 0Q11 4 10 10"
          transform={`rotate(${angle})`}
          stroke={violet.base}
          width={2}
        />
      ))}
      <Stroke
        d="M10 8l20 18M8 14l24 6M8 21l24-8M11 27l18-20"
        stroke={walnut.shade}
        width={2.2}
      />
      <Circle cx={20} cy={17} r={7} fill={walnut.shade} />
    </G>
  );
}

export function Egg() {
  return (
    <G>
      <Path
        d="M0-86C14-86 24-62 24-48S14-24 0-24-24-34-24-48-14-86 0-86z"
        fill={cream.base}
      />
      <Path
        d="M4-85C16-80 24-60 24-48S14-24 4-24C16-40 16-66 4-85z"
        fill={cream.shade}
      />
      <Path
        d="M-26-40H26C26-24 16-16 6-14V-7L17-3V0H-17V-3L-6-7V-14C-16-16-26-24-26-40z"
        fill={red.base}
      />
      <Path
        d="M14-40H26C26-24 16-16 6-14C12-22 14-30 14-40z"
        fill={red.shade}
      />
    </G>
  );
}

export function Nest() {
  return (
    <G>
      <Ellipse cy={-38} rx={47} ry={11} fill={walnut.shade} />
      <Ellipse cx={-22} cy={-46} rx={13} ry={17} fill={water.shade} />
      <Ellipse cx={22} cy={-46} rx={13} ry={17} fill={water.shade} />
      <Ellipse cy={-50} rx={14} ry={19} fill={cream.base} />
      <Path
        d="M-50-40Q0-26 50-40C48-12 28 0 0 0S-48-12-50-40z"
        fill={walnut.base}
      />
      <Stroke
        d="M-56-36Q-20-22 16-28M-4-20Q30-18 57-38M-44-20Q-20-8 8-11M20-9Q36-12 48-22"
        stroke={wood.base}
        width={3}
      />
      <Stroke
        d="M-52-24Q-30-16-14-19M22-29L46-34"
        stroke={walnut.shade}
        width={3}
      />
    </G>
  );
}
