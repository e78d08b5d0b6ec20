import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  registerPushToken,
  selectIsForeground,
  selectIsOffline,
  selectUserId,
} from '../state';

/** Keeps this session's push token on the server. */
export function usePushRegistration() {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const isForeground = useSelector(selectIsForeground);
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    if (userId && isForeground && !isOffline) {
      // A failure is retried at the next reconnection or return to the foreground.
      dispatch(registerPushToken()).catch(() => {});
    }
  }, [dispatch, userId, isForeground, isOffline]);
}
