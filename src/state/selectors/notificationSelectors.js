import { selectUser } from './sessionSelectors';

/** 'unknown' until the system has been queried, then 'granted', 'denied' or 'notRequested'. */
export function selectNotificationPermission({ device, preferences }) {
  if (device.hasNotificationPermission === null) {
    return 'unknown';
  }
  if (device.hasNotificationPermission) {
    return 'granted';
  }
  return preferences.hasRequestedNotifications ? 'denied' : 'notRequested';
}

/** A user without a family has no journal to be reminded of. */
export function selectIsReminderEnabled(state) {
  const user = selectUser(state);
  return Boolean(user?.familyId && user.reminderEnabled);
}
