import { queryRecords } from '../../database/recordMapping.js';
import { PageError } from '../http/errors.js';

export const PAGE_SIZE = 25;
const DATA_EXCEPTION_CLASS = '22';
const INVALID_CURSOR_MESSAGE =
  'The link to this page of the list is not valid.';

function encodeCursor(row) {
  return Buffer.from(JSON.stringify(row.sortValues)).toString('base64url');
}

function decodeCursor(cursor, columnCount) {
  let sortValues;
  try {
    sortValues = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw new PageError(400, INVALID_CURSOR_MESSAGE);
  }
  if (!Array.isArray(sortValues) || sortValues.length !== columnCount) {
    throw new PageError(400, INVALID_CURSOR_MESSAGE);
  }
  return sortValues;
}

async function queryRowsFromCursor(client, list, cursor, isDescending) {
  const { sql, values = [], sortColumns } = list;
  const sortValues = cursor ? decodeCursor(cursor, sortColumns.length) : [];
  const placeholders = sortValues.map(
    (value, index) => `$${values.length + index + 1}`,
  );
  const [operator, direction] = isDescending ? ['<', 'DESC'] : ['>', 'ASC'];
  const order = sortColumns.map(column => `${column} ${direction}`);
  try {
    return await queryRecords(
      client,
      `SELECT *, json_build_array(${sortColumns}) AS sort_values
       FROM (
         SELECT * FROM (${sql}) AS list
         ${cursor ? `WHERE (${sortColumns}) ${operator} (${placeholders})` : ''}
         ORDER BY ${order} LIMIT ${PAGE_SIZE + 1}
       ) AS page
       ORDER BY ${order}`,
      [...values, ...sortValues],
    );
  } catch (error) {
    // PostgreSQL checks each cursor value against its column's type.
    if (cursor && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
      throw new PageError(400, INVALID_CURSOR_MESSAGE);
    }
    throw error;
  }
}

/**
 * Reads one page of a query by keyset pagination.
 *
 * @param {import('pg').Pool} client
 * @param {{sql: string, values?: unknown[], sortColumns: string[], isDescending?: boolean}} list
 *   `sql` has no ORDER BY. `sortColumns` are its output columns and identify a row.
 * @param {{after?: string, before?: string}} cursors From an earlier page.
 * @returns {Promise<{rows: object[], previousCursor?: string, nextCursor?: string}>}
 *   The first page if no row remains beyond the cursor.
 */
export async function queryPage(client, list, { after, before }) {
  const cursor = before || after;
  const isDescending = before ? !list.isDescending : list.isDescending;
  const matches = await queryRowsFromCursor(client, list, cursor, isDescending);
  if (cursor && matches.length === 0) {
    return queryPage(client, list, {});
  }
  const hasMore = matches.length > PAGE_SIZE;
  const rows = matches.slice(0, PAGE_SIZE);
  if (before) {
    rows.reverse();
  }
  const hasPrevious = before ? hasMore : Boolean(after);
  const hasNext = Boolean(before) || hasMore;
  return {
    rows,
    previousCursor: hasPrevious ? encodeCursor(rows[0]) : undefined,
    nextCursor: hasNext ? encodeCursor(rows.at(-1)) : undefined,
  };
}
