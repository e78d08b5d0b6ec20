import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

/** Waits for the control with this accessible name, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, because it can depend on a later step of the test.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Replaces the text of the field with this label. */
export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Presses the button whose name starts with `label`, and confirms the local `dateTime` (text or a Date). */
export async function pickDateTime(services, label, dateTime) {
  await pressControl(new RegExp(`^${label}`));
  const [{ onConfirm }] = services.dateTimePicker.Dialog.mock.lastCall;
  await act(async () => onConfirm(dayjs(dateTime).toDate()));
}
