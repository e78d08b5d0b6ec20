import { randomUUID } from 'node:crypto';

import { createRuntime } from '../services/createRuntime';
import { synchronize } from '../state';
import { createStorage } from '../storage';
import { createDeviceFlag } from './deviceDoubles';
import { createFakeServer } from './fakeServer';
import {
  TEST_NOW,
  buildActivity,
  buildChild,
  buildFamily,
  buildMember,
  buildUser,
} from './records';
import { createServiceDoubles } from './serviceDoubles';

const startedRuntimes = [];

afterEach(() =>
  Promise.all(startedRuntimes.splice(0).map(runtime => runtime.stop())),
);

/**
 * Starts the real data layer on in-memory doubles and synchronizes it with a fake
 * server. `user: null` starts signed out, and signing in then yields `server.user`, who
 * has no family. `records` is keyed by entity type. Stopped after each test.
 */
export async function createTestRuntime({
  user = buildUser(),
  records,
  activities = [buildActivity()],
  exercises = [],
  guides = [],
  services: serviceOverrides,
  now = TEST_NOW,
} = {}) {
  const services = { ...createServiceDoubles(), ...serviceOverrides };
  const appState = createDeviceFlag();
  const connectivity = createDeviceFlag();
  const server = createFakeServer({
    user: user ?? buildUser({ familyId: null }),
    content: { activities, exercises, guides },
    connectivity,
  });
  const defaultRecords = user?.familyId && {
    family: [buildFamily()],
    member: [buildMember()],
    child: [buildChild()],
  };
  for (const [entityType, entityRecords] of Object.entries({
    ...defaultRecords,
    ...records,
  })) {
    entityRecords.forEach(record => server.putRecord(entityType, record));
  }

  let currentTime = Number(now);
  let runtime;
  const testRuntime = {
    services,
    server,
    dispatch: action => runtime.store.dispatch(action),
    select: (selector, ...parameters) =>
      selector(runtime.store.getState(), ...parameters),
    setConnected: connectivity.setValue,
    setForeground: appState.setValue,
    /** The store sees the new time at its next clock tick, pull or device change. */
    setNow(time) {
      currentTime = Number(time);
    },
    /** Resolves once `predicate(state)` holds. */
    waitForState: predicate =>
      new Promise(resolve => {
        const unsubscribe = runtime.store.subscribe(checkState);
        function checkState() {
          if (predicate(runtime.store.getState())) {
            unsubscribe();
            resolve();
          }
        }
        checkState();
      }),
    stop: () => runtime.stop(),
    /** Starts a new runtime on the same storage, and replaces `store`. */
    async restart() {
      await runtime?.stop();
      runtime = createRuntime({
        appState,
        connectivity,
        defaultUnitSystem: 'metric',
        generateId: randomUUID,
        getNow: () => currentTime,
        getTimeZone: () => 'UTC',
        httpAdapter: server.httpAdapter,
        openWebSocket: server.openWebSocket,
        ...services,
      });
      startedRuntimes.push(runtime);
      testRuntime.store = runtime.store;
      await runtime.start();
      return testRuntime;
    },
  };

  if (user) {
    await createStorage(services).writeSession({
      token: `token-${user.id}`,
      tokenIssuedAt: currentTime,
      user,
    });
  }
  await testRuntime.restart();
  await testRuntime.dispatch(synchronize());
  return testRuntime;
}
