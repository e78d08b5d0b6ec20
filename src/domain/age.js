import dayjs from 'dayjs';

const THIRD_BIRTHDAY_MONTHS = 36;
export const SIXTH_BIRTHDAY_MONTHS = 72;

/** Returns completed months. A birth day that a month lacks counts as its last day. */
export function getAgeMonths(birthDate, today) {
  const birth = dayjs(birthDate);
  const current = dayjs(today);
  const monthCount =
    (current.year() - birth.year()) * 12 + current.month() - birth.month();
  const anniversaryDay = Math.min(birth.date(), current.daysInMonth());
  return Math.max(
    0,
    current.date() < anniversaryDay ? monthCount - 1 : monthCount,
  );
}

export const suggestEnvironment = (birthDate, today) =>
  getAgeMonths(birthDate, today) < THIRD_BIRTHDAY_MONTHS ? '0-3' : '3-6';

export const isUnderThree = child => child.ageMonths < THIRD_BIRTHDAY_MONTHS;

/**
 * Tests the activity's environment and age window. Age is never rounded up, so
 * the 3-6 override has no effect before the third birthday.
 */
export function fitsChildAge(activity, child) {
  const environment = isUnderThree(child) ? '0-3' : child.environment;
  const ageMonths = Math.min(
    child.ageMonths,
    environment === '0-3' ? THIRD_BIRTHDAY_MONTHS : SIXTH_BIRTHDAY_MONTHS,
  );
  return (
    activity.environment === environment &&
    activity.minAgeMonths <= ageMonths &&
    ageMonths <= activity.maxAgeMonths
  );
}
