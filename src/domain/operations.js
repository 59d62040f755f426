// The API identifies an action by `entity`, `kind` and the payload's fields.
// The queue stores the action's name, from which `entity` and `kind` follow.
const ACTIONS = {
  registerBin: { entity: 'bin', kind: 'upsert' },
  editBin: { entity: 'bin', kind: 'upsert' },
  addBin: { entity: 'bin', kind: 'upsert' },
  removeBin: { entity: 'bin', kind: 'upsert' },
  deleteBin: { entity: 'bin', kind: 'delete' },
  createBatch: { entity: 'batch', kind: 'upsert' },
  editBatch: { entity: 'batch', kind: 'upsert' },
  deleteBatch: { entity: 'batch', kind: 'delete' },
  submitBatch: { entity: 'batch', kind: 'submit' },
  reopenBatch: { entity: 'batch', kind: 'upsert' },
};

/**
 * @typedef {object} Operation
 * @property {string} id
 * @property {keyof typeof ACTIONS} action
 * @property {string} entityId
 * @property {object} payload `updatedAt` and the values that the user changed.
 * @property {string} createdAt
 * @property {number} attempts The number of failed requests that carried it.
 * @property {string|null} lastError
 * @property {Refusal|null} refusal Set when the operation is stopped.
 */

/** @typedef {{reason: string, message: string, binIds?: string[]}} Refusal */

/** @returns {'bin'|'batch'} The kind of record that an operation changes. */
export const getEntity = ({ action }) => ACTIONS[action].entity;

/** Tells whether an operation creates its record. */
export const isCreation = ({ action }) =>
  action === 'registerBin' || action === 'createBatch';

/** Tells whether an operation deletes its record. */
export const isDeletion = ({ action }) => ACTIONS[action].kind === 'delete';

/** Tells whether an operation submits a batch. */
export const isSubmit = ({ action }) => action === 'submitBatch';

/** Tells whether the server refused an operation, which takes it out of the queue. */
export const isStopped = ({ refusal }) => refusal !== null;

/**
 * Converts a stored operation to the API's form.
 * @param {Operation} operation
 * @returns {import('../api/schema').components['schemas']['SyncOp']}
 */
export const toSyncOp = ({ id, action, entityId, payload, createdAt }) => ({
  id,
  entityId,
  ...ACTIONS[action],
  payload,
  createdAt,
});
