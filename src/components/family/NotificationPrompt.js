import { useDispatch, useSelector } from 'react-redux';
import {
  requestNotificationPermission,
  selectMembers,
  selectNotificationPermission,
  selectUser,
} from '../../state';
import { strings } from '../../translations';
import { Notice } from '../status/Notice';

// A push needs a provider's token, and another member to cause it.
const selectCanReceivePushes = state =>
  Boolean(selectUser(state)?.pushToken) && selectMembers(state).length > 1;

/** Offers the system's permission prompt once pushes can arrive, until it is answered. */
export function NotificationPrompt() {
  const dispatch = useDispatch();
  const permission = useSelector(selectNotificationPermission);
  const canReceivePushes = useSelector(selectCanReceivePushes);
  if (permission !== 'notRequested' || !canReceivePushes) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="notifications-outline"
      title={strings.inbox.permissionTitle}
      message={strings.inbox.permissionMessage}
      onPress={() => dispatch(requestNotificationPermission())}
    />
  );
}
