import { queryRecords } from '../../database/recordMapping.js';
import { queryPage } from '../queries/pagination.js';

/** Finds a staff account, active or not, by its normalized username. */
export async function findStaffByUsername(client, username) {
  const [staff] = await queryRecords(
    client,
    'SELECT * FROM staff_accounts WHERE username = $1',
    [username],
  );
  return staff;
}

/** Locks the active staff accounts until the transaction ends and returns their IDs. */
export async function lockActiveStaffIds(client) {
  const { rows } = await client.query(
    'SELECT id FROM staff_accounts WHERE active ORDER BY id FOR NO KEY UPDATE',
  );
  return rows.map(row => row.id);
}

/** Reads a page of staff accounts by username. */
export function listStaff(client, cursors) {
  const sql =
    'SELECT id, username, display_name, job_title, active FROM staff_accounts';
  return queryPage(client, { sql, sortColumns: ['username'] }, cursors);
}
