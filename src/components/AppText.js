import { Text } from 'react-native';
import { typography, useTheme } from '../theme';

const LARGE_VARIANTS = ['display', 'title'];

/**
 * @param {keyof typography} props.variant
 * @param {string} props.color A theme color name, such as `textMuted`.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.4 : 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
