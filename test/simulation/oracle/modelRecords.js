/** Returns a bin of the model, unless it is missing or deleted. */
export const findBin = (farm, binId) => {
  const bin = farm.bins.get(binId);
  return bin?.fields.deleted ? undefined : bin;
};

/** Lists the bins whose current batch is `batchId`. */
export const listBatchBins = (farm, batchId) =>
  [...farm.bins.values()].filter(({ fields }) => fields.batchId === batchId);

/** Derives a bin's status from its batch. */
export const getBinStatus = (farm, { fields: { batchId } }) => {
  if (!batchId) {
    return 'registered';
  }
  const { status } = farm.batches.get(batchId).fields;
  return status === 'draft' ? 'inBatch' : 'dispatched';
};

/** Lists a draft's current bin ids, or those confirmed for any other batch. */
export const getBatchBinIds = (farm, { fields, confirmedBinIds }) =>
  fields.status === 'draft'
    ? listBatchBins(farm, fields.id).map(bin => bin.fields.id)
    : confirmedBinIds;

/** Sets each of `values` unless its field was edited after `timeMs`. */
export const editFields = (record, values, timeMs) => {
  for (const [field, value] of Object.entries(values)) {
    if (timeMs >= (record.editTimesMs[field] ?? 0)) {
      record.fields[field] = value;
      record.editTimesMs[field] = timeMs;
    }
  }
};

/** Puts a bin into a batch, keeping the time of its latest scan into that batch. */
export const scanBin = (bin, batchId, timeMs) => {
  const isRepeated = bin.fields.batchId === batchId;
  bin.scanTimeMs = isRepeated ? Math.max(bin.scanTimeMs, timeMs) : timeMs;
  bin.fields.batchId = batchId;
};
