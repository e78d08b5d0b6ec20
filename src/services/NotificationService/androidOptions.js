import notifee from '@notifee/react-native';
import { lightColors } from '../../theme/colors';
import { strings } from '../../translations';

/** Creates the channel if it is absent, and resolves with a notification's `android` options. */
export async function createAndroidOptions(channelId) {
  await notifee.createChannel({
    id: channelId,
    name: strings.device.channels[channelId],
    sound: 'default',
  });
  return {
    channelId,
    color: lightColors.primary,
    smallIcon: 'ic_notification',
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
  };
}
