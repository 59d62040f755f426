import assert from 'node:assert/strict';
import { pickFields } from './pickFields';

/**
 * Something that a user did, as the step that did it describes it.
 * @typedef {object} Change
 * @property {string} action
 * @property {string} entityId
 * @property {object} values
 * @property {string} observedAt The latest `updatedAt` that the device had stored.
 * @property {object} [operation] The SyncOp that carried it.
 * @property {string} [reason] Set once the device has stored a refusal.
 * @property {boolean} [isRetry]
 */

const CREATIONS = ['registerBin', 'createBatch'];
const DELETIONS = ['deleteBin', 'deleteBatch'];

const isRefusedSubmit = ({ action, reason }) =>
  action === 'submitBatch' && Boolean(reason);

const matchOperation = (change, operation) => {
  const { updatedAt, ...values } = operation.payload;
  assert(change, `No change explains payload ${JSON.stringify(values)}`);
  assert.deepEqual(
    [operation.entityId, pickFields(values)],
    [change.entityId, pickFields(change.values)],
  );
  assert(
    updatedAt >= change.observedAt,
    `${change.action} has updatedAt ${updatedAt}, before observedAt ${change.observedAt}`,
  );
  change.operation ??= operation;
  assert.deepEqual(operation, change.operation);
  return change;
};

/** Creates the log of one user's changes that are neither acknowledged nor discarded. */
export const createChangeLog = () => {
  /** @type {Change[]} */
  let changes = [];
  let observedAt = '';
  const serverCopiesById = new Map();

  const listChanges = entityId =>
    changes.filter(change => change.entityId === entityId);

  const isCreationRefused = entityId =>
    listChanges(entityId).some(
      ({ action, reason }) => reason && CREATIONS.includes(action),
    );

  const listRefusedChanges = entityId =>
    listChanges(entityId).filter(
      ({ reason }) => reason || isCreationRefused(entityId),
    );

  const addChange = (action, entityId, values = {}) =>
    changes.push({ action, entityId, values, observedAt });

  const removeChanges = removedChanges => {
    changes = changes.filter(change => !removedChanges.includes(change));
  };

  const recordResult = ({ id, status, reason, record }) => {
    const change = changes.find(({ operation }) => operation?.id === id);
    if (status === 'ok') {
      removeChanges([change]);
    } else if (DELETIONS.includes(change?.action) && !record) {
      removeChanges(listChanges(change.entityId));
    } else if (change) {
      change.reason = reason;
    }
  };

  return {
    addChange,
    removeChanges,
    getChanges: () => changes,
    /** The last copy that the device certainly stored, and any delivered since. */
    getServerCopies: entityId => serverCopiesById.get(entityId) ?? [],

    recordRemoval: (binId, previousBatchId) =>
      addChange('removeBin', binId, { batchId: null, previousBatchId }),
    recordSubmit: (batchId, submission) => {
      removeChanges(listChanges(batchId).filter(isRefusedSubmit));
      addChange('submitBatch', batchId, submission);
    },
    recordDeletion: (action, entityId) => {
      const isLocalOnly = isCreationRefused(entityId);
      removeChanges(listRefusedChanges(entityId));
      if (!isLocalOnly) {
        addChange(action, entityId);
      }
    },
    recordDiscard: entityId => removeChanges(listRefusedChanges(entityId)),
    recordRetry: entityId => {
      const retriedChanges = listRefusedChanges(entityId).filter(
        change => !isRefusedSubmit(change),
      );
      removeChanges(retriedChanges);
      for (const { action, values } of retriedChanges) {
        changes.push({ action, entityId, values, observedAt, isRetry: true });
      }
    },

    /** Asserts that a push carries the oldest waiting changes, unaltered, and returns them. */
    matchRequest: operations => {
      const queuedChanges = changes.filter(({ reason }) => !reason);
      return operations.map((operation, index) =>
        matchOperation(queuedChanges[index], operation),
      );
    },

    recordResponse: ({ results, records, isStored }) => {
      for (const record of records) {
        const earlierCopies = isStored ? [] : serverCopiesById.get(record.id);
        serverCopiesById.set(record.id, [...(earlierCopies ?? []), record]);
        if (isStored && record.updatedAt > observedAt) {
          observedAt = record.updatedAt;
        }
      }
      if (isStored) {
        results.forEach(recordResult);
      }
    },
  };
};
