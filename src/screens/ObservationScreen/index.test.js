import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildMemberScenario,
  buildOwnerScenario,
  DAD_ID,
  GRANDMA_ID,
} from '../../testing/familyScenarios';
import { buildChild, buildObservation } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

const renderObservation = (observation, { user, records } = {}) =>
  renderApp({
    screen: 'Observation',
    params: { observationId: observation.id },
    user,
    records: { ...records, observation: [observation] },
  });

const listActions = () =>
  ['Edit note', 'Delete note'].filter(name =>
    screen.queryByRole('button', { name }),
  );

test.each([
  ['its author', ['Edit note', 'Delete note'], buildMemberScenario(), DAD_ID],
  ['the owner', ['Delete note'], buildOwnerScenario(), DAD_ID],
  ['another member', [], buildMemberScenario(), GRANDMA_ID],
])(
  'a note offers %s the actions %j',
  async (_role, expectedActions, scenario, authorId) => {
    await renderObservation(buildObservation({ authorId }), scenario);
    expect(listActions()).toEqual(expectedActions);
  },
);

test('a read-only child’s note offers no action', async () => {
  await renderObservation(buildObservation(), {
    records: { child: [buildChild({ freeSlot: false })] },
  });
  expect(screen.getByText(/profile is read-only/)).toBeOnTheScreen();
  expect(listActions()).toEqual([]);
});

test('a confirmed deletion removes the note from the server', async () => {
  const { server } = await renderObservation(buildObservation());
  await pressControl('Delete note');
  await pressControl('Delete for everyone');
  await waitFor(() => expect(server.listRecords('observation')).toEqual([]));
});

test('a note that the server lacks is reported as deleted', async () => {
  await renderApp({
    screen: 'Observation',
    params: { observationId: 'deleted-observation' },
  });
  expect(await screen.findByText('This note is gone')).toBeOnTheScreen();
});

test('a note opened before it has synchronized appears once the phone is online', async () => {
  const observation = buildObservation();
  const { navigation, server, setConnected } = await renderApp();
  await act(async () => setConnected(false));
  server.putRecord('observation', observation);
  await act(async () =>
    navigation.navigate('Observation', { observationId: observation.id }),
  );
  await screen.findByText('This note isn’t here yet');

  await act(async () => setConnected(true));

  expect(await screen.findByText(observation.note)).toBeOnTheScreen();
});
