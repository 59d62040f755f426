import { queryRecords } from '../database/recordMapping.js';

// The filter is outside the UNION ALL so that the planner merges both indexes.
const CHANGES_AFTER_CURSOR = `
  FROM (
    SELECT farm_id, changed_at FROM bins
    UNION ALL
    SELECT farm_id, changed_at FROM batches
  ) AS changes
  WHERE farm_id = $1 AND changed_at > $2`;

/**
 * Finds where the page after `since` ends. A page never splits a transaction.
 * @returns {Promise<{until: string | null, serverTime: string}>} `until` is
 *   null if nothing has changed.
 */
export async function findPageEnd(client, { farmId, since, pageSize }) {
  const [pageEnd] = await queryRecords(
    client,
    `SELECT max(changed_at) AS until, clock_timestamp() AS server_time
     FROM (SELECT changed_at ${CHANGES_AFTER_CURSOR} ORDER BY changed_at LIMIT $3) AS page`,
    [farmId, since, pageSize],
  );
  return pageEnd;
}

/** Counts a farm's bins and batches that changed after `cursor`. */
export async function countChanges(client, farmId, cursor) {
  const { rows } = await client.query(
    `SELECT count(*)::integer ${CHANGES_AFTER_CURSOR}`,
    [farmId, cursor],
  );
  return rows[0].count;
}

/**
 * Lists the stored records that changed after `since`, up to and including `until`.
 * @param {import('pg').ClientBase} client
 * @param {'bins' | 'batches'} table
 */
export function listChangedRecords(client, table, { farmId, since, until }) {
  return queryRecords(
    client,
    `SELECT * FROM ${table}
     WHERE farm_id = $1 AND changed_at > $2 AND changed_at <= $3
     ORDER BY changed_at`,
    [farmId, since, until],
  );
}
