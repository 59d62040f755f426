import { binsTable } from './tables';

/**
 * A bin as the screens read it.
 * @typedef {object} Bin
 * @property {string} id
 * @property {string|null} code Null until the server assigns it.
 * @property {string} tagA
 * @property {string} tagB
 * @property {string} binTypeId
 * @property {string} binTypeName
 * @property {number} capacityKg
 * @property {'registered'|'inBatch'|'dispatched'} status
 * @property {string|null} batchId
 * @property {number|null} batchNumber Null also while the batch is not downloaded.
 * @property {string|null} batchStatus
 * @property {string|null} addedToBatchAt
 * @property {string} notes
 * @property {string} createdByName
 * @property {string} createdAt
 * @property {boolean} deleted
 * @property {'synced'|'pending'|'conflict'} syncState
 * @property {boolean} isRegistrationRefused The bin exists on this device only.
 */

const NEWEST_FIRST = 'bins.created_at DESC';

const parseBin = row => {
  const { serverCopy, ...bin } = binsTable.parseRow(row);
  return {
    ...bin,
    isRegistrationRefused: bin.syncState === 'conflict' && !serverCopy,
  };
};

const selectBins = async (connection, clauses, parameters) => {
  const rows = await connection.execute(
    `SELECT ${binsTable.columns},
       coalesce(bin_types.name, '') AS binTypeName,
       coalesce(bin_types.capacity_kg, 0) AS capacityKg,
       batches.local_number AS batchNumber,
       batches.status AS batchStatus
     FROM bins
     LEFT JOIN bin_types ON bin_types.id = bins.bin_type_id
     LEFT JOIN batches ON batches.id = bins.batch_id
     ${clauses}`,
    parameters,
  );
  return rows.map(parseBin);
};

/** @returns {Promise<Bin|null>} Null for a missing or deleted bin. */
export const findBinById = async (connection, binId) => {
  const [bin] = await selectBins(
    connection,
    'WHERE bins.id = ? AND NOT bins.deleted',
    [binId],
  );
  return bin ?? null;
};

/**
 * Finds the bin that has a tag in either position, preferring the server's bin
 * to a local registration of the same tag.
 * @returns {Promise<Bin|null>}
 */
export const findBinByTagId = async (connection, tagId) => {
  const [bin] = await selectBins(
    connection,
    `WHERE (bins.tag_a = ? OR bins.tag_b = ?) AND NOT bins.deleted
     ORDER BY bins.code IS NULL LIMIT 1`,
    [tagId, tagId],
  );
  return bin ?? null;
};

/** Lists the downloaded bins among `binIds`, deleted ones included, in that order. */
export const listBinsByIds = async (connection, binIds) => {
  if (binIds.length === 0) {
    return [];
  }
  return selectBins(
    connection,
    'JOIN json_each(?) AS list ON list.value = bins.id ORDER BY list.key',
    [JSON.stringify(binIds)],
  );
};

/** Lists the bins whose current batch is `batchId`, in scan order. */
export const listBinsInBatch = (connection, batchId) =>
  selectBins(
    connection,
    `WHERE bins.batch_id = ? AND NOT bins.deleted
     ORDER BY bins.added_to_batch_at, bins.id`,
    [batchId],
  );

/**
 * Lists one page of bins, newest first. A search ranks the exact code first,
 * then other code matches, then tag matches.
 * @param {object} connection
 * @param {{status?: string|null, search?: object|null, limit: number, offset: number}} query
 *   `search` is a result of `parseBinSearch`.
 */
export const listBins = async (
  connection,
  { status, search, limit, offset },
) => {
  const conditions = ['bins.deleted = 0'];
  const sortKeys = [NEWEST_FIRST];
  const parameters = [];
  if (status) {
    conditions.push('bins.status = ?');
    parameters.push(status);
  }
  if (search) {
    const { exactCode, codeFragment, tagFragment } = search;
    conditions.push(
      '(instr(bins.code, ?) OR instr(bins.tag_a, ?) OR instr(bins.tag_b, ?))',
    );
    sortKeys.unshift(
      'CASE WHEN bins.code = ? THEN 1 WHEN instr(bins.code, ?) THEN 2 ELSE 3 END',
    );
    parameters.push(
      codeFragment,
      tagFragment,
      tagFragment,
      exactCode,
      codeFragment,
    );
  }
  // The page is picked first, so that skipped and outranked rows are not joined.
  const rows = await connection.execute(
    `SELECT id FROM bins WHERE ${conditions.join(' AND ')}
     ORDER BY ${sortKeys.join(', ')} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return listBinsByIds(
    connection,
    rows.map(({ id }) => id),
  );
};

/** @returns {Promise<{registered: number, inBatch: number, dispatched: number}>} */
export const countBinsByStatus = async connection => {
  const rows = await connection.execute(
    'SELECT status, count(*) AS count FROM bins WHERE deleted = 0 GROUP BY status',
  );
  const counts = Object.fromEntries(rows.map(row => [row.status, row.count]));
  return { registered: 0, inBatch: 0, dispatched: 0, ...counts };
};
