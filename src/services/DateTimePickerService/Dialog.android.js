import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Shows the system date or time dialog for as long as it is mounted. */
export function Dialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const confirmDate = useEffectEvent((_event, date) => onConfirm(date));
  const cancelDialog = useEffectEvent(() => onCancel());
  // Opening again on a later render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: confirmDate,
      onDismiss: cancelDialog,
      onError: cancelDialog,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
