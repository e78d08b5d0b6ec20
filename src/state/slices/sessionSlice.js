import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  phase: 'loading',
  user: null,
  isExpired: false,
  removalNotice: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setPhase(state, { payload }) {
      state.phase = payload;
    },
    setUser(state, { payload }) {
      state.user = payload;
    },
    setRemovalNotice(state, { payload }) {
      state.removalNotice = payload;
    },
    // Other slices reset themselves on the next two actions.
    closeFamily(state) {
      state.phase = 'needsFamily';
      state.user.familyId = null;
    },
    closeSession: (_state, { payload }) => ({
      ...initialState,
      phase: 'signedOut',
      isExpired: payload.isExpired,
    }),
  },
});

export const {
  setPhase,
  setUser,
  setRemovalNotice,
  closeFamily,
  closeSession,
} = sessionSlice.actions;

/** Returns `extraReducers` for a slice that holds a family's data. */
export const resetOnFamilyClose = sliceInitialState => builder => {
  builder.addCase(closeFamily, () => sliceInitialState);
  builder.addCase(closeSession, () => sliceInitialState);
};
