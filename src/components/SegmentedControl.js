import { View } from 'react-native';
import { createStyles, minTouchTarget, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** @param {{value: string, label: string}[]} props.options */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="control"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  touchArea: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: minTouchTarget.adult,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, ...shadows.card },
}));
