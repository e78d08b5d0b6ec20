import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/**
 * A decorative SVG that takes its size from `style`. The whole `viewBox` stays
 * visible, centered on the bottom edge; shapes outside it fill the remaining space.
 */
export function Canvas({ viewBox, style, children }) {
  return (
    <View aria-hidden style={[styles.canvas, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', pointerEvents: 'none' },
});
