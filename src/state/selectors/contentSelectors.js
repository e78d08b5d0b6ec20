import { createSelector } from '@reduxjs/toolkit';

import { isActivityLocked } from '../../domain';
import { NO_RECORDS } from '../weekPartitions';
import { selectIsPlusActive } from './familySelectors';

export const selectCatalogStatus = state => state.content.catalog.status;

export const selectGuidesStatus = state => state.content.guides.status;

export const selectContentEtag = (state, name) => state.content[name].etag;

const selectCachedActivities = state =>
  state.content.catalog.lists.activities ?? NO_RECORDS;

/** In catalog order, with `isLocked` brought up to date. */
export const selectActivities = createSelector(
  [selectCachedActivities, selectIsPlusActive],
  (activities, hasPlus) =>
    activities.map(activity => ({
      ...activity,
      isLocked: isActivityLocked(activity, hasPlus),
    })),
);

export const selectActivitiesById = createSelector(
  [selectActivities],
  activities =>
    Object.fromEntries(activities.map(activity => [activity.id, activity])),
);

export const selectActivityById = (state, activityId) =>
  selectActivitiesById(state)[activityId] ?? null;

/** True when the family's access differs from the access that the catalog was sent for. */
export const selectIsCatalogStale = createSelector(
  [selectCachedActivities, selectIsPlusActive],
  (activities, hasPlus) =>
    activities.some(
      activity => activity.isLocked !== isActivityLocked(activity, hasPlus),
    ),
);

const selectExercises = state =>
  state.content.catalog.lists.exercises ?? NO_RECORDS;

export const selectExerciseById = (state, exerciseId) =>
  selectExercises(state).find(exercise => exercise.id === exerciseId) ?? null;

export const selectGuides = state =>
  state.content.guides.lists.guides ?? NO_RECORDS;

export const selectGuideById = (state, guideId) =>
  selectGuides(state).find(guide => guide.id === guideId) ?? null;
