import { attachBin, detachBin, findActiveBin } from './binLifecycle.js';
import { appendEvent, writeBatch, writeBin } from './farmState.js';
import { normalizeFields, overwriteFields } from './fieldEdits.js';
import { createManifest } from './manifest.js';
import { OK, createConflict } from './results.js';
import { isAfter } from './timestamps.js';

// Drafts are excluded: an unfinished draft must not block a load that has left.
function isDispatchNumberInUse(state, fruitDispatchNumber) {
  return Array.from(state.batches.values()).some(
    batch =>
      batch.fruitDispatchNumber === fruitDispatchNumber &&
      (batch.status === 'submitted' || batch.status === 'rejected'),
  );
}

function isBinUnavailable(bin, confirmedAt) {
  return (
    !bin || bin.status === 'dispatched' || isAfter(bin.returnedAt, confirmedAt)
  );
}

function dispatchBins(state, batch, command) {
  const { binIds } = command.values;
  const omittedBinIds = batch.binIds.filter(binId => !binIds.includes(binId));
  for (const binId of omittedBinIds) {
    detachBin(state, state.bins.get(binId), command.updatedAt);
  }
  for (const binId of binIds) {
    const bin = state.bins.get(binId);
    attachBin(state, bin, batch, command);
    writeBin(state, bin, { status: 'dispatched' });
  }
  writeBatch(state, batch, { binIds: [...binIds], omittedBinIds });
}

function recordSubmission(state, batch, details, { updatedAt, user }) {
  writeBatch(state, batch, {
    ...overwriteFields(batch, details, updatedAt),
    status: 'submitted',
    confirmedBy: user.id,
    confirmedByName: user.displayName,
    confirmedAt: updatedAt,
    submissionCount: batch.submissionCount + 1,
  });
  appendEvent(state, batch, {
    type: 'submitted',
    occurredAt: updatedAt,
    actorName: user.displayName,
  });
  appendEvent(state, batch, { type: 'received', occurredAt: state.now });
  state.changes.submissions.push(createManifest(state, batch, details));
}

/** Submits a draft with exactly the confirmed bins and details, or refuses. */
export function submitBatch(state, command) {
  const { entityId, values, updatedAt } = command;
  const { binIds, ...details } = normalizeFields(values);
  const batch = state.batches.get(entityId);
  if (!batch) {
    return createConflict('batch_not_found');
  }
  if (isAfter(batch.lastRejectedAt, updatedAt)) {
    return createConflict('superseded');
  }
  if (batch.status !== 'draft') {
    return createConflict('batch_not_draft');
  }
  // Restored before the remaining checks: a refused submit is corrected on its draft.
  if (batch.deleted) {
    writeBatch(state, batch, { deleted: false, updatedAt });
  }
  if (isDispatchNumberInUse(state, details.fruitDispatchNumber)) {
    return createConflict('duplicate_dispatch_number');
  }
  const unavailableBinIds = binIds.filter(binId =>
    isBinUnavailable(findActiveBin(state, binId), updatedAt),
  );
  if (unavailableBinIds.length > 0) {
    return createConflict('bins_unavailable', { binIds: unavailableBinIds });
  }
  dispatchBins(state, batch, command);
  recordSubmission(state, batch, details, command);
  return OK;
}

/** Returns the IDs of a batch's listed bins that have not been returned or retired. */
export function getAttachedBinIds(state, batch) {
  return batch.binIds.filter(
    binId => state.bins.get(binId)?.batchId === batch.id,
  );
}

/** Turns a rejected batch back into a draft with its bins. */
export function reopenBatch(state, { entityId, updatedAt, user }) {
  const batch = state.batches.get(entityId);
  if (!batch) {
    return createConflict('batch_not_found');
  }
  if (batch.status === 'draft') {
    return OK;
  }
  if (isAfter(batch.lastRejectedAt, updatedAt)) {
    return createConflict('superseded');
  }
  if (batch.status !== 'rejected') {
    return createConflict('batch_not_rejected');
  }
  const binIds = getAttachedBinIds(state, batch);
  for (const binId of binIds) {
    writeBin(state, state.bins.get(binId), { status: 'inBatch', updatedAt });
  }
  writeBatch(state, batch, {
    status: 'draft',
    binIds,
    rejectReason: null,
    confirmedBy: null,
    confirmedByName: null,
    confirmedAt: null,
  });
  appendEvent(state, batch, {
    type: 'reopened',
    occurredAt: updatedAt,
    actorName: user.displayName,
  });
  return OK;
}
