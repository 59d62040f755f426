import { listBatchesByIds } from '../database/batchRepository';
import {
  deleteOperations,
  listRecordOperations,
} from '../database/operationRepository';
import {
  deleteRecords,
  deriveBinStatuses,
  listServerCopies,
  saveRecords,
} from '../database/recordRepository';
import { getSetting } from '../database/settingsRepository';
import { getEntity } from '../domain/operations';
import { getUniqueValues, groupBy } from '../utils/collections';
import { projectRecord } from './projectRecord';

// A bin's projection reads its batch.
const REBUILD_ORDER = ['batch', 'bin'];

const readProjectionContext = async (connection, operations) => {
  const { user } = await getSetting(connection, 'session');
  const batchIds = operations.flatMap(({ payload }) => payload.batchId ?? []);
  const batches =
    batchIds.length > 0 ? await listBatchesByIds(connection, batchIds) : [];
  return {
    user,
    batchesById: new Map(batches.map(batch => [batch.id, batch])),
  };
};

const rebuildRecords = async (connection, entity, ids, serverCopies) => {
  const operations = await listRecordOperations(connection, ids);
  const context = await readProjectionContext(connection, operations);
  const serverCopiesById = new Map(serverCopies.map(copy => [copy.id, copy]));
  const operationsById = groupBy(operations, operation => operation.entityId);
  const projections = ids.map(id =>
    projectRecord(
      serverCopiesById.get(id) ?? null,
      operationsById.get(id) ?? [],
      context,
    ),
  );
  const records = projections.map(({ record }) => record).filter(Boolean);
  const removedIds = ids.filter((_, index) => !projections[index].record);
  const batchIds =
    entity === 'batch' ? ids : getUniqueValues(records.map(bin => bin.batchId));

  await deleteOperations(
    connection,
    projections.flatMap(({ obsoleteOperations }) => obsoleteOperations),
  );
  await saveRecords(connection, entity, records);
  await deleteRecords(connection, entity, removedIds);
  await deriveBinStatuses(connection, batchIds);
};

/**
 * Stores downloaded bins or batches under the operations that they still have.
 * @param {object} connection Has an open transaction.
 * @param {'bin'|'batch'} entity
 * @param {object[]} serverCopies
 */
export const storeServerCopies = async (connection, entity, serverCopies) => {
  if (serverCopies.length > 0) {
    await rebuildRecords(
      connection,
      entity,
      serverCopies.map(({ id }) => id),
      serverCopies,
    );
  }
};

/**
 * Recomputes the records of operations that were just added, stopped or removed.
 * @param {object} connection Has an open transaction.
 * @param {{action: string, entityId: string}[]} operations
 * @param {object[]} [newServerCopies] These replace the stored server copies.
 */
export const rebuildOperationRecords = async (
  connection,
  operations,
  newServerCopies = [],
) => {
  const operationsByEntity = groupBy(operations, getEntity);
  for (const entity of REBUILD_ORDER.filter(key =>
    operationsByEntity.has(key),
  )) {
    const ids = getUniqueValues(
      operationsByEntity.get(entity).map(({ entityId }) => entityId),
    );
    const storedCopies = await listServerCopies(connection, entity, ids);
    await rebuildRecords(connection, entity, ids, [
      ...storedCopies,
      ...newServerCopies,
    ]);
  }
};
