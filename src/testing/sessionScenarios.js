import {
  createObservation,
  importPhoto,
  saveDraft,
  selectAppPhase,
} from '../state';
import { createTestRuntime } from './createTestRuntime';
import { CHILD_ID, buildObservation } from './records';

export const dumpStorage = ({ keyValueStorage }) =>
  JSON.stringify(Array.from(keyValueStorage.rows));

export const waitForPhase = (runtime, phase) =>
  runtime.waitForState(state => selectAppPhase(state) === phase);

// The doubles use only promises, so all their work is done by the next macrotask.
export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));

/** Returns an offline runtime with two queued notes, an unsent photo and a draft. */
export async function createRuntimeWithUnsentChanges() {
  const runtime = await createTestRuntime({
    records: { observation: [buildObservation({ note: 'Synchronized' })] },
  });
  runtime.setConnected(false);
  const photoFileName = await runtime.dispatch(
    importPhoto('file:///picked.jpg'),
  );
  await runtime.dispatch(
    createObservation({ childId: CHILD_ID, note: 'Unsent one', photoFileName }),
  );
  await runtime.dispatch(
    createObservation({ childId: CHILD_ID, note: 'Unsent two' }),
  );
  await runtime.dispatch(saveDraft('new', { note: 'Unsent draft' }));
  return runtime;
}
