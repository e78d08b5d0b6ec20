import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildActivity, buildShelfItem } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

const renderShelf = options =>
  renderApp({
    tab: 'TodayTab',
    screen: 'Shelf',
    records: { shelfItem: [buildShelfItem()] },
    ...options,
  });

// Reanimated subscribes to scroll events by native view tag, which the ScrollView mock lacks.
beforeAll(() => {
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
});

test('an empty shelf leads to the activities', async () => {
  const { navigation } = await renderShelf({ records: {} });

  await pressControl('Browse activities');

  expect(navigation.getCurrentRoute().name).toBe('Activities');
});

test('Undo brings back a finished activity', async () => {
  await renderShelf();
  await pressControl('Arrange Pouring water');
  await pressControl('Mark as finished');
  expect(screen.getByText('Room for something new')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(
    await screen.findByRole('button', { name: 'Arrange Pouring water' }),
  ).toBeOnTheScreen();
});

test('a locked activity stays on the shelf and opens the Paywall', async () => {
  const { navigation } = await renderShelf({
    activities: [buildActivity({ isFree: false })],
  });

  await pressControl('Pouring water, Opens with Plus');

  expect(navigation.getCurrentRoute().name).toBe('Paywall');
});

test('"To gather" shares the materials as text', async () => {
  const { services } = await renderShelf();

  await pressControl('To gather', 'radio');
  await pressControl('Share this list');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'To gather for Mia’s shelf\n\nPouring water\n• 2 small pitchers\n• 1 tray',
  );
});
