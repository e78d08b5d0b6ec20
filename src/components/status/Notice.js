import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { minTouchTarget, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const TONES = {
  neutral: {
    background: 'surfaceMuted',
    color: 'text',
    defaultIcon: 'information-circle-outline',
  },
  info: {
    background: 'primaryTint',
    color: 'text',
    defaultIcon: 'information-circle-outline',
  },
  warning: {
    background: 'warningTint',
    color: 'warning',
    defaultIcon: 'shield-checkmark-outline',
  },
  danger: {
    background: 'dangerTint',
    color: 'danger',
    defaultIcon: 'alert-circle-outline',
  },
};

/** An inline message. With `onPress` it is a button that leads to the next step. */
export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { background, color, defaultIcon } = TONES[tone];
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'danger' && !onPress;
  const Container = onPress ? Touchable : View;

  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAlert, message]);

  return (
    <Container
      role={isAlert ? 'alert' : undefined}
      onPress={onPress}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      {!isLargeText && (
        <Icon name={icon ?? defaultIcon} size={20} color={color} />
      )}
      <View style={styles.text}>
        {title && (
          <AppText variant="control" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="bodySmall" color={color}>
          {message}
        </AppText>
      </View>
      {onPress && (
        <Icon
          name="chevron-forward"
          size={18}
          color={color}
          style={styles.chevron}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: minTouchTarget.adult,
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  text: { flex: 1, gap: 2 },
  chevron: { alignSelf: 'center' },
});
