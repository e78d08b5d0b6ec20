import {
  deleteObservation,
  loadPhotoUri,
  retryNotSavedItem,
  saveReflection,
  selectNotSavedItems,
  selectReflectionConflict,
  synchronize,
  updateObservation,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import {
  CHILD_ID,
  buildGrowthRecord,
  buildObservation,
  buildReflection,
  buildScheduleEntry,
} from '../../testing/records';

const NOTE = buildObservation({
  note: 'Edited',
  photoRef: 'new',
  photoState: 'uploaded',
});

const createRuntimeWithNote = () =>
  createTestRuntime({ records: { observation: [NOTE] } });

/** `revertRecords(server)` gives the server the content of the backup. */
async function restoreBackup(
  { dispatch, server, setConnected },
  revertRecords,
) {
  server.rotateEpoch();
  revertRecords(server);
  setConnected(true);
  await dispatch(synchronize());
}

const eraseNote = server => server.eraseRecord('observation', NOTE.id);
const revertNote = fields => server =>
  server.putRecord('observation', { ...NOTE, ...fields });

it('offers nothing when the backup is current', async () => {
  const runtime = await createRuntimeWithNote();
  await restoreBackup(runtime, () => {});
  expect(runtime.select(selectNotSavedItems)).toEqual([]);
});

it('offers a lost note with its cached photo', async () => {
  const runtime = await createRuntimeWithNote();
  await runtime.dispatch(loadPhotoUri(NOTE, 'thumbnail'));
  await restoreBackup(runtime, eraseNote);
  const [{ photoFileName }] = runtime.select(selectNotSavedItems);
  expect(runtime.services.photoFiles.files.get(photoFileName)).toContain(
    'cached-thumbnail-new',
  );
});

it('offers a photo that was replaced after the backup', async () => {
  const runtime = await createRuntimeWithNote();
  await runtime.dispatch(loadPhotoUri(NOTE, 'full'));
  await restoreBackup(runtime, revertNote({ photoRef: 'old' }));
  expect(runtime.select(selectNotSavedItems)).toMatchObject([
    { type: 'uploadPhoto' },
  ]);
});

it('offers a lost edit', async () => {
  const runtime = await createRuntimeWithNote();
  await restoreBackup(runtime, revertNote({ note: 'Original' }));
  expect(runtime.select(selectNotSavedItems)).toMatchObject([
    { type: 'updateObservation', text: 'Edited' },
  ]);
});

it('does not offer a lost edit that a queued edit replaces', async () => {
  const runtime = await createRuntimeWithNote();
  runtime.setConnected(false);
  await runtime.dispatch(updateObservation(NOTE.id, { note: 'Edited again' }));
  await restoreBackup(runtime, revertNote({ note: 'Original' }));
  expect(runtime.select(selectNotSavedItems)).toEqual([]);
});

it('does not offer a lost note that the user has since deleted', async () => {
  const runtime = await createRuntimeWithNote();
  runtime.setConnected(false);
  await runtime.dispatch(deleteObservation(NOTE.id));
  await restoreBackup(runtime, eraseNote);
  expect(runtime.select(selectNotSavedItems)).toEqual([]);
});

it('shows both texts of a reflection that was edited after the backup', async () => {
  const reflection = buildReflection({ text: 'Edited' });
  const runtime = await createTestRuntime({
    records: { weeklyReflection: [reflection] },
  });
  await restoreBackup(runtime, server =>
    server.putRecord('weeklyReflection', { ...reflection, text: 'Original' }),
  );
  expect(
    runtime.select(selectReflectionConflict, CHILD_ID, reflection.weekStart),
  ).toMatchObject({ localText: 'Edited', remoteText: 'Original' });
});

it('offers a lost reflection once when a queued save continues it', async () => {
  const reflection = buildReflection({ text: 'Calm' });
  const runtime = await createTestRuntime({
    records: { weeklyReflection: [reflection] },
  });
  runtime.setConnected(false);
  await runtime.dispatch(
    saveReflection({ ...reflection, baseText: 'Calm', text: 'Calm week' }),
  );
  await restoreBackup(runtime, server =>
    server.eraseRecord('weeklyReflection', reflection.id),
  );
  expect(runtime.select(selectNotSavedItems)).toMatchObject([
    { text: 'Calm week' },
  ]);
});

it("drops a retried note that the user's other phone sent first", async () => {
  const runtime = await createRuntimeWithNote();
  await restoreBackup(runtime, eraseNote);
  runtime.setConnected(false);
  runtime.server.putRecord('observation', NOTE);
  runtime.server.reject('POST /observations', 409, 'duplicate_id');
  const [item] = runtime.select(selectNotSavedItems);
  await runtime.dispatch(retryNotSavedItem(item.id));
  runtime.setConnected(true);
  await runtime.dispatch(synchronize());
  expect(runtime.select(selectNotSavedItems)).toEqual([]);
});

it('sends a lost child again under its id', async () => {
  const runtime = await createTestRuntime();
  await restoreBackup(runtime, server => server.eraseRecord('child', CHILD_ID));
  const [item] = runtime.select(selectNotSavedItems);
  await runtime.dispatch(retryNotSavedItem(item.id));
  await runtime.dispatch(synchronize());
  expect(runtime.server.listRecords('child')).toMatchObject([
    { id: CHILD_ID, name: 'Mia' },
  ]);
});

describe.each([
  ['growthRecord', buildGrowthRecord()],
  ['scheduleEntry', buildScheduleEntry()],
])('a lost %s', (entityType, record) => {
  async function createRestoredRuntime() {
    const runtime = await createTestRuntime({
      records: { [entityType]: [record] },
    });
    await restoreBackup(runtime, server =>
      server.eraseRecord(entityType, record.id),
    );
    return runtime;
  }

  it('is offered', async () => {
    const { select } = await createRestoredRuntime();
    expect(select(selectNotSavedItems)).toMatchObject([
      { payload: { id: record.id } },
    ]);
  });

  it('is no longer offered once another member has sent it', async () => {
    const { dispatch, select, server } = await createRestoredRuntime();
    server.putRecord(entityType, record);
    await dispatch(synchronize());
    expect(select(selectNotSavedItems)).toEqual([]);
  });
});
