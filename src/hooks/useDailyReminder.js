import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import {
  refreshNotificationPermission,
  requestNotificationPermission,
  selectAppPhase,
  selectIsForeground,
  selectIsOffline,
  selectIsReminderEnabled,
  selectNotificationPermission,
  selectUser,
  setReminderEnabled,
} from '../state';
import { strings } from '../translations';

/** The scheduled reminder is kept for as long as the session or the permission is unknown. */
function selectReminderAction(state) {
  const permission = selectNotificationPermission(state);
  if (
    permission === 'unknown' ||
    ['loading', 'storageError'].includes(selectAppPhase(state))
  ) {
    return 'keep';
  }
  return selectIsReminderEnabled(state) && permission === 'granted'
    ? 'schedule'
    : 'cancel';
}

/** Keeps the phone's scheduled reminder in step with the profile and the notification permission. */
export function useDailyReminder() {
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const action = useSelector(selectReminderAction);
  const isEnabled = useSelector(selectIsReminderEnabled);
  const time = useSelector(state => selectUser(state)?.reminderTime);
  const permission = useSelector(selectNotificationPermission);
  const isForeground = useSelector(selectIsForeground);
  const isOffline = useSelector(selectIsOffline);

  // Both the permission and the time zone can change while the app is in the background.
  useEffect(() => {
    if (isForeground) {
      dispatch(refreshNotificationPermission());
    }
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (action === 'cancel') {
      notifications.cancelDailyReminder();
    } else if (action === 'schedule') {
      notifications.scheduleDailyReminder({ time, ...strings.inbox.reminder });
    }
  }, [notifications, action, time, isForeground]);

  // The reminder was turned on before this sign-in, possibly on another phone.
  useEffect(() => {
    if (isEnabled && permission === 'notRequested') {
      dispatch(requestNotificationPermission());
    }
  }, [dispatch, isEnabled, permission]);

  useEffect(() => {
    if (isEnabled && permission === 'denied' && !isOffline) {
      // A failure is retried at the next reconnection or launch.
      dispatch(setReminderEnabled(false)).catch(() => {});
    }
  }, [dispatch, isEnabled, permission, isOffline]);
}
