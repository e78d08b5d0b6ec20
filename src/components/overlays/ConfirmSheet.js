import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { Notice } from '../status/Notice';
import { Sheet } from './Sheet';

/** The content of a `ConfirmSheet`. Calls `onClose` when `onConfirm` resolves and shows its error when it rejects. */
export function Confirmation({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = strings.common.cancel,
  onConfirm,
  onClose,
  children,
}) {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <>
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {children}
      {confirmation.errorMessage && (
        <Notice tone="danger" message={confirmation.errorMessage} />
      )}
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </>
  );
}

/** Asks before an irreversible action. */
export function ConfirmSheet({ title, onClose, ...confirmationProps }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Confirmation onClose={onClose} {...confirmationProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.xs },
});
