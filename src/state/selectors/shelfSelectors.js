import { createSelector } from '@reduxjs/toolkit';

import {
  hasSameChildAndActivity,
  listItemsOnShelf,
  selectAllReadinessMarks,
  selectAllShelfItems,
  selectShelfEventWeeks,
} from '../optimistic/shelf';
import { NO_RECORDS } from '../weekPartitions';
import { selectActivitiesById } from './contentSelectors';
import { createListSelector, getFirstArgument } from './createListSelector';

const joinActivities = (items, activitiesById) =>
  items
    .filter(item => item.activityId in activitiesById)
    .map(item => ({ ...item, activity: activitiesById[item.activityId] }));

export const selectShelfItems = createSelector(
  [selectAllShelfItems, selectActivitiesById, getFirstArgument],
  (items, activitiesById, childId) =>
    joinActivities(listItemsOnShelf(items, childId), activitiesById),
);

/** Most recently finished first. */
export const selectFinishedShelfItems = createSelector(
  [selectAllShelfItems, selectActivitiesById, getFirstArgument],
  (items, activitiesById, childId) =>
    joinActivities(
      items.filter(
        item => item.childId === childId && item.status === 'finished',
      ),
      activitiesById,
    ).sort(
      (first, second) =>
        Date.parse(second.finishedAt) - Date.parse(first.finishedAt),
    ),
);

export const selectShelfItem = (state, childId, activityId) =>
  selectAllShelfItems(state).find(item =>
    hasSameChildAndActivity(item, { childId, activityId }),
  ) ?? null;

export const selectReadiness = (state, childId, activityId) =>
  selectAllReadinessMarks(state).find(mark =>
    hasSameChildAndActivity(mark, { childId, activityId }),
  )?.value ?? null;

/** Takes `(state, childId, weekStart)`. Oldest first. */
export const selectWeekShelfEvents = createListSelector(
  [
    (state, _childId, weekStart) =>
      selectShelfEventWeeks(state)[weekStart] ?? NO_RECORDS,
    getFirstArgument,
  ],
  (events, childId) =>
    events.filter(event => event.childId === childId).reverse(),
);
