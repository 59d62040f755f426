import assert from 'node:assert/strict';
import * as batchService from '../../../src/services/batchService';
import { advanceNetwork } from '../network';
import { scanBin } from './binSteps';
import { selectItem } from './selectItem';

// Few values, so that devices collide on dispatch numbers and undo each other's edits.
const VALUES_BY_FIELD = {
  fruitDispatchNumber: ['FD-001', 'FD-002', 'FD-003', 'FD-004', 'FD-005'],
  haulierName: ['Marches Haulage', 'Teme Freight'],
  vehicleReg: ['VX24 KLM', 'WR21 ABC'],
  driverName: ['', 'Owen Hale'],
  notes: ['', 'Gate 2', 'Wet fruit'],
};
const FIELDS = Object.keys(VALUES_BY_FIELD);

const selectBatch = async (device, status, { batchIndex }) => {
  const batch = selectItem(await device.listBatches(status), batchIndex);
  return batch && device.getBatch(batch.id);
};

const editFields = async (device, draft, fields, { valueIndex }) => {
  const entries = fields
    .map(field => [field, selectItem(VALUES_BY_FIELD[field], valueIndex)])
    .filter(([field, value]) => draft[field] !== value);
  if (entries.length > 0) {
    const values = Object.fromEntries(entries);
    const batchId = draft.id;
    await batchService.editBatch(device.runtime, { batchId, ...values });
    device.changeLog.addChange('editBatch', batchId, values);
  }
};

/** Creates an empty draft. */
export const createBatch = async (world, device) => {
  const { batchId } = await batchService.createBatch(device.runtime);
  const { localNumber } = await device.getBatch(batchId);
  device.changeLog.addChange('createBatch', batchId, { localNumber });
};

/** Changes one field of a draft. */
export const editBatch = async (world, device, step) => {
  const draft = await selectBatch(device, 'draft', step);
  if (draft) {
    await editFields(device, draft, [selectItem(FIELDS, step.binIndex)], step);
  }
};

/** Deletes a draft, which releases the bins that it shows. */
export const deleteBatch = async (world, device, step) => {
  const draft = await selectBatch(device, 'draft', step);
  if (draft) {
    await batchService.deleteBatch(device.runtime, { batchId: draft.id });
    draft.bins.forEach(({ id }) =>
      device.changeLog.recordRemoval(id, draft.id),
    );
    device.changeLog.recordDeletion('deleteBatch', draft.id);
  }
};

/** Reviews a draft, lets a running cycle make `hopCount` hops, and confirms. */
const confirmBatch = async (world, device, batchId, hopCount) => {
  const batch = await device.getBatch(batchId);
  const reviewedSubmission = {
    ...Object.fromEntries(FIELDS.map(field => [field, batch[field]])),
    binIds: batch.bins.map(({ id }) => id),
  };
  await advanceNetwork(world, device, hopCount);
  await batchService.submitBatch(device.runtime, {
    batchId,
    reviewedSubmission,
  });
  device.changeLog.recordSubmit(batchId, reviewedSubmission);

  const { bins } = await device.getBatch(batchId);
  bins.forEach(({ status }) => assert.equal(status, 'dispatched'));
};

/** Scans a bin into a draft, fills in its details and confirms it. */
export const submitBatch = async (world, device, step) => {
  await scanBin(world, device, step);
  const draft = await selectBatch(device, 'draft', step);
  if (draft) {
    await editFields(device, draft, FIELDS, step);
    await confirmBatch(world, device, draft.id, step.hopCount);
  }
};

/** Reopens a rejected batch, and confirms it again if `step.isVariant`. */
export const reopenBatch = async (world, device, step) => {
  const batch = await selectBatch(device, 'rejected', step);
  if (!batch) {
    return;
  }
  await batchService.reopenBatch(device.runtime, { batchId: batch.id });
  device.changeLog.addChange('reopenBatch', batch.id, { status: 'draft' });
  if (step.isVariant) {
    await confirmBatch(world, device, batch.id, step.hopCount);
  }
};
