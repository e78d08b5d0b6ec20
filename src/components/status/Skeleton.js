import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStyles, radii, spacing } from '../../theme';
import { strings } from '../../translations';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Placeholder blocks shown while a first load is under way. */
export function Skeleton({ height, rowCount = 1, columnCount = 1 }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={[styles.rows, !isMotionReduced && PULSE]}
    >
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={[styles.block, { height }]} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  block: {
    flex: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
