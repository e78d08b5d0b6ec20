import { View } from 'react-native';
import { createStyles, minTouchTarget, spacing } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const MAX_BADGE_COUNT = 99;
const ICON_COLORS = {
  raised: 'text',
  filled: 'onPrimary',
  tinted: 'primary',
  plain: 'textMuted',
};

export function IconButton({
  icon,
  label,
  variant = 'raised',
  badgeCount = 0,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" color="onPrimary" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: minTouchTarget.adult,
    height: minTouchTarget.adult,
    borderRadius: minTouchTarget.adult / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.surface, ...shadows.card },
  filled: { backgroundColor: colors.primary, ...shadows.card },
  tinted: { backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
