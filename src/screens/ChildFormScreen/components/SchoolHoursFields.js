import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  TimeRangeFields,
  Field,
  ListGroup,
  SwitchRow,
} from '../../../components';
import { WEEKDAYS } from '../../../domain';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

function HoursAndDays({ disabled }) {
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
      <TimeRangeFields
        startName="schoolStart"
        endName="schoolEnd"
        disabled={disabled}
      />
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
        title={strings.schedule.schoolHours}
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
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
