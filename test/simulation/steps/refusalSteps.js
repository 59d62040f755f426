import assert from 'node:assert/strict';
import { replaceDuplicateBins } from '../../../src/services/duplicateBinService';
import {
  discardRefusedChanges,
  retryRefusedChanges,
} from '../../../src/services/queueService';
import { selectItem } from './selectItem';

const selectRefusedEntry = async (device, { valueIndex }) => {
  const entries = await device.listQueueEntries();
  return selectItem(
    entries.filter(({ record }) => record.syncState === 'conflict'),
    valueIndex,
  );
};

/** Taps Retry on a refused record. */
export const retryChanges = async (world, device, step) => {
  const entry = await selectRefusedEntry(device, step);
  if (!entry) {
    return;
  }
  await retryRefusedChanges(device.runtime, { entityId: entry.id });
  device.changeLog.recordRetry(entry.id);

  // Until the server responds, a bin that could be loaded must stay loadable.
  const { code, status, deleted } = entry.record;
  if (code && !deleted && status !== 'dispatched') {
    const bin = await device.getBin(entry.id);
    assert(bin || status === 'registered', 'Retry hid a bin of a draft');
    assert.notEqual(bin?.status, 'dispatched', 'Retry dispatched a bin');
  }
};

/** Taps Discard on a refused record. */
export const discardChanges = async (world, device, step) => {
  const entry = await selectRefusedEntry(device, step);
  if (entry) {
    await discardRefusedChanges(device.runtime, { entityId: entry.id });
    device.changeLog.recordDiscard(entry.id);
  }
};

/** Uses the existing bin instead of one duplicate, or of all if `step.isVariant`. */
export const replaceDuplicates = async ({ statistics }, device, step) => {
  const entries = await device.listQueueEntries();
  const bins = await Promise.all(entries.map(({ id }) => device.getBin(id)));
  const duplicates = bins
    .filter(bin => bin?.replacement?.isUsable)
    .slice(0, step.isVariant ? Infinity : 1);
  const drafts = await device.listBatches('draft');
  await replaceDuplicateBins(device.runtime, {
    binIds: duplicates.map(({ id }) => id),
  });
  for (const { id, batchId, replacement } of duplicates) {
    statistics.increment('duplicate replaced');
    if (drafts.some(draft => draft.id === batchId)) {
      device.changeLog.addChange('addBin', replacement.bin.id, { batchId });
    }
    device.changeLog.recordDiscard(id);
  }
};
