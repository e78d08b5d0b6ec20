import {
  createObservation,
  createObservationsSelector,
  deleteObservation,
  saveDraft,
  selectDraft,
  selectNotSavedItems,
  selectObservationById,
  selectPendingCount,
  selectWeekObservations,
  synchronize,
  updateObservation,
} from '..';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { CHILD_ID, buildChild, buildObservation } from '../../testing/records';

const NOTE = { childId: CHILD_ID, note: 'Folded a cloth.' };
const STORED_NOTE = buildObservation({ id: 'stored' });

const listNotes = runtime => runtime.select(createObservationsSelector());
const createRuntimeWithNote = () =>
  createTestRuntime({ records: { observation: [STORED_NOTE] } });

describe('createObservation', () => {
  it('shows a note saved offline as pending', async () => {
    const runtime = await createTestRuntime();
    runtime.setConnected(false);
    await runtime.dispatch(createObservation(NOTE));
    expect(listNotes(runtime)).toMatchObject([{ ...NOTE, isPending: true }]);
  });

  it('keeps an unsent note across a restart', async () => {
    const runtime = await createTestRuntime();
    runtime.setConnected(false);
    await runtime.dispatch(createObservation(NOTE));
    await runtime.restart();
    expect(listNotes(runtime)).toMatchObject([NOTE]);
  });

  it('shows the note exactly once at every step of its synchronization', async () => {
    const runtime = await createTestRuntime();
    await runtime.dispatch(createObservation(NOTE));
    const noteCounts = new Set();
    runtime.store.subscribe(() => noteCounts.add(listNotes(runtime).length));
    await runtime.dispatch(synchronize());
    expect(noteCounts).toEqual(new Set([1]));
  });

  it('replaces the pending note with the confirmed one', async () => {
    const runtime = await createTestRuntime();
    await runtime.dispatch(createObservation(NOTE));
    await runtime.dispatch(synchronize());
    expect(listNotes(runtime)).toEqual(
      runtime.server.listRecords('observation'),
    );
  });

  it('sends one request when a form is submitted twice', async () => {
    const { dispatch, server } = await createTestRuntime();
    const fields = { ...NOTE, id: 'form-id' };
    await Promise.all([
      dispatch(createObservation(fields)),
      dispatch(createObservation(fields)),
    ]);
    await dispatch(synchronize());
    expect(server.listRequests('POST /observations')).toHaveLength(1);
  });

  it('clears the draft after the save', async () => {
    const { dispatch, select } = await createTestRuntime();
    await dispatch(saveDraft('new', NOTE));
    await dispatch(createObservation(NOTE, { draftKey: 'new' }));
    expect(select(selectDraft, 'new')).toBeNull();
  });

  describe('when the disk write fails', () => {
    async function createRuntimeAfterFailedSave() {
      const runtime = await createTestRuntime();
      await runtime.dispatch(saveDraft('new', NOTE));
      jest
        .spyOn(runtime.services.keyValueStorage, 'multiSet')
        .mockRejectedValue(new Error('Disk full'));
      await expect(
        runtime.dispatch(createObservation(NOTE, { draftKey: 'new' })),
      ).rejects.toMatchObject({
        code: 'storage_error',
      });
      return runtime;
    }

    it('shows no note', async () => {
      expect(listNotes(await createRuntimeAfterFailedSave())).toEqual([]);
    });

    it('keeps the draft', async () => {
      const { select } = await createRuntimeAfterFailedSave();
      expect(select(selectDraft, 'new')).toEqual(NOTE);
    });
  });

  it('refuses a read-only child', async () => {
    const { dispatch } = await createTestRuntime({
      records: { child: [buildChild({ freeSlot: false })] },
    });
    await expect(dispatch(createObservation(NOTE))).rejects.toMatchObject({
      code: 'child_read_only',
    });
  });
});

describe('updateObservation', () => {
  it('sends only the changed fields', async () => {
    const { dispatch, server } = await createRuntimeWithNote();
    await dispatch(
      updateObservation('stored', { ...STORED_NOTE, note: ' Edited. ' }),
    );
    await dispatch(synchronize());
    expect(server.listRequests('PATCH /observations/stored')[0].body).toEqual({
      note: 'Edited.',
    });
  });

  it('queues nothing when no field changed', async () => {
    const { dispatch, select } = await createRuntimeWithNote();
    await dispatch(updateObservation('stored', STORED_NOTE));
    expect(select(selectPendingCount)).toBe(0);
  });

  it('moves a backdated note to its new week', async () => {
    const { dispatch, select, setConnected } = await createRuntimeWithNote();
    setConnected(false);
    await dispatch(
      updateObservation('stored', { observedAt: new Date(2027, 0, 5, 9) }),
    );
    expect(select(selectWeekObservations, CHILD_ID, '2027-01-04')).toHaveLength(
      1,
    );
    expect(select(selectWeekObservations, CHILD_ID, '2027-01-11')).toHaveLength(
      0,
    );
  });

  it('moves an edit of a deleted note to "Not saved" with its text', async () => {
    const { dispatch, select, server } = await createRuntimeWithNote();
    server.deleteRecord('observation', 'stored');
    await dispatch(synchronize());
    await dispatch(updateObservation('stored', { note: 'Edited.' }));
    await dispatch(synchronize());
    expect(select(selectNotSavedItems)).toMatchObject([
      { type: 'updateObservation', text: 'Edited.' },
    ]);
  });
});

describe('deleteObservation', () => {
  it('hides the note while offline', async () => {
    const { dispatch, select, setConnected } = await createRuntimeWithNote();
    setConnected(false);
    await dispatch(deleteObservation('stored'));
    expect(select(selectObservationById, 'stored')).toBeNull();
  });
});

describe('drafts', () => {
  it('restores a draft with its text, child and activity after a restart', async () => {
    const { dispatch, restart, select } = await createTestRuntime();
    const draft = { ...NOTE, activityId: 'pouring-water' };
    await dispatch(saveDraft('observation:new', draft));
    await restart();
    expect(select(selectDraft, 'observation:new')).toEqual(draft);
  });
});
