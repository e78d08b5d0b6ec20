import {
  createObservationsSelector,
  deleteAccount,
  dismissRemovalNotice,
  leaveFamily,
  selectAppPhase,
  selectDraft,
  selectIsSessionExpired,
  selectRemovalNotice,
  signIn,
  signOut,
  synchronize,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildUser } from '../../testing/records';
import {
  createRuntimeWithUnsentChanges,
  dumpStorage,
  flushPromises,
  waitForPhase,
} from '../../testing/sessionScenarios';

describe('sign-in', () => {
  it('leads a new user to family setup', async () => {
    const { dispatch, select } = await createTestRuntime({ user: null });
    await dispatch(signIn('google'));
    expect(select(selectAppPhase)).toBe('needsFamily');
  });

  it('keeps the token out of unencrypted storage', async () => {
    const { dispatch, services } = await createTestRuntime({ user: null });
    await dispatch(signIn('google'));
    const [token] = services.secureStorage.rows.values();
    expect(dumpStorage(services)).not.toContain(token);
  });

  it('sends nothing when the sheet is cancelled', async () => {
    const { dispatch, server, services } = await createTestRuntime({
      user: null,
    });
    services.identity.signIn.mockResolvedValue(null);
    await dispatch(signIn('apple'));
    expect(server.requests).toEqual([]);
  });
});

describe('a 401', () => {
  async function createExpiredSession() {
    const runtime = await createRuntimeWithUnsentChanges();
    const restoreRoute = runtime.server.reject(
      'POST /observations',
      401,
      'invalid_session',
    );
    runtime.setConnected(true);
    await waitForPhase(runtime, 'signedOut');
    await flushPromises();
    restoreRoute();
    runtime.server.requests.length = 0;
    return runtime;
  }

  const listSentNotes = server =>
    server.listRequests('POST /observations').map(({ body }) => body.note);

  it('is reported as an expired session', async () => {
    expect((await createExpiredSession()).select(selectIsSessionExpired)).toBe(
      true,
    );
  });

  it('clears the replica', async () => {
    expect(dumpStorage((await createExpiredSession()).services)).not.toMatch(
      /Synchronized|Mia/,
    );
  });

  it('keeps the unsent photo', async () => {
    expect((await createExpiredSession()).services.photoFiles.files.size).toBe(
      1,
    );
  });

  it('sends the queue once when the same user signs in', async () => {
    const { dispatch, server } = await createExpiredSession();
    await dispatch(signIn('google'));
    await dispatch(synchronize());
    expect(listSentNotes(server)).toEqual(['Unsent one', 'Unsent two']);
  });

  async function signInAnotherUser() {
    const runtime = await createExpiredSession();
    runtime.server.user = buildUser({ id: 'user-2' });
    await runtime.dispatch(signIn('google'));
    await runtime.dispatch(synchronize());
    return runtime;
  }

  it('hides the unsent text when another user signs in', async () => {
    const { select } = await signInAnotherUser();
    expect(select(createObservationsSelector())).toMatchObject([
      { note: 'Synchronized' },
    ]);
    expect(select(selectDraft, 'new')).toBeNull();
  });

  it('does not send the queue when another user signs in', async () => {
    const { server } = await signInAnotherUser();
    expect(listSentNotes(server)).toEqual([]);
  });

  it('offers the unsent text to a user who was removed meanwhile', async () => {
    const { dispatch, select, server } = await createExpiredSession();
    server.user = buildUser({ familyId: null });
    await dispatch(signIn('google'));
    expect(select(selectRemovalNotice).unsentTexts).toContain('Unsent one');
  });
});

describe('removal from the family', () => {
  const EXPECTED_NOTICE = {
    familyName: 'Our family',
    unsentTexts: ['Unsent one', 'Unsent two', 'Unsent draft'],
  };

  async function createRemovedMember() {
    const runtime = await createRuntimeWithUnsentChanges();
    runtime.server.user = buildUser({ familyId: null });
    runtime.setConnected(true);
    await waitForPhase(runtime, 'needsFamily');
    await flushPromises();
    return runtime;
  }

  it('is detected from not_a_member while the app is open', async () => {
    const { dispatch, select, server } = await createTestRuntime();
    await flushPromises();
    server.user = buildUser({ familyId: null });
    await dispatch(synchronize());
    await flushPromises();
    expect(select(selectAppPhase)).toBe('needsFamily');
  });

  it("clears the family's records and photos", async () => {
    const { services } = await createRemovedMember();
    expect(dumpStorage(services)).not.toMatch(/Synchronized|Mia/);
    expect(services.photoFiles.files.size).toBe(0);
  });

  it('keeps the unsent text for copying across a restart', async () => {
    const { restart, select } = await createRemovedMember();
    await restart();
    expect(select(selectRemovalNotice)).toEqual(EXPECTED_NOTICE);
  });

  it('deletes the unsent text when the notice is dismissed', async () => {
    const { dispatch, services } = await createRemovedMember();
    await dispatch(dismissRemovalNotice());
    expect(dumpStorage(services)).not.toContain('Unsent');
  });

  it('shows no notice to a member who leaves', async () => {
    const { dispatch, restart, select } = await createTestRuntime();
    await dispatch(leaveFamily());
    await restart();
    expect([select(selectAppPhase), select(selectRemovalNotice)]).toEqual([
      'needsFamily',
      null,
    ]);
  });
});

describe('sign-out', () => {
  it('clears the phone, also offline', async () => {
    const { dispatch, services } = await createRuntimeWithUnsentChanges();
    await dispatch(signOut());
    expect(dumpStorage(services)).not.toMatch(/user-1|Unsent|Synchronized/);
    expect(services.photoFiles.files.size).toBe(0);
  });

  it('revokes the session on reconnection', async () => {
    const { dispatch, server, setConnected } =
      await createRuntimeWithUnsentChanges();
    await dispatch(signOut());
    await flushPromises();
    setConnected(true);
    await flushPromises();
    expect(server.listRequests('DELETE /auth/session')).toMatchObject([
      { headers: { Authorization: 'Bearer token-user-1' } },
    ]);
  });

  it('stores nothing from a pull that was in progress', async () => {
    const { dispatch, server, services } = await createTestRuntime();
    let sendPage;
    server.respond(
      'GET /sync',
      () => new Promise(resolve => (sendPage = resolve)),
    );
    dispatch(synchronize());
    await flushPromises();
    await dispatch(signOut());
    sendPage(server.getPage(null, 500));
    await flushPromises();
    expect(dumpStorage(services)).not.toContain('Mia');
  });

  it('keeps the session when account deletion is refused', async () => {
    const { dispatch, select, server } = await createTestRuntime();
    server.reject('DELETE /me', 409, 'ownership_transfer_required');
    await expect(dispatch(deleteAccount())).rejects.toMatchObject({
      code: 'ownership_transfer_required',
    });
    expect(select(selectAppPhase)).toBe('ready');
  });
});
