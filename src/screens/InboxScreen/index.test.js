import { act, screen, waitFor } from '@testing-library/react-native';
import { selectUnreadCount } from '../../state';
import { buildOwnerScenario, DAD_ID } from '../../testing/familyScenarios';
import {
  buildInboxItem,
  buildObservation,
  buildUser,
  CHILD_ID,
} from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { createServiceDoubles } from '../../testing/serviceDoubles';
import { pressControl } from '../../testing/userActions';

const OBSERVATION = buildObservation({ authorId: DAD_ID });
const INBOX_ITEMS = [
  buildInboxItem({
    type: 'observation',
    targetRef: OBSERVATION.id,
    actorId: DAD_ID,
    childId: CHILD_ID,
  }),
  buildInboxItem({ type: 'reminder' }),
  buildInboxItem({
    type: 'member_joined',
    targetRef: DAD_ID,
    actorId: DAD_ID,
    createdAt: new Date(2027, 0, 12, 9).toISOString(),
  }),
];

const renderInbox = ({ records, ...options } = {}) =>
  renderApp({
    tab: 'TodayTab',
    screen: 'Inbox',
    records: {
      ...buildOwnerScenario().records,
      observation: [OBSERVATION],
      inboxItem: INBOX_ITEMS,
      ...records,
    },
    ...options,
  });

test('an empty inbox says what will arrive', async () => {
  await renderInbox({ records: { inboxItem: [] } });
  expect(await screen.findByText('All quiet for now')).toBeOnTheScreen();
});

test('each day has one heading', async () => {
  await renderInbox();
  expect(
    await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ }),
  ).toHaveLength(2);
});

test.each([
  [
    /Dad wrote about Mia/,
    { name: 'Observation', params: { observationId: OBSERVATION.id } },
  ],
  [/Dad joined your family/, { name: 'Family' }],
  [/What did you notice today/, { name: 'ObservationForm' }],
])('the item %s opens its target', async (label, expectedRoute) => {
  const { navigation } = await renderInbox();
  await pressControl(label);
  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('a press marks only that item read', async () => {
  const { server } = await renderInbox();
  await pressControl(/Dad wrote about Mia/);
  await waitFor(() =>
    expect(server.listRecords('inboxItem', { read: true })).toMatchObject([
      { type: 'observation' },
    ]),
  );
});

test('Mark all read works offline', async () => {
  const { select, setConnected } = await renderInbox();
  await act(async () => setConnected(false));
  await pressControl('Mark all read');
  await waitFor(() => expect(select(selectUnreadCount)).toBe(0));
});

test('the item of a deleted note opens an explanation', async () => {
  await renderInbox({ records: { observation: [] } });
  await pressControl(/This note has been deleted/);
  expect(await screen.findByText('This note is gone')).toBeOnTheScreen();
});

test('the item of a departed member says that they left', async () => {
  const { server } = await renderInbox();
  await act(async () => server.deleteRecord('member', DAD_ID));
  expect(
    await screen.findByText('They’re no longer in the family.'),
  ).toBeOnTheScreen();
});

describe('without notification permission', () => {
  function renderWithoutPermission(pushToken) {
    const { notifications } = createServiceDoubles();
    notifications.hasPermission.mockResolvedValue(false);
    return renderInbox({
      user: buildUser({ pushToken }),
      services: { notifications },
    });
  }

  test('the system prompt waits until the parent presses the offer', async () => {
    const { services } = await renderWithoutPermission('push-token');
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
    await pressControl('Hear from your family');
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a phone without a push token gets no offer', async () => {
    await renderWithoutPermission(null);
    await screen.findByText('Dad wrote about Mia');
    expect(screen.queryByText('Hear from your family')).toBeNull();
  });
});
