import { getNextLocalNumber } from '../database/batchRepository';
import { listBinsInBatch } from '../database/binRepository';
import { listStoppedOperations } from '../database/operationRepository';
import { normalizeDispatchDetails } from '../domain/dispatchDetails';
import limits from '../domain/limits.json';
import { isCreation, isSubmit } from '../domain/operations';
import { RuleError } from '../domain/RuleError';
import { getSubmission, isSameSubmission } from '../domain/submission';
import { assertMaxLengths, getChangedValues } from '../domain/textInput';
import {
  discardLocalRecords,
  discardOperations,
  enqueueOperations,
} from '../sync/operationQueue';
import { createId } from '../utils/createId';
import { readBatchDetail } from './batchQueryService';
import { createRemoveChange } from './loadingService';
import { assertPermission, requireBatch, runLocalWrite } from './localWrite';

/** @returns {Promise<{batchId: string}>} The new, empty draft. */
export const createBatch = runtime =>
  runLocalWrite(runtime, async transaction => {
    const batchId = createId(transaction.clock);
    const localNumber = await getNextLocalNumber(transaction.connection);
    await enqueueOperations(transaction, [
      { action: 'createBatch', entityId: batchId, values: { localNumber } },
    ]);
    return { batchId };
  });

/**
 * Saves typed dispatch fields on a draft; they may be incomplete. Pass only the
 * fields that the user changed, so that another device's edits are kept.
 */
export const editBatch = (runtime, { batchId, ...details }) =>
  runLocalWrite(runtime, async transaction => {
    const draft = await requireBatch(transaction.connection, batchId, 'draft');
    const values = getChangedValues(draft, normalizeDispatchDetails(details));
    assertMaxLengths(values, limits.batch);
    if (Object.keys(values).length > 0) {
      await enqueueOperations(transaction, [
        { action: 'editBatch', entityId: batchId, values },
      ]);
    }
  });

/** Deletes a draft with its refused changes, and releases the bins that this device shows in it. */
export const deleteBatch = (runtime, { batchId }) =>
  runLocalWrite(runtime, async transaction => {
    const { connection, user } = transaction;
    assertPermission(user, 'deleteBatch');
    await requireBatch(connection, batchId, 'draft');
    const bins = await listBinsInBatch(connection, batchId);
    await enqueueOperations(transaction, bins.map(createRemoveChange));

    const stoppedOperations = await listStoppedOperations(connection, batchId);
    if (stoppedOperations.some(isCreation)) {
      await discardLocalRecords(connection, [batchId]);
    } else {
      await discardOperations(connection, stoppedOperations);
      await enqueueOperations(transaction, [
        { action: 'deleteBatch', entityId: batchId },
      ]);
    }
  });

/**
 * Queues a draft's submission, replacing a refused one. Throws `batch_changed`
 * if the draft no longer equals what the user reviewed.
 * @param {object} runtime
 * @param {{batchId: string, reviewedSubmission: object}} input
 *   `reviewedSubmission` is `getSubmission(batch)` of the batch on screen.
 */
export const submitBatch = (runtime, { batchId, reviewedSubmission }) =>
  runLocalWrite(runtime, async transaction => {
    const { connection, user } = transaction;
    assertPermission(user, 'submitBatch');
    const draft = await readBatchDetail(
      connection,
      await requireBatch(connection, batchId, 'draft'),
    );
    if (!isSameSubmission(draft, reviewedSubmission)) {
      throw new RuleError(
        'batch_changed',
        `Batch ${batchId} differs from reviewedSubmission`,
      );
    }
    if (draft.blockers.length > 0) {
      throw new RuleError(
        'submission_blocked',
        `Batch ${batchId} has blockers ${JSON.stringify(draft.blockers)}`,
      );
    }

    const stoppedOperations = await listStoppedOperations(connection, batchId);
    await discardOperations(connection, stoppedOperations.filter(isSubmit));
    await enqueueOperations(transaction, [
      {
        action: 'submitBatch',
        entityId: batchId,
        values: getSubmission(draft),
      },
    ]);
  });

/** Turns a rejected batch back into a draft. */
export const reopenBatch = (runtime, { batchId }) =>
  runLocalWrite(runtime, async transaction => {
    assertPermission(transaction.user, 'reopenBatch');
    await requireBatch(transaction.connection, batchId, 'rejected');
    await enqueueOperations(transaction, [
      { action: 'reopenBatch', entityId: batchId, values: { status: 'draft' } },
    ]);
  });
