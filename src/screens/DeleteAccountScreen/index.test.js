import { screen } from '@testing-library/react-native';
import {
  buildMemberScenario,
  buildOwnerScenario,
  GRANDMA_ID,
} from '../../testing/familyScenarios';
import { buildUser, FAMILY_ID } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

const renderDeletion = options =>
  renderApp({ screen: 'DeleteAccount', ...options });

const listWrites = server =>
  server.requests.filter(({ method }) => method !== 'GET');

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

test('it says that store billing must be cancelled separately', async () => {
  await renderDeletion();
  expect(screen.getByText('Cancel Plus separately')).toBeOnTheScreen();
});

test('the only member is told that the family’s records are deleted', async () => {
  await renderDeletion();
  expect(
    screen.getByText('Your family’s records are erased'),
  ).toBeOnTheScreen();
});

test('a member is told that their notes stay', async () => {
  await renderDeletion(buildMemberScenario());
  expect(screen.getByText('Your notes stay with the family')).toBeOnTheScreen();
});

test('the export offer opens Export', async () => {
  const { navigation } = await renderDeletion();
  await pressControl('Export our records first');
  expect(navigation.getCurrentRoute().name).toBe('Export');
});

test('an owner’s deletion follows a transfer to the chosen member', async () => {
  const { server } = await renderDeletion(buildOwnerScenario());
  await pressControl('Grandma', 'radio');
  await confirmDeletion();
  await screen.findByText('Continue with Google');
  expect(listWrites(server)).toMatchObject([
    { path: `/families/${FAMILY_ID}/owner`, body: { userId: GRANDMA_ID } },
    { method: 'DELETE', path: '/me' },
  ]);
});

test('a retry after a failed deletion does not repeat the transfer', async () => {
  const { server } = await renderDeletion(buildOwnerScenario());
  const restoreRoute = server.reject('DELETE /me', 503, 'service_unavailable');
  await confirmDeletion();
  await screen.findByText(/Our server is having a difficult moment/);

  restoreRoute();
  await pressControl('Delete for good');

  await screen.findByText('Continue with Google');
  expect(server.listRequests('PUT /families/:id/owner')).toHaveLength(1);
});

test('a user without a family deletes their account from Family Setup', async () => {
  const { server } = await renderApp({ user: buildUser({ familyId: null }) });
  await pressControl('Delete account');
  await confirmDeletion();
  await screen.findByText('Continue with Google');
  expect(listWrites(server)).toMatchObject([{ method: 'DELETE', path: '/me' }]);
});
