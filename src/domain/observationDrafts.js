const DRAFT_KEY_PREFIX = 'observation-';

export const getObservationDraftKey = observationId =>
  `${DRAFT_KEY_PREFIX}${observationId}`;

/** Returns the drafts of new and edited observations, most recently changed first. */
export const listObservationDrafts = draftsByKey =>
  Object.entries(draftsByKey)
    .filter(([draftKey]) => draftKey.startsWith(DRAFT_KEY_PREFIX))
    .map(([, draft]) => draft)
    .sort((first, second) => second.updatedAt - first.updatedAt);

/**
 * Returns the draft that the form continues, or null. A form opened for `activityId`
 * leaves drafts about anything else untouched.
 */
export function findObservationDraft(
  draftsByKey,
  { observationId, activityId },
) {
  const isMatch = observationId
    ? draft => draft.id === observationId
    : draft => draft.isNew && (!activityId || draft.activityId === activityId);
  return listObservationDrafts(draftsByKey).find(isMatch) ?? null;
}
