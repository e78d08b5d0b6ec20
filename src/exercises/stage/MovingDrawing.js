import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useStageScale } from './Stage';

/**
 * Draws SVG `children` within `radius` stage units of their origin, in a view
 * centered on (`x`, `y`). An animated `style` moves the view without redrawing it.
 */
export function MovingDrawing({ x = 0, y = 0, radius, style, children }) {
  const scale = useStageScale();
  const size = 2 * radius * scale;
  const position = { left: (x - radius) * scale, top: (y - radius) * scale };
  return (
    <Animated.View aria-hidden style={[styles.drawing, position, style]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
