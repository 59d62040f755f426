// SQLite allows 32,766 parameters in one statement.
const ROWS_PER_STATEMENT = 500;

/** Matches a list passed as one parameter: `id ${IN_LIST}` with `JSON.stringify(ids)`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

const toColumnName = field =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/**
 * Maps a table's snake_case columns to objects with camelCase fields.
 * @param {string} name
 * @param {{plain: string[], boolean?: string[], json?: string[]}} fieldsByType
 */
export const defineTable = (name, { plain, boolean = [], json = [] }) => {
  const fields = [...plain, ...boolean, ...json];
  const columnNames = fields.map(toColumnName).join(', ');
  const rowPlaceholders = `(${fields.map(() => '?').join(',')})`;
  const columns = fields
    .map(field => `${name}.${toColumnName(field)} AS ${field}`)
    .join(', ');

  const toParameters = items => {
    const parameters = [];
    for (const item of items) {
      plain.forEach(field => parameters.push(item[field]));
      boolean.forEach(field => parameters.push(Number(item[field])));
      json.forEach(field =>
        parameters.push(
          item[field] === null ? null : JSON.stringify(item[field]),
        ),
      );
    }
    return parameters;
  };

  const parseRow = row => {
    const item = { ...row };
    boolean.forEach(field => (item[field] = Boolean(row[field])));
    json.forEach(field => (item[field] = JSON.parse(row[field])));
    return item;
  };

  return {
    /** The select list for all fields, for queries that add joins. */
    columns,
    parseRow,

    select: async (connection, clauses, parameters) => {
      const rows = await connection.execute(
        `SELECT ${columns} FROM ${name} ${clauses}`,
        parameters,
      );
      return rows.map(parseRow);
    },

    upsert: async (connection, items) => {
      for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
        const chunk = items.slice(start, start + ROWS_PER_STATEMENT);
        await connection.execute(
          `INSERT OR REPLACE INTO ${name} (${columnNames})
           VALUES ${chunk.map(() => rowPlaceholders).join(',')}`,
          toParameters(chunk),
        );
      }
    },

    deleteByIds: async (connection, ids) => {
      if (ids.length > 0) {
        await connection.execute(`DELETE FROM ${name} WHERE id ${IN_LIST}`, [
          JSON.stringify(ids),
        ]);
      }
    },
  };
};
