import { createSearchTextCache, parseSearchTerms } from './text';

const getNoteSearchText = createSearchTextCache(
  observation => observation.note,
);
const getTitleSearchText = createSearchTextCache(activity => activity.title);

/**
 * Returns a predicate for observations that pass every given filter. Each term
 * of `query` must occur in the note or in the title of its activity.
 */
export function createObservationPredicate(
  { childId, activityId, area, authorId, hasPhoto, query },
  activitiesById,
) {
  const terms = parseSearchTerms(query);
  const containsTerm = (observation, term) => {
    const activity = activitiesById[observation.activityId];
    return (
      getNoteSearchText(observation).includes(term) ||
      (activity !== undefined && getTitleSearchText(activity).includes(term))
    );
  };
  return observation =>
    (!childId || observation.childId === childId) &&
    (!activityId || observation.activityId === activityId) &&
    (!area || activitiesById[observation.activityId]?.area === area) &&
    (!authorId || observation.authorId === authorId) &&
    (!hasPhoto || observation.photoState !== 'none') &&
    terms.every(term => containsTerm(observation, term));
}
