import { act, renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SHELF_URL } from '../config/links';
import { signIn, signOut } from '../state';
import { ACTIVITY_ID } from '../testing/records';
import { renderApp } from '../testing/renderApp';
import { useShelfLink } from './useShelfLink';

const openUrl = url =>
  act(async () =>
    Linking.addEventListener.mock.calls.forEach(([, listener]) =>
      listener({ url }),
    ),
  );

beforeEach(() => {
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
});

test('opens the shelf on a cold start, with Today beneath it', async () => {
  Linking.getInitialURL.mockResolvedValue(SHELF_URL);

  const { navigation } = await renderApp();

  expect(navigation.getCurrentRoute().name).toBe('Shelf');
  await act(async () => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe('Today');
});

test('opens the shelf from a screen that covers the tabs', async () => {
  const { navigation } = await renderApp({
    screen: 'ActivityDetail',
    params: { activityId: ACTIVITY_ID },
  });

  await openUrl(SHELF_URL);

  expect(navigation.getCurrentRoute().name).toBe('Shelf');
});

test('opens the shelf again on a second link', async () => {
  const { navigation } = await renderApp();
  await openUrl(SHELF_URL);
  await act(async () => navigation.goBack());

  await openUrl(SHELF_URL);

  expect(navigation.getCurrentRoute().name).toBe('Shelf');
});

test('ignores other links', async () => {
  const { navigation } = await renderApp();

  await openUrl('littleshelf://auth?state=abc');

  expect(navigation.getCurrentRoute().name).toBe('Today');
});

test('leaves an owner without a child on the child form', async () => {
  Linking.getInitialURL.mockResolvedValue(SHELF_URL);

  const { navigation } = await renderApp({ records: { child: [] } });

  expect(navigation.getCurrentRoute().name).toBe('ChildForm');
});

test('does not repeat the launch link after signing in again', async () => {
  Linking.getInitialURL.mockResolvedValue(SHELF_URL);
  const { dispatch, navigation } = await renderApp();

  await act(() => dispatch(signOut()));
  await act(() => dispatch(signIn('google')));

  expect(navigation.getCurrentRoute().name).toBe('Today');
});

test('holds a link until loading ends', async () => {
  const navigationRef = { navigate: jest.fn() };
  const { rerender } = renderHook(
    options => useShelfLink(navigationRef, options),
    { initialProps: { isLoading: true, canOpenShelf: false } },
  );
  await openUrl(SHELF_URL);

  rerender({ isLoading: false, canOpenShelf: true });

  expect(navigationRef.navigate).toHaveBeenCalledTimes(1);
});
