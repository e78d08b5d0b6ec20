import { useSelector } from 'react-redux';
import { selectActivitiesById, selectExerciseById } from '../state';

/** Returns the exercise's activity with real materials, preferring an unlocked one. Undefined without a catalog. */
export function useRelatedActivity(exerciseId) {
  const exercise = useSelector(state => selectExerciseById(state, exerciseId));
  const activitiesById = useSelector(selectActivitiesById);
  const activities = (exercise?.relatedActivityIds ?? [])
    .map(activityId => activitiesById[activityId])
    .filter(Boolean);
  return activities.find(activity => !activity.isLocked) ?? activities[0];
}
