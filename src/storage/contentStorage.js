import { RECORDS_PER_CHUNK } from '../config/constants';

const MANIFEST_KEY = 'manifest';

function splitIntoChunks(listName, items) {
  const chunkCount = Math.max(1, Math.ceil(items.length / RECORDS_PER_CHUNK));
  return Array.from({ length: chunkCount }, (_, index) => ({
    listName,
    items: items.slice(
      index * RECORDS_PER_CHUNK,
      (index + 1) * RECORDS_PER_CHUNK,
    ),
  }));
}

/** Caches the response of GET /catalog or GET /guides as `{ etag, lists }`. */
export const createContentStorage = jsonStorage => ({
  /** Returns null when nothing is cached, or when a chunk is missing. */
  async readContent() {
    const manifest = await jsonStorage.readRow(MANIFEST_KEY);
    if (!manifest) {
      return null;
    }
    const { chunkCount, ...metadata } = manifest;
    const chunks = await jsonStorage.readRows(
      Array.from({ length: chunkCount }, (_, index) => index),
    );
    if (chunks.includes(null)) {
      return null;
    }
    const lists = {};
    for (const { listName, items } of chunks) {
      lists[listName] = (lists[listName] ?? []).concat(items);
    }
    return { ...metadata, lists };
  },

  /** Removes the manifest first, so that an interruption cannot mix two versions. */
  async writeContent({ lists, ...metadata }) {
    const chunks = Object.entries(lists).flatMap(([listName, items]) =>
      splitIntoChunks(listName, items),
    );
    await jsonStorage.removeRows([MANIFEST_KEY]);
    await jsonStorage.writeRows(Array.from(chunks.entries()));
    await jsonStorage.writeRow(MANIFEST_KEY, {
      ...metadata,
      chunkCount: chunks.length,
    });
  },
});
