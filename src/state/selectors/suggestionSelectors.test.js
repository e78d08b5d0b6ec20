import { createObservation, selectSuggestions } from '..';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { ACTIVITY_ID, CHILD_ID } from '../../testing/records';

const NOTE = { childId: CHILD_ID, note: 'Folded a cloth.' };

it('returns the same suggestions after a note that links no activity', async () => {
  const { dispatch, select } = await createTestRuntime();
  const suggestions = select(selectSuggestions, CHILD_ID);
  await dispatch(createObservation(NOTE));
  expect(select(selectSuggestions, CHILD_ID)).toBe(suggestions);
});

it('favors the area of an activity as soon as a note links it', async () => {
  const { dispatch, select } = await createTestRuntime();
  expect(select(selectSuggestions, CHILD_ID)[0].reason).toBe('age');
  await dispatch(createObservation({ ...NOTE, activityId: ACTIVITY_ID }));
  expect(select(selectSuggestions, CHILD_ID)[0].reason).toBe('recentArea');
});
