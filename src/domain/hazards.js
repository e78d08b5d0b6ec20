import { SIXTH_BIRTHDAY_MONTHS, isUnderThree } from './age';

const SWALLOWING_HAZARDS = ['small_parts', 'magnets'];

export const getSwallowingHazards = activity =>
  activity.hazards.filter(hazard => SWALLOWING_HAZARDS.includes(hazard));

function getYoungChildWarning(activity, children) {
  const hazards = getSwallowingHazards(activity);
  const childNames = children.filter(isUnderThree).map(child => child.name);
  return hazards.length > 0 && childNames.length > 0
    ? { type: 'youngChild', hazards, childNames }
    : null;
}

function getAgeWindowWarning(activity, child) {
  if (!child || activity.hazards.length === 0) {
    return null;
  }
  const details = { hazards: activity.hazards, childNames: [child.name] };
  // The catalog ends at six years, so windows that end there are open-ended.
  const ageMonths = Math.min(child.ageMonths, SIXTH_BIRTHDAY_MONTHS);
  if (ageMonths < activity.minAgeMonths) {
    return { type: 'belowAgeWindow', ...details };
  }
  return ageMonths > activity.maxAgeMonths
    ? { type: 'aboveAgeWindow', ...details }
    : null;
}

/** Returns the warnings for presenting `activity` to `child` in a family of `children`. */
export const getHazardWarnings = (activity, child, children) =>
  [
    getYoungChildWarning(activity, children),
    getAgeWindowWarning(activity, child),
  ].filter(Boolean);
