import { appendEvent, writeBatch } from './farmState.js';
import { mergeFields, normalizeFields } from './fieldEdits.js';
import { OK, createConflict } from './results.js';
import { getLatest, isAfter } from './timestamps.js';

function allocateLocalNumber(state, requestedNumber) {
  const usedNumbers = Array.from(
    state.batches.values(),
    batch => batch.localNumber,
  );
  return usedNumbers.includes(requestedNumber)
    ? Math.max(...usedNumbers) + 1
    : requestedNumber;
}

/** Creates an empty draft. */
export function createBatch(state, { entityId, values, updatedAt, user }) {
  if (state.batches.has(entityId)) {
    return OK;
  }
  const batch = {
    id: entityId,
    farmId: state.farmId,
    localNumber: allocateLocalNumber(state, values.localNumber),
    fruitDispatchNumber: '',
    haulierName: '',
    vehicleReg: '',
    driverName: '',
    notes: '',
    status: 'draft',
    rejectReason: null,
    binIds: [],
    omittedBinIds: [],
    confirmedBy: null,
    confirmedByName: null,
    confirmedAt: null,
    events: [],
    createdAt: updatedAt,
    updatedAt,
    deleted: false,
    fieldUpdatedAt: {},
    lastDeletedAt: null,
    lastRejectedAt: null,
    submissionCount: 0,
  };
  writeBatch(state, batch);
  appendEvent(state, batch, {
    type: 'created',
    occurredAt: updatedAt,
    actorName: user.displayName,
  });
  return OK;
}

/** Changes a draft's details, and restores it unless it was deleted later. */
export function editBatch(state, { entityId, values, updatedAt }) {
  const batch = state.batches.get(entityId);
  if (batch?.status !== 'draft') {
    return createConflict(batch ? 'batch_not_draft' : 'batch_not_found');
  }
  writeBatch(state, batch, {
    ...mergeFields(batch, normalizeFields(values), updatedAt),
    deleted: batch.deleted && isAfter(batch.lastDeletedAt, updatedAt),
  });
  return OK;
}

/** Deletes an empty draft, unless it was edited later. */
export function deleteBatch(state, { entityId, updatedAt }) {
  const batch = state.batches.get(entityId);
  if (batch?.status !== 'draft') {
    return createConflict(batch ? 'batch_not_draft' : 'batch_not_found');
  }
  if (batch.binIds.length > 0) {
    return createConflict('batch_not_empty');
  }
  const hasLaterEdit = Object.values(batch.fieldUpdatedAt).some(editedAt =>
    isAfter(editedAt, updatedAt),
  );
  if (!hasLaterEdit) {
    const lastDeletedAt = getLatest(batch.lastDeletedAt, updatedAt);
    writeBatch(state, batch, { deleted: true, lastDeletedAt, updatedAt });
  }
  return OK;
}
