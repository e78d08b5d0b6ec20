import { createSelector } from '@reduxjs/toolkit';

import {
  getOperationText,
  isBlockedUpload,
  isPending,
  isReadMark,
  isRejected,
  listUnsentTexts,
  listUnsentUploads,
} from '../operations';
import { queueAdapter } from '../slices/queueSlice';
import { createListSelector } from './createListSelector';

export const { selectAll: selectOperations, selectById: selectOperationById } =
  queueAdapter.getSelectors(state => state.queue);

export const selectDrafts = state => state.drafts;

export const selectDraft = (state, draftKey) => state.drafts[draftKey] ?? null;

/** A new note and its photo are two operations, but one change to the user. */
export const selectPendingCount = createSelector(
  [selectOperations],
  operations =>
    operations.filter(
      operation =>
        isPending(operation) &&
        !isReadMark(operation) &&
        !isBlockedUpload(operation, operations),
    ).length,
);

function getPhotoFileName(operation, operations) {
  const [upload] =
    operation.type === 'createObservation'
      ? listUnsentUploads(operations, operation.payload.id)
      : [operation];
  return upload?.payload.photoFileName ?? null;
}

export const selectNotSavedItems = createListSelector(
  [selectOperations],
  operations =>
    operations.filter(isRejected).map(operation => {
      const { id, type, errorCode, createdAt, payload, context } = operation;
      return {
        id,
        type,
        errorCode,
        createdAt,
        payload,
        childId: payload.childId ?? context?.childId ?? null,
        activityId: payload.activityId ?? null,
        weekStart: payload.weekStart ?? null,
        text: getOperationText(operation),
        photoFileName: getPhotoFileName(operation, operations),
      };
    }),
);

export const selectHasUnsentChanges = state =>
  selectPendingCount(state) > 0 ||
  selectNotSavedItems(state).length > 0 ||
  listUnsentTexts([], selectDrafts(state)).length > 0 ||
  Object.values(selectDrafts(state)).some(draft => draft.photoFileName);
