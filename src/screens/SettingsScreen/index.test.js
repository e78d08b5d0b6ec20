import { act, screen, waitFor } from '@testing-library/react-native';
import { createObservation, saveDraft, selectUnitSystem } from '../../state';
import {
  buildMemberScenario,
  buildOwnerScenario,
} from '../../testing/familyScenarios';
import { buildUser, CHILD_ID, PLUS } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import {
  enterText,
  pickDateTime,
  pressControl,
} from '../../testing/userActions';

const renderSettings = options =>
  renderApp({ tab: 'FamilyTab', screen: 'Settings', ...options });

async function submitName(name) {
  await pressControl('Change your name, Mom');
  await enterText('Name', name);
  await pressControl('Save');
}

describe('display name', () => {
  test('a new name is saved without surrounding spaces', async () => {
    const { server } = await renderSettings();
    await submitName('  Mama ');
    expect(
      await screen.findByLabelText('Change your name, Mama'),
    ).toBeOnTheScreen();
    expect(server.user.displayName).toBe('Mama');
  });

  test('a blank name gets a field error', async () => {
    await renderSettings();
    await submitName('  ');
    expect(
      await screen.findByText(/Enter the name your family knows/),
    ).toBeOnTheScreen();
  });

  test('a save while offline keeps the input', async () => {
    const { setConnected } = await renderSettings();
    await act(async () => setConnected(false));
    await submitName('Mama');
    await screen.findByText(/This needs a connection/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mama');
  });
});

describe('reminder', () => {
  test('turning it on schedules it at the profile’s time', async () => {
    const { services } = await renderSettings();
    await pressControl('Daily reminder', 'switch');
    await waitFor(() =>
      expect(services.notifications.scheduleDailyReminder).toHaveBeenCalledWith(
        expect.objectContaining({ time: '19:00' }),
      ),
    );
  });

  test('a new time reschedules it', async () => {
    const { services } = await renderSettings({
      user: buildUser({ reminderEnabled: true }),
    });
    await pickDateTime(services, 'Reminder time', '2027-01-13 20:15');
    await waitFor(() =>
      expect(
        services.notifications.scheduleDailyReminder,
      ).toHaveBeenLastCalledWith(expect.objectContaining({ time: '20:15' })),
    );
  });

  test('a denied permission leaves it off', async () => {
    const { server, services } = await renderSettings();
    services.notifications.requestPermission.mockResolvedValue(false);
    await pressControl('Daily reminder', 'switch');
    await screen.findByText('Notifications are off');
    expect(screen.getByLabelText('Daily reminder')).not.toBeChecked();
    expect(server.user.reminderEnabled).toBe(false);
  });

  test('the denied notice opens the system settings', async () => {
    const { services } = await renderSettings();
    services.notifications.requestPermission.mockResolvedValue(false);
    await pressControl('Daily reminder', 'switch');
    await pressControl('Notifications are off');
    expect(services.notifications.openSettings).toHaveBeenCalled();
  });
});

describe('weekly email', () => {
  test('turning it on updates the profile', async () => {
    const { server } = await renderSettings();
    await pressControl('Weekly email', 'switch');
    await waitFor(() =>
      expect(screen.getByLabelText('Weekly email')).toBeChecked(),
    );
    expect(server.user.weeklyEmailEnabled).toBe(true);
  });

  test('it is disabled without a verified address', async () => {
    await renderSettings({ user: buildUser({ email: null }) });
    expect(screen.getByLabelText('Weekly email')).toBeDisabled();
  });
});

test('the chosen units are stored', async () => {
  const { select } = await renderSettings();
  await pressControl('ft and lb', 'radio');
  expect(select(selectUnitSystem)).toBe('imperial');
});

describe('subscription', () => {
  test.each([
    [
      'an active plan',
      { plusActive: true, plusExpiresAt: new Date(2027, 1, 10).toISOString() },
      /Paid until February 10, 2027/,
    ],
    [
      'a lapsed plan',
      { plusExpiresAt: new Date(2027, 0, 2).toISOString() },
      'Plus ended on January 2, 2027',
    ],
  ])('%s shows its expiry date', async (_, familyFields, expectedText) => {
    await renderSettings(buildOwnerScenario(familyFields));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Restore purchases activates Plus', async () => {
    const { services } = await renderSettings();
    services.billing.restore.mockResolvedValue('entitlement');
    await pressControl('Restore purchases');
    expect(await screen.findByText('Little Shelf Plus')).toBeOnTheScreen();
  });

  test('a member is told who manages it', async () => {
    await renderSettings(buildMemberScenario(PLUS));
    expect(
      screen.getByText('Mom manages your family’s subscription.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Restore purchases')).toBeNull();
  });
});

describe('sign-out', () => {
  test.each([
    ['Sign out', 'Sign out of this phone', 'DELETE /auth/session'],
    ['Sign out of all phones', 'Sign out everywhere', 'DELETE /auth/sessions'],
  ])('“%s”, then “%s”, sends %s', async (label, confirmLabel, route) => {
    const { server } = await renderSettings();
    await pressControl(label);
    await pressControl(confirmLabel);
    await screen.findByText('Continue with Google');
    await waitFor(() => expect(server.listRequests(route)).toHaveLength(1));
  });

  test('a draft with only a photo adds a warning to the confirmation', async () => {
    const { dispatch } = await renderSettings();
    await act(() =>
      dispatch(
        saveDraft('observation-1', { note: '', photoFileName: 'photo.jpg' }),
      ),
    );

    await pressControl('Sign out');

    expect(
      screen.getByText(/hasn’t reached your family yet/),
    ).toBeOnTheScreen();
  });

  test('an unsent note adds a warning to the confirmation', async () => {
    const { dispatch, setConnected } = await renderSettings();
    await act(async () => {
      setConnected(false);
      await dispatch(
        createObservation({ childId: CHILD_ID, note: 'Poured alone.' }),
      );
    });
    await pressControl('Sign out');
    expect(
      screen.getByText(/hasn’t reached your family yet/),
    ).toBeOnTheScreen();
  });
});
