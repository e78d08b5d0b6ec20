import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { strings } from '../translations';
import { formatDate, formatTime } from '../utils/format';
import { PickerField } from './PickerField';

const MODES = {
  date: {
    icon: 'calendar-outline',
    valueFormat: 'YYYY-MM-DD',
    formatValue: formatDate,
    parseValue: date => dayjs(date).toDate(),
  },
  time: {
    icon: 'time-outline',
    valueFormat: 'HH:mm',
    formatValue: formatTime,
    parseValue: time =>
      dayjs(`${dayjs().format('YYYY-MM-DD')} ${time}`).toDate(),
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
  const { icon, valueFormat, formatValue, parseValue } = MODES[mode];

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date) {
    setIsOpen(false);
    onChange(dayjs(date).format(valueFormat));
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
