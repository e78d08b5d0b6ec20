import {
  createObservationsSelector,
  retryLaunch,
  selectAppPhase,
  selectIsHistoryLoaded,
  selectSelectedChild,
  selectUnitSystem,
  setUnitSystem,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import {
  CHILD_ID,
  TEST_NOW,
  buildObservation,
  buildUser,
} from '../../testing/records';
import {
  createRuntimeWithUnsentChanges,
  dumpStorage,
  flushPromises,
} from '../../testing/sessionScenarios';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('launch', () => {
  it('shows the family without waiting for a response', async () => {
    const { restart, select, server } = await createTestRuntime();
    server.respond('GET /:path', () => new Promise(() => {}));
    await restart();
    expect([select(selectAppPhase), select(selectSelectedChild).id]).toEqual([
      'ready',
      CHILD_ID,
    ]);
  });

  it('reads the older history after the phase is ready, also offline', async () => {
    const observation = Array.from({ length: 1500 }, () => buildObservation());
    const { restart, select, setConnected, waitForState } =
      await createTestRuntime({ records: { observation } });
    setConnected(false);
    await restart();
    expect(select(createObservationsSelector())).toHaveLength(200);
    await waitForState(selectIsHistoryLoaded);
    expect(select(createObservationsSelector())).toHaveLength(1500);
  });

  it('loads everything when one read fails', async () => {
    const { restart, select, services } =
      await createRuntimeWithUnsentChanges();
    jest
      .spyOn(services.keyValueStorage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('Read failed'));
    await restart();
    expect(select(createObservationsSelector())).toHaveLength(3);
  });

  it.each(['getItem', 'multiGet', 'getAllKeys'])(
    'overwrites nothing while %s fails',
    async methodName => {
      const { dispatch, restart, select, services, stop } =
        await createRuntimeWithUnsentChanges();
      dispatch(setUnitSystem('imperial'));
      await stop();
      const storedRows = dumpStorage(services);
      jest
        .spyOn(services.keyValueStorage, methodName)
        .mockRejectedValue(new Error('Read failed'));
      await restart();
      await stop();
      expect([select(selectAppPhase), dumpStorage(services)]).toEqual([
        'storageError',
        storedRows,
      ]);
    },
  );

  it('recovers from a storage error on retry', async () => {
    const { dispatch, restart, select, services } = await createTestRuntime();
    dispatch(setUnitSystem('imperial'));
    const getItem = jest
      .spyOn(services.keyValueStorage, 'getItem')
      .mockRejectedValue(new Error('Read failed'));
    await restart();
    getItem.mockRestore();
    await dispatch(retryLaunch());
    expect([select(selectAppPhase), select(selectUnitSystem)]).toEqual([
      'ready',
      'imperial',
    ]);
  });

  it('ignores a keychain token left by an earlier installation', async () => {
    const { restart, select, services } = await createTestRuntime();
    services.keyValueStorage.rows.clear();
    await restart();
    expect(select(selectAppPhase)).toBe('signedOut');
  });

  it('renews a token older than a day', async () => {
    const { restart, services, setNow } = await createTestRuntime();
    setNow(TEST_NOW + 2 * DAY_MS);
    await restart();
    await flushPromises();
    expect(Array.from(services.secureStorage.rows.values())).toEqual([
      'renewed-token',
    ]);
  });

  it("reports the phone's time zone when it has changed", async () => {
    const { server } = await createTestRuntime({
      user: buildUser({ timeZone: 'America/Chicago' }),
    });
    await flushPromises();
    expect(server.user.timeZone).toBe('UTC');
  });
});
