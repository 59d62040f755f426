import { findBatchById } from '../database/batchRepository';
import { findBinById } from '../database/binRepository';
import { hasPermission } from '../domain/permissions';
import { RuleError } from '../domain/RuleError';
import { invalidateLocalQueries } from '../store/queryCache';
import { writeAndPublish } from '../sync/writeAndPublish';

/** @typedef {{connection: object, clock: object, user: object}} Transaction */

/**
 * Runs a user's change in one local transaction, with no network call, and
 * schedules a sync. Resolves to the callback's result once the visible queries
 * show the change.
 * @param {object} runtime
 * @param {(transaction: Transaction) => Promise<*>} callback
 */
export const runLocalWrite = async (runtime, callback) => {
  const { clock, queryClient, store, syncScheduler } = runtime;
  const result = await writeAndPublish(runtime, connection => {
    const { user } = store.getState().session;
    if (!user) {
      throw new RuleError(
        'forbidden',
        'A local write requires a signed-in user',
      );
    }
    return callback({ connection, clock, user });
  });
  syncScheduler.handleLocalWrite();
  await invalidateLocalQueries(queryClient);
  return result;
};

/** Throws `forbidden` unless the user's role has the permission. */
export const assertPermission = ({ role }, permission) => {
  if (!hasPermission(role, permission)) {
    throw new RuleError(
      'forbidden',
      `Role ${role} lacks permission ${permission}`,
    );
  }
};

/** Returns a bin, or throws `bin_not_found`. */
export const requireBin = async (connection, binId) => {
  const bin = await findBinById(connection, binId);
  if (!bin) {
    throw new RuleError('bin_not_found', `No bin has id ${binId}`);
  }
  return bin;
};

/** Returns a batch, or throws `batch_not_found` or `batch_not_<expectedStatus>`. */
export const requireBatch = async (connection, batchId, expectedStatus) => {
  const batch = await findBatchById(connection, batchId);
  if (!batch) {
    throw new RuleError('batch_not_found', `No batch has id ${batchId}`);
  }
  if (batch.status !== expectedStatus) {
    throw new RuleError(
      `batch_not_${expectedStatus}`,
      `batch.status must be ${expectedStatus}, found ${batch.status}`,
    );
  }
  return batch;
};
