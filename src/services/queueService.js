import { listBatchesByIds } from '../database/batchRepository';
import { listBinsByIds } from '../database/binRepository';
import {
  deleteOperations,
  listRecordOperations,
  listUnsyncedRecordIds,
} from '../database/operationRepository';
import {
  getEntity,
  isCreation,
  isStopped,
  isSubmit,
} from '../domain/operations';
import { discardOperations, enqueueOperations } from '../sync/operationQueue';
import { groupBy } from '../utils/collections';
import { runLocalWrite } from './localWrite';

/**
 * @typedef {object} QueueEntry
 * @property {string} id The record's id.
 * @property {'bin'|'batch'} entity
 * @property {object} record The bin or batch; it may be `deleted`.
 * @property {object[]} operations Queued and stopped, in order. An add or a
 *   remove also has the `batchNumber` of the batch that it names.
 */

const getNamedBatchId = ({ payload }) =>
  payload.batchId ?? payload.previousBatchId ?? null;

/**
 * Lists one page of the records with unsent work: refused first, then oldest first.
 * @returns {Promise<QueueEntry[]>}
 */
export const listQueueEntries = ({ database }, page) =>
  database.read(async connection => {
    const ids = await listUnsyncedRecordIds(connection, page);
    const operations = await listRecordOperations(connection, ids);
    const records = [
      ...(await listBinsByIds(connection, ids)),
      ...(await listBatchesByIds(connection, [
        ...ids,
        ...operations.map(getNamedBatchId),
      ])),
    ];
    const recordsById = new Map(records.map(record => [record.id, record]));
    const operationsById = groupBy(operations, operation => operation.entityId);
    return ids.map(id => ({
      id,
      entity: getEntity(operationsById.get(id)[0]),
      record: recordsById.get(id),
      operations: operationsById.get(id).map(operation => ({
        ...operation,
        batchNumber:
          recordsById.get(getNamedBatchId(operation))?.localNumber ?? null,
      })),
    }));
  });

// Every later operation depends on a refused creation, so all of them are included.
const listRefusedOperations = async (connection, entityId) => {
  const operations = await listRecordOperations(connection, [entityId]);
  const stoppedOperations = operations.filter(isStopped);
  return stoppedOperations.some(isCreation) ? operations : stoppedOperations;
};

/**
 * Queues a record's stopped operations again, with new ids and times, and syncs.
 * A stopped submit stays stopped: only a new confirmation replaces it.
 */
export const retryRefusedChanges = async (runtime, { entityId }) => {
  await runLocalWrite(runtime, async transaction => {
    const refusedOperations = await listRefusedOperations(
      transaction.connection,
      entityId,
    );
    const operations = refusedOperations.filter(
      operation => !(isSubmit(operation) && isStopped(operation)),
    );
    await deleteOperations(transaction.connection, operations);
    await enqueueOperations(
      transaction,
      operations.map(({ action, payload }) => ({
        action,
        entityId,
        values: payload,
      })),
    );
  });
  runtime.syncScheduler.syncIfConnected();
};

/** Removes a record's stopped operations, and the record too if its creation was refused. */
export const discardRefusedChanges = (runtime, { entityId }) =>
  runLocalWrite(runtime, async ({ connection }) =>
    discardOperations(
      connection,
      await listRefusedOperations(connection, entityId),
    ),
  );
