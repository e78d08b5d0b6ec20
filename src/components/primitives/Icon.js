import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../theme';

/**
 * A decorative Ionicon; `color` is a theme color name. The font is linked natively, so this
 * uses the package's exported glyph map and leaves its runtime font loader out of the bundle.
 */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colors[color] }, style]}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'Ionicons', userSelect: 'none' },
});
