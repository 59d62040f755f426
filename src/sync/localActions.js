// What each action does to the local record while its operation is queued
// (`apply`), and whether a server copy already has that effect (`isSatisfied`).
// The server alone decides conflicts.
import { isSameSubmission } from '../domain/submission';

const hasValues = (record, values) =>
  Object.entries(values).every(([field, value]) => record[field] === value);

const createEvent = (type, { updatedAt, user }) => ({
  type,
  occurredAt: updatedAt,
  actorName: user.displayName,
  reason: null,
});

const createBin = ({ entityId, values, updatedAt, user }) => ({
  ...values,
  id: entityId,
  code: null,
  status: 'registered',
  batchId: null,
  addedToBatchAt: null,
  createdByName: user.displayName,
  createdAt: updatedAt,
  deleted: false,
});

const createBatch = change => ({
  id: change.entityId,
  localNumber: change.values.localNumber,
  status: 'draft',
  fruitDispatchNumber: '',
  haulierName: '',
  vehicleReg: '',
  driverName: '',
  notes: '',
  rejectReason: null,
  binIds: [],
  omittedBinIds: [],
  confirmedByName: null,
  confirmedAt: null,
  events: [createEvent('created', change)],
  createdAt: change.updatedAt,
  updatedAt: change.updatedAt,
  deleted: false,
});

const updateDraft = (batch, fields) =>
  batch.status === 'draft' ? { ...batch, deleted: false, ...fields } : batch;

// A submit queued on this device closes the batch for later operations only.
const isClosedAt = (batch, timestamp) =>
  Boolean(batch) &&
  batch.status !== 'draft' &&
  (batch.submitState !== 'queued' || batch.confirmedAt < timestamp);

export const LOCAL_ACTIONS = {
  registerBin: {
    apply: (bin, change) => bin ?? createBin(change),
    isSatisfied: () => true,
  },
  editBin: {
    apply: (bin, { values }) => ({ ...bin, ...values }),
    isSatisfied: hasValues,
  },
  addBin: {
    // Retry can queue an add to a closed batch, which must not dispatch the bin.
    // A bin without a code stays in its batch until the user resolves it.
    apply: (bin, { values: { batchId }, updatedAt, batchesById }) =>
      bin.code && isClosedAt(batchesById.get(batchId), updatedAt)
        ? bin
        : { ...bin, status: 'inBatch', batchId, addedToBatchAt: updatedAt },
    isSatisfied: hasValues,
  },
  removeBin: {
    apply: (bin, { values }) =>
      bin.batchId === values.previousBatchId
        ? { ...bin, status: 'registered', batchId: null, addedToBatchAt: null }
        : bin,
    isSatisfied: (bin, values) => bin.batchId !== values.previousBatchId,
  },
  deleteBin: {
    apply: bin => (bin.batchId ? bin : { ...bin, deleted: true }),
    isSatisfied: bin => bin.deleted,
  },
  createBatch: {
    apply: (batch, change) => batch ?? createBatch(change),
    isSatisfied: () => true,
  },
  editBatch: {
    apply: (batch, { values, updatedAt }) =>
      updateDraft(batch, { ...values, updatedAt }),
    isSatisfied: hasValues,
  },
  deleteBatch: {
    apply: batch => updateDraft(batch, { deleted: true }),
    isSatisfied: batch => batch.deleted,
  },
  submitBatch: {
    apply: (batch, change) =>
      updateDraft(batch, {
        ...change.values,
        status: 'submitted',
        omittedBinIds: [],
        confirmedByName: change.user.displayName,
        confirmedAt: change.updatedAt,
        events: [...batch.events, createEvent('submitted', change)],
      }),
    isSatisfied: (batch, values) =>
      ['submitted', 'accepted'].includes(batch.status) &&
      isSameSubmission(batch, values),
  },
  reopenBatch: {
    apply: (batch, change) =>
      batch.status === 'rejected'
        ? {
            ...batch,
            status: 'draft',
            rejectReason: null,
            confirmedByName: null,
            confirmedAt: null,
            updatedAt: change.updatedAt,
            events: [...batch.events, createEvent('reopened', change)],
          }
        : batch,
    isSatisfied: hasValues,
  },
};
