import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { createObservationPredicate } from '../../domain';
import { selectObservationWeeks } from '../optimistic/observations';
import {
  NO_RECORDS,
  createWeekFilter,
  findRecord,
  listNewestRecords,
} from '../weekPartitions';
import { selectActivitiesById } from './contentSelectors';
import { createListSelector, getFirstArgument } from './createListSelector';

/**
 * Returns `(state, limit) => observations`, newest first, for a `filter` of
 * `createObservationPredicate`. Create it in `useMemo`: it caches matches per week.
 */
export function createObservationsSelector(filter = {}) {
  const selectWeekFilter = createSelector(
    [selectActivitiesById],
    activitiesById =>
      createWeekFilter(createObservationPredicate(filter, activitiesById)),
  );
  return createListSelector(
    [selectObservationWeeks, selectWeekFilter, getFirstArgument],
    (weeks, filterWeek, limit = Infinity) =>
      listNewestRecords(weeks, limit, filterWeek),
  );
}

export const selectObservationById = createSelector(
  [selectObservationWeeks, getFirstArgument],
  (weeks, id) => (id ? (findRecord(weeks, id) ?? null) : null),
);

// Memoized per week array, so every shelf row shares one pass over the history.
const countByActivity = weakMapMemoize((observations, childId) => {
  const counts = new Map();
  for (const observation of observations) {
    const { activityId } = observation;
    if (activityId && observation.childId === childId) {
      counts.set(activityId, (counts.get(activityId) ?? 0) + 1);
    }
  }
  return counts;
});

const selectWeeklyActivityCounts = createSelector(
  [selectObservationWeeks, getFirstArgument],
  (weeks, childId) =>
    Object.values(weeks).map(observations =>
      countByActivity(observations, childId),
    ),
);

/** Takes `(state, childId, activityId)`. */
export const selectActivityObservationCount = createSelector(
  [selectWeeklyActivityCounts, (_state, _childId, activityId) => activityId],
  (weeklyCounts, activityId) =>
    weeklyCounts.reduce(
      (total, counts) => total + (counts.get(activityId) ?? 0),
      0,
    ),
);

/** Takes `(state, childId, weekStart)`. Newest first. */
export const selectWeekObservations = createListSelector(
  [
    (state, _childId, weekStart) =>
      selectObservationWeeks(state)[weekStart] ?? NO_RECORDS,
    getFirstArgument,
  ],
  (observations, childId) =>
    observations.filter(observation => observation.childId === childId),
);
