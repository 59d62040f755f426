import { queryRecords } from '../../database/recordMapping.js';
import { queryCappedCount } from '../queries/cappedCount.js';
import { queryPage } from '../queries/pagination.js';
import { REFUSAL_SORT_COLUMNS } from '../refusals/refusalRepository.js';

// A conflict also ends when the device retries the registration and it succeeds.
const IS_OPEN = `resolved_at IS NULL
  AND NOT EXISTS (SELECT FROM bins WHERE farm_id = result.farm_id AND id = result.entity_id)`;

const TAG_CONFLICTS = `
  SELECT result.farm_id, result.id, entity_id AS refused_bin_id, received_at, author_name,
    ARRAY[payload ->> 'tagA', payload ->> 'tagB'] AS tag_ids,
    ${IS_OPEN} AS is_open, resolved_at, resolved_by_name, resolution,
    farms.name AS farm_name, grower_code
  FROM operation_results AS result JOIN farms ON farms.id = result.farm_id
  WHERE reason = 'duplicate_tag'`;
const OPEN_TAG_CONFLICTS = `${TAG_CONFLICTS} AND ${IS_OPEN}`;

/** Counts open conflicts up to the cap: all of them, or those over one of `tagIds`. */
export function countOpenTagConflicts(client, tagIds) {
  return queryCappedCount(
    client,
    `SELECT FROM (${OPEN_TAG_CONFLICTS}) AS conflict WHERE $1::text[] IS NULL OR tag_ids && $1`,
    [tagIds],
  );
}

/** Reads a page of open conflicts, oldest first. */
export function listOpenTagConflicts(client, cursors) {
  const list = { sql: OPEN_TAG_CONFLICTS, sortColumns: REFUSAL_SORT_COLUMNS };
  return queryPage(client, list, cursors);
}

/** Finds a conflict, open or resolved. */
export async function findTagConflict(client, { farmId, id }) {
  const [conflict] = await queryRecords(
    client,
    `${TAG_CONFLICTS} AND result.farm_id = $1 AND result.id = $2`,
    [farmId, id],
  );
  return conflict;
}

/** Finds the conflicts of a farm's attempts to register `binIds`, the open or newest first. */
export function findTagConflictsByBinIds(client, farmId, binIds) {
  return queryRecords(
    client,
    `${TAG_CONFLICTS} AND result.status <> 'ok' AND result.farm_id = $1 AND entity_id = ANY($2)
     ORDER BY is_open DESC, received_at DESC`,
    [farmId, binIds],
  );
}
