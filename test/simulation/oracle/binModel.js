// The expected effect of each bin action. A rule returns its conflict reason, if any.
import { editFields, findBin, getBinStatus, scanBin } from './modelRecords';

const isTagRegistered = (farms, tagId) =>
  [...farms.values()]
    .flatMap(farm => [...farm.bins.values()])
    .some(
      ({ fields }) =>
        !fields.deleted && [fields.tagA, fields.tagB].includes(tagId),
    );

const registerBin = ({ farms, farm, entityId, values }) => {
  if (farm.bins.has(entityId)) {
    return findBin(farm, entityId) ? undefined : 'bin_not_found';
  }
  if ([values.tagA, values.tagB].some(tagId => isTagRegistered(farms, tagId))) {
    return 'duplicate_tag';
  }
  farm.bins.set(entityId, {
    fields: { ...values, id: entityId, batchId: null, deleted: false },
    editTimesMs: {},
    removalTimesMs: {},
    scanTimeMs: 0,
    returnTimeMs: 0,
  });
};

const editBin = (bin, { farm, values, timeMs }) => {
  if (getBinStatus(farm, bin) === 'dispatched') {
    return 'bin_not_registered';
  }
  editFields(bin, values, timeMs);
};

const addBinToClosedBatch = (bin, batch, timeMs) => {
  if (!batch.confirmedBinIds.includes(bin.fields.id)) {
    batch.omittedBinIds.add(bin.fields.id);
    return 'batch_not_draft';
  }
  if (bin.fields.batchId !== batch.fields.id && timeMs >= bin.returnTimeMs) {
    return 'batch_not_draft';
  }
};

const addBin = (bin, { farm, values: { batchId }, timeMs }) => {
  const batch = farm.batches.get(batchId);
  if (!batch) {
    return 'batch_not_found';
  }
  if (batch.fields.status !== 'draft') {
    return addBinToClosedBatch(bin, batch, timeMs);
  }
  if (getBinStatus(farm, bin) === 'dispatched') {
    return 'bin_not_registered';
  }
  const latestTimeMs = Math.max(
    bin.fields.batchId ? bin.scanTimeMs : 0,
    bin.removalTimesMs[batchId] ?? 0,
    bin.returnTimeMs,
  );
  if (bin.fields.batchId !== batchId && latestTimeMs > timeMs) {
    return 'superseded';
  }
  scanBin(bin, batchId, timeMs);
  batch.fields.deleted = false;
  batch.omittedBinIds.delete(bin.fields.id);
};

const removeBin = (bin, { farm, values: { previousBatchId }, timeMs }) => {
  if (bin.fields.batchId === previousBatchId) {
    if (getBinStatus(farm, bin) === 'dispatched') {
      return 'batch_not_draft';
    }
    if (bin.scanTimeMs > timeMs) {
      return 'superseded';
    }
    bin.fields.batchId = null;
  }
  if (farm.batches.has(previousBatchId)) {
    bin.removalTimesMs[previousBatchId] = Math.max(
      bin.removalTimesMs[previousBatchId] ?? 0,
      timeMs,
    );
  }
};

const deleteBin = ({ farm, entityId }) => {
  const bin = farm.bins.get(entityId);
  if (!bin) {
    return 'bin_not_found';
  }
  if (bin.fields.batchId) {
    return 'bin_not_registered';
  }
  bin.fields.deleted = true;
};

const requireBin = applyRule => context => {
  const bin = findBin(context.farm, context.entityId);
  return bin ? applyRule(bin, context) : 'bin_not_found';
};

export const BIN_RULES = {
  registerBin,
  editBin: requireBin(editBin),
  addBin: requireBin(addBin),
  removeBin: requireBin(removeBin),
  deleteBin,
};
