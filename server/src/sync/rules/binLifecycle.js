import { claimTag, releaseTag, writeBatch, writeBin } from './farmState.js';
import { getLatest } from './timestamps.js';

/** Returns the stored bin, or undefined if it is missing or deleted. */
export function findActiveBin(state, binId) {
  const bin = state.bins.get(binId);
  return bin?.deleted ? undefined : bin;
}

/** Inserts a registered bin and claims its tags. */
export function insertBin(state, fields, author) {
  const bin = {
    farmId: state.farmId,
    status: 'registered',
    batchId: null,
    addedToBatchAt: null,
    addedToBatchByName: null,
    createdBy: String(author.id),
    createdByName: author.displayName,
    updatedAt: fields.createdAt,
    receivedAt: state.now,
    deleted: false,
    fieldUpdatedAt: {},
    lastScannedAt: null,
    removedAtByBatchId: {},
    returnedAt: null,
    ...fields,
  };
  writeBin(state, bin);
  claimTag(state, bin.tagA, bin.id);
  claimTag(state, bin.tagB, bin.id);
}

/** Takes a bin out of its batch, marks it as deleted and frees its tags. */
export function markBinDeleted(state, bin, updatedAt) {
  detachBin(state, bin, updatedAt);
  writeBin(state, bin, { deleted: true });
  releaseTag(state, bin.tagA);
  releaseTag(state, bin.tagB);
}

/** Makes a bin registered. A draft stops listing it; other batches keep their list. */
export function detachBin(state, bin, updatedAt) {
  const batch = state.batches.get(bin.batchId);
  if (batch?.status === 'draft') {
    const binIds = batch.binIds.filter(binId => binId !== bin.id);
    writeBatch(state, batch, { binIds, updatedAt });
  }
  writeBin(state, bin, {
    status: 'registered',
    batchId: null,
    addedToBatchAt: null,
    addedToBatchByName: null,
    lastScannedAt: null,
    updatedAt,
  });
}

/** Records a scan of a bin into a draft, moving it from any other draft. */
export function attachBin(state, bin, draft, { updatedAt, user }) {
  if (bin.batchId !== draft.id) {
    detachBin(state, bin, updatedAt);
    writeBin(state, bin, {
      status: 'inBatch',
      batchId: draft.id,
      addedToBatchAt: updatedAt,
      addedToBatchByName: user.displayName,
    });
    writeBatch(state, draft, {
      binIds: [...draft.binIds, bin.id],
      omittedBinIds: draft.omittedBinIds.filter(binId => binId !== bin.id),
      deleted: false,
      updatedAt,
    });
  }
  writeBin(state, bin, {
    lastScannedAt: getLatest(bin.lastScannedAt, updatedAt),
    updatedAt,
  });
}
