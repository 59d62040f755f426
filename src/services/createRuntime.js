import { Mutex } from 'async-mutex';
import { createDatabase } from '../database/createDatabase';
import { createStore } from '../store/createStore';
import { createQueryClient } from '../store/queryCache';
import { createSyncScheduler } from '../sync/createSyncScheduler';

/**
 * Builds the app's long-lived objects from an entry point's dependencies.
 * Every service function takes the result as its first argument.
 */
export const createRuntime = ({
  api,
  clock,
  connectivity,
  databaseDriver,
  keyStore,
}) => {
  const runtime = {
    api,
    clock,
    connectivity,
    database: createDatabase({ databaseDriver, keyStore }),
    lifecycleMutex: new Mutex(),
    queryClient: createQueryClient(),
    store: createStore(),
  };
  return { ...runtime, syncScheduler: createSyncScheduler(runtime) };
};
