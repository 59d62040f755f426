import {
  deleteOperations,
  insertOperations,
  listRecordOperations,
} from '../database/operationRepository';
import { createId } from '../utils/createId';
import { getNextOperationTimeMs } from './operationTime';
import { rebuildOperationRecords } from './rebuildRecords';

/**
 * Queues one operation for each change and applies them to the local records.
 * @param {{connection: object, clock: object}} transaction
 * @param {{action: string, entityId: string, values?: object}[]} changes
 */
export const enqueueOperations = async ({ connection, clock }, changes) => {
  const firstTimeMs = await getNextOperationTimeMs(connection, clock);
  const operations = changes.map(({ action, entityId, values }, index) => {
    const updatedAt = new Date(firstTimeMs + index).toISOString();
    return {
      id: createId(clock),
      action,
      entityId,
      payload: { ...values, updatedAt },
      createdAt: updatedAt,
      attempts: 0,
      lastError: null,
      refusal: null,
    };
  });
  await insertOperations(connection, operations);
  await rebuildOperationRecords(connection, operations);
};

/** Removes operations and their effect on the local records. */
export const discardOperations = async (connection, operations) => {
  await deleteOperations(connection, operations);
  await rebuildOperationRecords(connection, operations);
};

/** Removes records that the server does not have, with all their operations. */
export const discardLocalRecords = async (connection, entityIds) =>
  discardOperations(
    connection,
    await listRecordOperations(connection, entityIds),
  );
