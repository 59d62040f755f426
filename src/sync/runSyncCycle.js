import { getSetting } from '../database/settingsRepository';
import { updateSyncStatus } from '../store/syncSlice';
import { pullChanges } from './pullChanges';
import { pushQueue } from './pushQueue';

/**
 * Pushes the queue, then pulls the server's changes. A failed request ends the cycle.
 * @param {object} runtime
 * @param {AbortSignal} signal Cancels the request in flight.
 */
export const runSyncCycle = async (runtime, signal) => {
  const { database, store } = runtime;
  store.dispatch(updateSyncStatus({ isSyncing: true, nextAttemptAt: null }));
  try {
    const { token } = await database.read(connection =>
      getSetting(connection, 'session'),
    );
    await pushQueue(runtime, { token, signal });
    await pullChanges(runtime, { token, signal });
  } finally {
    store.dispatch(
      updateSyncStatus({ isSyncing: false, downloadProgress: null }),
    );
  }
};
