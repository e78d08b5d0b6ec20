import { createSelector } from '@reduxjs/toolkit';

import { filterUnreadItems, selectInboxWeeks } from '../optimistic/inbox';
import { listNewestRecords } from '../weekPartitions';
import { createListSelector, getFirstArgument } from './createListSelector';

/** Takes `(state, limit)`. Newest first. */
export const selectInboxItems = createListSelector(
  [selectInboxWeeks, getFirstArgument],
  (weeks, limit = Infinity) => listNewestRecords(weeks, limit),
);

export const selectUnreadCount = createSelector([selectInboxWeeks], weeks =>
  Object.values(weeks).reduce(
    (total, items) => total + filterUnreadItems(items).length,
    0,
  ),
);
