import { createSlice } from '@reduxjs/toolkit';

import { resetOnFamilyClose } from './sessionSlice';

const initialState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    loadDrafts: (_state, { payload }) => payload,
    setDraft(state, { payload }) {
      state[payload.draftKey] = payload.draft;
    },
    removeDraft(state, { payload: draftKey }) {
      delete state[draftKey];
    },
  },
  extraReducers: resetOnFamilyClose(initialState),
});

export const { loadDrafts, setDraft, removeDraft } = draftsSlice.actions;
