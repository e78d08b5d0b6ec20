import {
  createObservationsSelector,
  loadPhotoUri,
  selectNotSavedItems,
  selectRemovalNotice,
  signIn,
  synchronize,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildObservation, buildUser } from '../../testing/records';
import { dumpStorage, flushPromises } from '../../testing/sessionScenarios';

const OWN_NOTE = buildObservation({
  note: 'Mine',
  photoRef: 'photo',
  photoState: 'uploaded',
});
const OTHER_NOTE = buildObservation({ note: 'Theirs', authorId: 'user-2' });

/** Returns a runtime that has yet to learn that the server has lost both notes. */
async function createRuntimeBeforeDetection() {
  const observation = [OWN_NOTE, OTHER_NOTE];
  const runtime = await createTestRuntime({ records: { observation } });
  await runtime.dispatch(loadPhotoUri(OWN_NOTE, 'full'));
  await flushPromises();
  observation.forEach(({ id }) =>
    runtime.server.eraseRecord('observation', id),
  );
  runtime.server.rotateEpoch();
  return runtime;
}

describe('a session that a restore erased', () => {
  async function createSignedOutRuntime() {
    const runtime = await createRuntimeBeforeDetection();
    const restoreRoute = runtime.server.reject(
      'GET /sync',
      401,
      'invalid_session',
    );
    await runtime.dispatch(synchronize());
    await flushPromises();
    restoreRoute();
    return runtime;
  }

  it("offers the user's lost notes after they sign in again", async () => {
    const { dispatch, select } = await createSignedOutRuntime();
    await dispatch(signIn('google'));
    expect(select(selectNotSavedItems)).toMatchObject([{ text: 'Mine' }]);
  });

  it("keeps a lost note's photo", async () => {
    const { dispatch, select, services } = await createSignedOutRuntime();
    await dispatch(signIn('google'));
    const [{ photoFileName }] = select(selectNotSavedItems);
    expect(services.photoFiles.files.has(photoFileName)).toBe(true);
  });

  it('shows nothing to another user who signs in', async () => {
    const { dispatch, select, server } = await createSignedOutRuntime();
    server.user = buildUser({ id: 'user-2' });
    await dispatch(signIn('google'));
    expect([
      ...select(createObservationsSelector()),
      ...select(selectNotSavedItems),
    ]).toEqual([]);
  });
});

describe('a membership that a restore erased', () => {
  async function createRemovedRuntime() {
    const runtime = await createRuntimeBeforeDetection();
    runtime.server.user = buildUser({ familyId: null });
    await runtime.dispatch(synchronize());
    await flushPromises();
    return runtime;
  }

  it("lists the user's notes for copying", async () => {
    const { select } = await createRemovedRuntime();
    expect(select(selectRemovalNotice).unsentTexts).toEqual(['Mine']);
  });

  it("clears the family's other records", async () => {
    const { services } = await createRemovedRuntime();
    expect(dumpStorage(services)).not.toMatch(/Theirs|Mia/);
  });
});
