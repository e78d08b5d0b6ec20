import {
  hasUploadFailed,
  listUnsentUploads,
  requeueOperation,
} from '../operations';
import { selectOperations } from '../selectors/queueSelectors';
import { selectUserId } from '../selectors/sessionSelectors';
import { enqueueOperations } from './changeQueue';

/** Copies a picked photo to durable storage, and resolves with its `photoFileName`. */
export const importPhoto =
  uri =>
  (_dispatch, getState, { photos }) =>
    photos.importPhoto(uri, selectUserId(getState()));

export const retryPhotoUpload = observationId =>
  enqueueOperations(state => ({
    updated: listUnsentUploads(selectOperations(state), observationId)
      .filter(hasUploadFailed)
      .map(requeueOperation),
  }));

/** Resolves with a local URI for `size` ('thumbnail' or 'full'), or null without a photo. */
export const loadPhotoUri =
  (observation, size) =>
  (_dispatch, _getState, { photos }) =>
    photos.loadPhotoUri(observation, size);

export const loadLocalPhotoUri =
  photoFileName =>
  (_dispatch, _getState, { photoFiles }) =>
    photoFiles.getUri(photoFileName);
