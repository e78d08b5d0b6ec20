const DAY_MS = 24 * 60 * 60 * 1000;
// Keyed by Notifee's RepeatFrequency.
const REPEAT_DAY_COUNTS = { 1: 1, 2: 7 };

/** Android adds a fixed interval (TimestampTriggerModel.java); iOS matches local time (NotifeeCoreUtil.m). */
function getRepeatTimestamp({ timestamp, repeatFrequency }, platform) {
  const dayCount = REPEAT_DAY_COUNTS[repeatFrequency];
  const date = new Date(timestamp);
  return platform === 'android'
    ? timestamp + dayCount * DAY_MS
    : date.setDate(date.getDate() + dayCount);
}

/** A stand-in for Notifee's native module. `triggers` maps ids to `{ notification, trigger }`. */
export function createFakeNotifeeModule(platform) {
  const triggers = new Map();
  const displayedNotifications = new Map();
  const deleteIds = async (map, ids) => ids.forEach(id => map.delete(id));

  return {
    triggers,
    displayedNotifications,

    /** Sets Jest's clock to the earliest trigger, displays it, and returns its notification. */
    fireNextTrigger() {
      const [{ notification, trigger }] = [...triggers.values()].sort(
        (first, second) => first.trigger.timestamp - second.trigger.timestamp,
      );
      jest.setSystemTime(trigger.timestamp);
      trigger.timestamp = getRepeatTimestamp(trigger, platform);
      displayedNotifications.set(notification.id, notification);
      return notification;
    },

    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    displayNotification: async notification =>
      displayedNotifications.set(notification.id, notification),
    createTriggerNotification: async (notification, trigger) =>
      triggers.set(notification.id, { notification, trigger }),
    getTriggerNotifications: async () => [...triggers.values()],
    cancelTriggerNotificationsWithIds: ids => deleteIds(triggers, ids),
    cancelAllNotificationsWithIds: (ids, notificationType) =>
      deleteIds(
        { 1: displayedNotifications, 2: triggers }[notificationType],
        ids,
      ),
  };
}
