import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Linking, Platform } from 'react-native';
import { createAndroidOptions } from './androidOptions';
import { createPressQueue } from './pressQueue';
import {
  cancelReminders,
  REMINDER_IDS,
  rescheduleReminders,
  scheduleReminders,
} from './reminders';

const isAuthorized = ({ authorizationStatus }) =>
  [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL].includes(
    authorizationStatus,
  );

async function displayMessage({ title, body, data }) {
  const android = await createAndroidOptions('family');
  await notifee.displayNotification({
    title,
    body,
    data,
    android,
    ios: { sound: 'default' },
  });
}

/**
 * Call this at the entry point's top level: with the app closed, Android evaluates the
 * entry point without rendering in order to deliver Notifee's background events.
 */
export function createNotificationService() {
  const pressQueue = createPressQueue();
  const reminderLock = new Mutex();

  async function handleEvent({ type, detail: { notification } }) {
    if (type === EventType.PRESS) {
      pressQueue.addPress(notification);
    }
    if (
      type === EventType.DELIVERED &&
      Platform.OS === 'android' &&
      REMINDER_IDS.includes(notification.id)
    ) {
      await reminderLock.runExclusive(rescheduleReminders);
      await notifee.cancelDisplayedNotifications(
        REMINDER_IDS.filter(id => id !== notification.id),
      );
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initialPress => {
    if (initialPress) {
      pressQueue.addPress(initialPress.notification);
    }
  });

  return {
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    scheduleDailyReminder: reminder =>
      reminderLock.runExclusive(() => scheduleReminders(reminder)),
    cancelDailyReminder: () => reminderLock.runExclusive(cancelReminders),
    displayMessage,
    openSettings: () => Linking.openSettings(),
    onOpen: pressQueue.subscribe,
  };
}
