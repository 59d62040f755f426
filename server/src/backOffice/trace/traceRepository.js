import { queryRecords } from '../../database/recordMapping.js';
import { normalizeCode } from '../public/scripts/codeText.js';
import { queryPage } from '../queries/pagination.js';
import { parseBinCode } from '../queries/searchText.js';

/**
 * What a trace follows: a bin by its code, or a dispatch number.
 * @typedef {{kind: 'bin' | 'dispatch', name: string}} TraceSubject
 */

/** Has one row for each bin of each submission. */
export const BIN_TRIP_TABLES = `submissions
  JOIN farms ON farms.id = farm_id
  JOIN submission_bins ON submission_id = submissions.id`;

// The column that holds the name of each kind of subject.
const SUBJECT_COLUMNS = { bin: 'code', dispatch: 'fruit_dispatch_number' };

/**
 * Finds what `searchText` identifies in full. A tag ID gives the bin that holds
 * it, then any that carried it on an earlier trip.
 * @returns {Promise<TraceSubject[]>}
 */
export function findTraceSubjects(client, searchText) {
  return queryRecords(
    client,
    `SELECT kind, name FROM (
       SELECT 1 AS rank, 'bin' AS kind, code AS name FROM bins WHERE code = $1
       UNION ALL
       SELECT 1, 'bin', code FROM bin_tags JOIN bins ON bins.farm_id = bin_tags.farm_id AND id = bin_id
       WHERE tag_id = $2
       UNION ALL
       SELECT 2, 'bin', code FROM submission_bins WHERE tag_a = $2 OR tag_b = $2
       UNION ALL
       SELECT 3, 'dispatch', fruit_dispatch_number FROM submissions
       WHERE to_search_key(fruit_dispatch_number) = to_search_key($3)
     ) AS match
     GROUP BY kind, name ORDER BY min(rank), name`,
    [parseBinCode(searchText), normalizeCode(searchText), searchText],
  );
}

/** Returns a subject's trip count and the estimated weight of its accepted trips. */
export async function getTripTotals(client, { kind, name }) {
  const [totals] = await queryRecords(
    client,
    `SELECT count(DISTINCT (farm_id, batch_id))::integer AS trip_count,
       coalesce(sum(capacity_kg) FILTER (WHERE status = 'accepted'), 0) AS accepted_weight_kg
     FROM ${BIN_TRIP_TABLES} WHERE ${SUBJECT_COLUMNS[kind]} = $1`,
    [name],
  );
  return totals;
}

/**
 * Reads a page of a subject's trips, newest first. A trip is one batch: its
 * latest submission that lists the subject, with its `earlierRejections`.
 */
export function listTrips(client, { kind, name }, cursors) {
  const sql = `
    SELECT trip.*, row_number() OVER (ORDER BY confirmed_at, id)::integer AS trip_number,
      ARRAY(
        SELECT json_build_object('id', id, 'decidedAt', decided_at,
          'decidedByName', decided_by_name, 'rejectReason', reject_reason)
        FROM submissions
        WHERE farm_id = trip.farm_id AND batch_id = trip.batch_id
          AND submission_number < trip.submission_number
        ORDER BY submission_number DESC
      ) AS earlier_rejections
    FROM (
      SELECT DISTINCT ON (farm_id, batch_id) submissions.*, farms.name AS farm_name,
        min(loaded_at) AS loaded_at, string_agg(DISTINCT loaded_by_name, ', ') AS loaded_by_names,
        array_agg(code ORDER BY code) AS bin_codes
      FROM ${BIN_TRIP_TABLES} WHERE ${SUBJECT_COLUMNS[kind]} = $1
      GROUP BY submissions.id, farms.id
      ORDER BY farm_id, batch_id, submission_number DESC
    ) AS trip`;
  const sortColumns = ['confirmed_at', 'id'];
  return queryPage(
    client,
    { sql, values: [name], sortColumns, isDescending: true },
    cursors,
  );
}
