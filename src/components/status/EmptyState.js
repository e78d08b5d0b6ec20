import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SpotIllustration } from '../../illustrations';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';

const MIN_ILLUSTRATION_SIZE = 88;
const MAX_ILLUSTRATION_SIZE = 228;
// The bars, a title, the text and the button, which a small phone should show without scrolling.
const RESERVED_HEIGHT = 470;

/** An empty, error or locked state: a picture, what happened and the next step. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  const { height, fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const illustrationSize = Math.min(
    MAX_ILLUSTRATION_SIZE,
    Math.max(MIN_ILLUSTRATION_SIZE, height / fontScale - RESERVED_HEIGHT),
  );
  return (
    <View style={[styles.container, isTablet && styles.tabletContainer]}>
      <SpotIllustration name={illustration} size={illustrationSize} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  // Growing would push the content that follows to the far end of the screen.
  tabletContainer: { flexGrow: 0, paddingVertical: 2 * spacing.xxl },
  message: { maxWidth: 320 },
  action: { minWidth: 220, marginTop: spacing.md },
});
