import { createSelector } from '@reduxjs/toolkit';

import { formatLocalDate } from '../../domain';

export const selectNow = state => state.device.now;

export const selectToday = createSelector([selectNow], formatLocalDate);

export const selectIsConnected = state => state.device.isConnected;

export const selectIsForeground = state => state.device.isForeground;

export const selectUnitSystem = state =>
  state.preferences.unitSystem ?? state.device.defaultUnitSystem;

export const selectExerciseOpenedDates = state =>
  state.preferences.exerciseOpenedDates;
