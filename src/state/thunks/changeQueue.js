import { AppError } from '../../domain';
import { isPhotoUpload } from '../operations';
import { selectChildById } from '../selectors/childSelectors';
import { selectOperations } from '../selectors/queueSelectors';
import { selectUser } from '../selectors/sessionSelectors';
import { removeOperations, setOperations } from '../slices/queueSlice';

/**
 * Changes the queue on disk, then in the store. `planChange(state)` returns
 * `{ added, updated, removed }`, each an optional list of operations; an added one
 * needs only `type`, `payload` and `context`. It runs under the storage lock, so it
 * sees every earlier change.
 */
export const changeQueue =
  planChange =>
  (dispatch, getState, { storage, storageLock, photos, generateId, getNow }) =>
    storageLock.runExclusive(async () => {
      const user = selectUser(getState());
      if (!user?.familyId) {
        throw new AppError(
          'not_a_member',
          'The queue requires a user with a familyId.',
        );
      }
      const { added = [], updated = [], removed = [] } = planChange(getState());
      const lastSequence = selectOperations(getState()).at(-1)?.sequence ?? 0;
      const written = updated.concat(
        added.map((operation, index) => ({
          id: generateId(),
          sequence: lastSequence + index + 1,
          userId: user.id,
          createdAt: new Date(getNow()).toISOString(),
          status: 'queued',
          ...operation,
        })),
      );

      const queueStorage = storage.openQueue(user);
      if (written.length > 0) {
        await queueStorage.writeOperations(written);
        dispatch(setOperations(written));
      }
      if (removed.length > 0) {
        const removedIds = removed.map(operation => operation.id);
        await queueStorage.removeOperations(removedIds);
        dispatch(removeOperations(removedIds));
        await photos.deleteFiles(
          removed
            .filter(isPhotoUpload)
            .map(upload => upload.payload.photoFileName),
        );
      }
    });

/** Runs `changeQueue`, then starts sending without waiting for the network. */
export const enqueueOperations =
  planChange =>
  async (dispatch, _getState, { sync }) => {
    await dispatch(changeQueue(planChange));
    sync.requestSync();
  };

export function assertChildWritable(state, childId) {
  if (selectChildById(state, childId)?.isReadOnly) {
    throw new AppError(
      'child_read_only',
      `Child ${childId} is read-only without Plus.`,
    );
  }
}
