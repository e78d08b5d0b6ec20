import {
  createObservation,
  createObservationsSelector,
  discardNotSavedItem,
  retryNotSavedItem,
  selectActivityById,
  selectCatalogStatus,
  selectFirstSyncProgress,
  selectGuides,
  selectIsOffline,
  selectNotSavedItems,
  selectObservationById,
  selectOperations,
  selectSelectedChild,
  synchronize,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import {
  ACTIVITY_ID,
  CHILD_ID,
  PLUS,
  buildActivity,
  buildFamily,
  buildGuide,
  buildObservation,
} from '../../testing/records';

const saveNote = note => createObservation({ childId: CHILD_ID, note });
const listServerNotes = server =>
  server.listRecords('observation').map(({ note }) => note);
const isQueueEmpty = state => selectOperations(state).length === 0;

function removeRows({ keyValueStorage }, keyPart) {
  return keyValueStorage.multiRemove(
    Array.from(keyValueStorage.rows.keys()).filter(key =>
      key.includes(keyPart),
    ),
  );
}

afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it('sends the queue in order on reconnection', async () => {
    const { dispatch, server, setConnected, waitForState } =
      await createTestRuntime();
    setConnected(false);
    await dispatch(saveNote('First'));
    await dispatch(saveNote('Second'));
    setConnected(true);
    await waitForState(isQueueEmpty);
    expect(listServerNotes(server)).toEqual(['First', 'Second']);
  });

  it('reuses the Idempotency-Key after a lost response and a restart', async () => {
    const { dispatch, restart, server, stop } = await createTestRuntime();
    const restoreRoute = server.respond('POST /observations', () =>
      Promise.reject(new Error('Timeout')),
    );
    await dispatch(saveNote('First'));
    await dispatch(synchronize());
    await stop();
    restoreRoute();
    await restart();
    await dispatch(synchronize());
    const keys = server
      .listRequests('POST /observations')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys.length).toBeGreaterThan(1);
    expect(Array.from(new Set(keys))).toEqual([expect.any(String)]);
  });

  it('backs off while the server fails', async () => {
    jest.useFakeTimers();
    const { dispatch, server } = await createTestRuntime();
    server.reject('POST /observations', 503, 'service_unavailable');
    await dispatch(saveNote('First'));
    await jest.advanceTimersByTimeAsync(15000);
    // Delays of up to 1, 2, 4 and 8 seconds. With the most jitter, the next ends at 15.5.
    expect(server.listRequests('POST /observations')).toHaveLength(5);
  });

  it('keeps an acknowledged note visible across a restart until it is pulled', async () => {
    const { dispatch, restart, select, server } = await createTestRuntime();
    server.reject('GET /sync', 503, 'service_unavailable');
    const id = await dispatch(saveNote('First'));
    await dispatch(synchronize());
    await restart();
    expect(select(selectObservationById, id)).toMatchObject({
      note: 'First',
      isPending: false,
    });
  });
});

describe('a final rejection', () => {
  async function createRejectedNote() {
    const runtime = await createTestRuntime();
    const restoreRoute = runtime.server.reject(
      'POST /observations',
      403,
      'forbidden',
    );
    await runtime.dispatch(saveNote('Refused'));
    await runtime.dispatch(synchronize());
    restoreRoute();
    return { ...runtime, item: runtime.select(selectNotSavedItems)[0] };
  }

  it('moves the operation to "Not saved" with its text', async () => {
    expect((await createRejectedNote()).item).toMatchObject({
      errorCode: 'forbidden',
      text: 'Refused',
      childId: CHILD_ID,
    });
  });

  it('takes the note out of the journal', async () => {
    expect(
      (await createRejectedNote()).select(createObservationsSelector()),
    ).toEqual([]);
  });

  it('lets the queue continue without resending it', async () => {
    const { dispatch, server } = await createRejectedNote();
    await dispatch(saveNote('Next'));
    await dispatch(synchronize());
    expect(listServerNotes(server)).toEqual(['Next']);
  });

  it('survives a restart', async () => {
    const { item, restart, select } = await createRejectedNote();
    await restart();
    expect(select(selectNotSavedItems)).toEqual([item]);
  });

  it('is sent again on Retry', async () => {
    const { dispatch, item, server } = await createRejectedNote();
    await dispatch(retryNotSavedItem(item.id));
    await dispatch(synchronize());
    expect(listServerNotes(server)).toEqual(['Refused']);
  });

  it('is deleted from disk on Discard', async () => {
    const { dispatch, item, restart, select } = await createRejectedNote();
    await dispatch(discardNotSavedItem(item.id));
    await restart();
    expect(select(selectOperations)).toEqual([]);
  });
});

describe('pulling', () => {
  it("shows another member's note after a WebSocket signal", async () => {
    const { select, server, waitForState } = await createTestRuntime();
    const note = server.putRecord('observation', buildObservation());
    await waitForState(state => selectObservationById(state, note.id));
    expect(select(selectObservationById, note.id)).toEqual(note);
  });

  it('catches up on returning to the foreground', async () => {
    const { select, server, setForeground, waitForState } =
      await createTestRuntime();
    setForeground(false);
    const note = server.putRecord('observation', buildObservation());
    setForeground(true);
    await waitForState(state => selectObservationById(state, note.id));
    expect(select(selectObservationById, note.id)).toEqual(note);
  });

  it('does not advance the cursor past records that could not be written', async () => {
    const { dispatch, restart, select, server, services } =
      await createTestRuntime();
    jest
      .spyOn(services.keyValueStorage, 'multiSet')
      .mockRejectedValueOnce(new Error('Disk full'));
    const note = server.putRecord('observation', buildObservation());
    expect(await dispatch(synchronize())).toBe(false);
    await restart();
    await dispatch(synchronize());
    expect(select(selectObservationById, note.id)).toEqual(note);
  });

  it('reports an unreachable server as offline', async () => {
    const { dispatch, select, server } = await createTestRuntime();
    server.respond('GET /sync', () => Promise.reject(new Error('Timeout')));
    await dispatch(synchronize());
    expect(select(selectIsOffline)).toBe(true);
  });
});

describe('a first synchronization of four pages', () => {
  async function recordStates() {
    const runtime = await createTestRuntime({
      records: {
        observation: Array.from({ length: 9 }, () => buildObservation()),
      },
    });
    runtime.server.pageSize = 3;
    runtime.setConnected(false);
    await removeRows(runtime.services, ':replica:');
    await runtime.restart();
    const states = [];
    runtime.store.subscribe(() => states.push(runtime.store.getState()));
    runtime.setConnected(true);
    await runtime.dispatch(synchronize());
    return states;
  }

  it('reports its progress', async () => {
    const progressValues = new Set(
      (await recordStates()).map(selectFirstSyncProgress),
    );
    expect(Array.from(progressValues)).toEqual([0, 0.25, 0.5, 0.75, null]);
  });

  it('shows the child before the history is complete', async () => {
    const state = (await recordStates()).find(
      candidate => selectFirstSyncProgress(candidate) === 0.25,
    );
    expect(selectSelectedChild(state)).toMatchObject({ id: CHILD_ID });
  });
});

describe('content', () => {
  it('opens the catalog and the guides offline after a restart', async () => {
    const { restart, select, setConnected } = await createTestRuntime({
      guides: [buildGuide()],
    });
    setConnected(false);
    await restart();
    expect([
      select(selectActivityById, ACTIVITY_ID),
      select(selectGuides),
    ]).toEqual([buildActivity(), [buildGuide()]]);
  });

  it('reports an error when nothing is cached and the phone is offline', async () => {
    const { dispatch, restart, select, services, setConnected } =
      await createTestRuntime();
    setConnected(false);
    await removeRows(services, ':content:');
    await restart();
    await dispatch(synchronize());
    expect(select(selectCatalogStatus)).toBe('error');
  });

  it('fetches the locked steps when another phone buys Plus', async () => {
    const activity = buildActivity({ isFree: false });
    const { select, server, waitForState } = await createTestRuntime({
      activities: [activity],
    });
    server.putRecord('family', buildFamily(PLUS));
    await waitForState(
      state => selectActivityById(state, ACTIVITY_ID).steps.length > 0,
    );
    expect(select(selectActivityById, ACTIVITY_ID)).toEqual(activity);
  });
});
