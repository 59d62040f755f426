import {
  countBatchesByStatus,
  findBatchById,
  findDuplicateBatch,
  listBatches,
  listRecentHaulierNames,
} from '../database/batchRepository';
import { listBinsByIds, listBinsInBatch } from '../database/binRepository';
import { listStoppedOperations } from '../database/operationRepository';
import { isSubmit } from '../domain/operations';
import { validateSubmission } from '../domain/submission';
import { findReplacement } from './duplicateBinService';

const RECENT_HAULIER_COUNT = 4;

/**
 * A batch with these additional fields.
 * @typedef {object} BatchDetail
 * @property {object[]} bins In scan order.
 * @property {object[]} omittedBins Scanned on another device but left out of the submit.
 * @property {{bin: object, replacement: object|null}[]} refusedBins Bins in the
 *   batch whose registration was refused.
 * @property {RefusedSubmit|null} refusedSubmit
 * @property {import('../domain/submission').Blocker[]} blockers Empty unless a draft.
 */

/**
 * @typedef {object} RefusedSubmit
 * @property {import('../domain/operations').Operation} operation Its `payload`
 *   is what was confirmed; `refusal.binIds` are the bins at fault.
 * @property {object[]} missingBins Confirmed bins that are no longer in the batch.
 */

const readRefusedSubmit = async (connection, batch) => {
  if (batch.submitState !== 'refused') {
    return null;
  }
  const operations = await listStoppedOperations(connection, batch.id);
  const operation = operations.findLast(isSubmit);
  const missingBinIds = operation.payload.binIds.filter(
    binId => !batch.binIds.includes(binId),
  );
  return {
    operation,
    missingBins: await listBinsByIds(connection, missingBinIds),
  };
};

const readRefusedBins = async (connection, bins) => {
  const refusedBins = [];
  for (const bin of bins.filter(
    ({ isRegistrationRefused }) => isRegistrationRefused,
  )) {
    refusedBins.push({
      bin,
      replacement: await findReplacement(connection, bin),
    });
  }
  return refusedBins;
};

const readContents = async (connection, batch) => {
  if (batch.status !== 'draft') {
    return {
      bins: await listBinsByIds(connection, batch.binIds),
      blockers: [],
    };
  }
  const bins = await listBinsInBatch(connection, batch.id);
  const duplicateBatch = await findDuplicateBatch(connection, batch);
  return {
    bins,
    binIds: bins.map(({ id }) => id),
    blockers: validateSubmission({ ...batch, bins }, duplicateBatch),
  };
};

/** @returns {Promise<BatchDetail>} */
export const readBatchDetail = async (connection, storedBatch) => {
  const batch = {
    ...storedBatch,
    ...(await readContents(connection, storedBatch)),
  };
  const omittedBinIds = batch.omittedBinIds.filter(
    binId => !batch.binIds.includes(binId),
  );
  return {
    ...batch,
    omittedBins: await listBinsByIds(connection, omittedBinIds),
    refusedBins: await readRefusedBins(connection, batch.bins),
    refusedSubmit: await readRefusedSubmit(connection, batch),
  };
};

/** @returns {Promise<BatchDetail|null>} Null for a missing or deleted batch. */
export const getBatchDetail = ({ database }, { batchId }) =>
  database.read(async connection => {
    const batch = await findBatchById(connection, batchId);
    return batch && readBatchDetail(connection, batch);
  });

/** Lists one page of the batches that have one of `query.statuses`. */
export const getBatchPage = ({ database }, query) =>
  database.read(connection => listBatches(connection, query));

/** Counts the farm's batches by status. */
export const getBatchCounts = ({ database }) =>
  database.read(countBatchesByStatus);

/** Lists the names of the hauliers that the farm used last. */
export const getRecentHaulierNames = ({ database }) =>
  database.read(connection =>
    listRecentHaulierNames(connection, RECENT_HAULIER_COUNT),
  );
