import { View } from 'react-native';
import { createStyles, maxCompactFontScale, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A status pill, usually positioned over a picture. */
export function Badge({ label, icon, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={14} />}
      <AppText
        variant="label"
        maxFontSizeMultiplier={maxCompactFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
