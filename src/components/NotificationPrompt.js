import { useDispatch, useSelector } from 'react-redux';
import {
  requestNotificationPermission,
  selectMembers,
  selectNotificationPermission,
} from '../state';
import { strings } from '../translations';
import { Notice } from './Notice';

/** Offers the system's permission prompt once the family has a second member, until it is answered. */
export function NotificationPrompt() {
  const dispatch = useDispatch();
  const permission = useSelector(selectNotificationPermission);
  const memberCount = useSelector(selectMembers).length;
  if (permission !== 'notRequested' || memberCount < 2) {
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
