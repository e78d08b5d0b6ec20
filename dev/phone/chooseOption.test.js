import { Alert } from 'react-native';
import { chooseOption } from './chooseOption';

const OPTIONS = { Mom: 'owner', Dad: 'member' };
const alertMock = jest.spyOn(Alert, 'alert');

test.each([
  ['Dad', 'member'],
  ['Cancel', null],
])('resolves the button %s with %s', async (buttonText, expectedValue) => {
  alertMock.mockImplementation((_title, _message, buttons) =>
    buttons.find(({ text }) => text === buttonText).onPress(),
  );

  expect(await chooseOption('Test login', OPTIONS)).toBe(expectedValue);
});

test('resolves with null when the alert is dismissed', async () => {
  alertMock.mockImplementation((_title, _message, _buttons, { onDismiss }) =>
    onDismiss(),
  );

  expect(await chooseOption('Test login', OPTIONS)).toBeNull();
});
