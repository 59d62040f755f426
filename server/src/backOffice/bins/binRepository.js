import { queryRecords } from '../../database/recordMapping.js';
import { queryPage } from '../queries/pagination.js';
import {
  parseBinCode,
  toPrefixPattern,
  toSearchKey,
} from '../queries/searchText.js';

// A deleted bin has the status `retired`. `submission_id` is set while it is dispatched.
const BINS = `
  SELECT bins.farm_id, bins.id, code, tag_a, tag_b, bins.notes, created_by_name,
    bins.created_at, bins.received_at,
    CASE WHEN bins.deleted THEN 'retired' ELSE bins.status END AS status,
    farms.name AS farm_name, grower_code, bin_types.name AS bin_type_name,
    (SELECT local_number FROM batches WHERE farm_id = bins.farm_id AND id = bins.batch_id),
    (SELECT id FROM submissions
     WHERE bins.status = 'dispatched' AND farm_id = bins.farm_id AND batch_id = bins.batch_id
     ORDER BY submission_number DESC LIMIT 1) AS submission_id
  FROM bins
  JOIN farms ON farms.id = bins.farm_id
  JOIN bin_types ON bin_types.id = bin_type_id`;

/** Reads a page of bins that are not retired, by code. */
export function listBins(client, query) {
  const sql = `${BINS} WHERE NOT deleted AND ($1::uuid IS NULL OR bins.farm_id = $1)`;
  return queryPage(
    client,
    { sql, values: [query.farmId], sortColumns: ['code'] },
    query,
  );
}

/** Reads a page of bins that match `query.q`: first by code, then by the start of a tag ID. */
export function searchBins(client, query) {
  // Ordered by the matched tag, so a prefix that every tag shares reads one page of its index.
  const sql = `
    SELECT bin.*, matched_tag_id
    FROM (
      SELECT '' COLLATE "C" AS matched_tag_id, farm_id, id FROM bins WHERE code = $1 AND NOT deleted
      UNION ALL
      SELECT tag_id, farm_id, bin_id FROM bin_tags WHERE tag_id LIKE $2
    ) AS match
    JOIN (${BINS}) AS bin USING (farm_id, id)
    WHERE ($3::uuid IS NULL OR farm_id = $3)
      AND matched_tag_id = CASE WHEN code = $1 THEN '' WHEN tag_a LIKE $2 THEN tag_a ELSE tag_b END`;
  const { q, farmId } = query;
  const values = [parseBinCode(q), toPrefixPattern(toSearchKey(q)), farmId];
  return queryPage(
    client,
    { sql, values, sortColumns: ['matched_tag_id'] },
    query,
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
