import { AppError } from '../../domain';
import {
  selectFirstSyncProgress,
  selectIsConnected,
  selectOperations,
} from '../../state';
import { isAcknowledged } from '../../state/operations';
import { updateReplica } from '../../state/slices/replicaSlice';
import { updateSyncStatus } from '../../state/slices/syncSlice';
import { changeQueue } from '../../state/thunks/changeQueue';
import { listRecoveredChanges } from './lostChanges';
import { fetchReplacementPage } from './resynchronize';
import { selectNextOperation, sendQueue } from './sendQueue';

const yieldToRendering = () => new Promise(resolve => setTimeout(resolve, 0));

async function readOlderRecords({ store }, replica, signal) {
  while (replica.hasUnreadRecords() && !signal.aborted) {
    await yieldToRendering();
    store.dispatch(updateReplica(await replica.readOlderRecords()));
    store.dispatch(
      updateSyncStatus({ hasUnreadRecords: replica.hasUnreadRecords() }),
    );
  }
}

async function assertConnected({ connectivity, store }) {
  if (!selectIsConnected(store.getState())) {
    // A change of connection can be missed while the app is suspended.
    await connectivity.refresh();
  }
  if (!selectIsConnected(store.getState())) {
    throw new AppError(
      'network_error',
      'The device has no network connection.',
    );
  }
}

async function fetchPage(services, cursor, signal) {
  try {
    return await services.api.getChanges(cursor, { signal });
  } catch (error) {
    if (error.code !== 'cursor_expired') {
      throw error;
    }
    return fetchReplacementPage(services, signal);
  }
}

/** A page covers its share of what remained, so progress never moves backward. */
function getFirstSyncProgress(
  previousProgress,
  { changes, hasMore, remainingCount },
) {
  if (previousProgress === null || !hasMore) {
    return null;
  }
  const share = changes.length / (changes.length + Math.max(1, remainingCount));
  return previousProgress + (1 - previousProgress) * share;
}

async function storePage({ photos, store }, replica, page) {
  const changes = await replica.writeChanges(page.changes);
  if (changes.length > 0) {
    store.dispatch(updateReplica(changes));
  }
  await store.dispatch(
    changeQueue(state => ({
      removed: listRecoveredChanges(selectOperations(state), changes),
    })),
  );
  await replica.writeCursor(page);
  const firstSyncProgress = getFirstSyncProgress(
    selectFirstSyncProgress(store.getState()),
    page,
  );
  store.dispatch(updateSyncStatus({ firstSyncProgress, errorCode: null }));
  await photos.evictReplacedPhotos(changes);
}

/**
 * Runs one cycle: send the queue, then pull. The queue is also sent between pages,
 * so a long first synchronization delays no write.
 */
export async function synchronizeRecords(
  services,
  { replica, signal, onPageStored },
) {
  const { store } = services;
  await readOlderRecords(services, replica, signal);
  await assertConnected(services);
  let page;
  do {
    await sendQueue(services, signal);
    // Captured before the request: a photo acknowledged during it may not be in the page.
    const acknowledgedOperations = selectOperations(store.getState()).filter(
      isAcknowledged,
    );
    page = await fetchPage(services, replica.getCursor(), signal);
    await storePage(services, replica, page);
    if (!page.hasMore) {
      await store.dispatch(
        changeQueue(state => ({
          removed: selectOperations(state).filter(operation =>
            acknowledgedOperations.includes(operation),
          ),
        })),
      );
    }
    onPageStored();
  } while (page.hasMore || selectNextOperation(store.getState()));
}
