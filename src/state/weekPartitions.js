import { getAuthorWeekStart, getRecordTimestamp } from '../domain';

// History is held as `{ [weekStart]: records }`, each week newest first. A change
// replaces one week's array, so selectors can cache their work per array.

export const NO_RECORDS = Object.freeze([]);

function sortNewestFirst(records) {
  return records
    .map(record => ({ record, timestamp: getRecordTimestamp(record) }))
    .sort(
      (first, second) =>
        second.timestamp - first.timestamp ||
        (first.record.id < second.record.id ? -1 : 1),
    )
    .map(({ record }) => record);
}

/** `replacementsById` maps an id to its new record, or to null to remove it. */
function replaceRecords(records, replacementsById) {
  const keptRecords = records.filter(({ id }) => !replacementsById.has(id));
  const newRecords = sortNewestFirst(
    Array.from(replacementsById.values()).filter(Boolean),
  );
  const mergedRecords = newRecords.concat(keptRecords);
  // A new record is usually the newest, and sorting would parse every timestamp of the week.
  const isSorted =
    newRecords.length === 0 ||
    keptRecords.length === 0 ||
    getRecordTimestamp(newRecords.at(-1)) > getRecordTimestamp(keptRecords[0]);
  return isSorted ? mergedRecords : sortNewestFirst(mergedRecords);
}

/**
 * Returns `weeks` with each `previousRecord` removed and each `record` inserted.
 * The result is frozen, which keeps Immer from traversing the history.
 */
export function applyWeekChanges(weeks, changes) {
  const replacementsByWeek = new Map();
  function getReplacements(record) {
    const weekStart = getAuthorWeekStart(record);
    if (!replacementsByWeek.has(weekStart)) {
      replacementsByWeek.set(weekStart, new Map());
    }
    return replacementsByWeek.get(weekStart);
  }

  for (const { record, previousRecord } of changes) {
    if (previousRecord) {
      getReplacements(previousRecord).set(previousRecord.id, null);
    }
    if (record) {
      getReplacements(record).set(record.id, record);
    }
  }

  const nextWeeks = { ...weeks };
  replacementsByWeek.forEach((replacementsById, weekStart) => {
    nextWeeks[weekStart] = replaceRecords(
      weeks[weekStart] ?? NO_RECORDS,
      replacementsById,
    );
  });
  return Object.freeze(nextWeeks);
}

/** Returns the keys of `weeks`, newest first. */
const listWeekStarts = weeks => Object.keys(weeks).sort().reverse();

export const findRecordInWeek = (weeks, id, weekStart) =>
  weeks[weekStart]?.find(record => record.id === id);

/** Searches newest first, since recent records are the ones usually opened. */
export function findRecord(weeks, id) {
  const weekStart = listWeekStarts(weeks).find(candidate =>
    findRecordInWeek(weeks, id, candidate),
  );
  return findRecordInWeek(weeks, id, weekStart);
}

/** Returns `records => records.filter(predicate)`, evaluated once per week array. */
export function createWeekFilter(predicate) {
  const matchesByWeek = new WeakMap();
  return records => {
    if (!matchesByWeek.has(records)) {
      matchesByWeek.set(records, records.filter(predicate));
    }
    return matchesByWeek.get(records);
  };
}

/** Returns the newest `limit` records, and visits only the weeks that this takes. */
export function listNewestRecords(
  weeks,
  limit,
  filterWeek = records => records,
) {
  const matches = [];
  for (const weekStart of listWeekStarts(weeks)) {
    for (const record of filterWeek(weeks[weekStart])) {
      if (matches.length >= limit) {
        return matches;
      }
      matches.push(record);
    }
  }
  return matches;
}
