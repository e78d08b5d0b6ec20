import { Mutex } from 'async-mutex';

import { createApi } from '../api';
import { CLOCK_INTERVAL_MS } from '../config/constants';
import { updateDevice } from '../state/slices/deviceSlice';
import { createStore } from '../state/store';
import { createStorage } from '../storage';
import { createPhotoService } from './PhotoService';
import { createSessionService } from './SessionService';
import { createSyncService } from './SyncService';

/**
 * Assembles the data layer. It imports nothing from React Native, so it also runs in Node.
 *
 * Besides the entry point's services, `dependencies` holds `keyValueStorage`,
 * `connectivity`, `appState`, `openWebSocket`, `generateId`, `getNow`, `getTimeZone`,
 * `defaultUnitSystem` and optionally `httpAdapter`. See createAppRuntime.js.
 */
export function createRuntime(dependencies) {
  // The services call each other, so they share this object and read later members lazily.
  const services = {
    ...dependencies,
    storage: createStorage(dependencies),
    storageLock: new Mutex(),
  };
  Object.assign(services, createStore(services));
  services.api = createApi({
    apiUrl: services.config.apiUrl,
    adapter: services.httpAdapter,
    getSessionToken: () => services.session.getToken(),
    onAccessError: (error, token) =>
      services.session.handleAccessError(error, token),
  });
  services.photos = createPhotoService(services);
  services.sync = createSyncService(services);
  services.session = createSessionService(services);

  const {
    appState,
    connectivity,
    defaultUnitSystem,
    flushPreferences,
    getNow,
    session,
    store,
    sync,
  } = services;
  const updateClock = () => store.dispatch(updateDevice({ now: getNow() }));
  store.dispatch(updateDevice({ now: getNow(), defaultUnitSystem }));
  let cleanups = [];

  function handleDeviceChange(fields) {
    const previousDevice = store.getState().device;
    store.dispatch(updateDevice(fields));
    const { device } = store.getState();
    if (device === previousDevice) {
      return;
    }
    updateClock();
    sync.handleDeviceChange();
    if (device.isConnected && device.isForeground) {
      session.refreshSession();
    }
  }

  return {
    store,

    /** Resolves once the phase has left 'loading'. */
    start() {
      const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
      cleanups = [
        () => clearInterval(clockTimer),
        connectivity.subscribe(isConnected =>
          handleDeviceChange({ isConnected }),
        ),
        appState.subscribe(isForeground =>
          handleDeviceChange({ isForeground }),
        ),
      ];
      return session.restoreSession();
    },

    async stop() {
      cleanups.splice(0).forEach(cleanUp => cleanUp());
      await session.stop();
      await flushPreferences();
    },
  };
}
