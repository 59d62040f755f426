// The expected effect of each batch action. A rule returns its conflict reason, if any.
import {
  editFields,
  findBin,
  getBinStatus,
  listBatchBins,
  scanBin,
} from './modelRecords';

const listBatchFields = farm =>
  [...farm.batches.values()].map(({ fields }) => fields);

const createBatch = ({ farm, entityId, values }) => {
  if (farm.batches.has(entityId)) {
    return;
  }
  const usedNumbers = listBatchFields(farm).map(batch => batch.localNumber);
  const localNumber = usedNumbers.includes(values.localNumber)
    ? Math.max(...usedNumbers) + 1
    : values.localNumber;
  farm.batches.set(entityId, {
    fields: { id: entityId, localNumber, status: 'draft', deleted: false },
    confirmedBinIds: [],
    omittedBinIds: new Set(),
    submitCount: 0,
    editTimesMs: {},
    deletionTimeMs: 0,
    rejectionTimeMs: 0,
  });
};

const editBatch = (batch, { values, timeMs }) => {
  if (batch.fields.status !== 'draft') {
    return 'batch_not_draft';
  }
  editFields(batch, values, timeMs);
  if (timeMs >= batch.deletionTimeMs) {
    batch.fields.deleted = false;
  }
};

const deleteBatch = (batch, { farm, entityId, timeMs }) => {
  if (batch.fields.status !== 'draft') {
    return 'batch_not_draft';
  }
  if (listBatchBins(farm, entityId).length > 0) {
    return 'batch_not_empty';
  }
  if (timeMs >= Math.max(...Object.values(batch.editTimesMs))) {
    batch.fields.deleted = true;
    batch.deletionTimeMs = Math.max(batch.deletionTimeMs, timeMs);
  }
};

const findSubmitConflict = ({ farm, values, timeMs }) => {
  const isNumberInUse = listBatchFields(farm).some(
    ({ status, fruitDispatchNumber }) =>
      ['submitted', 'rejected'].includes(status) &&
      fruitDispatchNumber === values.fruitDispatchNumber,
  );
  if (isNumberInUse) {
    return 'duplicate_dispatch_number';
  }
  const isAvailable = bin =>
    bin &&
    getBinStatus(farm, bin) !== 'dispatched' &&
    bin.returnTimeMs <= timeMs;
  if (!values.binIds.every(binId => isAvailable(findBin(farm, binId)))) {
    return 'bins_unavailable';
  }
};

const dispatchBatch = (batch, { farm, account, entityId, values, timeMs }) => {
  const { binIds, ...details } = values;
  const omittedBins = listBatchBins(farm, entityId).filter(
    ({ fields }) => !binIds.includes(fields.id),
  );
  omittedBins.forEach(({ fields }) => (fields.batchId = null));
  binIds.forEach(binId => scanBin(findBin(farm, binId), entityId, timeMs));
  editFields(batch, details, timeMs);
  Object.assign(batch.fields, details, {
    status: 'submitted',
    confirmedByName: account.displayName,
  });
  batch.confirmedBinIds = binIds;
  batch.omittedBinIds = new Set(omittedBins.map(({ fields }) => fields.id));
  batch.submitCount += 1;
};

const submitBatch = (batch, context) => {
  if (batch.rejectionTimeMs > context.timeMs) {
    return 'superseded';
  }
  if (batch.fields.status !== 'draft') {
    return 'batch_not_draft';
  }
  batch.fields.deleted = false;
  return findSubmitConflict(context) ?? dispatchBatch(batch, context);
};

const reopenBatch = ({ fields, rejectionTimeMs }, { timeMs }) => {
  if (fields.status !== 'draft' && rejectionTimeMs > timeMs) {
    return 'superseded';
  }
  if (['submitted', 'accepted'].includes(fields.status)) {
    return 'batch_not_rejected';
  }
  Object.assign(fields, {
    status: 'draft',
    rejectReason: null,
    confirmedByName: null,
  });
};

const requireBatch = applyRule => context => {
  const batch = context.farm.batches.get(context.entityId);
  return batch ? applyRule(batch, context) : 'batch_not_found';
};

export const BATCH_RULES = {
  createBatch,
  editBatch: requireBatch(editBatch),
  deleteBatch: requireBatch(deleteBatch),
  submitBatch: requireBatch(submitBatch),
  reopenBatch: requireBatch(reopenBatch),
};
