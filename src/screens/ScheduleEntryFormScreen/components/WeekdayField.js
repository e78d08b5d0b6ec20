import { Picker } from '@react-native-picker/picker';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../../components';
import { WEEKDAYS } from '../../../domain';
import {
  createStyles,
  fontFamilies,
  radii,
  spacing,
  useTheme,
} from '../../../theme';
import { strings } from '../../../translations';

export function WeekdayField() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field } = useController({ name: 'weekday' });
  return (
    <Field label={strings.schedule.day}>
      <View style={styles.frame}>
        <Picker
          aria-label={strings.schedule.day}
          accessibilityLabel={strings.schedule.day}
          selectedValue={String(field.value)}
          onValueChange={value => field.onChange(Number(value))}
          dropdownIconColor={colors.textMuted}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {WEEKDAYS.map(weekday => (
            <Picker.Item
              key={weekday}
              label={strings.common.weekdays[weekday]}
              value={String(weekday)}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  picker: {
    minHeight: 50,
    borderWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  wheel: {
    height: 132,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 18,
  },
}));
