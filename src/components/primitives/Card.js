import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

/** A rounded surface, pressable when `onPress` is given. `isFlush` lets a picture reach its edges. */
export function Card({ isFlush = false, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isFlush ? styles.flush : styles.padded, style]}
      {...containerProps}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
  flush: { overflow: 'hidden' },
}));
