import {
  createObservation,
  createObservationsSelector,
  selectNotSavedItems,
  synchronize,
  updateObservation,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { CHILD_ID, buildObservation } from '../../testing/records';

describe('after the server is restored from a backup', () => {
  const OWN_NOTE = buildObservation({ note: 'Mine' });
  const OTHER_NOTE = buildObservation({ note: 'Theirs', authorId: 'user-2' });
  const RETAINED_NOTE = buildObservation({ note: 'In the backup' });

  async function restoreBackup({ dispatch, server }, lostIds) {
    lostIds.forEach(id => server.eraseRecord('observation', id));
    server.rotateEpoch();
    await dispatch(synchronize());
  }

  async function createRestoredRuntime() {
    const runtime = await createTestRuntime({
      records: { observation: [OWN_NOTE, OTHER_NOTE, RETAINED_NOTE] },
    });
    await restoreBackup(runtime, [OWN_NOTE.id, OTHER_NOTE.id]);
    return runtime;
  }

  it("replaces the replica with the server's records", async () => {
    expect(
      (await createRestoredRuntime()).select(createObservationsSelector()),
    ).toEqual([RETAINED_NOTE]);
  });

  it('lists the lost notes of this user under "Not saved"', async () => {
    expect(
      (await createRestoredRuntime()).select(selectNotSavedItems),
    ).toMatchObject([{ text: 'Mine', errorCode: 'missing_after_restore' }]);
  });

  it('resends a note that was acknowledged but not yet pulled', async () => {
    const runtime = await createTestRuntime();
    const restoreRoute = runtime.server.reject(
      'GET /sync',
      503,
      'service_unavailable',
    );
    const id = await runtime.dispatch(
      createObservation({ childId: CHILD_ID, note: 'Acknowledged' }),
    );
    await runtime.dispatch(synchronize());
    restoreRoute();
    await restoreBackup(runtime, [id]);
    expect(runtime.server.listRecords('observation')).toMatchObject([{ id }]);
  });

  it('resends an acknowledged edit with a new Idempotency-Key', async () => {
    const { dispatch, server } = await createTestRuntime({
      records: { observation: [OWN_NOTE] },
    });
    server.rotateEpoch();
    await dispatch(updateObservation(OWN_NOTE.id, { note: 'Edited' }));
    await dispatch(synchronize());
    const keys = server
      .listRequests('PATCH /observations/:id')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(new Set(keys).size).toBe(2);
  });
});
