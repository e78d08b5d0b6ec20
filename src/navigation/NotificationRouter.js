import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { markInboxItemRead, selectIsForeground } from '../state';
import { openNotificationTarget } from './openNotificationTarget';

/**
 * A navigator layout that displays pushes and opens the target of a pressed notification.
 * During an exercise a push reaches only the inbox, and a target waits for the adult's exit.
 */
export function NotificationRouter({ state, navigation, children }) {
  const dispatch = useDispatch();
  const { notifications, push } = useServices();
  const [pendingTarget, setPendingTarget] = useState(null);
  const isExerciseOpen = state.routes[state.index].name === 'Exercise';
  const isExerciseVisible = useSelector(selectIsForeground) && isExerciseOpen;

  useEffect(
    () =>
      push.onMessage(message => {
        if (!isExerciseVisible) {
          notifications.displayMessage(message);
        }
      }),
    [notifications, push, isExerciseVisible],
  );
  useEffect(() => push.onOpen(setPendingTarget), [push]);
  useEffect(() => notifications.onOpen(setPendingTarget), [notifications]);

  useEffect(() => {
    if (!pendingTarget || isExerciseOpen) {
      return;
    }
    setPendingTarget(null);
    openNotificationTarget(navigation, pendingTarget);
    if (pendingTarget.inboxItemId) {
      // After a storage failure the item stays unread.
      dispatch(markInboxItemRead(pendingTarget.inboxItemId)).catch(() => {});
    }
  }, [dispatch, navigation, pendingTarget, isExerciseOpen]);

  return children;
}
