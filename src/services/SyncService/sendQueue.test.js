import { MAX_INTERNAL_ERROR_COUNT } from '../../config/constants';
import {
  createObservation,
  selectNotSavedItems,
  setReadiness,
  synchronize,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { ACTIVITY_ID, CHILD_ID } from '../../testing/records';

/** Queues a note that always fails and a readiness mark behind it, and keeps sending. */
async function createFailingRuntime(status, code) {
  const runtime = await createTestRuntime();
  runtime.server.reject('POST /observations', status, code);
  await runtime.dispatch(
    createObservation({ childId: CHILD_ID, note: 'Failing' }),
  );
  await runtime.dispatch(setReadiness(CHILD_ID, ACTIVITY_ID, 'ready'));
  for (let count = 0; count < MAX_INTERNAL_ERROR_COUNT; count += 1) {
    await runtime.dispatch(synchronize());
  }
  return runtime;
}

describe('a write that the server always answers with 500', () => {
  it('moves to "Not saved"', async () => {
    const { select } = await createFailingRuntime(500, 'internal_error');
    expect(select(selectNotSavedItems)).toMatchObject([{ text: 'Failing' }]);
  });

  it('does not block the writes behind it', async () => {
    const { server } = await createFailingRuntime(500, 'internal_error');
    expect(server.listRecords('readinessMark')).toHaveLength(1);
  });
});

it('keeps a write queued throughout an outage', async () => {
  const { select } = await createFailingRuntime(503, 'service_unavailable');
  expect(select(selectNotSavedItems)).toEqual([]);
});
