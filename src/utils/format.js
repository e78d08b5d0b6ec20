import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { strings } from '../translations';

// A date without a clock change, so every time of day exists on it.
const REFERENCE_DATE = '2001-01-15';

/** Returns a Date whose local time of day is the `HH:mm` time. */
export const parseTime = time => dayjs(`${REFERENCE_DATE} ${time}`).toDate();

/** Formats an `HH:mm` time in the phone's 12- or 24-hour style. */
export function formatTime(time) {
  const [{ uses24hourClock }] = getCalendars();
  return dayjs(parseTime(time)).format(uses24hourClock ? 'H:mm' : 'h:mm A');
}

export function formatTimeRange(start, end) {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

export function formatDate(date) {
  return dayjs(date).format(strings.common.dateFormats.long);
}

export function formatShortDate(date) {
  return dayjs(date).format(strings.common.dateFormats.short);
}

/** Formats a date as "Today", "Yesterday", or its weekday and day, with the year when it is not the current one. */
export function formatRelativeDate(date, today) {
  const day = dayjs(date);
  if (day.isSame(today, 'day')) {
    return strings.common.today;
  }
  if (day.add(1, 'day').isSame(today, 'day')) {
    return strings.common.yesterday;
  }
  return day.isSame(today, 'year')
    ? day.format(strings.common.dateFormats.withWeekday)
    : formatDate(date);
}

const MAX_WEEK_RANGE_LENGTH = 15;

/** Formats the week from `weekStart` as "January 4 – 10", with short month names where a title would wrap. */
export function formatWeekRange(weekStart) {
  const { monthAndDay, shortMonthAndDay, day } =
    strings.weeklyReview.dateFormats;
  const monday = dayjs(weekStart);
  const sunday = monday.add(6, 'day');
  const formatRange = dateFormat =>
    `${monday.format(dateFormat)}\u00A0– ${sunday.format(monday.isSame(sunday, 'month') ? day : dateFormat)}`;
  const longRange = formatRange(monthAndDay);
  return longRange.length <= MAX_WEEK_RANGE_LENGTH
    ? longRange
    : formatRange(shortMonthAndDay);
}

/** Formats a whole hour from 0 to 24 for an axis. */
export function formatHour(hour) {
  const [{ uses24hourClock }] = getCalendars();
  return dayjs(REFERENCE_DATE)
    .hour(hour)
    .format(uses24hourClock ? 'H:mm' : 'h A');
}
