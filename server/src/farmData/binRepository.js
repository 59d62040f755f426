import { insertRecords, queryRecords } from '../database/recordMapping.js';

/** Finds a farm's bins that are in `binIds` or in one of `batchIds`. */
export function findBins(client, { farmId, binIds = [], batchIds = [] }) {
  return queryRecords(
    client,
    `SELECT * FROM bins WHERE farm_id = $1 AND id = ANY($2)
     UNION
     SELECT * FROM bins WHERE farm_id = $1 AND batch_id = ANY($3)`,
    [farmId, binIds, batchIds],
  );
}

/** Takes `count` numbers from the bin code sequence. Unused ones become gaps. */
export async function reserveBinNumbers(client, count) {
  const { rows } = await client.query(
    `SELECT nextval('bin_number_seq') AS bin_number FROM generate_series(1, $1)`,
    [count],
  );
  return rows.map(row => Number(row.bin_number));
}

/** Inserts or updates stored bins. */
export async function saveBins(client, bins) {
  await insertRecords(client, 'bins', bins, { upsertKey: ['farm_id', 'id'] });
}
