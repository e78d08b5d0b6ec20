import { selectIsConnected } from './deviceSelectors';

export const selectSyncErrorCode = state => state.sync.errorCode;

/** True without a connection, and also while the server is unreachable. */
export const selectIsOffline = state =>
  !selectIsConnected(state) || selectSyncErrorCode(state) === 'network_error';

/** From 0 to 1 while a new phone downloads the history, otherwise null. */
export const selectFirstSyncProgress = state => state.sync.firstSyncProgress;

export const selectIsHistoryLoaded = state =>
  !state.sync.hasUnreadRecords && selectFirstSyncProgress(state) === null;

export const selectPhotoUploadProgress = (state, observationId) =>
  state.sync.uploadProgress[observationId] ?? null;
