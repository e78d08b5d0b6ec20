import { createSelector } from '@reduxjs/toolkit';

import { hasPhoto } from '../../domain';
import { selectObservationWeeks } from '../optimistic/observations';
import {
  selectAllGrowthRecords,
  selectAllScheduleEntries,
} from '../optimistic/records';
import { selectAllShelfItems } from '../optimistic/shelf';
import { createListSelector, getFirstArgument } from './createListSelector';

const filterByChild = (records, childId) =>
  records.filter(record => record.childId === childId);

// localeCompare calls into the platform on Hermes, which is slow and unnecessary for ASCII.
const compareText = (first, second) =>
  Number(first > second) - Number(first < second);

/** Newest first. */
export const selectGrowthRecords = createListSelector(
  [selectAllGrowthRecords, getFirstArgument],
  (records, childId) =>
    filterByChild(records, childId).sort(
      (first, second) =>
        compareText(second.date, first.date) ||
        compareText(first.id, second.id),
    ),
);

export const selectScheduleEntries = createListSelector(
  [selectAllScheduleEntries, getFirstArgument],
  (entries, childId) =>
    filterByChild(entries, childId).sort(
      (first, second) =>
        first.weekday - second.weekday ||
        compareText(first.start, second.start) ||
        compareText(first.id, second.id),
    ),
);

/** Counts what deleting a child removes. Scans the history, so use it only in the confirmation. */
export const selectChildRecordCounts = createSelector(
  [
    selectObservationWeeks,
    selectAllShelfItems,
    selectGrowthRecords,
    selectScheduleEntries,
    getFirstArgument,
  ],
  (weeks, shelfItems, growthRecords, scheduleEntries, childId) => {
    const observations = filterByChild(Object.values(weeks).flat(), childId);
    return {
      observationCount: observations.length,
      photoCount: observations.filter(hasPhoto).length,
      shelfItemCount: filterByChild(shelfItems, childId).length,
      growthRecordCount: growthRecords.length,
      scheduleEntryCount: scheduleEntries.length,
    };
  },
);
