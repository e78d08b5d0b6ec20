import {
  addToShelf,
  finishShelfItem,
  removeFromShelf,
  reorderShelf,
  selectFinishedShelfItems,
  selectShelfItems,
  selectSuggestions,
  selectWeekShelfEvents,
  setReadiness,
  undoShelfChange,
} from '..';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { CHILD_ID, buildActivity, buildShelfItem } from '../../testing/records';

async function createOfflineShelf() {
  const runtime = await createTestRuntime({
    activities: [
      ...['a', 'b', 'c', 'new'].map(id => buildActivity({ id })),
      buildActivity({ id: 'locked', isFree: false }),
    ],
    records: {
      shelfItem: ['a', 'b', 'c'].map((activityId, position) =>
        buildShelfItem({ activityId, position }),
      ),
    },
  });
  runtime.setConnected(false);
  return {
    ...runtime,
    listActivityIds: (selector = selectShelfItems) =>
      runtime.select(selector, CHILD_ID).map(item => item.activityId),
    listEvents: () =>
      runtime.select(selectWeekShelfEvents, CHILD_ID, '2027-01-11'),
  };
}

it('adds an activity at the end', async () => {
  const { dispatch, listActivityIds } = await createOfflineShelf();
  await dispatch(addToShelf(CHILD_ID, 'new'));
  expect(listActivityIds()).toEqual(['a', 'b', 'c', 'new']);
});

it('records one event when an activity is added twice', async () => {
  const { dispatch, listEvents } = await createOfflineShelf();
  await Promise.all([
    dispatch(addToShelf(CHILD_ID, 'new')),
    dispatch(addToShelf(CHILD_ID, 'new')),
  ]);
  expect(listEvents()).toMatchObject([{ activityId: 'new', type: 'added' }]);
});

it('refuses a locked activity', async () => {
  const { dispatch } = await createOfflineShelf();
  await expect(dispatch(addToShelf(CHILD_ID, 'locked'))).rejects.toMatchObject({
    code: 'plus_required',
  });
});

it('moves a finished activity to the finished list', async () => {
  const { dispatch, listActivityIds } = await createOfflineShelf();
  await dispatch(finishShelfItem(CHILD_ID, 'b'));
  expect([
    listActivityIds(),
    listActivityIds(selectFinishedShelfItems),
  ]).toEqual([['a', 'c'], ['b']]);
});

it('puts an activity that is offered again at the end', async () => {
  const { dispatch, listActivityIds } = await createOfflineShelf();
  await dispatch(finishShelfItem(CHILD_ID, 'a'));
  await dispatch(addToShelf(CHILD_ID, 'a'));
  expect(listActivityIds()).toEqual(['b', 'c', 'a']);
});

it('removes an activity', async () => {
  const { dispatch, listActivityIds } = await createOfflineShelf();
  await dispatch(removeFromShelf(CHILD_ID, 'b'));
  expect(listActivityIds()).toEqual(['a', 'c']);
});

describe.each([
  ['finishing', finishShelfItem],
  ['removing', removeFromShelf],
])('Undo after %s', (_description, changeItem) => {
  it('restores the position', async () => {
    const { dispatch, listActivityIds } = await createOfflineShelf();
    await dispatch(undoShelfChange(await dispatch(changeItem(CHILD_ID, 'b'))));
    expect(listActivityIds()).toEqual(['a', 'b', 'c']);
  });

  it('leaves no event in the week', async () => {
    const { dispatch, listEvents } = await createOfflineShelf();
    await dispatch(undoShelfChange(await dispatch(changeItem(CHILD_ID, 'b'))));
    expect(listEvents()).toEqual([]);
  });
});

it('keeps every item when a reorder lists an outdated shelf', async () => {
  const { dispatch, listActivityIds } = await createOfflineShelf();
  await dispatch(reorderShelf(CHILD_ID, ['c', 'removed', 'b']));
  expect(listActivityIds()).toEqual(['c', 'b', 'a']);
});

it('stops suggesting an activity as soon as it is marked not yet', async () => {
  const { dispatch, select } = await createOfflineShelf();
  expect(select(selectSuggestions, CHILD_ID)).toHaveLength(1);
  await dispatch(setReadiness(CHILD_ID, 'new', 'not_yet'));
  expect(select(selectSuggestions, CHILD_ID)).toEqual([]);
});
