import { act, screen } from '@testing-library/react-native';
import { selectReadiness, selectShelfItems, synchronize } from '../../state';
import {
  ACTIVITY_ID,
  buildChild,
  buildReadinessMark,
  CHILD_ID,
} from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

const renderThirdBirthday = () =>
  renderApp({
    records: {
      child: [buildChild({ birthDate: '2024-01-13', environment: '0-3' })],
    },
  });

test('a suggestion says why it appears', async () => {
  await renderApp({
    records: { readinessMark: [buildReadinessMark({ value: 'ready' })] },
  });

  expect(screen.getByText('You marked Mia as ready')).toBeOnTheScreen();
});

test('a suggestion is added from its card', async () => {
  const { select } = await renderApp();

  await pressControl('Add Pouring water to the shelf');

  expect(select(selectShelfItems, CHILD_ID)).toMatchObject([
    { activityId: ACTIVITY_ID },
  ]);
});

test('a suggestion is marked "not yet" from its card', async () => {
  const { select } = await renderApp();

  await pressControl('Not yet for Pouring water');

  expect(select(selectReadiness, CHILD_ID, ACTIVITY_ID)).toBe('not_yet');
});

test.each([
  ['no mark', []],
  ['the earlier mark', [buildReadinessMark({ value: 'ready' })]],
])('Undo of "not yet" restores %s', async (_description, readinessMark) => {
  const { dispatch, server } = await renderApp({ records: { readinessMark } });
  await pressControl('Not yet for Pouring water');

  await pressControl('Undo');
  await act(() => dispatch(synchronize()));

  expect(server.listRecords('readinessMark')).toMatchObject(
    readinessMark.map(({ value }) => ({ value })),
  );
});

test('shows the school block in progress', async () => {
  await renderApp({
    records: {
      child: [buildChild({ schoolStart: '08:30', schoolEnd: '12:30' })],
    },
  });

  expect(screen.getByText('At school until 12:30 PM')).toBeOnTheScreen();
});

test('accepting the move to 3–6 adds the Exercises tab', async () => {
  await renderThirdBirthday();
  expect(screen.queryByRole('tab', { name: 'Exercises' })).toBeNull();

  await pressControl('Move to 3–6');

  expect(
    await screen.findByRole('tab', { name: 'Exercises' }),
  ).toBeOnTheScreen();
});

test('declining the move to 3–6 ends the offer', async () => {
  await renderThirdBirthday();

  await pressControl('Stay with 0–3');

  expect(screen.queryByText('Mia has turned three')).toBeNull();
});
