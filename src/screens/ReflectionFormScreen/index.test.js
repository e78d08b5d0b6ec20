import { act, screen } from '@testing-library/react-native';
import { selectNotSavedItems, synchronize } from '../../state';
import { buildReflection } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { enterText, pressControl } from '../../testing/userActions';

const LOCAL_TEXT = 'Water held her longest.';
const REMOTE_TEXT = 'A calm week.';

async function renderFilledForm(text = LOCAL_TEXT) {
  const app = await renderApp({ tab: 'JournalTab', screen: 'WeeklyReview' });
  await pressControl('Write a reflection');
  await enterText('Reflection', text);
  return app;
}

/** Presses Save, and resolves with the server's reflections. */
async function saveForm({ dispatch, server }) {
  await pressControl('Save');
  await act(() => dispatch(synchronize()));
  return server.listRecords('weeklyReflection');
}

async function renderConflict() {
  const app = await renderFilledForm();
  app.server.putRecord(
    'weeklyReflection',
    buildReflection({ text: REMOTE_TEXT }),
  );
  await act(() => app.dispatch(synchronize()));
  await saveForm(app);
  return app;
}

test('a reflection is saved for the week shown', async () => {
  expect(await saveForm(await renderFilledForm())).toMatchObject([
    { weekStart: '2027-01-11', text: LOCAL_TEXT },
  ]);
});

test('a reflection over the limit is refused', async () => {
  expect(await saveForm(await renderFilledForm('a'.repeat(1001)))).toEqual([]);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Shorten this to 1000 characters or fewer.',
  );
});

test('closing keeps the text as a draft', async () => {
  await renderFilledForm();
  await pressControl('Close');
  await pressControl('Continue your draft');
  expect(screen.getByLabelText('Reflection')).toHaveDisplayValue(LOCAL_TEXT);
});

describe('when another member’s text arrives during editing', () => {
  test('combining saves both texts', async () => {
    const app = await renderConflict();
    await pressControl('Combine both');
    expect(await saveForm(app)).toMatchObject([
      { text: `${REMOTE_TEXT}\n\n${LOCAL_TEXT}` },
    ]);
  });

  test('keeping only theirs ends the conflict', async () => {
    const { select } = await renderConflict();
    await pressControl('Keep only theirs');
    await pressControl('Discard');
    expect(select(selectNotSavedItems)).toEqual([]);
    expect(screen.getByText(REMOTE_TEXT)).toBeOnTheScreen();
  });
});
