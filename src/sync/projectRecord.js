import { isStopped, isSubmit } from '../domain/operations';
import { LOCAL_ACTIONS } from './localActions';

const isSatisfied = (
  serverCopy,
  { action, payload: { updatedAt, ...values } },
) =>
  serverCopy !== null && LOCAL_ACTIONS[action].isSatisfied(serverCopy, values);

const applyOperation = (
  record,
  { action, entityId, payload: { updatedAt, ...values } },
  user,
) => LOCAL_ACTIONS[action].apply(record, { entityId, values, updatedAt, user });

// A record that the server refused to create consists of stopped operations,
// so they stay applied. A refused submit always gives the draft back.
const isApplied = (operation, serverCopy) =>
  !isStopped(operation) || (serverCopy === null && !isSubmit(operation));

/**
 * Computes a local bin or batch: the server's last copy with the record's
 * operations applied on top.
 * @param {object|null} serverCopy
 * @param {import('../domain/operations').Operation[]} operations In queue order.
 * @param {{displayName: string}} user The author of the operations.
 * @returns {{record: object|null, obsoleteOperations: object[]}} The obsolete
 *   operations are stopped ones whose whole effect `serverCopy` already has.
 */
export const projectRecord = (serverCopy, operations, user) => {
  const obsoleteOperations = operations.filter(
    operation => isStopped(operation) && isSatisfied(serverCopy, operation),
  );
  const openOperations = operations.filter(
    operation => !obsoleteOperations.includes(operation),
  );
  if (openOperations.length === 0) {
    const record = serverCopy && {
      ...serverCopy,
      syncState: 'synced',
      serverCopy: null,
    };
    return { record, obsoleteOperations };
  }

  const fields = openOperations
    .filter(operation => isApplied(operation, serverCopy))
    .reduce(
      (record, operation) => applyOperation(record, operation, user),
      serverCopy,
    );
  const syncState = openOperations.some(isStopped) ? 'conflict' : 'pending';
  return { record: { ...fields, syncState, serverCopy }, obsoleteOperations };
};
