import { queryPage } from '../queries/pagination.js';
import { querySearchKey, toContainsPattern } from '../queries/searchText.js';

/** Reads a page of farm accounts by username. `query.q` matches a name or username. */
export async function listAccounts(client, query) {
  const sql = `
    SELECT accounts.id, username, display_name, role, accounts.active,
      farms.name AS farm_name, grower_code, farms.active AS is_farm_active
    FROM accounts JOIN farms ON farms.id = farm_id
    WHERE ($1::text IS NULL OR to_search_key(username) LIKE $1 OR to_search_key(display_name) LIKE $1)
      AND ($2::uuid IS NULL OR farm_id = $2)`;
  const searchKey = await querySearchKey(client, query.q);
  const values = [toContainsPattern(searchKey), query.farmId];
  return queryPage(client, { sql, values, sortColumns: ['username'] }, query);
}
