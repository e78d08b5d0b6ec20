import { createSelector } from '@reduxjs/toolkit';

import { isPending, isPhotoUpload, isRejected } from '../operations';
import { createListSelector } from '../selectors/createListSelector';
import { selectOperations } from '../selectors/queueSelectors';

export const markPending = (record, operation) => ({
  ...record,
  isPending: isPending(operation),
});

/**
 * Returns a selector for confirmed records with the queue applied on top. `reducers`
 * maps an operation type to `(records, operation) => records`. A reducer must be
 * idempotent, because a pull can deliver an operation's result before it leaves the queue.
 */
export function createOptimisticSelector(selectConfirmedRecords, reducers) {
  const selectAppliedOperations = createListSelector(
    [selectOperations],
    operations =>
      operations.filter(
        // A rejected upload stays visible, as a failed photo on its note.
        operation =>
          operation.type in reducers &&
          (!isRejected(operation) || isPhotoUpload(operation)),
      ),
  );
  return createSelector(
    [selectConfirmedRecords, selectAppliedOperations],
    (confirmedRecords, operations) =>
      operations.reduce(
        (records, operation) => reducers[operation.type](records, operation),
        confirmedRecords,
      ),
  );
}

/** Like `createOptimisticSelector`, for an entity type indexed by id. Reducers get an array. */
export const createOptimisticTableSelector = (entityType, reducers) =>
  createOptimisticSelector(
    createSelector([state => state.replica[entityType]], table =>
      Object.values(table),
    ),
    reducers,
  );
