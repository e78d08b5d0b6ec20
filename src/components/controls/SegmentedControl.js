import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyles, minTouchTarget, radii } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';

const TRACK_PADDING = 3;

/**
 * @param {Record<string, string>} props.options The label of each value, in display order.
 * @param props.isInline True beside other content. In Yoga, unlike CSS, a growing
 * segment expands the control to the full width of its row.
 */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  disabled,
  isInline = false,
  style,
}) {
  const styles = useStyles();
  const isStacked = useIsLargeText() && Object.keys(options).length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {Object.entries(options).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-label={optionLabel}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(optionValue)}
            style={[
              styles.touchArea,
              !isInline && styles.growingTouchArea,
              isStacked && styles.stackedTouchArea,
            ]}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="control"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {optionLabel}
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
    borderRadius: minTouchTarget.adult / 2,
    backgroundColor: colors.surfaceMuted,
  },
  touchArea: { maxWidth: '100%', padding: TRACK_PADDING },
  growingTouchArea: { flexGrow: 1 },
  stackedTouchArea: { flexBasis: '100%' },
  segment: {
    minHeight: minTouchTarget.adult - 2 * TRACK_PADDING,
    minWidth: 52,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.button,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, ...shadows.card },
}));
