import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatLocalDate, formatLocalTime, parseLocalDate } from '../../domain';
import { useServices } from '../../services/ServicesContext';
import { strings } from '../../translations';
import { formatDate, formatTime, parseTime } from '../../utils/format';
import { PickerField } from './PickerField';

const MODES = {
  date: {
    icon: 'calendar-outline',
    serializeDate: formatLocalDate,
    formatValue: formatDate,
    parseValue: parseLocalDate,
  },
  time: {
    icon: 'time-outline',
    serializeDate: formatLocalTime,
    formatValue: formatTime,
    parseValue: parseTime,
  },
};

/**
 * A field for a `YYYY-MM-DD` date or an `HH:mm` time. Values are parsed and formatted
 * in local time, so a date never passes through UTC.
 */
export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const { Dialog } = useServices().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const { icon, serializeDate, formatValue, parseValue } = MODES[mode];

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date) {
    setIsOpen(false);
    onChange(serializeDate(date));
  }

  return (
    <>
      <PickerField
        icon={icon}
        valueText={value ? formatValue(value) : undefined}
        placeholder={strings.common.choose}
        onPress={openDialog}
        {...fieldProps}
      />
      {isOpen && (
        <Dialog
          mode={mode}
          title={fieldProps.label}
          value={value ? parseValue(value) : new Date()}
          minimumDate={minimumDate && dayjs(minimumDate).toDate()}
          maximumDate={maximumDate && dayjs(maximumDate).endOf('day').toDate()}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
