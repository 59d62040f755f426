import { getActionName } from './actions.js';
import { normalizeFields } from './fieldEdits.js';

/**
 * The keys of the records that a change reads. A caller that does not hold the
 * whole farm in memory loads these, the batch of each bin, the bins of each
 * batch in `batchIds`, and the batch with the highest `localNumber`.
 *
 * @typedef {object} Scope
 * @property {string} farmId
 * @property {string[]} [binIds]
 * @property {string[]} [batchIds]
 * @property {string[]} [tagIds] Tag IDs that the change may claim.
 * @property {string[]} [newBinIds] Bins that may need a code.
 * @property {number[]} [localNumbers]
 * @property {string[]} [dispatchNumbers]
 * @property {string[]} [operationIds]
 */

/** @returns {Scope} What `applyOperations` reads for `operations`. */
export function getOperationScope(farmId, operations) {
  const validOperations = operations.filter(
    operation => getActionName(operation) && !operation.payloadError,
  );
  const payloads = validOperations.map(({ payload }) =>
    normalizeFields(payload),
  );
  const getValues = (...fields) =>
    fields.flatMap(field => payloads.flatMap(payload => payload[field] ?? []));
  const getEntityIds = entity =>
    operations
      .filter(operation => operation.entity === entity)
      .map(operation => operation.entityId);

  return {
    farmId,
    binIds: [...getEntityIds('bin'), ...getValues('binIds')],
    batchIds: [
      ...getEntityIds('batch'),
      ...getValues('batchId', 'previousBatchId'),
    ],
    tagIds: getValues('tagA', 'tagB'),
    newBinIds: validOperations
      .filter(operation => getActionName(operation) === 'registerBin')
      .map(operation => operation.entityId),
    localNumbers: getValues('localNumber'),
    dispatchNumbers: getValues('fruitDispatchNumber'),
    operationIds: operations.map(operation => operation.id),
  };
}
