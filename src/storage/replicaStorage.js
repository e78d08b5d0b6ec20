import { ENTITY_TYPES, HISTORY_ENTITY_TYPES } from '../config/entityTypes';
import { createChunkIndex } from './chunkIndex';

const MANIFEST_KEY = 'manifest';
const EMPTY_MANIFEST = { cursor: null, isComplete: false, chunkCounts: {} };
const RECENT_CHUNK_COUNT = 2;
const CHUNKS_PER_BATCH = 10;

const getChunkKey = ({ entityType, chunkNumber }) =>
  `${entityType}:${chunkNumber}`;

function listChunks(chunkCounts) {
  return Object.entries(chunkCounts).flatMap(([entityType, chunkCount]) =>
    Array.from({ length: chunkCount }, (_, chunkNumber) => ({
      entityType,
      chunkNumber,
      // A first synchronization sends the newest history first and later pulls
      // append, so recent records are in the chunks at both ends.
      isRecent:
        !HISTORY_ENTITY_TYPES.includes(entityType) ||
        chunkNumber < RECENT_CHUNK_COUNT ||
        chunkNumber >= chunkCount - RECENT_CHUNK_COUNT,
    })),
  );
}

/**
 * Stores one family's confirmed records and its cursor. Every chunk must have been
 * read before `writeChanges` is called. Reads and writes return the store's input:
 * a list of `{ entityType, record, previousRecord }`.
 */
export function createReplicaStorage(jsonStorage) {
  const chunkIndexes = Object.fromEntries(
    ENTITY_TYPES.map(entityType => [entityType, createChunkIndex()]),
  );
  let manifest = EMPTY_MANIFEST;
  let unreadChunks = [];

  async function readChunks(chunks) {
    const rows = await jsonStorage.readRows(chunks.map(getChunkKey));
    return chunks.flatMap(({ entityType, chunkNumber }, rowIndex) => {
      chunkIndexes[entityType].setChunk(chunkNumber, rows[rowIndex]);
      return Object.values(rows[rowIndex]).map(record => ({
        entityType,
        record,
      }));
    });
  }

  return {
    getCursor: () => manifest.cursor,

    readStoredCursor: async () =>
      (await jsonStorage.readRow(MANIFEST_KEY))?.cursor ?? null,

    hasUnreadRecords: () => unreadChunks.length > 0,

    /** Reads what Today needs. `isComplete` is false until a pull has reached its last page. */
    async readRecentRecords() {
      manifest = (await jsonStorage.readRow(MANIFEST_KEY)) ?? EMPTY_MANIFEST;
      const chunks = listChunks(manifest.chunkCounts);
      unreadChunks = chunks.filter(chunk => !chunk.isRecent).reverse();
      const changes = await readChunks(chunks.filter(chunk => chunk.isRecent));
      return { changes, isComplete: manifest.isComplete };
    },

    /** Reads one batch, small enough not to block the JavaScript thread noticeably. */
    async readOlderRecords() {
      const changes = await readChunks(unreadChunks.slice(0, CHUNKS_PER_BATCH));
      unreadChunks = unreadChunks.slice(CHUNKS_PER_BATCH);
      return changes;
    },

    /** Writes the changes of a GET /sync page. Writing a page twice is harmless. */
    async writeChanges(changes) {
      const changedChunks = [];
      const storeChanges = ENTITY_TYPES.flatMap(entityType => {
        const plan = chunkIndexes[entityType].planChanges(
          changes.filter(change => change.entityType === entityType),
        );
        plan.chunks.forEach((records, chunkNumber) =>
          changedChunks.push({ entityType, chunkNumber, records }),
        );
        return plan.changes.map(change => ({ entityType, ...change }));
      });
      await jsonStorage.writeRows(
        changedChunks.map(chunk => [getChunkKey(chunk), chunk.records]),
      );
      changedChunks.forEach(({ entityType, chunkNumber, records }) =>
        chunkIndexes[entityType].setChunk(chunkNumber, records),
      );
      return storeChanges;
    },

    /** Must follow `writeChanges`, so that a stored cursor never skips a record. */
    async writeCursor({ cursor, hasMore }) {
      const isComplete = manifest.isComplete || !hasMore;
      if (cursor === manifest.cursor && isComplete === manifest.isComplete) {
        return;
      }
      const chunkCounts = Object.fromEntries(
        ENTITY_TYPES.map(entityType => [
          entityType,
          chunkIndexes[entityType].getChunkCount(),
        ]),
      );
      await jsonStorage.writeRow(MANIFEST_KEY, {
        cursor,
        isComplete,
        chunkCounts,
      });
      manifest = { cursor, isComplete, chunkCounts };
    },

    /** Removes the manifest first, so that an interruption leaves an empty replica. */
    async removeRecords() {
      await jsonStorage.removeRows([MANIFEST_KEY]);
      await jsonStorage.removeAllRows();
    },
  };
}
