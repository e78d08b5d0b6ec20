import {
  findObservationDraft,
  getObservationDraftKey,
} from './observationDrafts';

const DRAFTS_BY_KEY = Object.fromEntries(
  [
    { id: 'older', isNew: true, activityId: 'pouring', updatedAt: 1 },
    { id: 'newer', isNew: true, activityId: null, updatedAt: 2 },
    { id: 'edited', isNew: false, activityId: 'painting', updatedAt: 3 },
  ].map(draft => [getObservationDraftKey(draft.id), draft]),
);

test('a new note continues the latest draft of a new note', () => {
  expect(findObservationDraft(DRAFTS_BY_KEY, {}).id).toBe('newer');
});

test('a note about an activity continues the draft about that activity', () => {
  expect(
    findObservationDraft(DRAFTS_BY_KEY, { activityId: 'pouring' }).id,
  ).toBe('older');
});

test('a note about another activity starts empty', () => {
  expect(
    findObservationDraft(DRAFTS_BY_KEY, { activityId: 'painting' }),
  ).toBeNull();
});

test('an edit continues the draft of its own observation', () => {
  expect(
    findObservationDraft(DRAFTS_BY_KEY, { observationId: 'edited' }).id,
  ).toBe('edited');
});
