import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { DateTimeField, Field, SegmentedControl } from '../../../components';
import { getAgeMonths, suggestEnvironment } from '../../../domain';
import { selectToday } from '../../../state';
import { strings } from '../../../translations';

export function AgeFields({ savedBirthDate, disabled }) {
  const today = useSelector(selectToday);
  const { field: environment } = useController({ name: 'environment' });
  const { field: birthDate, fieldState } = useController({
    name: 'birthDate',
    rules: {
      required: strings.children.birthDateRequired,
      // A member in a later time zone may have saved a date that is still ahead here.
      validate: date =>
        date <= today ||
        date === savedBirthDate ||
        strings.children.birthDateInFuture,
    },
  });
  const hasValidDate = birthDate.value !== null && birthDate.value <= today;
  const suggestedEnvironment = hasValidDate
    ? suggestEnvironment(birthDate.value, today)
    : null;

  function changeBirthDate(date) {
    birthDate.onChange(date);
    // A correction within the same age group keeps the parent's override.
    if (suggestEnvironment(date, today) !== suggestedEnvironment) {
      environment.onChange(suggestEnvironment(date, today));
    }
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={strings.children.birthDate}
        value={birthDate.value}
        onChange={changeBirthDate}
        maximumDate={today}
        hint={
          hasValidDate
            ? strings.children.age(getAgeMonths(birthDate.value, today))
            : undefined
        }
        error={fieldState.error?.message}
        disabled={disabled}
      />
      <Field
        label={strings.children.environment}
        hint={
          suggestedEnvironment === '0-3' && environment.value === '3-6'
            ? strings.children.environmentTooYoungHint
            : strings.children.environmentHint
        }
      >
        <SegmentedControl
          label={strings.children.environment}
          options={strings.children.environments}
          value={environment.value}
          onChange={environment.onChange}
          disabled={disabled}
        />
      </Field>
    </>
  );
}
