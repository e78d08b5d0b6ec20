import { createContext, useContext } from 'react';
import { Text } from 'react-native';
import { typography, useTheme } from '../../theme';

// Large variants grow less than body text, as the system's own text styles do.
const MAX_VARIANT_SCALES = {
  display: 1.2,
  title: 1.3,
  heading: 1.7,
  subheading: 1.8,
  instruction: 1.6,
};

export const MAX_FONT_SCALE = 2;

/** Lowers the largest text scale for a part of the screen that does not scroll. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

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
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        MAX_VARIANT_SCALES[variant] ?? maxFontScale,
      )}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
