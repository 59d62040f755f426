import { createSlice } from '@reduxjs/toolkit';
import { resetSession } from './sessionSlice';

const initialState = {
  isConnected: true,
  isSyncing: false,
  pendingCount: 0,
  refusedCount: 0,
  attemptCount: 0,
  /** ISO time of the last complete cycle. */
  lastSyncAt: null,
  /** ISO time of the next timed attempt; null unless the last cycle failed. */
  nextAttemptAt: null,
  /** @type {'network'|'timeout'|'invalidResponse'|'http'|'storage'|null} */
  failureKind: null,
  /** @type {{storedCount: number, totalCount: number}|null} Set during a download of several pages. */
  downloadProgress: null,
  isSessionExpired: false,
  isPasswordRequested: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncStatus: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(resetSession, ({ isConnected }) => ({
      ...initialState,
      isConnected,
    })),
});

export const { updateSyncStatus } = syncSlice.actions;
