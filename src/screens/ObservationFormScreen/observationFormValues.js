import dayjs from 'dayjs';
import { cleanText, getAuthorDate, getAuthorTime } from '../../domain';
import { getChangedFields } from '../../utils/getChangedFields';

// `dateTime` is a wall-clock 'YYYY-MM-DD HH:mm', or null for the moment of saving.
export const formatDateTimeValue = instant =>
  dayjs(instant).format('YYYY-MM-DD HH:mm');

export const getNewValues = ({ childId, activityId = null, date }) => ({
  childId,
  note: '',
  activityId,
  dateTime: date ? `${date} 12:00` : null,
  photoFileName: null,
  isPhotoRemoved: false,
});

export const getSavedValues = observation => ({
  childId: observation.childId,
  note: observation.note,
  activityId: observation.activityId,
  dateTime: `${getAuthorDate(observation)} ${getAuthorTime(observation)}`,
  photoFileName: null,
  isPhotoRemoved: false,
});

/** A draft that is finished later keeps the time at which it was written. */
export const getDraftValues = ({
  childId,
  note,
  activityId,
  dateTime,
  photoFileName,
  isPhotoRemoved,
  updatedAt,
}) => ({
  childId,
  note,
  activityId,
  dateTime: dateTime ?? formatDateTimeValue(updatedAt),
  photoFileName,
  isPhotoRemoved,
});

/** `savedValues` is null for a new note, which needs text or a photo to be worth a draft. */
export const hasUnsavedInput = (savedValues, values) =>
  savedValues
    ? Object.keys(getChangedFields(savedValues, values)).length > 0
    : cleanText(values.note) !== '' || values.photoFileName !== null;

/** Converts all or some of the values to the fields of `createObservation` and `updateObservation`. */
export const getObservationFields = ({
  childId,
  note,
  activityId,
  dateTime,
}) => ({
  childId,
  note,
  activityId,
  observedAt: dateTime ? dayjs(dateTime).toDate() : undefined,
});
