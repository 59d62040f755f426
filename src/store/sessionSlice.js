import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** @type {'starting'|'storageError'|'signedOut'|'signedIn'} */
  status: 'starting',
  storageErrorReason: null,
  user: null,
  farm: null,
  language: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    resetSession: state => ({ ...initialState, language: state.language }),
    updateSession: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { resetSession, updateSession } = sessionSlice.actions;
