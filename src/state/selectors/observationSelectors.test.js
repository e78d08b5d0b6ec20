import {
  createObservation,
  createObservationsSelector,
  selectActivityObservationCount,
} from '..';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { ACTIVITY_ID, CHILD_ID, buildObservation } from '../../testing/records';

const RECORDS = {
  observation: [
    buildObservation({
      id: 'middle',
      note: 'A drawing',
      observedAt: '2027-01-11T10:00:00Z',
      photoState: 'uploaded',
      authorId: 'user-2',
    }),
    buildObservation({
      id: 'oldest',
      note: 'Made a crêpe',
      observedAt: '2026-11-02T10:00:00Z',
      activityId: ACTIVITY_ID,
    }),
    buildObservation({
      id: 'newest',
      note: 'Rolled over',
      observedAt: '2027-01-12T10:00:00Z',
      childId: 'child-2',
    }),
  ],
};

const listIds = observations => observations.map(observation => observation.id);

it.each([
  [{}, ['newest', 'middle', 'oldest']],
  [{ childId: CHILD_ID }, ['middle', 'oldest']],
  [{ activityId: ACTIVITY_ID }, ['oldest']],
  [{ area: 'practical' }, ['oldest']],
  [{ authorId: 'user-2' }, ['middle']],
  [{ hasPhoto: true }, ['middle']],
  [{ query: ' CREPE ' }, ['oldest']],
  [{ query: 'pouring' }, ['oldest']],
])('filters by %j', async (filter, expectedIds) => {
  const { select } = await createTestRuntime({ records: RECORDS });
  expect(listIds(select(createObservationsSelector(filter)))).toEqual(
    expectedIds,
  );
});

it('stops at the limit', async () => {
  const { select } = await createTestRuntime({ records: RECORDS });
  expect(listIds(select(createObservationsSelector(), 2))).toEqual([
    'newest',
    'middle',
  ]);
});

it('returns the same array after a save that the filter excludes', async () => {
  const { dispatch, select } = await createTestRuntime({ records: RECORDS });
  const selectObservations = createObservationsSelector({ childId: 'child-2' });
  const observations = select(selectObservations);
  await dispatch(createObservation({ childId: CHILD_ID, note: 'New' }));
  expect(select(selectObservations)).toBe(observations);
});

describe('selectActivityObservationCount', () => {
  it('adds an unsent note to those of earlier weeks', async () => {
    const runtime = await createTestRuntime({ records: RECORDS });
    runtime.setConnected(false);
    await runtime.dispatch(
      createObservation({
        childId: CHILD_ID,
        activityId: ACTIVITY_ID,
        note: 'New',
      }),
    );
    expect(
      runtime.select(selectActivityObservationCount, CHILD_ID, ACTIVITY_ID),
    ).toBe(2);
  });

  it('leaves out the notes about another child', async () => {
    const { select } = await createTestRuntime({ records: RECORDS });
    expect(select(selectActivityObservationCount, 'child-2', ACTIVITY_ID)).toBe(
      0,
    );
  });
});
