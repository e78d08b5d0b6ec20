import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// Date-only values are 'YYYY-MM-DD' strings, which compare correctly as text.
const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

/** Returns the calendar date of an instant in the phone's time zone. */
export const formatLocalDate = instant => dayjs(instant).format(DATE_FORMAT);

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

const getAuthorDateTime = record =>
  dayjs
    .utc(getRecordTimestamp(record))
    .add(record.utcOffsetMinutes ?? 0, 'minute');

/** Returns the date on the author's clock, which is the same for every reader. */
export const getAuthorDate = record =>
  getAuthorDateTime(record).format(DATE_FORMAT);

export const getAuthorTime = record =>
  getAuthorDateTime(record).format('HH:mm');

export const getAuthorWeekStart = record => getWeekStart(getAuthorDate(record));
