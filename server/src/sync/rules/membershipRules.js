import { attachBin, detachBin, findActiveBin } from './binLifecycle.js';
import { writeBatch, writeBin } from './farmState.js';
import { OK, createConflict } from './results.js';
import { getLatest, isAfter } from './timestamps.js';

function addBinToClosedBatch(state, bin, batch, updatedAt) {
  if (batch.binIds.includes(bin.id)) {
    // A scan made after the bin's return is a new load, which this list lacks.
    const isListedTrip =
      bin.batchId === batch.id || isAfter(bin.returnedAt, updatedAt);
    return isListedTrip ? OK : createConflict('batch_not_draft');
  }
  if (!batch.omittedBinIds.includes(bin.id)) {
    const omittedBinIds = [...batch.omittedBinIds, bin.id];
    writeBatch(state, batch, { omittedBinIds });
  }
  return createConflict('batch_not_draft');
}

function isAddSuperseded(bin, draft, updatedAt) {
  return (
    bin.batchId !== draft.id &&
    [bin.lastScannedAt, bin.removedAtByBatchId[draft.id], bin.returnedAt].some(
      timestamp => isAfter(timestamp, updatedAt),
    )
  );
}

/** Adds a bin to a draft, or moves it there from another draft. */
export function addBin(state, command) {
  const bin = findActiveBin(state, command.entityId);
  const batch = state.batches.get(command.values.batchId);
  if (!bin || !batch) {
    return createConflict(bin ? 'batch_not_found' : 'bin_not_found');
  }
  if (batch.status !== 'draft') {
    return addBinToClosedBatch(state, bin, batch, command.updatedAt);
  }
  if (bin.status === 'dispatched') {
    return createConflict('bin_not_registered');
  }
  if (isAddSuperseded(bin, batch, command.updatedAt)) {
    return createConflict('superseded');
  }
  attachBin(state, bin, batch, command);
  return OK;
}

/** Removes a bin from the draft `previousBatchId`, and from no other. */
export function removeBin(state, { entityId, values, updatedAt }) {
  const bin = findActiveBin(state, entityId);
  if (!bin) {
    return createConflict('bin_not_found');
  }
  const batchId = values.previousBatchId;
  if (bin.batchId === batchId) {
    if (bin.status === 'dispatched') {
      return createConflict('batch_not_draft');
    }
    if (isAfter(bin.lastScannedAt, updatedAt)) {
      return createConflict('superseded');
    }
    detachBin(state, bin, updatedAt);
  }
  // Recorded even if the bin had already left, so that an earlier scan into
  // this draft is superseded whichever device syncs first.
  if (state.batches.has(batchId)) {
    const removedAt = getLatest(bin.removedAtByBatchId[batchId], updatedAt);
    writeBin(state, bin, {
      removedAtByBatchId: { ...bin.removedAtByBatchId, [batchId]: removedAt },
    });
  }
  return OK;
}
