import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  DateTimeField,
  Field,
  ListGroup,
  SwitchRow,
} from '../../../components';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function HoursAndDays({ disabled }) {
  const { field: start } = useController({
    name: 'schoolStart',
    rules: { deps: 'schoolEnd' },
  });
  const { field: end, fieldState: endState } = useController({
    name: 'schoolEnd',
    rules: {
      validate: (schoolEnd, { schoolStart }) =>
        schoolEnd > schoolStart || strings.children.schoolEndTooEarly,
    },
  });
  const { field: weekdays, fieldState: weekdaysState } = useController({
    name: 'schoolWeekdays',
    rules: { required: strings.children.schoolDaysRequired },
  });

  function toggleWeekday(weekday) {
    const otherWeekdays = weekdays.value.filter(value => value !== weekday);
    weekdays.onChange(
      weekdays.value.includes(weekday)
        ? otherWeekdays
        : [...otherWeekdays, weekday].sort(),
    );
  }

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <DateTimeField
          mode="time"
          label={strings.children.schoolStart}
          value={start.value}
          onChange={start.onChange}
          disabled={disabled}
          style={styles.time}
        />
        <DateTimeField
          mode="time"
          label={strings.children.schoolEnd}
          value={end.value}
          onChange={end.onChange}
          error={endState.error?.message}
          disabled={disabled}
          style={styles.time}
        />
      </View>
      <Field
        label={strings.children.schoolDays}
        error={weekdaysState.error?.message}
      >
        <View style={styles.weekdays}>
          {WEEKDAYS.map(weekday => (
            <Chip
              key={weekday}
              role="checkbox"
              label={strings.common.shortWeekdays[weekday]}
              aria-label={strings.common.weekdays[weekday]}
              isSelected={weekdays.value.includes(weekday)}
              disabled={disabled}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </View>
      </Field>
    </View>
  );
}

export function SchoolHoursFields({ disabled }) {
  const { field: hasSchoolHours } = useController({ name: 'hasSchoolHours' });
  return (
    <ListGroup>
      <SwitchRow
        icon="school-outline"
        title={strings.children.schoolHours}
        description={strings.children.schoolHoursDescription}
        value={hasSchoolHours.value}
        onChange={hasSchoolHours.onChange}
        disabled={disabled}
      />
      {hasSchoolHours.value && <HoursAndDays disabled={disabled} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  time: { flexGrow: 1, flexBasis: 140 },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
