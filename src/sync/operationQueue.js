import { v4 as createUuid } from 'uuid';
import {
  deleteOperations,
  getLastQueuedAt,
  insertOperations,
  listRecordOperations,
} from '../database/operationRepository';
import { getSetting } from '../database/settingsRepository';
import { rebuildOperationRecords } from './rebuildRecords';

// The device clock, corrected by its last known offset from the server. The
// lower bounds keep a change later than everything that its author had seen or
// done, even if the clock was set back since.
const getNextOperationTimeMs = async (connection, clock) => {
  const { cursor, serverTime, clockOffsetMs } = await getSetting(
    connection,
    'pullState',
  );
  const lowerBounds = [
    cursor,
    serverTime,
    await getSetting(connection, 'lastPushedOperationAt'),
    await getLastQueuedAt(connection),
  ];
  return Math.max(
    clock.now() + clockOffsetMs,
    ...lowerBounds.filter(Boolean).map(timestamp => Date.parse(timestamp) + 1),
  );
};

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
      id: createUuid(),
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
