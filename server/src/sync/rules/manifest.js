function createManifestLine(state, bin) {
  const binType = state.binTypes.get(bin.binTypeId);
  return {
    binId: bin.id,
    code: bin.code,
    tagA: bin.tagA,
    tagB: bin.tagB,
    binTypeName: binType.name,
    capacityKg: binType.capacityKg,
    loadedAt: bin.addedToBatchAt,
    loadedByName: bin.addedToBatchByName,
  };
}

/** Copies a just-submitted batch and its bins, so later changes cannot alter the record. */
export function createManifest(state, batch, details) {
  const bins = batch.binIds.map(binId =>
    createManifestLine(state, state.bins.get(binId)),
  );
  return {
    ...details,
    farmId: state.farmId,
    batchId: batch.id,
    submissionNumber: batch.submissionCount,
    localNumber: batch.localNumber,
    confirmedBy: batch.confirmedBy,
    confirmedByName: batch.confirmedByName,
    confirmedAt: batch.confirmedAt,
    receivedAt: state.now,
    binCount: bins.length,
    estimatedWeightKg: bins.reduce((sum, bin) => sum + bin.capacityKg, 0),
    bins,
  };
}
