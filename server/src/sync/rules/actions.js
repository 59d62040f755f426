import { deleteBin, editBin, registerBin } from './binRules.js';
import { createBatch, deleteBatch, editBatch } from './draftRules.js';
import { addBin, removeBin } from './membershipRules.js';
import { reopenBatch, submitBatch } from './submissionRules.js';

const GROWER_ONLY = ['grower'];
const DISPATCH_ROLES = ['grower', 'logistics'];
const ALL_ROLES = ['grower', 'logistics', 'harvester'];

function defineAction(apply, roles, schemaName) {
  return { apply, roles, schemaName };
}

/** Each action's rule, permitted roles and payload schema in openapi.yaml. */
export const ACTIONS = {
  registerBin: defineAction(registerBin, ALL_ROLES, 'RegisterBinPayload'),
  editBin: defineAction(editBin, GROWER_ONLY, 'EditBinPayload'),
  addBin: defineAction(addBin, ALL_ROLES, 'AddBinPayload'),
  removeBin: defineAction(removeBin, ALL_ROLES, 'RemoveBinPayload'),
  deleteBin: defineAction(deleteBin, GROWER_ONLY, 'DeletePayload'),
  createBatch: defineAction(createBatch, ALL_ROLES, 'CreateBatchPayload'),
  editBatch: defineAction(editBatch, ALL_ROLES, 'EditBatchPayload'),
  deleteBatch: defineAction(deleteBatch, GROWER_ONLY, 'DeletePayload'),
  submitBatch: defineAction(submitBatch, DISPATCH_ROLES, 'SubmitBatchPayload'),
  reopenBatch: defineAction(reopenBatch, DISPATCH_ROLES, 'ReopenBatchPayload'),
};

function getBinUpsertName({ tagA, tagB, batchId, previousBatchId }) {
  if (tagA !== undefined || tagB !== undefined) {
    return 'registerBin';
  }
  if (batchId === null || previousBatchId !== undefined) {
    return 'removeBin';
  }
  return batchId === undefined ? 'editBin' : 'addBin';
}

function getBatchUpsertName({ localNumber, status }) {
  if (localNumber !== undefined) {
    return 'createBatch';
  }
  return status === undefined ? 'editBatch' : 'reopenBatch';
}

/**
 * Identifies the action that an operation requests. The payload may be invalid.
 * @returns {keyof ACTIONS | null} Null for kind `submit` on a bin.
 */
export function getActionName({ entity, kind, payload }) {
  const isBin = entity === 'bin';
  if (kind === 'submit') {
    return isBin ? null : 'submitBatch';
  }
  if (kind === 'delete') {
    return isBin ? 'deleteBin' : 'deleteBatch';
  }
  const fields = payload ?? {};
  return isBin ? getBinUpsertName(fields) : getBatchUpsertName(fields);
}
