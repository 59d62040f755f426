import { queryRecords, toSnakeCase } from '../database/recordMapping.js';
import { toBatchRecord, toBinRecord } from './rules/index.js';

// `size` estimates a record's gzipped JSON in bytes. The filter is outside the
// UNION ALL so that the planner merges both indexes.
const CHANGES_AFTER_CURSOR = `
  FROM (
    SELECT farm_id, changed_at, 60 + octet_length(notes) * 3 / 4 AS size
    FROM bins
    UNION ALL
    SELECT farm_id, changed_at, 100 + octet_length(notes) * 3 / 4
      + 22 * cardinality(bin_ids || omitted_bin_ids) + 20 * jsonb_array_length(events)
    FROM batches
  ) AS changes
  WHERE farm_id = $1 AND changed_at > $2`;

const PAGE_RECORD_COUNT = 1000;
// 13 s at 50 kbit/s, within the app's 20 s request timeout.
const PAGE_MAX_BYTES = 80_000;

/**
 * Finds where the page after `since` ends. A page holds whole transactions, at
 * least one, and is bounded by both record count and size.
 * @returns {Promise<{until: string | null, serverTime: string}>} `until` is
 *   null if nothing has changed.
 */
export async function findPageEnd(client, farmId, since) {
  const [pageEnd] = await queryRecords(
    client,
    `WITH candidates AS (
       SELECT changed_at, size ${CHANGES_AFTER_CURSOR}
       ORDER BY changed_at FETCH FIRST ${PAGE_RECORD_COUNT} ROWS WITH TIES
     ), totals AS (
       SELECT changed_at, sum(sum(size)) OVER (ORDER BY changed_at) AS page_size
       FROM candidates GROUP BY changed_at
     )
     SELECT
       coalesce(max(changed_at) FILTER (WHERE page_size <= $3), min(changed_at)) AS until,
       clock_timestamp() AS server_time
     FROM totals`,
    [farmId, since, PAGE_MAX_BYTES],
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

function listRecords(client, table, toRecord, { farmId, since, until }) {
  // Selecting exactly the API's fields, in order, makes each row an API record.
  const columns = Object.keys(toRecord({})).map(toSnakeCase);
  return queryRecords(
    client,
    `SELECT ${columns} FROM ${table}
     WHERE farm_id = $1 AND changed_at > $2 AND changed_at <= $3
     ORDER BY changed_at`,
    [farmId, since, until],
  );
}

/**
 * Lists the API records that changed after `since`, up to and including `until`.
 * @param {import('pg').ClientBase} client
 * @param {{farmId: string, since: string, until: string}} range
 */
export async function listChanges(client, range) {
  return {
    bins: await listRecords(client, 'bins', toBinRecord, range),
    batches: await listRecords(client, 'batches', toBatchRecord, range),
  };
}
