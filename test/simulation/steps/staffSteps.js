// What the processor's staff do to the farm or the account of a step's device.
import assert from 'node:assert/strict';
import { listBatchBins } from '../oracle/modelRecords';
import { selectItem } from './selectItem';

const ACTOR = { id: 'staff', displayName: 'Priya Nair' };
const ROLES = ['grower', 'logistics', 'harvester'];

const getFarm = ({ model }, { account }) => model.get(account.farmId);

const selectBatch = (farm, status, { batchIndex }) =>
  selectItem(
    [...farm.batches.values()].filter(({ fields }) => fields.status === status),
    batchIndex,
  );

/** Resolves to the time of the commit. */
const applyStaffRule = async (world, device, ruleName, command) => {
  const { farmId } = device.account;
  const { status } = await world.backend.applyStaffRule(farmId, ruleName, {
    ...command,
    actor: ACTOR,
  });
  assert.deepEqual([ruleName, status], [ruleName, 'ok']);
  const commitTime = await world.backend.getLastCommitTime(farmId);
  getFarm(world, device).lastCommitTime = commitTime;
  world.statistics.increment(`staff ${ruleName}`);
  return Date.parse(commitTime);
};

/** Accepts a submitted batch. */
export const acceptBatch = async (world, device, step) => {
  const batch = selectBatch(getFarm(world, device), 'submitted', step);
  if (batch) {
    const batchId = batch.fields.id;
    await applyStaffRule(world, device, 'acceptBatch', { batchId });
    batch.fields.status = 'accepted';
  }
};

/** Rejects a submitted batch. */
export const rejectBatch = async (world, device, step) => {
  const batch = selectBatch(getFarm(world, device), 'submitted', step);
  if (batch) {
    const reason = 'Mould';
    batch.rejectionTimeMs = await applyStaffRule(world, device, 'rejectBatch', {
      batchId: batch.fields.id,
      reason,
    });
    Object.assign(batch.fields, { status: 'rejected', rejectReason: reason });
  }
};

/** Returns all bins of an accepted batch, or one if `step.isVariant`. */
export const returnBins = async (world, device, step) => {
  const farm = getFarm(world, device);
  const batchId = selectBatch(farm, 'accepted', step)?.fields.id;
  const batchBins = listBatchBins(farm, batchId);
  if (batchBins.length === 0) {
    return;
  }
  const bins = step.isVariant
    ? [selectItem(batchBins, step.binIndex)]
    : batchBins;
  const returnTimeMs = await applyStaffRule(world, device, 'returnBins', {
    batchId,
    binIds: step.isVariant ? bins.map(({ fields }) => fields.id) : undefined,
  });
  for (const bin of bins) {
    bin.fields.batchId = null;
    bin.returnTimeMs = returnTimeMs;
  }
};

/** Retires a bin in any status, which frees its tags. */
export const retireBin = async (world, device, step) => {
  const { bins } = getFarm(world, device);
  const bin = selectItem([...bins.values()], step.binIndex);
  if (bin && !bin.fields.deleted) {
    await applyStaffRule(world, device, 'retireBin', { binId: bin.fields.id });
    Object.assign(bin.fields, { batchId: null, deleted: true });
  }
};

/** Ends the tokens of the device's account. */
export const expireTokens = ({ backend }, { account }) =>
  backend.saveAccount(account);

/** Gives the device's account a role, which also ends its tokens. */
export const changeRole = ({ backend }, { account }, step) => {
  account.role = selectItem(ROLES, step.valueIndex);
  return backend.saveAccount(account);
};
