import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, Field } from '../../../components';
import { selectChildren } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

/** Renders nothing when the family's only child is already chosen. */
export function ChildField() {
  const children = useSelector(selectChildren);
  // A draft can outlive the profile that it is about.
  const isKnownChild = childId => children.some(child => child.id === childId);
  const { field, fieldState } = useController({
    name: 'childId',
    rules: {
      validate: childId =>
        isKnownChild(childId) || strings.observationForm.childRequired,
    },
  });

  if (children.length === 1 && isKnownChild(field.value)) {
    return null;
  }
  return (
    <Field
      label={strings.observationForm.child}
      error={fieldState.error?.message}
    >
      <View role="radiogroup" style={styles.chips}>
        {children.map(child => (
          <Chip
            key={child.id}
            label={child.name}
            icon={child.isReadOnly ? 'lock-closed-outline' : undefined}
            isSelected={child.id === field.value}
            onPress={() => field.onChange(child.id)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
