import { queryRecords } from '../../database/recordMapping.js';
import { queryPage } from '../queries/pagination.js';
import { BIN_TRIP_TABLES } from '../trace/traceRepository.js';

const LOCAL_TIME_COLUMNS = [
  'loaded_at',
  'confirmed_at',
  'received_at',
  'decided_at',
].map(
  column =>
    `to_char(${column} AT TIME ZONE $2, 'YYYY-MM-DD HH24:MI:SS') AS local_${column}`,
);

/** Reads a page of the submissions confirmed on the local dates `from` to `to`, inclusive. */
export function listSubmissionsInRange(
  client,
  { from, to, timeZone },
  cursors,
) {
  const sql = `
    SELECT id, confirmed_at FROM submissions
    WHERE confirmed_at >= $1::date::timestamp AT TIME ZONE $3
      AND confirmed_at < ($2::date + 1)::timestamp AT TIME ZONE $3`;
  const values = [from, to, timeZone];
  return queryPage(
    client,
    { sql, values, sortColumns: ['confirmed_at', 'id'] },
    cursors,
  );
}

/** Lists the bin trips of `submissionIds` in that order: all, or only those of `binCode`. */
export function listBinTrips(client, { submissionIds, binCode, timeZone }) {
  return queryRecords(
    client,
    `SELECT fruit_dispatch_number, farms.name AS farm_name, grower_code, local_number,
       submission_number, code, tag_a, tag_b, bin_type_name, capacity_kg, haulier_name,
       vehicle_reg, driver_name, loaded_by_name, confirmed_by_name, status, decided_by_name,
       reject_reason, notes, ${LOCAL_TIME_COLUMNS}
     FROM ${BIN_TRIP_TABLES}
     WHERE submissions.id = ANY($1) AND ($3::text IS NULL OR code = $3)
     ORDER BY array_position($1, submission_id), code`,
    [submissionIds, timeZone, binCode],
  );
}
