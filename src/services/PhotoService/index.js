import { AppError } from '../../domain';
import { selectUser } from '../../state';
import {
  PHOTO_SIZES,
  getCachedFileName,
  getPendingFileName,
  isCachedFileName,
  isPendingFileName,
} from './fileNames';
import { uploadPhotos } from './uploadPhotos';

/** Owns the photo files: those waiting for upload, and the cache of photos already seen. */
export function createPhotoService(services) {
  const { api, generateId, photoFiles, store } = services;
  const downloadsByFileName = new Map();

  // A file that cannot be deleted must not fail the sign-out or save that released it.
  const deleteFiles = fileNames =>
    Promise.allSettled(
      fileNames.map(fileName => photoFiles.deleteFile(fileName)),
    );

  const deleteMatchingFiles = async predicate =>
    deleteFiles((await photoFiles.listFileNames()).filter(predicate));

  async function downloadPhoto(observationId, size, fileName) {
    const getFamilyId = () => selectUser(store.getState())?.familyId;
    const familyId = getFamilyId();
    const { url, thumbnailUrl } = await api.getPhotoUrls(observationId);
    try {
      await photoFiles.downloadFile(
        size === 'full' ? url : thumbnailUrl,
        fileName,
      );
    } catch (cause) {
      throw new AppError('network_error', `Download of ${fileName} failed.`, {
        cause,
      });
    }
    // The cache was cleared if the family closed during the download.
    if (getFamilyId() !== familyId) {
      await deleteFiles([fileName]);
    }
    return photoFiles.getUri(fileName);
  }

  async function loadUploadedPhotoUri({ id, photoRef }, size) {
    const fileName = getCachedFileName(photoRef, size);
    const cachedUri = await photoFiles.getUri(fileName);
    if (!cachedUri && !downloadsByFileName.has(fileName)) {
      downloadsByFileName.set(
        fileName,
        downloadPhoto(id, size, fileName).finally(() =>
          downloadsByFileName.delete(fileName),
        ),
      );
    }
    return downloadsByFileName.get(fileName) ?? cachedUri;
  }

  async function importPhoto(uri, userId) {
    const fileName = getPendingFileName(userId, generateId());
    try {
      await photoFiles.importFile(uri, fileName);
    } catch (cause) {
      throw new AppError('storage_error', `Import of ${fileName} failed.`, {
        cause,
      });
    }
    return fileName;
  }

  return {
    deleteFiles,
    importPhoto,
    uploadPhotos: signal => uploadPhotos(services, signal),

    /** Imports the largest cached copy of `photoRef`. Resolves with null if there is none. */
    async importCachedPhoto(photoRef, userId) {
      const uri =
        (await photoFiles.getUri(getCachedFileName(photoRef, 'full'))) ??
        (await photoFiles.getUri(getCachedFileName(photoRef, 'thumbnail')));
      return uri && importPhoto(uri, userId);
    },

    /** When the download fails, a cached copy of the other size is used instead. */
    async loadPhotoUri(observation, size) {
      if (observation.photoFileName) {
        return photoFiles.getUri(observation.photoFileName);
      }
      if (!observation.photoRef) {
        return null;
      }
      try {
        return await loadUploadedPhotoUri(observation, size);
      } catch (error) {
        const otherSize = PHOTO_SIZES.find(candidate => candidate !== size);
        const uri = await photoFiles.getUri(
          getCachedFileName(observation.photoRef, otherSize),
        );
        if (!uri) {
          throw error;
        }
        return uri;
      }
    },

    /** Deletes the cached photos that pulled `changes` have removed or replaced. */
    evictReplacedPhotos: changes =>
      deleteFiles(
        changes
          .filter(
            ({ record, previousRecord }) =>
              previousRecord?.photoRef &&
              previousRecord.photoRef !== record?.photoRef,
          )
          .flatMap(({ previousRecord }) =>
            PHOTO_SIZES.map(size =>
              getCachedFileName(previousRecord.photoRef, size),
            ),
          ),
      ),

    deleteCachedPhotos: () => deleteMatchingFiles(isCachedFileName),

    deletePendingPhotos: (userId, retainedFileNames = []) =>
      deleteMatchingFiles(
        fileName =>
          isPendingFileName(fileName, userId) &&
          !retainedFileNames.includes(fileName),
      ),
  };
}
