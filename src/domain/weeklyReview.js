import { AREAS } from './catalog';
import { getWeekDates } from './dates';
import { groupObservationsByDate } from './observations';

/** Null for an observation without a known activity. */
const getArea = (observation, activitiesById) =>
  activitiesById[observation.activityId]?.area ?? null;

/** Returns Monday through Sunday as `{ date, areas }`, with one area or null per observation. */
export function summarizeWeekDays(weekStart, observations, activitiesById) {
  const observationsByDate = groupObservationsByDate(observations);
  return getWeekDates(weekStart).map(date => ({
    date,
    areas: (observationsByDate.get(date) ?? []).map(observation =>
      getArea(observation, activitiesById),
    ),
  }));
}

/** Returns the nonzero `{ area, count }` pairs, largest first. The null area is always last. */
export function countObservationsByArea(observations, activitiesById) {
  const countArea = area => ({
    area,
    count: observations.filter(
      observation => getArea(observation, activitiesById) === area,
    ).length,
  });
  return AREAS.map(countArea)
    .sort((first, second) => second.count - first.count)
    .concat(countArea(null))
    .filter(({ count }) => count > 0);
}

/** Returns `{ activity, events }` for each known activity, in the order of its first event. */
export function groupShelfEventsByActivity(shelfEvents, activitiesById) {
  return Array.from(new Set(shelfEvents.map(event => event.activityId)))
    .filter(activityId => activityId in activitiesById)
    .map(activityId => ({
      activity: activitiesById[activityId],
      events: shelfEvents.filter(event => event.activityId === activityId),
    }));
}
