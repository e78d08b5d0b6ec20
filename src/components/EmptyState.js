import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SpotIllustration } from '../illustrations';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

const MAX_ILLUSTRATION_SIZE = 240;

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
  return (
    <View style={styles.container}>
      <SpotIllustration
        name={illustration}
        size={Math.min(
          MAX_ILLUSTRATION_SIZE,
          (height * 0.27) / Math.max(1, fontScale),
        )}
      />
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
  message: { maxWidth: 320 },
  action: { minWidth: 220, marginTop: spacing.md },
});
