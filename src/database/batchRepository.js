import { IN_LIST } from './defineTable';
import { batchesTable } from './tables';

/**
 * A batch as the screens read it: the API's fields and also these.
 * @typedef {object} Batch
 * @property {number} binCount
 * @property {number} estimatedWeightKg
 * @property {'queued'|'refused'|null} submitState The state of a submit that
 *   was confirmed on this device and that the server has not accepted.
 * @property {'synced'|'pending'|'conflict'} syncState
 */

// A draft holds the bins that point to it; any other batch holds its frozen list.
const DRAFT_BINS = 'bins WHERE bins.batch_id = batches.id AND NOT bins.deleted';
const FROZEN_BINS = 'json_each(batches.bin_ids) JOIN bins ON bins.id = value';

const SUBMITS = "entity_id = batches.id AND action = 'submitBatch'";

// A scan or a submit restores a deleted draft on the server.
const IS_VISIBLE = `(batches.status <> 'draft' OR NOT batches.deleted
  OR EXISTS (SELECT 1 FROM ${DRAFT_BINS})
  OR EXISTS (SELECT 1 FROM operations WHERE ${SUBMITS}))`;

const getWeightSubquery = bins => `(
  SELECT total((SELECT capacity_kg FROM bin_types WHERE id = bins.bin_type_id))
  FROM ${bins})`;

const SELECT_BATCHES = `
  SELECT ${batchesTable.columns},
    iif(batches.status = 'draft',
      (SELECT count(*) FROM ${DRAFT_BINS}),
      json_array_length(batches.bin_ids)) AS binCount,
    iif(batches.status = 'draft',
      ${getWeightSubquery(DRAFT_BINS)},
      ${getWeightSubquery(FROZEN_BINS)}) AS estimatedWeightKg,
    (SELECT iif(refusal IS NULL, 'queued', 'refused') FROM operations
     WHERE ${SUBMITS}
     ORDER BY sequence DESC LIMIT 1) AS submitState
  FROM batches`;

const selectBatches = async (connection, clauses, parameters) => {
  const rows = await connection.execute(
    `${SELECT_BATCHES} ${clauses}`,
    parameters,
  );
  return rows
    .map(batchesTable.parseRow)
    .map(({ serverCopy, ...batch }) => batch);
};

const selectFirstBatch = async (connection, clauses, parameters) => {
  const [batch] = await selectBatches(
    connection,
    `${clauses} LIMIT 1`,
    parameters,
  );
  return batch ?? null;
};

/** @returns {Promise<Batch|null>} Null for a missing or deleted batch. */
export const findBatchById = (connection, batchId) =>
  selectFirstBatch(connection, `WHERE id = ? AND ${IS_VISIBLE}`, [batchId]);

/** Finds another open batch that has the same dispatch number as `batch`. */
export const findDuplicateBatch = (connection, batch) =>
  selectFirstBatch(
    connection,
    `WHERE status IN ('draft', 'submitted', 'rejected') AND ${IS_VISIBLE}
       AND fruit_dispatch_number = nullif(?, '') AND id <> ?`,
    [batch.fruitDispatchNumber, batch.id],
  );

/** Finds the draft that was last edited or scanned into. */
export const findLatestDraft = connection =>
  selectFirstBatch(
    connection,
    `WHERE status = 'draft' AND ${IS_VISIBLE}
     ORDER BY max(updated_at, coalesce(
       (SELECT max(added_to_batch_at) FROM ${DRAFT_BINS}), '')) DESC`,
  );

/** Lists batches by id, deleted ones included. */
export const listBatchesByIds = (connection, batchIds) =>
  selectBatches(connection, `WHERE id ${IN_LIST}`, [JSON.stringify(batchIds)]);

/** Lists one page of the batches that have one of `statuses`, newest first. */
export const listBatches = (connection, { statuses, limit, offset }) =>
  selectBatches(
    connection,
    // The subquery picks the page first, so totals are computed for it alone.
    `WHERE rowid IN (
       SELECT rowid FROM batches WHERE status ${IN_LIST} AND ${IS_VISIBLE}
       ORDER BY local_number DESC LIMIT ? OFFSET ?
     ) ORDER BY local_number DESC`,
    [JSON.stringify(statuses), limit, offset],
  );

/** Lists the batches that are rejected or have a queued or refused submit. */
export const listBatchesNeedingAttention = connection =>
  selectBatches(
    connection,
    `WHERE id IN (
       SELECT id FROM batches WHERE status = 'rejected'
       UNION SELECT entity_id FROM operations WHERE action = 'submitBatch'
     ) ORDER BY local_number DESC`,
  );

/** Lists the batches, other than drafts, confirmed at or after an ISO time. */
export const listBatchesDispatchedSince = (connection, timestamp) =>
  selectBatches(connection, "WHERE confirmed_at >= ? AND status <> 'draft'", [
    timestamp,
  ]);

/** @returns {Promise<{draft: number, submitted: number, accepted: number, rejected: number}>} */
export const countBatchesByStatus = async connection => {
  const rows = await connection.execute(
    `SELECT status, count(*) AS count FROM batches WHERE ${IS_VISIBLE} GROUP BY status`,
  );
  const counts = Object.fromEntries(rows.map(row => [row.status, row.count]));
  return { draft: 0, submitted: 0, accepted: 0, rejected: 0, ...counts };
};

/** Returns the number after the highest that this device knows, deleted batches included. */
export const getNextLocalNumber = async connection => {
  const [row] = await connection.execute(
    'SELECT coalesce(max(local_number), 0) + 1 AS next_number FROM batches',
  );
  return row.next_number;
};

/** Lists the haulier names of the latest submissions, without repeats. */
export const listRecentHaulierNames = async (connection, limit) => {
  const rows = await connection.execute(
    `SELECT haulier_name, max(confirmed_at) AS last_used_at FROM batches
     WHERE status <> 'draft' GROUP BY haulier_name COLLATE NOCASE
     ORDER BY last_used_at DESC LIMIT ?`,
    [limit],
  );
  return rows.map(row => row.haulier_name);
};
