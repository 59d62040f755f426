import { IN_LIST } from './defineTable';
import { batchesTable, binsTable } from './tables';

const TABLES_BY_ENTITY = { bin: binsTable, batch: batchesTable };

/** Lists the last server copies of the bins or batches in `ids` that have one. */
export const listServerCopies = async (connection, entity, ids) => {
  const records = await TABLES_BY_ENTITY[entity].select(
    connection,
    `WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return records
    .map(({ syncState, serverCopy, ...fields }) =>
      syncState === 'synced' ? fields : serverCopy,
    )
    .filter(Boolean);
};

/** Inserts or replaces bins or batches. */
export const saveRecords = (connection, entity, records) =>
  TABLES_BY_ENTITY[entity].upsert(connection, records);

/** Removes the rows of bins or batches. */
export const deleteRecords = (connection, entity, ids) =>
  TABLES_BY_ENTITY[entity].deleteByIds(connection, ids);

/**
 * Sets the status of the bins in `batchIds` from their batch. A bin whose batch
 * is not downloaded yet keeps its status.
 */
export const deriveBinStatuses = (connection, batchIds) =>
  connection.execute(
    `UPDATE bins SET status = derived.bin_status
     FROM (
       SELECT id, iif(status = 'draft', 'inBatch', 'dispatched') AS bin_status
       FROM batches WHERE id ${IN_LIST}
     ) AS derived
     WHERE bins.batch_id = derived.id AND bins.status <> derived.bin_status`,
    [JSON.stringify(batchIds)],
  );
