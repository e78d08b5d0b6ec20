import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

test('a user without a family goes to Family Setup', async () => {
  await renderApp({ user: null });

  await pressControl('Continue with Apple');

  expect(await screen.findByText('Set up your family')).toBeOnTheScreen();
});

test('a refused identity token shows an error', async () => {
  const { server } = await renderApp({ user: null });
  server.reject('POST /auth/google', 401, 'invalid_identity_token');

  await pressControl('Continue with Google');

  expect(
    await screen.findByText(/couldn’t confirm that sign-in/),
  ).toBeOnTheScreen();
});

test('cancelling leaves the buttons ready for another try', async () => {
  await renderApp({
    user: null,
    services: { identity: { signIn: async () => null } },
  });

  await pressControl('Continue with Google');

  expect(
    screen.getByRole('button', { name: 'Continue with Google' }),
  ).toBeEnabled();
});
