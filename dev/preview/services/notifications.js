import { createEmitter } from '../../../src/utils/createEmitter';

const REQUESTED_KEY = 'notifications/requested';
const LAUNCH_PRESS_KEY = 'notifications/launchPress';

/**
 * Logs notifications to the panel, whose buttons press them.
 *
 * @param options.controls Its `notificationAccess` ('granted' or 'denied') answers the permission prompt.
 */
export function createNotificationService({ controls, logEvent }) {
  const presses = createEmitter();
  let scheduledReminder = null;
  let latestData = null;

  const hasPermission = async () =>
    localStorage.getItem(REQUESTED_KEY) !== null &&
    controls.notificationAccess === 'granted';

  async function displayMessage({ title, body, data }) {
    if (await hasPermission()) {
      latestData = data;
      logEvent('Notification', `${title}\n${body}`);
    } else {
      logEvent('Hidden without permission', `${title}\n${body}`);
    }
  }

  return {
    hasPermission,
    displayMessage,
    requestPermission() {
      localStorage.setItem(REQUESTED_KEY, 'true');
      return hasPermission();
    },
    openSettings: async () => logEvent('System settings', 'Opened'),
    async scheduleDailyReminder({ time, title, body }) {
      scheduledReminder = { title, body, data: { type: 'reminder', time } };
      logEvent('Reminder', `Scheduled daily at ${time}`);
    },
    async cancelDailyReminder() {
      if (scheduledReminder) {
        scheduledReminder = null;
        logEvent('Reminder', 'Cancelled');
      }
    },
    onOpen(listener) {
      const launchData = JSON.parse(sessionStorage.getItem(LAUNCH_PRESS_KEY));
      sessionStorage.removeItem(LAUNCH_PRESS_KEY);
      if (launchData) {
        listener(launchData);
      }
      return presses.subscribe(listener);
    },

    // The panel calls the next three.
    deliverReminder: () =>
      scheduledReminder && displayMessage(scheduledReminder),
    pressNotification: () => latestData && presses.emit(latestData),
    launchFromNotification() {
      sessionStorage.setItem(LAUNCH_PRESS_KEY, JSON.stringify(latestData));
      window.location.reload();
    },
  };
}
