import { ActivityIndicator } from 'react-native';
import {
  createStyles,
  minTouchTarget,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'onPrimary',
  text: 'primary',
  dangerText: 'danger',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {icon && !isLoading && <Icon name={icon} size={20} color={labelColor} />}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => {
  const textButton = {
    minHeight: minTouchTarget.adult,
    paddingHorizontal: spacing.sm,
  };
  return {
    button: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    primary: { backgroundColor: colors.primary },
    secondary: {
      backgroundColor: colors.surface,
      borderWidth: 1.5,
      borderColor: colors.border,
    },
    danger: { backgroundColor: colors.danger },
    text: textButton,
    dangerText: textButton,
    label: { flexShrink: 1 },
  };
});
