import { getAuthorDate } from './dates';

/** True for an uploaded photo, and for one that is still on its author's phone. */
export const hasPhoto = observation => observation.photoState !== 'none';

/** Returns a Map from the author's date to that day's observations, in the order given. */
export function groupObservationsByDate(observations) {
  const observationsByDate = new Map();
  for (const observation of observations) {
    const date = getAuthorDate(observation);
    if (!observationsByDate.has(date)) {
      observationsByDate.set(date, []);
    }
    observationsByDate.get(date).push(observation);
  }
  return observationsByDate;
}

export const countAuthors = observations =>
  new Set(observations.map(observation => observation.authorId)).size;
