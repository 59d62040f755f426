import { queryPage } from '../queries/pagination.js';

/** Reads a page of bin types by name. */
export function listBinTypePage(client, cursors) {
  const sql = 'SELECT *, lower(name) AS sort_name FROM bin_types';
  return queryPage(client, { sql, sortColumns: ['sort_name', 'id'] }, cursors);
}
