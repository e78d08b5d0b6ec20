import { useAsyncAction } from '../hooks/useAsyncAction';
import { strings } from '../translations';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/** Asks before an irreversible action. Closes when `onConfirm` resolves and shows its error when it rejects. */
export function ConfirmSheet({
  title,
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
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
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
    </Sheet>
  );
}
