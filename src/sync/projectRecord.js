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
  context,
) =>
  LOCAL_ACTIONS[action].apply(record, {
    ...context,
    entityId,
    values,
    updatedAt,
  });

// Retry never repeats a submit.
const isRetryOverlap = (first, second) =>
  !isSubmit(first) &&
  !isSubmit(second) &&
  Object.keys(first.payload).some(
    field => field !== 'updatedAt' && field in second.payload,
  );

// A satisfied operation stays if it undoes an earlier stopped one, such as the
// removal of a mistaken scan. Otherwise Retry would repeat only the mistake.
const listObsoleteOperations = (serverCopy, operations) => {
  const obsoleteOperations = [];
  const keptOperations = [];
  for (const operation of operations.filter(isStopped)) {
    const isObsolete =
      isSatisfied(serverCopy, operation) &&
      !keptOperations.some(earlier => isRetryOverlap(earlier, operation));
    (isObsolete ? obsoleteOperations : keptOperations).push(operation);
  }
  return obsoleteOperations;
};

// A record that the server refused to create consists of stopped operations,
// so they stay applied. A refused submit always gives the draft back.
const isApplied = (operation, serverCopy) =>
  !isStopped(operation) || (serverCopy === null && !isSubmit(operation));

/**
 * Computes a local bin or batch: the server's last copy with the record's
 * operations applied on top.
 * @param {object|null} serverCopy
 * @param {import('../domain/operations').Operation[]} operations In queue order.
 * @param {{user: {displayName: string}, batchesById: Map<string, object>}} context
 *   The author of the operations, and the batches that they add bins to.
 * @returns {{record: object|null, obsoleteOperations: object[]}} The obsolete
 *   operations are stopped ones whose whole effect `serverCopy` already has.
 */
export const projectRecord = (serverCopy, operations, context) => {
  const obsoleteOperations = listObsoleteOperations(serverCopy, operations);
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
      (record, operation) => applyOperation(record, operation, context),
      serverCopy,
    );
  const syncState = openOperations.some(isStopped) ? 'conflict' : 'pending';
  return { record: { ...fields, syncState, serverCopy }, obsoleteOperations };
};
