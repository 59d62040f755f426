import { insertRecords } from '../database/recordMapping.js';

/** Returns those of `tagIds` that a bin on any farm holds. */
export async function findRegisteredTagIds(client, tagIds) {
  const { rows } = await client.query(
    'SELECT tag_id FROM bin_tags WHERE tag_id = ANY($1)',
    [tagIds],
  );
  return new Set(rows.map(row => row.tag_id));
}

/** Deletes each `{tagId, farmId}` if that farm holds the tag. */
export async function deleteTags(client, tags) {
  if (tags.length === 0) {
    return;
  }
  await client.query(
    `DELETE FROM bin_tags
     WHERE (tag_id, farm_id) IN (SELECT * FROM unnest($1::text[], $2::uuid[]))`,
    [tags.map(tag => tag.tagId), tags.map(tag => tag.farmId)],
  );
}

/** Inserts each `{tagId, farmId, binId}`. Fails if another bin holds a tag. */
export async function insertTags(client, tags) {
  // Farms that insert the same tags in the same order wait instead of deadlocking.
  const sortedTags = tags.toSorted((left, right) =>
    left.tagId < right.tagId ? -1 : 1,
  );
  await insertRecords(client, 'bin_tags', sortedTags);
}
