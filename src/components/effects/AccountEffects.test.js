import { act, waitFor } from '@testing-library/react-native';
import { createPushService } from '../../services/PushService';
import { selectIsPlusActive, signIn, signOut } from '../../state';
import { buildMemberScenario } from '../../testing/familyScenarios';
import { buildUser } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { createServiceDoubles } from '../../testing/serviceDoubles';

async function returnToForeground({ setForeground }) {
  await act(async () => setForeground(false));
  await act(async () => setForeground(true));
}

describe('daily reminder', () => {
  const user = buildUser({ reminderEnabled: true });

  test('it is scheduled again on a return to the foreground', async () => {
    const { services, setForeground } = await renderApp({ user });
    await act(async () => setForeground(false));
    services.notifications.scheduleDailyReminder.mockClear();
    await act(async () => setForeground(true));
    expect(services.notifications.scheduleDailyReminder).toHaveBeenCalledTimes(
      1,
    );
  });

  test('it is cancelled on sign-out', async () => {
    const { dispatch, services } = await renderApp({ user });
    expect(services.notifications.cancelDailyReminder).not.toHaveBeenCalled();
    await act(() => dispatch(signOut()));
    expect(services.notifications.cancelDailyReminder).toHaveBeenCalled();
  });

  test('it is turned off after permission is revoked in the system settings', async () => {
    const app = await renderApp({ user });
    app.services.notifications.hasPermission.mockResolvedValue(false);
    app.services.notifications.requestPermission.mockResolvedValue(false);
    await returnToForeground(app);
    await waitFor(() => expect(app.server.user.reminderEnabled).toBe(false));
  });

  test('a new phone requests permission and then schedules it', async () => {
    const { notifications } = createServiceDoubles();
    notifications.hasPermission.mockResolvedValue(false);
    await renderApp({ user, services: { notifications } });
    await waitFor(() =>
      expect(notifications.scheduleDailyReminder).toHaveBeenCalled(),
    );
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a denial while offline does not repeat the system prompt', async () => {
    const app = await renderApp({ user });
    await act(async () => app.setConnected(false));
    app.services.notifications.hasPermission.mockResolvedValue(false);
    app.services.notifications.requestPermission.mockResolvedValue(false);
    await returnToForeground(app);
    await returnToForeground(app);
    expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(
      1,
    );
  });
});

describe('push token', () => {
  test('it is sent after sign-in', async () => {
    const { dispatch, server, services } = await renderApp({ user: null });
    services.push.register.mockResolvedValue('push-token');
    await act(() => dispatch(signIn('google')));
    await waitFor(() => expect(server.user.pushToken).toBe('push-token'));
  });

  test('an unchanged token is sent once', async () => {
    const app = await renderApp();
    app.services.push.register.mockResolvedValue('push-token');
    await returnToForeground(app);
    await returnToForeground(app);
    expect(app.server.listRequests('PATCH /me')).toHaveLength(1);
  });

  test('the release push service registers none', async () => {
    const { server } = await renderApp({
      services: { push: createPushService() },
    });
    expect(server.listRequests('PATCH /me')).toEqual([]);
  });
});

describe('entitlement change', () => {
  test('it activates Plus on the owner’s phone', async () => {
    const { select, services } = await renderApp();
    await act(async () => services.billing.onEntitlementChange.emit('renewal'));
    await waitFor(() => expect(select(selectIsPlusActive)).toBe(true));
  });

  test('it is submitted again after a server failure', async () => {
    const app = await renderApp();
    const restoreRoute = app.server.reject(
      'POST /family/plus',
      503,
      'service_unavailable',
    );
    await act(async () =>
      app.services.billing.onEntitlementChange.emit('renewal'),
    );
    restoreRoute();
    await returnToForeground(app);
    await waitFor(() => expect(app.select(selectIsPlusActive)).toBe(true));
    expect(app.server.listRequests('POST /family/plus')).toHaveLength(2);
  });

  test('it is not submitted from a member’s phone', async () => {
    const { server, services } = await renderApp(buildMemberScenario());
    await act(async () => services.billing.onEntitlementChange.emit('renewal'));
    expect(server.listRequests('POST /family/plus')).toEqual([]);
  });
});
