import { fitsChildAge, isUnderThree } from './age';
import { getRecordTimestamp } from './dates';
import { getSwallowingHazards } from './hazards';

const SUGGESTION_COUNT = 3;
export const RECENT_OBSERVATION_DAYS = 14;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

// Ordered by weight: the first rule that matches is shown as the reason.
const SCORING_RULES = [
  {
    reason: 'ready',
    points: 3,
    matches: (activity, context) =>
      context.readiness.get(activity.id) === 'ready',
  },
  {
    reason: 'recentArea',
    points: 2,
    matches: (activity, context) => context.recentAreas.has(activity.area),
  },
  {
    reason: 'unsure',
    points: 1,
    matches: (activity, context) =>
      context.readiness.get(activity.id) === 'unsure',
  },
  {
    reason: 'prerequisitesFinished',
    points: 1,
    matches: (activity, context) =>
      activity.prerequisiteIds.length > 0 &&
      activity.prerequisiteIds.every(
        id => context.shelfStatus.get(id) === 'finished',
      ),
  },
  {
    reason: 'age',
    points: 1,
    matches: activity => activity.prerequisiteIds.length === 0,
  },
];

/** Returns the areas of the activities that `observations` of the last 14 days link. */
export function getRecentAreas(activities, observations, now) {
  const earliestTimestamp =
    now - RECENT_OBSERVATION_DAYS * MILLISECONDS_PER_DAY;
  const activityIds = new Set(
    observations
      .filter(
        observation => getRecordTimestamp(observation) >= earliestTimestamp,
      )
      .map(observation => observation.activityId),
  );
  return new Set(
    activities
      .filter(activity => activityIds.has(activity.id))
      .map(activity => activity.area),
  );
}

function isCandidate(activity, child, context) {
  const readiness = context.readiness.get(activity.id);
  if (
    activity.isLocked ||
    readiness === 'not_yet' ||
    context.shelfStatus.has(activity.id)
  ) {
    return false;
  }
  if (isUnderThree(child) && getSwallowingHazards(activity).length > 0) {
    return false;
  }
  return (
    fitsChildAge(activity, child) ||
    (readiness !== undefined && activity.hazards.length === 0)
  );
}

function scoreActivity(activity, context) {
  const rules = SCORING_RULES.filter(rule => rule.matches(activity, context));
  return {
    activity,
    score: rules.reduce((total, rule) => total + rule.points, 0),
    reason: rules[0]?.reason ?? 'age',
  };
}

/**
 * Returns up to three `{ activity, score, reason }`. `activities` must be in
 * catalog order, which breaks ties; the other values cover only `child`.
 */
export function getSuggestions({
  activities,
  child,
  readinessMarks,
  shelfItems,
  recentAreas,
}) {
  const context = {
    readiness: new Map(
      readinessMarks.map(mark => [mark.activityId, mark.value]),
    ),
    shelfStatus: new Map(
      shelfItems.map(item => [item.activityId, item.status]),
    ),
    recentAreas,
  };
  return activities
    .filter(activity => isCandidate(activity, child, context))
    .map(activity => scoreActivity(activity, context))
    .sort((first, second) => second.score - first.score)
    .slice(0, SUGGESTION_COUNT);
}
