import { queryRecords } from '../../database/recordMapping.js';
import { queryCappedCount } from '../queries/cappedCount.js';
import { queryPage } from '../queries/pagination.js';

export const REFUSAL_SORT_COLUMNS = ['received_at', 'farm_id', 'id'];

// The fields of a payload that failed validation can have any JSON type.
const REFUSED_SUBMITS = `
  SELECT result.farm_id, result.id, result.received_at, reason, author_name,
    resolved_at, resolved_by_name, resolution, farms.name AS farm_name, grower_code,
    coalesce(nullif(upper(payload ->> 'fruitDispatchNumber'), ''), 'No number') AS fruit_dispatch_number,
    coalesce(payload ->> 'haulierName', '') AS haulier_name,
    coalesce(upper(payload ->> 'vehicleReg'), '') AS vehicle_reg,
    coalesce(payload ->> 'driverName', '') AS driver_name,
    CASE jsonb_typeof(payload -> 'binIds')
      WHEN 'array' THEN jsonb_array_length(payload -> 'binIds') ELSE 0
    END AS bin_count,
    coalesce(result.bin_ids, '{}') AS unavailable_bin_ids
  FROM operation_results AS result JOIN farms ON farms.id = result.farm_id
  WHERE action = 'submitBatch' AND result.status <> 'ok'`;
const OPEN_REFUSED_SUBMITS = `${REFUSED_SUBMITS} AND resolved_at IS NULL`;

/** Counts the open refused submits, up to the cap. */
export function countRefusedSubmits(client) {
  return queryCappedCount(client, OPEN_REFUSED_SUBMITS);
}

/** Reads a page of open refused submits, oldest first. A null `search` matches all. */
export function listRefusedSubmits(client, search, cursors) {
  const sql = `
    SELECT * FROM (${OPEN_REFUSED_SUBMITS}) AS refusal
    WHERE $2::uuid[] IS NULL OR farm_id = ANY($2)
      OR to_search_key(fruit_dispatch_number) LIKE $1 OR to_search_key(vehicle_reg) LIKE $1`;
  const values = [search?.keyPattern, search?.farmIds];
  return queryPage(
    client,
    { sql, values, sortColumns: REFUSAL_SORT_COLUMNS },
    cursors,
  );
}

/** Finds a refused submit, open or resolved. */
export async function findRefusedSubmit(client, { farmId, id }) {
  const [refusal] = await queryRecords(
    client,
    `${REFUSED_SUBMITS} AND result.farm_id = $1 AND result.id = $2`,
    [farmId, id],
  );
  return refusal;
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
