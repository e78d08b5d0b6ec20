import { fitsChildAge } from './age';
import { createSearchTextCache, parseSearchTerms } from './text';

export const AREAS = [
  'practical',
  'sensorial',
  'language',
  'math',
  'nature',
  'art',
  'other',
];

const getSearchText = createSearchTextCache(activity =>
  [activity.title, ...(activity.materials ?? [])].join('\n'),
);

/**
 * Returns the activities that pass every given filter. Each term of `query` must
 * occur in the title or the materials; `child` selects by age.
 */
export function searchActivities(
  activities,
  { query, environment, area, child, maxDurationMinutes },
) {
  const terms = parseSearchTerms(query);
  return activities.filter(
    activity =>
      (!environment || activity.environment === environment) &&
      (!area || activity.area === area) &&
      (!child || fitsChildAge(activity, child)) &&
      (!maxDurationMinutes || activity.durationMinutes <= maxDurationMinutes) &&
      terms.every(term => getSearchText(activity).includes(term)),
  );
}
