import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from './VirtualList';

// FlashList's Jest setup measures a viewport of 900 points and rows of 100.
const ROW_LABELS = Array.from({ length: 100 }, (_, index) => `Row ${index}`);

const renderRow = ({ item }) => <Text>{item}</Text>;

jest.useFakeTimers();

async function renderList(listProps) {
  render(
    <VirtualList
      testID="list"
      data={ROW_LABELS}
      renderItem={renderRow}
      {...listProps}
    />,
  );
  await screen.findByText('Row 9');
  // FlashList mounts the rows of its draw distance after the first paint.
  await act(() => jest.runOnlyPendingTimersAsync());
}

test('a new list mounts little more than the visible rows', async () => {
  await renderList();

  expect(screen.queryByText('Row 11')).toBeNull();
});

test('a new list with a header mounts only the rows of one viewport', async () => {
  await renderList({ ListHeaderComponent: <Text>Header</Text> });

  expect(screen.queryByText('Row 10')).toBeNull();
});

test('the first scroll mounts the rows further ahead', async () => {
  await renderList();

  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: { contentOffset: { y: 1 } },
  });

  expect(await screen.findByText('Row 12')).toBeTruthy();
});
