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

/** Returns those of `tagIds` that a bin on any farm holds. */
export async function findRegisteredTagIds(client, tagIds) {
  const { rows } = await client.query(
    'SELECT tag_id FROM bin_tags WHERE tag_id = ANY($1)',
    [tagIds],
  );
  return new Set(rows.map(row => row.tag_id));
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

/** Makes `bin_tags` match `bins`. Fails if another bin holds one of the tags. */
export async function saveBinTags(client, bins) {
  if (bins.length === 0) {
    return;
  }
  await client.query(
    `DELETE FROM bin_tags
     WHERE (farm_id, bin_id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))`,
    [bins.map(bin => bin.farmId), bins.map(bin => bin.id)],
  );
  const tags = bins
    .filter(bin => !bin.deleted)
    .flatMap(({ farmId, id, tagA, tagB }) =>
      [tagA, tagB].map(tagId => ({ tagId, farmId, binId: id })),
    )
    // Farms that insert the same tags in the same order wait instead of deadlocking.
    .sort((left, right) => (left.tagId < right.tagId ? -1 : 1));
  await insertRecords(client, 'bin_tags', tags);
}
