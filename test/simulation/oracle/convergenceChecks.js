import assert from 'node:assert/strict';
import { checkRecord } from './responseChecks';

const BATCH_STATUSES = ['draft', 'submitted', 'accepted', 'rejected'];

const listVisibleRecords = async device => {
  const records = await device.listBins();
  for (const { id } of await device.listBatches(...BATCH_STATUSES)) {
    const { bins, ...batch } = await device.getBatch(id);
    const serverBins = bins.filter(bin => !bin.isRegistrationRefused);
    records.push({ ...batch, binIds: serverBins.map(bin => bin.id) });
  }
  return records;
};

/**
 * Asserts that a device has sent everything and shows every record of its farm
 * as the server has it. Any other record that it shows must have a refusal.
 */
export const checkConvergence = async (model, device) => {
  const farm = model.get(device.account.farmId);
  const changes = device.changeLog.getChanges();
  const unsentChanges = changes.filter(({ reason }) => !reason);
  assert.deepEqual({ unsentChanges }, { unsentChanges: [] });

  const records = await listVisibleRecords(device);
  const expectedIds = [...farm.bins.values(), ...farm.batches.values()]
    .filter(({ fields }) => !fields.deleted)
    .map(({ fields }) => fields.id);
  for (const expectedId of expectedIds) {
    const record = records.find(({ id }) => id === expectedId);
    assert(record, `The device lacks record ${expectedId}`);
    checkRecord(farm, record);
  }
  for (const { action, entityId } of changes) {
    const isVisible = records.some(({ id }) => id === entityId);
    assert(
      isVisible || action !== 'submitBatch',
      `Batch ${entityId} has a refused submit and is hidden`,
    );
  }
  const extraRecords = records.filter(
    ({ id, refusedBins = [] }) =>
      !expectedIds.includes(id) &&
      refusedBins.length === 0 &&
      !changes.some(({ entityId }) => entityId === id),
  );
  assert.deepEqual({ extraRecords }, { extraRecords: [] });
};
