import dayjs from 'dayjs';

// Date-only values are 'YYYY-MM-DD' strings, which compare correctly as text.
const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;
const MILLISECONDS_PER_MINUTE = 60 * 1000;

/** Returns the calendar date of an instant in the phone's time zone. */
export const formatLocalDate = instant => dayjs(instant).format(DATE_FORMAT);

/** Returns 'HH:mm' for an instant in the phone's time zone. */
export const formatLocalTime = instant => dayjs(instant).format('HH:mm');

/** Returns local noon, because a clock change can skip local midnight. */
export const parseLocalDate = date => dayjs(date).hour(12).toDate();

export const addDays = (date, dayCount) =>
  dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);

/** Returns 1 for Monday through 7 for Sunday. */
export const getWeekday = date => dayjs(date).day() || DAYS_PER_WEEK;

export const getWeekStart = date => addDays(date, 1 - getWeekday(date));

export const getWeekDates = weekStart =>
  Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(weekStart, index),
  );

// Subtraction instead of negation, which would return -0 in UTC.
export const getUtcOffsetMinutes = instant => 0 - instant.getTimezoneOffset();

/** Returns the epoch milliseconds of an observation, shelf event or inbox item. */
export const getRecordTimestamp = record =>
  Date.parse(record.observedAt ?? record.occurredAt ?? record.createdAt);

// The UTC fields of the result show the author's clock. The functions below avoid
// dayjs, whose parsing would dominate the time to load a long history.
const getAuthorDateTime = record =>
  new Date(
    getRecordTimestamp(record) +
      (record.utcOffsetMinutes ?? 0) * MILLISECONDS_PER_MINUTE,
  );

const formatUtcDate = dateTime =>
  dateTime.toISOString().slice(0, DATE_FORMAT.length);

/** Returns the date on the author's clock, which is the same for every reader. */
export const getAuthorDate = record => formatUtcDate(getAuthorDateTime(record));

/** Returns 'HH:mm' on the author's clock. */
export const getAuthorTime = record =>
  getAuthorDateTime(record).toISOString().slice(11, 16);

export function getAuthorWeekStart(record) {
  const dateTime = getAuthorDateTime(record);
  const weekday = dateTime.getUTCDay() || DAYS_PER_WEEK;
  dateTime.setUTCDate(dateTime.getUTCDate() + 1 - weekday);
  return formatUtcDate(dateTime);
}
