// Promise 1 on the phone: a change that the server has not acknowledged is
// listed in Sync details, with the reason if it was refused.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { pickFields } from './pickFields';

const hasValues = (record, values) =>
  isDeepStrictEqual(pickFields(record, values), pickFields(values));

const hasEffect = (record, { action, values }) => {
  switch (action) {
    case 'registerBin':
    case 'createBatch':
      return true;
    case 'deleteBin':
    case 'deleteBatch':
      return record.deleted;
    case 'removeBin':
      return record.batchId !== values.previousBatchId;
    case 'submitBatch':
      return record.status !== 'draft' && hasValues(record, values);
    default:
      return hasValues(record, values);
  }
};

const isOverwrittenByRetry = (change, earlierChanges) =>
  change.action !== 'submitBatch' &&
  earlierChanges.some(
    ({ action, entityId, values }) =>
      action !== 'submitBatch' &&
      entityId === change.entityId &&
      Object.keys(values).some(field => field in change.values),
  );

const checkClearedRefusals = (changeLog, operationIds) => {
  const listedChanges = [];
  for (const change of changeLog.getChanges().filter(({ reason }) => reason)) {
    if (operationIds.includes(change.operation.id)) {
      listedChanges.push(change);
      continue;
    }
    const isObsolete =
      changeLog
        .getServerCopies(change.entityId)
        .some(record => hasEffect(record, change)) &&
      !isOverwrittenByRetry(change, listedChanges);
    assert(
      isObsolete,
      `${change.action}, refused with ${change.reason}, left the queue`,
    );
    changeLog.removeChanges([change]);
  }
};

const checkEntry = async (device, { id, record, operations }) => {
  const changes = device.changeLog
    .getChanges()
    .filter(({ entityId }) => entityId === id);
  assert.deepEqual(
    operations.map(({ action, refusal }) => [action, refusal?.reason]),
    changes.map(({ action, reason }) => [action, reason]),
  );
  const isRefused = changes.some(({ reason }) => reason);
  assert.equal(record.syncState, isRefused ? 'conflict' : 'pending');

  const { action, reason, values, isRetry } = changes.at(-1);
  const isScanApplied =
    action === 'addBin' && (!record.code || !(reason || isRetry));
  if (isScanApplied && record.batchId !== values.batchId) {
    const batch = await device.getBatch(values.batchId);
    // A scan is not shown in a batch that closed before the scan was sent.
    const isOpenDraft =
      batch?.status === 'draft' &&
      !batch.events.some(({ type }) => type === 'reopened');
    assert(!isOpenDraft, 'A draft lacks an unsent scan');
  }
};

const countRecords = changes =>
  new Set(changes.map(({ entityId }) => entityId)).size;

/** Asserts that a device's queue and badge counts agree with its user's change log. */
export const checkQueue = async device => {
  const entries = await device.listQueueEntries();
  checkClearedRefusals(
    device.changeLog,
    entries.flatMap(({ operations }) => operations.map(({ id }) => id)),
  );
  for (const entry of entries) {
    await checkEntry(device, entry);
  }
  const changes = device.changeLog.getChanges();
  const { pendingCount, refusedCount } = device.getSyncStatus();
  assert.deepEqual(
    { entryCount: entries.length, pendingCount, refusedCount },
    {
      entryCount: countRecords(changes),
      pendingCount: countRecords(changes.filter(({ reason }) => !reason)),
      refusedCount: countRecords(changes.filter(({ reason }) => reason)),
    },
  );
};
