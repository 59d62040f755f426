import { configureStore } from '@reduxjs/toolkit';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

/** Creates the Redux store for session and sync status. It never holds the token. */
export const createStore = () =>
  configureStore({
    reducer: { session: sessionSlice.reducer, sync: syncSlice.reducer },
    devTools: false,
    // The development checks stay on; only their warnings about a slow machine are off.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }),
  });
