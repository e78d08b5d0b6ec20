import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  registerPushToken,
  selectIsForeground,
  selectIsOffline,
  selectNotificationPermission,
  selectUserId,
} from '../state';

/** Keeps this session's push token on the server. A provider may issue one only once permission is granted. */
export function usePushRegistration() {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const permission = useSelector(selectNotificationPermission);
  const isForeground = useSelector(selectIsForeground);
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    if (userId && permission !== 'unknown' && isForeground && !isOffline) {
      // A failure is retried at the next reconnection or return to the foreground.
      dispatch(registerPushToken()).catch(() => {});
    }
  }, [dispatch, userId, permission, isForeground, isOffline]);
}
