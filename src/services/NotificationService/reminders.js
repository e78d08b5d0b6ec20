import notifee, {
  AlarmType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { createAndroidOptions } from './androidOptions';

// An iOS trigger repeats by local time. An Android trigger repeats by a fixed interval, which
// shifts at a clock change. Android therefore gets one trigger for each of the next seven
// days, and each delivery computes all seven again.
const { dayCount, repeatFrequency } = Platform.select({
  ios: { dayCount: 1, repeatFrequency: RepeatFrequency.DAILY },
  android: { dayCount: 7, repeatFrequency: RepeatFrequency.WEEKLY },
});

// Notifee rejects a timestamp that passes before its trigger is created.
const MIN_LEAD_SECONDS = 5;

export const REMINDER_IDS = Array.from(
  { length: dayCount },
  (_, index) => `reminder-${index}`,
);

/**
 * Returns the next `dayCount` occurrences of the local `HH:mm` time, in epoch milliseconds.
 * Two candidate days can lack one: today, and a day whose clock change skips that time.
 */
function getNextTimestamps(time) {
  const [hour, minute] = time.split(':').map(Number);
  const earliest = dayjs().add(MIN_LEAD_SECONDS, 'second');
  return Array.from(
    { length: dayCount + 2 },
    (_, dayOffset) =>
      new Date(
        earliest.year(),
        earliest.month(),
        earliest.date() + dayOffset,
        hour,
        minute,
      ),
  )
    .filter(date => earliest.isBefore(date) && date.getHours() === hour)
    .slice(0, dayCount)
    .map(date => date.getTime());
}

/** A trigger replaces the pending trigger with the same id. */
export async function scheduleReminders({ time, title, body }) {
  const android = await createAndroidOptions('reminders');
  await Promise.all(
    getNextTimestamps(time).map((timestamp, index) =>
      notifee.createTriggerNotification(
        {
          id: REMINDER_IDS[index],
          title,
          body,
          data: { type: 'reminder', time },
          android,
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          repeatFrequency,
          // An exact alarm needs a permission that Android 14 denies by default.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      ),
    ),
  );
}

export function cancelReminders() {
  return notifee.cancelTriggerNotifications(REMINDER_IDS);
}

/** Realigns the pending triggers, if any, with local time. */
export async function rescheduleReminders() {
  const triggers = await notifee.getTriggerNotifications();
  const trigger = triggers.find(({ notification }) =>
    REMINDER_IDS.includes(notification.id),
  );
  if (trigger) {
    const { title, body, data } = trigger.notification;
    await scheduleReminders({ time: data.time, title, body });
  }
}
