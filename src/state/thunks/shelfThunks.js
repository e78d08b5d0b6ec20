import { AppError, getUtcOffsetMinutes } from '../../domain';
import { selectActivityById } from '../selectors/contentSelectors';
import { selectShelfItem, selectShelfItems } from '../selectors/shelfSelectors';
import { assertChildWritable, enqueueOperations } from './changeQueue';

function getEventTime(now) {
  const date = new Date(now);
  return {
    occurredAt: date.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(date),
  };
}

const enqueueForChild = (childId, listOperations) =>
  enqueueOperations(state => {
    assertChildWritable(state, childId);
    return { added: listOperations(state) };
  });

/** Also offers a finished activity again. */
export const addToShelf =
  (childId, activityId) =>
  (dispatch, _getState, { getNow }) =>
    dispatch(
      enqueueForChild(childId, state => {
        if (
          selectShelfItem(state, childId, activityId)?.status === 'on_shelf'
        ) {
          return [];
        }
        if (selectActivityById(state, activityId)?.isLocked) {
          throw new AppError(
            'plus_required',
            `Activity ${activityId} is locked without Plus.`,
          );
        }
        const payload = {
          childId,
          activityId,
          status: 'on_shelf',
          ...getEventTime(getNow()),
        };
        return [{ type: 'putShelfItem', payload }];
      }),
    );

/** Resolves with the argument for `undoShelfChange`, which is null if nothing changed. */
const changeShelfItem =
  (type, fields) =>
  async (dispatch, _getState, { getNow }) => {
    const payload = { ...fields, ...getEventTime(getNow()) };
    let shelfChange = null;
    await dispatch(
      enqueueForChild(payload.childId, state => {
        const item = selectShelfItem(
          state,
          payload.childId,
          payload.activityId,
        );
        if (!item || item.status === payload.status) {
          return [];
        }
        const activityIds = selectShelfItems(state, item.childId).map(
          ({ activityId }) => activityId,
        );
        shelfChange = { item, activityIds, payload };
        return [{ type, payload }];
      }),
    );
    return shelfChange;
  };

export const finishShelfItem = (childId, activityId) =>
  changeShelfItem('putShelfItem', { childId, activityId, status: 'finished' });

export const removeFromShelf = (childId, activityId) =>
  changeShelfItem('deleteShelfItem', { childId, activityId });

/** Restores the item and its position, and takes the event out of the weekly review. */
export const undoShelfChange = shelfChange => async dispatch => {
  if (!shelfChange) {
    return;
  }
  const { item, activityIds, payload: undonePayload } = shelfChange;
  const { childId, status, addedAt, addedBy, finishedAt } = item;
  await dispatch(
    enqueueForChild(childId, () => [
      {
        type: 'putShelfItem',
        payload: {
          ...undonePayload,
          status,
          occurredAt: finishedAt ?? undonePayload.occurredAt,
          isUndo: true,
        },
        context: { undonePayload, restoredFields: { addedAt, addedBy } },
      },
      { type: 'reorderShelf', payload: { childId, activityIds } },
    ]),
  );
};

export const reorderShelf = (childId, activityIds) =>
  enqueueForChild(childId, () => [
    { type: 'reorderShelf', payload: { childId, activityIds } },
  ]);

export const setReadiness = (childId, activityId, value) =>
  enqueueForChild(childId, () => [
    { type: 'setReadiness', payload: { childId, activityId, value } },
  ]);

export const clearReadiness = (childId, activityId) =>
  enqueueForChild(childId, () => [
    { type: 'clearReadiness', payload: { childId, activityId } },
  ]);
