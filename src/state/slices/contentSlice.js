import { createSlice } from '@reduxjs/toolkit';

import { resetOnFamilyClose } from './sessionSlice';

const NOT_LOADED = { status: 'loading', etag: null, lists: {} };
const initialState = { catalog: NOT_LOADED, guides: NOT_LOADED };

export const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    setContent(state, { payload: { name, etag, lists } }) {
      state[name] = { status: 'ready', etag, lists };
    },
    recordContentFailure(state, { payload: name }) {
      if (state[name].status === 'loading') {
        state[name].status = 'error';
      }
    },
  },
  extraReducers: resetOnFamilyClose(initialState),
});

export const { setContent, recordContentFailure } = contentSlice.actions;
