import { getBody } from '../httpClient';

/** @import * as Schema from '../generated/schema' */

export const createSyncEndpoints = http => ({
  /** @returns {Promise<Schema.SyncResponse>} */
  getChanges: (cursor, options) =>
    http.get('/sync', { ...options, params: { cursor } }).then(getBody),
  /** @returns {Promise<Schema.EpochStatus>} */
  getEpochStatus: cursor =>
    http.get('/sync/epoch', { params: { cursor } }).then(getBody),
});
