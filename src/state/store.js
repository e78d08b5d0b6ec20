import { configureStore } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, persistStore } from 'redux-persist';

import { STORAGE_KEY_PREFIX } from '../config/constants';
import { contentSlice } from './slices/contentSlice';
import { deviceSlice } from './slices/deviceSlice';
import { draftsSlice } from './slices/draftsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { queueSlice } from './slices/queueSlice';
import { replicaSlice } from './slices/replicaSlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';

/** Creates the store. Thunks receive `services` as their extra argument. */
export function createStore(services) {
  let storedPreferences;
  let persistor = null;
  const persistConfig = {
    key: 'preferences',
    keyPrefix: STORAGE_KEY_PREFIX,
    storage: services.keyValueStorage,
    timeout: 0,
    getStoredState: async () => storedPreferences,
  };

  const store = configureStore({
    reducer: {
      content: contentSlice.reducer,
      device: deviceSlice.reducer,
      drafts: draftsSlice.reducer,
      preferences: persistReducer(persistConfig, preferencesSlice.reducer),
      queue: queueSlice.reducer,
      replica: replicaSlice.reducer,
      session: sessionSlice.reducer,
      sync: syncSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  // redux-persist overwrites its row after a failed read, so it starts only after a successful one.
  async function restorePreferences() {
    if (!persistor) {
      storedPreferences = await getStoredState(persistConfig);
      await new Promise(resolve => {
        persistor = persistStore(store, null, resolve);
      });
    }
  }

  return {
    store,
    restorePreferences,
    flushPreferences: () => persistor?.flush(),
  };
}
