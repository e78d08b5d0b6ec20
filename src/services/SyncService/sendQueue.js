import { isFinalRejection } from '../../api';
import { MAX_INTERNAL_ERROR_COUNT } from '../../config/constants';
import { selectOperations } from '../../state';
import {
  isPending,
  isPhotoUpload,
  isReadMark,
  listReflectionSaves,
} from '../../state/operations';
import { changeQueue } from '../../state/thunks/changeQueue';

export const selectNextOperation = state =>
  selectOperations(state).find(
    operation => isPending(operation) && !isPhotoUpload(operation),
  );

/** Returns the saves whose text continues from that of `operation`. */
const selectFollowingSaves = (state, operation) =>
  operation.type === 'saveReflection'
    ? listReflectionSaves(selectOperations(state), operation.payload).filter(
        save =>
          save.status === 'queued' &&
          save.payload.baseVersion === operation.payload.baseVersion,
      )
    : [];

function planAcknowledgement(state, operation) {
  const rebasedSaves = selectFollowingSaves(state, operation).map(save => ({
    ...save,
    payload: {
      ...save.payload,
      baseVersion: operation.payload.baseVersion + 1,
    },
  }));
  return {
    updated: [...rebasedSaves, { ...operation, status: 'acknowledged' }],
  };
}

function planRejection(state, operation, error) {
  const isSuperseded = selectFollowingSaves(state, operation).length > 0;
  return isSuperseded || isReadMark(operation)
    ? { removed: [operation] }
    : {
        updated: [{ ...operation, status: 'rejected', errorCode: error.code }],
      };
}

/** Rejects with `error` if the queue must wait for `operation`. */
async function handleFailure(store, operation, error) {
  // A write that always raises on the server must not block those behind it.
  const isInternalError = error.code === 'internal_error';
  const failureCount = (operation.failureCount ?? 0) + 1;
  if (
    isFinalRejection(error) ||
    (isInternalError && failureCount >= MAX_INTERNAL_ERROR_COUNT)
  ) {
    await store.dispatch(
      changeQueue(state => planRejection(state, operation, error)),
    );
    return;
  }
  if (isInternalError) {
    await store.dispatch(
      changeQueue(() => ({ updated: [{ ...operation, failureCount }] })),
    );
  }
  throw error;
}

/** Sends pending operations singly and in order. Rejects at the first retryable error. */
export async function sendQueue({ api, store }, signal) {
  while (selectNextOperation(store.getState())) {
    let operation;
    await store.dispatch(
      changeQueue(state => {
        operation = { ...selectNextOperation(state), status: 'sent' };
        return { updated: [operation] };
      }),
    );
    try {
      await api[operation.type](operation.payload, {
        idempotencyKey: operation.id,
        signal,
      });
      await store.dispatch(
        changeQueue(state => planAcknowledgement(state, operation)),
      );
    } catch (error) {
      await handleFailure(store, operation, error);
    }
  }
}
