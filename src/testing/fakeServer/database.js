import { RouteError } from './RouteError';

/** One family's records, with a change log for GET /sync. */
export function createDatabase(onChange) {
  const entries = new Map();
  let epoch = 0;
  let revision = 0;

  function writeEntry(entityType, entityId, record) {
    revision += 1;
    entries.set(`${entityType}:${entityId}`, {
      entityType,
      entityId,
      record,
      revision,
    });
    onChange();
    return record;
  }

  const listRecords = (entityType, fields = {}) =>
    Array.from(entries.values())
      .filter(entry => entry.entityType === entityType && entry.record)
      .map(entry => entry.record)
      .filter(record =>
        Object.entries(fields).every(([name, value]) => record[name] === value),
      );

  return {
    listRecords,
    findRecord: (entityType, fields) => listRecords(entityType, fields)[0],
    putRecord: (entityType, record) =>
      writeEntry(entityType, record.id, record),
    deleteRecord: (entityType, id) => writeEntry(entityType, id, null),
    /** Removes a record without a trace in the change log, as restoring a backup does. */
    eraseRecord: (entityType, id) => entries.delete(`${entityType}:${id}`),

    rotateEpoch() {
      epoch += 1;
    },

    isCurrentEpoch: cursor => JSON.parse(cursor)[0] === epoch,

    getPage(cursor, pageSize) {
      const [cursorEpoch, cursorRevision] = cursor
        ? JSON.parse(cursor)
        : [epoch, 0];
      if (cursorEpoch !== epoch) {
        throw new RouteError(409, 'cursor_expired');
      }
      const unseenEntries = Array.from(entries.values())
        .filter(entry => entry.revision > cursorRevision)
        .sort((first, second) => first.revision - second.revision);
      const changes = unseenEntries.slice(0, pageSize);
      const remainingCount = unseenEntries.length - changes.length;
      const hasMore = remainingCount > 0;
      return {
        changes,
        cursor: JSON.stringify([
          epoch,
          hasMore ? changes.at(-1).revision : revision,
        ]),
        hasMore,
        remainingCount,
      };
    },
  };
}
