import { detachBin } from './binLifecycle.js';
import { appendEvent, writeBatch, writeBin } from './farmState.js';
import { OK, createConflict, createPayloadError } from './results.js';
import { getAttachedBinIds } from './submissionRules.js';

/**
 * @typedef {object} Decision
 * @property {string} batchId
 * @property {{id: string, displayName: string}} actor The staff member.
 * @property {number} [submissionNumber] The submission that the actor saw. If
 *   the batch has been submitted again since, the result is `superseded`.
 */

function decideBatch(state, decision, status, rejectReason) {
  const { batchId, actor, submissionNumber } = decision;
  const batch = state.batches.get(batchId);
  if (batch?.status !== 'submitted') {
    return createConflict(batch ? 'batch_not_submitted' : 'batch_not_found');
  }
  if ((submissionNumber ?? batch.submissionCount) !== batch.submissionCount) {
    return createConflict('superseded');
  }
  writeBatch(state, batch, {
    status,
    rejectReason,
    lastRejectedAt: status === 'rejected' ? state.now : batch.lastRejectedAt,
  });
  appendEvent(state, batch, {
    type: status,
    occurredAt: state.now,
    actorName: actor.displayName,
    reason: rejectReason,
  });
  state.changes.decisions.push({
    farmId: state.farmId,
    batchId,
    submissionNumber: batch.submissionCount,
    status,
    rejectReason,
    decidedAt: state.now,
    decidedByName: actor.displayName,
  });
  return OK;
}

/**
 * Accepts a submitted batch. Its bins stay dispatched until `returnBins`.
 * @param {import('./farmState.js').FarmState} state
 * @param {Decision} decision
 */
export function acceptBatch(state, decision) {
  return decideBatch(state, decision, 'accepted', null);
}

/**
 * Rejects a submitted batch with a reason that the farm sees.
 * @param {import('./farmState.js').FarmState} state
 * @param {Decision & {reason: string}} decision
 */
export function rejectBatch(state, decision) {
  const reason = decision.reason?.trim();
  return reason
    ? decideBatch(state, decision, 'rejected', reason)
    : createPayloadError('reason must not be blank');
}

/**
 * Makes an accepted batch's bins registered again: those in `binIds`, or by
 * default all that are still out. An `ok` result lists them in `binIds`.
 */
export function returnBins(state, { batchId, binIds, actor }) {
  const batch = state.batches.get(batchId);
  if (batch?.status !== 'accepted') {
    return createConflict(batch ? 'batch_not_accepted' : 'batch_not_found');
  }
  const attachedBinIds = getAttachedBinIds(state, batch);
  const requestedBinIds = Array.from(new Set(binIds ?? attachedBinIds));
  const unavailableBinIds = requestedBinIds.filter(
    binId => !attachedBinIds.includes(binId),
  );
  if (requestedBinIds.length === 0 || unavailableBinIds.length > 0) {
    return createConflict('bins_unavailable', { binIds: unavailableBinIds });
  }
  for (const binId of requestedBinIds) {
    const bin = state.bins.get(binId);
    detachBin(state, bin, state.now);
    // The return supersedes every earlier scan, so removal times are obsolete.
    writeBin(state, bin, { returnedAt: state.now, removedAtByBatchId: {} });
  }
  appendEvent(state, batch, {
    type: 'binsReturned',
    occurredAt: state.now,
    actorName: actor.displayName,
  });
  return { ...OK, binIds: requestedBinIds };
}
