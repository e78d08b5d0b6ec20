import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with this accessible name, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
