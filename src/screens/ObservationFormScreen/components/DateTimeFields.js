import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DateTimeField } from '../../../components';
import { CLOCK_INTERVAL_MS } from '../../../config/constants';
import { selectNow, selectToday } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatRelativeDate, formatTime } from '../../../utils/format';
import { formatDateTimeValue } from '../observationFormValues';

/** `savedDateTime` is always valid, since a note written in another time zone can be ahead of this clock. */
export function DateTimeFields({ savedDateTime }) {
  const { trigger } = useFormContext();
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  // `now` lags the phone's clock by up to one interval.
  const latestDateTime = formatDateTimeValue(now + CLOCK_INTERVAL_MS);
  const { field, fieldState } = useController({
    name: 'dateTime',
    rules: {
      validate: dateTime =>
        !dateTime ||
        dateTime === savedDateTime ||
        dateTime <= latestDateTime ||
        strings.observationForm.inFuture,
    },
  });
  const [date, time] = (field.value ?? formatDateTimeValue(now)).split(' ');

  function changeDateTime(dateTime) {
    field.onChange(dateTime);
    trigger('dateTime');
  }

  return (
    <View style={styles.row}>
      <DateTimeField
        mode="date"
        label={strings.observationForm.date}
        value={date}
        valueText={formatRelativeDate(date, today)}
        maximumDate={today}
        onChange={newDate => changeDateTime(`${newDate} ${time}`)}
        style={styles.field}
      />
      <DateTimeField
        mode="time"
        label={strings.observationForm.time}
        value={time}
        valueText={field.value ? formatTime(time) : strings.observationForm.now}
        error={fieldState.error?.message}
        onChange={newTime => changeDateTime(`${date} ${newTime}`)}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, maxWidth: '100%' },
});
