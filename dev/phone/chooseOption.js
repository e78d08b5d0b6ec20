import { Alert } from 'react-native';

/**
 * Shows the keys of `options` in a system alert, and resolves with the chosen value, or with
 * null when cancelled. Android shows the first three, and cancels with Back.
 */
export function chooseOption(title, options) {
  return new Promise(resolve => {
    const cancelChoice = () => resolve(null);
    const buttons = Object.entries(options).map(([text, value]) => ({
      text,
      onPress: () => resolve(value),
    }));
    Alert.alert(
      title,
      undefined,
      [...buttons, { text: 'Cancel', style: 'cancel', onPress: cancelChoice }],
      {
        cancelable: true,
        onDismiss: cancelChoice,
      },
    );
  });
}
