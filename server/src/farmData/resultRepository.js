import { insertRecords, queryRecords } from '../database/recordMapping.js';
import { toStorableText } from '../database/storableText.js';
import { getActionName } from '../sync/rules/index.js';

// Each bound exceeds what a valid payload can hold.
const MAX_TEXT_LENGTH = 2000;
const MAX_ARRAY_LENGTH = 200;
const MAX_FIELD_COUNT = 20;

function toStorableScalar(value) {
  if (typeof value === 'string') {
    return toStorableText(value.slice(0, MAX_TEXT_LENGTH));
  }
  return typeof value === 'object' ? null : value;
}

function toStorableField([name, value]) {
  return [
    toStorableScalar(name),
    Array.isArray(value)
      ? value.slice(0, MAX_ARRAY_LENGTH).map(toStorableScalar)
      : toStorableScalar(value),
  ];
}

// A refused payload can be any JSON, including values that jsonb refuses.
function toStorablePayload(payload) {
  const fields =
    typeof payload === 'object' ? Object.entries(payload ?? {}) : [];
  return Object.fromEntries(
    fields.slice(0, MAX_FIELD_COUNT).map(toStorableField),
  );
}

function toResultRow({ farmId, operation, result, user, receivedAt }) {
  const isRefused = result.status !== 'ok';
  return {
    farmId,
    id: operation.id,
    accountId: user.id,
    action: getActionName(operation),
    entityId: operation.entityId,
    receivedAt,
    status: result.status,
    reason: result.reason,
    message: result.message,
    binIds: result.binIds,
    payload: isRefused ? toStorablePayload(operation.payload) : undefined,
    authorName: isRefused ? user.displayName : undefined,
  };
}

function omitNullFields(record) {
  return Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== null),
  );
}

/** Returns the stored results of a farm's `operationIds`, by operation ID. */
export async function findResults(client, { farmId, operationIds = [] }) {
  const rows = await queryRecords(
    client,
    `SELECT id, status, reason, message, bin_ids FROM operation_results
     WHERE farm_id = $1 AND id = ANY($2)`,
    [farmId, operationIds],
  );
  return new Map(rows.map(({ id, ...result }) => [id, omitNullFields(result)]));
}

/** Stores the results of evaluated operations; refused ones keep payload and author. */
export async function saveResults(client, evaluations) {
  await insertRecords(
    client,
    'operation_results',
    evaluations.map(toResultRow),
  );
}
