import { G, Rect } from 'react-native-svg';
import { palette } from '../../../../theme';

export function PouringTray() {
  return (
    <G>
      <Rect
        x={10}
        y={346}
        width={300}
        height={44}
        rx={16}
        fill={palette.walnut.shade}
      />
      <Rect
        x={10}
        y={340}
        width={300}
        height={44}
        rx={16}
        fill={palette.walnut.base}
      />
      <Rect
        x={16}
        y={345}
        width={288}
        height={34}
        rx={12}
        fill={palette.wood.shade}
      />
    </G>
  );
}
