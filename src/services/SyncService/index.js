import {
  selectIsCatalogStale,
  selectIsConnected,
  selectIsForeground,
} from '../../state';
import { updateDevice } from '../../state/slices/deviceSlice';
import { loadReplica } from '../../state/slices/replicaSlice';
import { updateSyncStatus } from '../../state/slices/syncSlice';
import { loadCachedContent, refreshContent } from './content';
import { createEventSocket } from './eventSocket';
import { synchronizeRecords } from './synchronizeRecords';
import { createTaskLoop } from './taskLoop';

/** Creates the loops and the socket that run while one family is open. */
function createWorkers(services, replica, onFirstResult) {
  const { getNow, photos, store } = services;
  const contentLoop = createTaskLoop(signal =>
    refreshContent(services, signal),
  );
  const photoLoop = createTaskLoop(photos.uploadPhotos);

  function handlePageStored() {
    onFirstResult();
    // After every page, because a long history or steady writing keeps a cycle from ending.
    photoLoop.requestRun();
    if (selectIsCatalogStale(store.getState())) {
      contentLoop.requestRun();
    }
  }

  const recordLoop = createTaskLoop(async signal => {
    try {
      await synchronizeRecords(services, {
        replica,
        signal,
        onPageStored: handlePageStored,
      });
      store.dispatch(updateDevice({ now: getNow() }));
    } catch (error) {
      store.dispatch(
        updateSyncStatus({ errorCode: error.code ?? 'server_error' }),
      );
      onFirstResult();
      throw error;
    }
  });

  return {
    contentLoop,
    photoLoop,
    recordLoop,
    socket: createEventSocket(services, recordLoop.requestRun),
  };
}

/** Keeps the open family's replica, catalog and guides current, and sends its queue. */
export function createSyncService(services) {
  const { storage, store } = services;
  let workers = null;

  /** Catches up after a launch, a reconnection or a return to the foreground. */
  function handleDeviceChange() {
    const state = store.getState();
    if (selectIsConnected(state) && selectIsForeground(state)) {
      workers?.socket.connect();
      workers?.recordLoop.requestRun();
      workers?.contentLoop.requestRun();
    } else {
      workers?.socket.disconnect();
    }
  }

  return {
    handleDeviceChange,

    /** Reads what Today needs from disk, and returns the argument for `start`. */
    async loadReplica(user) {
      const replica = storage.openReplica(user);
      const [{ changes, isComplete }] = await Promise.all([
        replica.readRecentRecords(),
        loadCachedContent(services),
      ]);
      store.dispatch(loadReplica(changes));
      store.dispatch(
        updateSyncStatus({
          firstSyncProgress: isComplete ? null : 0,
          hasUnreadRecords: replica.hasUnreadRecords(),
        }),
      );
      return replica;
    },

    /** Resolves once the first page has been stored or the first cycle has failed. */
    start: replica =>
      new Promise(resolve => {
        workers = createWorkers(services, replica, resolve);
        // Offline too: these read the older history and report a missing catalog.
        workers.recordLoop.requestRun();
        workers.contentLoop.requestRun();
        handleDeviceChange();
      }),

    /** Resolves once nothing more will be written for the family. */
    async stop() {
      if (workers) {
        const { socket, ...loops } = workers;
        workers = null;
        socket.disconnect();
        await Promise.all(Object.values(loops).map(loop => loop.stop()));
      }
    },

    requestSync() {
      workers?.recordLoop.requestRun();
    },
    synchronizeRecords: async () => workers?.recordLoop.completeRun(),
    refreshContent: async () => workers?.contentLoop.completeRun(),
  };
}
