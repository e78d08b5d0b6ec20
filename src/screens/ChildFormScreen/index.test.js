import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMemberScenario } from '../../testing/familyScenarios';
import { buildChild, buildObservation, CHILD_ID } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import {
  enterText,
  pickDateTime,
  pressControl,
} from '../../testing/userActions';

const renderNewChild = () => renderApp({ records: { child: [] } });
const renderEditChild = options =>
  renderApp({ screen: 'ChildForm', params: { childId: CHILD_ID }, ...options });

test('the birth date suggests the environment', async () => {
  const { services } = await renderNewChild();

  await pickDateTime(services, 'Birth date', '2022-09-01');

  expect(screen.getByRole('radio', { name: '3–6' })).toBeChecked();
});

test('a birth date picked at 21:00 is saved as that local date', async () => {
  const { server, services } = await renderNewChild();
  await enterText('Name', 'Mia');
  await pickDateTime(services, 'Birth date', '2022-09-01 21:00');

  await pressControl('Add child');

  await waitFor(() =>
    expect(server.listRecords('child')).toMatchObject([
      { birthDate: '2022-09-01' },
    ]),
  );
});

test.each([
  ['blank', '  ', 'Enter a name or a nickname.'],
  ['41-character', 'a'.repeat(41), 'Shorten this to 40 characters or fewer.'],
])('a %s name is refused', async (_kind, name, expectedMessage) => {
  await renderEditChild();
  await enterText('Name', name);

  await pressControl('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const { server } = await renderEditChild();
  await enterText('Name', 'Mimi');

  await pressControl('Save');

  await waitFor(() =>
    expect(server.listRequests(`PATCH /children/${CHILD_ID}`)[0].body).toEqual({
      name: 'Mimi',
    }),
  );
});

test('a birth date saved in a later time zone does not block an edit', async () => {
  const { server } = await renderEditChild({
    records: { child: [buildChild({ birthDate: '2027-01-14' })] },
  });
  await enterText('Name', 'Mimi');

  await pressControl('Save');

  await waitFor(() =>
    expect(server.listRecords('child')).toMatchObject([{ name: 'Mimi' }]),
  );
});

test('saving offline keeps the input', async () => {
  const { setConnected } = await renderEditChild();
  await enterText('Name', 'Mimi');
  await act(async () => setConnected(false));

  await pressControl('Save');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mimi');
});

test('a save that finishes after the form was closed leaves the next screen open', async () => {
  const { navigation, server } = await renderEditChild();
  let sendResponse;
  server.respond(
    'PATCH /children/:id',
    () =>
      new Promise(resolve => {
        sendResponse = resolve;
      }),
  );
  await enterText('Name', 'Mimi');
  await pressControl('Save');
  await pressControl('Close');
  await pressControl('Discard');
  await pressControl('Write a note');

  await act(async () => sendResponse());

  expect(navigation.getCurrentRoute().name).toBe('ObservationForm');
});

test('closing with unsaved input asks first', async () => {
  await renderEditChild();
  await enterText('Name', 'Mimi');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('unsaved input disables the back swipe', async () => {
  const { navigation } = await renderEditChild();
  expect(navigation.getCurrentOptions().gestureEnabled).toBe(true);

  await enterText('Name', 'Mimi');

  await waitFor(() =>
    expect(navigation.getCurrentOptions().gestureEnabled).toBe(false),
  );
});

test('the delete confirmation counts what will go', async () => {
  await renderEditChild({
    records: { observation: [buildObservation(), buildObservation()] },
  });

  await pressControl('Delete profile');

  expect(screen.getByText(/This removes 2 notes/)).toBeOnTheScreen();
});

test('a member cannot delete a profile', async () => {
  await renderEditChild(buildMemberScenario());

  expect(screen.queryByRole('button', { name: 'Delete profile' })).toBeNull();
});
