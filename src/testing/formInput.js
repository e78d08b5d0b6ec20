import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from './pressControl';

/** Replaces the text of the field with this label. */
export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens the date or time dialog with the button `name`, and confirms `date`. */
export async function pickDateTime(services, name, date) {
  await pressControl(name);
  const [{ onConfirm }] = services.dateTimePicker.Dialog.mock.lastCall;
  await act(async () => onConfirm(date));
}
