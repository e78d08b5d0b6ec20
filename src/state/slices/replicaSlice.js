import { createSlice, original } from '@reduxjs/toolkit';

import { ENTITY_TYPES, HISTORY_ENTITY_TYPES } from '../../config/entityTypes';
import { applyWeekChanges } from '../weekPartitions';
import { resetOnFamilyClose } from './sessionSlice';

const initialState = Object.fromEntries(
  ENTITY_TYPES.map(entityType => [entityType, {}]),
);

function applyTableChanges(table, changes) {
  const nextTable = { ...table };
  for (const { record, previousRecord } of changes) {
    if (record) {
      nextTable[record.id] = record;
    } else {
      delete nextTable[previousRecord.id];
    }
  }
  return nextTable;
}

function applyChanges(replica, changes) {
  const nextReplica = { ...replica };
  for (const entityType of ENTITY_TYPES) {
    const typeChanges = changes.filter(
      change => change.entityType === entityType,
    );
    if (typeChanges.length > 0) {
      const applyTypeChanges = HISTORY_ENTITY_TYPES.includes(entityType)
        ? applyWeekChanges
        : applyTableChanges;
      nextReplica[entityType] = applyTypeChanges(
        replica[entityType],
        typeChanges,
      );
    }
  }
  return nextReplica;
}

/** The records that the server has confirmed. Only SyncService dispatches these actions. */
export const replicaSlice = createSlice({
  name: 'replica',
  initialState,
  reducers: {
    loadReplica: (_state, { payload }) => applyChanges(initialState, payload),
    updateReplica: (state, { payload }) =>
      applyChanges(original(state), payload),
  },
  extraReducers: resetOnFamilyClose(initialState),
});

export const { loadReplica, updateReplica } = replicaSlice.actions;
