import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  DateTimeField,
  ListGroup,
  Notice,
  NotificationPrompt,
  SectionHeader,
  SwitchRow,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import {
  selectNotificationPermission,
  setReminderEnabled,
  updateProfile,
} from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

export function NotificationSection({ user }) {
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const isDenied = useSelector(selectNotificationPermission) === 'denied';
  const update = useAsyncAction(dispatch);
  const isReminderOn = user.reminderEnabled && !isDenied;
  return (
    <>
      <SectionHeader title={strings.settings.notifications} />
      <ListGroup>
        <SwitchRow
          icon="alarm-outline"
          title={strings.settings.reminder}
          description={strings.settings.reminderDescription}
          value={isReminderOn}
          disabled={update.isRunning}
          onChange={isEnabled => update.run(setReminderEnabled(isEnabled))}
        />
        {isReminderOn && (
          <DateTimeField
            mode="time"
            label={strings.settings.reminderTime}
            value={user.reminderTime}
            disabled={update.isRunning}
            onChange={reminderTime =>
              update.run(updateProfile({ reminderTime }))
            }
            style={styles.timeField}
          />
        )}
        <SwitchRow
          icon="mail-outline"
          title={strings.settings.weeklyEmail}
          description={
            user.email
              ? strings.settings.weeklyEmailDescription
              : strings.errors.email_unavailable
          }
          value={user.weeklyEmailEnabled}
          disabled={update.isRunning || !user.email}
          onChange={weeklyEmailEnabled =>
            update.run(updateProfile({ weeklyEmailEnabled }))
          }
        />
      </ListGroup>
      {update.errorMessage && (
        <Notice tone="danger" message={update.errorMessage} />
      )}
      <NotificationPrompt />
      {isDenied && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title={strings.inbox.deniedTitle}
          message={strings.inbox.deniedMessage}
          onPress={() => notifications.openSettings()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeField: { padding: spacing.lg, paddingTop: spacing.md },
});
