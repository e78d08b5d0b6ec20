import { RECORDS_PER_CHUNK } from '../config/constants';

/**
 * Assigns the records of one entity type to chunks (`{ [id]: record }`) in arrival
 * order. A record never moves, so a change rewrites one chunk whatever the total.
 */
export function createChunkIndex() {
  const storedChunks = [];
  const chunkNumbersById = new Map();

  return {
    getChunkCount: () => storedChunks.length,

    /** Registers a chunk that is on disk. */
    setChunk(chunkNumber, records) {
      storedChunks[chunkNumber] = records;
      Object.keys(records).forEach(id => chunkNumbersById.set(id, chunkNumber));
    },

    /** Returns the chunks to write for `changes`, without modifying the index. */
    planChanges(changes) {
      const plan = { chunks: new Map(), changes: [] };
      let chunkCount = storedChunks.length;
      const getChunk = chunkNumber =>
        plan.chunks.get(chunkNumber) ?? storedChunks[chunkNumber];

      function allocateChunkNumber() {
        const lastChunk = getChunk(chunkCount - 1);
        if (!lastChunk || Object.keys(lastChunk).length >= RECORDS_PER_CHUNK) {
          chunkCount += 1;
        }
        return chunkCount - 1;
      }

      const latestRecords = new Map(
        changes.map(({ entityId, record }) => [entityId, record]),
      );
      latestRecords.forEach((record, id) => {
        const previousRecord = storedChunks[chunkNumbersById.get(id)]?.[id];
        if (!record && !previousRecord) {
          return;
        }
        const chunkNumber = previousRecord
          ? chunkNumbersById.get(id)
          : allocateChunkNumber();
        const chunk = plan.chunks.get(chunkNumber) ?? {
          ...storedChunks[chunkNumber],
        };
        if (record) {
          chunk[id] = record;
        } else {
          delete chunk[id];
        }
        plan.chunks.set(chunkNumber, chunk);
        plan.changes.push({ record, previousRecord });
      });
      return plan;
    },
  };
}
