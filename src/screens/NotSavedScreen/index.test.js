import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createObservation } from '../../state';
import { CHILD_ID } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

const NOTE = 'Poured without a spill.';

async function openRejectedNote() {
  const { dispatch, server } = await renderApp();
  const stopRejecting = server.reject(
    'POST /observations',
    403,
    'child_read_only',
  );
  await act(() =>
    dispatch(createObservation({ childId: CHILD_ID, note: NOTE })),
  );
  await pressControl(/1 change was not saved/);
  stopRejecting();
  return server;
}

test('the text of a rejected note can be copied', async () => {
  await openRejectedNote();

  await pressControl('Copy text');

  expect(setStringAsync).toHaveBeenCalledWith(NOTE);
});

test('Retry sends the note again', async () => {
  const server = await openRejectedNote();

  await pressControl('Retry');

  await waitFor(() =>
    expect(server.listRecords('observation')).toMatchObject([{ note: NOTE }]),
  );
});

test('Discard asks before erasing the text', async () => {
  await openRejectedNote();

  await pressControl('Discard');

  expect(screen.getByText('Discard this change?')).toBeOnTheScreen();
});
