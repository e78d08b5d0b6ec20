import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  countObservationsByArea,
  groupShelfEventsByActivity,
  summarizeWeekDays,
} from '../../../domain';
import {
  selectActivitiesById,
  selectWeekObservations,
  selectWeekShelfEvents,
} from '../../../state';

/** Returns what the review shows for one child and week. `observations` is oldest first. */
export function useWeekSummary(childId, weekStart) {
  const activitiesById = useSelector(selectActivitiesById);
  const newestObservations = useSelector(state =>
    selectWeekObservations(state, childId, weekStart),
  );
  const shelfEvents = useSelector(state =>
    selectWeekShelfEvents(state, childId, weekStart),
  );
  return useMemo(() => {
    const observations = [...newestObservations].reverse();
    return {
      observations,
      days: summarizeWeekDays(weekStart, observations, activitiesById),
      areaCounts: countObservationsByArea(observations, activitiesById),
      shelfChanges: groupShelfEventsByActivity(shelfEvents, activitiesById),
    };
  }, [weekStart, newestObservations, shelfEvents, activitiesById]);
}
