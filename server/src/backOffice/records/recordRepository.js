import { insertRecords, queryRecords } from '../../database/recordMapping.js';

async function selectRecord(client, table, id, lockClause) {
  const [record] = await queryRecords(
    client,
    `SELECT * FROM ${table} WHERE id = $1 ${lockClause}`,
    [id],
  );
  return record;
}

/** Finds a row of `table` by ID. */
export function findRecordById(client, table, id) {
  return selectRecord(client, table, id, '');
}

/** Finds a row of `table` by ID and locks it until the transaction ends. */
export function lockRecord(client, table, id) {
  return selectRecord(client, table, id, 'FOR NO KEY UPDATE');
}

/** Inserts a row, or replaces a locked one that has `record.id`. Returns it with its ID. */
export async function saveRecord(client, table, record) {
  const [{ id }] = await insertRecords(client, table, [record], {
    upsertKey: ['id'],
    returning: ['id'],
  });
  return { ...record, id };
}
