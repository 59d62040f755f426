import { IN_LIST } from './defineTable';
import { operationsTable } from './tables';

/** Appends operations to the queue. */
export const insertOperations = (connection, operations) =>
  operationsTable.upsert(connection, operations);

/** Removes operations, queued or stopped. */
export const deleteOperations = (connection, operations) =>
  operationsTable.deleteByIds(
    connection,
    operations.map(({ id }) => id),
  );

/** Lists the first `limit` operations that are waiting to be pushed. */
export const listQueuedOperations = (connection, limit) =>
  operationsTable.select(
    connection,
    'WHERE refusal IS NULL ORDER BY sequence LIMIT ?',
    [limit],
  );

/** Returns the `createdAt` of the last queued operation, or null. */
export const getLastQueuedAt = async connection => {
  const [row] = await connection.execute(
    `SELECT created_at FROM operations WHERE refusal IS NULL
     ORDER BY sequence DESC LIMIT 1`,
  );
  return row?.created_at ?? null;
};

/** Lists the queued and stopped operations of some records, in queue order. */
export const listRecordOperations = (connection, entityIds) =>
  operationsTable.select(
    connection,
    `WHERE entity_id ${IN_LIST} ORDER BY sequence`,
    [JSON.stringify(entityIds)],
  );

/** Lists one record's stopped operations, in queue order. */
export const listStoppedOperations = (connection, entityId) =>
  operationsTable.select(
    connection,
    'WHERE entity_id = ? AND refusal IS NOT NULL ORDER BY sequence',
    [entityId],
  );

/** Takes an operation out of the queue and stores the server's refusal. */
export const stopOperation = (connection, operationId, refusal) =>
  connection.execute(
    'UPDATE operations SET last_error = ?, refusal = ? WHERE id = ?',
    [refusal.reason, JSON.stringify(refusal), operationId],
  );

/** Counts a failed request against each operation that it carried. */
export const recordFailedAttempt = (connection, operations, lastError) =>
  connection.execute(
    `UPDATE operations SET attempts = attempts + 1, last_error = ?
     WHERE id ${IN_LIST}`,
    [lastError, JSON.stringify(operations.map(({ id }) => id))],
  );

/**
 * Counts the records with queued operations, those with stopped operations,
 * and the failed attempts of the first queued operation.
 * @returns {Promise<{pendingCount: number, refusedCount: number, attemptCount: number}>}
 */
export const getQueueSummary = async connection => {
  const [summary] = await connection.execute(
    `SELECT
       (SELECT pending_count FROM queue_totals) AS pendingCount,
       (SELECT count(DISTINCT entity_id) FROM operations WHERE refusal IS NOT NULL) AS refusedCount,
       coalesce(
         (SELECT attempts FROM operations WHERE refusal IS NULL ORDER BY sequence LIMIT 1), 0
       ) AS attemptCount`,
  );
  return { ...summary };
};

/** Lists one page of ids of records with operations: refused first, then oldest first. */
export const listUnsyncedRecordIds = async (connection, { limit, offset }) => {
  const rows = await connection.execute(
    `SELECT entity_id FROM operations GROUP BY entity_id
     ORDER BY count(refusal) > 0 DESC, min(sequence) LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(row => row.entity_id);
};
