import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { selectDrafts, selectNotSavedItems, synchronize } from '../../state';
import {
  ACTIVITY_ID,
  buildActivity,
  buildChild,
  buildFamily,
  buildObservation,
  buildShelfItem,
  PLUS,
  TEST_NOW,
} from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import {
  enterText,
  pickDateTime,
  pressControl,
} from '../../testing/userActions';

const NOTE = 'She sang.';

/** Opens the form with NOTE typed in. */
async function renderFilledForm(options) {
  const app = await renderApp({ screen: 'ObservationForm', ...options });
  await enterText('Note', NOTE);
  return app;
}

/** Presses Save, and resolves with the server's observations. */
async function saveForm({ dispatch, server }) {
  await pressControl('Save');
  await act(() => dispatch(synchronize()));
  return server.listRecords('observation');
}

const reopenForm = ({ navigation }, params) =>
  act(async () => navigation.navigate('ObservationForm', params));

describe('a new note', () => {
  test('is refused when it has only spaces', async () => {
    const app = await renderApp({ screen: 'ObservationForm' });
    await enterText('Note', '  \n ');
    expect(await saveForm(app)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Write a few words about what you saw.',
    );
  });

  test('is saved for the chosen child', async () => {
    const app = await renderFilledForm({
      records: {
        family: [buildFamily(PLUS)],
        child: [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })],
      },
    });
    await pressControl('Leo', 'radio');
    expect(await saveForm(app)).toMatchObject([
      { childId: 'child-2', note: NOTE },
    ]);
  });

  test('links a shelf activity with one press', async () => {
    const app = await renderFilledForm({
      records: { shelfItem: [buildShelfItem()] },
    });
    await pressControl('Pouring water');
    expect(await saveForm(app)).toMatchObject([{ activityId: ACTIVITY_ID }]);
  });

  test('links an activity found by search', async () => {
    const app = await renderFilledForm({
      activities: [
        buildActivity(),
        buildActivity({ id: 'painting', title: 'Painting' }),
      ],
    });
    await pressControl('Find an activity');
    await enterText('Search by name or material', 'paint');
    await pressControl(/^P/, 'radio');
    expect(await saveForm(app)).toMatchObject([{ activityId: 'painting' }]);
  });

  test('can be backdated', async () => {
    const observedAt = new Date(2027, 0, 10, 17, 40);
    const app = await renderFilledForm();
    await pickDateTime(app.services, 'Date', observedAt);
    await pickDateTime(app.services, 'Time', observedAt);
    expect(await saveForm(app)).toMatchObject([
      { observedAt: observedAt.toISOString() },
    ]);
  });

  test('is refused when its time is in the future', async () => {
    const app = await renderFilledForm();
    await pickDateTime(app.services, 'Time', new Date(2027, 0, 13, 18));
    expect(await saveForm(app)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose an earlier time.',
    );
  });

  test('stays in the form when the phone’s storage fails', async () => {
    const { services } = await renderFilledForm();
    jest
      .spyOn(services.keyValueStorage, 'multiSet')
      .mockRejectedValue(new Error('Disk full'));
    await pressControl('Save');
    expect(
      await screen.findByText(/This phone couldn’t save that/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  test('cannot be saved for a read-only child', async () => {
    await renderFilledForm({
      records: { child: [buildChild({ freeSlot: false })] },
    });
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('the photo picker', () => {
  async function denyCamera() {
    const app = await renderFilledForm();
    app.services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await pressControl('Take a photo');
    return app;
  }

  test('links to Settings when permission is denied', async () => {
    await denyCamera();
    await pressControl('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('does not block saving when permission is denied', async () => {
    expect(await saveForm(await denyCamera())).toMatchObject([
      { note: NOTE, photoState: 'none' },
    ]);
  });

  test('explains a file that cannot be decoded', async () => {
    const { services } = await renderFilledForm();
    services.photoPicker.pickPhoto.mockRejectedValue(
      new Error('Decoding failed'),
    );
    await pressControl('Choose a photo');
    expect(screen.getByText(/This photo couldn’t be read/)).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  test('keeps its photo after the form is closed', async () => {
    const app = await renderFilledForm();
    await pressControl('Choose a photo');
    await pressControl('Close');
    await reopenForm(app);
    expect(await screen.findByLabelText('Attached photo')).toBeOnTheScreen();
  });

  test('that is finished the next day keeps the time at which it was written', async () => {
    const app = await renderFilledForm();
    await pressControl('Close');
    app.setNow(new Date(2027, 0, 14, 8));
    await reopenForm(app);
    expect(await saveForm(app)).toMatchObject([
      { observedAt: new Date(TEST_NOW).toISOString() },
    ]);
  });

  test('is cleared by saving', async () => {
    const app = await renderFilledForm();
    await saveForm(app);
    expect(app.select(selectDrafts)).toEqual({});
  });

  test('is cleared by a confirmed discard', async () => {
    const { select } = await renderFilledForm();
    await pressControl('Discard draft');
    await pressControl('Discard');
    expect(select(selectDrafts)).toEqual({});
  });
});

describe('an edit', () => {
  // Written in Auckland, where the clock is ahead of the test's.
  const observation = buildObservation({
    observedAt: '2027-01-13T09:00:30Z',
    utcOffsetMinutes: 780,
    photoState: 'uploaded',
    photoRef: 'photo-1',
  });
  const params = { observationId: observation.id };
  const renderEdit = () =>
    renderFilledForm({ params, records: { observation: [observation] } });

  async function deleteOnServer({ dispatch, server }) {
    server.deleteRecord('observation', observation.id);
    await act(() => dispatch(synchronize()));
  }

  test('sends only the changed field', async () => {
    const app = await renderEdit();
    await saveForm(app);
    expect(
      app.server
        .listRequests('PATCH /observations/:id')
        .map(request => request.body),
    ).toEqual([{ note: NOTE }]);
  });

  test('can remove the photo', async () => {
    const app = await renderEdit();
    await pressControl('Remove the photo');
    expect(await saveForm(app)).toMatchObject([{ photoState: 'none' }]);
  });

  test('of a note deleted meanwhile goes to "Not saved"', async () => {
    const app = await renderEdit();
    await deleteOnServer(app);
    await saveForm(app);
    expect(app.select(selectNotSavedItems)).toMatchObject([{ text: NOTE }]);
  });

  test('left as a draft still shows its text after the note is deleted', async () => {
    const app = await renderEdit();
    await pressControl('Close');
    await deleteOnServer(app);
    await reopenForm(app, params);
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });
});
