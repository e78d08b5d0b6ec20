import { isRejected, listUnsentUploads, requeueOperation } from '../operations';
import { selectObservationById } from '../selectors/observationSelectors';
import {
  selectOperationById,
  selectOperations,
} from '../selectors/queueSelectors';
import { enqueueOperations } from './changeQueue';

/** Sends, pulls and refreshes the catalog. Resolves with whether all of it succeeded. */
export const synchronize =
  () =>
  (_dispatch, _getState, { sync }) =>
    Promise.allSettled([sync.synchronizeRecords(), sync.refreshContent()]).then(
      results => results.every(result => result.status === 'fulfilled'),
    );

const changeRejectedOperation = (operationId, planChange) =>
  enqueueOperations(state => {
    const operation = selectOperationById(state, operationId);
    return operation && isRejected(operation)
      ? planChange(operation, state)
      : {};
  });

export const retryNotSavedItem = operationId =>
  changeRejectedOperation(operationId, operation => ({
    updated: [requeueOperation(operation)],
  }));

export const discardNotSavedItem = operationId =>
  changeRejectedOperation(operationId, (operation, state) => {
    const { type, payload, context } = operation;
    if (type === 'createObservation') {
      return {
        removed: [
          operation,
          ...listUnsentUploads(selectOperations(state), payload.id),
        ],
      };
    }
    // Otherwise the other members would see this photo as pending forever.
    if (
      type === 'uploadPhoto' &&
      selectObservationById(state, payload.id)?.photoRef === null
    ) {
      return {
        removed: [operation],
        added: [{ type: 'deletePhoto', payload: { id: payload.id }, context }],
      };
    }
    return { removed: [operation] };
  });
