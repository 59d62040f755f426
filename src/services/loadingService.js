import { findBatchById } from '../database/batchRepository';
import { findBinByTagId } from '../database/binRepository';
import { MAX_BINS_PER_BATCH } from '../domain/submission';
import { enqueueOperations } from '../sync/operationQueue';
import { requireBatch, requireBin, runLocalWrite } from './localWrite';

/**
 * @typedef {object} AddResult
 * @property {'added'|'repeated'|'unknownTag'|'dispatched'|'batchFull'|'inOtherDraft'} outcome
 *   Only `added` writes anything.
 * @property {object|null} bin The bin as it was before the call.
 * @property {number} binCount The draft's bin count after the call.
 * @property {object|null} sourceBatch The other batch that holds or held the bin.
 */

const getAddOutcome = ({ draft, bin, sourceBatch, movableBatchIds }) => {
  if (!bin) {
    return 'unknownTag';
  }
  if (bin.batchId === draft.id) {
    return 'repeated';
  }
  if (bin.status === 'dispatched') {
    return 'dispatched';
  }
  if (draft.binCount >= MAX_BINS_PER_BATCH) {
    return 'batchFull';
  }
  if (sourceBatch && !movableBatchIds.includes(sourceBatch.id)) {
    return 'inOtherDraft';
  }
  return 'added';
};

/** Describes the change that puts a bin into a draft. */
export const createAddChange = (binId, batchId) => ({
  action: 'addBin',
  entityId: binId,
  values: { batchId },
});

/** Describes the change that takes a bin out of its draft. */
export const createRemoveChange = bin => ({
  action: 'removeBin',
  entityId: bin.id,
  values: { batchId: null, previousBatchId: bin.batchId },
});

/**
 * Adds a bin to a draft within an open transaction, if the rules allow it.
 * @returns {Promise<AddResult>}
 */
export const addBinInTransaction = async (
  transaction,
  { draft, bin, movableBatchIds = [] },
) => {
  const isInOtherBatch = Boolean(bin?.batchId) && bin.batchId !== draft.id;
  const sourceBatch = isInOtherBatch
    ? await findBatchById(transaction.connection, bin.batchId)
    : null;
  const outcome = getAddOutcome({ draft, bin, sourceBatch, movableBatchIds });
  if (outcome !== 'added') {
    return { outcome, bin, sourceBatch, binCount: draft.binCount };
  }
  await enqueueOperations(transaction, [createAddChange(bin.id, draft.id)]);
  return { outcome, bin, sourceBatch, binCount: draft.binCount + 1 };
};

/**
 * Adds a scanned (`tagId`) or chosen (`binId`) bin to a draft.
 * @param {object} runtime
 * @param {{batchId: string, tagId?: string, binId?: string, movableBatchIds?: string[]}} input
 *   `movableBatchIds` are the drafts that the user has agreed to take bins from.
 * @returns {Promise<AddResult>}
 */
export const addBinToBatch = async (
  runtime,
  { batchId, tagId, binId, movableBatchIds },
) => {
  const result = await runLocalWrite(runtime, async transaction => {
    const { connection } = transaction;
    const draft = await requireBatch(connection, batchId, 'draft');
    const bin = binId
      ? await requireBin(connection, binId)
      : await findBinByTagId(connection, tagId);
    return addBinInTransaction(transaction, { draft, bin, movableBatchIds });
  });
  // Since the last sync the bin may have been returned.
  if (result.outcome === 'dispatched') {
    runtime.syncScheduler.syncIfConnected();
  }
  return result;
};

/**
 * Takes a bin out of a draft; does nothing if it has already left.
 * @param {object} runtime
 * @param {{batchId: string, binId: string, sourceBatchId?: string}} input
 *   To undo a move, `sourceBatchId` names the draft that the bin goes back to.
 */
export const removeBinFromBatch = (
  runtime,
  { batchId, binId, sourceBatchId },
) =>
  runLocalWrite(runtime, async transaction => {
    const { connection } = transaction;
    await requireBatch(connection, batchId, 'draft');
    const bin = await requireBin(connection, binId);
    if (bin.batchId !== batchId) {
      return;
    }
    const sourceBatch = sourceBatchId
      ? await findBatchById(connection, sourceBatchId)
      : null;
    const change =
      sourceBatch?.status === 'draft'
        ? createAddChange(binId, sourceBatchId)
        : createRemoveChange(bin);
    await enqueueOperations(transaction, [change]);
  });
