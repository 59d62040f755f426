import { queryRecords } from '../../database/recordMapping.js';
import { queryCappedCount } from '../queries/cappedCount.js';
import { queryPage } from '../queries/pagination.js';
import { SUBMISSIONS_WITH_FARM } from '../submissions/submissionRepository.js';

// Undecided submissions of any age, and those decided today in the time zone $1.
const IS_IN_QUEUE = `(status = 'submitted' OR
  (status IN ('accepted', 'rejected') AND decided_at >= date_trunc('day', now(), $1)))`;

// Starts from the dispatched bins, so its cost does not grow with the history.
const AWAITING_RETURN = `
  SELECT submission.*, out_count
  FROM (
    SELECT farm_id, batch_id, count(*)::integer AS out_count
    FROM bins WHERE status = 'dispatched' GROUP BY farm_id, batch_id
  ) AS dispatched, LATERAL (
    ${SUBMISSIONS_WITH_FARM}
    WHERE farm_id = dispatched.farm_id AND batch_id = dispatched.batch_id AND status = 'accepted'
    LIMIT 1
  ) AS submission`;

/** Counts the submissions that await a decision, up to the cap. */
export function countUndecidedSubmissions(client) {
  return queryCappedCount(
    client,
    `SELECT FROM submissions WHERE status = 'submitted'`,
  );
}

/** Returns the totals of today's queue: one row for each status. */
export function listQueueTotals(client, timeZone) {
  return queryRecords(
    client,
    `SELECT status, count(id)::integer AS batch_count,
       coalesce(sum(bin_count), 0)::integer AS bin_count,
       coalesce(sum(estimated_weight_kg), 0) AS estimated_weight_kg,
       count(DISTINCT farm_id)::integer AS farm_count, min(farm_name) AS first_farm_name
     FROM unnest(ARRAY['submitted', 'accepted', 'rejected']) AS status
     LEFT JOIN (${SUBMISSIONS_WITH_FARM} WHERE ${IS_IN_QUEUE}) AS queue USING (status)
     GROUP BY status`,
    [timeZone],
  );
}

/** Reads a page of today's queue: the longest wait first, then the latest decision. */
export function listQueue(client, { timeZone, status }, cursors) {
  const sql = `
    SELECT *, decided_at IS NOT NULL AS is_decided,
      coalesce(-extract(epoch FROM decided_at), extract(epoch FROM confirmed_at)) AS sort_seconds
    FROM (${SUBMISSIONS_WITH_FARM}) AS submission
    WHERE ${IS_IN_QUEUE} AND ($2::text IS NULL OR status = $2)`;
  const sortColumns = ['is_decided', 'sort_seconds', 'id'];
  return queryPage(
    client,
    { sql, values: [timeZone, status], sortColumns },
    cursors,
  );
}

/**
 * Reads a page of submissions of any date, newest first.
 * @param {{keyPattern: string | null, farmIds: string[]}} search A LIKE pattern
 *   for the dispatch number or vehicle, or else the farm.
 */
export function searchSubmissions(client, { keyPattern, farmIds }, cursors) {
  const list = {
    sql: `${SUBMISSIONS_WITH_FARM}
      WHERE to_search_key(fruit_dispatch_number) LIKE $1
        OR to_search_key(vehicle_reg) LIKE $1 OR farm_id = ANY($2)`,
    values: [keyPattern, farmIds],
    sortColumns: ['confirmed_at', 'id'],
    isDescending: true,
  };
  return queryPage(client, list, cursors);
}

/** Counts the accepted submissions whose bins are still out, up to the cap. */
export function countAwaitingReturn(client) {
  return queryCappedCount(client, AWAITING_RETURN);
}

/** Reads a page of accepted submissions whose bins are still out, oldest first. */
export function listAwaitingReturn(client, cursors) {
  const list = { sql: AWAITING_RETURN, sortColumns: ['decided_at', 'id'] };
  return queryPage(client, list, cursors);
}
