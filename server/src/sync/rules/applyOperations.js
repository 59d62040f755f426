import { ACTIONS, getActionName } from './actions.js';
import { findRecord } from './records.js';
import { createPayloadError, createRoleError } from './results.js';
import { isAfter } from './timestamps.js';

function evaluateOperation(state, operation, user) {
  const actionName = getActionName(operation);
  if (!actionName) {
    return createPayloadError('kind must be upsert or delete for entity bin');
  }
  const { roles, apply } = ACTIONS[actionName];
  if (!roles.includes(user.role)) {
    return createRoleError(user.role, actionName);
  }
  if (operation.payloadError) {
    return createPayloadError(operation.payloadError);
  }
  const { updatedAt, ...values } = operation.payload;
  return apply(state, {
    entityId: operation.entityId,
    values,
    // Rules yield only to strictly later changes, so operations clamped to the
    // same time apply in request order.
    updatedAt: isAfter(updatedAt, state.now) ? state.now : updatedAt,
    user,
  });
}

function createOperationResult(state, operation) {
  const { id, entity, kind } = operation;
  const result = state.results.get(id);
  const record = findRecord(state, operation);
  const hasCode =
    record && result.status === 'ok' && entity === 'bin' && kind === 'upsert';
  return { id, ...result, ...(hasCode && { code: record.code }), record };
}

/**
 * Applies one request's operations in order, skipping IDs already evaluated.
 *
 * @param {import('./farmState.js').FarmState} state
 * @param {object[]} operations SyncOps. Each payload matches its schema, or
 *   the operation has a `payloadError` message.
 * @param {{id: string, role: string, displayName: string}} user
 * @returns {object[]} The API's `OperationResult` for each operation.
 */
export function applyOperations(state, operations, user) {
  for (const operation of operations) {
    if (!state.results.has(operation.id)) {
      const result = evaluateOperation(state, operation, user);
      state.results.set(operation.id, result);
      state.changes.operations.push({
        farmId: state.farmId,
        receivedAt: state.now,
        operation,
        result,
        user,
      });
    }
  }
  return operations.map(operation => createOperationResult(state, operation));
}
