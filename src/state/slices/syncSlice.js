import { createSlice } from '@reduxjs/toolkit';

import { resetOnFamilyClose } from './sessionSlice';

const initialState = {
  errorCode: null,
  firstSyncProgress: null,
  hasUnreadRecords: false,
  uploadProgress: {},
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncStatus(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers: resetOnFamilyClose(initialState),
});

export const { updateSyncStatus } = syncSlice.actions;
