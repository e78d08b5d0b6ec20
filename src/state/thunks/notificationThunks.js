import { selectUser } from '../selectors/sessionSelectors';
import { updateDevice } from '../slices/deviceSlice';
import { recordNotificationRequest } from '../slices/preferencesSlice';
import { updateProfile } from './accountThunks';

export const refreshNotificationPermission =
  () =>
  async (dispatch, _getState, { notifications }) => {
    dispatch(
      updateDevice({
        hasNotificationPermission: await notifications.hasPermission(),
      }),
    );
  };

/** Shows the system prompt unless it has been answered. Resolves with whether permission is granted. */
export const requestNotificationPermission =
  () =>
  async (dispatch, _getState, { notifications }) => {
    const isGranted = await notifications.requestPermission();
    dispatch(updateDevice({ hasNotificationPermission: isGranted }));
    dispatch(recordNotificationRequest());
    return isGranted;
  };

/** The reminder stays off when notification permission is denied. */
export const setReminderEnabled = reminderEnabled => async dispatch => {
  if (!reminderEnabled || (await dispatch(requestNotificationPermission()))) {
    await dispatch(updateProfile({ reminderEnabled }));
  }
};

export const registerPushToken =
  () =>
  async (dispatch, getState, { push }) => {
    const pushToken = await push.register();
    const user = selectUser(getState());
    if (user && pushToken && pushToken !== user.pushToken) {
      await dispatch(updateProfile({ pushToken }));
    }
  };
