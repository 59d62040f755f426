import { isoTimestampTypes } from './isoTimestamps.js';

function toCamelCase(columnName) {
  return columnName.replace(/_(.)/g, (match, letter) => letter.toUpperCase());
}

/** Returns the column name of a record field. */
export function toSnakeCase(fieldName) {
  return fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function createObjects(keys, valueLists) {
  // Copies of one template share a V8 shape, unlike objects built key by key.
  const template = Object.fromEntries(keys.map(key => [key, null]));
  return valueLists.map(values => {
    const object = { ...template };
    keys.forEach((key, index) => {
      object[key] = values[index];
    });
    return object;
  });
}

/** Runs a query and returns its rows with camelCase keys and ISO timestamps. */
export async function queryRecords(client, text, values) {
  const { fields, rows } = await client.query({
    text,
    values,
    rowMode: 'array',
    types: isoTimestampTypes,
  });
  const fieldNames = fields.map(field => toCamelCase(field.name));
  return createObjects(fieldNames, rows);
}

function getUpsertClause(columns, keyColumns) {
  const assignments = columns
    .filter(column => !keyColumns.includes(column))
    .map(column => `${column} = excluded.${column}`);
  return `ON CONFLICT (${keyColumns}) DO UPDATE SET ${assignments}`;
}

/**
 * Inserts any number of records with one statement.
 *
 * @param {import('pg').ClientBase} client
 * @param {string} table
 * @param {object[]} records The first record's keys name the columns, so they
 *   must never come from a request.
 * @param {{upsertKey?: string[], returning?: string[]}} [options] Column names.
 * @returns {Promise<object[]>} The `returning` columns of each row.
 */
export async function insertRecords(client, table, records, options = {}) {
  if (records.length === 0) {
    return [];
  }
  const { upsertKey, returning } = options;
  const fieldNames = Object.keys(records[0]);
  const columns = fieldNames.map(toSnakeCase);
  const rows = createObjects(
    columns,
    records.map(record => fieldNames.map(fieldName => record[fieldName])),
  );
  return queryRecords(
    client,
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)
     ${upsertKey ? getUpsertClause(columns, upsertKey) : ''}
     ${returning ? `RETURNING ${returning}` : ''}`,
    [JSON.stringify(rows)],
  );
}
