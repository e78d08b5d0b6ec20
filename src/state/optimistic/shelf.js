import { getAuthorWeekStart, getRecordTimestamp } from '../../domain';
import { applyWeekChanges } from '../weekPartitions';
import {
  createOptimisticSelector,
  createOptimisticTableSelector,
  markPending,
} from './createOptimisticSelector';

export const hasSameChildAndActivity = (first, second) =>
  first.childId === second.childId && first.activityId === second.activityId;

export const listItemsOnShelf = (items, childId) =>
  items
    .filter(item => item.childId === childId && item.status === 'on_shelf')
    .sort((first, second) => first.position - second.position);

const removeByActivity = (records, { payload }) =>
  records.filter(record => !hasSameChildAndActivity(record, payload));

function putShelfItem(items, operation) {
  const { childId, activityId, status, occurredAt } = operation.payload;
  const existingItem = items.find(item =>
    hasSameChildAndActivity(item, operation.payload),
  );
  if (existingItem?.status === status) {
    return items;
  }
  const lastItem = listItemsOnShelf(items, childId).pop();
  const addedItem = {
    id: existingItem?.id ?? operation.id,
    childId,
    activityId,
    status,
    position: lastItem ? lastItem.position + 1 : 0,
    addedBy: operation.userId,
    addedAt: occurredAt,
    finishedAt: null,
    ...operation.context?.restoredFields,
  };
  const item =
    status === 'on_shelf'
      ? addedItem
      : { ...addedItem, ...existingItem, status, finishedAt: occurredAt };
  return [...removeByActivity(items, operation), markPending(item, operation)];
}

/** As on the server, unknown ids are ignored and unlisted items follow the listed ones. */
function reorderShelf(items, { payload: { childId, activityIds } }) {
  const getRank = ({ activityId }) =>
    activityIds.includes(activityId)
      ? activityIds.indexOf(activityId)
      : activityIds.length;
  const orderedItems = listItemsOnShelf(items, childId).sort(
    (first, second) => getRank(first) - getRank(second),
  );
  return items.map(item =>
    orderedItems.includes(item)
      ? { ...item, position: orderedItems.indexOf(item) }
      : item,
  );
}

export const selectAllShelfItems = createOptimisticTableSelector('shelfItem', {
  putShelfItem,
  deleteShelfItem: removeByActivity,
  reorderShelf,
});

export const selectAllReadinessMarks = createOptimisticTableSelector(
  'readinessMark',
  {
    clearReadiness: removeByActivity,
    setReadiness: (marks, operation) => [
      ...removeByActivity(marks, operation),
      markPending(
        {
          id: operation.id,
          ...operation.payload,
          updatedAt: operation.createdAt,
        },
        operation,
      ),
    ],
  },
);

const EVENT_TYPES_BY_STATUS = { on_shelf: 'added', finished: 'finished' };

// The server generates event ids, so an event is matched by its activity and time.
const findEvent = (weeks, payload) =>
  weeks[getAuthorWeekStart(payload)]?.find(
    event =>
      hasSameChildAndActivity(event, payload) &&
      getRecordTimestamp(event) === getRecordTimestamp(payload) &&
      event.type === getEventType(payload),
  );

function getEventType(payload) {
  return EVENT_TYPES_BY_STATUS[payload.status] ?? 'removed';
}

function applyShelfEvent(weeks, operation) {
  const { childId, activityId, occurredAt, utcOffsetMinutes, isUndo } =
    operation.payload;
  if (isUndo) {
    return applyWeekChanges(weeks, [
      { previousRecord: findEvent(weeks, operation.context.undonePayload) },
    ]);
  }
  if (findEvent(weeks, operation.payload)) {
    return weeks;
  }
  const event = {
    id: operation.id,
    childId,
    activityId,
    type: getEventType(operation.payload),
    actorId: operation.userId,
    occurredAt,
    utcOffsetMinutes,
  };
  return applyWeekChanges(weeks, [{ record: markPending(event, operation) }]);
}

export const selectShelfEventWeeks = createOptimisticSelector(
  state => state.replica.shelfEvent,
  {
    putShelfItem: applyShelfEvent,
    deleteShelfItem: applyShelfEvent,
  },
);
