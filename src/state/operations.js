import { MAX_PHOTO_FAILURE_COUNT } from '../config/constants';

const INBOX_OPERATION_TYPES = ['markInboxItemRead', 'markAllInboxItemsRead'];

export const isPending = operation =>
  operation.status === 'queued' || operation.status === 'sent';

export const isAcknowledged = operation => operation.status === 'acknowledged';

export const isRejected = operation => operation.status === 'rejected';

export const requeueOperation = operation => ({
  ...operation,
  status: 'queued',
  errorCode: null,
  failureCount: 0,
});

/** Read marks hold nothing that the user entered, so losing one needs no warning. */
export const isReadMark = operation =>
  INBOX_OPERATION_TYPES.includes(operation.type);

export const isPhotoUpload = operation => operation.type === 'uploadPhoto';

export const hasUploadFailed = upload =>
  isRejected(upload) || upload.failureCount >= MAX_PHOTO_FAILURE_COUNT;

/** An upload waits for its note to exist, and for an earlier photo's deletion. */
export const isBlockedUpload = (upload, operations) =>
  isPhotoUpload(upload) &&
  operations.some(
    operation =>
      operation.payload.id === upload.payload.id &&
      ((operation.type === 'createObservation' && !isAcknowledged(operation)) ||
        (operation.type === 'deletePhoto' && isPending(operation))),
  );

export const listUnsentUploads = (operations, observationId) =>
  operations.filter(
    operation =>
      isPhotoUpload(operation) &&
      operation.payload.id === observationId &&
      !isAcknowledged(operation),
  );

export const listReflectionSaves = (operations, { childId, weekStart }) =>
  operations.filter(
    ({ type, payload }) =>
      type === 'saveReflection' &&
      payload.childId === childId &&
      payload.weekStart === weekStart,
  );

export const getOperationText = ({ payload }) =>
  payload.note ?? payload.text ?? payload.title ?? payload.name ?? null;

/** Returns the distinct texts that exist only on this phone. */
export function listUnsentTexts(operations, drafts) {
  const texts = [
    ...operations
      .filter(operation => !isAcknowledged(operation))
      .sort((first, second) => first.sequence - second.sequence)
      .map(getOperationText),
    ...Object.values(drafts).map(draft => draft.note ?? draft.text),
  ];
  return Array.from(new Set(texts.map(text => text?.trim()).filter(Boolean)));
}
