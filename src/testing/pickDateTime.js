import { act } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { pressControl } from './pressControl';

/** Opens the date or time field named `label` and confirms the local time `dateTimeText`. */
export async function pickDateTime(services, label, dateTimeText) {
  await pressControl(new RegExp(`^${label},`));
  const { onConfirm } = services.dateTimePicker.Dialog.mock.lastCall[0];
  await act(async () => onConfirm(dayjs(dateTimeText).toDate()));
}
