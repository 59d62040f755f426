import { findBatchById } from '../database/batchRepository';
import { findBinByTagId } from '../database/binRepository';
import { listStoppedOperations } from '../database/operationRepository';
import { saveSettings } from '../database/settingsRepository';
import limits from '../domain/limits.json';
import { RuleError } from '../domain/RuleError';
import {
  assertMaxLengths,
  getChangedValues,
  normalizeText,
} from '../domain/textInput';
import {
  discardLocalRecords,
  discardOperations,
  enqueueOperations,
} from '../sync/operationQueue';
import { createId } from '../utils/createId';
import { addBinInTransaction } from './loadingService';
import { assertPermission, requireBin, runLocalWrite } from './localWrite';

const assertTagsAvailable = async (connection, tagA, tagB) => {
  if (tagA === tagB) {
    throw new RuleError(
      'tags_equal',
      `tagA and tagB must differ, both are ${tagA}`,
    );
  }
  for (const tagId of [tagA, tagB]) {
    const existingBin = await findBinByTagId(connection, tagId);
    if (existingBin) {
      throw new RuleError(
        'duplicate_tag',
        `Tag ${tagId} belongs to bin ${existingBin.id}`,
      );
    }
  }
};

const assertRegistered = ({ status }) => {
  if (status !== 'registered') {
    throw new RuleError(
      'bin_not_registered',
      `bin.status must be registered, found ${status}`,
    );
  }
};

const addToDraftIfPossible = async (transaction, binId, batchId) => {
  const draft = await findBatchById(transaction.connection, batchId);
  if (draft?.status !== 'draft') {
    return false;
  }
  const bin = await requireBin(transaction.connection, binId);
  const { outcome } = await addBinInTransaction(transaction, { draft, bin });
  return outcome === 'added';
};

/**
 * Registers a bin. With `batchId` it is also added to that draft; the
 * registration is kept even if the draft has meanwhile filled up or closed.
 * @returns {Promise<{binId: string, isAddedToBatch: boolean}>}
 */
export const registerBin = (
  runtime,
  { binTypeId, tagA, tagB, notes = '', batchId },
) =>
  runLocalWrite(runtime, async transaction => {
    const values = { tagA, tagB, binTypeId, notes: normalizeText(notes) };
    assertMaxLengths(values, limits.bin);
    await assertTagsAvailable(transaction.connection, tagA, tagB);

    const binId = createId(transaction.clock);
    await enqueueOperations(transaction, [
      { action: 'registerBin', entityId: binId, values },
    ]);
    await saveSettings(transaction.connection, { lastBinTypeId: binTypeId });
    const isAddedToBatch =
      Boolean(batchId) &&
      (await addToDraftIfPossible(transaction, binId, batchId));
    return { binId, isAddedToBatch };
  });

/**
 * Changes a Registered bin. Pass only the fields that the user changed, so that
 * another device's edit of the other field is kept.
 * @param {object} runtime
 * @param {{binId: string, binTypeId?: string, notes?: string}} input
 */
export const editBin = (runtime, { binId, binTypeId, notes }) =>
  runLocalWrite(runtime, async transaction => {
    assertPermission(transaction.user, 'editBin');
    const bin = await requireBin(transaction.connection, binId);
    assertRegistered(bin);
    const values = getChangedValues(bin, {
      binTypeId: binTypeId ?? bin.binTypeId,
      notes: notes === undefined ? bin.notes : normalizeText(notes),
    });
    assertMaxLengths(values, limits.bin);
    if (Object.keys(values).length > 0) {
      await enqueueOperations(transaction, [
        { action: 'editBin', entityId: binId, values },
      ]);
    }
  });

/**
 * Deletes a Registered bin. Any role may delete a bin whose registration was
 * refused, because it exists on this device only.
 */
export const deleteBin = (runtime, { binId }) =>
  runLocalWrite(runtime, async transaction => {
    const bin = await requireBin(transaction.connection, binId);
    if (bin.isRegistrationRefused) {
      await discardLocalRecords(transaction.connection, [binId]);
      return;
    }
    assertPermission(transaction.user, 'deleteBin');
    assertRegistered(bin);
    await discardOperations(
      transaction.connection,
      await listStoppedOperations(transaction.connection, binId),
    );
    await enqueueOperations(transaction, [
      { action: 'deleteBin', entityId: binId },
    ]);
  });
