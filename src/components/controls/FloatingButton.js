import { useFocusEffect } from '@react-navigation/native';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  createStyles,
  maxCompactFontScale,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { raiseToasts } from '../overlays/ToastHost';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function FloatingButton({ label, icon = 'add', onPress }) {
  const styles = useStyles();
  const [startColor, endColor] = useTheme().colors.brandGradient;
  const gradientId = useId();
  const isLargeText = useIsLargeText();
  useFocusEffect(raiseToasts);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isLargeText && styles.iconOnly]}
    >
      <View style={[StyleSheet.absoluteFill, styles.gradient]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Icon name={icon} color="onBrand" />
      {!isLargeText && (
        <AppText
          variant="bodyStrong"
          color="onBrand"
          maxFontSizeMultiplier={maxCompactFontScale}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.button,
    ...shadows.floating,
  },
  iconOnly: { width: 52, justifyContent: 'center', paddingHorizontal: 0 },
  gradient: { borderRadius: radii.button, overflow: 'hidden' },
}));
