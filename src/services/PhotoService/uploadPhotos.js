import { isAccessError, isFinalRejection } from '../../api';
import { PHOTO_RETRY_DELAY_MS } from '../../config/constants';
import {
  selectIsForeground,
  selectIsOffline,
  selectOperationById,
  selectOperations,
} from '../../state';
import {
  hasUploadFailed,
  isBlockedUpload,
  isPending,
  isPhotoUpload,
} from '../../state/operations';
import { updateSyncStatus } from '../../state/slices/syncSlice';
import { changeQueue } from '../../state/thunks/changeQueue';
import { getCachedFileName } from './fileNames';

function selectNextUpload(state) {
  const operations = selectOperations(state);
  return operations.find(
    operation =>
      isPhotoUpload(operation) &&
      isPending(operation) &&
      !hasUploadFailed(operation) &&
      !isBlockedUpload(operation, operations),
  );
}

/** Does nothing if the user has removed or replaced the photo meanwhile. */
const updateUpload = (upload, fields) =>
  changeQueue(state =>
    selectOperationById(state, upload.id)
      ? { updated: [{ ...upload, ...fields }] }
      : {},
  );

function waitForDelay(delayMs, signal) {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener('abort', finishWaiting);
    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

/** Sends the file. The request is aborted when `signal` is, or when the upload leaves the queue. */
async function sendPhoto({ api, photoFiles, store }, upload, signal) {
  const { id, photoFileName, supersededKeys } = upload.payload;
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  signal.addEventListener('abort', abortRequest);
  const unsubscribe = store.subscribe(() => {
    if (!selectOperationById(store.getState(), upload.id)) {
      abortRequest();
    }
  });
  let isSending = true;
  function reportProgress({ progress = 0 }) {
    // axios throttles progress events, so one can follow the response.
    if (isSending) {
      store.dispatch(updateSyncStatus({ uploadProgress: { [id]: progress } }));
    }
  }

  try {
    reportProgress({});
    return await api.uploadPhoto(
      {
        id,
        supersededKeys,
        file: await photoFiles.getUploadPart(photoFileName),
      },
      {
        idempotencyKey: upload.id,
        signal: abortController.signal,
        onUploadProgress: reportProgress,
      },
    );
  } finally {
    isSending = false;
    unsubscribe();
    signal.removeEventListener('abort', abortRequest);
    store.dispatch(updateSyncStatus({ uploadProgress: {} }));
  }
}

async function cacheUploadedPhoto({ photoFiles }, upload, observation) {
  try {
    const uri = await photoFiles.getUri(upload.payload.photoFileName);
    await photoFiles.importFile(
      uri,
      getCachedFileName(observation.photoRef, 'full'),
    );
  } catch {
    // The server has the photo, so it is downloaded when it is next shown.
  }
}

async function handleFailure({ store, sync }, upload, error, signal) {
  if (signal.aborted || isAccessError(error)) {
    throw error;
  }
  if (isFinalRejection(error)) {
    await store.dispatch(
      updateUpload(upload, { status: 'rejected', errorCode: error.code }),
    );
    return;
  }
  if (error.code === 'network_error') {
    // Rejects if a pull fails too. The phone is then offline, which is not a photo failure.
    await sync.synchronizeRecords();
  }
  // The system cuts the requests of a suspended app.
  if (signal.aborted || !selectIsForeground(store.getState())) {
    throw error;
  }
  const failureCount = (upload.failureCount ?? 0) + 1;
  await store.dispatch(updateUpload(upload, { failureCount }));
  if (!signal.aborted && selectNextUpload(store.getState())?.id === upload.id) {
    await waitForDelay(
      Math.max(failureCount * PHOTO_RETRY_DELAY_MS, error.retryAfterMs ?? 0),
      signal,
    );
  }
}

/** Uploads the photos of acknowledged notes one at a time, independently of the other operations. */
export async function uploadPhotos(services, signal) {
  const { store, sync } = services;
  while (!signal.aborted && !selectIsOffline(store.getState())) {
    const upload = selectNextUpload(store.getState());
    if (!upload) {
      return;
    }
    try {
      const observation = await sendPhoto(services, upload, signal);
      await cacheUploadedPhoto(services, upload, observation);
      await store.dispatch(updateUpload(upload, { status: 'acknowledged' }));
      sync.requestSync();
    } catch (error) {
      await handleFailure(services, upload, error, signal);
    }
  }
}
