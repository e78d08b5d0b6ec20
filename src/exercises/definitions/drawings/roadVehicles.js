import { Circle, G, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';

const { blue, charcoal, cream, steel, water, yellow } = palette;

function Wheels({ offset }) {
  return [-offset, offset].map(x => (
    <G key={x}>
      <Circle cx={x} cy={-11} r={11} fill={charcoal.base} />
      <Circle cx={x} cy={-11} r={4.5} fill={steel.base} />
    </G>
  ));
}

export function SchoolBus() {
  return (
    <G>
      <Rect
        x={-62}
        y={-66}
        width={124}
        height={55}
        rx={11}
        fill={yellow.base}
      />
      <Rect x={-62} y={-31} width={124} height={5} fill={yellow.shade} />
      {[-53, -31, -9, 13].map(x => (
        <Rect
          key={x}
          x={x}
          y={-57}
          width={17}
          height={19}
          rx={3}
          fill={blue.base}
        />
      ))}
      <Rect x={37} y={-57} width={18} height={31} rx={3} fill={blue.shade} />
      <Wheels offset={34} />
    </G>
  );
}

export function Van() {
  return (
    <G>
      <Path
        d="M-44-68H22Q30-68 34-60L44-42Q56-40 56-28V-12H-54V-58Q-54-68-44-68z"
        fill={blue.base}
      />
      <Path d="M12-60H24L35-41H12z" fill={water.base} />
      <Stroke d="M4-62V-14M12-34h8" stroke={blue.shade} width={2.5} />
      <Rect x={-54} y={-40} width={56} height={7} fill={cream.base} />
      <Circle cx={51} cy={-30} r={4} fill={yellow.base} />
      <Wheels offset={31} />
    </G>
  );
}
