import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components';
import { strings } from '../../translations';

function clampDate(date, minimumDate, maximumDate) {
  return new Date(
    Math.min(Math.max(date, minimumDate ?? -Infinity), maximumDate ?? Infinity),
  );
}

/** Shows the system date or time wheels in a sheet. */
export function Dialog({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  // UIDatePicker clamps the date that it shows without reporting a change.
  const [date, setDate] = useState(() =>
    clampDate(value, minimumDate, maximumDate),
  );
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        testID="date-time-picker"
        display="spinner"
        mode={mode}
        value={date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <Button label={strings.common.done} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
