import { createSlice } from '@reduxjs/toolkit';

import { closeSession } from './sessionSlice';

const initialState = {
  selectedChildId: null,
  unitSystem: null,
  exerciseOpenedDates: {},
  dismissedEnvironmentOffers: {},
  hasRequestedNotifications: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setSelectedChildId(state, { payload }) {
      state.selectedChildId = payload;
    },
    setUnitSystem(state, { payload }) {
      state.unitSystem = payload;
    },
    setExerciseOpenedDate(state, { payload }) {
      state.exerciseOpenedDates[payload.exerciseId] = payload.date;
    },
    dismissEnvironmentOffer(state, { payload: childId }) {
      state.dismissedEnvironmentOffers[childId] = true;
    },
    recordNotificationRequest(state) {
      state.hasRequestedNotifications = true;
    },
  },
  extraReducers: builder => builder.addCase(closeSession, () => initialState),
});

export const {
  setSelectedChildId,
  setUnitSystem,
  setExerciseOpenedDate,
  dismissEnvironmentOffer,
  recordNotificationRequest,
} = preferencesSlice.actions;
