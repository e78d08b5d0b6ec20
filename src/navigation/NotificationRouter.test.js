import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPressQueue } from '../services/NotificationService/pressQueue';
import { buildInboxItem, buildObservation } from '../testing/records';
import { renderApp } from '../testing/renderApp';
import { createServiceDoubles } from '../testing/serviceDoubles';

const OBSERVATION = buildObservation();
const INBOX_ITEM = buildInboxItem({
  type: 'observation',
  targetRef: OBSERVATION.id,
});
const MESSAGE = {
  title: 'New note',
  body: 'Dad wrote about Mia',
  data: {
    inboxItemId: INBOX_ITEM.id,
    type: 'observation',
    targetRef: OBSERVATION.id,
  },
};
const OBSERVATION_ROUTE = {
  name: 'Observation',
  params: { observationId: OBSERVATION.id },
};
const EXERCISE_OPTIONS = {
  screen: 'Exercise',
  params: { exerciseId: 'stack-pink-tower' },
};

const renderWithNote = options =>
  renderApp({
    records: { observation: [OBSERVATION], inboxItem: [INBOX_ITEM] },
    ...options,
  });

test('a push is displayed through the notification service', async () => {
  const { services } = await renderWithNote();
  services.push.onMessage.emit(MESSAGE);
  expect(services.notifications.displayMessage.mock.calls).toEqual([[MESSAGE]]);
});

test.each(['push', 'notifications'])(
  'a press reported by the %s service opens its target',
  async serviceName => {
    const { navigation, services } = await renderWithNote();
    await act(async () => services[serviceName].onOpen.emit(MESSAGE.data));
    expect(navigation.getCurrentRoute()).toMatchObject(OBSERVATION_ROUTE);
  },
);

test('a press marks the inbox item read', async () => {
  const { server, services } = await renderWithNote();
  await act(async () => services.push.onOpen.emit(MESSAGE.data));
  await waitFor(() =>
    expect(server.listRecords('inboxItem')).toMatchObject([{ read: true }]),
  );
});

test('the press that launched the app opens its target', async () => {
  const pressQueue = createPressQueue();
  pressQueue.addPress({ id: 'notification-1', data: MESSAGE.data });
  const notifications = {
    ...createServiceDoubles().notifications,
    onOpen: pressQueue.subscribe,
  };
  const { navigation } = await renderWithNote({ services: { notifications } });
  expect(navigation.getCurrentRoute()).toMatchObject(OBSERVATION_ROUTE);
});

test('a press with an unknown type opens the inbox', async () => {
  const { navigation, services } = await renderWithNote();
  await act(async () =>
    services.push.onOpen.emit({ type: 'added_in_a_later_release' }),
  );
  expect(navigation.getCurrentRoute().name).toBe('Inbox');
});

test('a pressed reminder does not interrupt the editing of a note', async () => {
  const params = { observationId: OBSERVATION.id };
  const { navigation, services } = await renderWithNote({
    screen: 'ObservationForm',
    params,
  });
  await act(async () =>
    services.notifications.onOpen.emit({ type: 'reminder' }),
  );
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ObservationForm',
    params,
  });
});

describe('during an exercise', () => {
  test('a push is not displayed', async () => {
    const { services } = await renderWithNote(EXERCISE_OPTIONS);
    services.push.onMessage.emit(MESSAGE);
    expect(services.notifications.displayMessage).not.toHaveBeenCalled();
  });

  test('a push is displayed once the app is in the background', async () => {
    const { services, setForeground } = await renderWithNote(EXERCISE_OPTIONS);
    await act(async () => setForeground(false));
    services.push.onMessage.emit(MESSAGE);
    expect(services.notifications.displayMessage).toHaveBeenCalledWith(MESSAGE);
  });

  test('a pressed notification opens only after the adult’s exit', async () => {
    const { navigation, services } = await renderWithNote(EXERCISE_OPTIONS);
    await act(async () => services.notifications.onOpen.emit(MESSAGE.data));
    expect(navigation.getCurrentRoute().name).toBe('Exercise');

    await act(async () =>
      fireEvent(screen.getByLabelText('Hold to leave'), 'accessibilityAction'),
    );

    expect(navigation.getCurrentRoute()).toMatchObject(OBSERVATION_ROUTE);
  });
});
