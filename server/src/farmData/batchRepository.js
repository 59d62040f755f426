import { insertRecords, queryRecords } from '../database/recordMapping.js';

/**
 * Finds a farm's batches by ID, by local number or by open dispatch number,
 * together with the one that has the highest local number.
 */
export function findBatches(client, scope) {
  const { farmId, batchIds, localNumbers = [], dispatchNumbers = [] } = scope;
  return queryRecords(
    client,
    `SELECT * FROM batches WHERE farm_id = $1 AND id = ANY($2)
     UNION
     SELECT * FROM batches WHERE farm_id = $1 AND local_number = ANY($3)
     UNION
     SELECT * FROM batches
     WHERE farm_id = $1 AND fruit_dispatch_number = ANY($4)
       AND status IN ('submitted', 'rejected')
     UNION
     (SELECT * FROM batches WHERE farm_id = $1 AND local_number > 0
      ORDER BY local_number DESC LIMIT 1)`,
    [farmId, batchIds, localNumbers, dispatchNumbers],
  );
}

/** Inserts or updates stored batches. */
export async function saveBatches(client, batches) {
  await insertRecords(client, 'batches', batches, {
    upsertKey: ['farm_id', 'id'],
  });
}
