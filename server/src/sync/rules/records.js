/** Converts a stored bin to the API's `Bin`, without conflict metadata. */
export function toBinRecord(bin) {
  return {
    id: bin.id,
    code: bin.code,
    tagA: bin.tagA,
    tagB: bin.tagB,
    createdAt: bin.createdAt,
    updatedAt: bin.updatedAt,
    // Values that repeat between bins are adjacent, which gzip encodes as one match.
    addedToBatchAt: bin.addedToBatchAt,
    batchId: bin.batchId,
    status: bin.status,
    notes: bin.notes,
    binTypeId: bin.binTypeId,
    farmId: bin.farmId,
    createdBy: bin.createdBy,
    createdByName: bin.createdByName,
    deleted: bin.deleted,
  };
}

/** Converts a stored batch to the API's `Batch`, without conflict metadata. */
export function toBatchRecord(batch) {
  return {
    id: batch.id,
    farmId: batch.farmId,
    localNumber: batch.localNumber,
    fruitDispatchNumber: batch.fruitDispatchNumber,
    haulierName: batch.haulierName,
    vehicleReg: batch.vehicleReg,
    driverName: batch.driverName,
    notes: batch.notes,
    status: batch.status,
    rejectReason: batch.rejectReason,
    binIds: batch.binIds,
    omittedBinIds: batch.omittedBinIds,
    confirmedBy: batch.confirmedBy,
    confirmedByName: batch.confirmedByName,
    confirmedAt: batch.confirmedAt,
    events: batch.events,
    createdAt: batch.createdAt,
    updatedAt: batch.updatedAt,
    deleted: batch.deleted,
  };
}

/** Returns the API record of an operation's bin or batch, or null. */
export function findRecord(state, { entity, entityId }) {
  if (entity === 'bin') {
    const bin = state.bins.get(entityId);
    return bin ? toBinRecord(bin) : null;
  }
  const batch = state.batches.get(entityId);
  return batch ? toBatchRecord(batch) : null;
}
