import { findBatchById } from '../database/batchRepository';
import { findBinByTagId } from '../database/binRepository';
import { RuleError } from '../domain/RuleError';
import { discardLocalRecords, enqueueOperations } from '../sync/operationQueue';
import { createAddChange } from './loadingService';
import { requireBin, runLocalWrite } from './localWrite';

/**
 * Finds the farm's bin that holds a tag of a refused registration.
 * @returns {Promise<{bin: object, isUsable: boolean}|null>} Null if the tags
 *   belong to another farm. `isUsable` is false when the duplicate is in a draft
 *   that the farm's bin cannot join because it is dispatched.
 */
export const findReplacement = async (connection, duplicate) => {
  if (!duplicate.isRegistrationRefused) {
    return null;
  }
  const candidates = [
    await findBinByTagId(connection, duplicate.tagA),
    await findBinByTagId(connection, duplicate.tagB),
  ];
  const bin = candidates.find(candidate => candidate?.code);
  if (!bin) {
    return null;
  }
  return {
    bin,
    isUsable: duplicate.status !== 'inBatch' || bin.status !== 'dispatched',
  };
};

const replaceDuplicate = async (transaction, binId) => {
  const { connection } = transaction;
  const duplicate = await requireBin(connection, binId);
  const replacement = await findReplacement(connection, duplicate);
  if (!replacement?.isUsable) {
    throw new RuleError(
      'no_replacement',
      `Bin ${binId} has no usable replacement`,
    );
  }
  const batch = await findBatchById(connection, duplicate.batchId);
  // The queued submit lists the duplicate; its refusal will give the draft back.
  if (batch?.submitState === 'queued') {
    throw new RuleError(
      'batch_not_draft',
      `Batch ${batch.id} has a queued submit`,
    );
  }
  if (batch?.status === 'draft') {
    await enqueueOperations(transaction, [
      createAddChange(replacement.bin.id, batch.id),
    ]);
  }
  await discardLocalRecords(connection, [binId]);
};

/**
 * Drops refused registrations in favour of the farm's bins that have their tags.
 * Each replacement joins the duplicate's draft, leaving any other. All or nothing.
 */
export const replaceDuplicateBins = (runtime, { binIds }) =>
  runLocalWrite(runtime, async transaction => {
    for (const binId of binIds) {
      await replaceDuplicate(transaction, binId);
    }
  });
