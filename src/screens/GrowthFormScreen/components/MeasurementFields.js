import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText, TextField } from '../../../components';
import {
  getAcceptedRange,
  getUnits,
  validateMeasurement,
} from '../../../domain';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing, useTheme } from '../../../theme';
import { strings } from '../../../translations';
import { getRecordFields } from '../growthFormValues';

function getErrorText(measure, fields, unitSystem) {
  // Reported once, beneath the last of the two measures.
  if (
    measure === 'weightKg' &&
    fields.heightCm === null &&
    fields.weightKg === null
  ) {
    return strings.growth.valueRequired;
  }
  const messages = {
    notANumber: strings.growth.notANumber,
    outOfRange: strings.growth.outOfRange(
      strings.growth.measures[measure],
      ...getAcceptedRange(measure, unitSystem),
    ),
  };
  return messages[validateMeasurement(measure, fields[measure])];
}

/** One input per unit of `measure`, validated together. */
export function MeasurementFields({ measure, unitSystem }) {
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { field, fieldState } = useController({
    name: measure,
    rules: {
      deps: 'weightKg',
      validate: (_textByUnit, values) =>
        getErrorText(measure, getRecordFields(values, unitSystem), unitSystem),
    },
  });
  return (
    <View style={styles.container}>
      <View style={isLargeText ? styles.stack : styles.row}>
        {getUnits(measure, unitSystem).map((unit, index) => (
          <TextField
            key={unit}
            ref={index === 0 ? field.ref : undefined}
            label={strings.growth.fieldLabel(
              strings.growth.measures[measure],
              unit,
            )}
            inputMode="decimal"
            // iOS adds a Done bar to the decimal pad, which has no return key.
            enterKeyHint="done"
            value={field.value[unit]}
            onChangeText={text =>
              field.onChange({ ...field.value, [unit]: text })
            }
            style={!isLargeText && styles.field}
            inputStyle={fieldState.error && { borderColor: colors.danger }}
          />
        ))}
      </View>
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  field: { flex: 1 },
});
