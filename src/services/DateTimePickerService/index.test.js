import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

// On Android the library requires its native modules at import.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});
const {
  DateTimePickerAndroid,
} = require('@react-native-community/datetimepicker');
const { createDateTimePickerService } = require('.');

const { Dialog } = createDateTimePickerService();
const SELECTED_DATE = new Date(2022, 8, 1, 21);
const props = {
  mode: 'date',
  title: 'Birth date',
  value: new Date(2027, 0, 13),
  maximumDate: new Date(2027, 0, 20),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  const selectDate = date =>
    fireEvent(screen.getByTestId('date-time-picker'), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  const pressButton = name =>
    fireEvent.press(screen.getByRole('button', { name }));

  test('confirms the selected date only on Done', () => {
    render(<Dialog {...props} />);

    selectDate(SELECTED_DATE);
    pressButton('Done');

    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('confirms the displayed date when the value is beyond the maximum', () => {
    render(<Dialog {...props} value={new Date(2028, 0, 1)} />);

    pressButton('Done');

    expect(props.onConfirm).toHaveBeenCalledWith(props.maximumDate);
  });

  test('discards the selection on Close', () => {
    render(<Dialog {...props} />);

    selectDate(SELECTED_DATE);
    pressButton('Close');

    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  const openMock = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const dismissMock = jest
    .spyOn(DateTimePickerAndroid, 'dismiss')
    .mockResolvedValue(true);
  const getDialogOptions = () => openMock.mock.lastCall[0];

  test('opens the system dialog with the value and its limit', () => {
    render(<Dialog {...props} />);

    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: props.value,
      maximumDate: props.maximumDate,
    });
  });

  test('does not reopen on a later render', () => {
    render(<Dialog {...props} />);

    screen.rerender(
      <Dialog {...props} value={new Date(props.value)} onConfirm={jest.fn()} />,
    );

    expect(openMock).toHaveBeenCalledTimes(1);
  });

  test('confirms the selected date to the latest callback', () => {
    const latestOnConfirm = jest.fn();
    render(<Dialog {...props} />);
    screen.rerender(<Dialog {...props} onConfirm={latestOnConfirm} />);

    getDialogOptions().onValueChange({ nativeEvent: {} }, SELECTED_DATE);

    expect(latestOnConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test.each(['onDismiss', 'onError'])(
    'cancels when the library calls %s',
    callbackName => {
      render(<Dialog {...props} />);

      getDialogOptions()[callbackName]();

      expect(props.onCancel).toHaveBeenCalledTimes(1);
    },
  );

  test('dismisses the system dialog on unmount', () => {
    render(<Dialog {...props} mode="time" />);

    screen.unmount();

    expect(dismissMock).toHaveBeenCalledWith('time');
  });
}
