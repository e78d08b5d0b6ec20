import { getAuthorWeekStart } from '../../domain';
import { hasUploadFailed, isAcknowledged } from '../operations';
import {
  applyWeekChanges,
  findRecord,
  findRecordInWeek,
} from '../weekPartitions';
import {
  createOptimisticSelector,
  markPending,
} from './createOptimisticSelector';

function getPhotoState(upload) {
  if (isAcknowledged(upload)) {
    return 'uploaded';
  }
  return hasUploadFailed(upload) ? 'failed' : 'pending';
}

function insertObservation(weeks, operation) {
  const { payload, userId } = operation;
  if (findRecordInWeek(weeks, payload.id, getAuthorWeekStart(payload))) {
    return weeks;
  }
  const record = markPending(
    { ...payload, authorId: userId, photoRef: null },
    operation,
  );
  return applyWeekChanges(weeks, [{ record }]);
}

/** Returns a reducer that replaces the operation's observation; null deletes it. */
const replaceObservation = getReplacement => (weeks, operation) => {
  const { payload, context } = operation;
  const previousRecord =
    findRecordInWeek(weeks, payload.id, context.weekStart) ??
    findRecord(weeks, payload.id);
  return previousRecord
    ? applyWeekChanges(weeks, [
        { previousRecord, record: getReplacement(previousRecord, operation) },
      ])
    : weeks;
};

export const selectObservationWeeks = createOptimisticSelector(
  state => state.replica.observation,
  {
    createObservation: insertObservation,
    updateObservation: replaceObservation((observation, operation) =>
      markPending({ ...observation, ...operation.payload }, operation),
    ),
    deleteObservation: replaceObservation(() => null),
    uploadPhoto: replaceObservation((observation, upload) => ({
      ...observation,
      photoFileName: upload.payload.photoFileName,
      photoState: getPhotoState(upload),
    })),
    deletePhoto: replaceObservation((observation, operation) =>
      markPending(
        {
          ...observation,
          photoFileName: null,
          photoRef: null,
          photoState: 'none',
        },
        operation,
      ),
    ),
  },
);
