import { isAcknowledged } from '../operations';
import {
  createOptimisticTableSelector,
  markPending,
} from './createOptimisticSelector';

const insertRecord = (records, operation) =>
  records.some(record => record.id === operation.payload.id)
    ? records
    : [...records, markPending(operation.payload, operation)];

const updateRecord = (records, operation) =>
  records.map(record =>
    record.id === operation.payload.id
      ? markPending({ ...record, ...operation.payload }, operation)
      : record,
  );

const deleteRecord = (records, { payload }) =>
  records.filter(record => record.id !== payload.id);

export const selectAllGrowthRecords = createOptimisticTableSelector(
  'growthRecord',
  {
    createGrowthRecord: insertRecord,
    updateGrowthRecord: updateRecord,
    deleteGrowthRecord: deleteRecord,
  },
);

export const selectAllScheduleEntries = createOptimisticTableSelector(
  'scheduleEntry',
  {
    createScheduleEntry: insertRecord,
    updateScheduleEntry: updateRecord,
    deleteScheduleEntry: deleteRecord,
  },
);

export const selectAllReflections = createOptimisticTableSelector(
  'weeklyReflection',
  {
    saveReflection(reflections, operation) {
      const { childId, weekStart, text, baseVersion } = operation.payload;
      const version = isAcknowledged(operation) ? baseVersion + 1 : baseVersion;
      return [
        ...reflections.filter(
          reflection =>
            reflection.childId !== childId ||
            reflection.weekStart !== weekStart,
        ),
        markPending(
          { id: operation.id, childId, weekStart, text, version },
          operation,
        ),
      ];
    },
  },
);
