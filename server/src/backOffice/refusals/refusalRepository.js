import { queryRecords } from '../../database/recordMapping.js';
import { queryCappedCount } from '../queries/cappedCount.js';
import { PAGE_SIZE, queryPage } from '../queries/pagination.js';
import { explainRefusal } from './explanations.js';

export const REFUSAL_SORT_COLUMNS = ['received_at', 'farm_id', 'id'];

const IS_REFUSED_SUBMIT = `action = 'submitBatch' AND result.status <> 'ok'`;
// The fields of a payload that failed validation can have any JSON type.
const REFUSED_SUBMITS = `
  SELECT result.farm_id, result.id, result.received_at, reason, author_name,
    resolved_at, resolved_by_name, resolution, farms.name AS farm_name, grower_code,
    coalesce(nullif(upper(payload ->> 'fruitDispatchNumber'), ''), 'No number') AS fruit_dispatch_number,
    coalesce(payload ->> 'haulierName', '') AS haulier_name,
    coalesce(upper(payload ->> 'vehicleReg'), '') AS vehicle_reg,
    coalesce(payload ->> 'driverName', '') AS driver_name,
    CASE jsonb_typeof(payload -> 'binIds')
      WHEN 'array' THEN payload -> 'binIds' ELSE '[]'
    END AS listed_bin_ids,
    coalesce(result.bin_ids, '{}') AS unavailable_bin_ids
  FROM operation_results AS result JOIN farms ON farms.id = result.farm_id
  WHERE ${IS_REFUSED_SUBMIT}`;
const OPEN_REFUSED_SUBMITS = `${REFUSED_SUBMITS} AND resolved_at IS NULL`;
const DISPATCH_KEY = `to_search_key(payload ->> 'fruitDispatchNumber')`;

function addExplanation(refusal) {
  return { ...refusal, ...explainRefusal(refusal.reason) };
}

async function queryRefusalPage(client, list, cursors) {
  const page = await queryPage(
    client,
    { ...list, sortColumns: REFUSAL_SORT_COLUMNS },
    cursors,
  );
  return { ...page, rows: page.rows.map(addExplanation) };
}

// A superseded refusal is found as the submit that replaced it. The keys are
// selected first, so that only one page of payloads is unpacked into columns.
function queryNewestMatches(client, condition, values) {
  const sql = `${REFUSED_SUBMITS} AND (result.farm_id, result.id) IN (
    SELECT farm_id, id FROM operation_results AS result
    WHERE ${IS_REFUSED_SUBMIT} AND resolution IS DISTINCT FROM 'superseded' AND (${condition})
    ORDER BY received_at DESC LIMIT ${PAGE_SIZE + 1})`;
  return queryRefusalPage(client, { sql, values, isDescending: true }, {});
}

/** Counts the open refused submits, up to the cap. */
export function countRefusedSubmits(client) {
  return queryCappedCount(client, OPEN_REFUSED_SUBMITS);
}

/** Reads a page of open refused submits, oldest first. */
export function listOpenRefusedSubmits(client, cursors) {
  return queryRefusalPage(client, { sql: OPEN_REFUSED_SUBMITS }, cursors);
}

/** Reads the newest open or dismissed refused submits that match an Intake search. */
export function searchRefusedSubmits(client, { keyPattern, farmIds }) {
  return queryNewestMatches(
    client,
    `${DISPATCH_KEY} LIKE $1 OR to_search_key(payload ->> 'vehicleReg') LIKE $1 OR farm_id = ANY($2)`,
    [keyPattern, farmIds],
  );
}

/** Reads the newest open or dismissed refused submits that have `dispatchNumber`. */
export function listRefusedSubmitsByDispatchNumber(client, dispatchNumber) {
  return queryNewestMatches(client, `${DISPATCH_KEY} = to_search_key($1)`, [
    dispatchNumber,
  ]);
}

/** Finds a refused submit, open or resolved, with its cause and remedy. */
export async function findRefusedSubmit(client, { farmId, id }) {
  const [refusal] = await queryRecords(
    client,
    `${REFUSED_SUBMITS} AND result.farm_id = $1 AND result.id = $2`,
    [farmId, id],
  );
  return refusal && addExplanation(refusal);
}

/** Locks a refused operation of any kind and returns whether it is still open. */
export async function lockOpenRefusal(client, { farmId, id }) {
  const { rowCount } = await client.query(
    `SELECT FROM operation_results
     WHERE farm_id = $1 AND id = $2 AND resolved_at IS NULL FOR UPDATE`,
    [farmId, id],
  );
  return rowCount > 0;
}

/** Marks a refused operation of any kind as resolved by `actor`. */
export async function resolveRefusal(
  client,
  { farmId, id },
  actor,
  resolution,
) {
  await client.query(
    `UPDATE operation_results SET resolved_at = now(), resolved_by_name = $3, resolution = $4
     WHERE farm_id = $1 AND id = $2`,
    [farmId, id, actor.displayName, resolution],
  );
}
