import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    now: 0,
    isConnected: true,
    isForeground: true,
    hasNotificationPermission: null,
    defaultUnitSystem: 'metric',
  },
  reducers: {
    updateDevice(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { updateDevice } = deviceSlice.actions;
