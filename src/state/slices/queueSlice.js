import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import { resetOnFamilyClose } from './sessionSlice';

/**
 * @typedef {object} Operation
 * @property {string} id Also the Idempotency-Key.
 * @property {number} sequence Position in the queue.
 * @property {string} type Name of the API function that sends it.
 * @property {object} payload First argument of that function.
 * @property {object} [context] Data for the optimistic view; never sent.
 * @property {string} userId
 * @property {string} createdAt
 * @property {'queued' | 'sent' | 'acknowledged' | 'rejected'} status With 'sent',
 *   the outcome is unknown: the server may have applied it.
 * @property {string} [errorCode] Set with the status 'rejected'.
 * @property {number} [failureCount] Failed photo uploads while connected, or
 *   `internal_error` responses to any other operation.
 */

export const queueAdapter = createEntityAdapter({
  sortComparer: (first, second) => first.sequence - second.sequence,
});

const initialState = queueAdapter.getInitialState();

/** Mirrors the queue on disk. Change it through the `changeQueue` thunk. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    loadOperations: queueAdapter.setAll,
    setOperations: queueAdapter.setMany,
    removeOperations: queueAdapter.removeMany,
  },
  extraReducers: resetOnFamilyClose(initialState),
});

export const { loadOperations, setOperations, removeOperations } =
  queueSlice.actions;
