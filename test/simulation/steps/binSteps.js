import * as binService from '../../../src/services/binService';
import * as loadingService from '../../../src/services/loadingService';
import { selectItem } from './selectItem';

/** Registers a bin, from the batch builder if `step.isVariant`. */
export const registerBin = async ({ backend, tagIds }, device, step) => {
  const values = {
    binTypeId: selectItem(backend.binTypes, step.valueIndex).id,
    tagA: selectItem(tagIds, step.binIndex),
    tagB: selectItem(tagIds, step.valueIndex),
    notes: '',
  };
  const draft = selectItem(await device.listBatches('draft'), step.batchIndex);
  const batchId = step.isVariant ? draft?.id : undefined;
  const { binId } = await binService.registerBin(device.runtime, {
    ...values,
    batchId,
  });
  device.changeLog.addChange('registerBin', binId, values);
  if (batchId) {
    device.changeLog.addChange('addBin', binId, { batchId });
  }
};

/** Changes a bin's notes, or its type if `step.isVariant`. */
export const editBin = async ({ backend }, device, step) => {
  const bins = await device.listBins({ status: 'registered' });
  const bin = selectItem(bins, step.binIndex);
  const [field, value] = step.isVariant
    ? ['binTypeId', selectItem(backend.binTypes, step.valueIndex).id]
    : ['notes', selectItem(['', 'Cracked', 'New lid'], step.valueIndex)];
  if (bin && bin[field] !== value) {
    await binService.editBin(device.runtime, { binId: bin.id, [field]: value });
    device.changeLog.addChange('editBin', bin.id, { [field]: value });
  }
};

/** Deletes a Registered bin or a refused registration. */
export const deleteBin = async (world, device, step) => {
  const bins = (await device.listBins()).filter(
    bin => bin.status === 'registered' || bin.isRegistrationRefused,
  );
  const bin = selectItem(bins, step.binIndex);
  if (bin) {
    await binService.deleteBin(device.runtime, { binId: bin.id });
    device.changeLog.recordDeletion('deleteBin', bin.id);
  }
};

/** Scans either tag of a bin into a draft, agreeing to move it from any other. */
export const scanBin = async (world, device, step) => {
  const drafts = await device.listBatches('draft');
  const batchId = selectItem(drafts, step.batchIndex)?.id;
  const scannedBin = selectItem(await device.listBins(), step.binIndex);
  if (!batchId || !scannedBin) {
    return;
  }
  const { outcome, bin } = await loadingService.addBinToBatch(device.runtime, {
    batchId,
    tagId: step.isVariant ? scannedBin.tagB : scannedBin.tagA,
    movableBatchIds: drafts.map(({ id }) => id),
  });
  if (outcome === 'added') {
    device.changeLog.addChange('addBin', bin.id, { batchId });
    return { batchId, bin };
  }
};

/** Scans a bin and taps Undo, which puts a moved bin back into its draft. */
export const undoScan = async (world, device, step) => {
  const { batchId, bin } = (await scanBin(world, device, step)) ?? {};
  if (!bin) {
    return;
  }
  const sourceBatch = await device.getBatch(bin.batchId);
  await loadingService.removeBinFromBatch(device.runtime, {
    batchId,
    binId: bin.id,
    sourceBatchId: sourceBatch?.id,
  });
  if (sourceBatch) {
    device.changeLog.addChange('addBin', bin.id, { batchId: sourceBatch.id });
  } else {
    device.changeLog.recordRemoval(bin.id, batchId);
  }
};

/** Takes a bin out of its draft. */
export const removeBin = async (world, device, step) => {
  const bins = await device.listBins({ status: 'inBatch' });
  const bin = selectItem(bins, step.binIndex);
  if (bin) {
    const { id: binId, batchId } = bin;
    await loadingService.removeBinFromBatch(device.runtime, { batchId, binId });
    device.changeLog.recordRemoval(binId, batchId);
  }
};
