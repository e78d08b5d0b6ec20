import { Circle, G, Rect } from 'react-native-svg';
import { roundStroke } from '../../../../illustrations/primitives';
import { materialColors, palette } from '../../../../theme';

const TACK_COUNT = 14;

/** A hand drum seen from above, centered on the origin. */
function HandDrum({ radius, color }) {
  const tackRadius = radius - 7;
  const tackSpacing = (2 * Math.PI * tackRadius) / TACK_COUNT;
  return (
    <G>
      <Circle cy={17} r={radius} fill={palette.charcoal.base} opacity={0.18} />
      <Circle cy={12} r={radius - 1} fill={color.shade} />
      <Circle r={radius} fill={color.base} />
      <Circle
        r={tackRadius}
        {...roundStroke}
        stroke={palette.yellow.base}
        strokeWidth={6}
        strokeDasharray={[0.1, tackSpacing - 0.1]}
      />
      <Circle r={radius - 14} fill={materialColors.sand.base} />
      <Circle
        cx={-2}
        cy={-2}
        r={radius - 18}
        fill={materialColors.sandpaper.base}
      />
      <Circle r={radius / 5.5} fill={color.base} />
    </G>
  );
}

function Background() {
  return (
    <G>
      <Rect
        x={4}
        y={140}
        width={312}
        height={255}
        rx={22}
        fill={palette.green.base}
      />
      <Rect
        x={14}
        y={150}
        width={292}
        height={235}
        rx={14}
        {...roundStroke}
        stroke={palette.cream.base}
        strokeWidth={2.5}
        strokeOpacity={0.6}
        strokeDasharray={[8, 8]}
      />
    </G>
  );
}

export const drums = {
  Background,
  Key: HandDrum,
  swingDegrees: 0,
  squashRatio: 0.06,
  vibrationMs: 500,
};
