import { View } from 'react-native';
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

function getChipColors(colors, area, isSelected) {
  if (isSelected) {
    return { tint: colors.inverseSurface, text: colors.onInverseSurface };
  }
  return colors.areas[area] ?? { tint: colors.surfaceMuted, text: colors.text };
}

/** A filter (`role` radio or checkbox, with `isSelected`) or a small link (`role` button), tinted by `area`. */
export function Chip({
  label,
  area,
  icon,
  isSelected,
  role = 'radio',
  ...touchableProps
}) {
  const styles = useStyles();
  const { tint, text } = getChipColors(useTheme().colors, area, isSelected);
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.touchArea}
      {...touchableProps}
    >
      <View style={[styles.chip, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={16} style={{ color: text }} />}
        <AppText
          variant="control"
          numberOfLines={1}
          style={[styles.label, { color: text }]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  touchArea: {
    minHeight: minTouchTarget.adult,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: minTouchTarget.adult,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
}));
