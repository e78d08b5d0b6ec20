import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** A wall in the tint of `area`, with a table from `tableY` down. */
export function Backdrop({ area, tableY }) {
  const { colors } = useTheme();
  return (
    <G>
      <Rect
        x={4}
        y={2}
        width={312}
        height={393}
        rx={22}
        fill={colors.areas[area].tint}
      />
      <Circle cx={160} cy={tableY - 110} r={138} fill={colors.sceneHighlight} />
      <Path
        d={`M4 ${tableY}H316V373a22 22 0 0 1-22 22H26a22 22 0 0 1-22-22z`}
        fill={colors.sceneTableEdge}
      />
    </G>
  );
}
