import { getQueueSummary } from '../database/operationRepository';
import { getSetting, saveSettings } from '../database/settingsRepository';
import { resetSession, updateSession } from '../store/sessionSlice';
import { updateSyncStatus } from '../store/syncSlice';

const restoreSession = async ({ database, store, syncScheduler }) => {
  const { session, farm, language, lastSyncAt, queueSummary } =
    await database.read(async connection => ({
      session: await getSetting(connection, 'session'),
      farm: await getSetting(connection, 'farm'),
      language: await getSetting(connection, 'language'),
      lastSyncAt: await getSetting(connection, 'lastSyncAt'),
      queueSummary: await getQueueSummary(connection),
    }));
  await syncScheduler.refreshConnectivity();
  store.dispatch(updateSyncStatus({ ...queueSummary, lastSyncAt }));
  // The token's expiry is not checked here: an expired session still works offline.
  store.dispatch(
    updateSession({
      status: session ? 'signedIn' : 'signedOut',
      user: session?.user ?? null,
      farm,
      language,
    }),
  );
  syncScheduler.start();
};

const restartSession = (runtime, prepareDatabase) =>
  runtime.lifecycleMutex.runExclusive(async () => {
    const { queryClient, store, syncScheduler } = runtime;
    await syncScheduler.stop();
    store.dispatch(resetSession());
    try {
      await prepareDatabase();
      queryClient.removeQueries();
      await restoreSession(runtime);
    } catch (error) {
      store.dispatch(
        updateSession({
          status: 'storageError',
          storageErrorReason: error.reason ?? 'storage_failed',
        }),
      );
    }
  });

/**
 * Opens the database, restores the cached session and starts syncing. A failure
 * changes no stored data and sets the session status to `storageError`.
 */
export const startApp = runtime =>
  restartSession(runtime, runtime.database.open);

/**
 * Cancels any sync, erases the database and its key, and starts again signed
 * out. Only the language is kept.
 */
export const eraseLocalData = runtime =>
  restartSession(runtime, async () => {
    const { database, store } = runtime;
    const { language } = store.getState().session;
    await database.erase();
    await database.open();
    await database.write(connection => saveSettings(connection, { language }));
  });

/** Stops syncing and closes the database. */
export const stopApp = ({
  database,
  lifecycleMutex,
  queryClient,
  syncScheduler,
}) =>
  lifecycleMutex.runExclusive(async () => {
    await syncScheduler.stop();
    await database.close();
    queryClient.clear();
  });
