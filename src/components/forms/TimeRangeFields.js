import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { DateTimeField } from './DateTimeField';

const MIN_FIELD_WIDTH = 133;

/** Two react-hook-form time fields whose end must come after the start. */
export function TimeRangeFields({ control, startName, endName, disabled }) {
  const { field: start } = useController({
    control,
    name: startName,
    rules: { deps: endName },
  });
  const { field: end, fieldState } = useController({
    control,
    name: endName,
    rules: {
      validate: (endTime, values) =>
        endTime > values[startName] || strings.schedule.endTooEarly,
    },
  });
  const fieldStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale,
  };
  return (
    <View style={styles.row}>
      <DateTimeField
        mode="time"
        label={strings.schedule.start}
        value={start.value}
        onChange={start.onChange}
        disabled={disabled}
        style={fieldStyle}
      />
      <DateTimeField
        mode="time"
        label={strings.schedule.end}
        value={end.value}
        onChange={end.onChange}
        error={fieldState.error?.message}
        disabled={disabled}
        style={fieldStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
