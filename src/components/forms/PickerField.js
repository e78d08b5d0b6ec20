import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { Field, useFieldStyles } from './Field';

/** A field that shows `valueText` and opens a picker when pressed. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  disabled,
  ...fieldProps
}) {
  const fieldStyles = useFieldStyles();
  const text = valueText ?? placeholder;
  return (
    <Field label={label} {...fieldProps}>
      <Touchable
        aria-label={`${label}, ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[
          fieldStyles.input,
          fieldProps.error && fieldStyles.invalidInput,
          disabled && fieldStyles.readOnlyInput,
          styles.row,
        ]}
      >
        <AppText color={valueText ? 'text' : 'textMuted'} style={styles.text}>
          {text}
        </AppText>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
