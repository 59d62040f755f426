import { getQueueSummary } from '../database/operationRepository';
import { updateSyncStatus } from '../store/syncSlice';

/**
 * Runs `callback(connection)` in a transaction, then publishes the queue's new
 * counts for the sync badge. Resolves to the callback's result.
 */
export const writeAndPublish = async ({ database, store }, callback) => {
  const { result, queueSummary } = await database.write(async connection => ({
    result: await callback(connection),
    queueSummary: await getQueueSummary(connection),
  }));
  store.dispatch(updateSyncStatus(queueSummary));
  return result;
};
