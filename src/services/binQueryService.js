import {
  countBinsByStatus,
  findBinById,
  findBinByTagId,
  listBins,
} from '../database/binRepository';
import { listActiveBinTypes } from '../database/binTypeRepository';
import { listStoppedOperations } from '../database/operationRepository';
import { getSetting } from '../database/settingsRepository';
import { parseBinSearch } from '../domain/binSearch';
import { findReplacement } from './duplicateBinService';

/**
 * Returns a bin with its first `refusedOperation` and its `replacement` (see
 * `findReplacement`), each null if there is none. Null for a missing or deleted bin.
 */
export const getBinDetail = ({ database }, { binId }) =>
  database.read(async connection => {
    const bin = await findBinById(connection, binId);
    if (!bin) {
      return null;
    }
    const [refusedOperation = null] = await listStoppedOperations(
      connection,
      binId,
    );
    return {
      ...bin,
      refusedOperation,
      replacement: await findReplacement(connection, bin),
    };
  });

/** @returns {Promise<{bin: object|null}>} The bin that has `tagId`. */
export const lookUpTag = async ({ database }, { tagId }) => ({
  bin: await database.read(connection => findBinByTagId(connection, tagId)),
});

/** Lists one page of the bins that match a typed search and an optional status. */
export const searchBins = ({ database }, { searchText = '', ...query }) =>
  database.read(connection =>
    listBins(connection, { ...query, search: parseBinSearch(searchText) }),
  );

/** Counts the farm's bins by status. */
export const getBinCounts = ({ database }) => database.read(countBinsByStatus);

/** Returns the active `binTypes`, each with its `binCount`, and the `lastBinTypeId` registered here. */
export const getBinTypeOptions = ({ database }) =>
  database.read(async connection => ({
    binTypes: await listActiveBinTypes(connection),
    lastBinTypeId: await getSetting(connection, 'lastBinTypeId'),
  }));
