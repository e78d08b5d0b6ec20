import {
  applyWeekChanges,
  createWeekFilter,
  findRecord,
} from '../weekPartitions';
import { createOptimisticSelector } from './createOptimisticSelector';

export const filterUnreadItems = createWeekFilter(item => !item.read);

const markItemsRead = (weeks, items) =>
  applyWeekChanges(
    weeks,
    items.map(item => ({ record: { ...item, read: true } })),
  );

export const selectInboxWeeks = createOptimisticSelector(
  state => state.replica.inboxItem,
  {
    markInboxItemRead(weeks, { payload }) {
      const item = findRecord(weeks, payload.id);
      return item ? markItemsRead(weeks, [item]) : weeks;
    },
    markAllInboxItemsRead: weeks =>
      markItemsRead(weeks, Object.values(weeks).flatMap(filterUnreadItems)),
  },
);
