import dayjs from 'dayjs';
import { NativeModules, Platform } from 'react-native';
import { createFakeNotifeeModule } from '../../testing/fakeNotifeeModule';
import { setTimeZone } from '../../testing/timeZone';

// The library's own JavaScript, with its validation, runs against the stand-in.
const nativeModule = createFakeNotifeeModule(Platform.OS);
NativeModules.NotifeeApiModule = nativeModule;
const {
  default: notifee,
  AlarmType,
  AuthorizationStatus,
  EventType,
} = require('@notifee/react-native');
const { createNotificationService } = require('.');

const REMINDER = {
  time: '19:00',
  title: 'A moment to note',
  body: 'What did you notice today?',
};
const MESSAGE = {
  id: 'message-1',
  title: 'New note',
  body: 'Dad wrote about Mia',
  data: { inboxItemId: 'item-1' },
};

jest.spyOn(notifee, 'onForegroundEvent');
jest.spyOn(notifee, 'onBackgroundEvent');

const emitEvent = (subscriptionName, type, notification) =>
  notifee[subscriptionName].mock.lastCall[0]({
    type,
    detail: { notification },
  });

/** Fires reminders with the app closed, and returns their local times. */
async function fireReminders(
  count,
  { hasBackgroundEvents = Platform.OS === 'android' } = {},
) {
  const localTimes = [];
  while (localTimes.length < count) {
    const notification = nativeModule.fireNextTrigger();
    localTimes.push(dayjs().format('MM-DD HH:mm Z'));
    if (hasBackgroundEvents) {
      createNotificationService();
      await emitEvent('onBackgroundEvent', EventType.DELIVERED, notification);
    }
  }
  return localTimes;
}

let notifications;

beforeEach(() => {
  setTimeZone('America/Chicago');
  jest.useFakeTimers({ now: new Date('2027-03-12T12:00-06:00') });
  nativeModule.triggers.clear();
  nativeModule.displayedNotifications.clear();
  notifications = createNotificationService();
});

afterEach(() => jest.useRealTimers());

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])(
  'reports the authorization status %s as %s',
  async (status, expectedResult) => {
    const settings = { authorizationStatus: AuthorizationStatus[status] };
    nativeModule.requestPermission.mockResolvedValue(settings);
    nativeModule.getNotificationSettings.mockResolvedValue(settings);

    expect(await notifications.requestPermission()).toBe(expectedResult);
    expect(await notifications.hasPermission()).toBe(expectedResult);
  },
);

describe('daily reminder', () => {
  test('fires at 19:00 in Chicago on both sides of 2027-03-14 without running JavaScript', async () => {
    await notifications.scheduleDailyReminder(REMINDER);

    expect(await fireReminders(4, { hasBackgroundEvents: false })).toEqual([
      '03-12 19:00 -06:00',
      '03-13 19:00 -06:00',
      '03-14 19:00 -05:00',
      '03-15 19:00 -05:00',
    ]);
  });

  test('fires once a day at 19:00 while the app stays closed for a year', async () => {
    const expectedTimes = Array.from({ length: 365 }, (_, index) =>
      dayjs(new Date(2027, 2, 12 + index, 19)).format('MM-DD [19:00] Z'),
    );

    await notifications.scheduleDailyReminder(REMINDER);

    expect(await fireReminders(365)).toEqual(expectedTimes);
  });

  test.each(['08:30', '12:00'])(
    'starts tomorrow when set to %s at 12:00',
    async time => {
      await notifications.scheduleDailyReminder({ ...REMINDER, time });

      expect(await fireReminders(1)).toEqual([`03-13 ${time} -06:00`]);
    },
  );

  test('skips the day on which 02:30 does not exist', async () => {
    jest.setSystemTime(new Date('2027-03-13T12:00-06:00'));

    await notifications.scheduleDailyReminder({ ...REMINDER, time: '02:30' });

    expect(await fireReminders(2)).toEqual([
      '03-15 02:30 -05:00',
      '03-16 02:30 -05:00',
    ]);
  });

  test('replaces the previous time', async () => {
    await notifications.scheduleDailyReminder(REMINDER);

    await notifications.scheduleDailyReminder({ ...REMINDER, time: '20:15' });

    expect(await fireReminders(2)).toEqual([
      '03-12 20:15 -06:00',
      '03-13 20:15 -06:00',
    ]);
  });

  test('stays cancelled when turned off while it is being scheduled', async () => {
    await Promise.all([
      notifications.scheduleDailyReminder(REMINDER),
      notifications.cancelDailyReminder(),
    ]);

    expect(nativeModule.triggers.size).toBe(0);
  });

  test('stays cancelled after a late delivery event', async () => {
    await notifications.scheduleDailyReminder(REMINDER);
    const notification = nativeModule.fireNextTrigger();
    await notifications.cancelDailyReminder();

    await emitEvent('onForegroundEvent', EventType.DELIVERED, notification);

    expect(nativeModule.triggers.size).toBe(0);
  });
});

test('displays a message with its data', async () => {
  const { title, body, data } = MESSAGE;

  await notifications.displayMessage({ title, body, data });

  expect([...nativeModule.displayedNotifications.values()]).toMatchObject([
    { title, body, data },
  ]);
});

describe('onOpen', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'delivers a press from %s',
    async subscriptionName => {
      const listener = jest.fn();
      notifications.onOpen(listener);

      await emitEvent(subscriptionName, EventType.PRESS, MESSAGE);

      expect(listener.mock.calls).toEqual([[MESSAGE.data]]);
    },
  );

  test('ignores a dismissal', async () => {
    const listener = jest.fn();
    notifications.onOpen(listener);

    await emitEvent('onForegroundEvent', EventType.DISMISSED, MESSAGE);

    expect(listener).not.toHaveBeenCalled();
  });

  describe('after a cold start', () => {
    beforeEach(async () => {
      nativeModule.getInitialNotification.mockResolvedValueOnce({
        notification: MESSAGE,
      });
      notifications = createNotificationService();
      await jest.runAllTimersAsync();
    });

    test('delivers the press to the first subscription only', () => {
      const listener = jest.fn();
      const unsubscribe = notifications.onOpen(listener);
      unsubscribe();

      notifications.onOpen(listener);

      expect(listener.mock.calls).toEqual([[MESSAGE.data]]);
    });

    test('ignores the same press when it also arrives as an event', async () => {
      const listener = jest.fn();
      notifications.onOpen(listener);

      await emitEvent('onForegroundEvent', EventType.PRESS, MESSAGE);

      expect(listener).toHaveBeenCalledTimes(1);
    });
  });
});

if (Platform.OS === 'android') {
  test('uses an alarm type that needs no permission', async () => {
    await notifications.scheduleDailyReminder(REMINDER);

    const [{ trigger }] = nativeModule.triggers.values();
    expect(trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('keeps only the latest reminder on display', async () => {
    await notifications.scheduleDailyReminder(REMINDER);

    await fireReminders(3, { hasBackgroundEvents: false });
    await fireReminders(1);

    expect(nativeModule.displayedNotifications.size).toBe(1);
  });

  test('gives a message a created channel and the default press action', async () => {
    await notifications.displayMessage(MESSAGE);

    const [channel] = nativeModule.createChannel.mock.lastCall;
    const [{ android }] = nativeModule.displayedNotifications.values();
    expect(android).toMatchObject({
      channelId: channel.id,
      pressAction: { id: 'default' },
    });
  });
}
