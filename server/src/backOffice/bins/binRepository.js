import { queryRecords } from '../../database/recordMapping.js';
import { queryPage } from '../queries/pagination.js';

// A deleted bin has the status `retired`. `submission_id` is set while it is dispatched.
const BINS = `
  SELECT bins.farm_id, bins.id, code, tag_a, tag_b, bins.notes, created_by_name,
    bins.created_at, bins.received_at,
    CASE WHEN bins.deleted THEN 'retired' ELSE bins.status END AS status,
    farms.name AS farm_name, grower_code, bin_types.name AS bin_type_name,
    bins.batch_id,
    (SELECT local_number FROM batches WHERE farm_id = bins.farm_id AND id = bins.batch_id),
    (SELECT status FROM batches WHERE farm_id = bins.farm_id AND id = bins.batch_id) AS batch_status,
    (SELECT id FROM submissions
     WHERE bins.status = 'dispatched' AND farm_id = bins.farm_id AND batch_id = bins.batch_id
     ORDER BY submission_number DESC LIMIT 1) AS submission_id
  FROM bins
  JOIN farms ON farms.id = bins.farm_id
  JOIN bin_types ON bin_types.id = bin_type_id`;

/** Reads a page of bins in use, by code. Without a `tagPattern`, every bin matches. */
export function listBinsByCode(client, { farmId, code, tagPattern }, cursors) {
  const sql = `${BINS}
    WHERE NOT deleted AND ($1::uuid IS NULL OR bins.farm_id = $1)
      AND ($3::text IS NULL OR code = $2 OR tag_a LIKE $3 OR tag_b LIKE $3)`;
  const values = [farmId, code, tagPattern];
  return queryPage(client, { sql, values, sortColumns: ['code'] }, cursors);
}

/**
 * Reads a page of the bins with a tag ID like `tagPattern`, by that tag ID, so
 * that a prefix which every tag shares reads only one page of the tag index.
 */
export function listBinsByTag(client, tagPattern, cursors) {
  const sql = `
    SELECT bin.*, tag_id FROM bin_tags, LATERAL (
      ${BINS}
      WHERE bins.farm_id = bin_tags.farm_id AND bins.id = bin_id
        AND tag_id = CASE WHEN tag_a LIKE $1 THEN tag_a ELSE tag_b END
      LIMIT 1
    ) AS bin
    WHERE tag_id LIKE $1`;
  return queryPage(
    client,
    { sql, values: [tagPattern], sortColumns: ['tag_id'] },
    cursors,
  );
}

/** Lists the records of one physical bin, one for each stay on a farm, oldest first. */
export function listBinRecords(client, code) {
  return queryRecords(
    client,
    `${BINS} WHERE code = $1 ORDER BY deleted DESC, bins.received_at`,
    [code],
  );
}

/** Finds a farm's bins, retired ones included. */
export function findBinsByIds(client, farmId, binIds) {
  return queryRecords(
    client,
    `${BINS} WHERE bins.farm_id = $1 AND bins.id = ANY($2) ORDER BY code`,
    [farmId, binIds],
  );
}

/** Finds the bins, on any farm, that now hold one of `tagIds`. */
export function findBinsByTagIds(client, tagIds) {
  return queryRecords(
    client,
    `${BINS}
     WHERE (bins.farm_id, bins.id) IN (SELECT farm_id, bin_id FROM bin_tags WHERE tag_id = ANY($1))
     ORDER BY code`,
    [tagIds],
  );
}
