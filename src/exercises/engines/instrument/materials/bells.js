import { Circle, G, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../../../illustrations/primitives';
import { palette } from '../../../../theme';
import { Backdrop } from '../../../materials';

export function BellStand({ x, y, height }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={-6}
        y={-height}
        width={12}
        height={height}
        fill={palette.walnut.base}
      />
      <Rect
        x={2}
        y={-height}
        width={4}
        height={height}
        fill={palette.walnut.shade}
      />
      <Path
        d="M-26 0V-6Q-26-14-14-15L-6-22H6L14-15Q26-14 26-6V0z"
        fill={palette.walnut.base}
      />
      <Path d="M14 0V-15Q26-14 26-6V0z" fill={palette.walnut.shade} />
    </G>
  );
}

export function BellDome({ radius, color }) {
  return (
    <G transform={`scale(${radius / 36})`}>
      <Circle cy={-33} r={6} fill={palette.walnut.shade} />
      <Path d="M-33 20C-33-14-20-30 0-30S33-14 33 20z" fill={color.base} />
      <Path
        d="M6-29.5C23-26 33-10 33 20H19C20-2 16-20 6-29.5z"
        fill={color.shade}
      />
      <Rect x={-36} y={17} width={72} height={10} rx={5} fill={color.shade} />
      <Stroke
        d="M-22 4Q-21-12-11-19"
        stroke={palette.white.base}
        width={5}
        strokeOpacity={0.6}
      />
    </G>
  );
}

function Background({ keys }) {
  return (
    <G>
      <Backdrop area="art" tableY={360} />
      <Rect
        x={8}
        y={184}
        width={304}
        height={12}
        rx={6}
        fill={palette.wood.shade}
      />
      <Rect
        x={8}
        y={180}
        width={304}
        height={11}
        rx={5.5}
        fill={palette.wood.base}
      />
      {keys.map(({ sound, center, bounds }) => {
        const surfaceY = bounds.y + bounds.height;
        return (
          <BellStand
            key={sound}
            x={center.x}
            y={surfaceY}
            height={surfaceY - center.y}
          />
        );
      })}
    </G>
  );
}

export const bells = {
  Background,
  Key: BellDome,
  swingDegrees: 20,
  squashRatio: 0,
  vibrationMs: 1600,
};
