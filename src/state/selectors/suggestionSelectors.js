import { createSelector } from '@reduxjs/toolkit';

import {
  RECENT_OBSERVATION_DAYS,
  addDays,
  getHazardWarnings,
  getRecentAreas,
  getSuggestions,
  getWeekStart,
} from '../../domain';
import { selectObservationWeeks } from '../optimistic/observations';
import {
  selectAllReadinessMarks,
  selectAllShelfItems,
} from '../optimistic/shelf';
import { NO_RECORDS } from '../weekPartitions';
import { selectChildById, selectChildren } from './childSelectors';
import { selectActivities, selectActivityById } from './contentSelectors';
import { createListSelector, getFirstArgument } from './createListSelector';
import { selectNow, selectToday } from './deviceSelectors';

// One more day at each end covers authors in other time zones.
const selectRecentWeekStarts = createSelector([selectToday], today => {
  const weekStarts = new Set();
  for (
    let dayOffset = -RECENT_OBSERVATION_DAYS - 1;
    dayOffset <= 1;
    dayOffset += 1
  ) {
    weekStarts.add(getWeekStart(addDays(today, dayOffset)));
  }
  return Array.from(weekStarts);
});

// A list, so that a note or a clock tick that changes no area leaves the suggestions as they are.
const selectRecentAreas = createListSelector(
  [
    selectActivities,
    selectObservationWeeks,
    selectRecentWeekStarts,
    selectNow,
    getFirstArgument,
  ],
  (activities, weeks, weekStarts, now, childId) => {
    const observations = weekStarts
      .flatMap(weekStart => weeks[weekStart] ?? NO_RECORDS)
      .filter(
        observation =>
          observation.childId === childId && observation.activityId,
      );
    return Array.from(getRecentAreas(activities, observations, now));
  },
);

/** Takes `(state, childId)`. */
export const selectSuggestions = createSelector(
  [
    selectActivities,
    selectChildById,
    selectAllReadinessMarks,
    selectAllShelfItems,
    selectRecentAreas,
  ],
  (activities, child, readinessMarks, shelfItems, recentAreas) => {
    if (!child) {
      return NO_RECORDS;
    }
    const belongsToChild = record => record.childId === child.id;
    return getSuggestions({
      activities,
      child,
      readinessMarks: readinessMarks.filter(belongsToChild),
      shelfItems: shelfItems.filter(belongsToChild),
      recentAreas: new Set(recentAreas),
    });
  },
);

/** Takes `(state, childId, activityId)`. */
export const selectHazardWarnings = createSelector(
  [
    (state, _childId, activityId) => selectActivityById(state, activityId),
    selectChildById,
    selectChildren,
  ],
  (activity, child, children) =>
    activity ? getHazardWarnings(activity, child, children) : NO_RECORDS,
);
