import { queryRecords } from '../../database/recordMapping.js';
import { queryPage } from '../queries/pagination.js';
import { querySearchKey, toContainsPattern } from '../queries/searchText.js';

const SEARCH_CONDITION =
  'to_search_key(name) LIKE $1 OR to_search_key(grower_code) LIKE $1';

/** Reads a page of farms by name. `query.q` matches a name or grower code. */
export async function listFarms(client, query) {
  const sql = `
    SELECT id, name, lower(name) AS sort_name, grower_code, active,
      (SELECT count(*)::integer FROM accounts WHERE farm_id = farms.id) AS account_count
    FROM farms WHERE $1::text IS NULL OR ${SEARCH_CONDITION}`;
  const values = [toContainsPattern(await querySearchKey(client, query.q))];
  return queryPage(
    client,
    { sql, values, sortColumns: ['sort_name', 'id'] },
    query,
  );
}

/** Returns the IDs of the farms whose name or grower code contains `searchKey`. */
export async function findMatchingFarmIds(client, searchKey) {
  const { rows } = await client.query(
    `SELECT id FROM farms WHERE ${SEARCH_CONDITION}`,
    [toContainsPattern(searchKey)],
  );
  return rows.map(row => row.id);
}

/** Lists every farm as the `{value, label, active}` of a select option. */
export function listFarmOptions(client) {
  return queryRecords(
    client,
    `SELECT id AS value, name || ' · ' || grower_code AS label, active
     FROM farms ORDER BY lower(name), id`,
  );
}
