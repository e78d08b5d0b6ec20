import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMemberScenario } from '../../testing/familyScenarios';
import { pickDateTime } from '../../testing/pickDateTime';
import { pressControl } from '../../testing/pressControl';
import { buildObservation, CHILD_ID } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const renderNewChild = () => renderApp({ records: { child: [] } });
const renderEditChild = options =>
  renderApp({ screen: 'ChildForm', params: { childId: CHILD_ID }, ...options });
const typeName = name =>
  fireEvent.changeText(screen.getByLabelText('Name'), name);

test('the birth date suggests the environment', async () => {
  const { services } = await renderNewChild();

  await pickDateTime(services, 'Birth date', '2022-09-01');

  expect(screen.getByRole('radio', { name: '3–6' })).toBeChecked();
});

test('a birth date picked at 21:00 is saved as that local date', async () => {
  const { server, services } = await renderNewChild();
  typeName('Mia');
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
  typeName(name);

  await pressControl('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const { server } = await renderEditChild();
  typeName('Mimi');

  await pressControl('Save');

  await waitFor(() =>
    expect(server.listRequests(`PATCH /children/${CHILD_ID}`)[0].body).toEqual({
      name: 'Mimi',
    }),
  );
});

test('saving offline keeps the input', async () => {
  const { setConnected } = await renderEditChild();
  typeName('Mimi');
  setConnected(false);

  await pressControl('Save');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mimi');
});

test('closing with unsaved input asks first', async () => {
  await renderEditChild();
  typeName('Mimi');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('unsaved input disables the back swipe', async () => {
  const { navigation } = await renderEditChild();
  expect(navigation.getCurrentOptions().gestureEnabled).toBe(true);

  typeName('Mimi');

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
